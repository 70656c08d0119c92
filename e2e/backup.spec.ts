import { draftExport, sealZips, zipOf } from "../test/forged-exports";
import { expectAccessible } from "./support/accessible";
import type { App } from "./support/app";
import {
  chooseFile,
  enterNewPassword,
  enterPassword,
  expectCounts,
  exportedBy,
  unpacked,
} from "./support/backup";
import { storedFiles } from "./support/stored-files";
import { expect, test } from "./support/test";
import { unlock } from "./support/unlock";

const storedPaths = async (app: App, under = "") =>
  (await storedFiles(app.page, under)).map(({ path }) => path).sort();

async function choosePatients(app: App, ...labels: string[]) {
  await app.control("radio", "Chosen patients").click();
  for (const label of labels)
    await app.control("checkbox", new RegExp(`^${label}`)).click();
  await app.press("Done");
}

test("acceptance 10: an export restores everything after a wipe, with the right password only", async ({
  app,
  page,
}) => {
  await app.open("demo");
  await app.press("Settings", "Export");
  await app.field("Password").fill("abcd123");
  await app.press("Create export");
  await expect(app.text("Use at least 8 characters.")).toBeVisible();
  await expect(app.field("Password")).toHaveAttribute("type", "password");
  await app.press("Show password");
  await expect(app.field("Password")).not.toHaveAttribute("type", "password");

  await enterNewPassword(app);
  await app.press("Create export");
  const file = await exportedBy(app, "Share export");
  await expect(app.heading("Did the file arrive?")).toBeVisible();
  await app.press("It arrived", "Done");
  await expect(app.text(/^Last export: \d/)).toBeVisible();
  await expect(app.text(/in no export yet/)).toBeHidden();
  await expect.poll(() => storedPaths(app, "scratch")).toEqual([]);

  const secrets = () =>
    page.evaluate(
      () => JSON.stringify(localStorage).match(/[0-9a-f]{64}/g) ?? [],
    );
  const [oldKey] = await secrets();
  expect(oldKey).toBeDefined();
  await app.restart("wipe");
  await unlock(app);
  await app.press("Restore from an export");
  expect(await secrets()).not.toContain(oldKey);

  await chooseFile(app, file);
  const before = await storedFiles(page);
  await enterPassword(app, "abcd1235");
  await expect(app.text("Password incorrect or file damaged")).toBeVisible();
  expect(await storedFiles(page)).toEqual(before);

  await enterPassword(app);
  const original = await unpacked(file);
  const counts = [original.patients, original.lesions, original.images];
  await expectCounts(app, ...counts.map(({ length }) => [length, length, 0]));
  await app.press("Replace", "Done", "I understand");
  await expect(app.button(/^P-01.*Élodie Marchand/)).toBeVisible();

  await app.press("Settings", "Export");
  await enterNewPassword(app);
  expect(await unpacked(await exportedBy(app, "Export to folder"))).toEqual(
    original,
  );
});

test("a move survives merging an older export of chosen patients", async ({
  app,
}) => {
  await app.open("demo");
  const note = app.text(/in no export yet/);
  const unexported = parseInt(await note.innerText());
  await app.press("Settings", "Export");
  await choosePatients(app, "P-03", "P-04");
  await enterNewPassword(app);
  const older = await exportedBy(app, "Export to folder");
  await expectCounts(app, [2], [2], [6]);
  await app.press("Done", "Back");
  await expect(note).toHaveText(
    `${unexported - 6} images are in no export yet`,
  );

  await app.press(
    /^P-04/,
    "Open Calf 1",
    "More",
    "Move to another patient",
    /^P-03/,
    "Move",
  );
  await expect(app.text("Calf 1 is now lesion 2 of P-03")).toBeVisible();
  await expect(app.button("Edit patient")).toBeVisible();
  await app.press("Back", "Settings", "Import");
  await chooseFile(app, older);
  await enterPassword(app);
  await expect(app.button("Replace")).toBeDisabled();
  await app.press("Merge");
  await expect(
    app.text("The export had nothing to add to this library."),
  ).toBeVisible();
  await app.press("Done", "Back");
  await expect(app.button(/^P-04.*0 lesions/)).toBeVisible();
  await app.press(/^P-03/);
  await expect(app.button("Open Calf 1")).toBeVisible();
});

test("an incomplete export is reported by a check, and Replace asks twice", async ({
  app,
}) => {
  const draft = draftExport(6);
  for (const { fileName } of draft.manifest.images.slice(1))
    delete draft.photos[fileName];
  const buffer = sealZips([zipOf(draft)], { iterations: 310_000 }).file;

  await app.open("demo");
  await app.press("Settings", "Check an export");
  await chooseFile(app, { name: "plain.skx", buffer: zipOf(draft) });
  await expect(app.text("Not an export from this app")).toBeVisible();
  await expect(app.field("Password")).toBeHidden();
  await chooseFile(app, { name: "lacking.skx", buffer });
  await enterPassword(app);
  await expect(app.text("5 images can't be restored")).toBeVisible();
  await app.press("Show all 5");
  await expect(
    app.page
      .getByRole("dialog")
      .getByText(/^P-01 · Forearm 1 · 3 Nov 2026.*missing/),
  ).toHaveCount(5);
  await expectAccessible(app);

  await app.press("Close", "Done", "Import");
  await chooseFile(app, { name: "lacking.skx", buffer });
  await enterPassword(app);
  await expect(app.text("P-01: 2 different patients")).toBeVisible();
  await app.phone("set", { disk: "nearly full" });
  await app.press("Merge");
  await expect(app.text(/storage is almost full/)).toBeVisible();
  await app.phone("set", { disk: "roomy" });

  await app.press("Replace");
  await expect(
    app.text(/^This deletes 6 patients, \d+ lesions and \d+ images/),
  ).toBeVisible();
  await app.press("Replace library");
  await expect(app.text(/^5 images are missing or damaged/)).toBeVisible();
  await app.press("Replace anyway");
  await expect(app.text("5 images were skipped")).toBeVisible();
  await app.press("Done", "Back");
  await expect(app.button(/^P-0/)).toHaveCount(1);
});

test("a cancelled export, or one that was only offered, counts for nothing", async ({
  app,
}) => {
  await app.open("small");
  await app.press("Settings", "Export");
  await enterNewPassword(app);
  await app.press("Create export");
  await expect(app.control("progressbar", "Writing")).toBeVisible({
    timeout: 60_000,
  });
  expect(await app.phone("isKeptAwake")).toBe(true);
  await app.press("Back", "Keep going", "Cancel");
  await expect(app.button("Create export")).toBeVisible();
  await expect.poll(() => app.phone("isKeptAwake")).toBe(false);
  expect(await storedPaths(app, "scratch")).toEqual([]);

  await choosePatients(app, "P-0001");
  await app.press("Create export");
  await exportedBy(app, "Share export");
  await expect(app.button("It arrived")).toBeVisible();
  await app.press("Back");
  await expect(app.text("Last export: never")).toBeVisible();
  await expect(app.text("5,000 images are in no export yet")).toBeVisible();
});
