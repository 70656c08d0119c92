import { StyleSheet, View } from "react-native";
import { Button } from "../../../components/button";
import { Panel } from "../../../components/card";
import { FormScroll } from "../../../components/form/form-scroll";
import { Ground } from "../../../components/ground";
import { Mark } from "../../../components/mark";
import { Text } from "../../../components/text";
import { useAction } from "../../../components/use-action";
import { changeSettings } from "../../../core/library/edits/settings-edits";
import { useLibrary } from "../../../core/library/hooks/use-library";
import { space } from "../../../theme/metrics";
import { DISCLAIMER } from "../domain/disclaimer";

export function FirstLaunchScreen() {
  const library = useLibrary();
  const { run } = useAction();
  const accept = () =>
    run("Couldn't continue", () =>
      changeSettings(library, { disclaimerSeen: true }),
    );

  return (
    <Ground>
      <View style={styles.panes}>
        <View style={styles.brand}>
          <Mark size={88} />
          <Text role="heading" variant="title">
            Macule
          </Text>
          <Text color="second">Skin photos over time</Text>
        </View>
        <Panel style={styles.disclaimer}>
          <Text role="heading" variant="section">
            Before you start
          </Text>
          <FormScroll>
            {DISCLAIMER.map((paragraph) => (
              <Text key={paragraph} color="second">
                {paragraph}
              </Text>
            ))}
          </FormScroll>
          <Button label="I understand" look="filled" onPress={accept} />
        </Panel>
      </View>
    </Ground>
  );
}

const styles = StyleSheet.create({
  panes: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: space.gutter,
    marginVertical: space.gutter,
  },
  brand: { flex: 1, alignItems: "center", gap: space.small },
  disclaimer: { flex: 2, maxHeight: "100%" },
});
