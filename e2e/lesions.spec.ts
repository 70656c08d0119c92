import { storedFiles } from "./support/stored-files";
import { expect, test } from "./support/test";

test("a next check makes a patient due from its day, unless the lesion is archived", async ({
  app,
}) => {
  await app.open("demo");
  await app.press(/^P-03/, "Open Thigh 1", /^Note and next check/);
  await app.control("radio", "3 months").click();
  await app.field("Note").fill("Itches in summer");
  await app.press("Save");
  await expect(app.button(/Next check .* Itches in summer/)).toBeVisible();

  await app.restart();
  await app.control("checkbox", "Due").click();
  await expect(app.button(/^P-0\d/)).toHaveText([/P-01.*Due/]);
  await app.phone("leaveFor", 93 * 24 * 60);
  await app.press(/^P-03.*Due/, "Open Thigh 1", "More", "Archive", "Back");
  await expect(app.button("Archived (1)")).toBeVisible();
  await expect(app.button("Open Thigh 1")).toBeHidden();
  await app.press("Back");
  await expect(app.button(/^P-01/)).toBeVisible();
  await expect(app.button(/^P-03/)).toBeHidden();

  await app.control("checkbox", "Due").click();
  await app.press(
    /^P-03/,
    "Archived (1)",
    "Open Thigh 1",
    "More",
    "Restore",
    "Back",
    "Back",
  );
  await expect(app.button(/^P-03.*Due/)).toBeVisible();
});

test("a lesion moves to another patient after a confirmation that names both", async ({
  app,
  page,
}) => {
  await app.open("demo");
  await app.press(
    /^P-04/,
    "Open Calf 1",
    "More",
    "Move to another patient",
    /^P-02/,
  );
  await expect(page.getByRole("dialog")).toContainText(
    /From: P-04\s+To: P-02 \(Tomasz Wróbel · 50977\)/,
  );
  await app.press("Move");
  await expect(app.text("Calf 1 is now lesion 3 of P-02")).toBeVisible();
  await expect(app.text("No lesions yet")).toBeVisible();

  await app.restart();
  await app.press(/^P-02/, "Open Calf 1");
  await expect(app.button(/^Image of/)).toHaveCount(2);
});

test("the locator's ring is stored as a position, and never drawn into the photo", async ({
  app,
  page,
}) => {
  await app.open("demo");
  const openLocator = () => app.press(/^P-03/, "Open Thigh 1", "Locator");
  const photo = app.control("img", "Locator photo");
  await openLocator();
  const sealed = async () =>
    (await storedFiles(page))
      .filter(({ path }) => path.includes("/images/"))
      .map(({ path, bytes }) => path + bytes.subarray(-16).toString("hex"))
      .sort();
  const before = await sealed();
  const { x, y, width, height } = await photo.boundingBox();
  await page.mouse.click(x + width * 0.25, y + height * 0.75);
  await app.press("Save");
  await expect(app.heading("Thigh 1")).toBeVisible();

  await app.restart();
  await openLocator();
  await expect(app.control("slider", "Across")).toHaveAttribute(
    "aria-valuetext",
    "25%",
  );
  await expect(app.control("slider", "Down")).toHaveAttribute(
    "aria-valuetext",
    "75%",
  );
  expect(await sealed()).toEqual(before);
  await app.press("Remove ring");
  await expect(app.heading("Thigh 1")).toBeVisible();
  await expect(app.button("Locator")).toBeHidden();
});
