import Plus from "lucide-react-native/icons/plus";
import { useState } from "react";
import { Button } from "../../../components/button";
import { useConfirm } from "../../../components/overlay/use-confirm";
import { countOf } from "../../../core/text/quantities";
import { LesionChooser } from "../../lesions/components/lesion-chooser";
import { NewLesion } from "../../lesions/components/new-lesion";
import type { Shot } from "../domain/batch";
import { useBatchStore } from "../store/use-batch";

interface Props {
  readonly patientId: string;
  readonly shots: readonly Shot[];
  readonly onClose: () => void;
}

/** Assigns these shots to one of the patient's lesions, or to a new one. */
export function LesionPicker({ patientId, shots, onClose }: Props) {
  const { change } = useBatchStore();
  const confirm = useConfirm();
  const [adding, setAdding] = useState(false);
  const lesionIds = [
    ...new Set(shots.flatMap(({ lesionId }) => lesionId ?? [])),
  ];

  async function assign(lesionId: string) {
    onClose();
    const agreed =
      lesionIds.length < 2 ||
      (await confirm({
        title: "Put them all under one lesion?",
        message: `These shots now belong to ${countOf(lesionIds.length, "different lesion")}.`,
        action: "Reassign all",
      }));
    const ids = shots.map(({ id }) => id);
    if (agreed) change(ids, { lesionId });
  }

  if (adding) {
    return (
      <NewLesion
        patientId={patientId}
        onSaved={assign}
        onClose={() => setAdding(false)}
      />
    );
  }
  return (
    <LesionChooser
      title={`Lesion for ${shots.length === 1 ? "this shot" : countOf(shots.length, "shot")}`}
      patientId={patientId}
      chosenId={lesionIds.length === 1 ? lesionIds[0] : null}
      onChoose={({ id }) => assign(id)}
      onClose={onClose}
      action={
        <Button
          label="Add lesion"
          icon={Plus}
          onPress={() => setAdding(true)}
        />
      }
    />
  );
}
