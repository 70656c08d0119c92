import { expect } from "@playwright/test";
import type { App } from "./app";

/** From Patients, with the lock off. It ends in Settings. */
export async function turnLockOn(app: App, timeout = "1 minute") {
  await app.press("Settings");
  for (const control of [
    app.control("switch", "App lock"),
    app.control("radio", timeout),
  ]) {
    await control.click();
    await expect(control).toBeChecked();
  }
}
