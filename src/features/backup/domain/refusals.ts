import { Refusal } from "../../../core/errors";

export class ForeignFileError extends Refusal {
  constructor() {
    super("Not an export from this app");
  }
}

/** A failed tag can't tell a wrong key from a changed byte. */
export class DamagedFileError extends Refusal {
  constructor() {
    super("Password incorrect or file damaged");
  }
}

export class PastLimitError extends Refusal {
  constructor(limit: string) {
    super(`This export is past the limit of ${limit}.`);
  }
}

/** What to do about the two refusals whose own words don't say. */
export function adviceFor(error: unknown): string | null {
  if (error instanceof ForeignFileError) {
    return "Choose a .skx file. One from a later version of Macule needs that version.";
  }
  return error instanceof DamagedFileError
    ? "Check the password, or try another copy."
    : null;
}
