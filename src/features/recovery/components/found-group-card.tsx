import Trash from "lucide-react-native/icons/trash";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { Button } from "../../../components/button";
import { Panel } from "../../../components/card";
import { useConfirm } from "../../../components/overlay/use-confirm";
import { Thumbnail } from "../../../components/photo";
import { Text } from "../../../components/text";
import { useAction } from "../../../components/use-action";
import { existing } from "../../../core/library/edit";
import { fileFoundPhotos } from "../../../core/library/edits/image-edits";
import { useLibrary } from "../../../core/library/hooks/use-library";
import { useLibraryQuery } from "../../../core/library/hooks/use-library-query";
import type { Lesion } from "../../../core/library/records";
import { dotted } from "../../../core/text/dotted";
import { countOf } from "../../../core/text/quantities";
import { formatDay, formatTime } from "../../../core/time/display";
import { space } from "../../../theme/metrics";
import { DestinationChooser } from "../../lesions/components/destination-chooser";
import { destinationOf } from "../../lesions/domain/move-wording";
import type { FoundGroup } from "../domain/found-groups";

interface Props {
  readonly photos: FoundGroup;
  readonly onErased: () => void;
}

export function FoundGroupCard({ photos, onErased }: Props) {
  const library = useLibrary();
  const confirm = useConfirm();
  const { run } = useAction();
  const [choosing, setChoosing] = useState(false);
  const { patientId, patientLabel, lesionId, details } = photos[0].origin;
  const count = countOf(photos.length, "photo");
  const known = useLibraryQuery(
    async (records) => {
      const lesion =
        lesionId === null ? null : await records.getLesion(lesionId);
      return {
        lesion,
        patient: await records.getPatient(lesion?.patientId ?? patientId),
      };
    },
    [patientId, lesionId],
  ).value;

  async function fileUnder(lesion: Lesion) {
    const owner = existing(
      await library.records.getPatient(lesion.patientId),
      "patient",
    );
    const message = `Taken for: ${patientLabel}\n${destinationOf(lesion, owner)}`;
    if (!(await confirm({ title: `File ${count}?`, message, action: "File" })))
      return;
    await fileFoundPhotos(library, photos, lesion.id);
    setChoosing(false);
  }

  async function erase() {
    const question = {
      title: `Delete ${count} for good?`,
      message: "This can't be undone.",
      action: "Delete",
      destructive: true,
    };
    if (
      (await confirm(question)) &&
      (await run("Couldn't delete", () => library.found.erase(photos)))
    )
      onErased();
  }

  return (
    <Panel style={styles.card}>
      <View style={styles.row}>
        <View style={styles.words}>
          <Text variant="strong" numberOfLines={1}>
            {dotted(`Taken for ${patientLabel}`, known?.lesion?.label)}
          </Text>
          <Text variant="caption" color="muted">
            {dotted(
              count,
              `${formatDay(details.capturedAt)}, ${formatTime(details.capturedAt)}`,
              known?.patient === null && "Add this patient again first",
            )}
          </Text>
        </View>
        <Button
          label="Delete"
          look="danger"
          icon={Trash}
          iconOnly
          onPress={erase}
        />
        <Button
          label="Choose lesion"
          look="filled"
          disabled={!known}
          onPress={() => setChoosing(true)}
        />
      </View>
      <View style={[styles.row, styles.photos]}>
        {photos.map((photo) => (
          <Thumbnail
            key={photo.id}
            photo={photo}
            isUV={photo.origin.details.isUV}
            style={styles.photo}
          />
        ))}
      </View>
      {choosing && known && (
        <DestinationChooser
          verb="File under"
          patient={known.patient}
          suggestedLesionId={lesionId}
          onChoose={(lesion) =>
            run("Couldn't file the photos", () => fileUnder(lesion))
          }
          onClose={() => setChoosing(false)}
        />
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({
  card: { padding: space.medium, gap: space.small, marginBottom: space.small },
  row: { flexDirection: "row", alignItems: "center", gap: space.small },
  words: { flex: 1 },
  photos: { flexWrap: "wrap" },
  photo: { width: 120, height: 90 },
});
