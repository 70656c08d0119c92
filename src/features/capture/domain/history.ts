import { isSameKind } from "../../../core/library/image-kind";
import type { Image, ImageKind } from "../../../core/library/records";

/**
 * One lesion's images out of a patient's, which come the latest first. Those of
 * this kind lead, so the first is the one for a new shot to match.
 */
export function historyOf(
  images: readonly Image[],
  lesionId: string | null,
  kind: ImageKind,
): Image[] {
  const own = images.filter((image) => image.lesionId === lesionId);
  return [
    ...own.filter((image) => isSameKind(image, kind)),
    ...own.filter((image) => !isSameKind(image, kind)),
  ];
}
