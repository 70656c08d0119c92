import { within, type Point } from "./framing";

/** How a photo was moved by hand. `x` and `y` are fractions of its width. */
export interface Pose extends Point {
  /** Clockwise, from -180 to 180. */
  readonly degrees: number;
}

export const AS_TAKEN: Pose = { x: 0, y: 0, degrees: 0 };

/** Any further, and the photo could be lost outside its frame. */
const MAX_SHIFT = 0.5;

export function shifted(pose: Pose, by: Point): Pose {
  "worklet";
  return {
    x: within(pose.x + by.x, MAX_SHIFT),
    y: within(pose.y + by.y, MAX_SHIFT),
    degrees: pose.degrees,
  };
}

export function turned(pose: Pose, degrees: number): Pose {
  "worklet";
  const sum = pose.degrees + degrees;
  return { x: pose.x, y: pose.y, degrees: sum - 360 * Math.round(sum / 360) };
}
