import { addLesion } from "./support/add-lesion";
import {
  expectSliders,
  shotCard,
  subject,
  takePhotos,
  timelineImages,
  tray,
} from "./support/capture";
import { storedFiles } from "./support/stored-files";
import { expect, test } from "./support/test";
import { unlock } from "./support/unlock";

test("acceptance 01: a first visit needs no network, and leaves nothing readable on disk", async ({
  app,
  page,
}) => {
  await page.goto("/");
  await unlock(app);
  await app.press("I understand");
  await app.button("Add patient").first().click();
  await app.field("Label").fill("P-01");
  await app.field("Name").fill("Wilhelmina Example");
  await app.press("Save");
  const lesion = await addLesion(app, "left forearm", "Watch strap mole");
  await app.press("Capture");
  await expect(subject(app)).toContainText(
    /P-01.*Watch strap mole.*Left .*forearm/,
  );
  await takePhotos(app, 3);
  await app.press("Review");
  await expect(shotCard(app, 3)).toBeVisible();
  const unsaved = await storedFiles(page, "data/temp");
  expect(unsaved).toHaveLength(3);

  await app.press("Save all", `Open ${lesion}`);
  await expect(timelineImages(app).locator("img")).toHaveCount(3);

  let stored = [];
  await expect(async () => {
    stored = await storedFiles(page);
    const written = stored.filter(({ bytes }) => bytes.length > 0);
    expect(
      written.filter(({ path }) => path.includes("thumbnails")),
    ).toHaveLength(3);
  }).toPass();
  // Short runs turn up by chance in megabytes of ciphertext, so the signature
  // and the label are sought with what follows them, or in the small files.
  const secrets = [
    Buffer.from("ffd8ffe00010", "hex"),
    "JFIF\0\x01",
    '"P-01"',
    "Wilhelmina",
    lesion,
  ];
  for (const { path, bytes } of [...unsaved, ...stored]) {
    const sought = bytes.length < 1e6 ? [...secrets, "P-01"] : secrets;
    expect(
      sought.filter((secret) => bytes.includes(secret)),
      path,
    ).toEqual([]);
    expect(path).not.toContain("P-01");
  }
});

test("acceptance 04: Apply settings sets the sliders, within the camera's range", async ({
  app,
}) => {
  await app.open("demo");
  await app.press(/^P-01/, "Open Forearm 1", "Capture");
  await expectSliders(app, {
    Focus: "Auto",
    Exposure: "Auto",
    "White balance": "Auto",
  });
  await app.press("History", "Apply settings");
  await expectSliders(app, {
    Focus: "Auto",
    Exposure: "+0.7",
    "White balance": "5200 K",
  });
  await expect(app.text("+0.7")).toBeInViewport();
  await expect(app.text("5200 K")).toBeInViewport();
  await expect(app.text("Limited to")).toBeHidden();

  await app.press("Auto exposure", "Auto white balance");
  await expectSliders(app, { Exposure: "Auto", "White balance": "Auto" });
  await app.phone("set", { manualControls: "narrow" });
  await app.press("History", "Apply settings");
  await expect(
    app.text("range: exposure is +0.5, white balance is 5000 K."),
  ).toBeVisible();
  await expectSliders(app, { Exposure: "+0.5", "White balance": "5000 K" });

  await app.phone("set", { manualControls: "absent" });
  await expect(app.text("Auto only on this camera")).toHaveCount(3);
  await expect(app.control("slider", "Exposure")).toBeDisabled();
  await app.press("Take photo", "Review", "Save all", "Capture", "History");
  await expect(app.text("Auto · Auto")).toBeVisible();
});

test("acceptance 05: one batch is saved to several lesions", async ({
  app,
}) => {
  await app.open("demo");
  await app.press(/^P-02/, /^Back 1/, "Capture", "Take photo");
  await app.press("Lesions", /^Chest 1, lesion/, "Take photo", "Lesions");
  await addLesion(app, "right cheek", "New spot");
  await expect(subject(app)).toContainText("New spot");
  await app.press("Take photo", "Review");
  await expect(app.button("Lesion")).toHaveText([
    "Back 1",
    "Chest 1",
    "New spot",
  ]);
  await app.press("Save all");
  for (const [lesion, count] of [
    ["Back 1", 3],
    ["Chest 1", 4],
    ["New spot", 1],
  ]) {
    await app.press(`Open ${lesion}`);
    await expect(timelineImages(app)).toHaveCount(count);
    await app.press("Back");
  }
});

test("acceptance 06: a force-quit leaves no unsaved shot behind", async ({
  app,
  page,
}) => {
  await app.open("demo");
  await app.press(/^P-04/, "Open Calf 1", "Capture");
  await takePhotos(app, 2);
  await app.press("Back", "Keep shots");
  await expect(tray(app, 2)).toBeVisible();
  expect(await storedFiles(page, "data/temp")).toHaveLength(2);

  await app.restart();
  await expect(app.text("2 unsaved shots")).toBeVisible();
  expect(await storedFiles(page, "data/temp")).toEqual([]);
  await app.press(/^P-04/, "Open Calf 1");
  await expect(timelineImages(app)).toHaveCount(2);

  await app.press("Capture");
  await takePhotos(app, 1);
  await app.press("Back", "Discard shot");
  await expect(timelineImages(app)).toHaveCount(2);
  await expect(async () =>
    expect(await storedFiles(page, "data/temp")).toEqual([]),
  ).toPass();
});

test("a crash in Capture keeps the batch, for its own patient only", async ({
  app,
  page,
}) => {
  await app.open("demo");
  await app.press(/^P-04/, /^Calf 1/, "Capture");
  await takePhotos(app, 2);
  // History writes an exposure to one decimal, so it throws as it opens.
  await page.evaluate(() => {
    const { toFixed } = Number.prototype;
    Number.prototype.toFixed = function (digits) {
      if (digits === 1) throw new Error("A fault in History");
      return toFixed.call(this, digits);
    };
  });
  await app.press("History");
  await expect(app.heading("This screen stopped working")).toBeVisible();
  await app.press("Try again");
  await expect(tray(app, 2)).toBeVisible();

  await app.press("History");
  await expect(app.heading("This screen stopped working")).toBeVisible();
  await app.press("Back", "Back");
  await expect(app.text("P-04 has 2 unsaved shots.")).toBeVisible();
  await app.press(/^P-02/, "Capture");
  await expect(app.heading("P-04 has 2 unsaved shots")).toBeVisible();
  await expect(app.button("Take photo")).toBeHidden();
  await app.press("Review", "Save all");
  await expect(app.heading("P-02")).toBeVisible();
  await app.press("Back", /^P-04/, "Open Calf 1");
  await expect(timelineImages(app)).toHaveCount(4);
});
