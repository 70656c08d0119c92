import { useConfirm } from "../../../components/overlay/use-confirm";
import { useToast } from "../../../components/overlay/use-toast";
import { useAction } from "../../../components/use-action";
import { existing } from "../../../core/library/edit";
import { moveImages } from "../../../core/library/edits/image-edits";
import { useLibrary } from "../../../core/library/hooks/use-library";
import type { Lesion, Patient } from "../../../core/library/records";
import { countOf } from "../../../core/text/quantities";
import { destinationOf, sourcesOf } from "../domain/move-wording";
import { DestinationChooser } from "./destination-chooser";

interface Props {
  readonly imageIds: readonly string[];
  /** Whose lesions to offer first. Null starts by asking for the patient. */
  readonly patient: Pick<Patient, "id" | "label"> | null;
  readonly onMoved: () => void;
  readonly onClose: () => void;
}

export function MoveImagesDialog({
  imageIds,
  patient,
  onMoved,
  onClose,
}: Props) {
  const library = useLibrary();
  const confirm = useConfirm();
  const toast = useToast();
  const { run } = useAction();

  async function moveTo(lesion: Lesion) {
    const owner = existing(
      await library.records.getPatient(lesion.patientId),
      "patient",
    );
    const images = await library.records.listImages({ ids: imageIds });
    const moving = images.filter(({ lesionId }) => lesionId !== lesion.id);
    if (moving.length === 0)
      return toast(
        `Already filed under ${lesion.label}. Choose another lesion.`,
      );
    const count = countOf(moving.length, "image");
    const changesPatient = moving.some(
      ({ patientId }) => patientId !== owner.id,
    );
    const confirmed = await confirm({
      title: `Move ${count} to another ${changesPatient ? "patient" : "lesion"}?`,
      message: `From: ${sourcesOf(moving)}\n${destinationOf(lesion, owner)}`,
      action: "Move",
    });
    if (!confirmed) return;
    await moveImages(library, imageIds, lesion.id);
    toast(`${count} moved to ${lesion.label} of ${owner.label}`);
    onMoved();
  }

  return (
    <DestinationChooser
      verb="Move to"
      patient={patient}
      onChoose={(lesion) =>
        run("Couldn't move the images", () => moveTo(lesion))
      }
      onClose={onClose}
    />
  );
}
