import { CALCULATOR_DEFAULTS, listLubricationSteps, validateAnnulus } from "@standpipe/engine";
import type { FieldDefinitions } from "../../../components/form/field-definitions";
import { createFormula } from "../../../presentation/figures/figure";
import { defineCalculator, type CalculatorContext, type CalculatorResults } from "../calculator";
import { SHARED_FIELDS } from "./shared-fields";
import {
  createStepResults,
  findChokeLineWarning,
  getStepWellValues,
  STEP_PRESSURE_FIELDS,
  STEP_WELL_FIELDS,
} from "./step-method";

const FIELDS = {
  ...STEP_PRESSURE_FIELDS,
  pumpedMudWeight: { ...SHARED_FIELDS.mudWeight, label: "Pumped mud weight" },
  ...STEP_WELL_FIELDS,
} as const satisfies FieldDefinitions;

function createResults(context: CalculatorContext<typeof FIELDS>): CalculatorResults {
  const { sicp, safetyMargin, pressureStep, pumpedMudWeight } = context.inputs;
  const startPressure = createFormula`${sicp} + ${safetyMargin}`;
  return createStepResults(context, {
    stepVolumeLabel: "Mud to pump per step",
    volumeRounding: "up",
    stepMudWeight: pumpedMudWeight,
    instruction: "Pump mud up to the step’s total, and wait for it to fall through the gas. Then bleed gas only.",
    volumeTitle: "Total pumped",
    pressureTitle: "Bleed to",
    listSteps: listLubricationSteps,
    createFormulas: ({ stepNumber, casingPressure, peakPressure }, stepVolume) => {
      if (casingPressure > 0) {
        return {
          pressure: createFormula`${startPressure} − ${stepNumber} × ${pressureStep}`,
          totalVolume: createFormula`${stepVolume} × ${stepNumber}`,
        };
      }
      const finalStep = context.createResult({ label: "Final step", quantity: "pressure", value: peakPressure });
      return {
        pressure: createFormula`${startPressure} − ${stepNumber - 1} × ${pressureStep} − ${finalStep}`,
        totalVolume: createFormula`${stepVolume} × (${startPressure}) ÷ ${pressureStep}`,
      };
    },
    describeEnd: ({ casingPressure }) =>
      `${casingPressure > 0 ? "Later steps are the same size. " : ""}Stop bleeding as soon as mud reaches the choke.`,
  });
}

export const LUBRICATE_AND_BLEED_CALCULATOR = defineCalculator({
  id: "lubricate-and-bleed",
  title: "Lubricate and Bleed",
  description: "Replace gas at surface with mud",
  icon: "stairs-down",
  fields: FIELDS,
  fieldGroups: [
    {
      title: "Pressures",
      rows: [["sicp", "safetyMargin", "pressureStep"]],
      note: "SICP is the reading now, with the gas at the top. If it already holds a margin, enter a margin of 0.",
    },
    {
      title: "Annulus below the BOP",
      rows: [
        ["pumpedMudWeight", "mudWeight"],
        ["holeDiameter", "pipeDiameter"],
      ],
      note: "With no pipe there, enter an OD of 0.",
    },
    { title: "Shoe", rows: [["lotEmw", "shoeTvd"]] },
  ],
  assumptions:
    "The mud settles in a vertical annulus of one size. A step is checked against MAASP at its starting pressure: pumping compresses the gas and adds to that, so watch the gauge.",
  getDefaultValues: (unitSystem) => CALCULATOR_DEFAULTS[unitSystem],
  getWellValues: (wellData) => getStepWellValues(wellData, wellData.path?.returnIntervals[0]),
  findWellWarning: findChokeLineWarning,
  validateValues: validateAnnulus,
  createResults,
});
