import type { Page } from "@playwright/test";

/** Keeps the database and files from answering until the steps are done. */
export async function withStorageHeld(page: Page, steps: () => Promise<void>) {
  const release = await page.evaluateHandle(() => {
    const held = [];
    const restorers = [Worker, MessagePort].map(({ prototype }) => {
      const { postMessage } = prototype;
      prototype.postMessage = function (...message) {
        const send = () => postMessage.apply(this, message);
        // React schedules its work with empty messages.
        if (message[0] === null) send();
        else held.push(send);
      };
      return () => (prototype.postMessage = postMessage);
    });
    return () => [...restorers, ...held].forEach((step) => step());
  });
  await steps();
  await release.evaluate((run) => run());
}
