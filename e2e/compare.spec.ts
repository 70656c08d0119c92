import { expectAccessible } from "./support/accessible";
import { cells, photos, select, watch } from "./support/album";
import { doubleTap, drag, pinch, twist } from "./support/fingers";
import { expect, test } from "./support/test";

const DATE = /\d+ \w+ \d{4}/;

const dateOf = async (cell) =>
  (await cell.getAttribute("aria-label")).match(DATE)[0];

const opacityOf = (photo) => () =>
  photo.evaluate((element) => {
    let opacity = 1;
    for (let view = element; view; view = view.parentElement)
      opacity *= Number(getComputedStyle(view).opacity);
    return opacity;
  });

test("acceptance 11", async ({ app }) => {
  await app.open("demo");
  await app.press("Album");
  await select(app, "P-04", 2);
  const newer = await dateOf(cells(app, "P-04").first());
  const older = await dateOf(cells(app, "P-04").last());
  await app.press("Compare");

  const frameOf = async (date) =>
    (await watch(photos(app, `P-04 · Calf 1 · ${date}`))).frame;
  const [left, right] = [await frameOf(older), await frameOf(newer)];
  expect(left.x + left.width).toBeLessThanOrEqual(right.x);
  expect(left.y).toBe(right.y);
  const leftCaption = app.control("group", "Left image");
  const rightCaption = app.control("group", "Right image");
  await expect(leftCaption).toContainText(new RegExp(`${older}.*Calf 1`));
  await expect(rightCaption).toContainText(new RegExp(`${newer}.*Calf 1`));

  await app.press("Swap");
  await expect(leftCaption).toContainText(newer);
  expect(await frameOf(newer)).toEqual(left);

  await test.step("two patients are named before and during", async () => {
    await app.press("Back");
    await cells(app, "P-04").last().uncheck();
    await select(app, "P-03", 1);
    await expect(app.text("From more than one patient")).toBeVisible();
    await app.press("Compare");
    await expect(
      app.text("One is of P-03, and the other of P-04"),
    ).toBeVisible();
    await app.press("Compare anyway");
    await expect(leftCaption).toContainText(/P-03.*Thigh 1/);
    await expect(rightCaption).toContainText(/P-04.*Calf 1/);
  });
});

test.describe("from Lesion Detail", () => {
  test.beforeEach(async ({ app }) => {
    await app.open("demo");
    await app.press(/^P-01/, "Open Forearm 1", "Compare");
    await expect(photos(app)).toHaveCount(2);
  });

  test("two fingers zoom both images, or one", async ({ app, page }) => {
    const left = await watch(photos(app).first());
    const right = await watch(photos(app).last());
    const apart = (what) => async () =>
      (await left[what]()) - (await right[what]());

    await pinch(page, left.centre, 30, 250);
    await drag(page, right.centre, { x: 100, y: 0 });
    await expect.poll(right.scale).toBeGreaterThan(2);
    await expect.poll(left.shift).toBeGreaterThan(30);
    await expect.poll(apart("scale")).toBe(0);
    await expect.poll(apart("shift")).toBe(0);

    await app.control("switch", "Sync zoom").uncheck();
    await doubleTap(page, left.centre);
    await expect.poll(left.scale).toBe(1);
    expect(await right.scale()).toBeGreaterThan(2);
    await pinch(page, right.centre, 280, 20);
    await expect.poll(right.scale).toBe(1);
    await pinch(page, left.centre, 30, 250);
    await expect.poll(left.scale).toBeGreaterThan(2);
    expect(await right.scale()).toBe(1);

    await app.control("switch", "Sync zoom").check();
    await expect.poll(apart("scale")).toBe(0);

    await test.step("a side steps like with like, and offers the rest", async () => {
      const caption = app.control("group", "Right image");
      const latest = await dateOf(photos(app).last());
      await caption.getByRole("button", { name: "Earlier image" }).click();
      await expect(caption).not.toContainText(latest);
      await expect(caption).toContainText("Polarized");
      await caption.getByRole("button", { name: /^Change/ }).click();
      await expect(app.button(/Other kind/)).toHaveCount(3);
      await expectAccessible(app);
      await app.press(new RegExp(`^${latest}.*UV$`));
      await expect(caption).toContainText(new RegExp(`${latest}.*UV`));
      await expect(photos(app).last()).toHaveAccessibleName(/UV$/);
    });
  });

  test("fades, lines up and blinks over one frame", async ({ app, page }) => {
    const opacity = opacityOf(photos(app).last());
    await app.control("radio", "Fade").check();
    await expect.poll(opacity).toBe(0.5);
    const lower = await watch(photos(app).first());
    const upper = await watch(photos(app).last());
    expect(upper.frame).toEqual(lower.frame);
    await app.control("slider", "Fade").press("Home");
    await expect.poll(opacity).toBe(0);

    await app.control("switch", "Line up").check();
    await twist(page, upper.centre, 60);
    await drag(page, upper.centre, { x: 90, y: 0 });
    await expect.poll(upper.degrees).toBeGreaterThan(40);
    await expect.poll(upper.shift).toBeGreaterThan(50);
    expect([await lower.degrees(), await lower.shift()]).toEqual([0, 0]);
    await app.press("Reset", "Turn left", "Turn left", "Shift left");
    await expect.poll(upper.degrees).toBe(-2);
    await expect.poll(upper.shift).toBe(-4);

    await app.control("radio", "Blink").check();
    for (const shown of [0, 1])
      await expect.poll(opacity, { intervals: [50] }).toBe(shown);

    await page.emulateMedia({ reducedMotion: "reduce" });
    await expect(app.button("Pause")).toBeHidden();
    await page.clock.install();
    await app.control("radio", "Fade").check();
    await app.control("radio", "Blink").check();
    await page.clock.runFor(1000);
    expect(await opacity()).toBe(1);
    await app.press("Flip");
    await expect.poll(opacity).toBe(0);

    await app.control("radio", "Side by side").check();
    await expect.poll(opacity).toBe(1);
    expect(await upper.degrees()).toBe(-2);
  });
});

test("after a round, one tap leads to the next lesion's pair", async ({
  app,
}) => {
  await app.open("demo");
  await app.press(/^P-02/, "Start follow-up", "Take photo", "Next lesion");
  await app.press("Take photo", "Review", "Save all", "Compare");
  await expect(app.heading("1 of 2")).toBeVisible();
  await expect(photos(app, "P-02 · Chest 1")).toHaveCount(2);
  await app.control("radio", "Fade").check();
  await app.press("Zoom in");
  await expect(app.button("Zoom out")).toBeEnabled();

  await app.press("Next lesion");
  await expect(photos(app, "P-02 · Back 1")).toHaveCount(2);
  await expect(app.button("Zoom out")).toBeDisabled();
  await expect(app.control("radio", "Fade")).toBeChecked();
  await expect(app.button("Next lesion")).toBeDisabled();
  await app.press("Previous lesion");
  await expect(photos(app, "P-02 · Chest 1")).toHaveCount(2);
});
