import { Mutex } from "async-mutex";
import { createStore, type StoreApi } from "zustand/vanilla";
import type { Device } from "../device/device";
import type { Edit } from "./edit";
import { createFoundPhotos, type FoundPhotos } from "./files/found-photos";
import { beginIntake, type Intake } from "./files/intake";
import { createLooseFiles } from "./files/loose-files";
import { readOriginal } from "./files/originals";
import { dataUriSource, toPicture } from "./files/picture";
import type { Sealer } from "./files/sealing";
import { createShotFiles, type ShotFiles } from "./files/shot-files";
import {
  createThumbnailCache,
  type ThumbnailCache,
} from "./files/thumbnail-cache";
import { createThumbnailFiles } from "./files/thumbnail-files";
import type { LibraryPaths } from "./library-paths";
import type { LibraryReader, LibraryStore } from "./library-store";
import type { PhotoRef } from "./records";
import type { Settings } from "./settings";
import type { DatabaseFile } from "./sql/database-file";

interface LibraryState {
  /** Rises with each change to the records. */
  readonly revision: number;
  readonly settings: Settings;
}

/** An open library: its records, and their sealed files. */
export interface Library {
  readonly device: Device;
  readonly paths: LibraryPaths;
  readonly state: StoreApi<LibraryState>;
  readonly records: LibraryReader;
  readonly edit: Edit;
  /** Holds edits back while several reads are made. */
  whileUnchanged<T>(read: (records: LibraryReader) => Promise<T>): Promise<T>;
  /** The camera's JPEG. Fails with `DamagedImageError`. */
  readPhoto(photo: PhotoRef): Promise<Uint8Array>;
  readonly thumbnails: ThumbnailCache;
  readonly shots: ShotFiles;
  beginIntake(): Intake;
  readonly found: FoundPhotos;
  readonly database: Omit<DatabaseFile, "close">;
  /** Waits for the removals and thumbnail writes that follow an edit. */
  settled(): Promise<void>;
  close(): Promise<void>;
}

interface LibraryParts {
  readonly device: Device;
  readonly paths: LibraryPaths;
  readonly sealer: Sealer;
  readonly store: LibraryStore;
  readonly database: DatabaseFile;
}

export async function assembleLibrary({
  device,
  paths,
  sealer,
  store,
  database,
}: LibraryParts): Promise<Library> {
  const settings = await store.getSettings();
  const state = createStore<LibraryState>(() => ({ revision: 0, settings }));
  const loose = createLooseFiles(device.files, paths, store);
  const area = { device, paths, sealer, loose };
  const thumbnailFiles = createThumbnailFiles(area);
  const editing = new Mutex();

  const edit: Edit = (plan) =>
    editing.runExclusive(async () => {
      const changes = await plan(store);
      await store.commit(changes);
      const touchesRecords = Object.keys(changes).some(
        (key) => key !== "settings",
      );
      state.setState((before) => ({
        revision: before.revision + Number(touchesRecords),
        settings: { ...before.settings, ...changes.settings },
      }));
      if (touchesRecords) void loose.sweep();
    });

  async function settled() {
    await editing.waitForUnlock();
    await loose.betweenSweeps(async () => {});
  }

  void loose.sweep();
  return {
    device,
    paths,
    state,
    records: store,
    edit,
    whileUnchanged: (read) => editing.runExclusive(() => read(store)),
    readPhoto: (photo) => readOriginal(area, photo),
    thumbnails: createThumbnailCache((photo) =>
      toPicture(
        thumbnailFiles.read(photo).then(dataUriSource(device.encoding)),
      ),
    ),
    shots: createShotFiles(area, thumbnailFiles, edit),
    beginIntake: () => beginIntake(area, edit),
    found: createFoundPhotos(area, store),
    database,
    settled,
    close: () => settled().then(database.close),
  };
}
