import { joinValueAndUnit, type DisplaySettings } from "@standpipe/engine";
import { describeUnavailableFigure, type Figure } from "../../presentation/figures/figure";
import { explainFigure, formatFigure } from "../../presentation/figures/figure-explanation";
import { uncapitalizeLabel } from "../../presentation/text-formats";
import { createHtml } from "./html";
import { createRowBlocks, estimateRowHeight, REPORT_METRICS, type ReportBlock } from "./report-blocks";

export interface KeyFigure extends Figure {
  /** Printed under the value. */
  readonly note?: string;
}

const NO_HEADER: ReportBlock = { html: createHtml``, height: 0 };
const KEY_FIGURES_HEIGHT = 46;
const LIST_WIDTH_FRACTION = 0.34;
const BLANK = "_____";

/** A figure without a value is left blank, to be filled in by hand. */
export function createKeyFiguresBlock(figures: readonly KeyFigure[], display: DisplaySettings): ReportBlock {
  const cells = figures.map(
    (figure) =>
      createHtml`<div>${figure.label}<br><b>${formatFigure(figure, display)?.value ?? BLANK}</b> ${display.units[figure.quantity].symbol}<p>${figure.note}</p></div>`,
  );
  const noteHeight = figures.some(({ note }) => note) ? REPORT_METRICS.lineHeight : 0;
  return { html: createHtml`<div class="key-figures">${cells}</div>`, height: KEY_FIGURES_HEIGHT + noteHeight };
}

/** A narrow list. A figure without a value is left blank, unless it is a result and `explainsMissingValues` is set. */
export function createFigureListBlocks(
  title: string,
  figures: readonly Figure[],
  display: DisplaySettings,
  explainsMissingValues = false,
): ReportBlock[] {
  const rows = figures.map((figure): ReportBlock => {
    const { label, quantity } = figure;
    const formatted = formatFigure(figure, display);
    if (!formatted && figure.formula && explainsMissingValues) {
      const text = `${label} ${uncapitalizeLabel(describeUnavailableFigure(figure))}`;
      return {
        html: createHtml`<tr><td class="muted">${text}</td></tr>`,
        height: estimateRowHeight(text, LIST_WIDTH_FRACTION),
      };
    }
    return {
      html: createHtml`<tr class="${formatted ? "" : "blank"}"><td><p class="figure">${label}<span><b>${formatted?.value}</b> ${display.units[quantity].symbol}</span></p></td></tr>`,
      height: formatted
        ? estimateRowHeight(`${label} ${joinValueAndUnit(formatted)}`, LIST_WIDTH_FRACTION)
        : REPORT_METRICS.writingRowHeight,
    };
  });
  return createRowBlocks(title, NO_HEADER, rows);
}

/** Prints the formula of each figure that has a value, as its formula sheet shows it. */
export function createFormulaBlocks(figures: readonly Figure[], display: DisplaySettings): ReportBlock[] {
  const rows = figures.flatMap((figure): ReportBlock[] => {
    const explanation = explainFigure(figure, display);
    if (!explanation) return [];
    const { symbolicText, substitutedText, exactResult, resultRows } = explanation;
    const roundingText = figure.rounding === "nearest" ? "" : `, ${resultRows[0]?.label.toLowerCase()}`;
    const workingText = `${symbolicText} = ${substitutedText} = ${exactResult.value}${roundingText}`;
    const resultText = resultRows.map(joinValueAndUnit).join(" = ");
    return [
      {
        html: createHtml`<tr><td class="value">${figure.label}</td><td class="text">${workingText}</td><td class="value">${resultText}</td></tr>`,
        height: estimateRowHeight(workingText, resultRows.length > 1 ? 0.62 : 0.7),
      },
    ];
  });
  return createRowBlocks("Formulas", NO_HEADER, rows);
}
