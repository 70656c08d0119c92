import type { Site } from "../../../core/library/records";
import { size } from "../../../theme/metrics";
import { gapBetween, type Lens, type Spot } from "./lens";
import { isInSight, pinOf } from "./pins";
import type { Skin } from "./skin";

/** What the body needs to know of a lesion. */
export interface Mark extends Site {
  readonly id: string;
  readonly number: number;
}

/** A mark that is in sight. */
export interface Marker extends Spot {
  readonly id: string;
  readonly number: number;
  /** Its number would be unreadable under a neighbour's, until the body is zoomed. */
  readonly crowded: boolean;
}

const READABLE_GAP = 17;

/** The chosen one comes first, and is never crowded out. */
export function markersInSight(
  skin: Skin,
  lens: Lens,
  marks: readonly Mark[],
  chosenId: string | null,
): Marker[] {
  const markers: Marker[] = [];
  const numbered: Spot[] = [];
  const chosenFirst = [
    ...marks.filter(({ id }) => id === chosenId),
    ...marks.filter(({ id }) => id !== chosenId),
  ];
  for (const mark of chosenFirst) {
    const pin = pinOf(skin, mark);
    const spot = pin && lens.spotOf(pin.point);
    if (!spot || !lens.frames(spot) || !isInSight(skin, pin, lens.toViewer))
      continue;
    const crowded = numbered.some(
      (other) => gapBetween(other, spot) < READABLE_GAP,
    );
    if (!crowded) numbered.push(spot);
    markers.push({
      id: mark.id,
      number: mark.number,
      x: spot.x,
      y: spot.y,
      crowded,
    });
  }
  return markers;
}

/** Each has a full touch target around it. Where those overlap, the nearest wins. */
export function markerAt(
  markers: readonly Marker[],
  tap: Spot,
): Marker | undefined {
  return markers
    .filter(
      ({ x, y }) =>
        Math.max(Math.abs(x - tap.x), Math.abs(y - tap.y)) <= size.touch / 2,
    )
    .sort((a, b) => gapBetween(a, tap) - gapBetween(b, tap))[0];
}
