import { ensureInitialized, jsEncodeImage } from "elheif";
import type { Pen } from "./canvas";
import { withExifItem } from "./heic-exif";

/** elheif has one fixed quality. */
export async function encodeHeic(
  pen: Pen,
  tiff: Uint8Array | undefined,
): Promise<Uint8Array> {
  await ensureInitialized();
  const { width, height } = pen.canvas;
  const { buffer } = pen.getImageData(0, 0, width, height).data;
  const { err, data } = jsEncodeImage(new Uint8Array(buffer), width, height);
  if (err) throw new Error(err);
  // `data` is a view of the encoder's own memory.
  return tiff ? withExifItem(data, tiff) : data.slice();
}
