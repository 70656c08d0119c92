import type { Crypto } from "../device/crypto";
import type { Files, Path } from "../device/files";

/** The only place where plaintext may touch the disk. Its maker removes it. */
export function newScratchFolder(crypto: Crypto): Path {
  return `scratch/${crypto.randomUuid()}`;
}

export function emptyScratch(files: Files): Promise<void> {
  return files.remove("scratch");
}
