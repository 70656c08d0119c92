import type { LibraryStore } from "../library-store";
import type { PhotoFile, PhotoRef } from "../records";
import type { FileArea } from "./file-area";
import { readOriginal } from "./originals";
import type { Origin } from "./sealing";
import { listStoredPhotos } from "./stored-photos";

/** A photo whose row was lost with a damaged database. */
export interface FoundPhoto extends PhotoFile {
  readonly origin: Origin;
}

export interface FoundPhotos {
  /** Up to `limit` of them, as each has to be decrypted. Copies of filed images are removed. */
  list(limit: number): Promise<FoundPhoto[]>;
  erase(photos: readonly PhotoRef[]): Promise<void>;
}

export function createFoundPhotos(
  area: FileArea,
  store: LibraryStore,
): FoundPhotos {
  const { paths, sealer, loose } = area;
  const { files, crypto, encoding } = area.device;
  const opened = new Map<string, FoundPhoto | null>();

  async function open(filePath: string): Promise<FoundPhoto | null> {
    const file = await files.read(paths.image(filePath));
    const content = file && (await sealer.unseal("original", file));
    if (!content?.origin) return null;
    const { id, origin, jpeg } = content;
    return {
      id,
      filePath,
      origin,
      sha256: encoding.toHex(await crypto.sha256(jpeg)),
      byteSize: jpeg.length,
    };
  }

  /** An import brings a photo back under a new name, and leaves its old file behind. */
  const isCopyOf = (image: PhotoFile | undefined, photo: FoundPhoto) =>
    image?.sha256 === photo.sha256 &&
    readOriginal(area, image).then(
      () => true,
      () => false,
    );

  async function erase(photos: readonly PhotoRef[]) {
    await store.noteLooseFiles(
      photos.map(({ filePath }) => ({ filePath, cause: "delete" })),
    );
    await loose.sweep();
  }

  return {
    async list(limit) {
      // In this order, a file that is being saved is seen in a note or in a row.
      const stored = await listStoredPhotos(files, paths);
      const noted = await store.listLooseFiles();
      const { images } = await store.readRecords();
      const known = new Set(
        [...noted, ...images].map(({ filePath }) => filePath),
      );
      const ids = new Set(images.map(({ id }) => id));

      const filed = new Map(images.map((image) => [image.id, image]));
      const found: FoundPhoto[] = [];
      const copies: FoundPhoto[] = [];
      for (const filePath of stored) {
        if (found.length === limit) break;
        if (known.has(filePath)) continue;
        if (!opened.has(filePath)) opened.set(filePath, await open(filePath));
        const photo = opened.get(filePath);
        if (photo && (await isCopyOf(filed.get(photo.id), photo)))
          copies.push(photo);
        if (!photo || ids.has(photo.id)) continue;
        ids.add(photo.id);
        found.push(photo);
      }
      await erase(copies);
      return found;
    },

    erase,
  };
}
