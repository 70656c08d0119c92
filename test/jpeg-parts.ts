/** Parts for JPEGs of any shape, written without the app's own code. */

/** In every part that must not be shared. */
export const SECRET = "SECRET";

export const bytes = (...parts: (string | ArrayLike<number>)[]) =>
  Buffer.concat(
    parts.map((part) =>
      typeof part === "string"
        ? Buffer.from(part, "latin1")
        : new Uint8Array(part),
    ),
  );

export function field(size: number, value: number, lowByteFirst = false) {
  const written = Buffer.alloc(size);
  written.writeUIntBE(value, 0, size);
  return lowByteFirst ? written.reverse() : written;
}

export function segment(marker: number, ...parts: Parameters<typeof bytes>) {
  const body = bytes(...parts);
  return bytes([0xff, marker], field(2, body.length + 2), body);
}

export const jpegOf = (...parts: Parameters<typeof bytes>) =>
  bytes([0xff, 0xd8], ...parts, [0xff, 0xd9]);

const oneCode = (table: number) => segment(0xc4, [table, 1], Buffer.alloc(16));

/** A grey progressive picture of 8 by 8 pixels, in the order of its file. */
export const PICTURE = {
  quantization: segment(0xdb, [0], Buffer.alloc(64, 1)),
  frame: segment(0xc2, [8, 0, 8, 0, 8, 1, 1, 0x11, 0]),
  restartInterval: segment(0xdd, [0, 1]),
  firstCodes: oneCode(0x00),
  firstScan: bytes(segment(0xda, [1, 1, 0, 0, 0, 0]), [0x7f]),
  lastCodes: oneCode(0x10),
  lastScan: bytes(segment(0xda, [1, 1, 0, 1, 63, 0]), [0x7f]),
};

export const pictureAfter = (...header: Parameters<typeof bytes>) =>
  jpegOf(...header, ...Object.values(PICTURE));

/** A camera's make, an orientation and a latitude, then a thumbnail. */
export function cameraExif(orientation: number, lowByteFirst = false) {
  const short = (value: number) => field(2, value, lowByteFirst);
  const long = (value: number) => field(4, value, lowByteFirst);
  const entry = (tag: number, type: number, count: number, value: Buffer) =>
    bytes(short(tag), short(type), long(count), value);
  return segment(
    0xe1,
    bytes("Exif\0\0", lowByteFirst ? "II" : "MM", short(42), long(8)),
    short(3),
    entry(0x010f, 2, 8, long(50)),
    entry(0x0112, 3, 1, bytes(short(orientation), [0, 0])),
    entry(0x8825, 4, 1, long(58)),
    bytes(long(0), SECRET, [0, 0]),
    bytes(short(1), entry(2, 5, 3, long(76)), long(0)),
    ...[48, 1, 51, 1, 30, 1].map(long),
    pictureAfter(segment(0xfe, SECRET)),
  );
}

export function aProfile(size: number) {
  const profile = Buffer.alloc(size, "colour");
  profile.fill(0, 0, 132).writeUInt32BE(size);
  profile.write("acsp", 36);
  return profile;
}

export const profilePart = (number: number, count: number, part: Buffer) =>
  segment(0xe2, "ICC_PROFILE\0", [number, count], part);

/** One of each kind that cameras and editors write, EXIF aside. */
export const ANNOTATIONS = [
  segment(0xe0, "JFIF\0", [1, 2, 0, 0, 1, 0, 1, 2, 1], SECRET),
  segment(0xe0, "JFXX\0", [0x10], pictureAfter(segment(0xfe, SECRET))),
  segment(0xe1, "http://ns.adobe.com/xap/1.0/\0", `<x>${SECRET}</x>`),
  segment(0xe2, "MPF\0", SECRET),
  segment(0xe4, SECRET),
  segment(0xeb, "JP", SECRET),
  segment(0xed, "Photoshop 3.0\0", "8BIM", SECRET),
  segment(0xee, SECRET),
  segment(0xfe, SECRET),
];
