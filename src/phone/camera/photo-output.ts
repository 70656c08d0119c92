import type {
  CameraDevice,
  CameraPhotoOutput,
  CapturePhotoSettings,
  PhotoOutputOptions,
  Size,
} from "react-native-vision-camera";
import type { CameraPhoto, Zoom } from "../../core/device/camera";

const TWELVE_MEGAPIXELS: Size = { width: 4032, height: 3024 };
const JPEG_QUALITY = 0.95;

/** Red-eye reduction would retouch a red spot. iOS refuses most other options where it lacks them. */
export const CAPTURE_SETTINGS: CapturePhotoSettings = {
  flashMode: "off",
  enableRedEyeReduction: false,
};

/**
 * Android promises not to change lens while a RAW stream is set up (see
 * LOGICAL_MULTI_CAMERA in CameraMetadata). No photo is taken through it.
 */
export const LENS_HOLDING_OUTPUT: PhotoOutputOptions = {
  containerFormat: "dng",
  quality: 1,
  targetResolution: TWELVE_MEGAPIXELS,
  qualityPrioritization: "balanced",
};

export const pixelsIn = ({ width, height }: Size) => width * height;

export function largestPhoto(device: CameraDevice): Size {
  const sizes = device.getSupportedResolutions("photo");
  return (
    sizes.sort((a, b) => pixelsIn(b) - pixelsIn(a))[0] ?? TWELVE_MEGAPIXELS
  );
}

/** The camera's own zoom may enlarge pixels, so 2× is the whole sensor, cropped later. */
export function photoOutputFor(
  zoom: Zoom,
  device: CameraDevice,
): PhotoOutputOptions {
  return {
    containerFormat: "jpeg",
    quality: JPEG_QUALITY,
    ...(zoom === "2x"
      ? {
          targetResolution: largestPhoto(device),
          qualityPrioritization: "quality",
        }
      : {
          targetResolution: TWELVE_MEGAPIXELS,
          qualityPrioritization: "balanced",
        }),
  };
}

export async function captureJpeg(
  output: CameraPhotoOutput,
): Promise<Omit<CameraPhoto, "values">> {
  const photo = await output.capturePhoto(CAPTURE_SETTINGS, {});
  try {
    const isOnItsSide =
      photo.orientation === "left" || photo.orientation === "right";
    return {
      // A copy, as Android's buffer dies with the photo.
      jpeg: new Uint8Array((await photo.getFileDataAsync()).slice(0)),
      width: isOnItsSide ? photo.height : photo.width,
      height: isOnItsSide ? photo.width : photo.height,
    };
  } finally {
    // Android's camera stalls once a few photos are held.
    photo.dispose();
  }
}
