import type { ByteReader, Files, Path } from "../../../core/device/files";
import type { PickedFile, PickedFolder } from "../../../core/device/picker";
import { isDiskFull, messageOf, Refusal } from "../../../core/errors";
import { requireRoom } from "../../../core/storage/free-space";
import { formatBytes } from "../../../core/text/quantities";
import { scratchNeededFor } from "../domain/limits";

/** Where an export is written. */
export interface Destination extends Omit<
  PickedFolder,
  "name" | "freeBytes" | "release"
> {
  requireRoomFor(fileBytes: number): Promise<void>;
}

/** An export to read. */
export type Source = Pick<PickedFile, "size" | "openReader">;

/** For the share sheet. */
export function scratchDestination(files: Files, folder: Path): Destination {
  const at = (name: string): Path => `${folder}/${name}`;
  return {
    requireRoomFor: (bytes) =>
      requireRoom(files, bytes + scratchNeededFor(bytes)),
    list: () => files.list(folder),
    openWriter: (name) => files.openWriter(at(name)),
    openReader: (name) => files.openReader(at(name)),
    rename: (from, to) => files.move(at(from), at(to)),
    remove: (name) => files.remove(at(name)),
  };
}

// A failure out there must not be blamed on the phone's own storage.
type Blame = (error: unknown) => never;

async function blamedReader(opening: Promise<ByteReader>, blame: Blame) {
  const reader = await opening.catch(blame);
  return {
    read: (count: number) => reader.read(count).catch(blame),
    close: () => reader.close().catch(blame),
  };
}

function folderProblem(name: string, error: unknown): string {
  if (isDiskFull(error)) {
    return `“${name}” is full. Free some space there, or choose another folder.`;
  }
  return /EFBIG|too large/i.test(messageOf(error))
    ? `“${name}” can't hold a file this large. Use a drive formatted as exFAT.`
    : `“${name}” didn't respond. Check that it is still connected, or choose another folder.`;
}

export function pickedDestination(
  files: Files,
  folder: PickedFolder,
): Destination {
  const blame: Blame = (error) => {
    throw new Refusal(folderProblem(folder.name, error));
  };
  return {
    async requireRoomFor(bytes) {
      await requireRoom(files, scratchNeededFor(bytes));
      const free = await folder.freeBytes().catch(blame);
      if (free !== null && free < bytes) {
        throw new Refusal(
          `“${folder.name}” has ${formatBytes(free)} free, and this export needs ${formatBytes(bytes)}. Free some space there, or choose another folder.`,
        );
      }
    },
    list: () => folder.list().catch(blame),
    async openWriter(name) {
      const writer = await folder.openWriter(name).catch(blame);
      return {
        write: (bytes) => writer.write(bytes).catch(blame),
        close: () => writer.close().catch(blame),
      };
    },
    openReader: (name) => blamedReader(folder.openReader(name), blame),
    rename: (from, to) => folder.rename(from, to).catch(blame),
    remove: (name) => folder.remove(name),
  };
}

export function pickedSource(file: PickedFile): Source {
  const blame: Blame = () => {
    throw new Refusal(
      `“${file.name}” couldn't be read. Check that it is downloaded, or that its drive is still connected.`,
    );
  };
  return {
    size: file.size,
    openReader: () => blamedReader(file.openReader(), blame),
  };
}

/** Never fails: the system takes its permission back when the app ends. */
export async function release(picked: PickedFile | PickedFolder | null) {
  await picked?.release().catch(() => {});
}
