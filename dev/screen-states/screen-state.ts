import type { Page } from "playwright-core";
import { waitForAnimations } from "../browser/page-actions";
import type { OpenScreen, PageOptions, PhoneOptions } from "../browser/preview";

/** A state that is captured by `npm run screenshots` and audited by the browser tests. */
export interface ScreenState extends PageOptions {
  readonly name: string;
  /** Leads from the loaded screen to the state. A state that types values also sets `units`. */
  readonly prepare?: (page: Page) => Promise<void>;
}

export const PHONE_VARIANTS = {
  "390-light": { width: 390, theme: "light" },
  "390-dark": { width: 390, theme: "dark" },
  "320-light": { width: 320, theme: "light", units: "metric", hasLongNames: true },
  "320-dark": { width: 320, theme: "dark", units: "northSea" },
  "430-light": { width: 430, theme: "light", units: "northSea" },
  "430-dark": { width: 430, theme: "dark", units: "metric", hasLongNames: true },
  "large-text": { width: 390, theme: "light", hasLargeText: true },
} as const satisfies Record<string, PhoneOptions>;

export async function openScreenState(openScreen: OpenScreen, state: ScreenState): Promise<Page> {
  const page = await openScreen(state);
  if (state.prepare) {
    await state.prepare(page);
    await waitForAnimations(page);
  }
  return page;
}
