import AxeBuilder from "@axe-core/playwright";
import { expect, type Page } from "@playwright/test";
import { size } from "../../src/theme/metrics";
import type { App } from "./app";

const STANDARDS = [
  "wcag2a",
  "wcag2aa",
  "wcag21a",
  "wcag21aa",
  "wcag22aa",
  "best-practice",
];

async function axeFindings(page: Page) {
  const { violations } = await new AxeBuilder({ page })
    .options({ resultTypes: ["violations"] })
    .withTags(STANDARDS)
    // The app has no frames, so axe needs no second page to gather its results.
    .setLegacyMode()
    .analyze();
  return violations.flatMap(({ id, nodes }) =>
    nodes.map(({ html, failureSummary }) => `${id}: ${html} ${failureSummary}`),
  );
}

/** axe checks names, but can't see a control that has no role, and lets 24 points pass. */
function controlFindings(page: Page) {
  return page.locator("#app *").evaluateAll((views, least) => {
    const controls =
      "button, input, textarea, [role=button], [role=checkbox], [role=radio], [role=switch], [role=tab], [role=slider]";
    const points = (view) => getComputedStyle(view).cursor === "pointer";
    return views.flatMap((view) => {
      if (view.closest("[aria-hidden=true]") || !view.checkVisibility())
        return [];
      const name = view.ariaLabel ?? view.textContent;
      if (!view.matches(controls))
        return points(view) && !points(view.parentElement)
          ? [`"${name}" has no role`]
          : [];
      const { offsetWidth: width, offsetHeight: height } = view;
      return Math.min(width, height) < least
        ? [`"${name}" is only ${width} × ${height}`]
        : [];
    });
  }, size.touch);
}

/** It asks again while something is fading in, since contrast is low until then. */
export async function expectAccessible({ page }: App, message?: string) {
  await expect
    .poll(
      async () => [
        ...(await controlFindings(page)),
        ...(await axeFindings(page)),
      ],
      { message },
    )
    .toEqual([]);
}
