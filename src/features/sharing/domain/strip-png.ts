import { buf as crc32 } from "crc-32";
import { ascii, startsWith, typeAt, uint32, viewOf } from "./byte-fields";
import { writeTiff, type CaptureTags } from "./exif";
import { requireWellFormed } from "./malformed-image";

const SIGNATURE = ascii("\x89PNG\r\n\x1a\n");
/** A chunk's length, type and checksum. */
const FRAME_BYTES = 12;
const PICTURE_CHUNKS = ["IHDR", "PLTE", "tRNS", "IDAT", "IEND"];
const COLOUR_CHUNKS = ["sRGB", "iCCP", "cICP", "gAMA", "cHRM"];
const KEPT = new Set([...PICTURE_CHUNKS, ...COLOUR_CHUNKS]);

/** Chunks of one type in a row: a photo has thousands of IDAT. */
interface Run {
  readonly type: string;
  readonly start: number;
  end: number;
}

function readRuns(png: Uint8Array): Run[] {
  requireWellFormed(startsWith(png, SIGNATURE));
  const view = viewOf(png);
  const runs: Run[] = [];
  let run: Run = { type: "", start: 0, end: SIGNATURE.length };
  while (run.type !== "IEND") {
    const start = run.end;
    requireWellFormed(start + FRAME_BYTES <= png.length);
    const type = typeAt(png, start + 4);
    const end = start + FRAME_BYTES + view.getUint32(start);
    if (type === run.type) run.end = end;
    else runs.push((run = { type, start, end }));
  }
  requireWellFormed(runs[0]?.type === "IHDR");
  return runs;
}

function exifChunk(tags: CaptureTags): Uint8Array {
  const tiff = writeTiff(tags);
  const checked = [...ascii("eXIf"), ...tiff];
  return Uint8Array.of(
    ...uint32(tiff.length),
    ...checked,
    ...uint32(crc32(checked)),
  );
}

/**
 * The same PNG as parts to write one after the other, with `tags` and without
 * the text, time or EXIF that its encoder may have added.
 */
export function stripPng(
  png: Uint8Array,
  tags: CaptureTags | null,
): Uint8Array[] {
  const chunks = readRuns(png)
    .filter(({ type }) => KEPT.has(type))
    .map(({ start, end }) => png.subarray(start, end));
  if (tags) chunks.splice(1, 0, exifChunk(tags));
  return [Uint8Array.from(SIGNATURE), ...chunks];
}
