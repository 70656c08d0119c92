import type { Database, Sqlite3Static } from "@evolu/sqlite-wasm";
import type { Path } from "../../src/core/device/files";
import type {
  Sql,
  SqlRow,
  SqlStatement,
  SqlValue,
} from "../../src/core/device/sql";
import { journalOf } from "../../src/core/library/library-paths";
import { installFileVfs, type OpenFile } from "./file-vfs";

/** Missing from the package's types. */
interface CipherApi {
  sqlite3mc_vfs_create(name: string, makeDefault: number): number;
}

function run(database: Database, { sql, runs }: SqlStatement) {
  if (!runs) return void database.exec(sql);
  const statement = database.prepare(sql);
  try {
    for (const params of runs) statement.bind(params).stepReset();
  } finally {
    statement.finalize();
  }
}

/** `selectObjects` would decode each column's name again for every row. */
function select(
  database: Database,
  sql: string,
  params: readonly SqlValue[] = [],
) {
  const statement = database.prepare(sql);
  try {
    if (params.length > 0) statement.bind(params);
    const rows: SqlRow[] = [];
    let names: string[] | undefined;
    while (statement.step()) {
      const row: Record<string, unknown> = {};
      names ??= statement.getColumnNames();
      names.forEach((name, column) => (row[name] = statement.get(column)));
      rows.push(row as SqlRow);
    }
    return rows;
  } finally {
    statement.finalize();
  }
}

/** Real SQLite in WebAssembly, writing SQLCipher 4 files. The tests use it too. */
export function createWasmSql(
  sqlite3: Sqlite3Static,
  openFile: (path: Path) => Promise<OpenFile>,
): Sql {
  const files = new Map<string, OpenFile>();
  const vfs = installFileVfs(sqlite3, files);
  (sqlite3.capi as unknown as CipherApi).sqlite3mc_vfs_create(vfs, 0);

  return {
    async open({ path, keyHex, pragmas }) {
      const paths = [path, journalOf(path)];
      for (const each of paths) files.set(each, await openFile(each));
      const database = new sqlite3.oo1.DB(path, "c", `multipleciphers-${vfs}`);

      async function close() {
        if (!database.isOpen()) return;
        database.close();
        for (const each of paths) {
          files.get(each)?.close();
          files.delete(each);
        }
      }

      try {
        // This build would take SQLCipher's x'…' form for a passphrase.
        database.exec(
          `PRAGMA cipher = 'sqlcipher'; PRAGMA legacy = 4; PRAGMA key = 'raw:${keyHex}'`,
        );
        for (const pragma of pragmas) database.exec(pragma);
      } catch (error) {
        await close();
        throw error;
      }

      return {
        close,
        query: async (sql, params) => select(database, sql, params),
        async transaction(statements) {
          database.exec("BEGIN IMMEDIATE");
          try {
            for (const statement of statements) run(database, statement);
            database.exec("COMMIT");
          } catch (error) {
            // After some errors SQLite has rolled back already; this call says so without throwing.
            sqlite3.capi.sqlite3_exec(database, "ROLLBACK", 0, 0, 0);
            throw error;
          }
        },
      };
    },
  };
}
