import type { Device } from "../../device/device";
import type { LibraryPaths } from "../library-paths";
import type { LooseFiles } from "./loose-files";
import type { Sealer } from "./sealing";

/** What each user of a library's sealed files needs. */
export interface FileArea {
  readonly device: Device;
  readonly paths: LibraryPaths;
  readonly sealer: Sealer;
  readonly loose: LooseFiles;
}

/** Spread over 256 folders, which keeps each one quick to search. */
export function newFilePath({ crypto, encoding }: Device): string {
  const name = encoding.toHex(crypto.randomBytes(16));
  return `${name.slice(0, 2)}/${name.slice(2)}`;
}
