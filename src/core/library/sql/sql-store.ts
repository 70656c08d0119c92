import type { SqlConnection, SqlStatement } from "../../device/sql";
import type { Changes, LibraryStore, LooseFile } from "../library-store";
import { createSqlReader } from "./sql-reader";
import { forEach, images, lesions, patients } from "./tables";

function statementsFor(changes: Changes): SqlStatement[] {
  return [
    images.delete(changes.deleteImages),
    lesions.delete(changes.deleteLesions),
    patients.delete(changes.deletePatients),
    patients.put(changes.patients),
    // SQLite checks uniqueness row by row, so lesions let go of their numbers
    // before any of them takes a new one.
    forEach(
      (changes.lesions ?? []).map(({ id }) => id),
      "UPDATE lesions SET number = -rowid WHERE id = ?",
    ),
    lesions.put(changes.lesions),
    images.put(changes.images),
    forEach(
      changes.markExported ?? [],
      "UPDATE images SET exported = 1 WHERE id = ? AND NOT exported",
    ),
    {
      sql: "INSERT OR REPLACE INTO settings VALUES (?, ?)",
      runs: Object.entries(changes.settings ?? {}).map(([name, value]) => [
        name,
        JSON.stringify(value),
      ]),
    },
  ];
}

export function createSqlStore(connection: SqlConnection): LibraryStore {
  async function run(...statements: SqlStatement[]) {
    const needed = statements.filter(({ runs }) => runs?.length !== 0);
    if (needed.length > 0) await connection.transaction(needed);
  }

  return {
    ...createSqlReader(connection),

    commit: (changes) => run(...statementsFor(changes)),

    noteLooseFiles: (files) =>
      run({
        sql: "INSERT OR IGNORE INTO looseFiles VALUES (?, ?)",
        runs: files.map(({ filePath, cause }) => [filePath, cause]),
      }),

    forgetLooseFiles: (filePaths) =>
      run(forEach(filePaths, "DELETE FROM looseFiles WHERE filePath = ?")),

    async listLooseFiles() {
      const rows = await connection.query(
        "SELECT filePath, cause FROM looseFiles ORDER BY filePath",
      );
      return rows.map(
        ({ filePath, cause }) => ({ filePath, cause }) as LooseFile,
      );
    },
  };
}
