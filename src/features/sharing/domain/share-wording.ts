import type { FiledImage } from "../../../core/library/library-store";
import { countOf } from "../../../core/text/quantities";
import { imageName } from "../../album/domain/image-wording";

/** One for each patient, also where two have the same label. */
export function patientLabels(images: readonly FiledImage[]): string[] {
  const labels = new Map(
    images.map((image) => [image.patientId, image.patientLabel]),
  );
  return [...labels.values()].sort();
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
