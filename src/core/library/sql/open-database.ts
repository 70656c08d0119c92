import type { Path } from "../../device/files";
import type { Sql, SqlConnection } from "../../device/sql";
import { messageOf } from "../../errors";

// The rollback journal stays, as WAL's shared memory is cut off when an iPhone locks.
const PRAGMAS = [
  "PRAGMA foreign_keys = ON",
  "PRAGMA synchronous = EXTRA",
  "PRAGMA fullfsync = ON",
  "PRAGMA secure_delete = ON",
  "PRAGMA temp_store = MEMORY",
  "PRAGMA cache_size = -32000",
];

export class DamagedDatabaseError extends Error {}

export function isDatabaseDamage(error: unknown): boolean {
  return (
    error instanceof DamagedDatabaseError ||
    /malformed|not a database/i.test(messageOf(error))
  );
}

export function openDatabase(
  sql: Sql,
  path: Path,
  keyHex: string,
): Promise<SqlConnection> {
  return sql.open({ path, keyHex, pragmas: PRAGMAS });
}
