import { joinBytes } from "../../../core/storage/join-bytes";
import { ascii, startsWith, typeAt, viewOf } from "./byte-fields";
import { MARKER, writeSegment, type Segment } from "./jpeg-segments";

const NAME = ascii("ICC_PROFILE\0");
/** The name, the part's number and the count of parts. */
const HEADER_BYTES = NAME.length + 2;
const PART_BYTES = 0xffff - 2 - HEADER_BYTES;

/** Null also for a broken profile, which viewers ignore as well. */
function readProfile(segments: readonly Segment[]): Uint8Array | null {
  const numberOf = (part: Uint8Array) => part[NAME.length] ?? 0;
  const parts = segments
    .filter(({ marker }) => marker === MARKER.profile)
    .map(({ body }) => body)
    .filter((body) => startsWith(body, NAME))
    .sort((a, b) => numberOf(a) - numberOf(b));
  if (parts.some((part, index) => numberOf(part) !== index + 1)) return null;

  const joined = joinBytes(parts.map((part) => part.subarray(HEADER_BYTES)));
  if (typeAt(joined, 36) !== "acsp") return null;
  const size = viewOf(joined).getUint32(0);
  // Some cameras pad a profile with zeros. Any other excess may lie inside it.
  const fits = size <= joined.length && !joined.subarray(size).some(Boolean);
  return fits ? joined.subarray(0, size) : null;
}

/** The colour profile, written anew so that nothing else rides along with it. */
export function profileSegments(segments: readonly Segment[]): Uint8Array[] {
  const profile = readProfile(segments);
  if (!profile) return [];
  const count = Math.ceil(profile.length / PART_BYTES);
  return Array.from({ length: count }, (_, index) =>
    writeSegment(
      MARKER.profile,
      [...NAME, index + 1, count],
      profile.subarray(index * PART_BYTES, (index + 1) * PART_BYTES),
    ),
  );
}
