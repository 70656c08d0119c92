import type { Page } from "@playwright/test";

/**
 * Starts noting every transform that a view takes. The function it gives says
 * how many the most restless view has had: a jump takes one or two, a glide many.
 */
export async function watchMovement(page: Page) {
  const watch = await page.evaluateHandle(() => {
    const poses = new Map<Node, Set<string>>();
    const observer = new MutationObserver((changes) => {
      for (const { target } of changes) {
        const { transform, left, top } = target.style;
        poses.set(
          target,
          (poses.get(target) ?? new Set()).add(transform + left + top),
        );
      }
    });
    observer.observe(document.getElementById("app"), {
      subtree: true,
      attributeFilter: ["style"],
    });
    return { poses, observer };
  });
  return () =>
    watch.evaluate(({ poses, observer }) => {
      observer.disconnect();
      return Math.max(0, ...poses.values().map(({ size }) => size));
    });
}

/** No timer or frame of the app's fires during the steps. The test must have installed its clock. */
export async function withClockHeld(page: Page, steps: () => Promise<void>) {
  await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 10_000);
  await steps();
  await page.clock.resume();
}
