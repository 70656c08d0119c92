import { Refusal } from "../errors";
import type { Changes, LibraryReader } from "./library-store";

/** Reads what it needs and says what to change. It may throw a `Refusal`. */
export type Plan = (records: LibraryReader) => Changes | Promise<Changes>;

/** Runs a plan and commits its changes, with no other edit in between. */
export type Edit = (plan: Plan) => Promise<void>;

/**
 * For changes that an older snapshot must not undo: it would bring back what was
 * deleted, or put photos back under the wrong patient.
 */
export function outdatingSnapshot(changes: Changes): Changes {
  return {
    ...changes,
    settings: { ...changes.settings, lastSnapshotAt: null },
  };
}

export function existing<T>(record: T | null | undefined, noun: string): T {
  if (!record) throw new Refusal(`That ${noun} is no longer in the library.`);
  return record;
}
