import type { Device } from "../device/device";
import type { Files, Path } from "../device/files";
import { createLibraryKey } from "./library-keys";
import { LIBRARIES_FOLDER } from "./library-paths";

/** A new library waits here while it is filled, and the old one stays in use. */
export const SUCCESSORS_FOLDER = "data/successors";

const readyMark = (folder: Path): Path => `${folder}/ready`;

export async function currentLibraryName(files: Files): Promise<string | null> {
  const names = await files.list(LIBRARIES_FOLDER);
  return (
    names
      .filter((name) => /^\d{4}-/.test(name))
      .sort()
      .at(-1) ?? null
  );
}

/** Names the next library and stores its key. Its folder comes with its database. */
export async function nameNewLibrary(device: Device): Promise<string> {
  const previous = parseInt(
    (await currentLibraryName(device.files)) ?? "0",
    10,
  );
  // iOS keeps keychain items through an uninstall, so a name is never used twice.
  const name = `${String(previous + 1).padStart(4, "0")}-${device.crypto.randomUuid()}`;
  await createLibraryKey(device, name);
  return name;
}

/** From the next opening on, this successor is the library in use. */
export async function markSuccessorReady(
  files: Files,
  folder: Path,
): Promise<void> {
  await files.write(readyMark(folder), []);
  await files.sync([readyMark(folder)]);
}

/** Puts a successor that is ready in use, and removes one that was abandoned. */
export async function settleSuccessors(files: Files): Promise<void> {
  for (const name of await files.list(SUCCESSORS_FOLDER)) {
    const folder: Path = `${SUCCESSORS_FOLDER}/${name}`;
    if ((await files.size(readyMark(folder))) === null) {
      await files.remove(folder);
    } else {
      await files.move(folder, `${LIBRARIES_FOLDER}/${name}`);
      await files.sync([`${LIBRARIES_FOLDER}/${name}`]);
    }
  }
}
