import { printPdf, tapControl } from "../browser/page-actions";
import type { OpenScreen, PageOptions } from "../browser/preview";

/** A PDF that is captured by `npm run screenshots` and checked by the browser tests. */
export interface PrintedDocument extends PageOptions {
  readonly name: string;
  readonly buttonLabel: string;
  readonly pageCount: number;
  /** The kill method that is selected before printing. */
  readonly methodLabel?: string;
}

const KILL_SHEET = { scenario: "kill-sheets", buttonLabel: "Print", pageCount: 2 } as const;
const PRE_KICK_SHEET = {
  path: "/wells/subsea/kill-sheets",
  buttonLabel: "Print pre-kick sheet",
  pageCount: 2,
} as const;

const DOCUMENTS: readonly PrintedDocument[] = [
  ...["vertical", "tapered", "horizontal", "subsea"].map((name) => ({
    ...KILL_SHEET,
    name,
    path: `/kill-sheets/${name}`,
  })),
  { ...KILL_SHEET, name: "long-name", path: "/kill-sheets/subsea", hasLongNames: true },
  { ...KILL_SHEET, name: "drillers", path: "/kill-sheets/subsea", methodLabel: "Driller’s", hasLongNames: true },
  { ...KILL_SHEET, name: "drillers-horizontal", path: "/kill-sheets/horizontal", methodLabel: "Driller’s" },
  { ...KILL_SHEET, name: "subsea-metric", path: "/kill-sheets/subsea", units: "metric" },
  { ...KILL_SHEET, name: "north-sea", path: "/kill-sheets/tapered", units: "northSea", hasLongNames: true },
  { ...KILL_SHEET, name: "draft", path: "/kill-sheets/vertical", scenario: "drafts" },
  { ...KILL_SHEET, name: "kill-report", path: "/kill-sheets/vertical", scenario: "kill-in-progress", pageCount: 3 },
  { ...KILL_SHEET, name: "replaced", path: "/kill-sheets/vertical", scenario: "kill-on-replaced-sheet", pageCount: 3 },
  { ...PRE_KICK_SHEET, name: "pre-kick", scenario: "sample-wells" },
  {
    ...PRE_KICK_SHEET,
    name: "pre-kick-horizontal",
    path: "/wells/horizontal/kill-sheets",
    scenario: "sample-wells",
    units: "northSea",
  },
  { ...PRE_KICK_SHEET, name: "pre-kick-unprepared", scenario: "unprepared-wells" },
];

export const PRINTED_DOCUMENTS: readonly PrintedDocument[] = DOCUMENTS.flatMap((document) =>
  (["a4", "letter"] as const).map((paperSize) => ({ ...document, paperSize, name: `${document.name}-${paperSize}` })),
);

export async function printDocument(openScreen: OpenScreen, document: PrintedDocument): Promise<Buffer> {
  const page = await openScreen(document);
  if (document.methodLabel) await tapControl(page, document.methodLabel, "radio");
  const pdf = await printPdf(page, document.buttonLabel);
  await page.close();
  return pdf;
}
