import { isSameKind } from "../../../core/library/image-kind";
import type { FiledImage } from "../../../core/library/library-store";
import type { Series } from "../../album/domain/series";

/**
 * The image that one side steps to, with -1 for an earlier one. It is of the
 * other side's kind while any such lies that way, and never the other side itself.
 */
export function stepFrom(
  { image, images }: Series,
  other: FiledImage,
  step: 1 | -1,
): FiledImage | undefined {
  const inOrder = step === 1 ? images : [...images].reverse();
  const ahead = inOrder
    .slice(inOrder.indexOf(image) + 1)
    .filter(({ id }) => id !== other.id);
  return ahead.find((next) => isSameKind(next, other)) ?? ahead[0];
}

/** Everything that one side could show, like with like first. */
export function choicesFor(
  { images }: Series,
  other: FiledImage,
): FiledImage[] {
  const free = images.filter(({ id }) => id !== other.id);
  return [
    ...free.filter((image) => isSameKind(image, other)),
    ...free.filter((image) => !isSameKind(image, other)),
  ];
}

export function showing(series: Series, imageId: string | undefined): Series {
  const image = series.images.find(({ id }) => id === imageId);
  return image ? { ...series, image } : series;
}
