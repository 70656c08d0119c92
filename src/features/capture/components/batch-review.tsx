import { useRef, useState } from "react";
import { Button } from "../../../components/button";
import { Overlay } from "../../../components/overlay/overlay";
import { Page } from "../../../components/page";
import { dotted } from "../../../core/text/dotted";
import { countOf } from "../../../core/text/quantities";
import type { PatientFile } from "../data/use-patient-file";
import {
  keptShots,
  shotCount,
  shotsNeedingLesion,
  type Batch,
  type Shot,
} from "../domain/batch";
import { missedLesions } from "../domain/round";
import { CloserLook } from "./closer-look";
import { LesionPicker } from "./lesion-picker";
import { MissedBanner, UnassignedBanner } from "./review-banners";
import { ShotGrid, type ShotGridRef } from "./shot-grid";
import type { Review } from "./use-review";

interface Props {
  readonly batch: Batch;
  readonly file: PatientFile;
  readonly review: Review;
}

export function BatchReview({ batch, file, review }: Props) {
  const { patient, lesions } = file;
  const grid = useRef<ShotGridRef>(null);
  const [assigning, setAssigning] = useState<readonly Shot[] | null>(null);
  const [inspected, setInspected] = useState<number | null>(null);
  const [blockedSaves, setBlockedSaves] = useState(0);
  const kept = keptShots(batch);
  const unassigned = shotsNeedingLesion(batch, lesions);
  const waiting = batch.arriving.length > 0;

  function save() {
    const [first] = unassigned;
    if (!first) return review.save(batch, file);
    setBlockedSaves(blockedSaves + 1);
    const index = batch.shots.indexOf(first);
    return grid.current?.scrollToIndex({ index, animated: false });
  }

  const actions = (
    <>
      {kept.length > 1 && (
        <Button
          label="Assign all"
          disabled={waiting || review.busy}
          onPress={() => setAssigning(kept)}
        />
      )}
      <Button
        label="Cancel"
        disabled={review.busy}
        onPress={() => review.cancel(batch)}
      />
      {kept.length > 0 || waiting ? (
        <Button
          label="Save all"
          look="filled"
          disabled={waiting || review.busy}
          onPress={save}
        />
      ) : (
        <Button
          label="Discard all"
          look="destructive"
          onPress={review.discard}
        />
      )}
    </>
  );

  return (
    <Page
      title="Review"
      subtitle={dotted(
        patient.label,
        patient.name,
        countOf(shotCount(batch), "shot"),
      )}
      actions={actions}
    >
      <UnassignedBanner
        // A new banner is read out again.
        key={blockedSaves}
        count={unassigned.length}
        blocking={blockedSaves > 0}
        onAssign={() => setAssigning(unassigned)}
      />
      <ShotGrid
        ref={grid}
        batch={batch}
        lesions={lesions}
        header={<MissedBanner lesions={missedLesions(batch, lesions)} />}
        onInspect={setInspected}
        onAssign={setAssigning}
      />
      {assigning && (
        <LesionPicker
          patientId={patient.id}
          shots={assigning}
          onClose={() => setAssigning(null)}
        />
      )}
      {inspected !== null && (
        <Overlay>
          <CloserLook
            batch={batch}
            lesions={lesions}
            index={inspected}
            onMove={setInspected}
            onClose={() => setInspected(null)}
          />
        </Overlay>
      )}
    </Page>
  );
}
