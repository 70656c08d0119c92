import { Ray, Vector3 } from "three";
import type { Site } from "../../../core/library/records";
import type { Skin } from "./skin";
import {
  cornersOf,
  firstHit,
  nearestPoint,
  type SurfacePoint,
} from "./surface-search";
import { EYE_DISTANCE } from "./lens";

/** A site's place on the skin. */
export interface Pin {
  readonly point: Vector3;
  readonly normal: Vector3;
}

/** Skin this close in front, in metres, is the pin's own bump or crease. */
const OWN_SKIN = 0.008;
/** A pin on the outline stays in sight until it faces this far away. */
const PAST_OUTLINE = -0.1;

function normalAt(skin: Skin, { point, triangle }: SurfacePoint): Vector3 {
  const { a, b, c } = cornersOf({ ...skin, positions: skin.normals }, triangle);
  return (
    cornersOf(skin, triangle).getInterpolation(point, a, b, c, new Vector3()) ??
    a
  ).normalize();
}

const pins = new WeakMap<Site, Pin | null>();

/** An imported site may lie off the skin, and is then shown at the nearest point. */
export function pinOf(skin: Skin, site: Site): Pin | null {
  if (!pins.has(site)) {
    const nearest = nearestPoint(
      skin,
      new Vector3(site.siteX, site.siteY, site.siteZ),
    );
    pins.set(
      site,
      nearest && {
        point: nearest.point,
        normal: normalAt(skin, nearest),
      },
    );
  }
  return pins.get(site) ?? null;
}

export function isInSight(
  skin: Skin,
  { point, normal }: Pin,
  toViewer: Vector3,
): boolean {
  if (normal.dot(toViewer) < PAST_OUTLINE) return false;
  const eye = point.clone().addScaledVector(toViewer, EYE_DISTANCE);
  return !firstHit(
    skin,
    new Ray(eye, toViewer.clone().negate()),
    EYE_DISTANCE - OWN_SKIN,
  );
}
