import type { FiledImage } from "../../../core/library/library-store";
import { dotted } from "../../../core/text/dotted";
import { countOf } from "../../../core/text/quantities";
import { formatDay, formatTime } from "../../../core/time/display";

/** Enough to find the image in the album. */
export function imageName(image: FiledImage): string {
  return dotted(
    image.patientLabel,
    image.lesionLabel,
    `${formatDay(image.capturedAt)}, ${formatTime(image.capturedAt)}`,
  );
}

/** One for each patient, also where two have the same label. */
export function patientLabels(images: readonly FiledImage[]): string[] {
  const labels = new Map(
    images.map((image) => [image.patientId, image.patientLabel]),
  );
  return [...labels.values()];
}

/** The lesion's label where there is only one, or else their count. */
export function lesionsName(images: readonly FiledImage[]): string {
  const { size } = new Set(images.map((image) => image.lesionId));
  return size === 1 && images[0]
    ? images[0].lesionLabel
    : countOf(size, "lesion");
}

export function damageQuestion(damaged: readonly FiledImage[], intact: number) {
  const it = damaged.length === 1 ? "it" : "them";
  return {
    title: `${countOf(damaged.length, "image is", "images are")} damaged and can't be shared`,
    message: [
      ...damaged.map(imageName),
      "",
      `Merging an export that holds ${it} restores ${it}.`,
    ].join("\n"),
    action: intact > 0 ? `Share without ${it}` : "OK",
    cancel: intact > 0 ? "Cancel" : null,
  };
}
