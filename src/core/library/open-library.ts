import type { Device } from "../device/device";
import type { Path } from "../device/files";
import { emptyScratch } from "../storage/scratch";
import { createSealer } from "./files/sealing";
import { assembleLibrary, type Library } from "./library";
import {
  createLibraryKey,
  readLibraryKeys,
  type LibraryKeys,
} from "./library-keys";
import {
  LIBRARIES_FOLDER,
  libraryPaths,
  TEMP_FOLDER,
  tempPath,
} from "./library-paths";
import type { LibraryStore } from "./library-store";
import { migrate, NewerDatabaseError, schemaVersion } from "./sql/migrations";
import {
  DamagedDatabaseError,
  isDatabaseDamage,
  openDatabase,
} from "./sql/open-database";
import { createSqlStore } from "./sql/sql-store";

export interface OpenLibrary {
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

export async function currentLibraryName({
  files,
}: Pick<Device, "files">): Promise<string | null> {
  const names = await files.list(LIBRARIES_FOLDER);
  return (
    names
      .filter((name) => /^\d{4}-/.test(name))
      .sort()
      .at(-1) ?? null
  );
}

/** Names the next library and stores its key. Its folder comes with its database. */
async function nameNewLibrary(device: Device): Promise<string> {
  const previous = parseInt((await currentLibraryName(device)) ?? "0", 10);
  // iOS keeps keychain items through an uninstall, so a name is never used twice.
  const name = `${String(previous + 1).padStart(4, "0")}-${device.crypto.randomUuid()}`;
  await createLibraryKey(device, name);
  return name;
}

async function discardUnsavedShots({ files }: Device, store: LibraryStore) {
  const [inTemp, loose] = await Promise.all([
    files.list(TEMP_FOLDER),
    store.listLooseFiles(),
  ]);
  if (inTemp.length > 0) await files.remove(TEMP_FOLDER);
  return new Set([
    ...inTemp.map((name) => `${TEMP_FOLDER}/${name}`),
    ...loose
      .filter(({ cause }) => cause === "save")
      .map(({ filePath }) => tempPath(filePath)),
  ]).size;
}

async function openFolder(
  device: Device,
  folder: Path,
  keys: LibraryKeys,
): Promise<OpenLibrary> {
  const paths = libraryPaths(folder);
  const connection = await openDatabase(
    device.sql,
    paths.database,
    keys.databaseKeyHex,
  );
  try {
    const isBlank = (await schemaVersion(connection)) === 0;
    if (isBlank && (await device.files.list(paths.images)).length > 0) {
      throw new DamagedDatabaseError("There are photos, but no records");
    }
    await migrate(connection);
    if (isBlank) await device.files.sync([folder]);
    const store = createSqlStore(connection);
    const discardedShots = await discardUnsavedShots(device, store);
    const library = await assembleLibrary({
      device,
      paths,
      store,
      sealer: createSealer(device, keys.fileKey),
      closeStore: () => connection.close(),
    });
    return { status: "open", library, discardedShots };
  } catch (error) {
    await connection.close();
    throw error;
  }
}

/** What a launch does: clears what the last run left, and opens or makes the library. */
export async function openLibrary(device: Device): Promise<Opening> {
  try {
    const [existing] = await Promise.all([
      currentLibraryName(device),
      emptyScratch(device.files),
    ]);
    if (existing === null && !(await device.authenticator.hasPasscode())) {
      return { status: "needs-passcode" };
    }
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
