import { expect, test } from "./support/test";
import { storedFiles } from "./support/stored-files";

async function addPatient(app, fields) {
  await app.press("Add patient");
  for (const [name, value] of Object.entries(fields))
    await app.field(name).fill(value);
  await app.press("Save");
  await expect(app.heading(fields.Label)).toBeVisible();
  await app.press("Back");
}

const rows = (app) => app.button(/\d+ lesions?/);

test("patients sort naturally, and search forgives case, accents and spaces", async ({
  app,
}) => {
  await app.open();
  await expect(app.text("No patients yet")).toBeVisible();
  await addPatient(app, { Label: "P-10", Name: "Zoë O’Neill" });
  await addPatient(app, { Label: "P-2", "Record number": "50%_A" });

  await expect(rows(app)).toHaveCount(2);
  const left = async (name) => (await app.button(name).boundingBox()).x;
  await expect
    .poll(async () => (await left(/^P-10/)) - (await left(/^P-2/)))
    .toBeGreaterThan(0);

  for (const [search, found] of [
    ["  o'neill   ZOE ", /P-10/],
    ["%", /P-2/],
    ["p-10", /P-10/],
    ["_", /P-2/],
  ]) {
    await app.field("Search patients").fill(search);
    await expect(rows(app)).toHaveText([found]);
  }
  await app.field("Search patients").fill('"; nobody');
  await expect(app.text("No patients found")).toBeVisible();
});

test("the patient form checks its fields, warns of a namesake and guards typed text", async ({
  app,
  page,
}) => {
  await app.open();
  await addPatient(app, { Label: "P-01", "Record number": "77" });
  await app.press("Add patient");
  for (const [name, value] of Object.entries({
    Day: "31",
    Month: "2",
    Year: "1990",
  }))
    await app.field(name).fill(value);
  await app.press("Save");
  await expect(page.getByRole("alert")).toHaveText([
    "Enter a label.",
    "That date doesn't exist.",
  ]);
  await app.field("Month").fill("1");
  await app.field("Year").fill("2990");
  await expect(app.text("can't be in the future")).toBeVisible();

  // The keyboard takes over half the height.
  await page.setViewportSize({ width: 844, height: 180 });
  await expect(app.field("Year")).toBeInViewport({ ratio: 1 });
  await expect(app.button("Save")).toBeInViewport({ ratio: 1 });
  await page.setViewportSize({ width: 844, height: 390 });

  await app.field("Year").fill("1990");
  await app.field("Label").fill(" p-01 ");
  await app.press("Back", "Keep editing", "Save");
  await expect(
    app.text("Another patient already has the label “P-01”."),
  ).toBeVisible();

  await app.phone("set", { disk: "full" });
  await app.press("Save anyway");
  await expect(app.text("storage is full")).toBeVisible();
  await app.phone("set", { disk: "roomy" });
  await app.press("OK");
  await app.field("Label").fill("P-02");
  await app.button("Save").dblclick();
  await expect(app.text("31 Jan 1990")).toBeVisible();
  await app.restart();
  await expect(rows(app)).toHaveCount(2);
});

test("deleting says what goes, asks twice for a lesion with images, and removes the files", async ({
  app,
  page,
}) => {
  await app.open("demo");
  const photos = async () =>
    (await storedFiles(page)).filter(({ path }) => path.includes("/images/"))
      .length;
  const before = await photos();

  await app.press(/^P-02/, "Open Back 1", "More", "Delete lesion", "Delete");
  await expect(app.text("Delete 2 images for good?")).toBeVisible();
  await app.press("Delete for good", "Edit patient", "Delete patient");
  await expect(app.text("1 lesion and 3 images will be deleted")).toBeVisible();
  await app.press("Delete");

  await expect(rows(app)).toHaveCount(5);
  await expect(async () => expect(await photos()).toBe(before - 5)).toPass();
});

test("a long list goes on as it is scrolled", async ({ app, page }) => {
  await app.open("small");
  await app.button(/^P-0001/).hover();
  await expect(async () => {
    await page.mouse.wheel(0, 20_000);
    await expect(app.button(/^P-0200/)).toBeInViewport({ timeout: 500 });
  }).toPass();
  await app.press(/^P-0200/, "Back");
  await expect(app.button(/^P-0200/)).toBeInViewport();
});
