import { fold } from "../text/folding";
import { formatCount } from "../text/quantities";

/** In characters. */
export const TEXT_LIMITS = {
  /** Labels, names, record numbers, site names and searches. */
  line: 200,
  notes: 10_000,
} as const;

/** The message for text over its limit, or null. */
export function lengthProblem(text: string, limit: number): string | null {
  const length = text.length > limit ? [...text].length : text.length;
  return length > limit
    ? `Use ${formatCount(limit)} characters or fewer. This has ${formatCount(length)}.`
    : null;
}

export function labelProblem(label: string): string | null {
  return fold(label) === ""
    ? "Enter a label."
    : lengthProblem(label, TEXT_LIMITS.line);
}
