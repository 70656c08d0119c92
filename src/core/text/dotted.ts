const RIGHT_TO_LEFT = /[\u0590-\u08ff\ufb1d-\ufdff\ufe70-\ufefc]/;

/** Without the marks, digits that follow Arabic or Hebrew would be laid out inside it. */
const keptApart = (part: string) =>
  RIGHT_TO_LEFT.test(part) ? `\u200e${part}\u200e` : part;

/** "P-01 · 3 lesions", leaving out the parts that are absent. */
export function dotted(
  ...parts: readonly (string | null | undefined | false)[]
): string {
  return parts.flatMap((part) => (part ? keptApart(part) : [])).join(" · ");
}
