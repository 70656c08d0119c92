import type { LibraryReader } from "../../../core/library/library-store";
import type { Image, Lesion, Patient } from "../../../core/library/records";

export interface LesionFile {
  readonly lesion: Lesion;
  readonly patient: Patient;
  /** The latest first. */
  readonly images: readonly Image[];
}

export async function readLesionFile(
  records: LibraryReader,
  lesionId: string,
): Promise<LesionFile | null> {
  const [lesion, images] = await Promise.all([
    records.getLesion(lesionId),
    records.listImages({ lesionId }),
  ]);
  if (!lesion) return null;
  const patient = await records.getPatient(lesion.patientId);
  return patient && { lesion, patient, images };
}
