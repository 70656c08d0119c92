import { StyleSheet, View } from "react-native";
import { Text } from "../../../components/text";
import { formatCount } from "../../../core/text/quantities";
import { space } from "../../../theme/metrics";
import { usePalette } from "../../../theme/tone";
import type { Counts } from "../domain/catalogue";

const KINDS = [
  ["patients", "Patients"],
  ["lesions", "Lesions"],
  ["images", "Images"],
] as const;

interface Props {
  readonly columns: readonly (readonly [heading: string, counts: Counts])[];
}

export function CountTable({ columns }: Props) {
  const rule = { borderTopWidth: 1, borderColor: usePalette().cardBorder };
  return (
    <View role="table" aria-label="Records">
      <View role="row" style={styles.row}>
        {["Records", ...columns.map(([heading]) => heading)].map(
          (heading, index) => (
            <Text
              key={heading}
              role="columnheader"
              variant="label"
              color="muted"
              style={index > 0 ? styles.figure : styles.kind}
            >
              {heading}
            </Text>
          ),
        )}
      </View>
      {KINDS.map(([kind, name]) => (
        <View key={kind} role="row" style={[styles.row, rule]}>
          <Text role="rowheader" style={styles.kind}>
            {name}
          </Text>
          {columns.map(([heading, counts]) => (
            <Text
              key={heading}
              role="cell"
              // A phone's screen reader doesn't read a cell's headings.
              aria-label={`${heading}: ${formatCount(counts[kind])}`}
              variant={counts[kind] > 0 ? "strong" : "body"}
              color={counts[kind] > 0 ? "main" : "muted"}
              style={styles.figure}
            >
              {formatCount(counts[kind])}
            </Text>
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: space.tight, paddingVertical: space.tight },
  kind: { flex: 1.1 },
  figure: { flex: 1, textAlign: "right" },
});
