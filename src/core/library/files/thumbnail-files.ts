import type { RenderOptions } from "../../device/image-renderer";
import { requireRoom } from "../../storage/free-space";
import type { PhotoRef } from "../records";
import type { FileArea } from "./file-area";
import { readOriginal } from "./originals";

export const THUMBNAIL = {
  format: "jpeg",
  quality: 0.8,
  maxEdge: 480,
} satisfies RenderOptions;

/** A cache on disk: one that is missing or damaged is made again. */
export interface ThumbnailFiles {
  read(photo: PhotoRef): Promise<Uint8Array>;
  /** Starts on an unsaved shot's thumbnail, which waits in memory. */
  prepare(photo: PhotoRef, jpeg: Uint8Array): void;
  storePrepared(photo: PhotoRef): void;
  dropPrepared(photo: PhotoRef): void;
}

export function createThumbnailFiles(area: FileArea): ThumbnailFiles {
  const { paths, sealer, loose } = area;
  const { files, imageRenderer } = area.device;
  const unstored = new Map<string, Promise<Uint8Array>>();

  const shrink = async (jpeg: Uint8Array) =>
    (await imageRenderer.render(jpeg, THUMBNAIL)).bytes;

  async function readStored({ id, filePath }: PhotoRef) {
    const file = await files.read(paths.thumbnail(filePath));
    const content = file && (await sealer.unseal("thumbnail", file));
    return content?.id === id ? content.jpeg : null;
  }

  function storeLater(
    { id, filePath }: PhotoRef,
    thumbnail: Promise<Uint8Array>,
  ) {
    async function store() {
      // If the image was deleted meanwhile, nothing would remove its thumbnail.
      if ((await files.size(paths.image(filePath))) === null) return;
      const jpeg = await thumbnail;
      await requireRoom(files, jpeg.length);
      const file = await sealer.seal("thumbnail", { id, origin: null, jpeg });
      await files.write(paths.thumbnail(filePath), file);
    }
    const forget = () => unstored.delete(filePath);
    loose.betweenSweeps(store).then(forget, forget);
  }

  return {
    async read(photo) {
      const cached = unstored.get(photo.filePath) ?? readStored(photo);
      const found = await cached.catch(() => null);
      if (found) return found;
      const made = await shrink(await readOriginal(area, photo));
      storeLater(photo, Promise.resolve(made));
      return made;
    },
    prepare({ filePath }, jpeg) {
      const thumbnail = shrink(jpeg);
      unstored.set(filePath, thumbnail);
      thumbnail.catch(() => unstored.delete(filePath));
    },
    storePrepared(photo) {
      const thumbnail = unstored.get(photo.filePath);
      if (thumbnail) storeLater(photo, thumbnail);
    },
    dropPrepared({ filePath }) {
      unstored.delete(filePath);
    },
  };
}
