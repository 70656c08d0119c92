import { writeFileSync } from "node:fs";
import {
  ANNOTATIONS,
  bytes,
  cameraExif,
  pictureAfter,
  SECRET,
} from "../test/jpeg-parts";
import { readTags } from "../test/read-tags";
import { hasSamples, samplesIn } from "../test/samples";
import { openPictureReader } from "./support/picture-reader";
import { choose, filesIn, openShareOn, shareFiles } from "./support/sharing";
import { storedFiles } from "./support/stored-files";
import { expect, test } from "./support/test";

/** A small wide-gamut photo with a location, every other kind of metadata, and a second image. */
async function tellTalePhoto(page, orientation) {
  const uri = await page.evaluate(() => {
    const canvas = document.createElement("canvas");
    const pen = canvas.getContext("2d", { colorSpace: "display-p3" });
    pen.fillStyle = "#c83c1e";
    pen.fillRect(0, 0, 300, 150);
    pen.fillStyle = "#28b450";
    pen.fillRect(0, 0, 100, 60);
    return canvas.toDataURL("image/jpeg");
  });
  const plain = Buffer.from(uri.split(",")[1], "base64");
  const exif = cameraExif(orientation);
  const photo = {
    path: test.info().outputPath(`photo-${orientation}.jpg`),
    bytes: bytes(
      plain.subarray(0, 2),
      exif,
      ...ANNOTATIONS,
      plain.subarray(2),
      pictureAfter(exif),
    ),
  };
  writeFileSync(photo.path, photo.bytes);
  expect(readTags(photo.bytes).tags).toHaveProperty("GPSLatitude");
  return photo;
}

function captureTagsFor(name) {
  const stamp = /.*_(\d{4})(\d\d)(\d\d)-(\d\d)(\d\d)(\d\d).*/;
  return {
    DateTimeOriginal: name.replace(stamp, "$1:$2:$3 $4:$5:$6"),
    OffsetTimeOriginal: expect.stringMatching(/^\+0[12]:00$/),
    DigitalZoomRatio: "1",
    UserComment: "UV: no",
  };
}

async function checkEveryWay({ app, browser }, photos, secrets) {
  const reader = await openPictureReader(browser);
  const originals = [];
  for (const { bytes } of photos) {
    originals.push({
      ...readTags(bytes),
      ...(await reader.look(bytes, "jpeg")),
    });
  }
  await openShareOn(
    app,
    photos.map(({ path }) => path),
    "Arm: left/upper",
  );

  for (const format of ["jpeg", "png", "heic"]) {
    for (const withMetadata of [false, true]) {
      await choose(app, format.toUpperCase());
      await app.control("switch", "Include metadata").setChecked(withMetadata);
      const files = await shareFiles(app, photos.length);
      expect(new Set(files.map(({ name }) => name)).size).toBe(photos.length);

      for (const [index, { name, bytes }] of files.entries()) {
        const original = originals[index];
        const which = `${photos[index].path} as ${name}`;
        const { Orientation } = original.tags;
        const isJpeg = format === "jpeg";
        expect(name).toMatch(
          RegExp(`^Arm-left-upper_[-\\d]+\\.${isJpeg ? "jpg" : format}$`),
        );
        expect(readTags(bytes), which).toEqual({
          format,
          profile: isJpeg ? original.profile : undefined,
          tags: {
            ...(isJpeg && Orientation > 1 && { Orientation }),
            ...(withMetadata && captureTagsFor(name)),
          },
        });
        expect(secrets.filter((secret) => bytes.includes(secret))).toEqual([]);

        const { size, colours } = await reader.look(bytes, format);
        const gaps = colours.map((value, at) =>
          Math.abs(value - original.colours[at]),
        );
        expect(size, which).toEqual(original.size);
        expect(Math.max(...gaps), which).toBeLessThanOrEqual(isJpeg ? 0 : 6);
      }
    }
  }
  await reader.close();
}

test("acceptance 09: a JPEG ZIP holds 2 JPEGs with no location or other metadata", async ({
  app,
  page,
}) => {
  const { path } = await tellTalePhoto(page, 1);
  await openShareOn(app, [path, path], "Épaule 左");
  await expect(app.control("radio", "JPEG")).toBeChecked();
  await expect(app.control("switch", "Include metadata")).not.toBeChecked();
  await choose(app, "ZIP");

  const [zip] = await shareFiles(app);
  expect(zip.name).toMatch(/^Images_\d{8}-\d{6}\.zip$/);
  expect(filesIn(zip)).toHaveLength(2);
  for (const { name, bytes } of filesIn(zip)) {
    expect(name).toMatch(/^Épaule 左_\d{8}-\d{6}(-2)?\.jpg$/);
    const { format, tags } = readTags(bytes);
    expect({ format, tags }).toEqual({ format: "jpeg", tags: {} });
    expect(bytes.includes(SECRET)).toBe(false);
  }
  await expect(async () =>
    expect(await storedFiles(page, "scratch")).toEqual([]),
  ).toPass();
});

test("each format is upright, in its colours, and has only the allowed tags", async ({
  app,
  page,
  browser,
}) => {
  const photo = await tellTalePhoto(page, 7);
  await checkEveryWay({ app, browser }, [photo], [SECRET]);
});

test("every sample photo is shared cleanly in each format", async ({
  app,
  browser,
}) => {
  test.skip(!hasSamples, "MACULE_SAMPLES is not set");
  test.setTimeout(600_000);
  const samples = ["camera", "dermoscopy", "orientation"].flatMap((folder) =>
    samplesIn(folder),
  );
  expect(samples).toHaveLength(16);
  await checkEveryWay({ app, browser }, samples, [
    "NIKON",
    "iPhone",
    "ns.adobe.com",
    "Photoshop",
  ]);
});
