import type { OpenFile } from "../dev/storage/file-vfs";
import type { ByteReader, Files } from "../src/core/device/files";

class MemoryFile implements OpenFile {
  private buffer: Uint8Array;
  private size: number;
  synced: Uint8Array;

  constructor(synced: Uint8Array = new Uint8Array()) {
    this.synced = synced;
    this.buffer = new Uint8Array(synced);
    this.size = synced.length;
  }

  bytes = () => this.buffer.slice(0, this.size);
  getSize = () => this.size;
  close() {}

  flush() {
    this.synced = this.bytes();
  }

  truncate(size: number) {
    if (size > this.buffer.length) {
      const grown = new Uint8Array(Math.max(size, this.buffer.length * 2));
      grown.set(this.buffer);
      this.buffer = grown;
    }
    this.buffer.fill(0, size, this.size);
    this.size = size;
  }

  read(into: Uint8Array, { at }: { at: number }) {
    const part = this.buffer.subarray(
      at,
      Math.min(this.size, at + into.length),
    );
    into.set(part);
    return part.length;
  }

  write(bytes: Uint8Array, { at } = { at: this.size }) {
    this.truncate(Math.max(this.size, at + bytes.length));
    this.buffer.set(bytes, at);
    return bytes.length;
  }
}

export function bytesReader(bytes: Uint8Array): ByteReader {
  let offset = 0;
  return {
    read: async (count) =>
      new Uint8Array(bytes.subarray(offset, (offset += count))),
    close: async () => {},
  };
}

const within = (names: Map<string, MemoryFile>, path: string) =>
  [...names].filter(([name]) => `${name}/`.startsWith(`${path}/`));

export type MemoryDisk = ReturnType<typeof createMemoryDisk>;

/** A disk that knows what has been synced, and so what a power cut would leave. */
export function createMemoryDisk(initial: Record<string, Uint8Array> = {}) {
  const names = new Map(
    Object.entries(initial).map(([name, bytes]) => [
      name,
      new MemoryFile(bytes),
    ]),
  );
  const syncedNames = new Map(names);
  const space = { freeBytes: 64e9 };

  function create(path: string) {
    const file = new MemoryFile();
    names.set(path, file);
    return file;
  }

  function sync(path: string) {
    const synced = new Set(within(names, path).map(([, file]) => file));
    for (const [name] of within(syncedNames, path)) syncedNames.delete(name);
    // A rename is atomic: the old name goes as the new one comes.
    for (const [name, file] of syncedNames)
      if (synced.has(file)) syncedNames.delete(name);
    for (const [name, file] of within(names, path)) syncedNames.set(name, file);
    names.get(path)?.flush();
  }

  const files: Files = {
    read: async (path) => names.get(path)?.bytes() ?? null,
    size: async (path) => names.get(path)?.getSize() ?? null,
    freeBytes: async () => space.freeBytes,
    sync: async (paths) => paths.forEach(sync),
    async write(path, parts) {
      const file = create(path);
      for (const part of parts) file.write(part);
    },
    async move(from, to) {
      const moved = within(names, from);
      if (moved.length === 0) throw new Error(`ENOENT: ${from}`);
      for (const [name, file] of moved) {
        names.delete(name);
        names.set(to + name.slice(from.length), file);
      }
    },
    async remove(path) {
      for (const [name] of within(names, path)) names.delete(name);
    },
    async list(folder) {
      const children = within(names, folder).map(
        ([name]) => name.slice(folder.length + 1).split("/")[0],
      );
      return [...new Set(children)].filter(Boolean);
    },
    async openReader(path) {
      const file = names.get(path);
      if (!file) throw new Error(`ENOENT: ${path}`);
      return bytesReader(file.bytes());
    },
    async openWriter(path) {
      const file = create(path);
      return {
        write: async (bytes) => void file.write(bytes),
        close: async () => sync(path),
      };
    },
  };

  return {
    files,
    space,
    /** For SQLite, which syncs its own files and their names. */
    async openFile(path: string) {
      const file = names.get(path) ?? create(path);
      syncedNames.set(path, file);
      return file;
    },
    contents: () =>
      Object.fromEntries(
        [...names].map(([name, file]) => [name, file.bytes()]),
      ),
    contentsAfterPowerCut: () =>
      Object.fromEntries(
        [...syncedNames].map(([name, file]) => [name, file.synced]),
      ),
  };
}
