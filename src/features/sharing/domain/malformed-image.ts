import { Refusal } from "../../../core/errors";

/** In a file that breaks its format, picture can't be told from metadata. */
export class MalformedImageError extends Refusal {
  constructor() {
    super("This image's file is cut short or malformed.");
  }
}

export function requireWellFormed(condition: unknown): asserts condition {
  if (!condition) throw new MalformedImageError();
}
