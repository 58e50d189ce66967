import { test as baseTest, expect } from "@playwright/test";

import { PreviewApp } from "./PreviewApp";
import { startPreviewServer } from "./previewServer";

export { expect };

export const test = baseTest.extend<{ app: PreviewApp; pageFaults: string[] }, { previewUrl: string }>({
  previewUrl: [
    async ({}, provide) => {
      const server = await startPreviewServer();
      await provide(server.url);
      server.stop();
    },
    { scope: "worker" },
  ],

  baseURL: ({ previewUrl }, provide) => provide(previewUrl),

  /** Fails every test that logs an error or a warning, throws in the page, or requests a foreign URL. */
  pageFaults: [
    async ({ context, previewUrl }, provide) => {
      const faults: string[] = [];
      context.on("console", (message) => {
        if (message.type() === "error" || message.type() === "warning") {
          faults.push(`console.${message.type()}: ${message.text()}`);
        }
      });
      context.on("weberror", (webError) => faults.push(`Page error: ${webError.error().stack}`));
      await context.route(
        (url) => url.origin !== previewUrl,
        (route) => {
          faults.push(`Request outside the preview: ${route.request().url()}`);
          return route.abort();
        },
      );
      await provide(faults);
      expect(faults).toEqual([]);
    },
    { auto: true },
  ],

  app: ({ page, timezoneId }, provide) => provide(new PreviewApp(page, timezoneId ?? "UTC")),
});
