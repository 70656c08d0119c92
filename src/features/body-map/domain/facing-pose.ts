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

/** An upright body, seen squarely, is the one whose left and right are hardest to mistake. */
function plainness({ turn, tilt }: Bearing): number {
  const square = (turn % 180 === 0 ? 0.35 : 0) + (turn % 90 === 0 ? 0.05 : 0);
  return square - (0.45 * Math.abs(tilt)) / MAX_TILT;
}

const CANDIDATES = TILTS.flatMap((tilt) =>
  Array.from({ length: 360 / TURN_STEP }, (_, step) => {
    const bearing = { turn: step * TURN_STEP, tilt };
    return {
      bearing,
      toViewer: towardsViewer(bearing),
      bonus: plainness(bearing),
    };
  }),
);

/** A left palm seen from the patient's right, past the hip, passes for a right one. */
function looksAcrossBody(bearing: Bearing, { point }: Pin): boolean {
  return nearestView(bearing) === (point.x > 0 ? "Right" : "Left");
}

function bestBearing(skin: Skin, pin: Pin): Bearing {
  const ranked = CANDIDATES.map((candidate) => ({
    ...candidate,
    score:
      candidate.toViewer.dot(pin.normal) +
      candidate.bonus -
      Number(looksAcrossBody(candidate.bearing, pin)),
  })).sort((a, b) => b.score - a.score);
  return (
    ranked.find(({ toViewer }) => isInSight(skin, pin, toViewer)) ?? ranked[0]!
  ).bearing;
}

/** A pose in which the site faces the viewer, with no limb in the way. */
export function poseFacing(skin: Skin, site: Site, zoom: number): Pose {
  const pin = pinOf(skin, site);
  return pin
    ? allowed({ ...bestBearing(skin, pin), zoom, centre: pin.point })
    : HOME;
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
