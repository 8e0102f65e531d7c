import { convertQuantity, SYSTEM_UNITS, type UnitSystem } from "@standpipe/engine";
import { createFigureFactory, createFormula, type Figure, type Formula } from "../../../presentation/figures/figure";

/** The terms that every published hydraulics formula takes, in field units. */
export type FieldFlowTerms = Readonly<Record<"flowRate" | "mudWeight", Figure>>;

interface FieldFormulaResult extends Pick<Figure, "label" | "quantity" | "value"> {
  /** A product of terms in field units. */
  readonly formula: Formula;
}

/** Returns `figure` as a term of a formula that is stated in field units. */
export function convertTermToField(figure: Figure): Figure {
  const { value, quantity, unitSystem } = figure;
  const fieldValue = value === undefined ? undefined : convertQuantity(value, quantity, unitSystem, "field");
  return { ...figure, unitSystem: "field", value: fieldValue, formula: undefined };
}

/** Returns a figure in `unitSystem` units. In a metric well its formula ends with the conversion from field units. */
export function createFieldFormulaFigure(result: FieldFormulaResult, unitSystem: UnitSystem): Figure {
  const { createInput, createResult } = createFigureFactory(unitSystem);
  if (unitSystem === "field") return createResult(result);

  const { quantity, formula } = result;
  const factorLabel = `${SYSTEM_UNITS[unitSystem][quantity].symbol} per ${SYSTEM_UNITS.field[quantity].symbol}`;
  const factor = createInput(factorLabel, "ratio", convertQuantity(1, quantity, "field", unitSystem));
  return createResult({ ...result, formula: createFormula`${formula} × ${factor}` });
}
