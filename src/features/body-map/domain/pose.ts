import { Box3, Euler, MathUtils, Quaternion, Vector3 } from "three";

/** Where the viewer stands, in degrees. */
export interface Bearing {
  /** 0 is in front of the patient, 90 at their left side. */
  readonly turn: number;
  /** Above 0, looking down on them. */
  readonly tilt: number;
}

export interface Pose extends Bearing {
  /** 1 fits the whole body. */
  readonly zoom: number;
  /** The point in the middle of the screen, which the body turns about. */
  readonly centre: Vector3;
}

export const VIEWS = { Front: 0, Back: 180, Left: 90, Right: -90 } as const;
export type ViewName = keyof typeof VIEWS;
export const VIEW_NAMES = Object.keys(VIEWS) as ViewName[];

/** Far enough to see the soles and the crown, and never upside down. */
export const MAX_TILT = 80;
/** A finger is then about as wide as a touch target. */
export const MAX_ZOOM = 18;

export const HOME: Pose = {
  turn: 0,
  tilt: 0,
  zoom: 1,
  centre: new Vector3(0, 0.028, 0.06),
};

/** A little more than the body takes up, from the home centre. */
const REACH = new Vector3(0.65, 0.95, 0.4);

/** The less it is zoomed, the less it may be off centre, so zooming out always finds the whole body. */
export function allowed({ turn, tilt, zoom, centre }: Pose): Pose {
  const within = MathUtils.clamp(zoom, 1, MAX_ZOOM);
  const room = new Box3().setFromCenterAndSize(
    HOME.centre,
    REACH.clone().multiplyScalar(2 - 2 / within),
  );
  return {
    turn: shortTurn(turn),
    tilt: MathUtils.clamp(tilt, -MAX_TILT, MAX_TILT),
    zoom: within,
    centre: room.clampPoint(centre, new Vector3()),
  };
}

/** The same angle, from -180 up to 180. */
function shortTurn(degrees: number): number {
  return MathUtils.euclideanModulo(degrees + 180, 360) - 180;
}

export function rotationOf({ turn, tilt }: Bearing): Quaternion {
  const { degToRad } = MathUtils;
  return new Quaternion().setFromEuler(
    new Euler(degToRad(-tilt), degToRad(turn), 0, "YXZ"),
  );
}

export function towardsViewer(bearing: Bearing): Vector3 {
  return new Vector3(0, 0, 1).applyQuaternion(rotationOf(bearing));
}

export function poseBetween(from: Pose, to: Pose, part: number): Pose {
  // The width in sight changes evenly, which keeps the destination in sight.
  const zoom = 1 / MathUtils.lerp(1 / from.zoom, 1 / to.zoom, part);
  return allowed({
    turn: from.turn + shortTurn(to.turn - from.turn) * part,
    tilt: MathUtils.lerp(from.tilt, to.tilt, part),
    zoom,
    centre: from.centre.clone().lerp(to.centre, part),
  });
}

export function nearestView({ turn }: Bearing): ViewName {
  return (
    VIEW_NAMES.find((name) => Math.abs(shortTurn(turn - VIEWS[name])) <= 45) ??
    "Front"
  );
}

/** Within this many degrees of a side view, one side is behind the other rather than beside it. */
const SIDE_ON = 25;

export function whereLeftIs({
  turn,
}: Bearing): "right" | "left" | "near" | "far" {
  const angle = shortTurn(turn);
  if (Math.abs(Math.abs(angle) - 90) < SIDE_ON)
    return angle > 0 ? "near" : "far";
  return Math.abs(angle) < 90 ? "right" : "left";
}
