import {
  SURFACE_COEFFICIENTS,
  SURFACE_LOSS_EXPONENT,
  type Hydraulics,
  type HydraulicsInput,
  type IntervalFlow,
  type WellModel,
} from "@standpipe/engine";
import {
  createFigureFactory,
  createFormula,
  createSumFormula,
  type Figure,
} from "../../../presentation/figures/figure";
import { createBitFigures, createFlowAreaFigure, type BitFigures } from "./bit-figures";
import { createEcdFigure } from "./downhole-figures";
import { convertTermToField, createFieldFormulaFigure, type FieldFlowTerms } from "./field-unit-figures";
import { getFlowLabel } from "./interval-figures";

type HydraulicsWell = WellModel & Pick<HydraulicsInput, "rheology" | "nozzles" | "surfaceCase">;

export interface HydraulicsFigures {
  readonly flowRate: Figure;
  readonly standpipePressure: Figure;
  readonly surfaceLoss: Figure;
  readonly stringLoss: Figure;
  readonly annularLoss: Figure;
  readonly flowArea: Figure;
  readonly bit: BitFigures;
  readonly ecdAtShoe: Figure;
  readonly ecdAtBit: Figure;
}

function createSurfaceLossFigure(
  value: number | undefined,
  { surfaceCase, unitSystem }: HydraulicsWell,
  { flowRate, mudWeight }: FieldFlowTerms,
): Figure {
  const { createInput } = createFigureFactory("field");
  const coefficient = createInput("Case coefficient", "ratio", surfaceCase && SURFACE_COEFFICIENTS[surfaceCase]);
  const formula = createFormula`${coefficient} × ${mudWeight} × (${flowRate} ÷ 100)^${SURFACE_LOSS_EXPONENT}`;
  const figure = createFieldFormulaFigure(
    { label: "Surface line loss", quantity: "pressure", value, formula },
    unitSystem,
  );
  return surfaceCase ? figure : { ...figure, unavailableReason: "Not included" };
}

export function createHydraulicsFigures(
  well: HydraulicsWell,
  hydraulics: Hydraulics,
  flowRate: Figure,
): HydraulicsFigures {
  const { unitSystem, rheology, nozzles = [], surfaceCase } = well;
  const { createInput, createResult } = createFigureFactory(unitSystem);
  const mudWeight = createInput("Mud weight", "density", well.mudWeight);
  const fieldTerms = { flowRate: convertTermToField(flowRate), mudWeight: convertTermToField(mudWeight) };
  const missingInputs = rheology ? flowRate.missingInputs : [...flowRate.missingInputs, "Mud rheology"];

  function createFrictionFigure(label: string, value: number | undefined, flows: readonly IntervalFlow[]): Figure {
    const addends = flows.map((flow) => createInput(getFlowLabel(flow), "pressure", flow.pressureLoss));
    return createResult({ label, quantity: "pressure", value, missingInputs, formula: createSumFormula(addends) });
  }

  const surfaceLoss = createSurfaceLossFigure(hydraulics.surfaceLoss, well, fieldTerms);
  const stringLoss = createFrictionFigure("String loss", hydraulics.stringLoss, hydraulics.stringFlows);
  const annularLoss = createFrictionFigure("Annulus loss", hydraulics.annularLoss, hydraulics.annularFlows);
  const bit = createBitFigures(hydraulics.bit, nozzles, fieldTerms, unitSystem);
  const wellLosses = [stringLoss, bit.pressureLoss, annularLoss];
  return {
    flowRate,
    surfaceLoss,
    stringLoss,
    annularLoss,
    bit,
    flowArea: createFlowAreaFigure(hydraulics.flowArea, nozzles, unitSystem),
    standpipePressure: createResult({
      label: "Standpipe pressure",
      quantity: "pressure",
      value: hydraulics.standpipePressure,
      formula: createSumFormula(surfaceCase ? [surfaceLoss, ...wellLosses] : wellLosses),
    }),
    ecdAtShoe: createEcdFigure("shoe", hydraulics.atShoe, mudWeight, missingInputs),
    ecdAtBit: createEcdFigure("bit", hydraulics.atBit, mudWeight, missingInputs),
  };
}
