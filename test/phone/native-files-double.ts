import type { ByteReader, ByteWriter } from "../../src/core/device/files";
import { createAppStorage } from "../../src/phone/storage/app-storage";
import { OPEN_GATE } from "../../src/phone/storage/storage-gate";
import { createMemoryDisk } from "../memory-disk";

export const FOLDERS = {
  data: "/app/no_backup/data",
  scratch: "/app/Application Support/scratch",
};

export const inputFileOn = (reader: ByteReader) => ({
  read: async (count) => (await reader.read(count)).buffer,
  close: reader.close,
});

export function outputFileOn(writer: ByteWriter) {
  let pending = 0;
  return {
    close: writer.close,
    async write(buffer) {
      if (pending++ > 0) throw new Error("Two writes at once");
      await writer.write(new Uint8Array(buffer));
      pending--;
    },
  };
}

/** The app's storage, on a double of the module's files. Like them, it takes whole buffers. */
export function createStorageDouble(
  gate = OPEN_GATE,
  disk = createMemoryDisk(),
) {
  const { files } = disk;
  const native = {
    prepareFolders: jest.fn(async () => FOLDERS),
    read: async (path) => (await files.read(path))?.buffer,
    write: (path, buffer) => files.write(path, [new Uint8Array(buffer)]),
    move: files.move,
    sync: jest.fn(files.sync),
    remove: files.remove,
    makeFolder: async () => {},
    list: jest.fn(files.list),
    fileSize: async (path) => (await files.size(path)) ?? undefined,
    freeBytes: files.freeBytes,
    openInput: async (path) => inputFileOn(await files.openReader(path)),
    openOutput: async (path) => outputFileOn(await files.openWriter(path)),
  };
  return { disk, native, storage: createAppStorage(native, gate) };
}
