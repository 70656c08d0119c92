import type { PromptOutcome } from "./lock-machine";

/** What to tell the user, where the outcome wasn't their own choice. */
export const PROMPT_TROUBLE: Partial<Record<PromptOutcome, string>> = {
  failed: "The phone couldn't confirm that it's you. Try again.",
  "locked-out":
    "Too many attempts. Wait a moment, or lock the phone and open it with its passcode, then try again.",
};
