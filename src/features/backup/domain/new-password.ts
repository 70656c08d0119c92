import { lengthProblem, TEXT_LIMITS } from "../../../core/library/text-limits";

export const SHORTEST_PASSWORD = 8;

/** Keyboards differ in how they spell an accent. Spaces count, wherever they are. */
export function canonicalPassword(typed: string): string {
  return typed.normalize("NFC");
}

/** What an iPhone's keyboard makes of ', " and -- while the password is shown, undone. */
export function withPlainPunctuation(typed: string): string {
  return typed.replace(/[‘’]/g, "'").replace(/[“”]/g, '"').replace(/—/g, "--");
}

interface NewPassword {
  readonly password: string;
  readonly confirmation: string;
}

/** Null when the password will do. */
export function passwordProblems(
  typed: NewPassword,
): Partial<NewPassword> | null {
  const password = canonicalPassword(typed.password);
  const problem =
    [...password].length < SHORTEST_PASSWORD
      ? `Use at least ${SHORTEST_PASSWORD} characters.`
      : lengthProblem(password, TEXT_LIMITS.line);
  if (problem) return { password: problem };
  return password === canonicalPassword(typed.confirmation)
    ? null
    : { confirmation: "The passwords don't match." };
}
