import { Triangle, Vector3 } from "three";
import { meanOf, type Human } from "./makehuman";

/** One quad of the patient's left half. */
export interface Patch {
  readonly corners: readonly number[];
  readonly centre: Vector3;
  readonly normal: Vector3;
  readonly area: number;
  readonly bone: string;
  /** The patches across its edges. */
  readonly neighbours: readonly number[];
}

export function vertexNormals({ vertices, quads }: Human): Vector3[] {
  const normals = vertices.map(() => new Vector3());
  for (const quad of quads) {
    const [a, b, c, d] = quad.map((vertex) => vertices[vertex]!);
    const facing = c!.clone().sub(a!).cross(d!.clone().sub(b!)).normalize();
    for (const vertex of quad) normals[vertex]!.add(facing);
  }
  return normals.map((normal) => normal.normalize());
}

/** For each vertex, its twin on the other side. */
export function mirrorTwins({ vertices }: Human): number[] {
  const byPlace = new Map(
    vertices.map(({ x, y, z }, vertex) => [`${x} ${y} ${z}`, vertex]),
  );
  return vertices.map(({ x, y, z }) => {
    const twin = byPlace.get(`${-x} ${y} ${z}`);
    if (twin === undefined) throw new Error(`Nothing mirrors ${x} ${y} ${z}.`);
    return twin;
  });
}

function edgesOf(quad: readonly number[]): string[] {
  return quad.map((from, index) => [from, quad[(index + 1) % 4]].sort().join());
}

export function leftHalf(human: Human, normals: readonly Vector3[]): Patch[] {
  const pointsOf = (quad: readonly number[]) =>
    quad.map((vertex) => human.vertices[vertex]!);
  const quads = human.quads.filter((quad) => meanOf(pointsOf(quad)).x > 0);
  const byEdge = new Map<string, number[]>();
  quads.forEach((quad, patch) => {
    for (const edge of edgesOf(quad))
      byEdge.set(edge, [...(byEdge.get(edge) ?? []), patch]);
  });

  return quads.map((corners, patch) => {
    const points = pointsOf(corners);
    const [a, b, c, d] = points;
    return {
      corners,
      centre: meanOf(points),
      normal: meanOf(corners.map((vertex) => normals[vertex]!)).normalize(),
      area: new Triangle(a, b, c).getArea() + new Triangle(a, c, d).getArea(),
      bone: human.boneOf(corners),
      neighbours: edgesOf(corners)
        .flatMap((edge) => byEdge.get(edge)!)
        .filter((other) => other !== patch),
    };
  });
}
