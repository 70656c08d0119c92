import type { ByteReader, ByteWriter } from "./files";

/** A file of the user's, read where it lies and never changed. */
export interface PickedFile {
  readonly name: string;
  /** Null when its provider doesn't say. */
  readonly size: number | null;
  /** Each reader starts at the beginning. */
  openReader(): Promise<ByteReader>;
  release(): Promise<void>;
}

/** A folder or drive of the user's. */
export interface PickedFolder {
  readonly name: string;
  /** Null when its provider doesn't say. */
  freeBytes(): Promise<number | null>;
  list(): Promise<string[]>;
  /** Makes a new file, and fails if the name is taken. */
  openWriter(name: string): Promise<ByteWriter>;
  openReader(name: string): Promise<ByteReader>;
  /** Fails if the new name is taken. */
  rename(from: string, to: string): Promise<void>;
  remove(name: string): Promise<void>;
  release(): Promise<void>;
}

/** Each call gives null when the user picks nothing. */
export interface Picker {
  pickFile(): Promise<PickedFile | null>;
  pickFolder(): Promise<PickedFolder | null>;
}
