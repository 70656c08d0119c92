import type { Device } from "../device/device";
import type { Path } from "../device/files";
import type { SqlConnection } from "../device/sql";
import { Refusal } from "../errors";
import { emptyScratch } from "../storage/scratch";
import { createSealer } from "./files/sealing";
import { assembleLibrary, type Library } from "./library";
import {
  currentLibraryName,
  nameNewLibrary,
  settleSuccessors,
  SUCCESSORS_FOLDER,
} from "./library-folders";
import { readLibraryKeys, type LibraryKeys } from "./library-keys";
import {
  filePathFor,
  LIBRARIES_FOLDER,
  libraryPaths,
  TEMP_FOLDER,
  type LibraryPaths,
} from "./library-paths";
import type { LibraryStore } from "./library-store";
import { openDatabaseFile, requireSound } from "./sql/database-file";
import { migrate, NewerDatabaseError, schemaVersion } from "./sql/migrations";
import { DamagedDatabaseError, isDatabaseDamage } from "./sql/open-database";
import { createSqlStore } from "./sql/sql-store";

interface OpenLibrary {
  readonly status: "open";
  readonly library: Library;
  /** Shots that a crash or force-quit left unsaved. */
  readonly discardedShots: number;
}

export type Opening =
  | OpenLibrary
  | { readonly status: "needs-passcode" }
  | { readonly status: "key-unreadable" }
  | { readonly status: "from-newer-version" }
  | { readonly status: "damaged" }
  | { readonly status: "failed"; readonly error: unknown };

async function discardUnsavedShots(
  { files }: Device,
  store: LibraryStore,
  database: SqlConnection,
) {
  const [inTemp, loose] = await Promise.all([
    files.list(TEMP_FOLDER),
    store.listLooseFiles(),
  ]);
  const midSave = loose
    .filter(({ cause }) => cause === "save")
    .map(({ filePath }) => filePath);
  const { size } = new Set([...inTemp.map(filePathFor), ...midSave]);
  // Damage may be why they weren't saved, and recovery then offers them again.
  if (size > 0) await requireSound(database);
  if (inTemp.length > 0) await files.remove(TEMP_FOLDER);
  return size;
}

async function hasBeenUsed({ files }: Device, paths: LibraryPaths) {
  return (
    (await files.list(paths.images)).length > 0 ||
    (await files.size(paths.snapshot)) !== null
  );
}

async function openFolder(
  device: Device,
  folder: Path,
  keys: LibraryKeys,
): Promise<OpenLibrary> {
  const paths = libraryPaths(folder);
  const database = await openDatabaseFile({
    device,
    paths,
    keyHex: keys.databaseKeyHex,
  });
  try {
    const isBlank = (await schemaVersion(database)) === 0;
    if (isBlank && (await hasBeenUsed(device, paths))) {
      throw new DamagedDatabaseError("The database has gone from its folder");
    }
    await migrate(database);
    if (isBlank) await device.files.sync([folder]);
    const store = createSqlStore(database);
    const discardedShots = await discardUnsavedShots(device, store, database);
    const sealer = createSealer(device, keys.fileKey);
    const library = await assembleLibrary({
      device,
      paths,
      store,
      sealer,
      database,
    });
    return { status: "open", library, discardedShots };
  } catch (error) {
    await database.close();
    throw error;
  }
}

/** What a launch does: clears what the last run left, and opens or makes the library. */
export async function openLibrary(device: Device): Promise<Opening> {
  const { files, authenticator } = device;
  try {
    // Scratch that won't go must not keep a clinician from the library. The next launch tries again.
    await Promise.all([
      settleSuccessors(files),
      emptyScratch(files).catch(() => {}),
    ]);
    const existing = await currentLibraryName(files);
    if (existing === null && !(await authenticator.hasPasscode()))
      return { status: "needs-passcode" };
    const name = existing ?? (await nameNewLibrary(device));
    const keys = await readLibraryKeys(device, name);
    if (keys === null) return { status: "key-unreadable" };
    return await openFolder(device, `${LIBRARIES_FOLDER}/${name}`, keys);
  } catch (error) {
    if (error instanceof NewerDatabaseError)
      return { status: "from-newer-version" };
    return isDatabaseDamage(error)
      ? { status: "damaged" }
      : { status: "failed", error };
  }
}

/** An empty library under a new key, to take over from one that can't be opened. */
export async function openSuccessor(device: Device): Promise<Library> {
  const name = await nameNewLibrary(device);
  const keys = await readLibraryKeys(device, name);
  if (keys === null)
    throw new Refusal(
      "The keychain isn't answering. Restart the phone, then try again.",
    );
  return (await openFolder(device, `${SUCCESSORS_FOLDER}/${name}`, keys))
    .library;
}
