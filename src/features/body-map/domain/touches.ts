import { gapBetween, type Spot } from "./lens";
import type { Stretch } from "./pose-moves";

/** A finger may slip this far, in points, and still be tapping. */
const TAP_SLOP = 8;

interface Touching {
  readonly phase: "tapping" | "turning" | "stretching";
  /** Where the fingers were when they last had an effect. */
  readonly fingers: readonly Spot[];
}

export type Move =
  | { readonly kind: "turn"; readonly from: Spot; readonly to: Spot }
  | ({ readonly kind: "stretch" } & Stretch);

export const UNTOUCHED: Touching = { phase: "tapping", fingers: [] };

const midpoint = (a: Spot, b: Spot) => ({
  x: (a.x + b.x) / 2,
  y: (a.y + b.y) / 2,
});

export function followFingers(
  before: Touching,
  fingers: readonly Spot[],
): { touching: Touching; move?: Move } {
  const [from, otherFrom] = before.fingers;
  const [to, otherTo] = fingers;
  if (!to) return { touching: before };

  const phase = otherTo ? "stretching" : before.phase;
  if (!from || fingers.length !== before.fingers.length)
    return { touching: { phase, fingers } };
  if (otherFrom && otherTo) {
    return {
      touching: { phase, fingers },
      move: {
        kind: "stretch",
        from: midpoint(from, otherFrom),
        to: midpoint(to, otherTo),
        factor:
          Math.max(1, gapBetween(to, otherTo)) /
          Math.max(1, gapBetween(from, otherFrom)),
      },
    };
  }
  // The last finger of a pinch neither turns nor taps.
  if (
    phase === "stretching" ||
    (phase === "tapping" && gapBetween(from, to) <= TAP_SLOP)
  )
    return { touching: before };
  return {
    touching: { phase: "turning", fingers },
    move: { kind: "turn", from, to },
  };
}

export function tappedSpot({ phase, fingers }: Touching): Spot | undefined {
  return phase === "tapping" ? fingers[0] : undefined;
}
