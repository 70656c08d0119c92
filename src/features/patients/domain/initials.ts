import type { PatientDetails } from "../../../core/library/records";

/** Of the name, or else of the label: "ÉM", "P". */
export function initialsOf({
  name,
  label,
}: Pick<PatientDetails, "name" | "label">): string {
  const words = (name ?? label).match(/\p{L}[^\s,]*/gu) ?? [label];
  const [first = "", ...others] = words.map(([letter = ""]) => letter);
  return (first + (others.at(-1) ?? "")).toUpperCase();
}
