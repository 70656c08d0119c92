import { existing, outdatingSnapshot } from "../edit";
import type { Library } from "../library";
import type { LibraryReader } from "../library-store";
import type { LesionDetails, Site } from "../records";
import { newRecord, revised } from "./stamps";

// The patient keeps their stamp: a new lesion must not outrank, in a merge, a
// change made to their details on another phone.
async function takeNextNumber(records: LibraryReader, patientId: string) {
  const patient = existing(await records.getPatient(patientId), "patient");
  const number = patient.lastLesionNumber + 1;
  return { number, patients: [{ ...patient, lastLesionNumber: number }] };
}

/** Gives the new lesion's id. */
export async function addLesion(
  library: Library,
  patientId: string,
  details: Site & { readonly label: string },
): Promise<string> {
  const lesion = {
    note: null,
    nextCheckOn: null,
    archived: false,
    ...details,
    ...newRecord(library),
    patientId,
  };
  await library.edit(async (records) => {
    const { number, patients } = await takeNextNumber(records, patientId);
    return { patients, lesions: [{ ...lesion, number }] };
  });
  return lesion.id;
}

export function editLesion(
  library: Library,
  id: string,
  details: Partial<LesionDetails>,
): Promise<void> {
  return library.edit(async (records) => {
    const lesion = existing(await records.getLesion(id), "lesion");
    return { lesions: [revised(library, lesion, details)] };
  });
}

/** Its images go with it. Gives its number under that patient. */
export async function moveLesion(
  library: Library,
  id: string,
  patientId: string,
): Promise<number> {
  let newNumber = 0;
  await library.edit(async (records) => {
    const lesion = existing(await records.getLesion(id), "lesion");
    newNumber = lesion.number;
    if (lesion.patientId === patientId) return {};
    const { number, patients } = await takeNextNumber(records, patientId);
    newNumber = number;
    return outdatingSnapshot({
      patients,
      lesions: [revised(library, lesion, { patientId, number })],
    });
  });
  return newNumber;
}

export function eraseLesion(library: Library, id: string): Promise<void> {
  return library.edit(() => outdatingSnapshot({ deleteLesions: [id] }));
}
