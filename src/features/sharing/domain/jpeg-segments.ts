import { joinBytes } from "../../../core/storage/join-bytes";
import { startsWith, uint16, viewOf } from "./byte-fields";
import { requireWellFormed } from "./malformed-image";

export const MARKER = {
  huffmanTables: 0xc4,
  start: 0xd8,
  end: 0xd9,
  scan: 0xda,
  quantizationTables: 0xdb,
  restartInterval: 0xdd,
  exif: 0xe1,
  profile: 0xe2,
  adobe: 0xee,
  comment: 0xfe,
} as const;

/** A camera writes a few dozen. The cap keeps a crafted file from filling memory. */
const MAX_SEGMENTS = 10_000;

export interface Segment {
  readonly marker: number;
  /** What the segment's length covers, after the length itself. */
  readonly body: Uint8Array;
  /** From the marker on. A scan includes its coded picture data. */
  readonly whole: Uint8Array;
}

/** Baseline, extended and progressive: the kinds that phones can show. */
export const isFrame = ({ marker }: Segment) =>
  marker >= 0xc0 && marker <= 0xc2;

export const isScan = ({ marker }: Segment) => marker === MARKER.scan;

/** APP0 to APP15, and comments. */
export const isAnnotation = ({ marker }: Segment) =>
  (marker & 0xf0) === 0xe0 || marker === MARKER.comment;

export function writeSegment(
  marker: number,
  header: readonly number[],
  content: Uint8Array,
): Uint8Array {
  const length = uint16(2 + header.length + content.length);
  return joinBytes([
    Uint8Array.of(0xff, marker, ...length, ...header),
    content,
  ]);
}

function isWholeTables(body: Uint8Array, lengthAt: (at: number) => number) {
  let at = 0;
  while (at < body.length) at += lengthAt(at);
  return at === body.length;
}

/** A length that is too great would carry the next segment along unseen. */
function isExactCoding(segment: Segment): boolean {
  const { marker, body } = segment;
  const byteAt = (at: number) => body[at] ?? 0;
  switch (marker) {
    case MARKER.quantizationTables:
      return isWholeTables(body, (at) => {
        if (byteAt(at) & 0xec) return Infinity;
        return byteAt(at) & 0x10 ? 129 : 65;
      });
    case MARKER.huffmanTables:
      return isWholeTables(body, (at) => {
        if (byteAt(at) & 0xec) return Infinity;
        const codeCounts = body.subarray(at + 1, at + 17);
        return codeCounts.reduce((sum, count) => sum + count, 17);
      });
    case MARKER.restartInterval:
      return body.length === 2;
    case MARKER.scan:
      return body.length === 4 + 2 * byteAt(0);
    default:
      return isFrame(segment) && body.length === 6 + 3 * byteAt(5);
  }
}

/** In picture data, 0xFF comes only before a zero, a restart marker or itself. */
function endOfPictureData(jpeg: Uint8Array, from: number): number {
  let at = jpeg.indexOf(0xff, from);
  while (at >= 0) {
    const next = jpeg[at + 1] ?? 0;
    if (next !== 0 && next !== 0xff && (next & 0xf8) !== 0xd0) return at;
    at = jpeg.indexOf(0xff, at + 1);
  }
  return jpeg.length;
}

function segmentAt(jpeg: Uint8Array, start: number): Segment {
  requireWellFormed(start + 4 <= jpeg.length);
  const view = viewOf(jpeg);
  const marker = view.getUint8(start + 1);
  const bodyEnd = start + 2 + view.getUint16(start + 2);
  requireWellFormed(bodyEnd >= start + 4 && bodyEnd <= jpeg.length);
  const end =
    marker === MARKER.scan ? endOfPictureData(jpeg, bodyEnd) : bodyEnd;
  return {
    marker,
    body: jpeg.subarray(start + 4, bodyEnd),
    whole: jpeg.subarray(start, end),
  };
}

/**
 * What lies between the first image's start and end markers. Fails with
 * `MalformedImageError`.
 */
export function readSegments(jpeg: Uint8Array): Segment[] {
  requireWellFormed(startsWith(jpeg, [0xff, MARKER.start]));
  const segments: Segment[] = [];
  for (let at = 2; ;) {
    // Some cameras align their segments with zeros.
    while (jpeg[at] === 0) at += 1;
    requireWellFormed(jpeg[at] === 0xff && segments.length < MAX_SEGMENTS);
    // Any marker may be padded with more 0xFF.
    while (jpeg[at + 1] === 0xff) at += 1;
    if (jpeg[at + 1] === MARKER.end) break;
    const segment = segmentAt(jpeg, at);
    requireWellFormed(isAnnotation(segment) || isExactCoding(segment));
    segments.push(segment);
    at += segment.whole.length;
  }
  requireWellFormed(
    segments.filter(isFrame).length === 1 &&
      segments.findIndex(isFrame) < segments.findIndex(isScan),
  );
  return segments;
}
