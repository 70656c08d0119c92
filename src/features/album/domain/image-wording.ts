import { opticsName } from "../../../core/library/image-kind";
import type { FiledImage } from "../../../core/library/library-store";
import type { Image } from "../../../core/library/records";
import { dotted } from "../../../core/text/dotted";
import { formatDay, formatTime } from "../../../core/time/display";

/** "3 Nov 2026 · 9:15". */
export function whenTaken({ capturedAt }: Image): string {
  return dotted(formatDay(capturedAt), formatTime(capturedAt));
}

/** What a screen reader says of an image. */
export function imageName(image: FiledImage): string {
  return dotted(
    image.patientLabel,
    image.lesionLabel,
    whenTaken(image),
    opticsName(image),
    image.isUV && "UV",
  );
}

/** Whose images a selection holds, where null stands for several patients. */
export function ownerName(owner: { readonly label: string } | null): string {
  return owner?.label ?? "more than one patient";
}
