import type { ImageFormat } from "../device/image-renderer";
import type { Timestamp } from "../time/timestamps";
import type { ImageKind } from "./records";

export interface Settings {
  readonly disclaimerSeen: boolean;
  readonly lockEnabled: boolean;
  readonly lockTimeoutSec: number;
  readonly lastExportAt: Timestamp | null;
  readonly lastSnapshotAt: Timestamp | null;
  /** The format last chosen for sharing. */
  readonly exportFormatDefault: ImageFormat;
  readonly shutterOnLeft: boolean;
  /** The kind last chosen in Capture. */
  readonly captureKind: ImageKind;
}

export const DEFAULT_SETTINGS: Settings = {
  disclaimerSeen: false,
  lockEnabled: true,
  lockTimeoutSec: 60,
  lastExportAt: null,
  lastSnapshotAt: null,
  exportFormatDefault: "jpeg",
  shutterOnLeft: false,
  captureKind: { dermatoscope: true, polarized: null, isUV: false },
};
