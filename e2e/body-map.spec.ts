import { addLesion, chooseSite } from "./support/add-lesion";
import { drag, pinch } from "./support/fingers";
import { expect, test } from "./support/test";

const marker = (app, number) =>
  app.page.getByTestId(`marker-${number}`).filter({ visible: true });
const tap = (app, { x, y }) => app.page.touchscreen.tap(x, y);

async function middleOf(locator) {
  const { x, y, width, height } = await locator.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

/** Waits for the body, and gives spots by how far right of its middle and above it they are, in canvas heights. */
async function bodyFrom(app, view) {
  const body = app.control("img", `Body map, ${view} view`);
  await expect(body).toHaveAttribute("aria-busy", "false");
  const { height } = await body.boundingBox();
  const { x, y } = await middleOf(body);
  return (right, up) => ({ x: x + right * height, y: y - up * height });
}

async function expectMarkerAt(app, number, spot) {
  await expect
    .poll(async () => {
      const { x, y } = await middleOf(marker(app, number));
      return Math.hypot(x - spot.x, y - spot.y);
    })
    .toBeLessThan(6);
}

async function leftIsOnViewersRight(app) {
  const left = await middleOf(app.control("img", "Patient's left"));
  return left.x > (await middleOf(app.control("img", "Patient's right"))).x;
}

async function openNewPatient(app) {
  await app.open();
  await app.button("Add patient").first().click();
  await app.field("Label").fill("P-01");
  await app.press("Save");
}

test("the forearm on the viewer's right is the left one from the front, and the right one from the back", async ({
  app,
  page,
}) => {
  await page.emulateMedia({ reducedMotion: "reduce" });
  await openNewPatient(app);
  await app.press("Add lesion");
  await expect(app.field("Lesion label")).toBeVisible();
  const spot = await bodyFrom(app, "front");
  const forearm = spot(0.217, 0.139);

  await tap(app, spot(0.4, -0.3));
  await drag(page, spot(0, 0.2), { x: -150, y: 0 });
  await bodyFrom(app, "left");
  await expect(app.control("img", "Patient's left, near")).toBeVisible();
  await app.press("Save");
  await expect(app.text("Mark the site first")).toBeVisible();

  await app.press("Front view");
  await tap(app, forearm);
  await expect(app.field("Site")).toHaveValue("Left volar forearm");
  await expect(app.field("Lesion label")).toHaveValue("Forearm 1");
  await expect(app.text("Left forearm")).toBeVisible();
  await expectMarkerAt(app, 1, forearm);
  expect(await leftIsOnViewersRight(app)).toBe(true);

  await app.press("Back view");
  await expect(marker(app, 1)).toBeHidden();
  await tap(app, forearm);
  await expect(app.field("Site")).toHaveValue("Right dorsal forearm");
  await expect(app.text("Right forearm")).toBeVisible();
  expect(await leftIsOnViewersRight(app)).toBe(false);

  await app.press("Save");
  await expect(
    app.button(/^Forearm 1, lesion 1, Right dorsal forearm/),
  ).toHaveAttribute("aria-current", "true");
  await bodyFrom(app, "back");
  await expect(marker(app, 1)).toHaveText("1");
});

test("a site's name can be corrected, but not to the other side", async ({
  app,
}) => {
  await openNewPatient(app);
  await addLesion(app, "left palm");
  await app.press("Open Palm 1", "Edit lesion");
  await app.field("Site").fill("Right thenar eminence");
  await app.press("Save");
  await expect(app.text("The marker is on the patient's left.")).toBeVisible();

  await app.press("Back", "Keep editing");
  await app.field("Site").fill("Thenar eminence");
  await app.press("Save");
  await expect(app.text("Left thenar eminence · P-01")).toBeVisible();

  await app.press("Edit lesion");
  await chooseSite(app, "nose");
  await app.press("Back", "Discard changes");
  await expect(app.text("Left thenar eminence · P-01")).toBeVisible();
});

test("with 30 lesions, a marker scrolls the list only when its card is out of sight", async ({
  app,
}) => {
  const card = (number) => app.button(new RegExp(`^Mole ${number},`));
  await app.open("lesions");
  await app.press(/^P-30/);
  await bodyFrom(app, "front");

  const cardBefore = await card(3).boundingBox();
  const markerBefore = await middleOf(marker(app, 20));
  await tap(app, await middleOf(marker(app, 3)));
  await expect(card(3)).toHaveAttribute("aria-current", "true");
  expect(await card(3).boundingBox()).toEqual(cardBefore);

  await expect(card(20)).not.toBeInViewport();
  await tap(app, markerBefore);
  await expect(card(20)).toHaveAttribute("aria-current", "true");
  await expect(card(20)).toBeInViewport({ ratio: 1 });
  await expect(card(3)).not.toBeInViewport();

  await tap(app, await middleOf(marker(app, 2)));
  await expect(card(2)).toBeInViewport({ ratio: 1 });

  await expect(marker(app, 1)).toBeHidden();
  await card(1).click();
  await bodyFrom(app, "back");
  await expect(marker(app, 1)).toHaveText("1");

  await addLesion(app, "nose", "Mole 31");
  await expect(card(31)).toBeInViewport({ ratio: 1 });
});

test("with 200 lesions, it zooms towards the point, and keeps its pose while it has no canvas", async ({
  app,
  page,
}) => {
  await app.open("lesions");
  await app.press(/^P-200/);
  await bodyFrom(app, "front");
  const thigh = await middleOf(marker(app, 2));
  const knee = await middleOf(marker(app, 16));
  const kneeAt = (zoom) => ({
    x: thigh.x + (knee.x - thigh.x) * zoom,
    y: thigh.y + (knee.y - thigh.y) * zoom,
  });

  await pinch(page, thigh, 60, 90);
  await expectMarkerAt(app, 16, kneeAt(1.5));
  await page.mouse.move(thigh.x, thigh.y);
  await page.mouse.wheel(0, -250);
  await expectMarkerAt(app, 16, kneeAt(3));
  await expectMarkerAt(app, 2, thigh);

  await app.phone("leave");
  await expect(page.locator("canvas")).toHaveCount(0);
  await app.phone("comeBack");
  await expectMarkerAt(app, 16, kneeAt(3));

  await app.press("Edit patient");
  await expect(page.locator("canvas")).toHaveCount(0);
  await app.press("Back");
  await expectMarkerAt(app, 16, kneeAt(3));
});

test("the list does the whole job when the canvas can't start", async ({
  app,
  page,
}) => {
  await page.addInitScript(() => {
    const { getContext } = HTMLCanvasElement.prototype;
    HTMLCanvasElement.prototype.getContext = function (kind, options) {
      return kind === "2d" ? getContext.call(this, kind, options) : null;
    };
  });
  await openNewPatient(app);
  await expect(app.text("The 3D body couldn't start")).toBeVisible();
  expect(await addLesion(app, "left forearm")).toBe("Forearm 1");
  expect(await addLesion(app, "right dorsal forearm")).toBe("Forearm 2");
  await expect(
    app.button(/^Forearm 1, lesion 1, Left volar forearm/),
  ).toBeVisible();
  await expect(
    app.button(/^Forearm 2, lesion 2, Right dorsal forearm/),
  ).toBeVisible();

  await app.press("Add lesion", "Choose from list");
  await app.field("Search sites").fill("zzz");
  await expect(app.heading("No site matches")).toBeVisible();
});
