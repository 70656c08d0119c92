import { useState } from "react";
import { RadioGroup } from "../../../components/radio-group";
import { PatientChooser } from "../../patients/components/patient-chooser";

const OPTIONS = [
  { value: false, label: "Everything" },
  { value: true, label: "Chosen patients" },
];

interface Props {
  /** Undefined for everything. */
  readonly patientIds: readonly string[] | undefined;
  readonly disabled: boolean;
  readonly onChange: (patientIds: readonly string[] | undefined) => void;
}

export function ScopeChoice({ patientIds, disabled, onChange }: Props) {
  const [choosing, setChoosing] = useState(false);
  const chosen = patientIds ?? [];
  return (
    <>
      <RadioGroup
        label="What to export"
        options={OPTIONS}
        value={patientIds !== undefined}
        disabled={disabled}
        onChange={(some) => {
          onChange(some ? chosen : undefined);
          setChoosing(some);
        }}
      />
      {choosing && (
        <PatientChooser
          title="Patients to export"
          checkedIds={new Set(chosen)}
          onChoose={({ id }) =>
            onChange(
              chosen.includes(id)
                ? chosen.filter((other) => other !== id)
                : [...chosen, id],
            )
          }
          onClose={() => setChoosing(false)}
        />
      )}
    </>
  );
}
