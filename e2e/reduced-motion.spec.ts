import { photos } from "./support/album";
import { tray } from "./support/capture";
import { watchMovement, withClockHeld } from "./support/movement";
import { expect, test } from "./support/test";

const FRAME_MS = 32;
const POSES_IN_A_GLIDE = 4;

// The run with motion allowed is the control: the same probes must see each thing move.
for (const reducedMotion of ["reduce", "no-preference"]) {
  const moves = reducedMotion !== "reduce";

  test(
    moves
      ? "with motion allowed, each probe sees movement"
      : "under reduce-motion nothing moves",
    async ({ app, page }) => {
      /** The test's clock deals out the frames, so a busy machine can't drop any. */
      const probe = (what, button, outcome) =>
        test.step(what, async () => {
          await expect(app.button(button)).toBeEnabled();
          await withClockHeld(page, async () => {
            const mostPoses = await watchMovement(page);
            await app.button(button).dispatchEvent("click");
            await expect(async () => {
              await page.clock.runFor(FRAME_MS);
              expect(await outcome.count()).toBeGreaterThan(0);
            }).toPass({ intervals: [20], timeout: 30_000 });
            for (let frame = 0; frame < 10; frame++)
              await page.clock.runFor(FRAME_MS);
            expect((await mostPoses()) >= POSES_IN_A_GLIDE).toBe(moves);
          });
        });

      await page.emulateMedia({ reducedMotion });
      await page.clock.install();
      await app.open("demo");
      await app.phone("set", { manualControls: "narrow" });
      await app.press(/^P-01/);
      await expect(app.control("img", "Body map, front view")).toHaveAttribute(
        "aria-busy",
        "false",
      );
      await probe(
        "the body turning",
        "Left view",
        app.control("img", "Body map, left view"),
      );

      await app.press("Open Forearm 1", "Compare");
      await expect(photos(app)).toHaveCount(2);
      await app.control("radio", "Blink").check();
      await probe(
        "zoom",
        "Zoom in",
        app.button("Zoom out").and(page.locator(":enabled")),
      );
      await test.step("blink", () =>
        withClockHeld(page, async () => {
          const seen = new Set();
          for (let look = 0; look < 6; look++) {
            await page.clock.runFor(300);
            seen.add(await app.text(/^Showing/).innerText());
          }
          expect(seen.size).toBe(moves ? 2 : 1);
        }));

      await app.press("Back", "Capture");
      await probe("the tray", "Take photo", tray(app, 1));
      await probe("a panel", "History", app.button("Apply settings"));
      await probe("a toast", "Apply settings", app.text("Limited to"));

      await test.step("a spinner", async () => {
        await app.phone("set", { cameraDelayMs: 60_000 });
        await app.press("Take photo", "Review");
        await expect(app.text("On its way…")).toBeVisible();
        expect(
          await page.evaluate(() => document.getAnimations().length > 0),
        ).toBe(moves);
      });
    },
  );
}
