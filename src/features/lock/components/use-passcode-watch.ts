import { useEffect, useEffectEvent } from "react";
import { useDevice } from "../../../core/device-context";

/** Reports whether the phone has a passcode: now, and at each return to the app. */
export function usePasscodeWatch(onKnown: (isSet: boolean) => void): void {
  const { authenticator, presence } = useDevice();
  const report = useEffectEvent(onKnown);
  useEffect(() => {
    let watching = true;
    async function check() {
      const isSet = await authenticator.hasPasscode().catch(() => null);
      if (watching && isSet !== null) report(isSet);
    }
    void check();
    const stop = presence.subscribe((state) => {
      if (state === "active") void check();
    });
    return () => {
      watching = false;
      stop();
    };
  }, [authenticator, presence]);
}
