import { Vector3 } from "three";
import type { Patch } from "./left-half";

/** How far a centre will move, in metres, to get from a closed fold to open skin. */
const WORTH_OF_OPENNESS = 0.1;
/** Asking for more would push centres out to rims and tips. */
const OPEN_ENOUGH = 0.85;
/** Draws the centre of a finger, a toe or an ear round to the side that is easiest to see. */
const UP_AND_OUT = new Vector3(0.012, 0.01, 0);
const SMALL_AREA = 0.006;

interface Mesh {
  readonly vertices: readonly Vector3[];
  readonly normals: readonly Vector3[];
  readonly openness: readonly number[];
}

/** The vertex, clear of the region's border, that best stands for it. */
export function regionCentre(
  { vertices, normals, openness }: Mesh,
  inside: readonly Patch[],
  outside: readonly Patch[],
  midline: boolean,
): Vector3 {
  const middle = new Vector3();
  let total = 0;
  for (const { centre, area } of inside) {
    middle.addScaledVector(centre, area);
    total += area;
  }
  middle.divideScalar(total);

  const elsewhere = new Set(outside.flatMap(({ corners }) => corners));
  const cost = (vertex: number) =>
    vertices[vertex]!.distanceTo(middle) -
    WORTH_OF_OPENNESS * Math.min(OPEN_ENOUGH, openness[vertex]!) -
    (total < SMALL_AREA ? normals[vertex]!.dot(UP_AND_OUT) : 0);
  const best = inside
    .flatMap(({ corners }) => corners)
    .filter(
      (vertex) =>
        !elsewhere.has(vertex) && (vertices[vertex]!.x === 0) === midline,
    )
    .reduce((a, b) => (cost(b) < cost(a) ? b : a));
  return vertices[best]!;
}
