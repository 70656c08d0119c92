import type * as z from "zod/mini";
import { Refusal } from "../../../core/errors";
import type { Patient } from "../../../core/library/records";
import { requireWithin } from "./limits";
import {
  MANIFEST_VERSION,
  type ListedImage,
  type ListedLesion,
  type Manifest,
} from "./manifest";
import {
  imageSchema,
  lesionSchema,
  outlineSchema,
  patientSchema,
  versionSchema,
} from "./manifest-schema";
import { DamagedFileError, ForeignFileError, PastLimitError } from "./refusals";

/** Trimming drops a byte-order mark, which only some UTF-8 decoders do. */
function parseJson(json: string): unknown {
  try {
    return JSON.parse(json.trimStart());
  } catch {
    throw new DamagedFileError();
  }
}

function parse<T>(schema: z.ZodMiniType<T>, value: unknown): T {
  const result = schema.safeParse(value);
  if (result.success) return result.data;
  const [issue] = result.error.issues;
  throw issue?.code === "custom"
    ? new PastLimitError(issue.params?.limit)
    : new DamagedFileError();
}

// A record with no `updatedAt` counts as never edited. The time of the import
// would make it win each merge, and again each time that the merge was repeated.

function parsePatient(value: unknown): Patient {
  const patient = parse(patientSchema, value);
  return Object.assign(patient, {
    lastLesionNumber: patient.lastLesionNumber ?? 0,
    updatedAt: patient.updatedAt ?? patient.createdAt,
  });
}

function parseLesion(value: unknown): ListedLesion {
  const lesion = parse(lesionSchema, value);
  return Object.assign(lesion, {
    updatedAt: lesion.updatedAt ?? lesion.createdAt,
  });
}

function parseImage(value: unknown): ListedImage {
  const image = parse(imageSchema, value);
  if ((image.ringX === null) !== (image.ringY === null)) {
    throw new DamagedFileError();
  }
  return Object.assign(image, {
    focusByHand: image.focusByHand ?? false,
    updatedAt: image.updatedAt ?? image.capturedAt,
  });
}

function distinct(values: readonly string[]): Set<string> {
  const set = new Set(values);
  if (set.size < values.length) throw new DamagedFileError();
  return set;
}

function requireWhole({ patients, lesions, images }: Manifest): void {
  const patientIds = distinct(patients.map(({ id }) => id));
  const lesionIds = distinct(lesions.map(({ id }) => id));
  distinct(images.map(({ id }) => id));
  // Some file systems take names that differ only by case for one file.
  distinct(images.map(({ fileName }) => fileName.toLowerCase()));
  const whole =
    lesions.every(({ patientId }) => patientIds.has(patientId)) &&
    images.every(({ lesionId }) => lesionIds.has(lesionId));
  if (!whole) throw new DamagedFileError();
}

export function parseManifest(json: string): Manifest {
  const value = parseJson(json);
  const { version } = parse(versionSchema, value);
  if (version !== MANIFEST_VERSION) throw new ForeignFileError();
  const outline = parse(outlineSchema, value);
  requireWithin("images", outline.images.length);
  const manifest: Manifest = {
    version,
    ...outline,
    patients: outline.patients.map(parsePatient),
    lesions: outline.lesions.map(parseLesion),
    images: outline.images.map(parseImage),
  };
  requireWhole(manifest);
  return manifest;
}

/** A backup that would be refused on the day it is needed is worse than an error now. */
export function toReadableJson(manifest: Manifest): string {
  const json = JSON.stringify(manifest);
  try {
    parseManifest(json);
  } catch (error) {
    const cause =
      error instanceof PastLimitError
        ? error.message
        : "One of these records can't be written to an export.";
    throw new Refusal(`${cause} Export chosen patients instead.`);
  }
  return json;
}
