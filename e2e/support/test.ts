import { test as base, expect } from "@playwright/test";
import { App } from "./app";

/** Every test fails on a request to another origin, or on an uncaught error. */
export const test = base.extend<{ app: App }>({
  app: [
    async ({ page, context, baseURL }, use) => {
      const faults: string[] = [];
      context.on("weberror", (error) =>
        faults.push(`Uncaught ${error.error().stack}`),
      );
      page.on("websocket", (socket) =>
        faults.push(`Socket to ${socket.url()}`),
      );
      context.on("request", (request) => {
        const url = request.url();
        if (!url.startsWith("data:") && new URL(url).origin !== baseURL)
          faults.push(`Request to ${url}`);
      });
      await use(new App(page));
      expect(faults).toEqual([]);
    },
    { auto: true },
  ],
});

export { expect };
