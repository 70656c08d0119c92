import type { Records } from "../../../core/library/library-store";
import type { Patient } from "../../../core/library/records";
import { fold } from "../../../core/text/folding";
import { countOf } from "../../../core/text/quantities";
import {
  byId,
  countsOf,
  isNewer,
  ownersIn,
  sumOf,
  surplusOf,
  type Counts,
  type Surplus,
} from "./catalogue";
import { findingOf, formatMoment, listCounts, type Finding } from "./findings";
import type { Manifest } from "./manifest";
import { mergeCharts, type MergedCharts } from "./merge-charts";

export interface ImportPreview {
  readonly inFile: Counts;
  /** What the file has that the library doesn't. */
  readonly gained: Surplus;
  /** What to know before merging. */
  readonly findings: readonly Finding[];
  /** What Replace would take away; null when the library is empty. */
  readonly replaceWarning: string | null;
}

const nameOf = ({ label, name }: Patient) =>
  name ? `${label} (${name})` : label;

function changesOfPatient(
  local: Records,
  file: Manifest,
  merged: MergedCharts,
) {
  const before = ownersIn(local);
  const after = ownersIn({
    patients: [...local.patients, ...merged.patients],
    lesions: [...local.lesions, ...merged.lesions],
  });
  function describe(fromLesionId: string, toLesionId: string, detail = "") {
    const { patient: from, lesion } = before(fromLesionId);
    const { patient: to } = after(toLesionId);
    return from.id === to.id
      ? []
      : [`${lesion.label}${detail}: from ${nameOf(from)} to ${nameOf(to)}`];
  }

  const listed = byId(file.images);
  const images: string[] = [];
  for (const own of local.images) {
    const image = listed.get(own.id);
    if (image && image.lesionId !== own.lesionId && isNewer(image, own)) {
      const detail = ` · ${formatMoment(own.capturedAt)}`;
      images.push(...describe(own.lesionId, image.lesionId, detail));
    }
  }
  const lesions = local.lesions.flatMap(({ id }) => describe(id, id));
  return { lesions, images };
}

/** Leaves out the patients who share a label already, as the user chose that. */
function sharedLabels(local: Records, merged: MergedCharts): string[] {
  const own = byId(local.patients);
  const bearers = new Map<string, Patient[]>();
  for (const patient of byId([
    ...local.patients,
    ...merged.patients,
  ]).values()) {
    const label = fold(patient.label);
    const others = bearers.get(label);
    if (others) others.push(patient);
    else bearers.set(label, [patient]);
  }
  return [...bearers].flatMap(([label, patients]) => {
    const newcomer =
      patients.length > 1 &&
      patients.find(({ id }) => fold(own.get(id)?.label ?? "") !== label);
    return newcomer
      ? [`${newcomer.label}: ${countOf(patients.length, "different patient")}`]
      : [];
  });
}

function replaceWarning(local: Records, file: Manifest): string {
  const own = byId(local.images);
  // Another photo under the same id is no copy of the one that is here.
  const images = file.images.filter(
    ({ id, sha256 }) => own.get(id)?.sha256 === sha256,
  );
  const { extra, newer } = surplusOf(local, { ...file, images });
  const losses = [
    sumOf(extra) > 0 &&
      `This deletes ${listCounts(extra)} that the export doesn't hold.`,
    sumOf(newer) > 0 &&
      `Later changes to ${listCounts(newer)} on this phone will be lost.`,
  ].filter(Boolean);
  return losses.length > 0
    ? `${losses.join(" ")} It can't be undone.`
    : "The export holds every record that is on this phone, so none will be deleted.";
}

export function previewImport(local: Records, file: Manifest): ImportPreview {
  const merged = mergeCharts(local, file);
  const moves = changesOfPatient(local, file, merged);
  return {
    inFile: countsOf(file),
    gained: surplusOf(file, local),
    findings: [
      ...findingOf(
        "warning",
        [
          "lesion would change patient, with its images",
          "lesions would change patient, with their images",
        ],
        moves.lesions,
      ),
      ...findingOf(
        "warning",
        ["image would change patient", "images would change patient"],
        moves.images,
      ),
      ...findingOf(
        "warning",
        ["label would be shared", "labels would be shared"],
        sharedLabels(local, merged),
      ),
    ],
    replaceWarning:
      local.patients.length > 0 ? replaceWarning(local, file) : null,
  };
}
