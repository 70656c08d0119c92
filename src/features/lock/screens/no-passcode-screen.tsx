import { useState } from "react";
import { View } from "react-native";
import { Banner } from "../../../components/banner";
import { Button } from "../../../components/button";
import { FrontPage } from "../../../components/front-page";
import { Text } from "../../../components/text";
import { useDevice } from "../../../core/device-context";
import { usePasscodeWatch } from "../components/use-passcode-watch";

const DIRECTIONS = {
  "On an iPhone":
    "Open Settings, then Face ID & Passcode (or Touch ID & Passcode), then Turn Passcode On.",
  "On Android":
    "Open Settings, search for Screen lock, and choose a PIN, pattern or password.",
};

interface Props {
  readonly onPasscodeSet: () => void;
}

/** It needs only the Device, so it can show before a library exists. */
export function NoPasscodeScreen({ onPasscodeSet }: Props) {
  const { authenticator } = useDevice();
  const [stillNone, setStillNone] = useState(false);
  usePasscodeWatch((isSet) => isSet && onPasscodeSet());

  async function checkAgain() {
    if (await authenticator.hasPasscode().catch(() => false)) onPasscodeSet();
    else setStillNone(true);
  }

  return (
    <FrontPage
      title="Set a passcode"
      caption="Macule protects patients' photos with this phone's passcode. Set one, then come back here."
      actions={
        <Button label="Check again" look="filled" onPress={checkAgain} />
      }
    >
      {stillNone && (
        <Banner look="warning" message="This phone still has no passcode." />
      )}
      {Object.entries(DIRECTIONS).map(([phone, steps]) => (
        <View key={phone}>
          <Text variant="strong">{phone}</Text>
          <Text color="second">{steps}</Text>
        </View>
      ))}
    </FrontPage>
  );
}
