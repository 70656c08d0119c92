import { useState } from "react";
import { StyleSheet, View } from "react-native";
import manifest from "../../../../package.json";
import { Button } from "../../../components/button";
import { deferred } from "../../../components/deferred";
import { Mark } from "../../../components/mark";
import { Dialog } from "../../../components/overlay/dialog";
import { Text } from "../../../components/text";
import { space } from "../../../theme/metrics";
import { GUIDE } from "../domain/guide";
import { SettingsCard } from "./settings-card";
import { TopicList } from "./topic-list";

const LicenceList = deferred(
  async () => (await import("./licence-list")).LicenceList,
);

export function AboutCard() {
  const [reading, setReading] = useState<"Guide" | "Licences" | null>(null);
  const close = () => setReading(null);
  return (
    <SettingsCard>
      <View style={styles.row}>
        <Mark size={40} />
        <View style={styles.name}>
          <Text role="heading" variant="section">
            Macule
          </Text>
          <Text variant="caption" color="muted">
            Version {manifest.version}
          </Text>
        </View>
        <Button label="Guide" onPress={() => setReading("Guide")} />
        <Button label="Licences" onPress={() => setReading("Licences")} />
      </View>
      {reading && (
        <Dialog title={reading} layout="list" onDismiss={close}>
          {reading === "Guide" ? <TopicList topics={GUIDE} /> : <LicenceList />}
        </Dialog>
      )}
    </SettingsCard>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: space.small },
  name: { flex: 1, marginLeft: space.tight },
});
