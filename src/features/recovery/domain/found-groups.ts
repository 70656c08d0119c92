import type { FoundPhoto } from "../../../core/library/files/found-photos";

export type FoundGroup = readonly [FoundPhoto, ...FoundPhoto[]];

/** Photos taken of one lesion go together. One taken of no lesion stands alone. */
export function groupFoundPhotos(photos: readonly FoundPhoto[]): FoundGroup[] {
  const takenMs = ({ origin }: FoundPhoto) =>
    Date.parse(origin.details.capturedAt);
  const groups = new Map<string, FoundGroup>();
  for (const photo of [...photos].sort((a, b) => takenMs(b) - takenMs(a))) {
    const key = photo.origin.lesionId ?? photo.id;
    groups.set(key, [photo, ...(groups.get(key) ?? [])]);
  }
  return [...groups.values()];
}
