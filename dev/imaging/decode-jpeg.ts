import { viewOf } from "../../src/features/sharing/domain/byte-fields";
import {
  isFrame,
  readSegments,
} from "../../src/features/sharing/domain/jpeg-segments";

/** Upright. Close the image when done. */
interface Decoded {
  readonly image: ImageBitmap | VideoFrame;
  readonly width: number;
  readonly height: number;
}

/** Null for a malformed file, which Chromium may still be able to show. */
function storedSize(jpeg: Uint8Array) {
  try {
    const frame = viewOf(readSegments(jpeg).find(isFrame)!.body);
    return { width: frame.getUint16(3), height: frame.getUint16(1) };
  } catch {
    return null;
  }
}

/**
 * A JPEG decodes several times faster at some eighths of its size. This takes
 * the fewest that leave its longer edge at least `minEdge` pixels.
 */
export async function decodeJpeg(
  jpeg: Uint8Array,
  minEdge: number,
): Promise<Decoded> {
  const size = storedSize(jpeg);
  const scale = size
    ? Math.ceil((8 * minEdge) / Math.max(size.width, size.height)) / 8
    : 1;
  if (!size || scale >= 1) {
    const image = await createImageBitmap(new Blob([jpeg as BlobPart]));
    return { image, width: image.width, height: image.height };
  }
  const decoder = new ImageDecoder({
    data: jpeg,
    type: "image/jpeg",
    desiredWidth: Math.ceil(size.width * scale),
    desiredHeight: Math.ceil(size.height * scale),
  });
  const { image } = await decoder.decode().finally(() => decoder.close());
  return { image, width: image.displayWidth, height: image.displayHeight };
}
