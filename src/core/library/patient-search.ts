import { fold, searchTerms } from "../text/folding";
import type { PatientDetails } from "./records";

/** People write one number or name with spaces, with punctuation, or with neither. */
export function unpunctuated(text: string): string {
  return fold(text).replace(/[\s\-.,/']/g, "");
}

export function patientSearchText({
  label,
  name,
  recordNumber,
}: PatientDetails): string {
  const fields = [label, name ?? "", recordNumber ?? ""];
  return [...fields.map(fold), ...fields.map(unpunctuated)].join(" ");
}

/** A patient matches when their search text holds every one of these. */
export function patientSearchTerms(search: string): string[] {
  return searchTerms(search).map((term) => unpunctuated(term) || term);
}
