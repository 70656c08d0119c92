import { discountAddress } from "../app.json";
import { version } from "../package.json";
import { expectAccessible } from "./support/accessible";
import { turnLockOn } from "./support/lock-settings";
import { expect, test } from "./support/test";
import { unlock } from "./support/unlock";

const openSection = (app, title) => app.control("tab", title).click();

test("settings outlast a restart, and one that can't be saved says why", async ({
  app,
}) => {
  const shutter = app.control("switch", "Shutter on the left");
  await app.open();
  await turnLockOn(app, "15 minutes");
  await expectAccessible(app);
  await openSection(app, "Capture");
  await app.phone("set", { disk: "full" });
  await shutter.click();
  await expect(app.text("storage is full")).toBeVisible();
  await app.press("OK");
  await expect(shutter).not.toBeChecked();
  await app.phone("set", { disk: "roomy" });
  await shutter.click();
  await expect(shutter).toBeChecked();

  await app.restart();
  await unlock(app);
  await app.press("Settings");
  await expect(app.control("radio", "15 minutes")).toBeChecked();
  await openSection(app, "Capture");
  await expect(shutter).toBeChecked();
});

test("the lock can't be turned on without a passcode", async ({ app }) => {
  await app.open();
  await app.phone("set", { hasPasscode: false });
  await app.press("Settings");
  await app.control("switch", "App lock").click();
  await expect(app.control("dialog", "Set a passcode first")).toBeVisible();
  await app.press("OK");
  await expect(app.control("switch", "App lock")).not.toBeChecked();
});

test("Settings counts the library, and leads to its backup", async ({
  app,
  page,
}) => {
  await app.open("small");
  await app.press("Settings");
  await expect(app.text("Last export: never")).toBeVisible();
  await expect(app.text("5,000 images are in no export yet")).toBeVisible();
  for (const screen of ["Export", "Import", "Check an export"]) {
    await app.press(screen);
    await expect(app.heading("Settings")).toBeHidden();
    await app.press("Back");
  }
  await openSection(app, "Library");
  await expect(page.getByRole("listitem")).toHaveText([
    "Patients200",
    "Lesions1,000",
    "Images5,000",
    /^Size of the images[\d.]+ [MG]B$/,
    /^Free on this phone[\d.]+ [MG]B$/,
  ]);
});

test("About & help has the version, guide, licences and discount request", async ({
  app,
  page,
  context,
}) => {
  const clipboard = () => page.evaluate(() => navigator.clipboard.readText());
  await context.grantPermissions(["clipboard-read", "clipboard-write"]);
  await app.open();
  await app.press("Settings");
  await openSection(app, "About & help");
  await expect(app.text(`Version ${version}`)).toBeVisible();

  await app.press("Guide", "Follow-up visits");
  await expect(app.text("from head to toe")).toBeVisible();
  await app.press("Close", "Licences", /^SQLCipher/);
  await expect(app.text(/^Copyright.*ZETETIC/)).toBeVisible();
  await expectAccessible(app);
  await app.press("Close");

  await app.press("Copy address");
  await expect(app.text("Address copied")).toBeVisible();
  expect(await clipboard()).toBe(discountAddress);
  await app.press("Copy message");
  await expect(app.text("Message copied")).toBeVisible();
  await expect(app.text(/^Hello.*discount code/)).toHaveText(await clipboard());

  await openSection(app, "Disclaimer");
  await expect(app.text("it is not for self-assessment")).toBeVisible();
});
