import assert from "node:assert/strict";
import { test } from "node:test";
import { auditScreen } from "../browser/screen-audit";
import { SCREEN_STATES } from "../screen-states";
import { openScreenState, PHONE_VARIANTS } from "../screen-states/screen-state";
import { setUpPreview, startTestPreview } from "./preview-fixture";

/** Together they cover each width, both themes, long names, the longest figures and large text. */
const VARIANT_NAMES = ["320-light", "430-dark", "large-text"];

const previewPromise = startTestPreview();
const openScreen = setUpPreview(previewPromise);
const phonePromises = VARIANT_NAMES.map(async (name) => (await previewPromise).createPhone(PHONE_VARIANTS[name]));

for (const state of SCREEN_STATES) {
  test(`${state.name} has no overflow, small touch target, unlabelled control or low contrast`, async () => {
    const faultsByVariant = await Promise.all(
      VARIANT_NAMES.map(async (variantName, index) => {
        const faults = await auditScreen(await openScreenState(await phonePromises[index], state));
        return faults.map((fault) => `${variantName}: ${fault}`);
      }),
    );

    assert.deepEqual(faultsByVariant.flat(), []);
  });
}

const FAULTY_MARKUP = {
  "Touch target": '<div role="button" style="width: 40px; height: 40px">Go</div>',
  "Horizontal overflow": '<div dir="auto" style="width: 900px">Wide</div>',
  "Broken across lines": '<div dir="auto" style="width: 20px; overflow-wrap: anywhere">1234567</div>',
  "accessible name": '<div role="button" style="width: 48px; height: 48px"></div>',
  contrast: '<p style="color: #ccc; background: white">Faint</p>',
};

for (const [faultText, markup] of Object.entries(FAULTY_MARKUP)) {
  test(`the audit reports "${faultText}"`, async () => {
    const page = await openScreen({ path: "/" });
    await page.locator("body").evaluate((body, html) => body.insertAdjacentHTML("afterbegin", html), markup);

    assert.match((await auditScreen(page)).join(), new RegExp(faultText));
  });
}
