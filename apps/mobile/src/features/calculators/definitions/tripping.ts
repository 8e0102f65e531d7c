import {
  calculateCapacity,
  calculatePulledLength,
  calculateTripFill,
  calculateTripPressureDrop,
  calculateWetDisplacement,
  CALCULATOR_RANGES,
  validateTrip,
} from "@standpipe/engine";
import type { FieldDefinitions } from "../../../components/form/field-definitions";
import { createFormula, type Formula } from "../../../presentation/figures/figure";
import {
  calculateIfComplete,
  defineCalculator,
  type CalculatorContext,
  type CalculatorResults,
  type ResultFigure,
} from "../calculator";
import { SHARED_FIELDS } from "./shared-fields";

const FIELDS = {
  standLength: { kind: "quantity", label: "Stand length", range: CALCULATOR_RANGES.standLength },
  standCount: { kind: "quantity", label: "Stands pulled", range: CALCULATOR_RANGES.standCount },
  metalDisplacement: { ...SHARED_FIELDS.pipeCapacity, label: "Metal displacement" },
  pipeCapacity: SHARED_FIELDS.pipeCapacity,
  casingCapacity: { ...SHARED_FIELDS.pipeCapacity, label: "Casing capacity" },
  mudWeight: SHARED_FIELDS.mudWeight,
} as const satisfies FieldDefinitions;

type Context = CalculatorContext<typeof FIELDS>;

function createTripFigures(
  { values, inputs, unitSystem, hydrostaticFactor, createResult }: Context,
  condition: "dry" | "wet",
  displacementPerLength: number | undefined,
  displacement: Formula,
): Record<"standFill" | "totalFill" | "pressureDrop", ResultFigure> {
  const { standLength, standCount, casingCapacity, mudWeight } = values;
  const pulledLength = calculateIfComplete(calculatePulledLength, { standCount, standLength });
  const standFill = createResult({
    label: `Fill per stand, ${condition}`,
    quantity: "smallVolume",
    value: calculateIfComplete(calculateTripFill, { pulledLength: standLength, displacementPerLength }),
    formula: createFormula`${inputs.standLength} × ${displacement}`,
  });
  const totalFill = createResult({
    label: `Total fill, ${condition}`,
    quantity: "smallVolume",
    value: calculateIfComplete(calculateTripFill, { pulledLength, displacementPerLength }),
    formula: createFormula`${inputs.standCount} × ${inputs.standLength} × ${displacement}`,
  });
  const dropInput = { pulledLength, displacementPerLength, casingCapacity, mudWeight, unitSystem };
  const pressureDrop = createResult({
    label: `Pressure lost, ${condition}`,
    quantity: "pressure",
    rounding: "up",
    value: calculateIfComplete(calculateTripPressureDrop, dropInput),
    formula: createFormula`${inputs.mudWeight} × ${hydrostaticFactor} × ${{ ...totalFill, label: "Total fill" }} ÷ (${inputs.casingCapacity} − ${displacement})`,
  });
  return { standFill, totalFill, pressureDrop: { ...pressureDrop, note: "If the hole is not filled" } };
}

function createResults(context: Context): CalculatorResults {
  const {
    values: { metalDisplacement, pipeCapacity },
    inputs,
  } = context;
  const wetDisplacement = calculateIfComplete(calculateWetDisplacement, { metalDisplacement, pipeCapacity });
  const wetFormula = createFormula`(${inputs.metalDisplacement} + ${inputs.pipeCapacity})`;
  const dry = createTripFigures(context, "dry", metalDisplacement, [inputs.metalDisplacement]);
  const wet = createTripFigures(context, "wet", wetDisplacement, wetFormula);
  return {
    lead: dry.standFill,
    sections: [
      { title: "Pulling dry", rows: [dry.standFill, dry.totalFill, dry.pressureDrop] },
      { title: "Pulling wet", rows: [wet.standFill, wet.totalFill, wet.pressureDrop] },
    ],
  };
}

export const TRIPPING_CALCULATOR = defineCalculator({
  id: "tripping",
  title: "Tripping",
  description: "Fill and pressure lost, wet and dry",
  icon: "swap-vertical",
  fields: FIELDS,
  fieldGroups: [
    {
      title: "Pipe",
      rows: [
        ["standLength", "standCount"],
        ["metalDisplacement", "pipeCapacity"],
      ],
      note: "Values from a well are for its top pipe, without tool joints. For a trip sheet, enter the displacement from the pipe’s data.",
    },
    { title: "Casing or riser at surface", rows: [["casingCapacity", "mudWeight"]] },
  ],
  assumptions:
    "One pipe size, no swabbing, and a mud level that falls in vertical casing. Mud from wet pipe does not return to the well.",
  getWellValues: ({ well: { mudWeight, unitSystem }, path }) => {
    const topPipe = path?.wellVolumes.stringIntervals[0];
    const diameter = path?.wellVolumes.annularIntervals[0]?.section.innerDiameter;
    return {
      mudWeight,
      metalDisplacement: topPipe?.displacement,
      pipeCapacity: topPipe?.capacity,
      casingCapacity: calculateIfComplete(calculateCapacity, { diameter, unitSystem }),
    };
  },
  validateValues: validateTrip,
  createResults,
});
