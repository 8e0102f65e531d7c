import assert from "node:assert/strict";
import { test } from "node:test";
import { printPdf } from "../browser/page-actions";
import { printDocument, PRINTED_DOCUMENTS } from "../screen-states/printed-documents";
import { extractPageTexts } from "./pdf-text";
import { setUpPreview } from "./preview-fixture";

const openScreen = setUpPreview();

function assertFooterOnEachPage(pageTexts) {
  pageTexts.forEach((pageText, index) => {
    assert.match(
      pageText,
      new RegExp(`Cross-check with rig procedures.* Standpipe [\\d.]+ · Page ${index + 1} of ${pageTexts.length}`),
    );
  });
}

for (const document of PRINTED_DOCUMENTS) {
  test(`${document.name} prints on ${document.pageCount} pages, each with the notice and the version`, async () => {
    const pageTexts = extractPageTexts(await printDocument(openScreen, document));

    assert.equal(pageTexts.length, document.pageCount);
    assertFooterOnEachPage(pageTexts);
  });
}

test("page one holds the whole schedule of a subsea sheet with three warnings", async () => {
  const page = await openScreen({
    path: "/kill-sheets/subsea",
    scenario: "warnings",
    paperSize: "letter",
    hasLongNames: true,
  });

  const [firstPageText] = extractPageTexts(await printPdf(page, "Print"));

  assert.match(firstPageText, /The shoe may break down.*Actual.*Hold FCP to 14055 strokes/);
});

test("a well at the size limits prints with the footer on every page", async () => {
  const page = await openScreen({
    path: "/kill-sheets/largest",
    scenario: "largest-well",
    paperSize: "letter",
    units: "metric",
  });

  const pageTexts = extractPageTexts(await printPdf(page, "Print"));

  assert.ok(pageTexts.length > 2);
  assertFooterOnEachPage(pageTexts);
});
