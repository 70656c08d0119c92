import type {
  CameraCapabilities,
  CameraSettings,
  CameraValues,
  Range,
} from "../../../core/device/camera";
import type { ImageDetails } from "../../../core/library/records";

export const AUTO_SETTINGS: CameraSettings = {
  focusPosition: null,
  exposureBias: null,
  whiteBalanceKelvin: null,
  tint: null,
  zoom: "1x",
};

/** 2× is a crop and never an enlargement, so it has to leave 12 MP. */
export function isEnoughFor2x(pixels: number): boolean {
  return pixels >= 48e6;
}

/** What "Apply settings" copies. */
export function lightingOf({
  exposureBias,
  whiteBalanceKelvin,
  tint,
}: CameraValues): Omit<CameraValues, "focusPosition"> {
  return { exposureBias, whiteBalanceKelvin, tint };
}

/** What a round copies. Where autofocus came to rest says nothing about today. */
export function settingsToRepeat(image: ImageDetails): CameraSettings {
  return {
    ...lightingOf(image),
    zoom: image.zoom,
    focusPosition: image.focusByHand ? image.focusPosition : null,
  };
}

function clamp(value: number | null, range: Range | null | undefined) {
  return value === null || !range
    ? null
    : Math.min(range.max, Math.max(range.min, value));
}

/** The nearest that this camera can do. */
export function fitToCamera(
  wanted: CameraSettings,
  { manualFocus, exposureBias, whiteBalance, sensorPixels }: CameraCapabilities,
): CameraSettings {
  const kelvin = clamp(wanted.whiteBalanceKelvin, whiteBalance?.kelvin);
  return {
    focusPosition: manualFocus ? wanted.focusPosition : null,
    exposureBias: clamp(wanted.exposureBias, exposureBias),
    whiteBalanceKelvin: kelvin,
    tint: kelvin === null ? null : clamp(wanted.tint, whiteBalance?.tint),
    zoom: isEnoughFor2x(sensorPixels) ? wanted.zoom : "1x",
  };
}
