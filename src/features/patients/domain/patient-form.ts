import { unpunctuated } from "../../../core/library/patient-search";
import type { Patient, PatientDetails } from "../../../core/library/records";
import {
  labelProblem,
  lengthProblem,
  TEXT_LIMITS,
} from "../../../core/library/text-limits";
import { fold } from "../../../core/text/folding";
import { tidyLine, tidyParagraphs } from "../../../core/text/tidying";
import type { Day } from "../../../core/time/timestamps";
import {
  readTypedDate,
  toTypedDate,
  type TypedDate,
} from "../../../core/time/typed-date";

export interface PatientForm {
  readonly label: string;
  readonly name: string;
  readonly birthDate: TypedDate;
  readonly recordNumber: string;
  readonly notes: string;
}

export type FormProblems = Readonly<Record<keyof PatientForm, string | null>>;

type FormReading =
  | { readonly details: PatientDetails; readonly problems?: undefined }
  | { readonly details?: undefined; readonly problems: FormProblems };

export function toPatientForm(patient: PatientDetails | null): PatientForm {
  return {
    label: patient?.label ?? "",
    name: patient?.name ?? "",
    birthDate: toTypedDate(patient?.birthDate ?? null),
    recordNumber: patient?.recordNumber ?? "",
    notes: patient?.notes ?? "",
  };
}

export function readPatientForm(form: PatientForm, today: Day): FormReading {
  const label = tidyLine(form.label);
  const name = tidyLine(form.name);
  const recordNumber = tidyLine(form.recordNumber);
  const notes = tidyParagraphs(form.notes);
  const { day: birthDate = null, problem = null } = readTypedDate(
    form.birthDate,
  );

  const problems = {
    label: labelProblem(label),
    name: lengthProblem(name, TEXT_LIMITS.line),
    recordNumber: lengthProblem(recordNumber, TEXT_LIMITS.line),
    notes: lengthProblem(notes, TEXT_LIMITS.notes),
    birthDate:
      birthDate && birthDate > today
        ? "A date of birth can't be in the future."
        : problem,
  };
  if (Object.values(problems).some(Boolean)) return { problems };
  return {
    details: {
      label,
      name: name || null,
      birthDate,
      recordNumber: recordNumber || null,
      notes: notes || null,
    },
  };
}

/** Says what this patient would newly share with another; null if nothing. */
export function namesakeWarning(
  details: PatientDetails,
  saved: PatientDetails | null,
  namesakes: readonly Patient[],
): string | null {
  function sharing(field: "label" | "recordNumber", plain: typeof fold) {
    const valueOf = (patient: PatientDetails | null) =>
      plain(patient?.[field] ?? "");
    const value = valueOf(details);
    if (value === "" || value === valueOf(saved)) return undefined;
    return namesakes.find((other) => valueOf(other) === value);
  }
  const byLabel = sharing("label", fold);
  const byNumber = sharing("recordNumber", unpunctuated);
  if (!byLabel && !byNumber) return null;
  return [
    byLabel && `Another patient already has the label “${byLabel.label}”.`,
    byNumber &&
      `“${byNumber.label}” already has record number ${byNumber.recordNumber}.`,
    "Photos could end up under the wrong one.",
  ]
    .filter(Boolean)
    .join(" ");
}
