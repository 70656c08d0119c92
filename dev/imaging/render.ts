import { transfer } from "comlink";
import type {
  RenderedImage,
  RenderOptions,
} from "../../src/core/device/image-renderer";
import { encode, newCanvas, type Pen } from "./canvas";
import { decodeJpeg } from "./decode-jpeg";

/** Shrinking from barely above the final size blurs fine lines. */
const OVERSAMPLING = 2;

async function draw(
  jpeg: Uint8Array,
  { centreCrop = 1, maxEdge = Infinity }: RenderOptions,
): Promise<Pen> {
  const upright = await decodeJpeg(jpeg, (OVERSAMPLING * maxEdge) / centreCrop);
  const kept = {
    width: upright.width * centreCrop,
    height: upright.height * centreCrop,
  };
  const scale = Math.min(1, maxEdge / Math.max(kept.width, kept.height));
  const width = Math.round(kept.width * scale);
  const height = Math.round(kept.height * scale);
  const pen = newCanvas(width, height);
  pen.imageSmoothingEnabled = scale < 1;
  pen.imageSmoothingQuality = "high";
  pen.drawImage(
    upright.image,
    (upright.width - kept.width) / 2,
    (upright.height - kept.height) / 2,
    kept.width,
    kept.height,
    0,
    0,
    width,
    height,
  );
  upright.image.close();
  return pen;
}

export async function render(
  jpeg: Uint8Array,
  options: RenderOptions,
): Promise<RenderedImage> {
  const { format, quality, exif } = options;
  const pen = await draw(jpeg, options);
  const bytes =
    format === "heic"
      ? await (await import("./encode-heic")).encodeHeic(pen, exif?.tiff)
      : await encode(pen, `image/${format}`, quality);
  const { width, height } = pen.canvas;
  return transfer({ bytes, width, height }, [bytes.buffer]);
}
