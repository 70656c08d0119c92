import type { ImageFormat } from "../device/image-renderer";
import type { Timestamp } from "../time/timestamps";
import type { ImageKind } from "./records";

export interface Settings {
  readonly disclaimerSeen: boolean;
  readonly lockEnabled: boolean;
  readonly lockTimeoutSec: number;
  readonly lastExportAt: Timestamp | null;
  /** Null while a snapshot is due. */
  readonly lastSnapshotAt: Timestamp | null;
  /** Set by restoring a snapshot, until the photos newer than it are filed again. */
  readonly hasFoundPhotos: boolean;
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
  hasFoundPhotos: false,
  exportFormatDefault: "jpeg",
  shutterOnLeft: false,
  captureKind: { dermatoscope: true, polarized: null, isUV: false },
};
