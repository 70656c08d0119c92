/** The code that a native module gave its rejection. */
export function codeOf(error: unknown): unknown {
  return (error as { code?: unknown } | null)?.code;
}
