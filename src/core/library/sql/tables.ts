import type { SqlRow, SqlStatement, SqlValue } from "../../device/sql";
import { fold, naturalSortKey } from "../../text/folding";
import { dayOf } from "../../time/timestamps";
import { patientSearchText, unpunctuated } from "../patient-search";
import type { Image, Lesion, Patient } from "../records";

/** Every field of the record is a column. SQLite stores a flag as 0 or 1. */
type Columns<T> = {
  readonly [K in keyof T]-?: boolean extends T[K] ? "flag" : "value";
};

function table<T extends { readonly id: string }>(
  name: string,
  columns: Columns<T>,
  derived: Record<string, (record: T) => SqlValue> = {},
) {
  const fields = Object.keys(columns) as (keyof T & string)[];
  const flags = fields.filter((field) => columns[field] === "flag");
  const stored = [...fields, ...Object.keys(derived)];
  const derivations = Object.values(derived);
  const upsert = `INSERT INTO ${name} (${stored.join()})
    VALUES (${stored.map(() => "?").join()})
    ON CONFLICT (id) DO UPDATE SET ${stored
      .filter((column) => column !== "id")
      .map((column) => `${column} = excluded.${column}`)
      .join()}`;

  const toValue = (value: unknown) =>
    typeof value === "boolean" ? Number(value) : (value as SqlValue);

  return {
    fields: fields.map((field) => `${name}.${field}`).join(),

    /** `Extra` is whatever the query selects beside the fields. */
    fromRow<Extra = unknown>(row: SqlRow): T & Extra {
      const record: Record<string, unknown> = row;
      for (const flag of flags) {
        if (record[flag] !== null) record[flag] = record[flag] === 1;
      }
      return record as T & Extra;
    },

    put: (records: readonly T[] = []): SqlStatement => ({
      sql: upsert,
      runs: records.map((record) => [
        ...fields.map((field) => toValue(record[field])),
        ...derivations.map((derive) => derive(record)),
      ]),
    }),

    delete: (ids: readonly string[] = []) =>
      forEach(ids, `DELETE FROM ${name} WHERE id = ?`),
  };
}

export function forEach(values: readonly string[], sql: string): SqlStatement {
  return { sql, runs: values.map((value) => [value]) };
}

export const patients = table<Patient>(
  "patients",
  {
    id: "value",
    label: "value",
    name: "value",
    birthDate: "value",
    recordNumber: "value",
    notes: "value",
    lastLesionNumber: "value",
    createdAt: "value",
    updatedAt: "value",
  },
  {
    sortKey: ({ label }) => naturalSortKey(label),
    searchText: patientSearchText,
    foldedLabel: ({ label }) => fold(label),
    foldedRecordNumber: ({ recordNumber }) =>
      recordNumber && unpunctuated(recordNumber),
  },
);

export const lesions = table<Lesion>("lesions", {
  id: "value",
  patientId: "value",
  number: "value",
  label: "value",
  siteX: "value",
  siteY: "value",
  siteZ: "value",
  siteRegion: "value",
  siteDetail: "value",
  note: "value",
  nextCheckOn: "value",
  archived: "flag",
  createdAt: "value",
  updatedAt: "value",
});

export const images = table<Image>(
  "images",
  {
    id: "value",
    lesionId: "value",
    capturedAt: "value",
    filePath: "value",
    sha256: "value",
    byteSize: "value",
    width: "value",
    height: "value",
    zoom: "value",
    isUV: "flag",
    dermatoscope: "flag",
    polarized: "flag",
    exposureBias: "value",
    whiteBalanceKelvin: "value",
    tint: "value",
    focusPosition: "value",
    focusByHand: "flag",
    ringX: "value",
    ringY: "value",
    exported: "flag",
    updatedAt: "value",
  },
  {
    capturedOn: ({ capturedAt }) => dayOf(capturedAt),
    capturedMs: ({ capturedAt }) => Date.parse(capturedAt),
  },
);
