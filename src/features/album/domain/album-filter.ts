import type { ImageFilter } from "../../../core/library/library-store";

/** A lesion belongs to one patient, so it stays in the filter only with them. */
export function forPatient(
  filter: ImageFilter,
  patientId: string | undefined,
): ImageFilter {
  if (patientId === filter.patientId) return filter;
  return { ...filter, patientId, lesionId: undefined };
}

export function isFiltered(filter: ImageFilter): boolean {
  return Object.values(filter).some((value) => value !== undefined);
}
