import { useConfirm } from "../../../components/overlay/use-confirm";
import { useToast } from "../../../components/overlay/use-toast";
import { useAction } from "../../../components/use-action";
import { moveLesion } from "../../../core/library/edits/lesion-edits";
import { useLibrary } from "../../../core/library/hooks/use-library";
import type { Patient } from "../../../core/library/records";
import { countOf } from "../../../core/text/quantities";
import { PatientChooser } from "../../patients/components/patient-chooser";
import type { LesionFile } from "../data/read-lesion-file";
import { fullIdentity } from "../domain/move-wording";

interface Props extends LesionFile {
  readonly onMoved: () => void;
  readonly onClose: () => void;
}

export function MoveLesionDialog({
  lesion,
  patient,
  images,
  onMoved,
  onClose,
}: Props) {
  const library = useLibrary();
  const confirm = useConfirm();
  const toast = useToast();
  const { run } = useAction();

  async function moveTo(target: Patient) {
    if (target.id === patient.id)
      return toast(
        `Already filed under ${patient.label}. Choose another patient.`,
      );
    const confirmed = await confirm({
      title: `Move ${lesion.label} and its ${countOf(images.length, "image")}?`,
      message: `From: ${fullIdentity(patient)}\nTo: ${fullIdentity(target)}`,
      action: "Move",
    });
    if (!confirmed) return;
    const number = await moveLesion(library, lesion.id, target.id);
    toast(`${lesion.label} is now lesion ${number} of ${target.label}`);
    onClose();
    onMoved();
  }

  return (
    <PatientChooser
      title="Move to which patient?"
      onChoose={(target) =>
        run("Couldn't move the lesion", () => moveTo(target))
      }
      onClose={onClose}
    />
  );
}
