/** The triangles of the body, with what it takes to search them. All in metres. */
export interface Surface {
  readonly positions: Float32Array;
  /** Three vertex numbers each. */
  readonly triangles: Uint16Array;
  /**
   * A binary tree of bounding boxes, each its least x, y, z and then its
   * greatest. Box 0 holds every triangle; boxes 2n + 1 and 2n + 2 hold the first
   * and second half of box n's.
   */
  readonly boxes: Float32Array;
}

export interface Skin extends Surface {
  readonly normals: Float32Array;
  /** For each vertex, how much of the room's light reaches it, from 0 to 1. */
  readonly openness: Float32Array;
  /** For each triangle, its place in `REGIONS`. */
  readonly regions: Uint8Array;
  /** The centre of the left eyeball, which the skin leaves out. */
  readonly eye: readonly number[];
}

/** The asset holds whole numbers: each value times its factor here. */
export const PACKING = { metres: 10_000, normal: 127, openness: 255 } as const;

/** Where a box's run of triangles is divided between its two halves. */
export function halfway(first: number, end: number): number {
  return (first + end) >> 1;
}
