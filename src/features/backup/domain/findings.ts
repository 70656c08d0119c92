import { dotted } from "../../../core/text/dotted";
import { countOf } from "../../../core/text/quantities";
import { formatDay, formatTime } from "../../../core/time/display";
import type { Timestamp } from "../../../core/time/timestamps";
import { ownersIn, type Counts } from "./catalogue";
import type { ListedImage, Manifest } from "./manifest";

/** Something that the user should know, and a line for each record concerned. */
export interface Finding {
  readonly title: string;
  readonly look: "warning" | "info";
  readonly lines: readonly string[];
}

/** None when there are no lines. The title is their count and one of the phrases. */
export function findingOf(
  look: Finding["look"],
  [one, many]: readonly [string, string],
  lines: readonly string[],
): Finding[] {
  return lines.length > 0
    ? [{ look, lines, title: countOf(lines.length, one, many) }]
    : [];
}

export function formatMoment(moment: Timestamp): string {
  return `${formatDay(moment)}, ${formatTime(moment)}`;
}

/** Names an image by patient, lesion and date. */
export function imageNamer(records: Pick<Manifest, "patients" | "lesions">) {
  const ownerOf = ownersIn(records);
  return (image: Pick<ListedImage, "lesionId" | "capturedAt">) => {
    const { patient, lesion } = ownerOf(image.lesionId);
    return dotted(patient.label, lesion.label, formatMoment(image.capturedAt));
  };
}

/** "2 patients, 1 lesion and 5 images", without the kinds of which there are none. */
export function listCounts({ patients, lesions, images }: Counts): string {
  const parts = [
    patients > 0 && countOf(patients, "patient"),
    lesions > 0 && countOf(lesions, "lesion"),
    images > 0 && countOf(images, "image"),
  ].filter((part) => part !== false);
  const last = parts.pop() ?? "nothing";
  return parts.length > 0 ? `${parts.join(", ")} and ${last}` : last;
}
