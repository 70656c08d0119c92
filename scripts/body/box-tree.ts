import { Box3, Vector3 } from "three";
import { halfway, PACKING } from "../../src/features/body-map/domain/skin";

/** Leaves about seven triangles in each of the smallest boxes. */
const LEVELS = 13;

interface Facet {
  readonly points: Vector3[];
  readonly centre: Vector3;
}

/** Orders triangles so that each half of any box's run lies together, and gives the boxes. */
export function buildBoxTree<T extends Facet>(facets: readonly T[]) {
  const boxes = new Float32Array((2 ** LEVELS - 1) * 6);

  function divide(box: number, first: number, run: readonly T[]): readonly T[] {
    const { min, max } = new Box3()
      .setFromPoints(run.flatMap(({ points }) => points))
      // A ray along a box's face, as down the midline, must count as inside.
      .expandByScalar(1 / PACKING.metres);
    boxes.set([...min, ...max], box * 6);
    if ((2 * box + 1) * 6 >= boxes.length) return run;

    const spread = new Box3()
      .setFromPoints(run.map(({ centre }) => centre))
      .getSize(new Vector3())
      .toArray();
    const axis = spread.indexOf(Math.max(...spread));
    const sorted = run.toSorted(
      (a, b) => a.centre.getComponent(axis) - b.centre.getComponent(axis),
    );
    const middle = halfway(first, first + run.length);
    return [
      ...divide(2 * box + 1, first, sorted.slice(0, middle - first)),
      ...divide(2 * box + 2, middle, sorted.slice(middle - first)),
    ];
  }

  return { ordered: divide(0, 0, facets), boxes };
}
