import {
  useLibraryQuery,
  type Query,
} from "../../../core/library/hooks/use-library-query";
import type { LesionSummary } from "../../../core/library/library-store";
import type { Image, Patient } from "../../../core/library/records";

export interface PatientFile {
  readonly patient: Patient;
  readonly lesions: readonly LesionSummary[];
  /** Of every lesion, so that a round never waits between two. The latest first. */
  readonly images: readonly Image[];
}

export function usePatientFile(patientId: string): Query<PatientFile | null> {
  return useLibraryQuery(
    async (records) => {
      const [patient, lesions, images] = await Promise.all([
        records.getPatient(patientId),
        records.listLesions(patientId),
        records.listImages({ patientId }),
      ]);
      return patient && { patient, lesions, images };
    },
    [patientId],
  );
}
