import type {
  CameraCapabilities,
  CameraValues,
} from "../../src/core/device/camera";
import { METERED } from "../fixtures/camera-look";
import type { World } from "../world/world";

type Controls = Omit<CameraCapabilities, "sensorPixels">;

export const CONTROLS: Record<World["manualControls"], Controls> = {
  full: {
    manualFocus: true,
    exposureBias: { min: -2, max: 2 },
    whiteBalance: {
      kelvin: { min: 2500, max: 8000 },
      tint: { min: -150, max: 150 },
    },
  },
  narrow: {
    manualFocus: true,
    exposureBias: { min: -0.5, max: 0.5 },
    whiteBalance: {
      kelvin: { min: 4000, max: 5000 },
      tint: { min: -20, max: 20 },
    },
  },
  absent: { manualFocus: false, exposureBias: null, whiteBalance: null },
};

/** A camera can't report the value of a control that it lacks. */
export function valuesInForce(
  asked: CameraValues,
  { manualFocus, exposureBias, whiteBalance }: Controls,
): CameraValues {
  const report = (name: keyof CameraValues, control: unknown) =>
    control ? (asked[name] ?? METERED[name]) : null;
  return {
    focusPosition: report("focusPosition", manualFocus),
    exposureBias: report("exposureBias", exposureBias),
    whiteBalanceKelvin: report("whiteBalanceKelvin", whiteBalance),
    tint: report("tint", whiteBalance),
  };
}
