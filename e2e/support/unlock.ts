import { expect } from "@playwright/test";
import type { App } from "./app";

/** Gets past the lock screen, as the phone's owner. */
export async function unlock(app: App) {
  await app.press("Unlock", "Authenticate");
  await expect(app.button("Unlock")).toBeHidden();
}
