import type { Locator, Page } from "playwright-core";

/** Longer than a sheet's opening or closing animation. */
const ANIMATION_MILLISECONDS = 700;
const SWIPE_STEP_COUNT = 8;
const SWIPE_STEP_DISTANCE = 18;

/** Taps the topmost control with this role and name: a sheet or a dialog comes last in the document. */
export async function tapControl(
  page: Page,
  name: string | RegExp,
  role: Parameters<Page["getByRole"]>[0] = "button",
): Promise<void> {
  await page.getByRole(role, { name, exact: true }).last().click();
}

/** Fills the fields by label, in property order. */
export async function fillFields(page: Page, textsByLabel: Readonly<Record<string, string>>): Promise<void> {
  for (const [name, text] of Object.entries(textsByLabel)) {
    await page.getByRole("textbox", { name, exact: true }).last().fill(text);
  }
}

export async function selectOption(page: Page, fieldLabel: string, optionLabel: string): Promise<void> {
  await tapControl(page, fieldLabel, "combobox");
  await tapControl(page, optionLabel, "menuitem");
}

/** Taps a sheet's button, and waits until the sheet has closed. */
export async function submitSheet(page: Page, buttonLabel = "Save"): Promise<void> {
  await tapControl(page, buttonLabel);
  await page.getByRole("dialog").waitFor({ state: "detached" });
}

export async function waitForAnimations(page: Page): Promise<void> {
  await page.waitForTimeout(ANIMATION_MILLISECONDS);
}

export async function swipeLeft(page: Page, target: Locator): Promise<void> {
  const box = await target.boundingBox();
  if (!box) throw new Error(`target must be visible, received ${target}`);

  const session = await page.context().newCDPSession(page);
  for (let stepIndex = 0; stepIndex <= SWIPE_STEP_COUNT; stepIndex += 1) {
    const point = { x: box.x + box.width - (stepIndex + 1) * SWIPE_STEP_DISTANCE, y: box.y + box.height / 2 };
    await session.send("Input.dispatchTouchEvent", {
      type: stepIndex === 0 ? "touchStart" : "touchMove",
      touchPoints: [point],
    });
  }
  await session.send("Input.dispatchTouchEvent", { type: "touchEnd", touchPoints: [] });
  await session.detach();
  await waitForAnimations(page);
}

/** Taps a print button, and renders the document that it opens. */
export async function printPdf(page: Page, buttonLabel: string): Promise<Buffer> {
  const [documentPage] = await Promise.all([page.waitForEvent("popup"), tapControl(page, buttonLabel)]);
  await documentPage.getByRole("heading").first().waitFor();
  const pdf = await documentPage.pdf({ preferCSSPageSize: true });
  await documentPage.close();
  return pdf;
}
