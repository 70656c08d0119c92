import { Mutex } from "async-mutex";
import type { Device } from "../../device/device";
import type { Path } from "../../device/files";
import type { SqlConnection } from "../../device/sql";
import { copyFile } from "../../storage/copy-file";
import { requireRoom } from "../../storage/free-space";
import { journalOf, type LibraryPaths } from "../library-paths";
import {
  DamagedDatabaseError,
  isDatabaseDamage,
  openDatabase,
} from "./open-database";

export interface DatabaseFile {
  /** Replaces the snapshot with a copy that has passed SQLite's own check. */
  takeSnapshot(): Promise<void>;
  /** Resolves if a call ever finds the database damaged. */
  readonly whenDamaged: Promise<void>;
  close(): Promise<void>;
}

export interface DatabasePlace {
  readonly device: Device;
  readonly paths: LibraryPaths;
  readonly keyHex: string;
}

export async function requireSound(connection: SqlConnection): Promise<void> {
  const [row] = await connection.query("PRAGMA quick_check(1)");
  if (row?.quick_check !== "ok")
    throw new DamagedDatabaseError("The database failed its check");
}

/** Works on the database that `fill` puts at `paths.draft`, or on a blank one, and leaves it there. */
export async function withDraft<T>(
  { device: { files, sql }, paths, keyHex }: DatabasePlace,
  fill: (draft: Path) => Promise<void>,
  work: (draft: SqlConnection) => Promise<T>,
): Promise<T> {
  // A journal left by an earlier draft would be played back into this one.
  await files.remove(journalOf(paths.draft));
  await files.remove(paths.draft);
  await fill(paths.draft);
  const draft = await openDatabase(sql, paths.draft, keyHex);
  const result = await work(draft).finally(() => draft.close());
  await files.remove(journalOf(paths.draft));
  return result;
}

export async function openDatabaseFile(
  place: DatabasePlace,
): Promise<DatabaseFile & SqlConnection> {
  const { paths, keyHex } = place;
  const { files, sql } = place.device;
  const raw = await openDatabase(sql, paths.database, keyHex);
  const writing = new Mutex();
  const drafting = new Mutex();
  let reportDamage = () => {};

  function noticeDamage(error: unknown): never {
    if (isDatabaseDamage(error)) reportDamage();
    throw error;
  }

  const connection: SqlConnection = {
    query: (text, params) => raw.query(text, params).catch(noticeDamage),
    transaction: (statements) =>
      writing
        .runExclusive(() => raw.transaction(statements))
        .catch(noticeDamage),
    close: () => drafting.runExclusive(() => raw.close()),
  };

  // Between transactions the file is the whole database.
  const copyTo = (draft: Path) =>
    writing.runExclusive(() => copyFile(files, paths.database, draft));

  async function takeSnapshot() {
    await requireRoom(files, (await files.size(paths.database)) ?? 0);
    try {
      await withDraft(place, copyTo, requireSound);
    } catch (error) {
      // Only the database itself can say whether the fault is more than the copy's.
      if (isDatabaseDamage(error)) await requireSound(raw).catch(noticeDamage);
      throw error;
    }
    await files.move(paths.draft, paths.snapshot);
    await files.sync([paths.snapshot]);
  }

  return {
    ...connection,
    takeSnapshot: () => drafting.runExclusive(takeSnapshot),
    whenDamaged: new Promise((resolve) => {
      reportDamage = resolve;
    }),
  };
}
