import Plus from "lucide-react-native/icons/plus";
import { useState } from "react";
import { Button } from "../../../components/button";
import { useCompact } from "../../../components/use-compact";
import type { Lesion, Patient } from "../../../core/library/records";
import { PatientChooser } from "../../patients/components/patient-chooser";
import { LesionChooser } from "./lesion-chooser";
import { NewLesion } from "./new-lesion";

interface Props {
  /** Starts each title: "Move to". */
  readonly verb: string;
  /** Whose lesions to offer first. Null starts by asking for the patient. */
  readonly patient: Pick<Patient, "id" | "label"> | null;
  readonly suggestedLesionId?: string | null;
  readonly onChoose: (lesion: Lesion) => void;
  readonly onClose: () => void;
}

/** Chooses a lesion of any patient, who may need a new one first. */
export function DestinationChooser({
  verb,
  patient: first,
  suggestedLesionId,
  onChoose,
  onClose,
}: Props) {
  const compact = useCompact();
  const [patient, setPatient] = useState(first);
  const [adding, setAdding] = useState(false);
  const [addedId, setAddedId] = useState<string>();
  if (!patient)
    return (
      <PatientChooser
        title={`${verb} which patient?`}
        onChoose={setPatient}
        onClose={onClose}
      />
    );
  if (adding)
    return (
      <NewLesion
        patientId={patient.id}
        onSaved={(lesionId) => {
          setAddedId(lesionId);
          setAdding(false);
        }}
        onClose={() => setAdding(false)}
      />
    );
  return (
    <LesionChooser
      title={`${verb} a lesion of ${patient.label}`}
      patientId={patient.id}
      chosenId={addedId ?? suggestedLesionId}
      action={
        <>
          <Button
            label="Another patient"
            look="plain"
            onPress={() => setPatient(null)}
          />
          <Button
            label="Add lesion"
            icon={Plus}
            iconOnly={compact}
            onPress={() => setAdding(true)}
          />
        </>
      }
      onChoose={onChoose}
      onClose={onClose}
    />
  );
}
