import { Ray, Vector3 } from "three";
import type { Surface } from "../../src/features/body-map/domain/skin";
import { firstHit } from "../../src/features/body-map/domain/surface-search";

const SAMPLES = 200;
const GOLDEN_ANGLE = Math.PI * (3 - Math.sqrt(5));
/** Skin further away than this casts no shade, in metres. */
const REACH = 0.25;
const LIFT = 0.0004;

// Spread evenly over a sphere, and mirrored so that both sides are shaded alike.
const DIRECTIONS = Array.from({ length: SAMPLES }, (_, index) =>
  new Vector3().setFromSphericalCoords(
    1,
    Math.acos(1 - (2 * index + 1) / SAMPLES),
    index * GOLDEN_ANGLE,
  ),
).flatMap((direction) => [direction, direction.clone().setX(-direction.x)]);

/** Ambient occlusion: 1 on open skin, falling towards 0 in a fold. */
export function opennessAt(
  surface: Surface,
  point: Vector3,
  normal: Vector3,
): number {
  const origin = point.clone().addScaledVector(normal, LIFT);
  let light = 0;
  let most = 0;
  for (const direction of DIRECTIONS) {
    const weight = direction.dot(normal);
    if (weight <= 0) continue;
    const hit = firstHit(surface, new Ray(origin, direction));
    light +=
      weight * (hit ? Math.min(1, hit.point.distanceTo(origin) / REACH) : 1);
    most += weight;
  }
  return light / most;
}
