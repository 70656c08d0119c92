import loadSqlite from "@evolu/sqlite-wasm";
import { expose, proxy, transfer } from "comlink";
import type { Path } from "../../src/core/device/files";
import type { SqlOpenOptions } from "../../src/core/device/sql";
import {
  blobAt,
  list,
  move,
  openEmptied,
  openForWriting,
  read,
  remove,
  write,
} from "./opfs";
import { createWasmSql } from "./wasm-sql";

// A phone runs one copy of the app. A second tab waits here for the first to close.
const soleCopy = new Promise<void>((granted) => {
  void navigator.locks.request("storage", () => new Promise(() => granted()));
});

const databaseFiles = new Map<Path, FileSystemSyncAccessHandle>();

const sql = loadSqlite().then((sqlite3) =>
  createWasmSql(sqlite3, async (path) => {
    const file = await openForWriting(path);
    databaseFiles.set(path, file);
    return file;
  }),
);

const storage = {
  ready: () => soleCopy,
  blobAt,
  list,
  move,
  remove,
  write,

  async read(path: Path) {
    const bytes = await read(path);
    return bytes && transfer(bytes, [bytes.buffer]);
  },

  async openWriter(path: Path) {
    const file = await openEmptied(path);
    return proxy({
      write: (bytes: Uint8Array) => void file.write(bytes),
      close: () => file.close(),
    });
  },

  openDatabase: async (options: SqlOpenOptions) =>
    proxy(await (await sql).open(options)),

  damageDatabase() {
    const [, file] =
      [...databaseFiles].findLast(([path]) => path.endsWith("library.db")) ??
      [];
    file?.write(new Uint8Array(64), { at: 100 });
  },

  closeDatabases() {
    for (const file of databaseFiles.values()) file.close();
  },
};

export type Storage = typeof storage;

expose(storage);
