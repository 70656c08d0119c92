import { formatCount } from "../../../core/text/quantities";
import { PastLimitError } from "./refusals";

export const MIB = 2 ** 20;

const inMib = (count: number, what: string) => ({
  most: count * MIB,
  wording: `${count} MiB for ${what}`,
});

const MOST_IMAGES = 500_000;

const LIMITS = {
  zipBytes: inMib(512, "one ZIP"),
  imageBytes: inMib(128, "one image"),
  manifestBytes: inMib(256, "the manifest"),
  images: { most: MOST_IMAGES, wording: `${formatCount(MOST_IMAGES)} images` },
};

export function requireWithin(limit: keyof typeof LIMITS, value: number): void {
  const { most, wording } = LIMITS[limit];
  if (value > most) throw new PastLimitError(wording);
}

export const LOAD_BYTES = 64 * MIB;
const LOAD_FILES = 1000;

/** Splits files, in order, into loads of as much as scratch should hold at once. */
export function inLoads<T>(
  files: readonly T[],
  sizeOf: (file: T) => number,
): T[][] {
  const loads: T[][] = [];
  let bytes = 0;
  for (const file of files) {
    const load = loads.at(-1);
    bytes += sizeOf(file);
    if (load && load.length < LOAD_FILES && bytes <= LOAD_BYTES) {
      load.push(file);
    } else {
      loads.push([file]);
      bytes = sizeOf(file);
    }
  }
  return loads;
}

/** At its fullest, scratch holds two ZIPs and the loose files of one. */
export function scratchNeededFor(bytes: number): number {
  return 3 * Math.min(bytes, LOAD_BYTES);
}

/** Ample for a record in the manifest and its entry in a ZIP. */
const BYTES_PER_RECORD = 1000;

export function estimateFileBytes(totals: {
  readonly patients: number;
  readonly lesions: number;
  readonly images: number;
  readonly imageBytes: number;
}): number {
  const records = totals.patients + totals.lesions + totals.images;
  return totals.imageBytes + (records + 1) * BYTES_PER_RECORD;
}
