import Trash from "lucide-react-native/icons/trash";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { Button } from "../../../components/button";
import { Panel } from "../../../components/card";
import { useConfirm } from "../../../components/overlay/use-confirm";
import { Thumbnail } from "../../../components/photo";
import { PhotoTick } from "../../../components/photo-tick";
import { Text } from "../../../components/text";
import { Touchable } from "../../../components/touchable";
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
  const [unticked, setUnticked] = useState<readonly string[]>([]);
  const ticked = photos.filter(({ id }) => !unticked.includes(id));
  const count = countOf(ticked.length, "photo");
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

  const toggle = (id: string) =>
    setUnticked((ids) =>
      ids.includes(id) ? ids.filter((other) => other !== id) : [...ids, id],
    );

  async function fileUnder(lesion: Lesion) {
    const owner = existing(
      await library.records.getPatient(lesion.patientId),
      "patient",
    );
    const message = `Taken for: ${patientLabel}\n${destinationOf(lesion, owner)}`;
    if (!(await confirm({ title: `File ${count}?`, message, action: "File" })))
      return;
    await fileFoundPhotos(library, ticked, lesion.id);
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
      (await run("Couldn't delete", () => library.found.erase(ticked)))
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
              `${count} selected`,
              formatDay(details.capturedAt),
              formatTime(details.capturedAt),
              known?.patient === null && "Add this patient again first",
            )}
          </Text>
        </View>
        <Button
          label="Delete"
          look="danger"
          icon={Trash}
          iconOnly
          disabled={ticked.length === 0}
          onPress={erase}
        />
        <Button
          label="Choose lesion"
          look="filled"
          disabled={!known || ticked.length === 0}
          onPress={() => setChoosing(true)}
        />
      </View>
      <View style={[styles.row, styles.photos]}>
        {photos.map((photo, index) => (
          <Touchable
            key={photo.id}
            role="checkbox"
            aria-label={`Photo ${index + 1}`}
            aria-checked={ticked.includes(photo)}
            onPress={() => toggle(photo.id)}
          >
            <Thumbnail
              photo={photo}
              isUV={photo.origin.details.isUV}
              style={styles.photo}
            />
            <View style={styles.tick}>
              <PhotoTick on={ticked.includes(photo)} />
            </View>
          </Touchable>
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
  tick: { position: "absolute", top: 0, right: 0 },
});
