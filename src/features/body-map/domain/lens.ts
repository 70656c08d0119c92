import { Ray, Vector3 } from "three";
import { rotationOf, towardsViewer, type Pose } from "./pose";

/** In points, from the top left of the canvas. */
export interface Spot {
  readonly x: number;
  readonly y: number;
}

export interface Frame {
  readonly width: number;
  readonly height: number;
}

/** The body and a margin, in metres. */
const WHOLE: Frame = { width: 1.16, height: 1.84 };
/** From the pose's centre: outside the body, wherever that centre is. */
export const EYE_DISTANCE = 3;

export function gapBetween(a: Spot, b: Spot): number {
  return Math.hypot(a.x - b.x, a.y - b.y);
}

/** The one orthographic projection that drawing, markers and taps all use. */
export function lensFor(pose: Pose, { width, height }: Frame) {
  const rotation = rotationOf(pose);
  const right = new Vector3(1, 0, 0).applyQuaternion(rotation);
  const up = new Vector3(0, 1, 0).applyQuaternion(rotation);
  const toViewer = towardsViewer(pose);
  const pointsPerMetre =
    pose.zoom * Math.min(width / WHOLE.width, height / WHOLE.height);
  const originX = width / 2 - pose.centre.dot(right) * pointsPerMetre;
  const originY = height / 2 + pose.centre.dot(up) * pointsPerMetre;

  /** The point under a spot, as far away as the pose's centre. */
  const pointAt = ({ x, y }: Spot) =>
    pose.centre
      .clone()
      .addScaledVector(right, (x - width / 2) / pointsPerMetre)
      .addScaledVector(up, (height / 2 - y) / pointsPerMetre);

  return {
    pose,
    rotation,
    toViewer,
    pointsPerMetre,
    middle: { x: width / 2, y: height / 2 },
    pointAt,
    spotOf: (point: Vector3): Spot => ({
      x: originX + point.dot(right) * pointsPerMetre,
      y: originY - point.dot(up) * pointsPerMetre,
    }),
    frames: ({ x, y }: Spot) => x >= 0 && x <= width && y >= 0 && y <= height,
    rayThrough: (spot: Spot) =>
      new Ray(
        pointAt(spot).addScaledVector(toViewer, EYE_DISTANCE),
        toViewer.clone().negate(),
      ),
  };
}

export type Lens = ReturnType<typeof lensFor>;
