import type { ImageDetails, PhotoFile } from "../../../core/library/records";

/** One press of the shutter, from the moment that it is made. */
export interface Press {
  /** Rises with each press. */
  readonly turn: number;
  readonly lesionId: string | null;
}

export interface Shot extends Press, PhotoFile, ImageDetails {
  readonly discarded: boolean;
}

/** One patient's unsaved shots. It is never empty. */
export interface Batch {
  readonly patientId: string;
  readonly patientLabel: string;
  /** The lesions of the follow-up round, in order; null outside a round. */
  readonly round: readonly string[] | null;
  /** In the order in which they were taken. */
  readonly shots: readonly Shot[];
  /** Presses whose photos are still on their way from the camera. */
  readonly arriving: readonly Press[];
}

export function shotCount({ shots, arriving }: Batch): number {
  return shots.length + arriving.length;
}

export function keptShots({ shots }: Batch): Shot[] {
  return shots.filter(({ discarded }) => !discarded);
}

/** A lesion that has since been deleted or moved counts as none. */
export function shotsNeedingLesion(
  batch: Batch,
  lesions: readonly { readonly id: string }[],
): Shot[] {
  return keptShots(batch).filter(
    ({ lesionId }) => !lesions.some(({ id }) => id === lesionId),
  );
}

/** The lesions with a kept shot, or with one on its way. */
export function photographedLesions(batch: Batch | null): Set<string> {
  const presses = batch ? [...keptShots(batch), ...batch.arriving] : [];
  return new Set(presses.flatMap(({ lesionId }) => lesionId ?? []));
}
