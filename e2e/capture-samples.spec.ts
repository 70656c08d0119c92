import { hasSamples, samplesIn } from "../test/samples";
import {
  feedCamera,
  fullPhoto,
  shownBytes,
  takePhotos,
  timelineImages,
} from "./support/capture";
import { expect, test } from "./support/test";

test.skip(!hasSamples, "MACULE_SAMPLES is not set");

async function saveAndRestart(app, samples) {
  await app.open("demo");
  await feedCamera(
    app,
    samples.map(({ path }) => path),
  );
  await app.press(/^P-04/, "Open Calf 1", "Capture");
  await takePhotos(app, samples.length);
  await app.press("Review", "Save all");
  await expect(app.heading("Calf 1")).toBeVisible();
  await app.restart();
  await app.press(/^P-04/, "Open Calf 1");
}

/** Its proportions, and a coarse grid of its colours as the browser draws it. */
const sketchOf = (photo) =>
  photo.evaluate(async (image) => {
    await image.decode();
    const pen = new OffscreenCanvas(8, 8).getContext("2d");
    pen.imageSmoothingQuality = "high";
    pen.drawImage(image, 0, 0, 8, 8);
    return {
      aspect: image.naturalWidth / image.naturalHeight,
      colours: [...pen.getImageData(0, 0, 8, 8).data],
    };
  });

test("real dermoscopic photos come back byte for byte", async ({ app }) => {
  const samples = samplesIn("dermoscopy");
  expect(samples).toHaveLength(5);
  await saveAndRestart(app, samples);
  for (const [index, { name, bytes }] of samples.entries()) {
    await timelineImages(app).nth(index).click();
    const shown = await shownBytes(fullPhoto(app, /^P-04 · Calf 1/));
    expect(shown.equals(bytes), name).toBe(true);
    await app.press("Back");
  }
});

test("all eight EXIF orientations show upright, small and large", async ({
  app,
}) => {
  const samples = samplesIn("orientation");
  expect(samples).toHaveLength(8);
  await saveAndRestart(app, samples);
  const upright = await sketchOf(timelineImages(app).first().locator("img"));
  for (const [index, { name }] of samples.entries()) {
    const tile = timelineImages(app).nth(index);
    const small = await sketchOf(tile.locator("img"));
    const { width, height } = await tile.locator("img").boundingBox();
    expect(width / height, name).toBeCloseTo(1.5);
    await tile.click();
    const large = await sketchOf(fullPhoto(app, /^P-04 · Calf 1/));
    for (const { aspect, colours } of [small, large]) {
      const gaps = colours.map((value, at) =>
        Math.abs(value - upright.colours[at]),
      );
      expect(aspect, name).toBeCloseTo(1.5);
      expect(Math.max(...gaps), name).toBeLessThan(50);
    }
    await app.press("Back");
  }
});
