import type { Site } from "../../../core/library/records";
import { regionOf } from "./region-centres";

/** The front from head to toe, then the back, so that the patient turns once. */
export function inExaminationOrder<T extends Site>(lesions: readonly T[]): T[] {
  return lesions
    .map((lesion) => ({ lesion, turn: Number(regionOf(lesion).behind) }))
    .sort((a, b) => a.turn - b.turn || b.lesion.siteY - a.lesion.siteY)
    .map(({ lesion }) => lesion);
}
