import { turnLockOn } from "./support/lock-settings";
import { choose, filesIn, shareFiles } from "./support/sharing";
import { expect, test } from "./support/test";
import { unlock } from "./support/unlock";

test("a share across patients says so, can be cancelled, and remembers only its format", async ({
  app,
}) => {
  await app.open("demo");
  await app.press("Album", "Select all", "Share");
  await expect(app.text("These images are of 5 patients.")).toBeVisible();

  await choose(app, "HEIC", "ZIP");
  await app.control("switch", "Include metadata").check();
  await app.press("Share files");
  await expect(app.text(/^[1-9]\d* of 37 prepared/)).toBeVisible();
  expect(await app.phone("isKeptAwake")).toBe(true);
  await app.press("Cancel");
  await expect.poll(() => app.phone("isKeptAwake")).toBe(false);

  await app.press("Back", "Share");
  await expect(app.control("radio", "HEIC")).toBeChecked();
  await expect(app.control("switch", "Include metadata")).not.toBeChecked();

  await app.phone("set", { encodesHeic: false });
  await app.press("Back", "Share");
  await expect(app.control("radio", "HEIC")).toBeDisabled();
  await expect(app.text("This phone can't make HEIC files.")).toBeVisible();
  await choose(app, "ZIP");
  const [zip] = await shareFiles(app);
  expect(filesIn(zip).map(({ name }) => name)).toEqual(
    Array(37).fill(expect.stringMatching(/^\w+ 1_\d{8}-\d{6}\.jpg$/)),
  );
});

test("the sheet opens only once the app is back and unlocked", async ({
  app,
  page,
}) => {
  const downloads = [];
  page.on("download", (download) => downloads.push(download));
  await app.open("demo");
  await turnLockOn(app);
  await app.press("Back", /^P-04/, "Album", "Select all", "Share");
  await app.button("Share files").evaluate((button) => {
    button.click();
    window.phone.leave();
  });
  await expect(page.getByText("Ready to share")).toBeAttached();
  await app.phone("wait", 2);
  await app.phone("comeBack");
  await app.press("Unlock", "Cancel");
  expect(downloads).toHaveLength(0);
  await unlock(app);
  await expect.poll(() => downloads.length).toBe(2);
});

test("a selection past the limit is refused, with what to do instead", async ({
  app,
}) => {
  await app.open("small");
  await app.press("Album", "Select all", "Share");
  await expect(
    app.text(/up to 1,000 images .* 5,000 are selected.* Export/),
  ).toBeVisible();
  await app.press("Select fewer");
  await expect(app.text("5,000 selected")).toBeVisible();
});
