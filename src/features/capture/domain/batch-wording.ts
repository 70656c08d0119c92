import { countOf } from "../../../core/text/quantities";
import { shotCount, type Batch } from "./batch";

const unsavedShots = (batch: Batch) =>
  countOf(shotCount(batch), "unsaved shot");

export function unsavedNotice(batch: Batch): string {
  return `${batch.patientLabel} has ${unsavedShots(batch)}`;
}

export function discardQuestion(batch: Batch) {
  const shots = shotCount(batch) === 1 ? "shot" : "shots";
  return {
    title: `Discard ${unsavedShots(batch)}?`,
    message: `Nothing from this batch will be saved for ${batch.patientLabel}. This can't be undone.`,
    action: `Discard ${shots}`,
    cancel: `Keep ${shots}`,
    destructive: true,
  };
}
