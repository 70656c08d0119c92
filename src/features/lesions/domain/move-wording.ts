import type { FiledImage } from "../../../core/library/library-store";
import type { Lesion, PatientDetails } from "../../../core/library/records";
import { siteName } from "../../../core/library/site-name";
import { dotted } from "../../../core/text/dotted";
import { countOf } from "../../../core/text/quantities";

const SOURCES_NAMED = 4;

/** Two patients can share a label, so a move also gives their name and record number. */
export function fullIdentity({
  label,
  name,
  recordNumber,
}: PatientDetails): string {
  const rest = dotted(name, recordNumber);
  return rest ? `${label} (${rest})` : label;
}

export function destinationOf(lesion: Lesion, owner: PatientDetails): string {
  return `To: ${lesion.label} of ${fullIdentity(owner)}\nSite: ${siteName(lesion)}`;
}

export function sourcesOf(images: readonly FiledImage[]): string {
  const names = [
    ...new Map(
      images.map((image) => [
        image.lesionId,
        `${image.lesionLabel} of ${image.patientLabel}`,
      ]),
    ).values(),
  ];
  const unnamed = names.length - SOURCES_NAMED;
  const listed = names.slice(0, SOURCES_NAMED).join(", ");
  return unnamed > 0
    ? `${listed} and ${countOf(unnamed, "more lesion")}`
    : listed;
}
