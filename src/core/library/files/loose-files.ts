import { Mutex } from "async-mutex";
import type { Files } from "../../device/files";
import { allFinished } from "../../storage/all-finished";
import type { LibraryPaths } from "../library-paths";
import type { LibraryStore, LooseFile } from "../library-store";

const FILES_PER_STEP = 200;

/** The only remover of a library's files. It removes what a note names, and no more. */
export interface LooseFiles {
  /** Notes files that are about to be written, and spares them until `release`. */
  hold(filePaths: readonly string[], cause: LooseFile["cause"]): Promise<void>;
  release(filePaths: readonly string[]): void;
  /** Never fails: what it can't remove stays noted for the next sweep. */
  sweep(): Promise<void>;
  betweenSweeps<T>(work: () => Promise<T>): Promise<T>;
}

export function createLooseFiles(
  files: Files,
  paths: LibraryPaths,
  store: LibraryStore,
): LooseFiles {
  const held = new Set<string>();
  const sweeping = new Mutex();
  // A save may commit and release a file after a sweep has read its note.
  const releasedDuringSweep = new Set<string>();

  async function removeNoted() {
    releasedDuringSweep.clear();
    const doomed = (await store.listLooseFiles())
      .map(({ filePath }) => filePath)
      .filter((file) => !held.has(file) && !releasedDuringSweep.has(file));
    while (doomed.length > 0) {
      const step = doomed.splice(0, FILES_PER_STEP);
      const onDisk = step.flatMap((file) => [
        paths.image(file),
        paths.thumbnail(file),
      ]);
      await allFinished(onDisk.map((path) => files.remove(path)));
      await files.sync(onDisk);
      await store.forgetLooseFiles(step);
    }
  }

  return {
    hold(filePaths, cause) {
      for (const filePath of filePaths) held.add(filePath);
      return store.noteLooseFiles(
        filePaths.map((filePath) => ({ filePath, cause })),
      );
    },
    release(filePaths) {
      for (const filePath of filePaths) {
        held.delete(filePath);
        releasedDuringSweep.add(filePath);
      }
    },
    sweep: () => sweeping.runExclusive(removeNoted).catch(() => {}),
    betweenSweeps: (work) => sweeping.runExclusive(work),
  };
}
