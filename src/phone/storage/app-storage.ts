import type { AppFolders, MaculeFiles } from "macule-native";
import type { Path } from "../../core/device/files";
import type { StorageGate } from "./storage-gate";

/** The absolute path that a Path stands for. */
export type Locate = (path: Path) => string;

/** Shared by every adapter that takes a Path, so that all mean the same file. */
export interface AppStorage {
  readonly disk: MaculeFiles;
  readonly gate: StorageGate;
  /** Runs work inside the gate. */
  reach<T>(work: (locate: Locate) => Promise<T>): Promise<T>;
}

export function folderOf(absolutePath: string): string {
  return absolutePath.slice(0, absolutePath.lastIndexOf("/"));
}

export function createAppStorage(
  disk: MaculeFiles,
  gate: StorageGate,
): AppStorage {
  let prepared: AppFolders | undefined;

  function locate(folders: AppFolders, path: Path): string {
    const [root, ...names] = path.split("/");
    if (names.some((name) => /^\.{0,2}$/.test(name))) {
      throw new Error("A path has an empty or a relative part");
    }
    return [root === "data" ? folders.data : folders.scratch, ...names].join(
      "/",
    );
  }

  return {
    disk,
    gate,
    reach: (work) =>
      gate.pass(async () => {
        const folders = (prepared ??= await disk.prepareFolders());
        return work((path) => locate(folders, path));
      }),
  };
}
