import type { Library } from "../../src/core/library/library";
import { centreOf } from "../../src/features/body-map/domain/region-centres";
import { REGIONS } from "../../src/features/body-map/domain/regions";
import { madeUpLesion, madeUpPatient } from "./made-up-records";

/** Shares no factor with the number of regions, so it visits them all before any twice. */
const STRIDE = 47;

export function scatteredLesions(patientId: string, count: number) {
  return Array.from({ length: count }, (_, index) =>
    madeUpLesion({
      ...centreOf(REGIONS[((index + 1) * STRIDE) % REGIONS.length]!),
      patientId,
      number: index + 1,
      label: `Mole ${index + 1}`,
    }),
  );
}

/** P-30 with 30 lesions and P-200 with 200, all over the body, and no images. */
export function fillManyLesions(library: Library) {
  const patients = [30, 200].map((count) =>
    madeUpPatient({ label: `P-${count}`, lastLesionNumber: count }),
  );
  const lesions = patients.flatMap(({ id, lastLesionNumber }) =>
    scatteredLesions(id, lastLesionNumber),
  );
  return library.edit(() => ({ patients, lesions }));
}
