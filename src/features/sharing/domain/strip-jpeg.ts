import { joinBytes } from "../../../core/storage/join-bytes";
import { ascii, startsWith } from "./byte-fields";
import { readOrientation, UPRIGHT, writeTiff, type CaptureTags } from "./exif";
import { profileSegments } from "./jpeg-profile";
import {
  isAnnotation,
  isScan,
  MARKER,
  readSegments,
  writeSegment,
  type Segment,
} from "./jpeg-segments";

const EXIF = ascii("Exif\0\0");
const ADOBE = ascii("Adobe");
const ADOBE_FIELD_BYTES = 7;

function contentOf(
  segments: readonly Segment[],
  marker: number,
  name: readonly number[],
): Uint8Array | undefined {
  return segments
    .find((each) => each.marker === marker && startsWith(each.body, name))
    ?.body.subarray(name.length);
}

function exifSegments(header: readonly Segment[], tags: CaptureTags | null) {
  const tiff = contentOf(header, MARKER.exif, EXIF);
  const orientation = tiff ? readOrientation(tiff) : UPRIGHT;
  if (!tags && orientation === UPRIGHT) return [];
  return [writeSegment(MARKER.exif, EXIF, writeTiff(tags, orientation))];
}

/** Adobe's segment says whether the channels are RGB or YCbCr. */
function adobeSegments(header: readonly Segment[]) {
  const fields = contentOf(header, MARKER.adobe, ADOBE);
  if (!fields || fields.length < ADOBE_FIELD_BYTES) return [];
  return [
    writeSegment(MARKER.adobe, ADOBE, fields.subarray(0, ADOBE_FIELD_BYTES)),
  ];
}

/**
 * The same picture, not recompressed, with only what it needs to show upright
 * and in its colours, and with `tags`. Fails with `MalformedImageError`.
 */
export function stripJpeg(
  jpeg: Uint8Array,
  tags: CaptureTags | null,
): Uint8Array {
  const segments = readSegments(jpeg);
  // Viewers heed no annotation that comes after the picture has begun.
  const header = segments.slice(0, segments.findIndex(isScan));
  return joinBytes([
    Uint8Array.of(0xff, MARKER.start),
    ...exifSegments(header, tags),
    ...profileSegments(header),
    ...adobeSegments(header),
    ...segments.filter((each) => !isAnnotation(each)).map(({ whole }) => whole),
    Uint8Array.of(0xff, MARKER.end),
  ]);
}
