import * as z from "zod/mini";
import { lengthProblem, TEXT_LIMITS } from "../../../core/library/text-limits";
import { formatCount } from "../../../core/text/quantities";

const orNull = <T extends z.ZodMiniType>(schema: T) =>
  z._default(z.nullable(schema), null);

// Compiled, a schema is five times as fast on an engine with no JIT.
const record = <T extends z.core.$ZodLooseShape>(fields: T) =>
  z.compile(z.object(fields));

const id = z.guid().check(z.toLowerCase());
const instant = z.iso.datetime({ offset: true });
const fraction = z.number().check(z.gte(0), z.lte(1));
const pixels = z.int().check(z.gte(1));
const lesionNumberFrom = (least: number) => z.int32().check(z.gte(least));

function text(limit: number, what: string) {
  return z.string().check(
    // SQLite would end the text at its first NUL.
    z.overwrite((value) => value.replaceAll("\0", "")),
    z.refine((value) => lengthProblem(value, limit) === null, {
      params: { limit: `${formatCount(limit)} characters for ${what}` },
    }),
  );
}

const line = text(TEXT_LIMITS.line, "a label or a name");
const label = line.check(z.regex(/\S/));
const notes = text(TEXT_LIMITS.notes, "a note");

export const versionSchema = z.object({ version: z.number() });

/** The records are parsed one by one, so that the first bad one ends the work. */
export const outlineSchema = z.object({
  createdAt: instant,
  scope: z.enum(["full", "partial"]),
  patients: z.array(z.unknown()),
  lesions: z.array(z.unknown()),
  images: z.array(z.unknown()),
});

export const patientSchema = record({
  id,
  label,
  name: orNull(line),
  birthDate: orNull(z.iso.date()),
  recordNumber: orNull(line),
  notes: orNull(notes),
  lastLesionNumber: z.nullish(lesionNumberFrom(0)),
  createdAt: instant,
  updatedAt: z.nullish(instant),
});

export const lesionSchema = record({
  id,
  patientId: id,
  number: orNull(lesionNumberFrom(1)),
  label,
  siteX: z.number(),
  siteY: z.number(),
  siteZ: z.number(),
  siteRegion: label,
  siteDetail: orNull(line),
  note: orNull(notes),
  nextCheckOn: orNull(z.iso.date()),
  archived: z.boolean(),
  createdAt: instant,
  updatedAt: z.nullish(instant),
});

export const imageSchema = record({
  id,
  lesionId: id,
  capturedAt: instant,
  fileName: z.string().check(z.regex(/^images\/\w[\w.-]{0,99}$/)),
  sha256: z.string().check(z.toLowerCase(), z.regex(/^[0-9a-f]{64}$/)),
  byteSize: orNull(z.int().check(z.gte(0))),
  width: pixels,
  height: pixels,
  zoom: z.enum(["1x", "2x"]),
  isUV: z.boolean(),
  dermatoscope: orNull(z.boolean()),
  polarized: orNull(z.boolean()),
  // Each camera has its own ranges, and Capture clamps a value before using it.
  exposureBias: orNull(z.number()),
  whiteBalanceKelvin: orNull(z.number()),
  tint: orNull(z.number()),
  focusPosition: orNull(z.number()),
  focusByHand: z.nullish(z.boolean()),
  ringX: orNull(fraction),
  ringY: orNull(fraction),
  updatedAt: z.nullish(instant),
});
