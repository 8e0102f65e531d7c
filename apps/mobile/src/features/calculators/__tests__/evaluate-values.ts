import { SYSTEM_UNITS } from "@standpipe/engine";
import { formatFigureText } from "../../../presentation/figures/figure-explanation";
import { evaluateCalculator } from "../calculator-evaluation";
import { findCalculator } from "../calculator-groups";

const FIELD_DISPLAY = { units: SYSTEM_UNITS.field, decimals: 1 };

/** Returns a calculator's results as if `values` had been typed, without a well. */
export function evaluateValues(calculatorId, values, unitSystem = "field") {
  const setup = { calculator: findCalculator(calculatorId), formUnits: { unitSystem, display: FIELD_DISPLAY } };
  const texts = Object.fromEntries(Object.entries(values).map(([name, value]) => [name, String(value ?? "")]));
  return evaluateCalculator(setup, texts, values);
}

export function listFigures({ lead, sections, stepTable }) {
  return [
    lead,
    ...sections.flatMap(({ tiles = [], rows = [] }) => [...tiles, ...rows]),
    ...(stepTable?.rows ?? []).flatMap(({ pressure, totalVolume }) => [pressure, totalVolume]),
  ];
}

export function getFigureTexts(results) {
  return Object.fromEntries(
    listFigures(results).map((figure) => [figure.label, formatFigureText(figure, FIELD_DISPLAY)]),
  );
}
