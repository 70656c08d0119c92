import type {
  RenderedImage,
  RenderOptions,
} from "../../src/core/device/image-renderer";
import { encode, newCanvas } from "./canvas";

export async function render(
  jpeg: Uint8Array,
  { format, quality, centreCrop = 1, maxEdge = Infinity }: RenderOptions,
): Promise<RenderedImage> {
  const upright = await createImageBitmap(new Blob([jpeg as BlobPart]));
  const kept = {
    width: upright.width * centreCrop,
    height: upright.height * centreCrop,
  };
  const scale = Math.min(1, maxEdge / Math.max(kept.width, kept.height));
  const width = Math.round(kept.width * scale);
  const height = Math.round(kept.height * scale);
  const pen = newCanvas(width, height);
  pen.drawImage(
    upright,
    (upright.width - kept.width) / 2,
    (upright.height - kept.height) / 2,
    kept.width,
    kept.height,
    0,
    0,
    width,
    height,
  );
  upright.close();
  return {
    bytes: await encode(pen, `image/${format}`, quality),
    width,
    height,
  };
}
