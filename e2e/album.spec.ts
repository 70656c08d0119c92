import { expectAccessible } from "./support/accessible";
import { cells, photos } from "./support/album";
import { storedFiles } from "./support/stored-files";
import { expect, test } from "./support/test";

const originals = async (page) =>
  (await storedFiles(page, "data/libraries")).filter(({ path }) =>
    path.includes("/images/"),
  );

async function typeDate(app, end: string, date: Date) {
  const fields = app.control("group", end).getByRole("textbox");
  const parts = [date.getDate(), date.getMonth() + 1, date.getFullYear()];
  for (const [nth, part] of parts.entries())
    await fields.nth(nth).fill(String(part));
}

test("acceptance 12", async ({ app, page }) => {
  await app.open("small");
  await app.press("Album");
  await expect(app.text("5,000 images")).toBeVisible();
  const ticked = page.getByRole("checkbox", { name: /^P-/, checked: true });
  const unticked = page.getByRole("checkbox", { name: /^P-/, checked: false });

  await test.step("Select all covers images that were never loaded", async () => {
    await app.press("Select all", "Jump to oldest");
    await expect(app.heading("5,000 selected")).toBeVisible();
    await expect(app.text("From more than one patient")).toBeVisible();
    const oldest = cells(app, "P-0180 · Mole 1");
    await expect(oldest).toBeInViewport();
    await expect(unticked).toHaveCount(0);
    expect(await cells(app).count()).toBeLessThanOrEqual(36);
    await oldest.uncheck();
    await expect(app.heading("4,999 selected")).toBeVisible();
    await app.control("slider", "Jump to date").press("Home");
    await expect(cells(app, "P-0181 · Mole 5")).toBeInViewport();
  });

  await test.step("five days of ten images make an album of 50", async () => {
    const latest = new Date(
      await app
        .heading(/^\d+ \w+ \d{4}$/)
        .first()
        .innerText(),
    );
    const fifth = new Date(latest);
    fifth.setDate(latest.getDate() - 4);
    await app.press("Dates");
    await typeDate(app, "From", latest);
    await typeDate(app, "To", fifth);
    await app.press("Apply");
    await expect(app.text("on or after the From date")).toBeVisible();
    await expectAccessible(app);
    await typeDate(app, "From", fifth);
    await typeDate(app, "To", latest);
    await app.press("Apply");
    await expect(app.text("50 images")).toBeVisible();
    await expect(app.heading("Album")).toBeVisible();
  });

  await app.press("Select all");
  await expect(app.heading("50 selected")).toBeVisible();
  await expect(ticked.first()).toBeVisible();
  expect(await unticked.count()).toBe(0);

  await app.press("Clear");
  await expect(app.heading("Album")).toBeVisible();
  expect(await ticked.count()).toBe(0);

  await test.step("deleting the whole library asks twice", async () => {
    await app.press(/^Dates/);
    await app.control("radio", "Any date").click();
    await expect(app.text("5,000 images")).toBeVisible();
    await app.press("Select all", "Delete");
    await expect(app.heading("Delete 5,000 images?")).toBeVisible();
    await app.press("Delete");
    await expect(app.heading("Delete 5,000 images for good?")).toBeVisible();
    await app.press("Cancel");
    await expect(app.heading("5,000 selected")).toBeVisible();
  });
});

test("filters, and moves and deletes only what is selected", async ({
  app,
  page,
}) => {
  await app.open("demo");
  const stored = (await originals(page)).length;
  await app.press(/^P-02/, "Album");
  await expect(cells(app)).toHaveCount(5);

  await app
    .button(/^Open P-02/)
    .first()
    .hover();
  await page.mouse.down();
  await expect(app.heading("1 selected")).toBeVisible();
  await page.mouse.up();
  await expect(cells(app).first()).toBeChecked();
  await page.keyboard.press("Escape");
  await expect(app.heading("Album")).toBeVisible();

  await app.press("Select all");
  await expect(app.text("From P-02")).toBeVisible();
  await expect(app.button("Compare")).toBeDisabled();
  await app.control("checkbox", "UV").check();
  await expect(cells(app)).toHaveCount(1);
  await expect(cells(app)).not.toBeChecked();

  await app.press("Lesion", /^Back 1/);
  await expect(app.heading("No images match")).toBeVisible();
  await app.control("checkbox", "UV").uncheck();
  await expect(cells(app)).toHaveCount(2);
  await app.press("Select all", "Move", "Another patient", /^P-04/, /^Calf 1/);
  await expect(app.heading("Move 2 images to another patient?")).toBeVisible();
  await expect(app.text(/Back 1 of P-02\s+To: Calf 1 of P-04/)).toBeVisible();
  await app.press("Move");
  await expect(app.heading("No images match")).toBeVisible();

  await app.press("Lesion: Back 1", "All lesions");
  await expect(cells(app)).toHaveCount(3);
  await app.press("Select all");
  await app.control("checkbox", /^P-02.*UV$/).uncheck();
  await app.press("Delete");
  await expect(app.heading("Delete 2 images?")).toBeVisible();
  await app.press("Delete");
  await expect(cells(app)).toHaveCount(1);
  await expect(async () =>
    expect((await originals(page)).length).toBe(stored - 2),
  ).toPass();

  await app.restart();
  await app.press("Album");
  await expect(cells(app, "P-04 · Calf 1")).toHaveCount(4);
  await expect(cells(app, "P-02")).toHaveAccessibleName(/Chest 1.*UV$/);
});

test("one damaged image leaves the rest of each screen working", async ({
  app,
  page,
}) => {
  await app.open("demo");
  const [{ path }] = (await originals(page)).sort(
    (a, b) => a.bytes.length - b.bytes.length,
  );
  await page.evaluate(async (names) => {
    let folder = await navigator.storage.getDirectory();
    for (const name of names.slice(0, -1))
      folder = await folder.getDirectoryHandle(name);
    const file = await folder.getFileHandle(names.at(-1));
    const writer = await file.createWritable({ keepExistingData: true });
    await writer.write({ type: "write", position: 5000, data: "rot" });
    await writer.close();
  }, path.split("/"));

  await app.press("Album");
  await app.control("slider", "Jump to date").click();
  const all = app.button(/^Open P-/);
  const damaged = all.filter({ hasText: "Damaged" });
  await expect(damaged).toHaveCount(1);
  await expect(all.filter({ hasNot: page.locator("img") })).toHaveCount(1);

  const name = (await damaged.getAttribute("aria-label")).replace("Open ", "");
  const lesion = name.split(" · ").slice(0, 2).join(" · ");
  await app.control("checkbox", name).check();
  await cells(app, lesion)
    .and(page.getByRole("checkbox", { checked: false }))
    .first()
    .click();
  await app.press("Compare");
  await expect(app.text("This image can't be read")).toBeVisible();
  await expect(photos(app, lesion)).toHaveCount(1);

  await app.press("Back", "Clear");
  await app.control("slider", "Jump to date").click();
  await damaged.click();
  await expect(app.text("This image can't be read")).toBeVisible();
  await app.press("Delete");
  await expect(app.heading("Delete 1 image?")).toBeVisible();
  await app.press("Delete");
  await expect(photos(app, lesion)).toBeVisible();
});
