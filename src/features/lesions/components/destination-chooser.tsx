import { useState } from "react";
import { Button } from "../../../components/button";
import type { Lesion, Patient } from "../../../core/library/records";
import { PatientChooser } from "../../patients/components/patient-chooser";
import { LesionChooser } from "./lesion-chooser";

interface Props {
  /** Starts each title: "Move to". */
  readonly verb: string;
  /** Whose lesions to offer first. Null starts by asking for the patient. */
  readonly patient: Pick<Patient, "id" | "label"> | null;
  readonly suggestedLesionId?: string | null;
  readonly onChoose: (lesion: Lesion) => void;
  readonly onClose: () => void;
}

/** Chooses a lesion of any patient. */
export function DestinationChooser({
  verb,
  patient: first,
  suggestedLesionId,
  onChoose,
  onClose,
}: Props) {
  const [patient, setPatient] = useState(first);
  if (!patient)
    return (
      <PatientChooser
        title={`${verb} which patient?`}
        onChoose={setPatient}
        onClose={onClose}
      />
    );
  return (
    <LesionChooser
      title={`${verb} a lesion of ${patient.label}`}
      patientId={patient.id}
      chosenId={suggestedLesionId}
      action={
        <Button
          label="Another patient"
          look="plain"
          onPress={() => setPatient(null)}
        />
      }
      onChoose={onChoose}
      onClose={onClose}
    />
  );
}
