import { readFileSync } from "node:fs";
import { chooseFile, enterPassword } from "./support/backup";
import { storedFiles } from "./support/stored-files";
import { expect, test } from "./support/test";
import { unlock } from "./support/unlock";

const EXPORT = {
  name: "clinic.skx",
  buffer: readFileSync("test/releases/1.0.0/export.skx"),
};

test("an unreadable key offers Retry, and a restore that leaves the old library untouched", async ({
  app,
  page,
}) => {
  const beginRestore = () =>
    app.press(
      "Restore from an export",
      "Authenticate",
      "Continue",
      "Set aside",
    );
  await app.open("demo");
  await app.phone("set", { keysReadable: false });
  await app.restart();
  await expect(app.heading("The library's key can't be read")).toBeVisible();
  await app.press("Restore from an export", "Cancel");
  await expect(page.getByRole("dialog")).toBeHidden();

  // A restore that is given up leaves the old library in use.
  await app.phone("set", { keysReadable: true });
  await beginRestore();
  await app.press("Back");
  await expect(app.button(/^P-05/)).toBeVisible();

  await page.evaluate(() => localStorage.clear());
  await app.restart();
  const old = await storedFiles(page, "data/libraries/0001");
  await beginRestore();
  await chooseFile(app, EXPORT);
  await enterPassword(app);
  await app.press("Merge", "Done");
  await unlock(app);
  await app.press("I understand");
  await expect(app.button(/^山田 2/)).toBeVisible();
  const after = await storedFiles(page, "data/libraries/0001");
  expect(
    old.filter(
      ({ path, bytes }) =>
        !after.find((file) => file.path === path)?.bytes.equals(bytes),
    ),
  ).toEqual([]);
});

test("a damaged database gives way to the snapshot, and newer photos are filed again", async ({
  app,
}) => {
  await app.open("demo");
  await app.press(
    /^P-04/,
    "Open Calf 1",
    "Capture",
    "Take photo",
    "Take photo",
    "Review",
    "Save all",
  );
  await expect(app.button(/^Image of/)).toHaveCount(4);

  await app.restart("damageDatabase");
  await expect(
    app.text("The last good snapshot holds 6 patients"),
  ).toBeVisible();
  await app.press("Restore the snapshot", "Authenticate");
  await unlock(app);
  await app.press("File them again");
  await expect(app.text("Taken for P-04 · Calf 1")).toBeVisible();
  await app.control("checkbox", "Photo 1").uncheck();
  await app.press("Choose lesion", /^Calf 1/, "File");
  await expect(app.control("checkbox", /^Photo/)).toHaveCount(1);
  await app.press(
    "Choose lesion",
    "Another patient",
    /^P-03/,
    /^Thigh 1/,
    "File",
  );
  await expect(app.text("Nothing left to file")).toBeVisible();

  await app.press("Back");
  await expect(app.button("File them again")).toBeHidden();
  await app.press(/^P-04/, "Open Calf 1");
  await expect(app.button(/^Image of/)).toHaveCount(3);
  await app.press("Back", "Back", /^P-03/, "Open Thigh 1");
  await expect(app.button(/^Image of/)).toHaveCount(5);
});
