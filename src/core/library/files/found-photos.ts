import type { LibraryStore } from "../library-store";
import type { PhotoFile, PhotoRef } from "../records";
import type { FileArea } from "./file-area";
import type { Origin } from "./sealing";
import { listStoredPhotos } from "./stored-photos";

/** A photo whose row was lost with a damaged database. */
export interface FoundPhoto extends PhotoFile {
  readonly origin: Origin;
}

export interface FoundPhotos {
  /** Up to `limit` of them, as each has to be decrypted. */
  list(limit: number): Promise<FoundPhoto[]>;
  erase(photos: readonly PhotoRef[]): Promise<void>;
}

export function createFoundPhotos(
  { device: { files, crypto, encoding }, paths, sealer, loose }: FileArea,
  store: LibraryStore,
): FoundPhotos {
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

      const found: FoundPhoto[] = [];
      for (const filePath of stored) {
        if (found.length === limit) break;
        if (known.has(filePath)) continue;
        if (!opened.has(filePath)) opened.set(filePath, await open(filePath));
        const photo = opened.get(filePath);
        if (!photo || ids.has(photo.id)) continue;
        ids.add(photo.id);
        found.push(photo);
      }
      return found;
    },

    async erase(photos) {
      await store.noteLooseFiles(
        photos.map(({ filePath }) => ({ filePath, cause: "delete" })),
      );
      await loose.sweep();
    },
  };
}
