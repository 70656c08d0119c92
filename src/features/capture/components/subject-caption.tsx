import Check from "lucide-react-native/icons/check";
import { StyleSheet, View } from "react-native";
import { Tag } from "../../../components/tag";
import { Text } from "../../../components/text";
import { useAnnouncement } from "../../../components/use-announcement";
import type { Lesion, Patient } from "../../../core/library/records";
import { siteName } from "../../../core/library/site-name";
import { dotted } from "../../../core/text/dotted";
import { photoColors } from "../../../theme/colors";
import { corner, space } from "../../../theme/metrics";
import { photographedLesions } from "../domain/batch";
import { useBatch } from "../store/use-batch";

interface Props {
  readonly patient: Patient;
  readonly lesion: Lesion | undefined;
  readonly round: readonly string[] | null;
}

/** Whose skin, and which lesion, the next shot is filed under. */
export function SubjectCaption({ patient, lesion, round }: Props) {
  const photographed = photographedLesions(useBatch());
  const progress =
    lesion && round && `${round.indexOf(lesion.id) + 1} of ${round.length}`;
  useAnnouncement(lesion && dotted(progress, lesion.label, siteName(lesion)));

  return (
    <View role="group" aria-label="Now photographing" style={styles.caption}>
      <Text role="heading" variant="label" color="second" numberOfLines={1}>
        {dotted(patient.label, patient.name)}
      </Text>
      <View style={styles.row}>
        {lesion && (
          <Tag
            label={progress ?? String(lesion.number)}
            look="filled"
            icon={progress && photographed.has(lesion.id) ? Check : undefined}
          />
        )}
        <Text
          variant="strong"
          color={lesion ? "main" : "warning"}
          numberOfLines={1}
          style={styles.label}
        >
          {lesion?.label ?? "No lesion chosen"}
        </Text>
        {lesion && (
          <Text variant="caption" color="second" numberOfLines={2}>
            {siteName(lesion)}
          </Text>
        )}
      </View>
      {round && lesion?.note ? (
        <Text variant="caption" color="warning" numberOfLines={2}>
          {lesion.note}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  caption: {
    flexShrink: 1,
    maxWidth: 280,
    paddingHorizontal: space.small,
    paddingVertical: space.tight,
    borderRadius: corner.field,
    backgroundColor: photoColors.scrim,
  },
  row: {
    flexWrap: "wrap",
    flexDirection: "row",
    alignItems: "center",
    columnGap: space.tight + space.hair,
  },
  label: { flexShrink: 1 },
});
