import { Semaphore } from "async-mutex";
import QuickLRU from "quick-lru";
import type { PhotoRef } from "../records";
import { LOADING_PICTURE, type Picture } from "./picture";

/** QuickLRU holds up to twice this many: about 20 MB. */
const RECENT_THUMBNAILS = 200;
const LOADS_AT_ONCE = 8;

export interface ThumbnailCache {
  peek(photo: PhotoRef): Picture;
  /** Loads the thumbnail, unless everyone has stopped watching before its turn. */
  watch(photo: PhotoRef, onChange: () => void): () => void;
}

interface Watched {
  picture: Picture;
  readonly listeners: Set<() => void>;
}

export function createThumbnailCache(
  load: (photo: PhotoRef) => Promise<Picture>,
): ThumbnailCache {
  const recent = new QuickLRU<string, Picture>({ maxSize: RECENT_THUMBNAILS });
  const watched = new Map<string, Watched>();
  const turns = new Semaphore(LOADS_AT_ONCE);

  const peek = ({ filePath }: PhotoRef) =>
    watched.get(filePath)?.picture ?? recent.get(filePath) ?? LOADING_PICTURE;

  async function fill(photo: PhotoRef, entry: Watched) {
    if (entry.listeners.size === 0) return;
    entry.picture = await load(photo);
    if (entry.picture.status === "ready")
      recent.set(photo.filePath, entry.picture);
    for (const listener of entry.listeners) listener();
  }

  function startWatching(photo: PhotoRef) {
    const entry: Watched = { picture: peek(photo), listeners: new Set() };
    watched.set(photo.filePath, entry);
    if (entry.picture.status === "loading") {
      void turns.runExclusive(() => fill(photo, entry));
    }
    return entry;
  }

  return {
    peek,
    watch(photo, onChange) {
      const { listeners } = watched.get(photo.filePath) ?? startWatching(photo);
      listeners.add(onChange);
      return () => {
        listeners.delete(onChange);
        if (listeners.size === 0) watched.delete(photo.filePath);
      };
    },
  };
}
