import {
  useNavigation,
  type StaticScreenProps,
} from "@react-navigation/native";
import Camera from "lucide-react-native/icons/camera";
import Images from "lucide-react-native/icons/images";
import Pencil from "lucide-react-native/icons/pencil";
import { useState } from "react";
import { Button } from "../../../components/button";
import { Page } from "../../../components/page";
import { RecordPage } from "../../../components/record-page";
import { useCompact } from "../../../components/use-compact";
import { useLibraryQuery } from "../../../core/library/hooks/use-library-query";
import type { LesionSummary } from "../../../core/library/library-store";
import type { Patient } from "../../../core/library/records";
import { UnsavedBatchBanner } from "../../capture/components/unsaved-batch-banner";
import { LesionBrowser } from "../../lesions/components/lesion-browser";
import { NotesButton } from "../components/notes-button";
import { PatientFacts } from "../components/patient-facts";

interface Props {
  readonly patient: Patient;
  readonly lesions: readonly LesionSummary[];
}

function PatientChart({ patient, lesions }: Props) {
  const { navigate } = useNavigation();
  const compact = useCompact();
  const { id: patientId, name, notes, lastLesionNumber } = patient;
  const [choice, setChoice] = useState({ id: "", lastLesionNumber });
  // A lesion added since the last choice takes its place.
  const chosen = lesions.find(({ id, number }) =>
    lastLesionNumber > choice.lastLesionNumber
      ? number === lastLesionNumber
      : id === choice.id,
  );

  return (
    <Page
      title={patient.label}
      subtitle={name ?? undefined}
      actions={
        <>
          <Button
            label="Edit patient"
            icon={Pencil}
            iconOnly
            onPress={() => navigate("PatientEdit", { patientId })}
          />
          <Button
            label="Album"
            icon={Images}
            iconOnly={compact}
            onPress={() => navigate("Album", { patientId })}
          />
          {lesions.some(({ archived }) => !archived) && (
            <Button
              label="Start follow-up"
              onPress={() => navigate("Capture", { patientId, followUp: true })}
            />
          )}
          <Button
            label="Capture"
            look="filled"
            icon={Camera}
            onPress={() =>
              navigate("Capture", { patientId, lesionId: chosen?.id })
            }
          />
        </>
      }
    >
      <PatientFacts patient={patient} />
      <UnsavedBatchBanner />
      <LesionBrowser
        lesions={lesions}
        chosenId={chosen?.id ?? null}
        onChoose={(id) => setChoice({ id, lastLesionNumber })}
        onOpen={(lesionId) => navigate("LesionDetail", { lesionId })}
        action={notes ? <NotesButton notes={notes} /> : null}
        onAdd={() => navigate("LesionEdit", { patientId })}
      />
    </Page>
  );
}

export function PatientDetailScreen({
  route,
}: StaticScreenProps<{ patientId: string }>) {
  const { patientId } = route.params;
  const chart = useLibraryQuery(
    async (records) => {
      const [patient, lesions] = await Promise.all([
        records.getPatient(patientId),
        records.listLesions(patientId),
      ]);
      return patient && { patient, lesions };
    },
    [patientId],
  );
  return (
    <RecordPage title="Patient" query={chart}>
      {(props) => <PatientChart {...props} />}
    </RecordPage>
  );
}
