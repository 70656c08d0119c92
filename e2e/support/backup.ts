import { expect } from "@playwright/test";
import { readFile } from "node:fs/promises";
import { createFflateZip } from "../../dev/device/fflate-zip";
import { webCrypto } from "../../dev/device/web-crypto";
import { checkExport } from "../../src/features/backup/data/import-library";
import { UNWATCHED } from "../../src/features/backup/data/job";
import { openExport } from "../../src/features/backup/data/read-export";
import { PASSWORD } from "../../test/forged-exports";
import { bytesReader, createMemoryDisk } from "../../test/memory-disk";
import { nodeEncoding } from "../../test/node-encoding";
import type { App } from "./app";

export async function enterNewPassword(app: App) {
  await app.field("Password").fill(PASSWORD);
  await app.field("Confirm password").fill(PASSWORD);
}

/** The file that leaves the app when this button is pressed. */
export async function exportedBy(app: App, button: string) {
  const [download] = await Promise.all([
    app.page.waitForEvent("download", { timeout: 90_000 }),
    app.press(button),
  ]);
  return {
    name: download.suggestedFilename(),
    buffer: await readFile(await download.path()),
  };
}

export async function chooseFile(
  app: App,
  file: { name: string; buffer: Buffer },
) {
  const [chooser] = await Promise.all([
    app.page.waitForEvent("filechooser"),
    app.press("Choose file"),
  ]);
  await chooser.setFiles({ ...file, mimeType: "application/octet-stream" });
}

export async function enterPassword(app: App, password = PASSWORD) {
  await app.field("Password").fill(password);
  await app.press("Continue");
}

/** Row by row: patients, lesions, images. */
export async function expectCounts(app: App, ...rows: number[][]) {
  await expect(app.page.getByRole("cell")).toHaveText(rows.flat().map(String));
}

/** An export's records, once each of its photos has been found to match its hash. */
export async function unpacked({ buffer }: { buffer: Buffer }) {
  const { files } = createMemoryDisk();
  const ports = {
    files,
    zip: createFflateZip(files),
    crypto: webCrypto,
    encoding: nodeEncoding,
  };
  const source = { size: null, openReader: async () => bytesReader(buffer) };
  const opened = await openExport(ports, source, PASSWORD, UNWATCHED);
  expect((await checkExport(ports, opened, UNWATCHED)).skipped).toBe(0);
  const { createdAt, ...records } = opened.manifest;
  return records;
}
