import type { Files, Path } from "../../core/device/files";
import { joinBytes } from "../../core/storage/join-bytes";
import { folderOf, type AppStorage, type Locate } from "./app-storage";
import { readerOf, writerOf } from "./byte-streams";

/** A name lives in its folder, and any folder on the way may be new itself. */
function withFoldersAbove(paths: readonly Path[], locate: Locate): string[] {
  const all = new Set(paths.map(locate));
  for (const path of paths) {
    let place = locate(path);
    for (let depth = path.split("/").length; depth > 0; depth--) {
      place = folderOf(place);
      all.add(place);
    }
  }
  return [...all];
}

export function createPhoneFiles({ disk, gate, reach }: AppStorage): Files {
  return {
    read: (path) =>
      reach(async (locate) => {
        const buffer = await disk.read(locate(path));
        return buffer ? new Uint8Array(buffer) : null;
      }),

    write: (path, parts) =>
      reach((locate) => disk.write(locate(path), joinBytes(parts).buffer)),

    move: (from, to) => reach((locate) => disk.move(locate(from), locate(to))),

    async sync(paths) {
      if (paths.length === 0) return;
      await reach((locate) => disk.sync(withFoldersAbove(paths, locate)));
    },

    remove: (path) => reach((locate) => disk.remove(locate(path))),

    list: (folder) => reach((locate) => disk.list(locate(folder))),

    size: (path) =>
      reach(async (locate) => (await disk.fileSize(locate(path))) ?? null),

    freeBytes: () => reach(() => disk.freeBytes()),

    openReader: (path) =>
      reach(async (locate) =>
        readerOf(await disk.openInput(locate(path)), gate),
      ),

    openWriter: (path) =>
      reach(async (locate) =>
        writerOf(await disk.openOutput(locate(path)), gate),
      ),
  };
}
