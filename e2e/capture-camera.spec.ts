import {
  expectSliders,
  fullPhoto,
  shownBytes,
  takePhotos,
  timelineImages,
  tray,
} from "./support/capture";
import { expect, test } from "./support/test";

test.beforeEach(async ({ app }) => {
  await app.open("demo");
  await app.press(/^P-04/, "Open Calf 1");
});

test("a denied or failing camera says so, and comes back with its settings", async ({
  app,
  page,
}) => {
  const camera = page.locator("[data-camera]");
  await app.phone("set", { cameraAllowed: false });
  await app.press("Capture");
  await expect(app.heading("Camera access is off")).toBeVisible();
  await expect(app.button("Take photo")).toBeDisabled();
  await app.press("Open settings");
  await takePhotos(app, 1);

  await app.control("slider", "Exposure").press("PageDown");
  await app.control("slider", "Focus").press("Home");
  await expectSliders(app, { Focus: "0.00" });
  await app.control("img", "Live preview").tap();
  await expectSliders(app, { Focus: "Auto" });

  await app.phone("leave");
  await expect(camera).toHaveAttribute("data-camera", "stopped");
  await app.phone("comeBack");
  await expect(camera).toHaveAttribute("data-camera", "running");

  await app.phone("set", { cameraSource: "photos" });
  await expect(app.heading("The camera isn't responding")).toBeVisible();
  await app.phone("set", { cameraSource: "fixtures", disk: "nearly full" });
  await app.press("Try again", "Take photo");
  await expect(app.control("dialog", "1 shot was not taken")).toContainText(
    /storage is almost full.*Photograph again: Calf 1/,
  );
  await app.press("OK");
  await expectSliders(app, { Exposure: "−1.0" });
  await tray(app, 1).click();
  await expect(camera).toHaveAttribute("data-camera", "stopped");
});

test("the ghost follows the zoom and is never in the photo; 2× needs 48 MP", async ({
  app,
  page,
}) => {
  const preview = app.control("img", "Live preview");
  const ghost = fullPhoto(app, /^Ghost of /);
  const widthOf = async (locator) =>
    Math.round((await locator.boundingBox()).width);
  await app.press("Capture");
  await takePhotos(app, 1);
  await expect(app.control("radio", "2×")).toBeHidden();

  await app.press("History");
  await app
    .control("radiogroup", "Earlier images")
    .getByRole("radio")
    .last()
    .click();
  await app.control("checkbox", "Ghost").click();
  await app.press("Close");
  await app.control("slider", "Ghost opacity").press("End");
  await expect(
    page.locator('[style*="opacity: 0.9;"]', { has: ghost }),
  ).toBeVisible();
  await expect(async () =>
    expect(await ghost.boundingBox()).toEqual(await preview.boundingBox()),
  ).toPass();
  const ghostBytes = await shownBytes(ghost);
  await app.phone("set", { sensorMegapixels: 48 });
  await expect(app.control("radio", "2×")).toBeVisible();
  await app.press("Take photo");

  await app.control("radio", "2×").click();
  await expect.poll(() => widthOf(ghost)).toBe(2 * (await widthOf(preview)));
  await app.press("Take photo", "Review", "Save all");

  await expect(timelineImages(app)).toHaveCount(5);
  await app.restart();
  await app.press(/^P-04/, "Open Calf 1");
  const saved = [];
  for (const index of [0, 1, 4]) {
    await timelineImages(app).nth(index).click();
    saved.push(await shownBytes(fullPhoto(app, /^P-04 · Calf 1/)));
    await app.press("Back");
  }
  const [plain, underGhost, oldest] = saved;
  expect(underGhost.equals(plain)).toBe(true);
  expect(ghostBytes.equals(oldest)).toBe(true);
  await timelineImages(app).nth(2).click();
  await app.press("Details");
  await expect(page.getByRole("dialog")).toContainText(/4032 × 3024.*2×/);
});

test("hands busy: the hardware shutter, its side, and a screen awake until idle", async ({
  app,
  page,
}) => {
  const awake = () => expect.poll(() => app.phone("isKeptAwake"));
  await app.press("Back", "Back", "Settings");
  await app.control("tab", "Capture").click();
  await app.control("switch", "Shutter on the left").click();
  await page.clock.install();
  await app.press("Back", /^P-04/, "Open Calf 1", "Capture");
  await expect(app.button("Take photo")).toBeEnabled();
  expect((await app.button("Take photo").boundingBox()).x).toBeLessThan(50);
  await awake().toBe(true);
  await page.clock.fastForward("02:01");
  await awake().toBe(false);

  for (let press = 0; press < 10; press++) await page.keyboard.press("Space");
  await expect(tray(app, 10)).toBeVisible();
  await awake().toBe(true);
  await page.clock.fastForward("01:10");
  await app.control("img", "Live preview").tap();
  await page.clock.fastForward("01:10");
  await app.press("Back");
  await awake().toBe(true);

  await app.heading("Discard 10 unsaved shots?").click();
  await page.keyboard.press("Space");
  await app.press("Keep shots", "Review");
  await app.heading("Review").click();
  await page.keyboard.press("Space");
  await awake().toBe(false);
  await app.press("Save all");
  await expect(app.text("10 images saved for P-04.")).toBeVisible();
});
