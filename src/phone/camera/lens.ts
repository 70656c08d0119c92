import type { CameraController } from "react-native-vision-camera";
import type {
  CameraCapabilities,
  CameraValues,
} from "../../core/device/camera";

/** One platform's manual controls, in the port's units. They last until the camera stops. */
export interface Lens {
  readonly capabilities: Omit<CameraCapabilities, "sensorPixels">;
  /** False too when the camera has dropped the values by itself. */
  holds(values: CameraValues): boolean;
  /** Sets each value that the camera will take, clamped to its range. It can hang. */
  adjust(values: CameraValues): Promise<void>;
  /** Close up, some phones change to their ultra-wide lens by themselves. */
  hasStrayed(): boolean;
  /** What is in force, after these values were asked for. */
  read(asked: CameraValues): CameraValues;
}

export type LensOf = (controller: CameraController) => Lens;

/** One control that fails, even by throwing at once, holds up no other. */
export async function setEach(...controls: (() => unknown)[]): Promise<void> {
  await Promise.allSettled(controls.map(async (set) => set()));
}

/** Cameras report 32-bit floats, in which 0.7 is 0.699999988. */
export const tidy = (value: number) => Math.round(value * 1000) / 1000 || 0;
