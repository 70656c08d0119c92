import fc from "fast-check";
import { someDetails } from "../../../../../test/builders";
import {
  ANNOTATIONS,
  aProfile,
  bytes,
  cameraExif,
  field,
  jpegOf,
  PICTURE,
  pictureAfter,
  profilePart,
  SECRET,
  segment,
} from "../../../../../test/jpeg-parts";
import { readTags } from "../../../../../test/read-tags";
import { hasSamples, samplesIn } from "../../../../../test/samples";
import { captureTags } from "../exif";
import { MalformedImageError } from "../malformed-image";
import { stripJpeg } from "../strip-jpeg";

const strip = (jpeg, tags = null) => Buffer.from(stripJpeg(jpeg, tags));
const COMMENT = segment(0xfe, SECRET);
const ADOBE = bytes("Adobe", [0, 100, 0, 0, 0, 0, 1]);

test("leaves the picture's own bytes, and nothing before, between or after them", () => {
  const everywhere = Object.values(PICTURE).flatMap((part) => [part, COMMENT]);
  const jpeg = bytes(
    jpegOf(cameraExif(1), ...ANNOTATIONS, ...everywhere, cameraExif(6)),
    pictureAfter(cameraExif(1)),
    SECRET,
  );
  expect(readTags(jpeg).tags).toHaveProperty("GPSLatitude");
  expect(strip(jpeg)).toEqual(pictureAfter());
});

test("reads past padding, stuffed bytes and restart markers", () => {
  const picture = [...Object.values(PICTURE), [0xff, 0, 0xff, 0xd0, 1, 0xff]];
  expect(strip(jpegOf([0xff, 0xff], COMMENT, [0, 0, 0], ...picture))).toEqual(
    jpegOf(...picture),
  );
});

test.each([0, 1, 2, 3, 4, 5, 6, 7, 8, 9])(
  "keeps orientation %i only if it turns the picture",
  (value) => {
    for (const lowByteFirst of [false, true]) {
      const { tags } = readTags(
        strip(pictureAfter(cameraExif(value, lowByteFirst))),
      );
      expect(tags).toEqual(
        value > 1 && value < 9 ? { Orientation: value } : {},
      );
    }
  },
);

test("keeps a colour profile of several parts, in order and without padding", () => {
  const profile = aProfile(70_000);
  const jpeg = pictureAfter(
    profilePart(2, 2, bytes(profile.subarray(30_000), [0, 0])),
    profilePart(1, 2, profile.subarray(0, 30_000)),
    segment(0xee, ADOBE, SECRET),
  );
  const expected = pictureAfter(
    profilePart(1, 2, profile.subarray(0, 65_519)),
    profilePart(2, 2, profile.subarray(65_519)),
    segment(0xee, ADOBE),
  );
  expect(strip(jpeg).equals(expected)).toBe(true);
});

test.each([
  ["2026-11-03T23:15:02.123-08:00", "2026:11:03 23:15:02", "-08:00"],
  ["2026-11-03T09:15Z", "2026:11:03 09:15:00", "+00:00"],
])(
  "adds only capture date, zoom and the UV flag: %s",
  (capturedAt, date, offset) => {
    const tags = captureTags(
      someDetails({ capturedAt, zoom: "2x", isUV: true }),
    );
    expect(readTags(strip(pictureAfter(cameraExif(6)), tags)).tags).toEqual({
      Orientation: 6,
      DateTimeOriginal: date,
      OffsetTimeOriginal: offset,
      DigitalZoomRatio: "2",
      UserComment: "UV: yes",
    });
  },
);

test("refuses a file that is cut anywhere, or has no picture", () => {
  const jpeg = pictureAfter(cameraExif(6));
  for (let length = 0; length < jpeg.length; length++) {
    expect(() => strip(jpeg.subarray(0, length))).toThrow(MalformedImageError);
  }
  expect(() => strip(jpegOf(COMMENT))).toThrow(/cut short or malformed/);
});

describe("a mangled file gives a clean one or a clear error", () => {
  function outcomeOf(jpeg, secrets) {
    let stripped;
    try {
      stripped = strip(jpeg);
    } catch (error) {
      expect(error).toBeInstanceOf(MalformedImageError);
      return "refused";
    }
    const { Orientation, ...others } = readTags(stripped).tags;
    expect(others).toEqual({});
    expect(secrets.filter((secret) => stripped.includes(secret))).toEqual([]);
    expect(strip(stripped).equals(stripped)).toBe(true);
    return "clean";
  }

  const MARKER_LIKE = fc.constantFrom(
    0,
    0xff,
    0xc4,
    0xd8,
    0xd9,
    0xda,
    0xdb,
    0xe1,
  );
  const someBytes = fc.array(fc.oneof(MARKER_LIKE, fc.nat(255)), {
    maxLength: 4,
  });

  function checkMangled(original, span, secrets, numRuns) {
    const at = fc.noBias(fc.nat(span));
    const splice = fc.oneof(
      { weight: 3, arbitrary: fc.tuple(at, someBytes) },
      fc.tuple(at, someBytes, fc.nat(80)),
      fc.tuple(at, someBytes, fc.constantFrom(0, Infinity)),
    );
    const outcomes = new Set();
    fc.assert(
      fc.property(
        fc.array(splice, { minLength: 1, maxLength: 3 }),
        (splices) => {
          const mangled = splices.reduce(
            (jpeg, [start, added, removed = added.length]) =>
              bytes(
                jpeg.subarray(0, start),
                added,
                jpeg.subarray(start + removed),
              ),
            original,
          );
          outcomes.add(outcomeOf(mangled, secrets));
        },
      ),
      { numRuns },
    );
    expect(outcomes).toEqual(new Set(["clean", "refused"]));
  }

  const kept = [
    profilePart(1, 1, aProfile(140)),
    segment(0xee, ADOBE),
    ...Object.values(PICTURE),
  ];

  test("with bytes changed, added, removed or cut off", () => {
    const jpeg = bytes(
      jpegOf(
        cameraExif(6),
        ...ANNOTATIONS,
        ...kept.slice(0, -1),
        COMMENT,
        PICTURE.lastScan,
      ),
      pictureAfter(COMMENT),
    );
    checkMangled(jpeg, jpeg.length, [SECRET], 4000);
  });

  test("with a segment stretched over the metadata after it", () => {
    const index = fc.nat(kept.length - 1);
    const marker = fc.constantFrom(0xe0, 0xe1, 0xe2, 0xed, 0xfe);
    fc.assert(
      fc.property(index, marker, fc.nat(200), (index, marker, padding) => {
        const hidden = segment(marker, SECRET, Buffer.alloc(padding));
        const stretched = bytes(kept[index], hidden);
        stretched.set(field(2, stretched.length - 2), 2);
        outcomeOf(jpegOf(...kept.with(index, stretched)), [SECRET]);
      }),
      { numRuns: 2000 },
    );
  });

  (hasSamples ? test : test.skip)("from a real camera", () => {
    for (const { bytes: jpeg } of samplesIn("camera")) {
      checkMangled(jpeg, 24_000, ["NIKON", "iPhone", "ns.adobe.com"], 150);
    }
  });
});
