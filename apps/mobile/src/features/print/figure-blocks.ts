import { joinValueAndUnit, SYSTEM_UNITS, type DisplaySettings, type UnitSystem } from "@standpipe/engine";
import { describeUnavailableFigure, type Figure } from "../../presentation/figures/figure";
import { explainFigure, formatFigure, formatPartialFormula } from "../../presentation/figures/figure-explanation";
import { uncapitalizeLabel } from "../../presentation/text-formats";
import { createHtml } from "./html";
import {
  createRowBlocks,
  createTitledBlock,
  estimateRowHeight,
  REPORT_METRICS,
  type ReportBlock,
} from "./report-blocks";

const NO_HEADER: ReportBlock = { html: createHtml``, height: 0 };
const KEY_FIGURES_HEIGHT = 50;
const BLANK_FORMULA_HEIGHT = 41;
const BLANK = "_____";

/** A figure without a value is left blank, to be filled in by hand. */
export function createKeyFiguresBlock(figures: readonly Figure[], display: DisplaySettings): ReportBlock {
  const cells = figures.map(
    (figure) =>
      createHtml`<div>${figure.label}<br><b>${formatFigure(figure, display)?.value ?? BLANK}</b> ${display.units[figure.quantity].symbol}</div>`,
  );
  return { html: createHtml`<div class="key-figures">${cells}</div>`, height: KEY_FIGURES_HEIGHT };
}

/** A half-width list. A figure without a value is left blank, unless `explainsMissingValues` is set. */
export function createFigureListBlocks(
  title: string,
  figures: readonly Figure[],
  display: DisplaySettings,
  explainsMissingValues = false,
): ReportBlock[] {
  const rows = figures.map((figure): ReportBlock => {
    const { label, quantity } = figure;
    const formatted = formatFigure(figure, display);
    if (!formatted && explainsMissingValues) {
      const text = `${label} ${uncapitalizeLabel(describeUnavailableFigure(figure))}`;
      return {
        html: createHtml`<tr><td class="muted" colspan="2">${text}</td></tr>`,
        height: estimateRowHeight(text, 0.46),
      };
    }
    return {
      html: createHtml`<tr class="${formatted ? "" : "blank"}"><td>${label}</td><td><b>${formatted?.value}</b> ${display.units[quantity].symbol}</td></tr>`,
      height: formatted ? estimateRowHeight("") : REPORT_METRICS.writingRowHeight,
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
        height: estimateRowHeight(workingText, resultRows.length > 1 ? 0.54 : 0.7),
      },
    ];
  });
  return createRowBlocks("Formulas", NO_HEADER, rows);
}

/** A half-width block of formulas with the known values filled in, to be completed by hand. */
export function createBlankFormulaBlock(figures: readonly Figure[], unitSystem: UnitSystem): ReportBlock {
  const units = SYSTEM_UNITS[unitSystem];
  const paragraphs = figures.map((figure) => {
    const roundingText = figure.rounding === "nearest" ? "" : `, rounded ${figure.rounding}`;
    return createHtml`<p class="blank-formula"><b>${figure.label}</b>${roundingText}<br>${formatPartialFormula(figure)} = ${BLANK} ${units[figure.quantity].symbol}</p>`;
  });
  return createTitledBlock(`By hand, in ${units.pressure.symbol}, ${units.density.symbol} and ${units.length.symbol}`, {
    html: createHtml`${paragraphs}`,
    height: figures.length * BLANK_FORMULA_HEIGHT,
  });
}
