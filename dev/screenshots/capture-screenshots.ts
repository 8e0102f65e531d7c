import { execFileSync } from "node:child_process";
import { mkdirSync } from "node:fs";
import path from "node:path";
import { parseArgs } from "node:util";
import type { Page } from "playwright-core";
import { startPreview, type OpenScreen, type Preview } from "../browser/preview";
import { auditScreen } from "../browser/screen-audit";
import { SCREEN_STATES } from "../screen-states";
import { printDocument, PRINTED_DOCUMENTS, type PrintedDocument } from "../screen-states/printed-documents";
import { openScreenState, PHONE_VARIANTS, type ScreenState } from "../screen-states/screen-state";

const OUTPUT_DIRECTORY = path.join(__dirname, "../output/screenshots");

const PDF_VARIANT_NAME = "pdf";

/** Makes the viewport as tall as the screen's scrolling content, unless a sheet or a dialog covers it. */
async function revealScrollingContent(page: Page): Promise<void> {
  const viewport = page.viewportSize();
  if (!viewport || (await page.locator("[aria-modal=true]").count()) > 0) return;
  const hiddenHeight = await page.evaluate(() =>
    Math.max(
      0,
      ...[...document.querySelectorAll("div")]
        .filter((element) => getComputedStyle(element).overflowY === "auto")
        .map(({ scrollHeight, clientHeight }) => scrollHeight - clientHeight),
    ),
  );
  await page.setViewportSize({ ...viewport, height: viewport.height + hiddenHeight });
}

async function captureStates(
  openScreen: OpenScreen,
  states: readonly ScreenState[],
  variantName: string,
): Promise<void> {
  for (const state of states) {
    const page = await openScreenState(openScreen, state);
    await revealScrollingContent(page);
    await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, variantName, `${state.name}.png`) });
    for (const fault of await auditScreen(page)) console.warn(`${variantName}/${state.name}: ${fault}`);
  }
}

async function captureDocument(preview: Preview, document: PrintedDocument): Promise<void> {
  const outputDirectory = path.join(OUTPUT_DIRECTORY, PDF_VARIANT_NAME);
  mkdirSync(outputDirectory, { recursive: true });
  execFileSync("pdftoppm", ["-png", "-r", "100", "-", path.join(outputDirectory, document.name)], {
    input: await printDocument(preview.openScreen, document),
  });
}

/** `--name` and `--variant` are regular expressions that select what to capture. */
async function captureScreenshots(): Promise<void> {
  const { values } = parseArgs({
    options: { name: { type: "string", default: "" }, variant: { type: "string", default: "" } },
  });
  const variants = Object.entries(PHONE_VARIANTS).filter(([variantName]) => variantName.match(values.variant));
  const preview = await startPreview();
  try {
    const states = SCREEN_STATES.filter(({ name }) => name.match(values.name));
    await Promise.all(
      variants.map(async ([variantName, variant]) =>
        captureStates(await preview.createPhone(variant), states, variantName),
      ),
    );
    if (PDF_VARIANT_NAME.match(values.variant)) {
      for (const document of PRINTED_DOCUMENTS.filter(({ name }) => name.match(values.name))) {
        await captureDocument(preview, document);
      }
    }
  } finally {
    await preview.close();
  }
  console.log(`Screenshots are in ${path.relative(process.cwd(), OUTPUT_DIRECTORY)}`);
}

void captureScreenshots();
