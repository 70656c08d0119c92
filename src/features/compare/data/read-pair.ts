import type { LibraryReader } from "../../../core/library/library-store";
import { readSeries } from "../../album/data/read-series";
import type { Series } from "../../album/domain/series";

export type Pair = readonly [older: Series, newer: Series];

export async function readPair(
  records: LibraryReader,
  imageIds: readonly string[] = [],
): Promise<Pair | null> {
  const [a, b] = await Promise.all(
    imageIds.map((id) => readSeries(records, id)),
  );
  if (!a || !b) return null;
  const takenAt = ({ image }: Series) => Date.parse(image.capturedAt);
  return takenAt(a) <= takenAt(b) ? [a, b] : [b, a];
}
