import { isSameKind } from "../../../core/library/image-kind";
import type { Image } from "../../../core/library/records";
import { dayOf, type Day } from "../../../core/time/timestamps";

// Each function takes one lesion's images, the latest first.

export function groupByDay<T extends Image>(
  images: readonly T[],
): [Day, T[]][] {
  const days = new Map<Day, T[]>();
  for (const image of images) {
    const day = dayOf(image.capturedAt);
    days.set(day, [image, ...(days.get(day) ?? [])]);
  }
  return [...days];
}

/** Days share a row while their images fit in it. A longer day has a row to itself. */
export function dayRows<T extends Image>(
  images: readonly T[],
  columns: number,
): [Day, T[]][][] {
  const rows: [Day, T[]][][] = [];
  let free = 0;
  for (const [day, ofDay] of groupByDay(images)) {
    if (ofDay.length > free) {
      rows.push([]);
      free = columns;
    }
    rows.at(-1)?.push([day, ofDay]);
    free -= ofDay.length;
  }
  return rows;
}

/** The first and the latest image, like with like where another day has one. */
export function firstAndLatest(
  images: readonly Image[],
): [string, string] | null {
  const [latest, ...earlier] = images;
  if (!latest) return null;
  const alike = earlier.filter((image) => isSameKind(image, latest));
  const onOtherDays = (some: readonly Image[]) =>
    some.filter(
      ({ capturedAt }) => dayOf(capturedAt) !== dayOf(latest.capturedAt),
    );
  const first = [onOtherDays(alike), onOtherDays(earlier), alike, earlier]
    .map((some) => some.at(-1))
    .find(Boolean);
  return first ? [first.id, latest.id] : null;
}

/** A merge can bring in a second ring; the one set last counts. */
export function locatorOf<T extends Image>(
  images: readonly T[],
): T | undefined {
  return images
    .filter(({ ringX }) => ringX !== null)
    .sort((a, b) => Date.parse(b.updatedAt) - Date.parse(a.updatedAt))[0];
}
