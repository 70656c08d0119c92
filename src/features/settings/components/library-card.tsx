import { StyleSheet, View } from "react-native";
import { Loaded } from "../../../components/loaded";
import { Text } from "../../../components/text";
import { useDevice } from "../../../core/device-context";
import { useLibraryQuery } from "../../../core/library/hooks/use-library-query";
import { formatBytes, formatCount } from "../../../core/text/quantities";
import { palettes } from "../../../theme/colors";
import { space } from "../../../theme/metrics";
import { SettingsCard } from "./settings-card";

export function LibraryCard() {
  const { files } = useDevice();
  const figures = useLibraryQuery(
    async (records) => {
      const [totals, freeBytes] = await Promise.all([
        records.getTotals(),
        files.freeBytes(),
      ]);
      return Object.entries({
        Patients: formatCount(totals.patients),
        Lesions: formatCount(totals.lesions),
        Images: formatCount(totals.images),
        "Size of the images": formatBytes(totals.imageBytes),
        "Free on this phone": formatBytes(freeBytes),
      });
    },
    [files],
  );

  return (
    <SettingsCard title="In the library">
      <Loaded query={figures}>
        {(rows) => (
          <View role="list">
            {rows.map(([name, figure]) => (
              <View key={name} role="listitem" accessible style={styles.figure}>
                <Text color="second">{name}</Text>
                <Text variant="strong">{figure}</Text>
              </View>
            ))}
          </View>
        )}
      </Loaded>
      <Text variant="caption" color="muted">
        All of it is encrypted, and kept apart from the phone's photos and
        files. Deleting Macule deletes the library.
      </Text>
    </SettingsCard>
  );
}

const styles = StyleSheet.create({
  figure: {
    flexDirection: "row",
    justifyContent: "space-between",
    paddingVertical: space.small,
    borderBottomWidth: 1,
    borderBottomColor: palettes.light.input,
  },
});
