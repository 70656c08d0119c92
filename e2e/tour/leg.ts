import type { Locator } from "@playwright/test";
import type { App } from "../support/app";

/** Called at each screen and dialog, with something that shows once it is ready. */
export type Stop = (name: string, ready: Locator) => Promise<void>;

/** A part of the tour, which starts from a phone of its own. */
export type Leg = (app: App, stop: Stop) => Promise<void>;

/** Opens a dialog, stops at it, and leaves it with the system's Back button. */
export async function stopAtDialog(
  app: App,
  stop: Stop,
  ...buttons: (string | RegExp)[]
) {
  await app.press(...buttons);
  await stop(`Dialog: ${buttons.join(", ")}`, app.page.getByRole("dialog"));
  await app.page.keyboard.press("Escape");
}
