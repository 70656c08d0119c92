import { readFileSync } from "node:fs";
import { expect, type Download } from "@playwright/test";
import { unzipSync } from "fflate";
import { addLesion } from "./add-lesion";
import type { App } from "./app";
import { feedCamera, takePhotos } from "./capture";

/** Photographs these files as a new lesion of P-06, and opens Share on them. */
export async function openShareOn(app: App, paths: string[], label: string) {
  await app.open("demo");
  await feedCamera(app, paths);
  await app.press(/^P-06/);
  await addLesion(app, "left forearm", label);
  await app.press(`Open ${label}`, "Capture");
  await takePhotos(app, paths.length);
  await app.press("Review", "Save all");
  await expect(app.heading(label)).toBeVisible();
  await app.press("Back", "Album", "Select all", "Share");
}

export async function choose(app: App, ...radios: string[]) {
  for (const name of radios) await app.control("radio", name).click();
}

/** Presses "Share files", and gives what the receiver gets. */
export async function shareFiles(app: App, count = 1) {
  const downloads: Download[] = [];
  const receive = (download: Download) => downloads.push(download);
  app.page.on("download", receive);
  await app.press("Share files");
  await expect.poll(() => downloads.length, { timeout: 0 }).toBe(count);
  await expect(app.button("Share files")).toBeVisible();
  app.page.off("download", receive);
  return Promise.all(
    downloads.map(async (download) => ({
      name: download.suggestedFilename(),
      bytes: readFileSync(await download.path()),
    })),
  );
}

export const filesIn = (zip: { bytes: Buffer }) =>
  Object.entries(unzipSync(zip.bytes)).map(([name, bytes]) => ({
    name,
    bytes: Buffer.from(bytes),
  }));
