import { expect, type Locator } from "@playwright/test";
import type { App } from "./app";

export const tray = (app: App, count: number) =>
  app.button(`${count} ${count === 1 ? "shot" : "shots"} in the tray`);

export const subject = (app: App) => app.control("group", "Now photographing");

export const shotCard = (app: App, number: number) =>
  app.control("group", new RegExp(`^Shot ${number} ·`));

export const fullPhoto = (app: App, name: RegExp) =>
  app.control("img", name).locator("img");

/** The tiles of Lesion Detail: the latest day first, and its earliest image first. */
export const timelineImages = (app: App) => app.button(/^Image of /);

/** Into an empty tray. */
export async function takePhotos(app: App, count: number) {
  await app.press(...Array(count).fill("Take photo"));
  await expect(tray(app, count)).toBeVisible();
}

export async function expectSliders(app: App, values: Record<string, string>) {
  for (const [name, text] of Object.entries(values)) {
    await expect(app.control("slider", name)).toHaveAttribute(
      "aria-valuetext",
      text,
    );
  }
}

/** The camera delivers these files, in turn. */
export function feedCamera(app: App, paths: string[]) {
  return app.page.getByLabel("Photos for the camera").setInputFiles(paths);
}

/** The JPEG behind a photo on screen. */
export async function shownBytes(photo: Locator) {
  const base64 = await photo.evaluate(async ({ src }: HTMLImageElement) =>
    (await (await fetch(src)).bytes()).toBase64(),
  );
  return Buffer.from(base64, "base64");
}
