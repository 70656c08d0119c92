import { isSameKind } from "../../../core/library/image-kind";
import type { Image, ImageKind, Lesion } from "../../../core/library/records";
import { dayOf, type Day } from "../../../core/time/timestamps";
import { inExaminationOrder } from "../../body-map/domain/examination-order";
import { keptShots, photographedLesions, type Batch, type Shot } from "./batch";
import { historyOf } from "./history";

const LESIONS_BETWEEN_SAVES = 10;

export function wholeRound(lesions: readonly Lesion[]): string[] {
  return inExaminationOrder(lesions.filter(({ archived }) => !archived)).map(
    ({ id }) => id,
  );
}

/** The part of a round with no saved image of this kind today. */
export function leftToday(
  round: readonly string[],
  images: readonly Image[],
  kind: ImageKind,
  today: Day,
): string[] {
  const done = new Set(
    images
      .filter(
        (image) => dayOf(image.capturedAt) === today && isSameKind(image, kind),
      )
      .map(({ lesionId }) => lesionId),
  );
  return round.filter((id) => !done.has(id));
}

/** A lesion chosen or added on the way joins the round after the current one. */
export function roundThrough(
  round: readonly string[],
  currentId: string | null,
  chosenId: string,
): readonly string[] {
  return round.includes(chosenId)
    ? round
    : round.flatMap((id) => (id === currentId ? [id, chosenId] : id));
}

/** Rises by one each time that a save is worth suggesting. */
export function savesDue(batch: Batch | null): number {
  return Math.floor(photographedLesions(batch).size / LESIONS_BETWEEN_SAVES);
}

function lesionsOfRound(batch: Batch, lesions: readonly Lesion[]): Lesion[] {
  return (batch.round ?? []).flatMap(
    (lesionId) => lesions.find(({ id }) => id === lesionId) ?? [],
  );
}

export function missedLesions(
  batch: Batch,
  lesions: readonly Lesion[],
): Lesion[] {
  const photographed = photographedLesions(batch);
  return lesionsOfRound(batch, lesions).filter(
    ({ id }) => !photographed.has(id),
  );
}

export interface RoundPair {
  readonly lesion: Lesion;
  readonly previous: Image;
  readonly shot: Shot;
}

/** Each lesion's last shot beside its previous image, like with like if it can be. */
export function roundPairs(
  batch: Batch,
  lesions: readonly Lesion[],
  earlier: readonly Image[],
): RoundPair[] {
  const lastFirst = keptShots(batch).reverse();
  return lesionsOfRound(batch, lesions).flatMap((lesion) => {
    const pairs = lastFirst
      .filter(({ lesionId }) => lesionId === lesion.id)
      .flatMap((shot) => {
        const [previous] = historyOf(earlier, lesion.id, shot);
        return previous ? { lesion, previous, shot } : [];
      });
    const alike = pairs.find(({ previous, shot }) =>
      isSameKind(previous, shot),
    );
    return alike ?? pairs[0] ?? [];
  });
}
