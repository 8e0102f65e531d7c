import type { UnitPresetName } from "@standpipe/engine";
import { once } from "node:events";
import { createServer } from "node:http";
import type { AddressInfo } from "node:net";
import path from "node:path";
import { chromium, type Browser, type Page } from "playwright-core";
import sirv from "sirv";
import which from "which";
import type { ScenarioName } from "../scenarios/scenarios";

export interface PhoneOptions {
  readonly width?: 320 | 390 | 430;
  readonly theme?: "light" | "dark";
  readonly units?: UnitPresetName;
  readonly hasLongNames?: boolean;
  readonly hasLargeText?: boolean;
}

export interface PageOptions extends PhoneOptions {
  readonly path: string;
  /** Without it, the app starts as a fresh install. */
  readonly scenario?: ScenarioName;
  readonly paperSize?: "a4" | "letter";
}

export type OpenScreen = (options: PageOptions) => Promise<Page>;

export interface Preview {
  readonly origin: string;
  /** Each uncaught error so far, and each request that left `origin`. */
  readonly faults: string[];
  /** Loads a screen on a new phone, with empty storage. */
  readonly openScreen: OpenScreen;
  /** Returns a function that loads screens on one phone, which is several times faster than a new phone for each. */
  readonly createPhone: (options: PhoneOptions) => Promise<OpenScreen>;
  readonly close: () => Promise<void>;
}

const PHONES = {
  320: { height: 568, insets: { top: 20, bottom: 0 } },
  390: { height: 844, insets: { top: 47, bottom: 34 } },
  430: { height: 932, insets: { top: 59, bottom: 34 } },
} as const;

const ACTION_TIMEOUT_MILLISECONDS = 60_000;

/** Uses the browser that `CHROMIUM_PATH` names, or `chromium` on the PATH. */
export function launchChromium(): Promise<Browser> {
  return chromium.launch({ executablePath: process.env.CHROMIUM_PATH ?? which.sync("chromium") });
}

function createQuery({ scenario, units, paperSize, hasLongNames, hasLargeText }: PageOptions): URLSearchParams {
  return new URLSearchParams({
    ...(scenario && { scenario }),
    ...(units && { units }),
    ...(paperSize && { paperSize }),
    ...(hasLongNames && { longNames: "1" }),
    ...(hasLargeText && { largeText: "1" }),
  });
}

/** Serves the exported preview to Chromium. `PREVIEW_URL` selects a running `npm run dev` instead. */
export async function startPreview(): Promise<Preview> {
  const server = createServer(sirv(path.join(__dirname, "../dist"), { single: true, maxAge: 3600 })).listen(
    0,
    "127.0.0.1",
  );
  await once(server, "listening");
  const origin = process.env.PREVIEW_URL ?? `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
  const browser = await launchChromium();
  const faults: string[] = [];

  async function createPhone(phoneOptions: PhoneOptions): Promise<OpenScreen> {
    const { width = 390, theme = "light" } = phoneOptions;
    const { height, insets } = PHONES[width];
    const page = await browser.newPage({
      viewport: { width, height },
      deviceScaleFactor: 2,
      hasTouch: true,
      isMobile: true,
      colorScheme: theme,
    });
    page.setDefaultTimeout(ACTION_TIMEOUT_MILLISECONDS);
    page.on("pageerror", (error) => faults.push(`Uncaught error: ${error.message}`));
    page.context().on("request", (request) => {
      if (new URL(request.url()).origin !== origin) faults.push(`External request: ${request.url()}`);
    });
    // Keeps a running development server from reloading the page.
    await page.routeWebSocket(/./, () => undefined);
    const session = await page.context().newCDPSession(page);

    return async (options) => {
      // Sent for each screen, because another CDP session on the page clears it.
      await session.send("Emulation.setSafeAreaInsetsOverride", { insets });
      await page.setViewportSize({ width, height });
      await page.goto(`${origin}${options.path}?${createQuery({ ...phoneOptions, ...options })}`);
      await page.getByRole("heading").first().waitFor();
      return page;
    };
  }

  return {
    origin,
    faults,
    createPhone,
    openScreen: async (options) => (await createPhone(options))(options),
    close: async () => {
      await browser.close();
      server.close();
    },
  };
}
