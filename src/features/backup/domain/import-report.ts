import type { Records } from "../../../core/library/library-store";
import { countOf } from "../../../core/text/quantities";
import { byId, countsOf, ownersIn, sumOf, surplusOf } from "./catalogue";
import { findingOf, imageNamer, listCounts, type Finding } from "./findings";
import type { ListedImage, Manifest } from "./manifest";
import type { ImportMode, ImportPlan } from "./plan-import";

export interface Skip {
  readonly image: ListedImage;
  /** "clash" is a sound photo under an id that another photo has in the library. */
  readonly reason: "missing" | "damaged" | "clash";
}

export interface ImportReport {
  readonly title: string;
  readonly summary: string;
  readonly skipped: number;
  readonly findings: readonly Finding[];
}

const REASONS: Record<Skip["reason"], string> = {
  missing: "missing from the file",
  damaged: "damaged in the file",
  clash: "not the photo that this phone has",
};

export function describeSkips(
  file: Manifest,
  skips: readonly Skip[],
  isHeld: (id: string) => boolean = () => false,
): string[] {
  const nameOf = imageNamer(file);
  return skips.map(({ image, reason }) => {
    const kept = isHeld(image.id) ? "; this phone's copy was kept" : "";
    return `${nameOf(image)}: ${REASONS[reason]}${kept}`;
  });
}

export function reportCheck(
  file: Manifest,
  skips: readonly Skip[],
): ImportReport {
  const counts = countsOf(file);
  const sound = listCounts({ ...counts, images: counts.images - skips.length });
  return {
    title:
      skips.length > 0 ? "This export is incomplete" : "This export is intact",
    summary: `It can restore ${sound}. Nothing was imported.`,
    skipped: skips.length,
    findings: findingOf(
      "warning",
      ["image can't be restored", "images can't be restored"],
      describeSkips(file, skips),
    ),
  };
}

function summarizeMerge(local: Records, written: Records): string {
  const { extra, newer } = surplusOf(written, local);
  const own = byId(local.images);
  const restored = written.images.filter(
    ({ id, filePath }) => (own.get(id)?.filePath ?? filePath) !== filePath,
  ).length;
  const done = [
    sumOf(extra) > 0 && `Added ${listCounts(extra)}.`,
    sumOf(newer) > 0 && `Updated ${listCounts(newer)}.`,
    restored > 0 && `Restored ${countOf(restored, "damaged image")}.`,
  ].filter(Boolean);
  return done.join(" ") || "The export had nothing to add to this library.";
}

function describeNumbers(local: Records, { changes, renumbered }: ImportPlan) {
  const ownerOf = ownersIn({
    patients: [...local.patients, ...changes.patients],
    lesions: changes.lesions,
  });
  return renumbered.map(({ id, number }) => {
    const { patient, lesion } = ownerOf(id);
    const was = number === null ? "" : `, as ${number} was taken`;
    return `${patient.label} · ${lesion.label} is number ${lesion.number}${was}`;
  });
}

export function reportImport(
  mode: ImportMode,
  local: Records,
  file: Manifest,
  plan: ImportPlan,
  skips: readonly Skip[],
): ImportReport {
  const own = byId(local.images);
  return {
    title: "Import finished",
    summary:
      mode === "merge"
        ? summarizeMerge(local, plan.changes)
        : `The library now holds ${listCounts(countsOf(plan.changes))}.`,
    skipped: skips.length,
    findings: [
      ...findingOf(
        "warning",
        ["image was skipped", "images were skipped"],
        describeSkips(file, skips, (id) => own.has(id)),
      ),
      ...findingOf(
        "info",
        ["lesion has a new number", "lesions have new numbers"],
        describeNumbers(local, plan),
      ),
    ],
  };
}
