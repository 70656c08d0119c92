import type { SqlConnection } from "../../device/sql";
import { SCHEMA_1 } from "./schema-1";

/** Append only: a released migration never changes. */
const MIGRATIONS: readonly (readonly string[])[] = [SCHEMA_1];

export class NewerDatabaseError extends Error {}

export async function schemaVersion(
  connection: SqlConnection,
): Promise<number> {
  const [row] = await connection.query("PRAGMA user_version");
  return Number(row?.user_version);
}

export async function migrate(
  connection: SqlConnection,
  migrations = MIGRATIONS,
): Promise<void> {
  const version = await schemaVersion(connection);
  if (version > migrations.length) {
    throw new NewerDatabaseError(`The database has version ${version}`);
  }
  for (const [index, migration] of migrations.entries()) {
    if (index < version) continue;
    await connection.transaction(
      [...migration, `PRAGMA user_version = ${index + 1}`].map((sql) => ({
        sql,
      })),
    );
  }
}
