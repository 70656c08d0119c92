import { transfer } from "comlink";
import type { Files } from "../../src/core/device/files";
import type { Sql } from "../../src/core/device/sql";
import type { Zip } from "../../src/core/device/zip";
import { joinBytes } from "../../src/core/storage/join-bytes";
import { draftStorage, storage } from "../storage/storage-client";
import { inZipWorker } from "../storage/zip-client";
import { useWorld } from "../world/world";
import { blobReader } from "./blob-reader";

const FREE_BYTES = { roomy: 64e9, "nearly full": 150e6, full: 0 };

async function unlessFull<T>(write: () => Promise<T>): Promise<T> {
  if (useWorld.getState().disk === "full")
    throw new Error("ENOSPC: no space left on device");
  return write();
}

/** One copy, where sending the parts as they are would make two. */
function handedOver(parts: readonly Uint8Array[]) {
  const bytes = joinBytes(parts);
  return transfer([bytes], [bytes.buffer]);
}

export const previewFiles: Files = {
  read: (path) => storage.read(path),
  write: (path, parts) =>
    unlessFull(() => storage.write(path, handedOver(parts))),
  move: (from, to) => storage.move(from, to),
  // The preview can be force-quit, but it never loses power.
  sync: async () => {},
  remove: (path) => storage.remove(path),
  list: (folder) => storage.list(folder),
  size: async (path) => (await storage.blobAt(path))?.size ?? null,
  freeBytes: async () => FREE_BYTES[useWorld.getState().disk],
  async openReader(path) {
    const blob = await storage.blobAt(path);
    if (!blob) throw new Error(`ENOENT: ${path}`);
    return blobReader(blob);
  },
  async openWriter(path) {
    const writer = await unlessFull(() => storage.openWriter(path));
    return {
      write: (bytes) => unlessFull(() => writer.write(bytes)),
      close: () => writer.close(),
    };
  },
};

export const previewSql: Sql = {
  async open(options) {
    const worker = options.path.endsWith("draft.db") ? draftStorage() : storage;
    const connection = await worker.openDatabase(options);
    return {
      query: (sql, params) => connection.query(sql, params),
      transaction: (statements) =>
        unlessFull(() => connection.transaction(statements)),
      close: () => connection.close(),
    };
  },
};

export const previewZip: Zip = {
  pack: (...args) => unlessFull(() => inZipWorker((zip) => zip.pack(...args))),
  list: (path) => inZipWorker((zip) => zip.list(path)),
  unpack: (...args) =>
    unlessFull(() => inZipWorker((zip) => zip.unpack(...args))),
};
