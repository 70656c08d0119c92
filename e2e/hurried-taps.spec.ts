import { readFileSync } from "node:fs";
import { chooseFile, enterPassword } from "./support/backup";
import { tapAt } from "./support/fingers";
import { withStorageHeld } from "./support/held-storage";
import { withClockHeld } from "./support/movement";
import { expect, test } from "./support/test";

test("the second half of a double tap reaches neither a new screen nor a confirmation", async ({
  app,
  page,
}) => {
  const card = app.button(/^Forearm 1, lesion/);
  const overRowAndCard = { x: 200, y: 110 };
  await app.open("demo");
  await app.button(/^P-01/).click({ trial: true });
  const start = Date.now();
  await tapAt(page, overRowAndCard, start);
  await card.click({ trial: true });
  await tapAt(page, overRowAndCard, start + 200);
  await card.click({ trial: true });
  await expect(card).toHaveAttribute("aria-current", "false");
  await tapAt(page, overRowAndCard, start + 900);
  await expect(card).toHaveAttribute("aria-current", "true");

  await app.press("Open Forearm 1", "More", "Move to another patient");
  await expect(app.button(/^P-06/)).toBeVisible();
  await page.clock.install();
  await withClockHeld(page, async () => {
    await app.press(/^P-06/);
    await app.button("Move").click({ force: true });
  });
  await app.press("Move");
  await expect(app.text("Forearm 1 is now lesion 1 of P-06")).toBeVisible();
});

test("on slow storage, Back waits for a save and stops a Replace", async ({
  app,
  page,
}) => {
  await app.open();
  await app.press("Add");
  await app.field("Label").fill("Newcomer");
  await withStorageHeld(page, async () => {
    await app.press("Save", "Back");
    await expect(page.getByRole("dialog")).toBeHidden();
  });
  await expect(app.heading("Newcomer")).toBeVisible();

  await app.press("Back", "Settings", "Import");
  const buffer = readFileSync("test/releases/1.0.0/export.skx");
  await chooseFile(app, { name: "older.skx", buffer });
  await enterPassword(app);
  await app.press("Replace");
  await withStorageHeld(page, async () => {
    await app.press("Replace library", "Back");
    await expect(app.text("Stopping…")).toBeVisible();
  });
  await expect(app.button("Merge")).toBeVisible();
  await app.restart();
  await expect(app.button(/lesions?/)).toHaveText([/Newcomer/]);
});
