import type { Library } from "./library";
import type { ImageDetails, PhotoRef } from "./records";

export type SizedPhoto = PhotoRef & Pick<ImageDetails, "width" | "height">;

/** Android closes an app that draws a bitmap of over 100 MB. */
const MOST_PIXELS = 25e6;

/** The photo itself, or a smaller copy of one too large for a phone to draw. */
export async function readDrawable(
  library: Library,
  photo: SizedPhoto,
): Promise<Uint8Array> {
  const jpeg = await library.readPhoto(photo);
  const scale = Math.sqrt(MOST_PIXELS / (photo.width * photo.height));
  if (scale >= 1) return jpeg;
  const maxEdge = Math.floor(Math.max(photo.width, photo.height) * scale);
  const copy = await library.device.imageRenderer.render(jpeg, {
    format: "jpeg",
    quality: 0.95,
    maxEdge,
  });
  return copy.bytes;
}
