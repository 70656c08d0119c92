import { expect, type Locator } from "@playwright/test";
import type { App } from "./app";

const startingWith = (text: string) => new RegExp(`^${text}`);

/** The album's checkboxes, the latest image first. `whose` is "P-01" or "P-01 · Back 1". */
export const cells = (app: App, whose = "P-") =>
  app.control("checkbox", startingWith(whose));

/** The photos that are showing at full resolution. */
export const photos = (app: App, whose = "P-") =>
  app.control("img", startingWith(whose));

export async function select(app: App, whose: string, count: number) {
  for (let nth = 0; nth < count; nth++)
    await cells(app, whose).nth(nth).check();
}

/** Notes where a whole photo lies, and then tells how it has been moved. */
export async function watch(photo: Locator) {
  const box = async () => (await photo.boundingBox())!;
  const middle = ({ x, y, width, height }) => ({
    x: x + width / 2,
    y: y + height / 2,
  });
  await expect(photo).toBeVisible();
  const frame = await box();
  const centre = middle(frame);
  const matrix = () =>
    photo.evaluate(({ parentElement }) => {
      const { a, b } = new DOMMatrix(getComputedStyle(parentElement).transform);
      return { size: Math.hypot(a, b), angle: Math.atan2(b, a) };
    });
  const whole = await matrix();
  return {
    frame,
    centre,
    scale: async () => (await matrix()).size / whole.size,
    degrees: async () => Math.round(((await matrix()).angle * 180) / Math.PI),
    shift: async () => Math.round(middle(await box()).x - centre.x) + 0,
  };
}
