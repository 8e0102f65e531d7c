import {
  createQuantityFormatter,
  SCHEDULE_FRACTIONS,
  SYSTEM_CONSTANTS,
  type Quantity,
  type RoundingDirection,
} from "@standpipe/engine";
import type { Figure } from "../../presentation/figures/figure";
import { uncapitalizeLabel } from "../../presentation/text-formats";
import { createHtml } from "./html";
import { createTitledBlock, type ReportBlock } from "./report-blocks";
import type { PrintedSheet } from "./sheet-parts";

interface HandFormula {
  readonly label: string;
  readonly quantity: Quantity;
  readonly rounding?: RoundingDirection;
  readonly text: string;
}

const SIGNIFICANT_DIGITS = 5;
const FORMULA_HEIGHT = 39;

function formatNumber(value: number): string {
  return String(Number(value.toPrecision(SIGNIFICANT_DIGITS)));
}

/** The crew writes its readings in the display units, so each term and the constant are converted to those. */
function listHandFormulas({ data, figures, display }: PrintedSheet, isScheduleCorrected: boolean): HandFormula[] {
  const { unitSystem } = data.well;
  const { convertToDisplay } = createQuantityFormatter(unitSystem, display);
  const formatTerm = ({ label, quantity, value }: Figure): string =>
    value === undefined ? uncapitalizeLabel(label) : formatNumber(convertToDisplay(value, quantity));

  const { inputs } = figures;
  const mudWeight = formatTerm(inputs.mudWeight);
  const scrPressure = formatTerm(inputs.scrPressure);
  const hydrostaticFactor = formatNumber(
    convertToDisplay(SYSTEM_CONSTANTS[unitSystem].hydrostaticFactor, "gradient") / convertToDisplay(1, "density"),
  );
  const scheduleFormula = isScheduleCorrected
    ? { label: "Each schedule row", text: `${scrPressure} + (FCP − ${scrPressure}) × A + SIDPP × B` }
    : { label: "Drop per schedule row, on a straight line", text: `(ICP − FCP) ÷ ${SCHEDULE_FRACTIONS.length - 1}` };

  return [
    {
      label: "Kill mud weight",
      quantity: "density",
      rounding: "up",
      text: `${mudWeight} + SIDPP ÷ (${hydrostaticFactor} × ${formatTerm(inputs.tvdBit)})`,
    },
    { label: "ICP", quantity: "pressure", text: `${scrPressure} + SIDPP` },
    { label: "FCP", quantity: "pressure", text: `${scrPressure} × kill mud weight ÷ ${mudWeight}` },
    { ...scheduleFormula, quantity: "pressure" },
    {
      label: "MAASP after kill",
      quantity: "pressure",
      rounding: "down",
      text: `(${formatTerm(inputs.lotEmw)} − kill mud weight) × ${hydrostaticFactor} × ${formatTerm(inputs.shoeTvd)}`,
    },
  ];
}

/** A half-width block of formulas with the known values filled in, to be completed by hand. */
export function createHandFormulaBlock(sheet: PrintedSheet, isScheduleCorrected: boolean): ReportBlock {
  const { units } = sheet.display;
  const paragraphs = listHandFormulas(sheet, isScheduleCorrected).map(
    ({ label, quantity, rounding, text }) =>
      createHtml`<p class="hand-formula"><b>${label}</b>${rounding && `, rounded ${rounding}`}<br>${text} = _____ ${units[quantity].symbol}</p>`,
  );
  return createTitledBlock(`By hand, in ${units.pressure.symbol}, ${units.density.symbol} and ${units.length.symbol}`, {
    html: createHtml`${paragraphs}`,
    height: paragraphs.length * FORMULA_HEIGHT,
  });
}
