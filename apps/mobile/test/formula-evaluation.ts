import { SYSTEM_UNITS } from "@standpipe/engine";
import { listFormulaTerms } from "../src/presentation/figures/figure";
import { explainFigure } from "../src/presentation/figures/figure-explanation";

/** The shown terms have 7 significant digits, of which a difference of close terms loses some. */
const RELATIVE_TOLERANCE = 1e-4;

export function evaluateFormulaText(text) {
  const expression = text
    .replaceAll("−", "-")
    .replaceAll("×", "*")
    .replaceAll("÷", "/")
    .replaceAll("²", "**2")
    .replaceAll("^", "**");
  return new Function(`return ${expression}`)();
}

/** Asserts that the formula, as the user reads it, gives the figure. The same goes for each of its terms. */
export function expectFormulaToGiveFigure(figure) {
  const { label, value, unroundedValue = value, unitSystem, formula } = figure;
  const { substitutedText } = explainFigure(figure, { units: SYSTEM_UNITS[unitSystem], decimals: 1 });
  const formulaValue = evaluateFormulaText(substitutedText);
  const isWithinTolerance =
    Math.abs(formulaValue - unroundedValue) <= RELATIVE_TOLERANCE * Math.abs(unroundedValue) + 1e-9;

  expect({ label, value: isWithinTolerance ? unroundedValue : formulaValue }).toEqual({ label, value: unroundedValue });
  listFormulaTerms(formula)
    .filter((term) => term.formula)
    .forEach(expectFormulaToGiveFigure);
}
