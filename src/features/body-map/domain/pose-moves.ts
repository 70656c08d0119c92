import type { Lens, Spot } from "./lens";
import { allowed, VIEWS, HOME, type Pose, type ViewName } from "./pose";
import type { Surface } from "./skin";
import { firstHit } from "./surface-search";

const DEGREES_PER_POINT = 0.6;

export function wholeBodyFrom(view: ViewName): Pose {
  return allowed({ ...HOME, turn: VIEWS[view] });
}

export function turned(pose: Pose, from: Spot, to: Spot): Pose {
  return allowed({
    ...pose,
    turn: pose.turn - (to.x - from.x) * DEGREES_PER_POINT,
    tilt: pose.tilt + (to.y - from.y) * DEGREES_PER_POINT,
  });
}

export interface Stretch {
  readonly from: Spot;
  readonly to: Spot;
  readonly factor: number;
}

/** Zooms and pans so that what was under `from` is now under `to`. */
export function stretched(
  surface: Surface,
  lens: Lens,
  { from, to, factor }: Stretch,
): Pose {
  const { pose } = lens;
  const { zoom } = allowed({ ...pose, zoom: pose.zoom * factor });
  // Taking the skin's own depth makes a zoomed hand turn about itself, not about the trunk.
  const held =
    firstHit(surface, lens.rayThrough(from))?.point ?? lens.pointAt(from);
  const offCentre = lens
    .pointAt(to)
    .sub(pose.centre)
    .multiplyScalar(pose.zoom / zoom);
  const atSkin = held.sub(offCentre);
  const fits = allowed({ ...pose, zoom, centre: atSkin }).centre.equals(atSkin);
  return allowed({
    ...pose,
    zoom,
    centre: fits ? atSkin : lens.pointAt(from).sub(offCentre),
  });
}
