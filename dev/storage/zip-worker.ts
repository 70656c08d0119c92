import { expose } from "comlink";
import { createFflateZip } from "../device/fflate-zip";
import { blobAt, list, openForWriting, write } from "./opfs";

/** Faster than by way of a Blob, but it locks the file. Nothing else uses a ZIP's. */
async function read(path: string) {
  if (!(await blobAt(path))) return null;
  const file = await openForWriting(path);
  try {
    const bytes = new Uint8Array(file.getSize());
    file.read(bytes);
    return bytes;
  } finally {
    file.close();
  }
}

expose(createFflateZip({ list, read, write }));
