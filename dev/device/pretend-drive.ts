import type { PickedFolder } from "../../src/core/device/picker";
import { blobReader } from "./blob-reader";
import { download } from "./download";

const files = new Map<string, Blob[]>();

function create(name: string, parts: Blob[]) {
  if (files.has(name)) throw new Error(`EEXIST: ${name}`);
  files.set(name, parts);
}

function contentOf(name: string): Blob {
  const parts = files.get(name);
  if (!parts) throw new Error(`ENOENT: ${name}`);
  return new Blob(parts, { type: "application/octet-stream" });
}

/** A drive in the page's memory. A file arrives as a download when it is renamed. */
export const pretendDrive: PickedFolder = {
  name: "USB drive",
  freeBytes: async () => 2e9,
  list: async () => [...files.keys()],
  async openWriter(name) {
    const parts: Blob[] = [];
    create(name, parts);
    return {
      write: async (bytes) => void parts.push(new Blob([bytes as BlobPart])),
      close: async () => {},
    };
  },
  openReader: async (name) => blobReader(contentOf(name)),
  async rename(from, to) {
    const content = contentOf(from);
    // The download takes the bytes, and the drive keeps only the name.
    create(to, []);
    files.delete(from);
    download(content, to);
  },
  remove: async (name) => void files.delete(name),
  release: async () => {},
};
