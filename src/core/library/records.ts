import type { CameraValues, Zoom } from "../device/camera";
import type { Day, Timestamp } from "../time/timestamps";

export interface PatientDetails {
  readonly label: string;
  readonly name: string | null;
  readonly birthDate: Day | null;
  readonly recordNumber: string | null;
  readonly notes: string | null;
}

export interface Patient extends PatientDetails {
  readonly id: string;
  /** The highest number that any of their lesions has had. */
  readonly lastLesionNumber: number;
  readonly createdAt: Timestamp;
  readonly updatedAt: Timestamp;
}

/** A point on the body model, in metres: +X is the patient's left, +Y up, +Z front. */
export interface Site {
  readonly siteX: number;
  readonly siteY: number;
  readonly siteZ: number;
  /** The coarse name: "left forearm". */
  readonly siteRegion: string;
  /** The fine name: "left volar forearm". */
  readonly siteDetail: string | null;
}

export interface LesionDetails extends Site {
  readonly label: string;
  readonly note: string | null;
  readonly nextCheckOn: Day | null;
  readonly archived: boolean;
}

export interface Lesion extends LesionDetails {
  readonly id: string;
  readonly patientId: string;
  /** Unique within the patient, and never reused. */
  readonly number: number;
  readonly createdAt: Timestamp;
  readonly updatedAt: Timestamp;
}

/** How the skin was lit and seen. Null is "not recorded". */
export interface ImageKind {
  readonly dermatoscope: boolean | null;
  readonly polarized: boolean | null;
  readonly isUV: boolean;
}

/** What is known of an image when the camera delivers it. */
export interface ImageDetails extends ImageKind, CameraValues {
  readonly capturedAt: Timestamp;
  readonly width: number;
  readonly height: number;
  readonly zoom: Zoom;
  readonly focusByHand: boolean;
}

/** Enough to open a photo, saved or not. */
export interface PhotoRef {
  readonly id: string;
  /** Random, and relative to the library's images and thumbnails folders. */
  readonly filePath: string;
}

export interface PhotoFile extends PhotoRef {
  /** Of the JPEG, as is the size. */
  readonly sha256: string;
  readonly byteSize: number;
}

export interface Image extends ImageDetails, PhotoFile {
  readonly lesionId: string;
  /** The locator ring's centre, from 0 to 1 across and down the upright photo. */
  readonly ringX: number | null;
  readonly ringY: number | null;
  /** Whether some export is known to hold it. This mark stays on the phone. */
  readonly exported: boolean;
  readonly updatedAt: Timestamp;
}
