import {
  createQuantityFormatter,
  joinValueAndUnit,
  roundToStep,
  SYSTEM_CONSTANTS,
  SYSTEM_UNITS,
  type DisplaySettings,
  type FormattedQuantity,
} from "@standpipe/engine";
import { uncapitalizeLabel } from "../text-formats";
import { describeUnavailableFigure, listFormulaTerms, type Figure, type Formula } from "./figure";

interface ExplanationRow extends FormattedQuantity {
  readonly label: string;
}

/** A figure's formula in its own unit system, ready to show or print. */
interface FigureExplanation {
  /** "Slow rate pressure + SIDPP" */
  readonly symbolicText: string;
  /** "600 + 520" */
  readonly substitutedText: string;
  /** With more digits than the figure shows. */
  readonly exactResult: FormattedQuantity;
  readonly termRows: readonly ExplanationRow[];
  /** The rounding and the conversion that lead from `exactResult` to the displayed figure. */
  readonly resultRows: readonly ExplanationRow[];
}

const TERM_SIGNIFICANT_DIGITS = 7;
const EXTRA_RESULT_DECIMALS = 2;
const ROUNDING_LABELS = { up: "Rounded up", down: "Rounded down", nearest: "Rounded", entered: "Rounded" } as const;

export function formatFigure(
  { value, quantity, rounding, unitSystem }: Figure,
  display: DisplaySettings,
): FormattedQuantity | undefined {
  return value === undefined
    ? undefined
    : createQuantityFormatter(unitSystem, display).formatQuantity(value, quantity, rounding);
}

/** Returns "1120 psi", or why there is no value. */
export function formatFigureText(figure: Figure, display: DisplaySettings): string {
  const formatted = formatFigure(figure, display);
  return formatted ? joinValueAndUnit(formatted) : describeUnavailableFigure(figure);
}

/** Gives enough digits for a hand calculation from the terms to reproduce the result. */
function formatTerm({ value = 0, quantity, unitSystem }: Figure): FormattedQuantity {
  const unit = SYSTEM_UNITS[unitSystem][quantity];
  const shortValue = Number(value.toPrecision(TERM_SIGNIFICANT_DIGITS));
  const isPadded = quantity === "density" && Number.isInteger(shortValue);
  return { value: isPadded ? shortValue.toFixed(unit.decimals) : String(shortValue), unit: unit.symbol };
}

function renderFormula(formula: Formula, renderTerm: (term: Figure, isFirst: boolean) => string): string {
  const firstTermIndex = formula.findIndex((part) => typeof part !== "string");
  return formula
    .map((part, index) => (typeof part === "string" ? part : renderTerm(part, index === firstTermIndex)))
    .join("");
}

function listResultRows(figure: Figure, value: number, display: DisplaySettings): ExplanationRow[] {
  const { quantity, rounding, unitSystem, unroundedValue } = figure;
  const ownDisplay = { ...display, units: SYSTEM_UNITS[unitSystem] };
  const ownResult = createQuantityFormatter(unitSystem, ownDisplay).formatQuantity(value, quantity, rounding);
  const displayedResult = createQuantityFormatter(unitSystem, display).formatQuantity(value, quantity, rounding);
  const stepText =
    unroundedValue === undefined ? "" : ` to ${SYSTEM_CONSTANTS[unitSystem].densityStep} ${ownResult.unit}`;

  const rows = [{ label: `${ROUNDING_LABELS[rounding]}${stepText}`, ...ownResult }];
  if (displayedResult.unit !== ownResult.unit) {
    rows.push({
      label: `Converted to ${displayedResult.unit}, ${ROUNDING_LABELS[rounding].toLowerCase()}`,
      ...displayedResult,
    });
  }
  return rows;
}

/** Returns undefined for a figure that has no value or no formula. */
export function explainFigure(figure: Figure, display: DisplaySettings): FigureExplanation | undefined {
  const { formula, value, unroundedValue, quantity, unitSystem } = figure;
  if (!formula || value === undefined) return undefined;

  const unit = SYSTEM_UNITS[unitSystem][quantity];
  const decimals = Math.max(unit.decimals, unit.usesDecimalsSetting ? display.decimals : 0) + EXTRA_RESULT_DECIMALS;
  return {
    symbolicText: renderFormula(formula, ({ label }, isFirst) => (isFirst ? label : uncapitalizeLabel(label))),
    substitutedText: renderFormula(formula, (term) => formatTerm(term).value.replace(/^-.*/, "($&)")),
    exactResult: {
      value: roundToStep(unroundedValue ?? value, 10 ** -decimals, "nearest").toFixed(decimals),
      unit: unit.symbol,
    },
    termRows: listFormulaTerms(formula).map((term) => ({ label: term.label, ...formatTerm(term) })),
    resultRows: listResultRows(figure, value, display),
  };
}
