import { turnLockOn } from "./support/lock-settings";
import { expect, test } from "./support/test";
import { unlock } from "./support/unlock";

/** A screen reader finds the lock, and nothing else. */
async function expectOnlyTheLock({ page }) {
  await expect(page.getByRole("main")).toMatchAriaSnapshot(`
    - main:
      - /children: equal
      - heading "Macule is locked"
      - button "Unlock"
  `);
}

test("acceptance 07: moving the clock forward doesn't lock", async ({
  app,
}) => {
  await app.open();
  await turnLockOn(app, "5 minutes");
  await app.phone("leave");
  await app.phone("moveWallClock", 60);
  await app.phone("wait", 0.9);
  await app.phone("comeBack");
  await expect(app.heading("Settings")).toBeVisible();
  await expect(app.button("Unlock")).toBeHidden();

  await app.phone("leaveFor", 4);
  await app.press("Back");
  await app.phone("leaveFor", 5);
  await expectOnlyTheLock(app);
});

test("acceptance 08: turning the lock off needs authentication", async ({
  app,
}) => {
  const lock = app.control("switch", "App lock");
  await app.open();
  await turnLockOn(app, "Immediately");
  for (const refusal of ["Cancel", "Fail", "Lock out"]) {
    await lock.click();
    await expect(app.control("dialog", "Turn off the app lock")).toBeVisible();
    await app.press(refusal);
    await expect(lock).toBeChecked();
  }
  await expect(app.text("Too many attempts")).toBeVisible();

  await lock.click();
  await app.press("Authenticate");
  await expect(lock).not.toBeChecked();
  await app.phone("leave");
  await expect(app.control("img", "Privacy cover")).toBeVisible();
  await app.phone("leaveFor", 60);
  await app.press("Back");
  await app.restart();
  await expect(app.heading("Patients")).toBeVisible();
});

test("a fresh install is locked, and only a positive answer opens it", async ({
  app,
  page,
}) => {
  await page.goto("/");
  await app.press("Unlock", "Fail");
  await expect(app.text("couldn't confirm that it's you")).toBeVisible();
  await app.press("Unlock", "Lock out");
  await expect(app.text("Too many attempts")).toBeVisible();
  await app.press("Unlock", "Cancel");
  await expectOnlyTheLock(app);

  await app.press("Unlock");
  await expect(app.button("Authenticate")).toBeVisible();
  await app.phone("leaveFor", 0);
  await expectOnlyTheLock(app);

  await unlock(app);
  await app.press("I understand", "Settings");
  await expect(app.control("switch", "App lock")).toBeChecked();
  await expect(app.control("radio", "1 minute")).toBeChecked();
});

test("neither the clock, a force-quit nor a reboot gets past the lock", async ({
  app,
  page,
}) => {
  await app.open();
  await app.press("Add patient");
  await app.field("Label").fill("P-01");
  await app.press("Save");
  await expect(app.heading("P-01")).toBeVisible();
  await app.press("Back");
  await turnLockOn(app, "15 minutes");

  await app.phone("leave");
  await app.phone("wait", 120);
  await app.phone("moveWallClock", -120);
  await app.phone("comeBack");
  await expectOnlyTheLock(app);

  for (const how of ["forceQuit", "reboot"] as const) {
    await app.restart(how);
    await expectOnlyTheLock(app);
    await expect(page.getByText(/Patients|P-01/)).toHaveCount(0);
  }
  await unlock(app);
  await expect(app.button(/^P-01/)).toBeVisible();
});

test("leaving from the Settings prompt counts as time away", async ({
  app,
}) => {
  const lock = app.control("switch", "App lock");
  await app.open();
  await turnLockOn(app);
  await lock.click();
  await expect(app.button("Authenticate")).toBeVisible();
  await app.phone("leaveFor", 1);
  await unlock(app);
  await expect(lock).toBeChecked();

  await lock.click();
  await app.press("Authenticate");
  await expect(lock).not.toBeChecked();
});

test("the lock covers a dialog and a half-typed form, and gives both back", async ({
  app,
  page,
}) => {
  await page.goto("/");
  await expectOnlyTheLock(app);
  const withNothingBehind = await page.screenshot();
  await unlock(app);
  await app.press("I understand", "Add patient");
  await app.field("Label").fill("Half typ");
  await app.press("Back");
  const discard = await app.button("Discard changes").boundingBox();

  await app.phone("leaveFor", 1);
  await expectOnlyTheLock(app);
  expect((await page.screenshot()).equals(withNothingBehind)).toBe(true);
  await page.touchscreen.tap(discard.x + discard.width - 8, discard.y + 8);
  await page.keyboard.press("Escape");

  await unlock(app);
  await app.press("Keep editing");
  await expect(app.field("Label")).toHaveValue("Half typ");

  await app.field("Label").focus();
  await app.phone("leave");
  await expect(app.control("img", "Privacy cover")).toBeVisible();
  await app.phone("comeBack");
  await expect(app.field("Label")).toBeFocused();
});

test("nothing shows if the privacy cover lifts before the app hears of the return", async ({
  app,
  page,
}) => {
  await app.open();
  await turnLockOn(app);
  await app.phone("leave");
  await expect(app.control("img", "Privacy cover")).toBeVisible();
  const covered = await page.screenshot();
  const lifted = await page.screenshot({ style: "#system { display: none }" });
  expect(lifted.equals(covered)).toBe(true);
});

test("with no passcode the lock says how to set one, and nothing is lost", async ({
  app,
}) => {
  await app.open();
  await turnLockOn(app);
  await app.press("Back", "Add patient");
  await app.field("Label").fill("P-01");
  await app.phone("set", { hasPasscode: false });
  await app.phone("leaveFor", 2);
  await expect(app.text("Turn Passcode On")).toBeVisible();
  await expect(app.text("Screen lock")).toBeVisible();
  await app.press("Check again");
  await expect(app.text("still has no passcode")).toBeVisible();

  await app.phone("set", { hasPasscode: true });
  await app.press("Check again");
  await unlock(app);
  await app.press("Save");
  await expect(app.heading("P-01")).toBeVisible();

  await app.phone("set", { hasPasscode: false });
  await app.restart();
  await expect(app.heading("Set a passcode")).toBeVisible();
  await app.phone("set", { hasPasscode: true });
  await app.phone("leaveFor", 0);
  await unlock(app);
  await expect(app.button(/^P-01/)).toBeVisible();
});
