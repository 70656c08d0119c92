import type { ExifTags } from "../../../core/device/image-renderer";
import type { ImageDetails } from "../../../core/library/records";
import { ascii, startsWith, uint16, uint32, viewOf } from "./byte-fields";
import { clockReading } from "./clock-reading";

export const UPRIGHT = 1;

const HIGH_BYTE_FIRST = ascii("MM\0*");
const LOW_BYTE_FIRST = ascii("II*\0");
const HEADER_BYTES = 8;
const ENTRY_BYTES = 12;

const TAG = {
  orientation: 0x0112,
  exifDirectory: 0x8769,
  dateTimeOriginal: 0x9003,
  offsetTimeOriginal: 0x9011,
  userComment: 0x9286,
  digitalZoomRatio: 0xa404,
};

const TEXT = { code: 2, bytes: 1 };
const SHORT = { code: 3, bytes: 2 };
const LONG = { code: 4, bytes: 4 };
const RATIO = { code: 5, bytes: 8 };
const RAW = { code: 7, bytes: 1 };

type Entry = readonly [tag: number, type: typeof TEXT, value: number[]];

/** All that "Include metadata" adds: capture date, zoom and the UV flag. */
export type CaptureTags = Omit<ExifTags, "tiff">;

export function captureTags({
  capturedAt,
  zoom,
  isUV,
}: Pick<ImageDetails, "capturedAt" | "zoom" | "isUV">): CaptureTags {
  const { date, time, offset } = clockReading(capturedAt);
  return {
    dateTimeOriginal: `${date.join(":")} ${time.join(":")}`,
    offsetTimeOriginal: offset,
    digitalZoomRatio: zoom === "2x" ? 2 : 1,
    userComment: isUV ? "UV: yes" : "UV: no",
  };
}

/** A value of over four bytes follows the entries, and its entry points to it. */
function writeDirectory(entries: readonly Entry[], offset: number): number[] {
  const valuesAt = offset + 2 + entries.length * ENTRY_BYTES + 4;
  const values: number[] = [];
  const fields = entries.flatMap(([tag, type, value]) => {
    const count = value.length / type.bytes;
    const head = [...uint16(tag), ...uint16(type.code), ...uint32(count)];
    if (value.length <= 4) {
      return [...head, ...value, 0, 0, 0].slice(0, ENTRY_BYTES);
    }
    const pointer = uint32(valuesAt + values.length);
    // Each value starts at an even offset.
    values.push(...value, ...(value.length % 2 ? [0] : []));
    return [...head, ...pointer];
  });
  return [...uint16(entries.length), ...fields, ...uint32(0), ...values];
}

function captureEntries(tags: CaptureTags): Entry[] {
  const zoom = [...uint32(tags.digitalZoomRatio), ...uint32(1)];
  return [
    [TAG.dateTimeOriginal, TEXT, ascii(`${tags.dateTimeOriginal}\0`)],
    [TAG.offsetTimeOriginal, TEXT, ascii(`${tags.offsetTimeOriginal}\0`)],
    [TAG.userComment, RAW, ascii(`ASCII\0\0\0${tags.userComment}`)],
    [TAG.digitalZoomRatio, RATIO, zoom],
  ];
}

/** Made from the library's record. No byte of the camera's own EXIF is copied. */
export function writeTiff(
  tags: CaptureTags | null,
  orientation = UPRIGHT,
): Uint8Array {
  function firstDirectory(exifAt: number) {
    const entries: Entry[] = [];
    if (orientation !== UPRIGHT) {
      entries.push([TAG.orientation, SHORT, uint16(orientation)]);
    }
    if (tags) entries.push([TAG.exifDirectory, LONG, uint32(exifAt)]);
    return writeDirectory(entries, HEADER_BYTES);
  }
  const exifAt = HEADER_BYTES + firstDirectory(0).length;
  return Uint8Array.of(
    ...HIGH_BYTE_FIRST,
    ...uint32(HEADER_BYTES),
    ...firstDirectory(exifAt),
    ...(tags ? writeDirectory(captureEntries(tags), exifAt) : []),
  );
}

/** From 1 to 8. Like a viewer, it takes one that is missing or broken as upright. */
export function readOrientation(tiff: Uint8Array): number {
  const lowFirst = startsWith(tiff, LOW_BYTE_FIRST);
  const isTiff = lowFirst || startsWith(tiff, HIGH_BYTE_FIRST);
  if (!isTiff || tiff.length < HEADER_BYTES) return UPRIGHT;
  const view = viewOf(tiff);
  const start = view.getUint32(4, lowFirst) + 2;
  if (start > tiff.length) return UPRIGHT;
  const count = view.getUint16(start - 2, lowFirst);
  const end = Math.min(tiff.length, start + count * ENTRY_BYTES);
  for (let at = start; at + ENTRY_BYTES <= end; at += ENTRY_BYTES) {
    if (view.getUint16(at, lowFirst) !== TAG.orientation) continue;
    const orientation =
      view.getUint16(at + 2, lowFirst) === LONG.code
        ? view.getUint32(at + 8, lowFirst)
        : view.getUint16(at + 8, lowFirst);
    return orientation >= 1 && orientation <= 8 ? orientation : UPRIGHT;
  }
  return UPRIGHT;
}
