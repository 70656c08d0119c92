import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { Banner } from "../../../components/banner";
import { Button } from "../../../components/button";
import { Panel } from "../../../components/card";
import { FormScroll } from "../../../components/form/form-scroll";
import { Ground } from "../../../components/ground";
import { Mark } from "../../../components/mark";
import { Text } from "../../../components/text";
import { useDevice } from "../../../core/device-context";
import { space } from "../../../theme/metrics";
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
    <Ground>
      <View style={styles.halves}>
        <View style={styles.reason}>
          <Mark size={64} />
          <Text role="heading" variant="title" style={styles.centred}>
            Set a passcode
          </Text>
          <Text color="second" style={styles.centred}>
            Macule protects patients' photos with this phone's passcode. Set
            one, then come back here.
          </Text>
        </View>
        <Panel style={styles.directions}>
          <FormScroll>
            {Object.entries(DIRECTIONS).map(([phone, steps]) => (
              <View key={phone}>
                <Text variant="strong">{phone}</Text>
                <Text color="second">{steps}</Text>
              </View>
            ))}
          </FormScroll>
          {stillNone && (
            <Banner
              look="warning"
              message="This phone still has no passcode."
            />
          )}
          <Button label="Check again" look="filled" onPress={checkAgain} />
        </Panel>
      </View>
    </Ground>
  );
}

const styles = StyleSheet.create({
  halves: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: space.wide,
    marginVertical: space.gutter,
  },
  reason: { flex: 2, alignItems: "center", gap: space.small },
  centred: { textAlign: "center" },
  directions: { flex: 3, maxHeight: "100%" },
});
