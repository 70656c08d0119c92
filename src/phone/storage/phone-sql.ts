import type * as OpSqlite from "@op-engineering/op-sqlite";
import { Mutex } from "async-mutex";
import type {
  Sql,
  SqlConnection,
  SqlOpenOptions,
  SqlRow,
  SqlStatement,
} from "../../core/device/sql";
import { folderOf, type AppStorage } from "./app-storage";

type Sqlite = Pick<typeof OpSqlite, "isSQLCipher" | "open">;
type Database = OpSqlite.DB;

const UNENCRYPTED = "The database would not be encrypted";

function cipherWorks(database: Database): boolean {
  // It reads nothing from the disk, so it needn't leave the JavaScript thread.
  const { rows } = database.executeSync("PRAGMA cipher_status");
  return Number(rows[0]?.cipher_status) === 1;
}

/**
 * SQLCipher reads a page that fails its authentication as zeros. That call may
 * even succeed, with a long value cut short, and later ones say "out of memory".
 */
function requireUndamaged(database: Database) {
  if (!cipherWorks(database))
    throw new Error("database disk image is malformed");
}

/** op-sqlite writes plaintext, and says nothing, if built without SQLCipher or given no key. */
async function connect(
  sqlite: Sqlite,
  file: string,
  { keyHex, pragmas }: SqlOpenOptions,
): Promise<Database> {
  if (!sqlite.isSQLCipher() || !/^[0-9a-f]{64}$/i.test(keyHex)) {
    throw new Error(UNENCRYPTED);
  }
  const location = folderOf(file);
  // op-sqlite makes the folder.
  const database = sqlite.open({
    location,
    name: file.slice(location.length + 1),
    encryptionKey: `x'${keyHex}'`,
  });
  try {
    if (!cipherWorks(database)) throw new Error(UNENCRYPTED);
    for (const pragma of pragmas) await database.execute(pragma);
    return database;
  } catch (error) {
    database.close();
    throw error;
  }
}

/**
 * op-sqlite's own transactions commit on the JavaScript thread, and report a
 * full disk as a failed rollback.
 */
async function commit(database: Database, statements: readonly SqlStatement[]) {
  await database.execute("BEGIN IMMEDIATE");
  try {
    // One at a time: after an error that ends the transaction, a statement
    // that was already on its way would commit by itself.
    for (const { sql, runs = [[]] } of statements) {
      for (const params of runs) await database.execute(sql, [...params]);
    }
    requireUndamaged(database);
    await database.execute("COMMIT");
  } catch (error) {
    // It fails only where SQLite has rolled back already.
    await database.execute("ROLLBACK").catch(() => {});
    throw error;
  }
}

async function openConnection(
  sqlite: Sqlite,
  { gate, reach }: AppStorage,
  options: SqlOpenOptions,
): Promise<SqlConnection> {
  const turns = new Mutex();
  let database: Database | null = null;
  let closed = false;

  function release() {
    database?.close();
    database = null;
  }

  function inTurn<T>(work: (database: Database) => Promise<T>): Promise<T> {
    return turns.runExclusive(() =>
      reach(async (locate) => {
        if (closed) throw new Error("The database is closed");
        const open = (database ??= await connect(
          sqlite,
          locate(options.path),
          options,
        ));
        return work(open).finally(() => requireUndamaged(open));
      }),
    );
  }

  await inTurn(async () => {});
  const stopListening = gate.onShut(release);

  return {
    query: (sql, params = []) =>
      inTurn(
        async (open) => (await open.execute(sql, [...params])).rows as SqlRow[],
      ),

    transaction: (statements) => inTurn((open) => commit(open, statements)),

    close: () =>
      turns.runExclusive(() => {
        closed = true;
        stopListening();
        release();
      }),
  };
}

export function createPhoneSql(sqlite: Sqlite, storage: AppStorage): Sql {
  return { open: (options) => openConnection(sqlite, storage, options) };
}
