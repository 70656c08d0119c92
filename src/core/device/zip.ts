import type { Path } from "./files";

export interface ZipEntry {
  readonly name: string;
  /** Unpacked, as the ZIP declares it. */
  readonly size: number;
}

export interface Zip {
  /** Packs what a folder holds, uncompressed, into a ZIP that doesn't exist yet. */
  pack(folder: Path, zip: Path): Promise<void>;
  /** The files in a ZIP, without its folder entries. */
  list(zip: Path): Promise<ZipEntry[]>;
  /** Unpacks these entries under their names, and fails on one that leaves the folder. */
  unpack(zip: Path, folder: Path, names: readonly string[]): Promise<void>;
}
