import { StyleSheet, View } from "react-native";
import { space } from "../theme/metrics";
import { Button } from "./button";
import { ProgressBar } from "./progress-bar";
import { Text } from "./text";
import { useAnnouncement } from "./use-announcement";

interface Props {
  /** The step, which is announced once: "Writing". */
  readonly label: string;
  /** How far it has come: "3 of 12 prepared". */
  readonly words: string;
  readonly fraction: number;
  /** Absent once the work can't be stopped. */
  readonly onCancel?: () => void;
}

export function ProgressRow({ label, words, fraction, onCancel }: Props) {
  useAnnouncement(label);
  return (
    <View style={styles.row}>
      <View style={styles.bar}>
        <Text variant="caption" color="second">
          {words}
        </Text>
        <ProgressBar label={label} fraction={fraction} />
      </View>
      <Button
        label="Cancel"
        disabled={!onCancel}
        onPress={() => onCancel?.()}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: space.medium },
  bar: { flex: 1, gap: space.tight },
});
