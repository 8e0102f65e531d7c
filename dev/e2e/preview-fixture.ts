import assert from "node:assert/strict";
import { after, afterEach } from "node:test";
import type { Page } from "playwright-core";
import { startPreview, type OpenScreen, type Preview } from "../browser/preview";

/**
 * Starts the preview for a test file. Every test then also fails on an uncaught error, or on a request that leaves
 * the preview's origin.
 */
export function startTestPreview(): Promise<Preview> {
  const previewPromise = startPreview();
  afterEach(async () => assert.deepEqual((await previewPromise).faults.splice(0), []));
  after(async () => (await previewPromise).close());
  return previewPromise;
}

/** Returns a function that opens a screen on a new phone, which is closed after the test. */
export function setUpPreview(previewPromise: Promise<Preview> = startTestPreview()): OpenScreen {
  const pages: Page[] = [];
  afterEach(() => Promise.all(pages.splice(0).map((page) => page.close())));

  return async (options) => {
    const page = await (await previewPromise).openScreen(options);
    pages.push(page);
    return page;
  };
}
