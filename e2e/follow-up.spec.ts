import { expectSliders, fullPhoto, subject, tray } from "./support/capture";
import { expect, test } from "./support/test";

/** The demo library's P-01: the front from head to toe, then the back. */
const ROUND = [
  { label: "Cheek 1", exposure: "−0.3", kelvin: "5600 K" },
  { label: "Forearm 1", exposure: "+0.7", kelvin: "5200 K" },
  { label: "Abdomen 1", exposure: "0.0", kelvin: "5800 K" },
  { label: "Thigh 1", exposure: "+1.0", kelvin: "6000 K" },
  { label: "Back 1", exposure: "+0.3", kelvin: "5400 K" },
];

async function expectRoundStored(app) {
  await expect(app.heading("5 images saved")).toBeVisible();
  const today = await app
    .button("Compare Back 1")
    .getByText(/\d{4}$/)
    .last()
    .innerText();
  await app.restart();
  await app.press(/^P-01/, "Start follow-up", "Go round again", "History");
  for (const [index, { label, exposure, kelvin }] of ROUND.entries()) {
    if (index > 0) await app.press("Next lesion");
    await expect(subject(app)).toContainText(label);
    await expect(app.control("region", "History")).toContainText(
      `${today}Dermatoscope${exposure} EV · ${kelvin}`,
    );
  }
}

test("five lesions are saved, each with its own settings, in 13 taps", async ({
  app,
  page,
}) => {
  await app.open("demo");
  await page.evaluate(() => {
    window.taps = 0;
    addEventListener("pointerdown", () => (window.taps += 1), true);
  });
  await app.press(/^P-01/, "Start follow-up");
  for (const [index, { label, exposure, kelvin }] of ROUND.entries()) {
    if (index > 0) await app.press("Next lesion");
    await expect(subject(app)).toContainText(`${index + 1} of 5${label}`);
    await expect(app.button(/^Last photo/)).toContainText("Settings applied");
    await expectSliders(app, {
      Focus: "Auto",
      Exposure: exposure,
      "White balance": kelvin,
    });
    if (label === "Forearm 1") {
      await expect(subject(app)).toContainText(
        "Left volar forearmJust below the watch strap.",
      );
      await expect(
        app.button(/^Last photo.*Locator/).locator("img"),
      ).toHaveCount(2);
      await expect(tray(app, 1)).toBeVisible();
    }
    await app.press("Take photo");
  }
  await app.press("Review", "Save all");
  expect(await page.evaluate(() => window.taps)).toBe(13);

  await app.press("Compare");
  await expect(app.text("1 of 5")).toBeVisible();
  await expect(fullPhoto(app, /Cheek 1/)).toHaveCount(2);
  await app.press("Back");
  await expectRoundStored(app);
});

test("with a slow camera, rapid presses land on the right lesion with the right settings", async ({
  app,
  page,
}) => {
  await app.open("demo");
  await app.phone("set", { cameraDelayMs: 400 });
  await app.press(/^P-01/, "Start follow-up");
  await expect(app.button("Take photo")).toBeEnabled();
  // All in one task, so that not even a render comes between two presses.
  await page.evaluate(() => {
    for (let lesion = 0; lesion < 5; lesion++) {
      document.querySelector('[aria-label="Take photo"]').click();
      document.querySelector('[aria-label="Next lesion"]').click();
    }
  });
  await app.press("Review", "Save all");
  await expectRoundStored(app);
});

test("a round can go back, skip, be saved part-way and continue, like with like", async ({
  app,
}) => {
  await app.open("demo");
  await app.press(/^P-01/, "Start follow-up", "Next lesion", "Light");
  await app.control("checkbox", "UV").click();
  await app.control("checkbox", "Non-polarized").click();
  await app.press("Close", "History");
  await expect(app.control("radio", /UV$/).first()).toBeChecked();
  await app.press("Close");
  await app.control("slider", "Focus").press("PageDown");
  await app.press(
    "Take photo",
    "Next lesion",
    "Next lesion",
    "Previous lesion",
  );
  await expect(subject(app)).toContainText("3 of 5Abdomen 1");
  await app.press("Take photo", "Review");
  await expect(app.text("this round: Cheek 1, Thigh 1, Back 1")).toBeVisible();
  await app.press("Save all", "Continue follow-up");
  await expect(subject(app)).toContainText("1 of 3Cheek 1");

  await app.restart();
  await app.press(/^P-01/, "Start follow-up", "Next lesion");
  await expect(subject(app)).toContainText("2 of 3Thigh 1");
  await app.press("Lesions", /^Forearm 1, lesion/);
  await expectSliders(app, { Focus: "0.40" });

  await app.press("Light · Non-polarized · UV");
  await app.control("checkbox", "UV").click();
  await app.press("Close", "Back", "Start follow-up");
  await expect(subject(app)).toContainText("1 of 5Cheek 1");
});

test("a round says when the camera couldn't repeat the settings, and ends by setting the next check", async ({
  app,
}) => {
  await app.open("demo");
  await app.phone("set", { manualControls: "narrow" });
  await app.press(/^P-01/, "Start follow-up", "Next lesion");
  await expect(app.button(/^Last photo/)).toContainText("Settings differ");
  await app.press("Take photo", "Review", "Save all");
  expect(await app.text("Limited to").count()).toBe(0);

  await app.press("Set next check");
  await app.control("radio", "6 months").click();
  await expect(app.text("still marked Due")).toBeHidden();
  await app.press("Done");
  await expect(app.button(/^Back 1/)).toContainText("Due");
  await expect(app.button(/^Forearm 1/)).not.toContainText("Due");
});

test("a long round suggests saving after ten lesions", async ({ app }) => {
  await app.open("lesions");
  await app.press(/^P-30/, "Start follow-up");
  for (let lesion = 0; lesion < 10; lesion++)
    await app.press("Take photo", "Next lesion");
  await expect(
    app.control("dialog", "Save these 10 lesions now?"),
  ).toBeVisible();
  await app.press("Review and save", "Save all", "Continue follow-up");
  await expect(subject(app)).toContainText("1 of 20");
});
