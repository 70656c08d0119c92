import {
  useNavigation,
  type StaticScreenProps,
} from "@react-navigation/native";
import Images from "lucide-react-native/icons/images";
import { Button } from "../../../components/button";
import { Notice } from "../../../components/notice";
import { Page } from "../../../components/page";
import { RecordPage } from "../../../components/record-page";
import { useLeaveGuard } from "../../../components/use-leave-guard";
import { useSetting } from "../../../core/library/hooks/use-library";
import { ToneContext } from "../../../theme/tone";
import { FailedShotsDialog } from "../components/failed-shots-dialog";
import { FollowUp } from "../components/follow-up";
import { Viewfinder } from "../components/viewfinder";
import { usePatientFile } from "../data/use-patient-file";
import type { Batch } from "../domain/batch";
import { discardQuestion, unsavedNotice } from "../domain/batch-wording";
import { useBatch, useBatchStore } from "../store/use-batch";

type Params = {
  readonly patientId: string;
  readonly lesionId?: string;
  readonly followUp?: boolean;
};

function OtherPatientsBatch({ batch }: { readonly batch: Batch }) {
  const { navigate } = useNavigation();
  return (
    <Page title="Capture" tone="dark">
      <Notice
        icon={Images}
        title={unsavedNotice(batch)}
        message="Save or discard that batch before you photograph another patient."
      >
        <Button
          label="Review"
          look="filled"
          onPress={() => navigate("Review")}
        />
      </Notice>
    </Page>
  );
}

function PatientCapture({ patientId, lesionId, followUp }: Params) {
  const query = usePatientFile(patientId);
  const kind = useSetting("captureKind");
  const batch = useBatch();
  useLeaveGuard(batch && discardQuestion(batch), {
    onLeave: useBatchStore().discard,
  });
  return (
    <RecordPage title="Capture" tone="dark" query={query}>
      {(file) =>
        followUp ? (
          <FollowUp file={file} kind={kind} />
        ) : (
          <Viewfinder
            file={file}
            start={{ lesionId: lesionId ?? null, round: null, kind }}
          />
        )
      }
    </RecordPage>
  );
}

export function CaptureScreen({
  route: { params },
}: StaticScreenProps<Params>) {
  const batch = useBatch();
  return (
    <ToneContext value="dark">
      {batch && batch.patientId !== params.patientId ? (
        <OtherPatientsBatch batch={batch} />
      ) : (
        <PatientCapture key={params.patientId} {...params} />
      )}
      <FailedShotsDialog />
    </ToneContext>
  );
}
