import { addLesion } from "./support/add-lesion";
import { enterNewPassword, enterPassword, exportedBy } from "./support/backup";
import { takePhotos, timelineImages, tray } from "./support/capture";
import { turnLockOn } from "./support/lock-settings";
import { expect, test } from "./support/test";
import { unlock } from "./support/unlock";

test.beforeEach(async ({ app }) => {
  await app.open();
  await turnLockOn(app, "Immediately");
  await app.press("Back", "Add patient");
  await app.field("Label").fill("P-01");
  await app.press("Save");
  await expect(app.heading("P-01")).toBeVisible();
});

test("three unsaved shots outlast the lock, which takes no fourth", async ({
  app,
  page,
}) => {
  const lesion = await addLesion(app, "left forearm");
  await app.press("Capture");
  await takePhotos(app, 3);

  await app.phone("leaveFor", 30);
  await expect(app.button("Unlock")).toBeVisible();
  await expect(tray(app, 3)).toBeHidden();
  await page.keyboard.press("Space");
  await unlock(app);

  await expect(tray(app, 3)).toBeVisible();
  await app.press("Review", "Save all", `Open ${lesion}`);
  await expect(timelineImages(app).locator("img")).toHaveCount(3);
});

test("an import goes on after the file picker has locked the app", async ({
  app,
  page,
}) => {
  await app.press("Back", "Settings", "Export");
  await enterNewPassword(app);
  const file = await exportedBy(app, "Export to folder");
  await app.press("Done", "Back", /^P-01/, "Edit patient");
  await app.field("Label").fill("Renamed");
  await app.press("Save");
  await expect(app.heading("Renamed")).toBeVisible();

  await app.press("Back", "Settings", "Import");
  const picker = page.waitForEvent("filechooser");
  await app.press("Choose file");
  await app.phone("leave");
  await (
    await picker
  ).setFiles({ ...file, mimeType: "application/octet-stream" });
  await app.phone("comeBack");
  await unlock(app);

  await enterPassword(app);
  await app.phone("leaveFor", 1);
  await unlock(app);
  await app.press("Replace", "Replace library");
  await app.phone("leaveFor", 1);
  await unlock(app);
  await app.press("Done", "Back");
  await expect(app.button(/^P-01/)).toBeVisible();
});
