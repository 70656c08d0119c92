import LockOpen from "lucide-react-native/icons/lock-open";
import { useState } from "react";
import { StyleSheet } from "react-native";
import { Banner } from "../../../components/banner";
import { Button } from "../../../components/button";
import { Text } from "../../../components/text";
import { useAnnouncement } from "../../../components/use-announcement";
import { useDevice } from "../../../core/device-context";
import { size } from "../../../theme/metrics";
import { Curtain } from "../components/curtain";
import { usePasscodeWatch } from "../components/use-passcode-watch";
import { PROMPT_TROUBLE } from "../domain/prompt-trouble";
import { useLock } from "../store/lock-store";
import { NoPasscodeScreen } from "./no-passcode-screen";

const TITLE = "Macule is locked";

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
    else setTrouble(PROMPT_TROUBLE[outcome]);
  }

  if (!hasPasscode) {
    return <NoPasscodeScreen onPasscodeSet={() => setHasPasscode(true)} />;
  }
  return (
    <Curtain>
      <Text role="heading" variant="title">
        {TITLE}
      </Text>
      <Button
        label="Unlock"
        look="filled"
        icon={LockOpen}
        onPress={unlock}
        style={styles.unlock}
      />
      {trouble !== undefined && (
        <Banner look="warning" message={trouble} style={styles.trouble} />
      )}
    </Curtain>
  );
}

const styles = StyleSheet.create({
  unlock: { minWidth: 212, minHeight: size.field },
  trouble: { width: "100%", maxWidth: 420 },
});
