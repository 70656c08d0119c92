import type { CameraPhoto, Zoom } from "../../../core/device/camera";
import type {
  ImageRenderer,
  RenderedImage,
  RenderOptions,
} from "../../../core/device/image-renderer";
import { isEnoughFor2x } from "../domain/camera-settings";

const CENTRE_HALF: RenderOptions = {
  format: "jpeg",
  quality: 0.95,
  centreCrop: 0.5,
};

/** A photo that can't be cropped to 2× is kept whole, as 1×, rather than lost. */
export async function framePhoto(
  renderer: ImageRenderer,
  { jpeg, width, height }: CameraPhoto,
  zoom: Zoom,
): Promise<RenderedImage & { readonly zoom: Zoom }> {
  const whole = { bytes: jpeg, width, height, zoom: "1x" } as const;
  if (zoom === "1x" || !isEnoughFor2x(width * height)) return whole;
  return renderer.render(jpeg, CENTRE_HALF).then(
    (cropped) => ({ ...cropped, zoom }),
    () => whole,
  );
}
