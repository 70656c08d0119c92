import { expectAccessible } from "./support/accessible";
import { expectSliders, timelineImages } from "./support/capture";
import { expect, test } from "./support/test";
import { album, capture } from "./tour/photos";
import { firstUse, records } from "./tour/records";
import { recovery, settings } from "./tour/upkeep";

const TOUR = {
  "first use": firstUse,
  records,
  capture,
  album,
  settings,
  recovery,
};

for (const [part, leg] of Object.entries(TOUR)) {
  test(`every screen and dialog is accessible: ${part}`, ({ app }) =>
    leg(app, async (name, ready) => {
      await expect(ready.first(), name).toBeVisible();
      await expectAccessible(app, name);
    }));
}

test("a dialog takes the keyboard's focus, and gives it back", async ({
  app,
  page,
}) => {
  const focused = page.locator(":focus");
  await app.open("demo");
  await app.press(/^P-01/);
  await expect(focused).toHaveText("P-01Élodie Marchand");
  await app.button("Notes").press("Enter");
  await expect(app.control("dialog", "Notes")).toContainText(
    "Seen every six months.",
  );
  await page.keyboard.press("Tab");
  await expect(app.button("Close")).toBeFocused();
  await page.keyboard.press("Enter");
  await expect(app.button("Notes")).toBeFocused();

  await app.press("Open Forearm 1", "More", "Delete lesion");
  await expect(focused).toHaveText("Delete Forearm 1?");
  await page.keyboard.press("Escape");
  await expect(app.button("More")).toBeFocused();
});

test("sliders take the keyboard, and toasts and banners are alerts", async ({
  app,
  page,
}) => {
  const alert = (hasText) => page.getByRole("alert").filter({ hasText });
  await app.open("demo");
  await app.press(/^P-01/, "Capture", "Take photo");
  await app.control("slider", "Focus").press("End");
  await app.control("slider", "Exposure").press("ArrowLeft");
  await expectSliders(app, { Focus: "1.00", Exposure: "−0.1" });

  await app.phone("set", { manualControls: "narrow" });
  await app.press("Lesions", /^Forearm 1, lesion/, "History", "Apply settings");
  await expect(alert("Limited to this camera's range")).toBeVisible();
  await app.control("slider", "White balance").press("ArrowDown");
  await expectSliders(app, { "White balance": "4900 K" });
  await app.press("Review");
  await expect(alert("1 image needs a lesion")).toBeVisible();
});

test("a list that has changed is read in the order shown", async ({ app }) => {
  async function expectInOrder(rows, count) {
    await expect(rows).toHaveCount(count);
    const places = await rows.evaluateAll((views) =>
      views.map((view) => view.getBoundingClientRect().toJSON()),
    );
    expect(places).toEqual(places.toSorted((a, b) => a.y - b.y || a.x - b.x));
  }

  await app.open("demo");
  await app.field("Search patients").fill("P-04");
  await expect(app.button(/^P-0/)).toHaveCount(1);
  await app.press("Erase text");
  await expectInOrder(app.button(/^P-0/), 6);

  await app.press(/^P-02/, "Open Back 1", "Capture", "Take photo");
  await app.press("Review", "Save all");
  await expectInOrder(timelineImages(app), 3);
  await app.press("More", "Archive", "Back", "Archived (1)");
  await expectInOrder(app.button(/^(Open|Archived)/), 3);
});
