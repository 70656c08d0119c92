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
  /** Until zooming parts them, one too near a disc to be read is a dot, and a disc that hides a dot is a stack. */
  shape: "disc" | "stack" | "dot";
}

const READABLE_GAP = 18;
const HIDING_GAP = 10;

/** The chosen one comes first, and is never crowded out. */
export function markersInSight(
  skin: Skin,
  lens: Lens,
  marks: readonly Mark[],
  chosenId: string | null,
): Marker[] {
  const markers: Marker[] = [];
  const discs: Marker[] = [];
  const chosenFirst = [
    ...marks.filter(({ id }) => id === chosenId),
    ...marks.filter(({ id }) => id !== chosenId),
  ];
  for (const mark of chosenFirst) {
    const pin = pinOf(skin, mark);
    const spot = pin && lens.spotOf(pin.point);
    if (!spot || !lens.frames(spot) || !isInSight(skin, pin, lens.toViewer))
      continue;
    const over = discs.find((disc) => gapBetween(disc, spot) < READABLE_GAP);
    const marker: Marker = {
      id: mark.id,
      number: mark.number,
      ...spot,
      shape: over ? "dot" : "disc",
    };
    markers.push(marker);
    if (!over) discs.push(marker);
    else if (gapBetween(over, spot) < HIDING_GAP) over.shape = "stack";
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
