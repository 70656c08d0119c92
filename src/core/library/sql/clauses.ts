import type { SqlValue } from "../../device/sql";
import type { ImageFilter, Page, PatientFilter } from "../library-store";
import { patientSearchTerms } from "../patient-search";

/** A test with one parameter. It is left out when that is undefined. */
type Condition = readonly [sql: string, param: SqlValue | undefined];

const IDS = "(SELECT value FROM json_each(?))";

function allOf(conditions: readonly Condition[]) {
  const tests = ["TRUE"];
  const params: SqlValue[] = [];
  for (const [sql, param] of conditions) {
    if (param === undefined) continue;
    tests.push(sql);
    params.push(param);
  }
  return { where: `WHERE ${tests.join(" AND ")}`, params };
}

export function patientsMatching({ search = "", dueBy }: PatientFilter) {
  return allOf([
    ...patientSearchTerms(search).map((term): Condition => [
      "instr(searchText, ?) > 0",
      term,
    ]),
    [
      "id IN (SELECT patientId FROM lesions WHERE archived = 0 AND nextCheckOn <= ?)",
      dueBy,
    ],
  ]);
}

export function imagesMatching(filter: ImageFilter) {
  return allOf([
    [`images.id IN ${IDS}`, filter.ids && JSON.stringify(filter.ids)],
    [
      "lesionId IN (SELECT id FROM lesions WHERE patientId = ?)",
      filter.patientId,
    ],
    ["lesionId = ?", filter.lesionId],
    ["capturedOn >= ?", filter.fromDay],
    ["capturedOn <= ?", filter.toDay],
    ["isUV = ?", filter.isUV === undefined ? undefined : Number(filter.isUV)],
  ]);
}

export function recordsMatching(
  patientIds?: readonly string[],
  imageIds?: readonly string[],
) {
  const owners = patientIds && JSON.stringify(patientIds);
  return {
    patients: allOf([[`id IN ${IDS}`, owners]]),
    lesions: allOf([[`patientId IN ${IDS}`, owners]]),
    images: allOf([
      [
        `lesionId IN (SELECT id FROM lesions WHERE patientId IN ${IDS})`,
        owners,
      ],
      [`id IN ${IDS}`, imageIds && JSON.stringify(imageIds)],
    ]),
  };
}

export const LATEST_FIRST =
  "ORDER BY capturedOn DESC, capturedMs DESC, images.id DESC";

export const PAGED = "LIMIT ? OFFSET ?";

export function pageParams(page: Page | undefined): SqlValue[] {
  return page ? [page.limit, page.offset] : [-1, 0];
}
