import {
  FLOW_RATE_FACTORS,
  FRICTION_CONSTANTS,
  type IntervalFlow,
  type UnitSystem,
  type WellModel,
} from "@standpipe/engine";
import { createFigureFactory, createFormula, type Figure } from "../../../presentation/figures/figure";
import { describeIntervalWall, STRING_COMPONENT_LABELS } from "../../../presentation/labels";
import { convertTermToField, createFieldFormulaFigure } from "./field-unit-figures";

/** Returns "Collars" inside the string, and "Collars in open hole" in the annulus. */
export function getFlowLabel({ interval }: IntervalFlow): string {
  const componentLabel = STRING_COMPONENT_LABELS[interval.component.kind];
  return "section" in interval ? `${componentLabel} ${describeIntervalWall(interval)}` : componentLabel;
}

export function createVelocityFigure(flow: IntervalFlow, unitSystem: UnitSystem): Figure {
  const { createInput, createResult } = createFigureFactory(unitSystem);
  const flowRate = createInput("Flow rate", "flowRate", flow.flowRate);
  const formula = createFormula`${flowRate} ÷ ${createInput("Capacity", "capacity", flow.interval.capacity)}`;
  const flowRateFactor = FLOW_RATE_FACTORS[unitSystem];
  return createResult({
    label: `${getFlowLabel(flow)}: velocity`,
    quantity: "annularVelocity",
    value: flow.velocity,
    formula: flowRateFactor === 1 ? formula : createFormula`${formula} ÷ ${flowRateFactor}`,
  });
}

/** Returns undefined without the mud's rheology. */
export function createIntervalLossFigure(
  { interval, friction, pressureLoss }: IntervalFlow,
  { mudWeight, unitSystem }: WellModel,
): Figure | undefined {
  if (!friction) return undefined;

  const { createInput } = createFigureFactory(unitSystem);
  const { createInput: createFieldInput } = createFigureFactory("field");
  const factorLabel = `Friction factor at Re ${Math.round(friction.reynoldsNumber)}`;
  const factor = createFieldInput(factorLabel, "ratio", friction.frictionFactor);
  const velocity = createFieldInput("Velocity", "jetVelocity", friction.velocity);
  const diameter = createFieldInput("Hydraulic diameter", "diameter", friction.hydraulicDiameter);
  const density = convertTermToField(createInput("Mud weight", "density", mudWeight));
  const length = convertTermToField(createInput("Length", "length", interval.length));
  const formula = createFormula`${factor} × ${velocity}² × ${density} × ${length} ÷ (${FRICTION_CONSTANTS.gradientDivisor} × ${diameter})`;
  return createFieldFormulaFigure(
    { label: "Pressure loss", quantity: "pressure", value: pressureLoss, formula },
    unitSystem,
  );
}
