import assert from "node:assert/strict";
import { after, afterEach } from "node:test";
import type { Page } from "playwright-core";
import { startPreview, type PageOptions } from "../browser/preview";

/**
 * Starts the preview for a test file, and returns a function that opens a screen. Every test then also fails on an
 * uncaught error, or on a request that leaves the preview's origin.
 */
export function setUpPreview(): (options: PageOptions) => Promise<Page> {
  const previewPromise = startPreview();
  const pages: Page[] = [];
  const faults: string[] = [];

  afterEach(async () => {
    await Promise.all(pages.splice(0).map((page) => page.close()));
    assert.deepEqual(faults.splice(0), []);
  });
  after(async () => (await previewPromise).close());

  return async (options) => {
    const preview = await previewPromise;
    return preview.openScreen(options, (page) => {
      pages.push(page);
      page.on("pageerror", (error) => faults.push(`Uncaught error: ${error.message}`));

      page
        .context()
        .on(
          "request",
          (request) =>
            new URL(request.url()).origin !== preview.origin && faults.push(`External request: ${request.url()}`),
        );
    });
  };
}
