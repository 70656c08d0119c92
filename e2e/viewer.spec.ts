import { addLesion } from "./support/add-lesion";
import { cells, photos, watch } from "./support/album";
import { doubleTap, drag, pinch } from "./support/fingers";
import { expect, test } from "./support/test";

test("the viewer zooms, pans and steps, with gestures and without", async ({
  app,
  page,
}) => {
  await app.open("demo");
  await app.press("Album");
  await app
    .button(/^Open P-03/)
    .first()
    .click();
  const photo = await watch(photos(app));
  await expect(app.heading("P-03 · Thigh 1")).toBeVisible();

  const { centre, frame } = photo;
  const leftOfCentre = { x: centre.x - 100, y: centre.y };
  await pinch(page, leftOfCentre, 30, 330);
  await expect.poll(photo.scale).toBeGreaterThan(2.5);
  await expect.poll(photo.shift).toBeGreaterThan(50);

  const nearLeftEdge = { x: frame.x + 60, y: centre.y };
  for (let turn = 0; turn < 4; turn++)
    await drag(page, nearLeftEdge, { x: 600, y: 0 });
  const overhang =
    ((frame.height * 4) / 3) * (await photo.scale()) - frame.width;
  await expect.poll(photo.shift).toBeCloseTo(overhang / 2, -1);
  await expect(app.text("4 of 4")).toBeVisible();

  await doubleTap(page, centre);
  await expect(app.button("Zoom out")).toBeDisabled();
  await app.press("Zoom in");
  await expect.poll(photo.scale).toBe(2);
  await page.keyboard.press("ArrowRight");
  await expect.poll(photo.shift).toBe(-60);
  await page.touchscreen.tap(leftOfCentre.x, leftOfCentre.y);
  await expect.poll(photo.shift).toBeCloseTo(40, -1);

  await app.press("Earlier image");
  await expect(app.text("3 of 4")).toBeVisible();
  await expect.poll(photo.scale).toBe(1);
  await drag(page, centre, { x: 200, y: 0 });
  await expect(app.text("2 of 4")).toBeVisible();

  await expect(app.button("Ring the lesion")).toBeHidden();
  await app.press("Earlier image", "Ring the lesion");
  await expect(app.control("img", "Locator photo")).toBeVisible();
});

test("a saved image's kind and lesion can be put right", async ({ app }) => {
  await app.open("demo");
  await app.press(/^P-05/, "Album");
  await app
    .button(/^Open P-05 · Forearm 1/)
    .first()
    .click();

  await app.press("Details");
  await expect(app.control("dialog", "Image details")).toContainText(
    /1200 × 900 pixels.*Zoom1×.*Exposure\+0\.7White balance5200 K/,
  );

  await app.press("Close", "Kind");
  await app.control("checkbox", "UV").check();
  await app.control("checkbox", "Non-polarized").check();
  await app.press("Save");
  await expect(photos(app)).toHaveAccessibleName(/Non-polarized · UV$/);

  await app.press("Move", /^Back 1/);
  await expect(
    app.text(/Forearm 1 of P-05\s+To: Back 1 of P-05/),
  ).toBeVisible();
  await app.press("Move");
  await expect(app.heading("P-05 · Back 1")).toBeVisible();

  await app.restart();
  await app.press(/^P-05/, "Album");
  await expect(cells(app, "P-05 · Back 1")).toHaveCount(3);
  await app.control("checkbox", "UV").check();
  await expect(cells(app)).toHaveAccessibleName(/Back 1.*Non-polarized · UV$/);
});

test("an image can be moved to a patient who has no lesion yet", async ({
  app,
}) => {
  await app.open("demo");
  await app.press(/^P-06/, "Album");
  await expect(app.heading("No images yet")).toBeVisible();
  await app.press("Back", "Back", /^P-04/, "Album");
  await app
    .button(/^Open P-04/)
    .first()
    .click();

  await app.press("Move", "Another patient", /^P-06/);
  await addLesion(app, "left forearm");
  await app.press(/^Forearm 1/, "Move");
  await expect(app.heading("P-06 · Forearm 1")).toBeVisible();
});
