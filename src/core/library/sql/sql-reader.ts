import type { SqlConnection, SqlValue } from "../../device/sql";
import { fold } from "../../text/folding";
import type {
  DayCount,
  FiledImage,
  LesionSummary,
  LibraryReader,
  LibraryTotals,
  PatientSummary,
} from "../library-store";
import { unpunctuated } from "../patient-search";
import { DEFAULT_SETTINGS } from "../settings";
import {
  imagesMatching,
  LATEST_FIRST,
  PAGED,
  pageParams,
  patientsMatching,
  recordsMatching,
} from "./clauses";
import { images, lesions, patients } from "./tables";

const OF_PATIENT = `FROM lesions JOIN images ON lesionId = lesions.id
  WHERE patientId = patients.id`;

const PATIENT_SUMMARIES = `SELECT ${patients.fields},
  (SELECT count(*) FROM lesions WHERE patientId = patients.id) AS lesionCount,
  (SELECT count(*) ${OF_PATIENT}) AS imageCount,
  (SELECT capturedAt FROM images WHERE rowid =
    (SELECT images.rowid ${OF_PATIENT} ${LATEST_FIRST} LIMIT 1)) AS lastCapturedAt,
  (SELECT min(nextCheckOn) FROM lesions
    WHERE patientId = patients.id AND NOT archived) AS nextCheckOn
  FROM patients`;

const LESION_SUMMARIES = `SELECT ${lesions.fields},
  (SELECT count(*) FROM images WHERE lesionId = lesions.id) AS imageCount,
  (SELECT json_object('id', id, 'filePath', filePath, 'capturedAt', capturedAt)
    FROM images WHERE lesionId = lesions.id ${LATEST_FIRST} LIMIT 1) AS latest
  FROM lesions`;

const TOTALS = `SELECT
  (SELECT count(*) FROM patients) AS patients,
  (SELECT count(*) FROM lesions) AS lesions,
  total(images) AS images,
  total(bytes) AS imageBytes,
  total(unexported) AS unexportedImages
  FROM dayTallies`;

export function createSqlReader(connection: SqlConnection): LibraryReader {
  const select = async <T>(sql: string, params?: readonly SqlValue[]) =>
    (await connection.query(sql, params)) as T[];

  const aggregate = async <T>(sql: string, params?: readonly SqlValue[]) =>
    (await connection.query(sql, params))[0] as T;

  return {
    async getSettings() {
      const rows = await select<{ name: string; json: string }>(
        "SELECT name, json FROM settings",
      );
      return {
        ...DEFAULT_SETTINGS,
        ...Object.fromEntries(
          rows.map((row) => [row.name, JSON.parse(row.json)]),
        ),
      };
    },

    getTotals: () => aggregate<LibraryTotals>(TOTALS),

    async getPatient(id) {
      const [row] = await connection.query(
        `${PATIENT_SUMMARIES} WHERE id = ?`,
        [id],
      );
      return row ? patients.fromRow<PatientSummary>(row) : null;
    },

    async listPatients(filter, page) {
      const { where, params } = patientsMatching(filter);
      const rows = await connection.query(
        `${PATIENT_SUMMARIES} WHERE rowid IN
          (SELECT rowid FROM patients ${where} ORDER BY sortKey, id ${PAGED})
          ORDER BY sortKey, id`,
        [...params, ...pageParams(page)],
      );
      return rows.map(patients.fromRow<PatientSummary>);
    },

    async countPatients(filter) {
      const { where, params } = patientsMatching(filter);
      const { count } = await aggregate<{ count: number }>(
        `SELECT count(*) AS count FROM patients ${where}`,
        params,
      );
      return count;
    },

    async findNamesakes(label, recordNumber) {
      const rows = await connection.query(
        `SELECT ${patients.fields} FROM patients
          WHERE foldedLabel = ? OR foldedRecordNumber = ? ORDER BY sortKey, id`,
        [fold(label), recordNumber && unpunctuated(recordNumber)],
      );
      return rows.map(patients.fromRow);
    },

    async getLesion(id) {
      const [row] = await connection.query(
        `SELECT ${lesions.fields} FROM lesions WHERE id = ?`,
        [id],
      );
      return row ? lesions.fromRow(row) : null;
    },

    async listLesions(patientId) {
      const rows = await connection.query(
        `${LESION_SUMMARIES} WHERE patientId = ? ORDER BY number`,
        [patientId],
      );
      return rows.map((row) => ({
        ...lesions.fromRow<LesionSummary>(row),
        latest: JSON.parse(String(row.latest)),
      }));
    },

    async listImages(filter, page) {
      const { where, params } = imagesMatching(filter);
      // The page is cut from an index alone, so that skipped rows are never joined.
      const rows = await connection.query(
        `SELECT ${images.fields}, lesions.label AS lesionLabel,
            number AS lesionNumber, patientId, patients.label AS patientLabel
          FROM images
          CROSS JOIN lesions ON lesions.id = lesionId
          CROSS JOIN patients ON patients.id = patientId
          WHERE images.rowid IN
            (SELECT rowid FROM images ${where} ${LATEST_FIRST} ${PAGED})
          ${LATEST_FIRST}`,
        [...params, ...pageParams(page)],
      );
      return rows.map(images.fromRow<FiledImage>);
    },

    async listImageIds(filter) {
      const { where, params } = imagesMatching(filter);
      const rows = await select<{ id: string }>(
        `SELECT id FROM images ${where} ${LATEST_FIRST}`,
        params,
      );
      return rows.map(({ id }) => id);
    },

    countImagesByDay(filter) {
      const { where, params } = imagesMatching(filter);
      const tallied =
        (filter.ids ?? filter.patientId ?? filter.lesionId) === undefined;
      const counts = tallied
        ? "sum(images) AS count FROM dayTallies"
        : "count(*) AS count FROM images";
      return select<DayCount>(
        `SELECT capturedOn AS day, ${counts} ${where}
          GROUP BY capturedOn ORDER BY capturedOn DESC`,
        params,
      );
    },

    async readRecords(patientIds, imageIds) {
      const chosen = recordsMatching(patientIds, imageIds);
      const read = (name: keyof typeof chosen, fields: string) =>
        connection.query(
          `SELECT ${fields} FROM ${name} ${chosen[name].where} ORDER BY 1`,
          chosen[name].params,
        );
      const [patientRows, lesionRows, imageRows] = await Promise.all([
        read("patients", patients.fields),
        read("lesions", lesions.fields),
        read("images", images.fields),
      ]);
      return {
        patients: patientRows.map(patients.fromRow),
        lesions: lesionRows.map(lesions.fromRow),
        images: imageRows.map(images.fromRow),
      };
    },
  };
}
