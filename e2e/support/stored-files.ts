import type { Page } from "@playwright/test";

/** Everything that the preview has on OPFS under this path. */
export async function storedFiles(page: Page, under = "") {
  const files = await page.evaluate(async (prefix) => {
    const found: [string, string][] = [];
    async function walk(folder, path) {
      for await (const [name, entry] of folder.entries()) {
        if (entry.kind === "directory") await walk(entry, `${path}${name}/`);
        else if ((path + name).startsWith(prefix)) {
          const bytes = await (await entry.getFile()).arrayBuffer();
          found.push([path + name, new Uint8Array(bytes).toBase64()]);
        }
      }
    }
    await walk(await navigator.storage.getDirectory(), "");
    return found;
  }, under);
  return files.map(([path, base64]) => ({
    path,
    bytes: Buffer.from(base64, "base64"),
  }));
}
