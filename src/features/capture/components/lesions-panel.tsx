import { useState } from "react";
import { LesionBrowser } from "../../lesions/components/lesion-browser";
import { NewLesion } from "../../lesions/components/new-lesion";
import type { PatientFile } from "../data/use-patient-file";
import { SidePanel } from "./side-panel";
import type { Capture } from "./use-capture";

interface Props {
  readonly file: PatientFile;
  readonly capture: Capture;
  readonly onClose: () => void;
}

export function LesionsPanel({ file, capture, onClose }: Props) {
  const [adding, setAdding] = useState(false);

  function choose(lesionId: string) {
    capture.chooseLesion(lesionId);
    onClose();
  }

  return (
    <SidePanel title="Lesions" wide onClose={onClose}>
      <LesionBrowser
        lesions={file.lesions}
        chosenId={capture.lesion?.id ?? null}
        onChoose={choose}
        onAdd={() => setAdding(true)}
      />
      {adding && (
        <NewLesion
          patientId={file.patient.id}
          onSaved={choose}
          onClose={() => setAdding(false)}
        />
      )}
    </SidePanel>
  );
}
