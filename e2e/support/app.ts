import { expect, type Page } from "@playwright/test";
import type { phone } from "../../dev/world/phone";

type Name = string | RegExp;
type Phone = typeof phone;

/** The app as its user meets it: by roles and names. */
export class App {
  constructor(readonly page: Page) {}

  control = (role: Parameters<Page["getByRole"]>[0], name: Name) =>
    this.page.getByRole(role, { name, exact: true });
  button = (name: Name) => this.control("button", name);
  field = (name: Name) => this.control("textbox", name);
  heading = (name: Name) => this.control("heading", name);
  text = (text: Name) => this.page.getByText(text).filter({ visible: true });

  async press(...names: Name[]) {
    for (const name of names) await this.button(name).click();
  }

  /** Starts on Patients, with the lock off. */
  async open(
    library: "empty" | "demo" | "lesions" | "small" | "large" = "empty",
  ) {
    await this.page.goto(`/?library=${library}`);
    await expect(this.heading("Patients")).toBeVisible({ timeout: 90_000 });
  }

  /** Does what the device panel does. */
  phone<K extends keyof Phone>(action: K, ...args: Parameters<Phone[K]>) {
    return this.page.evaluate(
      ([name, values]) => window.phone[name](...values),
      [action, args],
    );
  }

  async restart(
    how: "forceQuit" | "reboot" | "wipe" | "damageDatabase" = "forceQuit",
  ) {
    const loaded = this.page.waitForEvent("load");
    await this.page.evaluate(
      (name) => void setTimeout(() => window.phone[name]()),
      how,
    );
    await loaded;
    await this.page.waitForFunction(() => window.phone);
  }
}
