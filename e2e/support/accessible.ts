import AxeBuilder from "@axe-core/playwright";
import { expect } from "@playwright/test";
import type { App } from "./app";

/** It asks again while something is fading in, since contrast is low until then. */
export async function expectAccessible({ page }: App) {
  await expect
    .poll(async () => (await new AxeBuilder({ page }).analyze()).violations)
    .toEqual([]);
}
