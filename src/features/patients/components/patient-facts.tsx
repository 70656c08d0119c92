import { StyleSheet, View } from "react-native";
import { Text } from "../../../components/text";
import type { Patient } from "../../../core/library/records";
import { formatDay } from "../../../core/time/display";
import { space } from "../../../theme/metrics";

/** One line to check a patient's identity against, and the start of their notes. */
export function PatientFacts({ patient }: { readonly patient: Patient }) {
  const { birthDate, recordNumber, notes } = patient;
  const facts = [
    { name: "Born", value: birthDate && formatDay(birthDate) },
    { name: "Record", value: recordNumber, style: styles.record },
    { name: "Notes", value: notes?.replace(/\n+/g, " "), style: styles.notes },
  ];
  return (
    <View style={styles.facts}>
      {facts
        .filter(({ value }) => value)
        .map(({ name, value, style }) => (
          <Text key={name} variant="caption" numberOfLines={1} style={style}>
            <Text variant="label" color="muted">{`${name} `}</Text>
            {value}
          </Text>
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  facts: {
    flexDirection: "row",
    gap: space.gutter,
    paddingHorizontal: space.tight,
  },
  record: { maxWidth: "45%" },
  notes: { flex: 1 },
});
