import type { Records } from "../../../core/library/library-store";
import type { Lesion, Patient } from "../../../core/library/records";
import { byId, wins } from "./catalogue";
import type { ListedLesion, Manifest } from "./manifest";

/** The patients and lesions that a merge writes. */
export interface MergedCharts {
  readonly patients: readonly Patient[];
  readonly lesions: readonly Lesion[];
  /** As the file lists them: with no number, or with one that was taken. */
  readonly renumbered: readonly ListedLesion[];
}

function createNumbering(patients: readonly Patient[]) {
  const taken = new Set<string>();
  const highest = new Map<string, number>();
  const last = (patientId: string) => highest.get(patientId) ?? 0;
  const cover = (patientId: string, number: number) =>
    highest.set(patientId, Math.max(number, last(patientId)));
  for (const { id, lastLesionNumber } of patients) cover(id, lastLesionNumber);
  return {
    last,
    isFree: (patientId: string, number: number) =>
      !taken.has(patientId + number),
    take(patientId: string, number: number) {
      taken.add(patientId + number);
      cover(patientId, number);
      return number;
    },
  };
}

const oldestFirst = (a: ListedLesion, b: ListedLesion) =>
  Date.parse(a.createdAt) - Date.parse(b.createdAt);

/**
 * A lesion that stays with its patient keeps the number that it has here. One
 * that arrives keeps the file's number unless a lesion here has it, so one that
 * was deleted by mistake comes back under its old number.
 */
export function mergeCharts(local: Records, file: Manifest): MergedCharts {
  const numbers = createNumbering([...local.patients, ...file.patients]);
  for (const own of local.lesions) numbers.take(own.patientId, own.number);

  const ownLesions = byId(local.lesions);
  const lesions: Lesion[] = [];
  const renumbered: ListedLesion[] = [];
  const give = (lesion: ListedLesion, number: number) =>
    lesions.push({ ...lesion, number: numbers.take(lesion.patientId, number) });

  for (const lesion of file.lesions) {
    const { id, patientId, number } = lesion;
    const own = ownLesions.get(id);
    if (!wins(lesion, own)) continue;
    if (own?.patientId === patientId) give(lesion, own.number);
    else if (number && numbers.isFree(patientId, number)) give(lesion, number);
    else renumbered.push(lesion);
  }
  for (const lesion of renumbered.sort(oldestFirst)) {
    give(lesion, numbers.last(lesion.patientId) + 1);
  }

  const ownPatients = byId(local.patients);
  const patients = file.patients.flatMap((patient) => {
    const own = ownPatients.get(patient.id);
    const kept = own && !wins(patient, own) ? own : patient;
    const lastLesionNumber = numbers.last(patient.id);
    const unchanged = kept === own && own.lastLesionNumber === lastLesionNumber;
    return unchanged ? [] : [{ ...kept, lastLesionNumber }];
  });
  return { patients, lesions, renumbered };
}
