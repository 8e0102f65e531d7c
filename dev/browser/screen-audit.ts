import axe from "axe-core";
import type { Page } from "playwright-core";

const MINIMUM_TOUCH_TARGET_SIZE = 48;
const CONTROL_SELECTOR =
  "input, textarea, [role=button], [role=radio], [role=tab], [role=combobox], [role=menuitem], [role=slider], [role=switch]";
const AXE_RULES = [
  "color-contrast",
  "label",
  "button-name",
  "aria-command-name",
  "aria-input-field-name",
  "aria-toggle-field-name",
  "role-img-alt",
];

function findSmallTouchTargets(page: Page): Promise<string[]> {
  return page
    .locator(CONTROL_SELECTOR)
    .filter({ visible: true })
    .evaluateAll(
      (controls, minimumSize) =>
        controls
          .filter(
            (control) =>
              Math.round(Math.min(control.getBoundingClientRect().width, control.getBoundingClientRect().height)) <
              minimumSize,
          )
          .map((control) => `Touch target under ${minimumSize} points: ${control.ariaLabel ?? control.textContent}`),
      MINIMUM_TOUCH_TARGET_SIZE,
    );
}

/** Finds text that passes the right edge of the screen or of its container, and a number cut off in its field. */
function findHorizontalOverflow(page: Page): Promise<string[]> {
  return page
    .locator("div[dir=auto], svg text, input[inputmode=decimal]")
    .filter({ visible: true })
    .evaluateAll((elements) =>
      elements
        .filter((element) => {
          const rightLimit = Math.min(window.innerWidth, element.parentElement?.getBoundingClientRect().right ?? 0);
          const isCutOff = element instanceof HTMLInputElement && element.scrollWidth > element.clientWidth + 1;
          return isCutOff || element.getBoundingClientRect().right > rightLimit + 1;
        })
        .map((element) => `Horizontal overflow: ${element.ariaLabel ?? element.textContent}`),
    );
}

/** Finds a word or a number that is broken across lines because its container is too narrow. */
function findBrokenWords(page: Page): Promise<string[]> {
  return page
    .locator("div[dir=auto]")
    .filter({ visible: true })
    .evaluateAll((elements) =>
      elements
        .flatMap((element) => [...element.childNodes].filter((node) => node instanceof Text))
        .flatMap((node) =>
          [...node.data.matchAll(/[\w.]+/g)].flatMap(({ 0: word, index }) => {
            const range = new Range();
            range.setStart(node, index);
            range.setEnd(node, index + word.length);
            return new Set([...range.getClientRects()].map(({ top }) => top)).size > 1
              ? [`Broken across lines: ${word}`]
              : [];
          }),
        ),
    );
}

async function findInvalidFigures(page: Page): Promise<string[]> {
  const text = await page.locator("body").innerText();
  return (text.match(/NaN|Infinity|undefined|(?<!\S)-0(\.0+)?(?!\S)/g) ?? []).map(
    (figure) => `Invalid figure: ${figure}`,
  );
}

async function findAccessibilityViolations(page: Page): Promise<string[]> {
  await page.evaluate(axe.source);
  const { violations } = await page.evaluate<axe.AxeResults>(`axe.run(${JSON.stringify({ runOnly: AXE_RULES })})`);
  return violations.flatMap(({ help, nodes }) => nodes.map(({ html }) => `${help}: ${html}`));
}

/** Returns a description of each layout or accessibility fault on the screen. */
export async function auditScreen(page: Page): Promise<string[]> {
  const checks = [
    findSmallTouchTargets,
    findHorizontalOverflow,
    findBrokenWords,
    findInvalidFigures,
    findAccessibilityViolations,
  ];
  return (await Promise.all(checks.map((findFaults) => findFaults(page)))).flat();
}
