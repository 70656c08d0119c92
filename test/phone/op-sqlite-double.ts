import { createWasmSql } from "../../dev/storage/wasm-sql";
import type { MemoryDisk } from "../memory-disk";

/** op-sqlite's calls, on real encrypted SQLite. */
export function createOpSqliteDouble(
  disk: MemoryDisk,
  { isSQLCipher = true, cipherStatus = "1" } = {},
) {
  const engine = createWasmSql(globalThis.sqlite3, disk.openFile);
  const sqlite = {
    openCount: 0,
    /** "0" with no key, and once a page has failed its authentication. */
    cipherStatus,
    isSQLCipher: () => isSQLCipher,

    open({ location, name, encryptionKey }) {
      const [, keyHex] = /^x'([0-9a-f]{64})'$/.exec(encryptionKey);
      const connection = engine.open({
        path: `${location}/${name}`,
        keyHex,
        pragmas: [],
      });
      sqlite.openCount++;
      return {
        executeSync: () => ({ rows: [{ cipher_status: sqlite.cipherStatus }] }),
        async execute(sql, params) {
          return { rows: await (await connection).query(sql, params) };
        },
        close() {
          sqlite.openCount--;
          void connection.then(({ close }) => close());
        },
      };
    },
  };
  return sqlite;
}
