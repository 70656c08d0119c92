import { Semaphore } from "async-mutex";
import { allFinished } from "../../../core/storage/all-finished";
import { MIB } from "../domain/limits";

const BYTES_AT_ONCE = 12 * MIB;
const FILES_AT_ONCE = 12;

/** Works on as many files at once as fit a memory budget, and stops at a failure. */
export async function forEachFile<T>(
  files: readonly T[],
  sizeOf: (file: T) => number,
  work: (file: T) => Promise<void>,
): Promise<void> {
  const budget = new Semaphore(FILES_AT_ONCE);
  let failed = false;
  async function attempt(file: T) {
    if (failed) return;
    try {
      await work(file);
    } catch (error) {
      failed = true;
      throw error;
    }
  }
  await allFinished(
    files.map((file) => {
      const shares = Math.ceil((sizeOf(file) / BYTES_AT_ONCE) * FILES_AT_ONCE);
      const weight = Math.min(Math.max(shares, 1), FILES_AT_ONCE);
      return budget.runExclusive(() => attempt(file), weight);
    }),
  );
}

/** Starts a step once the one before it is done, and doesn't wait for this one. */
type HandOn = (step: () => Promise<void>) => Promise<void>;

/**
 * Lets `work` run one step ahead of the steps that it hands on. When this
 * settles, nothing is still running.
 */
export async function oneStepAhead(
  work: (handOn: HandOn) => Promise<void>,
): Promise<void> {
  let behind = Promise.resolve();
  let settled = behind;
  try {
    await work(async (step) => {
      await behind;
      behind = step();
      settled = behind.catch(() => {});
    });
    await behind;
  } finally {
    await settled;
  }
}

/** A failure to close counts, unless it would hide the failure of the work. */
export async function closing<F extends { close(): Promise<void> }, T>(
  opening: Promise<F>,
  work: (file: F) => Promise<T>,
): Promise<T> {
  const file = await opening;
  const result = await work(file).catch(async (error: unknown) => {
    await file.close().catch(() => {});
    throw error;
  });
  await file.close();
  return result;
}
