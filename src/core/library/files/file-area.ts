import type { Device } from "../../device/device";
import { filePathFor, type LibraryPaths } from "../library-paths";
import type { LooseFiles } from "./loose-files";
import type { Sealer } from "./sealing";

/** What each user of a library's sealed files needs. */
export interface FileArea {
  readonly device: Device;
  readonly paths: LibraryPaths;
  readonly sealer: Sealer;
  readonly loose: LooseFiles;
}

export function newFilePath({ crypto, encoding }: Device): string {
  return filePathFor(encoding.toHex(crypto.randomBytes(16)));
}
