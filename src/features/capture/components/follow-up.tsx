import CircleCheck from "lucide-react-native/icons/circle-check";
import { useState } from "react";
import { Button } from "../../../components/button";
import { Notice } from "../../../components/notice";
import { Page } from "../../../components/page";
import type { ImageKind } from "../../../core/library/records";
import { useToday } from "../../../core/time/use-today";
import type { PatientFile } from "../data/use-patient-file";
import { photographedLesions } from "../domain/batch";
import { leftToday, wholeRound } from "../domain/round";
import { useBatch } from "../store/use-batch";
import { Viewfinder } from "./viewfinder";

interface Props {
  readonly file: PatientFile;
  readonly kind: ImageKind;
}

/** A round through the lesions that are left today. */
export function FollowUp({ file, kind }: Props) {
  const today = useToday();
  const unsaved = photographedLesions(useBatch());
  const [round, setRound] = useState(() =>
    leftToday(wholeRound(file.lesions), file.images, kind, today),
  );
  const lesionId = round.find((id) => !unsaved.has(id)) ?? round.at(-1);

  if (lesionId) {
    return <Viewfinder file={file} start={{ round, lesionId, kind }} />;
  }
  return (
    <Page title="Follow-up" subtitle={file.patient.label} tone="dark">
      <Notice
        icon={CircleCheck}
        title="Today's round is complete"
        message="Every active lesion has an image of this kind from today."
      >
        <Button
          label="Go round again"
          onPress={() => setRound(wholeRound(file.lesions))}
        />
      </Notice>
    </Page>
  );
}
