import type { ComponentType } from "react";

export type Zoom = "1x" | "2x";

export interface Range {
  readonly min: number;
  readonly max: number;
}

/** A control that the camera lacks is false or null. */
export interface CameraCapabilities {
  /** Pixels in the largest photo that the main sensor delivers. */
  readonly sensorPixels: number;
  readonly manualFocus: boolean;
  readonly exposureBias: Range | null;
  readonly whiteBalance: {
    readonly kelvin: Range;
    readonly tint: Range;
  } | null;
}

export interface CameraValues {
  /** From 0, the nearest, to 1, the farthest. */
  readonly focusPosition: number | null;
  /** In EV. */
  readonly exposureBias: number | null;
  readonly whiteBalanceKelvin: number | null;
  /** Green to magenta. It applies only together with a Kelvin value. */
  readonly tint: number | null;
}

/** What the user asked for. A null value is left to the camera. */
export interface CameraSettings extends CameraValues {
  readonly zoom: Zoom;
}

export interface CameraPhoto {
  /** The camera's own file, of the whole frame, whatever the zoom. */
  readonly jpeg: Uint8Array;
  /** The size really delivered, once upright. */
  readonly width: number;
  readonly height: number;
  /** The values in force; null where the phone can't report one. */
  readonly values: CameraValues;
}

export interface RunningCamera {
  readonly capabilities: CameraCapabilities;
  /** The point runs from 0 to 1 across and down the preview. */
  focusAt(point: { readonly x: number; readonly y: number }): Promise<void>;
  /**
   * Takes a photo under these settings, whatever the preview has moved on to.
   * Calls run in order. At 2× it asks for the sensor's full resolution, and the
   * caller checks the size and crops.
   */
  takePhoto(settings: CameraSettings): Promise<CameraPhoto>;
}

export interface CameraPreviewProps {
  /** False stops the camera, once the photos in hand are delivered. */
  readonly active: boolean;
  readonly settings: CameraSettings;
  /** Called each time the camera starts. */
  readonly onReady: (camera: RunningCamera) => void;
  readonly onError: (error: Error) => void;
}

/** The main rear lens. */
export interface CameraPort {
  /** Asks the user if the system still allows it; true when granted. */
  requestPermission(): Promise<boolean>;
  openSystemSettings(): void;
  /** Fills its 4:3 parent with the frame, or at 2× with its centre half. */
  readonly Preview: ComponentType<CameraPreviewProps>;
}
