import { Triangle, Vector3, type Ray } from "three";
import { halfway, type Surface } from "./skin";

export interface SurfacePoint {
  readonly point: Vector3;
  readonly triangle: number;
}

const corners = new Triangle();
const candidate = new Vector3();

export function cornersOf(
  { positions, triangles }: Surface,
  triangle: number,
  target = new Triangle(),
): Triangle {
  target.a.fromArray(positions, triangles[triangle * 3]! * 3);
  target.b.fromArray(positions, triangles[triangle * 3 + 1]! * 3);
  target.c.fromArray(positions, triangles[triangle * 3 + 2]! * 3);
  return target;
}

/**
 * The triangle with the least distance under `limit`. `toBox` gives the least
 * that anything in the box at that offset can have, which rules out nearly all.
 * `toCorners` measures `corners`, and leaves its point in `candidate`.
 */
function findLeast(
  surface: Surface,
  limit: number,
  toBox: (offset: number) => number,
  toCorners: () => number,
): SurfacePoint | null {
  const boxCount = surface.boxes.length / 6;
  const point = new Vector3();
  let least = limit;
  let found = -1;

  function visit(box: number, first: number, end: number) {
    const half = 2 * box + 1;
    if (half >= boxCount) {
      for (let triangle = first; triangle < end; triangle++) {
        cornersOf(surface, triangle, corners);
        const distance = toCorners();
        if (distance < least) {
          least = distance;
          found = triangle;
          point.copy(candidate);
        }
      }
      return;
    }
    const middle = halfway(first, end);
    const toFirst = toBox(half * 6);
    const toSecond = toBox(half * 6 + 6);
    if (toFirst <= toSecond && toFirst < least) visit(half, first, middle);
    if (toSecond < least) visit(half + 1, middle, end);
    if (toFirst > toSecond && toFirst < least) visit(half, first, middle);
  }

  visit(0, 0, surface.triangles.length / 3);
  return found < 0 ? null : { point, triangle: found };
}

/** Where the ray first meets the outside of the skin. */
export function firstHit(
  surface: Surface,
  ray: Ray,
  within = Infinity,
): SurfacePoint | null {
  const { boxes } = surface;
  const { x, y, z } = ray.origin;
  // A ray along an axis would otherwise multiply zero by infinity.
  const perX = 1 / (ray.direction.x || Number.EPSILON);
  const perY = 1 / (ray.direction.y || Number.EPSILON);
  const perZ = 1 / (ray.direction.z || Number.EPSILON);
  const nearX = perX < 0 ? 3 : 0;
  const nearY = perY < 0 ? 4 : 1;
  const nearZ = perZ < 0 ? 5 : 2;

  return findLeast(
    surface,
    within,
    (at) => {
      const enters = Math.max(
        0,
        (boxes[at + nearX]! - x) * perX,
        (boxes[at + nearY]! - y) * perY,
        (boxes[at + nearZ]! - z) * perZ,
      );
      const leaves = Math.min(
        (boxes[at + 3 - nearX]! - x) * perX,
        (boxes[at + 5 - nearY]! - y) * perY,
        (boxes[at + 7 - nearZ]! - z) * perZ,
      );
      return enters <= leaves ? enters : Infinity;
    },
    () =>
      ray.intersectTriangle(corners.a, corners.b, corners.c, true, candidate)
        ? candidate.distanceTo(ray.origin)
        : Infinity,
  );
}

/** Null only for a point too far away to be measured. */
export function nearestPoint(
  surface: Surface,
  point: Vector3,
): SurfacePoint | null {
  const { boxes } = surface;
  const { x, y, z } = point;
  return findLeast(
    surface,
    Infinity,
    (at) =>
      Math.max(0, boxes[at]! - x, x - boxes[at + 3]!) ** 2 +
      Math.max(0, boxes[at + 1]! - y, y - boxes[at + 4]!) ** 2 +
      Math.max(0, boxes[at + 2]! - z, z - boxes[at + 5]!) ** 2,
    () =>
      corners.closestPointToPoint(point, candidate).distanceToSquared(point),
  );
}
