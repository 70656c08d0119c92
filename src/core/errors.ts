/** An error whose message is a sentence for the user. */
export class Refusal extends Error {}

export function messageOf(error: unknown): string {
  return error instanceof Error ? error.message : String(error);
}

export function isDiskFull(error: unknown): boolean {
  return /ENOSPC|no space left|disk is full/i.test(messageOf(error));
}

/** Why something failed, and what to do, in the user's words. */
export function reasonFor(error: unknown): string {
  if (error instanceof Refusal) return error.message;
  if (isDiskFull(error)) {
    return "This phone's storage is full. Free some space, then try again.";
  }
  return "This phone's storage didn't respond. Try again.";
}
