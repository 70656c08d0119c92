import type { Site } from "../../../core/library/records";
import { isInSight, pinOf, type Pin } from "./pins";
import {
  allowed,
  HOME,
  MAX_TILT,
  nearestView,
  towardsViewer,
  type Bearing,
  type Pose,
} from "./pose";
import { regionOf } from "./region-centres";
import type { Skin } from "./skin";

const TURN_STEP = 15;
const TILTS = [0, -25, 25, -50, 50, -MAX_TILT, MAX_TILT];

const CANDIDATES = TILTS.flatMap((tilt) =>
  Array.from({ length: 360 / TURN_STEP }, (_, step) => {
    const bearing = { turn: step * TURN_STEP, tilt };
    return {
      bearing,
      toViewer: towardsViewer(bearing),
      view: nearestView(bearing),
    };
  }),
);

/** Left and right are hardest to mistake on an upright body, seen squarely. */
function squareness(turn: number, tilt: number): number {
  if (turn % 180 === 0) return tilt === 0 ? 0.4 : 0.08;
  return turn % 90 === 0 && tilt === 0 ? 0.1 : 0;
}

function scoreOf(
  { bearing: { turn, tilt }, toViewer, view }: (typeof CANDIDATES)[number],
  pin: Pin,
  behind: boolean,
): number {
  const facing = toViewer.dot(pin.normal);
  const square = facing > 0.5 ? squareness(turn, tilt) : 0;
  const leaning = tilt === 0 ? 0 : 0.2 + (0.2 * Math.abs(tilt)) / MAX_TILT;
  // A left palm seen from the patient's right, past the hip, passes for a right one.
  const misleading =
    view === (pin.point.x > 0 ? "Right" : "Left") ||
    view === (behind ? "Front" : "Back");
  return facing + square - leaning - Number(misleading);
}

function bestBearing(skin: Skin, pin: Pin, behind: boolean): Bearing {
  const ranked = CANDIDATES.map((candidate) => ({
    ...candidate,
    score: scoreOf(candidate, pin, behind),
  })).sort((a, b) => b.score - a.score);
  return (
    ranked.find(({ toViewer }) => isInSight(skin, pin, toViewer)) ?? ranked[0]!
  ).bearing;
}

/** A pose in which the site faces the viewer, with no limb in the way. */
export function poseFacing(skin: Skin, site: Site, zoom: number): Pose {
  const pin = pinOf(skin, site);
  if (!pin) return HOME;
  const bearing = bestBearing(skin, pin, regionOf(site).behind);
  return allowed({ ...bearing, zoom, centre: pin.point });
}

const SMALL_PARTS = new Set([
  "scalp",
  "face",
  "ear",
  "neck",
  "wrist",
  "hand",
  "ankle",
  "foot",
]);

/** Close enough to tell where the site is, with enough around it to tell what it is on. */
export function closeUpZoom(site: Site): number {
  return SMALL_PARTS.has(regionOf(site).part) ? 4.5 : 1.8;
}
