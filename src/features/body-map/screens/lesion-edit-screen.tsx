import {
  useNavigation,
  type StaticScreenProps,
} from "@react-navigation/native";
import { RecordPage } from "../../../components/record-page";
import { useLibraryQuery } from "../../../core/library/hooks/use-library-query";
import { LesionEditor } from "../components/lesion-editor";

interface Props {
  readonly lesionId: string;
  readonly onDone: () => void;
}

function SavedLesionEditor({ lesionId, onDone }: Props) {
  const query = useLibraryQuery(
    (records) => records.getLesion(lesionId),
    [lesionId],
  );
  return (
    <RecordPage title="Edit lesion" query={query}>
      {(lesion) => (
        <LesionEditor
          patientId={lesion.patientId}
          lesion={lesion}
          onSaved={onDone}
          onClose={onDone}
        />
      )}
    </RecordPage>
  );
}

export function LesionEditScreen({
  route,
}: StaticScreenProps<{ patientId: string; lesionId?: string }>) {
  const { patientId, lesionId } = route.params;
  const navigation = useNavigation();
  const goBack = () => navigation.goBack();
  return lesionId ? (
    <SavedLesionEditor lesionId={lesionId} onDone={goBack} />
  ) : (
    <LesionEditor patientId={patientId} onSaved={goBack} onClose={goBack} />
  );
}
