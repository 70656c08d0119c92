import type { CameraPhoto, CameraSettings } from "../../src/core/device/camera";

/** Puts a picture of this size in the live preview. */
export type Show = (
  picture: CanvasImageSource,
  size: { readonly width: number; readonly height: number },
) => void;

/** What the preview's camera is pointed at. */
export interface CameraSource {
  photograph(settings: CameraSettings): Promise<Omit<CameraPhoto, "values">>;
  close(): void;
}
