/**
 * A place in the app's protected storage, which no backup includes. `data`
 * lasts. `scratch` is for passing plaintext, and is what can be shared.
 */
export type Path = "scratch" | `${"data" | "scratch"}/${string}`;

export interface ByteReader {
  /** The next `count` bytes; fewer only at the end of the file. */
  read(count: number): Promise<Uint8Array>;
  close(): Promise<void>;
}

export interface ByteWriter {
  write(bytes: Uint8Array): Promise<void>;
  /** Syncs the file and closes it. */
  close(): Promise<void>;
}

/**
 * Calls that make a file replace any that is there, and make its folders. On a
 * full disk they fail with a message that holds "ENOSPC".
 */
export interface Files {
  /** Null when there is no such file. */
  read(path: Path): Promise<Uint8Array | null>;
  /** Writes the parts one after the other. A power cut can undo it until `sync`. */
  write(path: Path, parts: readonly Uint8Array[]): Promise<void>;
  /** Renames a file or folder within its root. A power cut can undo it until `sync`. */
  move(from: Path, to: Path): Promise<void>;
  /** Makes what was done at these paths (a write, a move or a removal) outlast a power cut. */
  sync(paths: readonly Path[]): Promise<void>;
  /** Removes a file, or a folder with all it holds. It need not exist. */
  remove(path: Path): Promise<void>;
  /** The names in a folder; none when there is no such folder. */
  list(folder: Path): Promise<string[]>;
  /** Null when there is no such file. */
  size(path: Path): Promise<number | null>;
  freeBytes(): Promise<number>;
  openReader(path: Path): Promise<ByteReader>;
  openWriter(path: Path): Promise<ByteWriter>;
}
