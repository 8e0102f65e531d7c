import { BIT_CONSTANTS, type BitHydraulics, type NozzleGroup, type UnitSystem } from "@standpipe/engine";
import {
  createFigureFactory,
  createFormula,
  createSumFormula,
  type Figure,
  type Formula,
} from "../../../presentation/figures/figure";
import { convertTermToField, createFieldFormulaFigure, type FieldFlowTerms } from "./field-unit-figures";

export type BitFigures = Readonly<Record<keyof BitHydraulics, Figure>>;

/** Returns the sum of the squared nozzle sizes, in parentheses. */
function createNozzleFormula(nozzles: readonly NozzleGroup[]): Formula {
  const { createInput } = createFigureFactory("field");
  if (nozzles.length === 0) return [createInput("Nozzles", "count", undefined)];

  const addends = nozzles.map(({ count, size }, index) => {
    const suffix = nozzles.length > 1 ? ` ${index + 1}` : "";
    const sizeTerm = createInput(`Size${suffix}`, "nozzleSize", size);
    return createFormula`${createInput(`Count${suffix}`, "count", count)} × (${sizeTerm})²`;
  });
  return createFormula`(${createSumFormula(addends)})`;
}

export function createFlowAreaFigure(
  value: number | undefined,
  nozzles: readonly NozzleGroup[],
  unitSystem: UnitSystem,
): Figure {
  const formula = createFormula`${createNozzleFormula(nozzles)} ÷ ${BIT_CONSTANTS.areaDivisor}`;
  return createFieldFormulaFigure({ label: "Total flow area", quantity: "area", value, formula }, unitSystem);
}

export function createBitFigures(
  bit: BitHydraulics | undefined,
  nozzles: readonly NozzleGroup[],
  { flowRate, mudWeight }: FieldFlowTerms,
  unitSystem: UnitSystem,
): BitFigures {
  function createFigure(
    name: keyof BitHydraulics,
    label: string,
    quantity: Figure["quantity"],
    formula: Formula,
  ): Figure {
    return createFieldFormulaFigure({ label, quantity, value: bit?.[name], formula }, unitSystem);
  }

  const { lossFactor, velocityFactor, powerDivisor, forceDivisor } = BIT_CONSTANTS;
  const squaredSizes = createNozzleFormula(nozzles);
  const lossFormula = createFormula`${flowRate}² × ${mudWeight} × ${lossFactor} ÷ ${squaredSizes}²`;
  const pressureLoss = createFigure("pressureLoss", "Bit pressure loss", "pressure", lossFormula);
  const velocityFormula = createFormula`${flowRate} × ${velocityFactor} ÷ ${squaredSizes}`;
  const jetVelocity = createFigure("jetVelocity", "Jet velocity", "jetVelocity", velocityFormula);
  const powerFormula = createFormula`${convertTermToField(pressureLoss)} × ${flowRate} ÷ ${powerDivisor}`;
  const forceFormula = createFormula`${mudWeight} × ${convertTermToField(jetVelocity)} × ${flowRate} ÷ ${forceDivisor}`;
  return {
    pressureLoss,
    jetVelocity,
    power: createFigure("power", "Hydraulic power", "power", powerFormula),
    impactForce: createFigure("impactForce", "Impact force", "force", forceFormula),
  };
}
