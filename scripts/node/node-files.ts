import { Semaphore } from "async-mutex";
import fs, { type FileHandle } from "node:fs/promises";
import { dirname, join } from "node:path";
import type {
  ByteReader,
  ByteWriter,
  Files,
} from "../../src/core/device/files";
import { closing } from "../../src/features/backup/data/overlap";

function orNull<T>(lookup: Promise<T>): Promise<T | null> {
  return lookup.catch((error: NodeJS.ErrnoException) => {
    if (error.code === "ENOENT") return null;
    throw error;
  });
}

async function readUpTo(file: FileHandle, count: number) {
  const bytes = Buffer.allocUnsafeSlow(count);
  let filled = 0;
  while (filled < count) {
    const { bytesRead } = await file.read(bytes, filled, count - filled);
    if (bytesRead === 0) break;
    filled += bytesRead;
  }
  return bytes.subarray(0, filled);
}

export async function openFileReader(path: string): Promise<ByteReader> {
  const file = await fs.open(path);
  return { read: (count) => readUpTo(file, count), close: () => file.close() };
}

export async function createFile(path: string): Promise<FileHandle> {
  await fs.mkdir(dirname(path), { recursive: true, mode: 0o700 });
  return fs.open(path, "w");
}

/** `writeFile` would go back to the event loop after every 512 kB. */
export async function writeAll(file: FileHandle, parts: readonly Uint8Array[]) {
  for (const part of parts) {
    for (let done = 0; done < part.length;) {
      done += (await file.write(part, done)).bytesWritten;
    }
  }
}

async function openFileWriter(path: string): Promise<ByteWriter> {
  const file = await createFile(path);
  return {
    write: (bytes) => writeAll(file, [bytes]),
    close: () => file.sync().finally(() => file.close()),
  };
}

/** The app's storage, in a folder on a computer. */
export function createNodeFiles(root: string): Files {
  const at = (path: string) => join(root, path);
  const openFiles = new Semaphore(16);
  const sync = (path: string) =>
    openFiles.runExclusive(() =>
      orNull(closing(fs.open(path), (file) => file.sync())),
    );

  return {
    read: (path) =>
      orNull(
        closing(fs.open(at(path)), async (file) =>
          readUpTo(file, (await file.stat()).size),
        ),
      ),
    write: (path, parts) =>
      closing(createFile(at(path)), (file) => writeAll(file, parts)),
    async move(from, to) {
      await fs.mkdir(dirname(at(to)), { recursive: true });
      await fs.rename(at(from), at(to));
    },
    async sync(paths) {
      const withFolders = paths
        .map(at)
        .flatMap((path) => [path, dirname(path)]);
      await Promise.all([...new Set(withFolders)].map(sync));
    },
    remove: (path) => fs.rm(at(path), { recursive: true, force: true }),
    list: async (folder) => (await orNull(fs.readdir(at(folder)))) ?? [],
    size: async (path) => (await orNull(fs.stat(at(path))))?.size ?? null,
    async freeBytes() {
      const { bavail, bsize } = await fs.statfs(root);
      return bavail * bsize;
    },
    openReader: (path) => openFileReader(at(path)),
    openWriter: (path) => openFileWriter(at(path)),
  };
}
