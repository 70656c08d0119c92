import { addLesion } from "./support/add-lesion";
import {
  fullPhoto,
  shotCard,
  subject,
  takePhotos,
  timelineImages,
} from "./support/capture";
import { storedFiles } from "./support/stored-files";
import { expect, test } from "./support/test";

const toggle = (app, shot, name) =>
  shotCard(app, shot).getByRole("checkbox", { name, exact: true }).click();

test.beforeEach(({ app }) => app.open("demo"));

test("acceptance 02: discard one, mark one UV, assign all, save", async ({
  app,
  page,
}) => {
  await app.press(/^P-06/, "Capture");
  await expect(subject(app)).toContainText("No lesion chosen");
  await takePhotos(app, 4);
  await app.press("Review");
  await toggle(app, 1, "Discard");
  await toggle(app, 2, "UV");

  const opacityOf = (shot) =>
    shotCard(app, shot)
      .locator("img")
      .evaluate((image) => {
        let opacity = 1;
        for (let view = image.parentElement; view; view = view.parentElement) {
          opacity *= Number(getComputedStyle(view).opacity);
        }
        return opacity;
      });
  expect([await opacityOf(1), await opacityOf(2)]).toEqual([0.55, 1]);
  await expect(shotCard(app, 1)).toContainText("Discarded");

  await app.press("Enlarge shot 3", "Next shot");
  await expect(fullPhoto(app, /^Shot 4$/)).toBeAttached();
  await app.control("checkbox", "Non-polarized").click();
  await app.press("Close", "Assign all");
  const lesion = await addLesion(app, "left forearm");
  await expect(app.text(/needs? a lesion/)).toBeHidden();
  await app.press("Save all", `Open ${lesion}`);
  await expect(timelineImages(app)).toHaveText([
    /^UV.*Dermatoscope$/,
    /^\d.*Dermatoscope$/,
    /^\d.*Non-polarized$/,
  ]);
  expect(await storedFiles(page, "data/temp")).toEqual([]);
});

test("acceptance 03: an image with no lesion blocks Save; a failed Save can be retried", async ({
  app,
}) => {
  await app.press(/^P-04/, "Capture", "Take photo", "Review", "Save all");
  await expect(app.text("1 image needs a lesion")).toBeVisible();
  await expect(app.heading("Review")).toBeVisible();

  await app.press("Lesion", /^Calf 1/);
  await app.phone("set", { disk: "full" });
  await app.press("Save all");
  await expect(app.control("dialog", /^Couldn't save/)).toContainText(
    "storage is full",
  );
  await app.phone("set", { disk: "roomy" });
  await app.press("OK");
  await expect(shotCard(app, 1).locator("img")).toBeAttached();

  await app.button("Save all").evaluate((button) => {
    button.click();
    button.click();
  });
  await app.press("Open Calf 1");
  await expect(timelineImages(app)).toHaveCount(3);
});

test("Cancel asks first, and Save becomes Discard all when nothing is kept", async ({
  app,
  page,
}) => {
  await app.press(/^P-04/, "Open Calf 1", "Capture");
  await takePhotos(app, 1);
  await app.press("Review", "Cancel", "Keep shot");
  await expect(shotCard(app, 1)).toBeVisible();
  await app.press("Cancel", "Discard shot", "Capture");

  await takePhotos(app, 1);
  await app.press("Review");
  await toggle(app, 1, "Discard");
  await expect(app.button("Save all")).toBeHidden();
  await app.press("Discard all");
  await expect(timelineImages(app)).toHaveCount(2);
  expect(await storedFiles(page, "data/temp")).toEqual([]);
});
