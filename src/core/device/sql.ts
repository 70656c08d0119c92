import type { Path } from "./files";

export type SqlValue = string | number | null;
export type SqlRow = Record<string, SqlValue>;

export interface SqlStatement {
  readonly sql: string;
  /** It runs once for each list of parameters, or just once when absent. */
  readonly runs?: readonly (readonly SqlValue[])[];
}

/** Calls run one at a time, in order. Errors carry SQLite's own message. */
export interface SqlConnection {
  query(sql: string, params?: readonly SqlValue[]): Promise<SqlRow[]>;
  /** Commits all of the statements or none. */
  transaction(statements: readonly SqlStatement[]): Promise<void>;
  close(): Promise<void>;
}

export interface SqlOpenOptions {
  readonly path: Path;
  /** The raw 256-bit key. */
  readonly keyHex: string;
  /** Run after the key is set, each time the file is opened. */
  readonly pragmas: readonly string[];
}

export interface Sql {
  /** Opens an SQLCipher 4 file, making it and its folder if need be. */
  open(options: SqlOpenOptions): Promise<SqlConnection>;
}
