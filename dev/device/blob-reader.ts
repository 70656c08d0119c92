import type { ByteReader } from "../../src/core/device/files";

export function blobReader(blob: Blob): ByteReader {
  let offset = 0;
  return {
    async read(count) {
      offset += count;
      return new Uint8Array(
        await blob.slice(offset - count, offset).arrayBuffer(),
      );
    },
    close: async () => {},
  };
}
