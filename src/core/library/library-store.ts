import type { Day, Timestamp } from "../time/timestamps";
import type { Image, Lesion, Patient, PhotoRef } from "./records";
import type { Settings } from "./settings";

export interface Page {
  readonly offset: number;
  readonly limit: number;
}

export interface PatientFilter {
  /** Covers label, name and record number. */
  readonly search?: string;
  /** Only those with an active lesion to check on or before this day. */
  readonly dueBy?: Day;
}

export interface PatientSummary extends Patient {
  /** Archived lesions included. */
  readonly lesionCount: number;
  readonly imageCount: number;
  readonly lastCapturedAt: Timestamp | null;
  /** The earliest among their active lesions. */
  readonly nextCheckOn: Day | null;
}

export interface LesionSummary extends Lesion {
  readonly imageCount: number;
  readonly latest: (PhotoRef & { readonly capturedAt: Timestamp }) | null;
}

export interface ImageFilter {
  readonly ids?: readonly string[];
  readonly patientId?: string;
  readonly lesionId?: string;
  /** Both ends are included. */
  readonly fromDay?: Day;
  readonly toDay?: Day;
  readonly isUV?: boolean;
}

/** An image, and whose it is. */
export interface FiledImage extends Image {
  readonly lesionLabel: string;
  readonly lesionNumber: number;
  readonly patientId: string;
  readonly patientLabel: string;
}

export interface DayCount {
  readonly day: Day;
  readonly count: number;
}

export interface LibraryTotals {
  readonly patients: number;
  readonly lesions: number;
  readonly images: number;
  readonly imageBytes: number;
  readonly unexportedImages: number;
}

export interface Records {
  readonly patients: readonly Patient[];
  readonly lesions: readonly Lesion[];
  readonly images: readonly Image[];
}

export interface LibraryReader {
  getSettings(): Promise<Settings>;
  getTotals(): Promise<LibraryTotals>;

  getPatient(id: string): Promise<PatientSummary | null>;
  /** In the natural order of their labels. */
  listPatients(filter: PatientFilter, page?: Page): Promise<PatientSummary[]>;
  countPatients(filter: PatientFilter): Promise<number>;
  /** Those whose label, or record number, reads the same as the one given. */
  findNamesakes(label: string, recordNumber: string | null): Promise<Patient[]>;

  getLesion(id: string): Promise<Lesion | null>;
  /** By number. */
  listLesions(patientId: string): Promise<LesionSummary[]>;

  /** The latest day first, and within a day the latest image first. */
  listImages(filter: ImageFilter, page?: Page): Promise<FiledImage[]>;
  /** In the order of `listImages`. */
  listImageIds(filter: ImageFilter): Promise<string[]>;
  /** The latest day first. */
  countImagesByDay(filter: ImageFilter): Promise<DayCount[]>;

  /**
   * The whole library, or these patients whole, by id. `imageIds` leaves out
   * every other image. It takes several reads, so call it inside
   * `Library.whileUnchanged` or `Library.edit`.
   */
  readRecords(
    patientIds?: readonly string[],
    imageIds?: readonly string[],
  ): Promise<Records>;
}

/** One transaction. Deletions come first; records are added, or replaced by id. */
export interface Changes extends Partial<Records> {
  /** Deleting cascades, from a patient to their lesions and on to the images. */
  readonly deletePatients?: readonly string[];
  readonly deleteLesions?: readonly string[];
  readonly deleteImages?: readonly string[];
  readonly markExported?: readonly string[];
  readonly settings?: Partial<Settings>;
}

/** A file that may be on disk while no image owns it, and so may be removed. */
export interface LooseFile {
  readonly filePath: string;
  readonly cause: "save" | "import" | "delete";
}

/**
 * `commit` notes as loose the file of each image that it deletes or gives a new
 * file, and clears the note of each file that an image takes.
 */
export interface LibraryStore extends LibraryReader {
  commit(changes: Changes): Promise<void>;
  noteLooseFiles(files: readonly LooseFile[]): Promise<void>;
  listLooseFiles(): Promise<LooseFile[]>;
  forgetLooseFiles(filePaths: readonly string[]): Promise<void>;
}
