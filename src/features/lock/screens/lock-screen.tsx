import LockOpen from "lucide-react-native/icons/lock-open";
import { useState } from "react";
import { StyleSheet } from "react-native";
import { Banner } from "../../../components/banner";
import { Button } from "../../../components/button";
import { Text } from "../../../components/text";
import { useAnnouncement } from "../../../components/use-announcement";
import { useDevice } from "../../../core/device-context";
import { Curtain } from "../components/curtain";
import { usePasscodeWatch } from "../components/use-passcode-watch";
import type { PromptOutcome } from "../domain/lock-machine";
import { useLock } from "../store/lock-store";
import { NoPasscodeScreen } from "./no-passcode-screen";

const TITLE = "Macule is locked";

const TROUBLE: Partial<Record<PromptOutcome, string>> = {
  failed: "The phone couldn't confirm that it's you. Try again.",
  "locked-out":
    "Too many attempts. Wait a moment, or lock the phone and open it with its passcode, then try again.",
};

export function LockScreen() {
  const { authenticator } = useDevice();
  const { askOwner } = useLock();
  const [trouble, setTrouble] = useState<string>();
  const [hasPasscode, setHasPasscode] = useState(true);
  usePasscodeWatch(setHasPasscode);
  useAnnouncement(TITLE);

  async function unlock() {
    setTrouble(undefined);
    const outcome = await askOwner("Unlock Macule");
    // A prompt that fails for want of a passcode never leaves the foreground.
    const lacksPasscode =
      outcome === "failed" &&
      !(await authenticator.hasPasscode().catch(() => true));
    if (lacksPasscode) setHasPasscode(false);
    else setTrouble(TROUBLE[outcome]);
  }

  if (!hasPasscode) {
    return <NoPasscodeScreen onPasscodeSet={() => setHasPasscode(true)} />;
  }
  return (
    <Curtain
      above={
        trouble !== undefined && (
          <Banner look="warning" message={trouble} style={styles.trouble} />
        )
      }
      below={
        <>
          <Text role="heading" variant="section">
            {TITLE}
          </Text>
          <Button
            label="Unlock"
            look="filled"
            icon={LockOpen}
            onPress={unlock}
            style={styles.unlock}
          />
        </>
      }
    />
  );
}

const styles = StyleSheet.create({
  trouble: { alignSelf: "stretch" },
  unlock: { minWidth: 200 },
});
