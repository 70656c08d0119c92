import { webCrypto } from "../dev/device/web-crypto";
import type { PickedFolder } from "../src/core/device/picker";
import type { Library } from "../src/core/library/library";
import { exportLibrary } from "../src/features/backup/data/export-library";
import { importLibrary } from "../src/features/backup/data/import-library";
import { UNWATCHED } from "../src/features/backup/data/job";
import { pickedDestination } from "../src/features/backup/data/places";
import { openExport } from "../src/features/backup/data/read-export";
import { somePhotoBytes } from "./builders";
import { PASSWORD, sha256 } from "./forged-exports";
import { bytesReader } from "./memory-disk";
import { createNodeDevice } from "./node-device";
import { openTestLibrary } from "./test-library";

export { PASSWORD };

/** Real, but for one round of PBKDF2, so that a test can open hundreds of files. */
export const quickCrypto = {
  ...webCrypto,
  pbkdf2: (password, salt) => webCrypto.pbkdf2(password, salt, 1),
};

export function createMemoryFolder(overrides: Partial<PickedFolder> = {}) {
  const stored = new Map<string, Uint8Array[]>();
  const bytesOf = (name) => Buffer.concat(stored.get(name));
  function create(name, parts) {
    if (stored.has(name)) throw new Error(`EEXIST: ${name}`);
    stored.set(name, parts);
  }
  return {
    stored,
    bytesOf,
    name: "Drive",
    freeBytes: async () => null,
    list: async () => [...stored.keys()],
    async openWriter(name) {
      create(name, []);
      return {
        write: async (bytes) => void stored.get(name).push(bytes),
        close: async () => {},
      };
    },
    openReader: async (name) => bytesReader(bytesOf(name)),
    async rename(from, to) {
      create(to, stored.get(from));
      stored.delete(from);
    },
    remove: async (name) => void stored.delete(name),
    release: async () => {},
    ...overrides,
  };
}

/** Stores these records as they are. An image gets its `jpeg`, or a new one. */
export async function putRecords(
  library: Library,
  { patients = [], lesions = [], images = [] },
) {
  const intake = library.beginIntake();
  const stored = [];
  for (const { jpeg = somePhotoBytes(), ...image } of images) {
    const filePath = await intake.add(image.id, jpeg, null);
    stored.push({
      ...image,
      filePath,
      sha256: sha256(jpeg),
      byteSize: jpeg.length,
    });
  }
  await intake.commit(() => ({ patients, lesions, images: stored }));
  await intake.close();
}

export async function libraryWith(records = {}, ports = {}) {
  const device = createNodeDevice({ crypto: quickCrypto, ...ports });
  const { library } = await openTestLibrary(device);
  await putRecords(library, records);
  return library;
}

export async function exportBytes(library: Library, order = {}) {
  const folder = createMemoryFolder();
  const { name } = await exportLibrary(
    library,
    { password: PASSWORD, ...order },
    pickedDestination(library.device.files, folder),
    UNWATCHED,
  );
  return folder.bytesOf(name);
}

export const sourceOf = (bytes: Uint8Array) => ({
  size: bytes.length,
  openReader: async () => bytesReader(bytes),
});

export async function importBytes(
  library: Library,
  bytes: Uint8Array,
  { password = PASSWORD, job = UNWATCHED, ...order } = {},
) {
  const opened = await openExport(
    library.device,
    sourceOf(bytes),
    password,
    job,
  );
  return importLibrary(library, opened, { mode: "merge", ...order }, job);
}

/** Every field that travels, and every photo. */
export async function contentsOf(library: Library) {
  const { images, ...records } = await library.records.readRecords();
  const withPhoto = async (image) => {
    const { filePath, exported, ...fields } = image;
    return { ...fields, photo: sha256(await library.readPhoto(image)) };
  };
  return { ...records, images: await Promise.all(images.map(withPhoto)) };
}

/** What a refused or cancelled import must leave as it was. */
export async function footprintOf(library: Library) {
  await library.settled();
  return {
    ...(await library.records.readRecords()),
    files: Object.keys(library.device.disk.contents()).sort(),
  };
}
