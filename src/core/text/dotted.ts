/** "P-01 · 3 lesions", leaving out the parts that are absent. */
export function dotted(
  ...parts: readonly (string | null | undefined | false)[]
): string {
  return parts.filter(Boolean).join(" · ");
}
