import type { Device } from "../../../core/device/device";
import type { Files, Path } from "../../../core/device/files";
import type { SqlConnection } from "../../../core/device/sql";
import { Refusal } from "../../../core/errors";
import { listStoredPhotos } from "../../../core/library/files/stored-photos";
import { currentLibraryName } from "../../../core/library/library-folders";
import { readLibraryKeys } from "../../../core/library/library-keys";
import {
  filePathFor,
  journalOf,
  LIBRARIES_FOLDER,
  libraryPaths,
  TEMP_FOLDER,
  tempPath,
  type LibraryPaths,
} from "../../../core/library/library-paths";
import type {
  LibraryStore,
  LibraryTotals,
} from "../../../core/library/library-store";
import {
  requireSound,
  withDraft,
  type DatabasePlace,
} from "../../../core/library/sql/database-file";
import { migrate } from "../../../core/library/sql/migrations";
import { isDatabaseDamage } from "../../../core/library/sql/open-database";
import { createSqlStore } from "../../../core/library/sql/sql-store";
import { copyFile } from "../../../core/storage/copy-file";
import type { Day } from "../../../core/time/timestamps";

export interface SnapshotSummary extends LibraryTotals {
  readonly latestImageOn: Day | null;
}

async function currentPlace(device: Device): Promise<DatabasePlace> {
  const name = await currentLibraryName(device.files);
  const keys = name === null ? null : await readLibraryKeys(device, name);
  if (keys === null)
    throw new Refusal(
      "The library's key can't be read. Restart the phone, then try again.",
    );
  return {
    device,
    paths: libraryPaths(`${LIBRARIES_FOLDER}/${name}`),
    keyHex: keys.databaseKeyHex,
  };
}

async function storeOn(draft: SqlConnection) {
  await migrate(draft);
  await requireSound(draft);
  return createSqlStore(draft);
}

/** Works on a draft of the snapshot. Null when there is no sound one. */
async function withSnapshot<T>(
  place: DatabasePlace,
  work: (store: LibraryStore) => Promise<T>,
): Promise<T | null> {
  const { files } = place.device;
  if (!(await files.size(place.paths.snapshot))) return null;
  try {
    const copyTo = (draft: Path) =>
      copyFile(files, place.paths.snapshot, draft);
    return await withDraft(place, copyTo, (draft) => storeOn(draft).then(work));
  } catch (error) {
    if (isDatabaseDamage(error)) return null;
    throw error;
  }
}

export async function describeSnapshot(
  device: Device,
): Promise<SnapshotSummary | null> {
  return withSnapshot(await currentPlace(device), async (store) => ({
    ...(await store.getTotals()),
    latestImageOn: (await store.countImagesByDay({}))[0]?.day ?? null,
  }));
}

/** Shots that can no longer be saved join the photos that will be offered for filing. */
async function rescueUnsavedShots(
  files: Files,
  paths: LibraryPaths,
): Promise<void> {
  const shots = (await files.list(TEMP_FOLDER)).map(filePathFor);
  for (const filePath of shots)
    await files.move(tempPath(filePath), paths.image(filePath));
  await files.sync(shots.map(paths.image));
}

/** Sets the damaged database aside, and puts the snapshot, or else a blank one, in its place. */
export async function restoreSnapshot(device: Device): Promise<void> {
  const { files, crypto } = device;
  const place = await currentPlace(device);
  const { paths } = place;
  await rescueUnsavedShots(files, paths);

  async function matchToDisk(store: LibraryStore) {
    const stored = new Set(await listStoredPhotos(files, paths));
    const { images } = await store.readRecords();
    const deletedSince = images.filter(
      ({ filePath }) => !stored.delete(filePath),
    );
    await store.commit({
      deleteImages: deletedSince.map(({ id }) => id),
      // The lock may have been turned on since the snapshot.
      settings: { hasFoundPhotos: stored.size > 0, lockEnabled: true },
    });
    // A file that was loose when the snapshot was taken may since have been saved.
    await store.forgetLooseFiles(
      (await store.listLooseFiles()).map(({ filePath }) => filePath),
    );
  }

  if ((await withSnapshot(place, matchToDisk)) === null) {
    await withDraft(
      place,
      async () => {},
      (draft) => storeOn(draft).then(matchToDisk),
    );
  }

  const aside: Path = `${paths.folder}/damaged/${crypto.randomUuid()}.db`;
  const moves = [
    [journalOf(paths.database), journalOf(aside)],
    [paths.database, aside],
    [paths.draft, paths.database],
  ] as const;
  for (const [from, to] of moves) {
    if ((await files.size(from)) === null) continue;
    await files.move(from, to);
    await files.sync([from, to]);
  }
}
