import Check from "lucide-react-native/icons/check";
import { memo } from "react";
import { StyleSheet, View } from "react-native";
import { RowCard } from "../../../components/card";
import { Glyph } from "../../../components/glyph";
import { Tag } from "../../../components/tag";
import { Text } from "../../../components/text";
import type { PatientSummary } from "../../../core/library/library-store";
import { dotted } from "../../../core/text/dotted";
import { countOf } from "../../../core/text/quantities";
import { formatDay } from "../../../core/time/display";
import { corner, space } from "../../../theme/metrics";
import { usePalette } from "../../../theme/tone";
import { initialsOf } from "../domain/initials";

interface Props {
  readonly patient: PatientSummary;
  readonly due: boolean;
  /** Makes the row a checkbox. */
  readonly checked?: boolean;
  readonly onPress: (patient: PatientSummary) => void;
}

// Memoised, so that a keystroke doesn't draw the old rows again before its search.
export const PatientRow = memo(function PatientRow({
  patient,
  due,
  checked,
  onPress,
}: Props) {
  const palette = usePalette();
  const { label, name, recordNumber, lesionCount, lastCapturedAt } = patient;
  const identity = dotted(name, recordNumber);
  return (
    <RowCard
      role={checked === undefined ? "button" : "checkbox"}
      aria-checked={checked}
      highlighted={checked}
      onPress={() => onPress(patient)}
      style={styles.row}
    >
      <View
        aria-hidden
        style={[
          styles.disc,
          { backgroundColor: checked ? palette.action : palette.selected },
        ]}
      >
        {checked ? (
          <Glyph icon={Check} color="onAction" />
        ) : (
          <Text variant="strong" color="action">
            {initialsOf(patient)}
          </Text>
        )}
      </View>
      <View style={styles.words}>
        <View style={styles.names}>
          <Text
            variant="strong"
            numberOfLines={1}
            style={identity ? styles.label : styles.words}
          >
            {label}
          </Text>
          {identity !== "" && (
            <Text color="second" numberOfLines={1} style={styles.words}>
              {identity}
            </Text>
          )}
        </View>
        <Text variant="caption" color="muted" numberOfLines={1}>
          {dotted(
            countOf(lesionCount, "lesion"),
            lastCapturedAt ? formatDay(lastCapturedAt) : "No images",
          )}
        </Text>
      </View>
      {due && <Tag label="Due" look="warning" />}
    </RowCard>
  );
});

const styles = StyleSheet.create({
  row: { minHeight: 62, margin: space.tight },
  words: { flex: 1 },
  names: { flexDirection: "row", gap: space.tight + space.hair },
  label: { maxWidth: "65%" },
  disc: {
    width: 40,
    height: 40,
    borderRadius: corner.round,
    alignItems: "center",
    justifyContent: "center",
  },
});
