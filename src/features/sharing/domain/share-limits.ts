import type { ImageFormat } from "../../../core/device/image-renderer";
import type { Image } from "../../../core/library/records";
import { formatBytes } from "../../../core/text/quantities";
import type { ShareChoices } from "./share-choices";

export const SHARE_LIMITS = {
  images: 1000,
  /** Receiving apps stall on long lists of files, or drop the rest. */
  individualFiles: 100,
  /** Of the estimate, so that the real size stays under the plain ZIP format's 4 GB. */
  zipBytes: 2e9,
} as const;

const PNG_BYTES_PER_PIXEL = 2;

type Sized = Pick<Image, "width" | "height" | "byteSize">;

/** Close for JPEG, and on the high side for the others. */
export function estimateBytes(
  images: readonly Sized[],
  format: ImageFormat,
): number {
  const bytesOf = ({ width, height, byteSize }: Sized) =>
    format === "png" ? width * height * PNG_BYTES_PER_PIXEL : byteSize;
  return images.reduce((sum, image) => sum + bytesOf(image), 0);
}

/** Why the share sheet can't take these images this way, or null. */
export function limitProblem(
  images: readonly Sized[],
  { format, asZip }: ShareChoices,
): string | null {
  const { individualFiles, zipBytes } = SHARE_LIMITS;
  if (!asZip && images.length > individualFiles) {
    return `Up to ${individualFiles} images can go as individual files. Choose ZIP, or select fewer.`;
  }
  if (asZip && estimateBytes(images, format) > zipBytes) {
    const remedy =
      estimateBytes(images, "jpeg") > zipBytes
        ? "Select fewer images"
        : "Choose JPEG, or select fewer";
    return `A ZIP can hold ${formatBytes(zipBytes)}, and this would be about ${formatBytes(estimateBytes(images, format))}. ${remedy}.`;
  }
  return null;
}
