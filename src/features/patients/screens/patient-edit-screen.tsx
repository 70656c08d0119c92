import type { StaticScreenProps } from "@react-navigation/native";
import Trash from "lucide-react-native/icons/trash";
import { StyleSheet } from "react-native";
import { Button } from "../../../components/button";
import { Page } from "../../../components/page";
import { RecordPage } from "../../../components/record-page";
import { useLibraryQuery } from "../../../core/library/hooks/use-library-query";
import type { PatientSummary } from "../../../core/library/library-store";
import { PatientFields } from "../components/patient-fields";
import { usePatientEditing } from "../components/use-patient-editing";

function Editor({ saved }: { readonly saved: PatientSummary | null }) {
  const { form, problems, change, save, erase } = usePatientEditing(saved);
  return (
    <Page
      title={saved ? "Edit patient" : "New patient"}
      actions={<Button label="Save" look="filled" onPress={save} />}
    >
      <PatientFields form={form} problems={problems} onChange={change}>
        {saved && (
          <Button
            label="Delete patient"
            look="danger"
            icon={Trash}
            onPress={() => erase(saved)}
            style={styles.erase}
          />
        )}
      </PatientFields>
    </Page>
  );
}

function SavedPatientEditor({ id }: { readonly id: string }) {
  const patient = useLibraryQuery((records) => records.getPatient(id), [id]);
  return (
    <RecordPage title="Edit patient" query={patient}>
      {(saved) => <Editor saved={saved} />}
    </RecordPage>
  );
}

export function PatientEditScreen({
  route,
}: StaticScreenProps<{ patientId?: string }>) {
  const { patientId } = route.params;
  return patientId ? (
    <SavedPatientEditor id={patientId} />
  ) : (
    <Editor saved={null} />
  );
}

const styles = StyleSheet.create({ erase: { alignSelf: "flex-end" } });
