import { joinBytes } from "../../src/core/storage/join-bytes";
import {
  ascii,
  startsWith,
  typeAt,
  uint16,
  uint32,
  viewOf,
} from "../../src/features/sharing/domain/byte-fields";

// The boxes are those of ISO/IEC 23008-12, in the versions that elheif writes.

const HEADER_BYTES = 8;
const VERSION_BYTES = 4;
/** Version 0, with offsets, lengths and base offsets of four bytes each. */
const LOCATIONS_HEADER = [...uint32(0), 0x44, 0x40];

/** Each box's content, by its type. */
function readBoxes(bytes: Uint8Array): Record<string, Uint8Array> {
  const boxes: Record<string, Uint8Array> = {};
  for (let at = 0; at < bytes.length;) {
    const size = viewOf(bytes).getUint32(at);
    if (size < HEADER_BYTES) throw new Error("Unexpected box size in HEIC");
    boxes[typeAt(bytes, at + 4)] = bytes.subarray(at + HEADER_BYTES, at + size);
    at += size;
  }
  return boxes;
}

function writeBoxes(boxes: Record<string, ArrayLike<number>>): Uint8Array {
  return joinBytes(
    Object.entries(boxes).flatMap(([type, content]) => [
      Uint8Array.of(...uint32(HEADER_BYTES + content.length), ...ascii(type)),
      new Uint8Array(content),
    ]),
  );
}

/** The entries of an "iloc" box, pointing `distance` bytes further into the file. */
function movedLocations(iloc: Uint8Array, distance: number): Uint8Array {
  if (!startsWith(iloc, LOCATIONS_HEADER)) {
    throw new Error("Unexpected item locations in HEIC");
  }
  const entries = iloc.slice(LOCATIONS_HEADER.length + 2);
  const view = viewOf(entries);
  // Each has an id, a data reference, a base offset, a count of extents, and those.
  for (let at = 0; at < entries.length; at += 10 + 8 * view.getUint16(at + 8)) {
    view.setUint32(at + 4, view.getUint32(at + 4) + distance);
  }
  return entries;
}

/** Adds an Exif item that describes the main image. elheif has no call for it. */
export function withExifItem(heic: Uint8Array, tiff: Uint8Array): Uint8Array {
  const { ftyp, meta, mdat } = readBoxes(heic);
  if (!ftyp || !meta || !mdat) throw new Error("Not a HEIC file");
  const inMeta = readBoxes(meta.subarray(VERSION_BYTES));
  const { pitm, iinf, iloc, iref = uint32(0) } = inMeta;
  if (!pitm || !iinf || !iloc) throw new Error("No main image in HEIC");

  const name = ascii("Exif\0\0");
  const item = Uint8Array.of(...uint32(name.length), ...name, ...tiff);
  // Items are numbered from 1, so the new one's id is also their new count.
  const id = uint16(viewOf(iinf).getUint16(VERSION_BYTES) + 1);
  const info = writeBoxes({
    // Version 2, hidden, unprotected and unnamed.
    infe: [2, 0, 0, 1, ...id, ...uint16(0), ...ascii("Exif\0")],
  });
  const reference = writeBoxes({
    cdsc: [...id, ...uint16(1), ...pitm.subarray(VERSION_BYTES)],
  });

  // The item goes at the end of the file. All data moves by as much as "meta" grows.
  const metaAfter = (growth: number) => {
    const extent = [...uint32(heic.length + growth), ...uint32(item.length)];
    const location = [
      ...id,
      ...uint16(0),
      ...uint32(0),
      ...uint16(1),
      ...extent,
    ];
    const locations = [...movedLocations(iloc, growth), ...location];
    return joinBytes([
      meta.subarray(0, VERSION_BYTES),
      writeBoxes({
        ...inMeta,
        iloc: [...LOCATIONS_HEADER, ...id, ...locations],
        iinf: [
          ...uint32(0),
          ...id,
          ...iinf.subarray(VERSION_BYTES + 2),
          ...info,
        ],
        iref: [...iref, ...reference],
      }),
    ]);
  };
  return writeBoxes({
    ftyp,
    meta: metaAfter(metaAfter(0).length - meta.length),
    mdat: joinBytes([mdat, item]),
  });
}
