import { expect } from "@playwright/test";
import type { App } from "./app";

/** In the lesion editor. `site` is a coarse or a fine name: "left forearm", "right cheek". */
export async function chooseSite(app: App, site: string) {
  await app.press("Choose from list");
  await app.field("Search sites").fill(site);
  await app
    .control("dialog", "Choose a site")
    .getByRole("button", { name: site })
    .first()
    .click();
}

/** From wherever "Add lesion" shows. Gives the label, which is the suggested one unless passed. */
export async function addLesion(app: App, site: string, label?: string) {
  await app.press("Add lesion");
  await chooseSite(app, site);
  const field = app.field("Lesion label");
  if (label !== undefined) await field.fill(label);
  const saved = await field.inputValue();
  await app.press("Save");
  await expect(field).toBeHidden();
  return saved;
}
