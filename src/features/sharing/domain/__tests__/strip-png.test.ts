import { crc32, deflateSync } from "node:zlib";
import { someDetails } from "../../../../../test/builders";
import { bytes, field, SECRET } from "../../../../../test/jpeg-parts";
import { readTags } from "../../../../../test/read-tags";
import { captureTags, writeTiff } from "../exif";
import { MalformedImageError } from "../malformed-image";
import { stripPng } from "../strip-png";

function chunk(type, content = "") {
  const checked = bytes(type, content);
  return bytes(field(4, content.length), checked, field(4, crc32(checked)));
}

const PIXELS = deflateSync(bytes([0, 200, 60, 30]));
const COLOUR = chunk("sRGB", [0]);

const pngWith = (before, after = []) =>
  bytes(
    "\x89PNG\r\n\x1a\n",
    chunk("IHDR", bytes(field(4, 1), field(4, 1), [8, 2, 0, 0, 0])),
    ...before,
    chunk("IDAT", PIXELS.subarray(0, 5)),
    chunk("IDAT", PIXELS.subarray(5)),
    ...after,
    chunk("IEND"),
  );

const EXTRAS = ["eXIf", "tEXt", "iTXt", "zTXt", "tIME", "pHYs", "iDOT"].map(
  (type) => chunk(type, SECRET),
);
const ANNOTATED = bytes(pngWith([...EXTRAS, COLOUR], EXTRAS), SECRET);

test("keeps only the picture and its colour space", () => {
  expect(Buffer.concat(stripPng(ANNOTATED, null))).toEqual(pngWith([COLOUR]));
});

test("adds capture date, zoom and the UV flag before the picture", () => {
  const tags = captureTags(someDetails());
  const png = Buffer.concat(stripPng(ANNOTATED, tags));
  expect(png).toEqual(pngWith([chunk("eXIf", writeTiff(tags)), COLOUR]));
  expect(readTags(png).tags).toEqual({
    DateTimeOriginal: "2026:11:03 09:15:02",
    OffsetTimeOriginal: "+01:00",
    DigitalZoomRatio: "1",
    UserComment: "UV: no",
  });
});

test("refuses a file that is cut anywhere", () => {
  const png = pngWith([COLOUR]);
  for (let length = 0; length < png.length; length++) {
    expect(() => stripPng(png.subarray(0, length), null)).toThrow(
      MalformedImageError,
    );
  }
});
