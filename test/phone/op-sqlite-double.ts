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
        async execute(sql, params) {
          if (sql === "PRAGMA cipher_status")
            return { rows: [{ cipher_status: cipherStatus }] };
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
