import { useNavigation } from "@react-navigation/native";
import Download from "lucide-react-native/icons/download";
import Upload from "lucide-react-native/icons/upload";
import { StyleSheet, View } from "react-native";
import { Button } from "../../../components/button";
import { Text } from "../../../components/text";
import { useSetting } from "../../../core/library/hooks/use-library";
import { formatDay } from "../../../core/time/display";
import { space } from "../../../theme/metrics";
import { UnexportedNote } from "../../backup/components/unexported-note";
import { SettingsCard } from "./settings-card";

export function BackupCard() {
  const { navigate } = useNavigation();
  const lastExportAt = useSetting("lastExportAt");
  return (
    <SettingsCard>
      <View>
        <Text role="heading" variant="strong">
          Backup
        </Text>
        <Text variant="caption" color="muted">
          An export is the only backup. Keep one somewhere off this phone.
        </Text>
      </View>
      <View style={styles.buttons}>
        <Button
          label="Export"
          look="filled"
          icon={Upload}
          onPress={() => navigate("Export")}
        />
        <Button
          label="Import"
          icon={Download}
          onPress={() => navigate("Import", {})}
        />
        <Button
          label="Check an export"
          onPress={() => navigate("Import", { checkOnly: true })}
        />
      </View>
      <View style={styles.status}>
        <Text variant="label" color="second">
          Last export: {lastExportAt ? formatDay(lastExportAt) : "never"}
        </Text>
        <UnexportedNote />
      </View>
    </SettingsCard>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: "row", flexWrap: "wrap", gap: space.small },
  status: { flexDirection: "row", flexWrap: "wrap", columnGap: space.medium },
});
