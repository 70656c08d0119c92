import type { ImageRenderer } from "../../../core/device/image-renderer";
import type { ImageDetails } from "../../../core/library/records";
import { captureTags, writeTiff } from "../domain/exif";
import type { ShareChoices } from "../domain/share-choices";
import { stripJpeg } from "../domain/strip-jpeg";
import { stripPng } from "../domain/strip-png";

const QUALITY = 0.92;

/** The file that leaves the phone, as parts to write one after the other. */
export async function encodeForSharing(
  render: ImageRenderer["render"],
  original: Uint8Array,
  details: ImageDetails,
  { format, withMetadata }: ShareChoices,
): Promise<Uint8Array[]> {
  const tags = withMetadata ? captureTags(details) : null;
  if (format === "jpeg") return [stripJpeg(original, tags)];

  // An encoder can't pass on what it was never given.
  const source = stripJpeg(original, null);
  const options = { format, quality: QUALITY };
  if (format === "png") {
    return stripPng((await render(source, options)).bytes, tags);
  }
  const exif = tags ? { ...tags, tiff: writeTiff(tags) } : undefined;
  return [(await render(source, { ...options, exif })).bytes];
}
