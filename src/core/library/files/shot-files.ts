import { allFinished } from "../../storage/all-finished";
import { requireRoom } from "../../storage/free-space";
import type { Edit, Plan } from "../edit";
import { tempPath } from "../library-paths";
import type { PhotoFile, PhotoRef } from "../records";
import { newFilePath, type FileArea } from "./file-area";
import type { Origin } from "./sealing";
import type { ThumbnailFiles } from "./thumbnail-files";

export interface ShotFiles {
  /** Seals a photo into the temp folder. It opens like any saved image. */
  keep(jpeg: Uint8Array, origin: Origin): Promise<PhotoFile>;
  /**
   * Moves the shots into the library and commits their rows. After a failure
   * they still open, and can be filed again or discarded.
   */
  file(shots: readonly PhotoRef[], plan: Plan): Promise<void>;
  /** Never fails: the next launch removes what it couldn't. */
  discard(shots: readonly PhotoRef[]): Promise<void>;
}

export function createShotFiles(
  { device, paths, sealer, loose }: FileArea,
  thumbnails: ThumbnailFiles,
  edit: Edit,
): ShotFiles {
  const { files, crypto, encoding } = device;
  // A shot is never moved back. A commit that reports an error may have landed
  // all the same, and the next launch would empty the temp folder under its row.
  const moved = new Set<string>();

  async function moveIn(filePath: string) {
    if (moved.has(filePath)) return;
    await files.move(tempPath(filePath), paths.image(filePath));
    moved.add(filePath);
  }

  function letGo(filePaths: readonly string[]) {
    loose.release(filePaths);
    for (const filePath of filePaths) moved.delete(filePath);
  }

  async function discard(shots: readonly PhotoRef[]) {
    const filePaths = shots.map(({ filePath }) => filePath);
    for (const shot of shots) thumbnails.dropPrepared(shot);
    letGo(filePaths);
    await Promise.allSettled(
      filePaths.map((file) => files.remove(tempPath(file))),
    );
    void loose.sweep();
  }

  return {
    discard,

    async keep(jpeg, origin) {
      const shot = { id: crypto.randomUuid(), filePath: newFilePath(device) };
      thumbnails.prepare(shot, jpeg);
      try {
        const [file, hash] = await Promise.all([
          sealer.seal("original", { id: shot.id, origin, jpeg }),
          crypto.sha256(jpeg),
          requireRoom(files, jpeg.length),
        ]);
        await files.write(tempPath(shot.filePath), file);
        return { ...shot, sha256: encoding.toHex(hash), byteSize: jpeg.length };
      } catch (error) {
        await discard([shot]);
        throw error;
      }
    },

    async file(shots, plan) {
      const filePaths = shots.map(({ filePath }) => filePath);
      await loose.hold(filePaths, "save");
      await allFinished(filePaths.map(moveIn));
      await files.sync(filePaths.map(paths.image));
      await edit(plan);
      letGo(filePaths);
      for (const shot of shots) thumbnails.storePrepared(shot);
    },
  };
}
