import { format } from "date-fns/format";
import { APP_VERSION } from "../../presentation/app-version";
import { CROSS_CHECK_NOTICE } from "../../presentation/labels";
import { formatDateTime } from "../../presentation/time-formats";
import type { PdfDocument } from "../../services/services";
import type { Settings } from "../../storage/schemas/settings";
import { createHtml, type Html } from "./html";
import { sumHeights, type ReportBlock } from "./report-blocks";
import { createReportStyles } from "./report-styles";

export interface Report {
  /** "Kill sheet" */
  readonly kind: string;
  readonly wellName: string;
  readonly wellDescription: string;
  /** "Kick at" */
  readonly timeLabel: string;
  readonly time: string | number;
  /** Printed in each page's header. */
  readonly statusLabel?: string;
  /** Each part starts on a new page, and continues on further pages if it must. */
  readonly parts: readonly (readonly ReportBlock[])[];
}

/** In points. */
const PAGES: Readonly<Record<Settings["paperSize"], PdfDocument["page"]>> = {
  a4: { width: 595, height: 842, margin: 28 },
  letter: { width: 612, height: 792, margin: 28 },
};
const HEADER_AND_FOOTER_HEIGHT = 52;
/** A well name with more characters can take a second line. */
const SINGLE_LINE_NAME_LENGTH = 38;
const NAME_LINE_HEIGHT = 17;
/** Left free when blocks are enlarged, because a phone's font can break lines differently. */
const RESERVED_HEIGHT = 15;

function paginateBlocks(blocks: readonly ReportBlock[], availableHeight: number): ReportBlock[][] {
  const pages: ReportBlock[][] = [];
  for (const block of blocks) {
    const lastPage = pages.at(-1);
    if (lastPage && sumHeights([...lastPage, block]) <= availableHeight) lastPage.push(block);
    else pages.push([block]);
  }
  return pages;
}

function enlargeBlocks(pageBlocks: readonly ReportBlock[], availableHeight: number): ReportBlock[] {
  let spareHeight = availableHeight - RESERVED_HEIGHT - sumHeights(pageBlocks);
  return pageBlocks.map((block) => {
    const variant = block.largerVariants?.find(({ height }) => height - block.height <= spareHeight) ?? block;
    spareHeight -= variant.height - block.height;
    return variant;
  });
}

/** Replaces the characters that a file system or a file URI does not accept. */
function createReportFileName({ wellName, kind, time }: Pick<Report, "wellName" | "kind" | "time">): string {
  const baseName = `${wellName} ${kind.toLowerCase()} ${format(time, "yyyy-MM-dd HHmm")}`;
  return `${baseName.replace(/[^\w\u00C0-\uFFFF]+/g, "-").replace(/^-/, "")}.pdf`;
}

function renderPage(report: Report, blocks: readonly ReportBlock[], pageLabel: string): Html {
  const { kind, wellName, wellDescription, timeLabel, time, statusLabel } = report;
  return createHtml`
    <article>
      <header>
        <h1>${wellName}</h1>
        <p>
          <span><b>${statusLabel ? `${kind}, ${statusLabel}` : kind}</b> · ${wellDescription}</span>
          <span>${timeLabel} <b>${formatDateTime(time)}</b> (UTC${format(time, "xxx")})</span>
        </p>
      </header>
      ${blocks.map(({ html }) => html)}
      <footer><b>${CROSS_CHECK_NOTICE}</b><span>Standpipe ${APP_VERSION} · ${pageLabel}</span></footer>
    </article>`;
}

export function renderReport(report: Report, paperSize: Settings["paperSize"]): PdfDocument {
  const page = PAGES[paperSize];
  const nameOverflow = report.wellName.length > SINGLE_LINE_NAME_LENGTH ? NAME_LINE_HEIGHT : 0;
  const availableHeight = page.height - 2 * page.margin - HEADER_AND_FOOTER_HEIGHT - nameOverflow;
  const pages = report.parts
    .flatMap((blocks) => paginateBlocks(blocks, availableHeight))
    .map((blocks) => enlargeBlocks(blocks, availableHeight));
  const { markup } = createHtml`<!DOCTYPE html>
    <html lang="en">
      <head>
        <meta charset="utf-8">
        <title>${report.wellName}: ${report.kind}</title>
        <style>${createReportStyles(page)}</style>
      </head>
      <body>${pages.map((blocks, index) => renderPage(report, blocks, `Page ${index + 1} of ${pages.length}`))}</body>
    </html>`;
  return { html: markup, fileName: createReportFileName(report), page };
}
