import type { Message, TableRow } from "@standpipe/ui";
import type { TableModel } from "../../presentation/kill-sheet/schedule-tables";
import { createHtml, type Html } from "./html";

/**
 * A part of a report that is never split across pages. The report paginates itself from the estimated heights,
 * because iOS does not repeat a footer on each page.
 */
export interface ReportBlock {
  readonly html: Html;
  /** An upper estimate, in points. */
  readonly height: number;
  /** Largest first. The first one that the page has room for replaces the block. */
  readonly largerVariants?: readonly ReportBlock[];
}

export interface ReportRow extends TableRow {
  readonly isTotal?: boolean;
}

interface ReportTable extends TableModel {
  readonly rows: readonly ReportRow[];
}

/** Dimensions in points, which the style sheet and the height estimates share. */
export const REPORT_METRICS = {
  fontSize: 8.5,
  lineHeight: 9.75,
  rowPadding: 2.25,
  writingRowHeight: 16,
  titleHeight: 15,
  blockGap: 7,
  columnGap: 14,
} as const;

/** A lower estimate of the characters on a full-width line. */
const CHARACTERS_PER_LINE = 128;
const MAXIMUM_ROWS_PER_BLOCK = 26;

/** Estimates the height of a row that holds `text` in the given fraction of the page's width. */
export function estimateRowHeight(text: string, widthFraction = 1): number {
  return (
    Math.max(1, Math.ceil(text.length / (CHARACTERS_PER_LINE * widthFraction))) * REPORT_METRICS.lineHeight +
    REPORT_METRICS.rowPadding
  );
}

export function sumHeights(blocks: readonly Pick<ReportBlock, "height">[]): number {
  return blocks.reduce((total, { height }) => total + height, 0);
}

export function createTitledBlock(title: string, { html, height }: ReportBlock): ReportBlock {
  return {
    html: createHtml`<section><h2>${title}</h2>${html}</section>`,
    height: height + REPORT_METRICS.titleHeight + REPORT_METRICS.blockGap,
  };
}

/** Puts the columns side by side, each with its blocks stacked. */
export function createColumnsBlock(...columns: readonly (readonly ReportBlock[])[]): ReportBlock {
  return {
    html: createHtml`<div class="columns">${columns.map((blocks) => createHtml`<div>${blocks.map(({ html }) => html)}</div>`)}</div>`,
    height: Math.max(...columns.map(sumHeights)),
  };
}

/** Puts a column of a quarter of the page's width to the left of `mainBlock`. */
export function createSidebarBlock(sidebarBlocks: readonly ReportBlock[], mainBlock: ReportBlock): ReportBlock {
  const sidebar = joinBlocks(sidebarBlocks);
  return {
    html: createHtml`<div class="columns"><div class="sidebar">${sidebar.html}</div><div>${mainBlock.html}</div></div>`,
    height: Math.max(sidebar.height, mainBlock.height),
  };
}

/** Keeps `blocks` on one page. */
export function joinBlocks(blocks: readonly ReportBlock[]): ReportBlock {
  return { html: createHtml`${blocks.map(({ html }) => html)}`, height: sumHeights(blocks) };
}

/** Puts half-width blocks side by side, two in each row. */
export function pairBlocks(blocks: readonly ReportBlock[]): ReportBlock[] {
  return blocks.flatMap((block, index) =>
    index % 2 === 0 ? createColumnsBlock([block], blocks.slice(index + 1, index + 2)) : [],
  );
}

export function createWarningBlock({ title, detail = "" }: Message): ReportBlock {
  return {
    html: createHtml`<p class="warning"><b>${title}.</b> ${detail}</p>`,
    height: estimateRowHeight(`${title}. ${detail}`) + REPORT_METRICS.blockGap,
  };
}

/** Splits `rows` into tables that each fit on a page, and repeats `header` in each. */
export function createRowBlocks(
  title: string,
  header: ReportBlock,
  rows: readonly ReportBlock[],
  className = "",
): ReportBlock[] {
  return Array.from({ length: Math.ceil(rows.length / MAXIMUM_ROWS_PER_BLOCK) }, (_, blockIndex) => {
    const blockRows = [
      header,
      ...rows.slice(blockIndex * MAXIMUM_ROWS_PER_BLOCK, (blockIndex + 1) * MAXIMUM_ROWS_PER_BLOCK),
    ];
    return createTitledBlock(blockIndex === 0 ? title : `${title}, continued`, {
      html: createHtml`<table class="${className}">${blockRows.map(({ html }) => html)}</table>`,
      height: sumHeights(blockRows),
    });
  });
}

/** `hasWritingSpace` makes the rows tall enough for handwriting. */
export function createTableBlocks(
  title: string,
  { columns, rows, footer }: ReportTable,
  hasWritingSpace = false,
): ReportBlock[] {
  const rowHeight = hasWritingSpace ? REPORT_METRICS.writingRowHeight : estimateRowHeight("");
  const header = {
    html: createHtml`<tr>${columns.map(({ title: columnTitle, unit }) => createHtml`<th>${columnTitle} <i>${unit}</i></th>`)}</tr>`,
    height: estimateRowHeight("") + (hasWritingSpace ? REPORT_METRICS.lineHeight : 0),
  };

  function createRow({ cells, description, isTotal }: ReportRow): ReportBlock {
    const texts = cells.map((cell, index) => (index === 0 && description ? `${cell} ${description}` : cell));
    return {
      html: createHtml`<tr class="${isTotal ? "strong" : ""}">${columns.map(({ emphasis }, index) => createHtml`<td class="${emphasis}">${texts[index]}</td>`)}</tr>`,
      height: rowHeight,
    };
  }

  const footerRows = footer
    ? [{ html: createHtml`<tr><td class="strong" colspan="${columns.length}">${footer}</td></tr>`, height: rowHeight }]
    : [];
  return createRowBlocks(title, header, [...rows.map(createRow), ...footerRows], hasWritingSpace ? "writing" : "");
}
