import { MathUtils, Vector3 } from "three";

const FRONT = new Vector3(0, 0, 1);
const OUTWARD = new Vector3(1, 0, 0);

/** Where a point lies on the limb between two joints. */
export function onLimb(point: Vector3, from: Vector3, to: Vector3) {
  const axis = to.clone().sub(from).normalize();
  const offset = point.clone().sub(from);
  const across = (direction: Vector3) =>
    direction.clone().projectOnPlane(axis).normalize();
  const towards = (direction: Vector3) => across(offset).dot(across(direction));
  return {
    /** 0 at the first joint, 1 at the second. */
    along: offset.dot(axis) / from.distanceTo(to),
    /** Degrees around a left limb: 0 is the front, 90 lateral, -90 medial. */
    around: MathUtils.radToDeg(Math.atan2(towards(OUTWARD), towards(FRONT))),
    /** 1 on the side that faces this way, -1 on the opposite one. */
    towards,
  };
}

export function aspectAt(around: number) {
  if (Math.abs(around) < 50) return "anterior";
  if (Math.abs(around) > 130) return "posterior";
  return around > 0 ? "lateral" : "medial";
}
