import { CALCULATOR_DEFAULTS, listVolumetricSteps, validateAnnulus, type AnnularInterval } from "@standpipe/engine";
import { createFormula } from "../../../presentation/figures/figure";
import { defineCalculator, type CalculatorContext, type CalculatorResults } from "../calculator";
import type { WellData } from "../well-data";
import {
  createStepResults,
  findChokeLineWarning,
  getStepWellValues,
  STEP_PRESSURE_FIELDS,
  STEP_WELL_FIELDS,
} from "./step-method";

const FIELDS = { ...STEP_PRESSURE_FIELDS, ...STEP_WELL_FIELDS };

/** A capacity above that of the annulus around the gas would bleed too much mud, and underbalance the well. */
function findNarrowestDrillPipeAnnulus({ path }: WellData): AnnularInterval | undefined {
  return path?.returnIntervals
    .filter(({ component }) => component.kind === "drillPipe")
    .sort((first, second) => first.capacity - second.capacity)[0];
}

function createResults(context: CalculatorContext<typeof FIELDS>): CalculatorResults {
  const { sicp, safetyMargin, pressureStep, mudWeight } = context.inputs;
  return createStepResults(context, {
    stepVolumeLabel: "Mud to bleed per step",
    volumeRounding: "down",
    stepMudWeight: mudWeight,
    instruction:
      "Let casing pressure rise to the step’s figure. Hold it there while bleeding mud up to the step’s total.",
    volumeTitle: "Total bled",
    pressureTitle: "Hold at",
    listSteps: listVolumetricSteps,
    createFormulas: ({ stepNumber }, stepVolume) => ({
      pressure: createFormula`${sicp} + ${safetyMargin} + ${stepNumber} × ${pressureStep}`,
      totalVolume: createFormula`${stepVolume} × ${stepNumber}`,
    }),
    describeEnd: () => "Later steps are the same size. Stop bleeding when gas reaches the choke.",
  });
}

export const VOLUMETRIC_CALCULATOR = defineCalculator({
  id: "volumetric",
  title: "Volumetric Method",
  description: "Bleed steps while gas migrates",
  icon: "stairs-up",
  fields: FIELDS,
  fieldGroups: [
    { title: "Pressures", rows: [["sicp", "safetyMargin", "pressureStep"]] },
    {
      title: "Annulus around the gas",
      rows: [["mudWeight"], ["holeDiameter", "pipeDiameter"]],
      note: "Values from a well are for its narrowest annulus around drill pipe. With no pipe there, enter an OD of 0.",
    },
    { title: "Shoe", rows: [["lotEmw", "shoeTvd"]] },
  ],
  assumptions: "The gas stays in a vertical annulus of one size. MAASP is for a full column of mud above the shoe.",
  getDefaultValues: (unitSystem) => CALCULATOR_DEFAULTS[unitSystem],
  getWellValues: (wellData) => getStepWellValues(wellData, findNarrowestDrillPipeAnnulus(wellData)),
  findWellWarning: findChokeLineWarning,
  validateValues: validateAnnulus,
  createResults,
});
