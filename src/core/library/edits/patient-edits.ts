import { existing, outdatingSnapshot } from "../edit";
import type { Library } from "../library";
import type { PatientDetails } from "../records";
import { newRecord, revised } from "./stamps";

/** Gives the new patient's id. */
export async function addPatient(
  library: Library,
  details: PatientDetails,
): Promise<string> {
  const patient = { ...details, ...newRecord(library), lastLesionNumber: 0 };
  await library.edit(() => ({ patients: [patient] }));
  return patient.id;
}

export function editPatient(
  library: Library,
  id: string,
  details: PatientDetails,
): Promise<void> {
  return library.edit(async (records) => {
    const patient = existing(await records.getPatient(id), "patient");
    return { patients: [revised(library, patient, details)] };
  });
}

export function erasePatient(library: Library, id: string): Promise<void> {
  return library.edit(() => outdatingSnapshot({ deletePatients: [id] }));
}
