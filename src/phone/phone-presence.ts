import type { AppState } from "react-native";
import type { Presence, PresenceState } from "../core/device/presence";

/** iOS says "unknown" in the first moments of a launch. */
const presenceIn = (state: string): PresenceState =>
  state === "active" || state === "background" ? state : "inactive";

export function createPhonePresence(
  appState: Pick<AppState, "addEventListener" | "currentState">,
): Presence {
  return {
    current: () => presenceIn(appState.currentState),

    subscribe(listener) {
      const subscription = appState.addEventListener("change", (state) =>
        listener(presenceIn(state)),
      );
      return () => subscription.remove();
    },
  };
}
