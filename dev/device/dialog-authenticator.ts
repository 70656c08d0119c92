import type { Authenticator } from "../../src/core/device/authenticator";
import { useSession, useWorld } from "../world/world";

/** Like a phone's prompt, it takes the app out of the foreground while it is up. */
export const dialogAuthenticator: Authenticator = {
  hasPasscode: async () => useWorld.getState().hasPasscode,
  prompt: (reason) =>
    new Promise((resolve) => {
      if (!useWorld.getState().hasPasscode) return resolve("failed");
      useSession.setState({
        presence: "inactive",
        prompt: {
          reason,
          answer(answer) {
            useSession.setState({ presence: "active", prompt: null });
            resolve(answer);
          },
        },
      });
    }),
};
