import { readThemeColor } from "@standpipe/mobile/config/theme-color";
import path from "node:path";
import { launchChromium } from "../browser/preview";

interface IconStyle {
  readonly markColor: string;
  /** Defaults to `markColor`. */
  readonly needleColor?: string;
  /** Transparent if omitted. */
  readonly backgroundColor?: string;
  /** Android crops an adaptive icon and a splash image to a circle of about two thirds of the canvas. */
  readonly scale: number;
}

const OUTPUT_DIRECTORY = path.join(__dirname, "../../apps/mobile/assets");
const CANVAS_SIZE = 1024;

const LIGHT_MARK = {
  markColor: readThemeColor("primary-foreground", "light"),
  needleColor: readThemeColor("warning", "dark"),
};
const DARK_MARK = { ...LIGHT_MARK, markColor: readThemeColor("primary", "dark") };

const ICON_STYLES: Readonly<Record<string, IconStyle>> = {
  icon: { ...LIGHT_MARK, backgroundColor: readThemeColor("primary", "light"), scale: 1 },
  "icon-dark": { ...DARK_MARK, scale: 1 },
  "icon-tinted": { markColor: "white", backgroundColor: "black", scale: 1 },
  "adaptive-icon": { ...LIGHT_MARK, scale: 0.62 },
  "adaptive-icon-monochrome": { markColor: "white", scale: 0.62 },
  splash: { markColor: readThemeColor("primary", "light"), scale: 0.9 },
  "splash-dark": { markColor: DARK_MARK.markColor, scale: 0.9 },
};

/** A standpipe with its gooseneck, and the pressure gauge on it. */
function createIconSvg({ markColor, needleColor = markColor, backgroundColor = "none", scale }: IconStyle): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="-512 -512 1024 1024">
    <rect x="-512" y="-512" width="1024" height="1024" fill="${backgroundColor}"/>
    <g transform="scale(${scale})" fill="none" stroke="${markColor}">
      <path d="M-250 326V-136a183 183 0 0 1 366 0V-84" stroke-width="96"/>
      <path d="M-326 332h152M-306 -110h112" stroke-width="46" stroke-linecap="round"/>
      <circle cx="116" cy="124" r="206" stroke-width="52"/>
      <path d="M-14 124h22M24 32l16 16M116 -6v22M246 124h-22" stroke-width="22" stroke-linecap="round"/>
      <path d="M116 124l88 -88" stroke="${needleColor}" stroke-width="34" stroke-linecap="round"/>
      <circle cx="116" cy="124" r="42" fill="${needleColor}" stroke="none"/>
    </g>
  </svg>`;
}

async function generateIcons(): Promise<void> {
  const browser = await launchChromium();
  const page = await browser.newPage({ viewport: { width: CANVAS_SIZE, height: CANVAS_SIZE } });
  for (const [name, style] of Object.entries(ICON_STYLES)) {
    await page.goto(`data:image/svg+xml,${encodeURIComponent(createIconSvg(style))}`);
    await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, `${name}.png`), omitBackground: !style.backgroundColor });
  }
  await browser.close();
}

void generateIcons();
