import {
  BARITE_CONSTANTS,
  calculateFixedVolumeWeightUp,
  calculateWeightUp,
  CALCULATOR_RANGES,
  INPUT_RANGES,
  validateWeightUp,
} from "@standpipe/engine";
import type { FieldDefinitions } from "../../../components/form/field-definitions";
import { createBariteFigures } from "../../../presentation/figures/barite-figures";
import { createFormula } from "../../../presentation/figures/figure";
import { calculateIfComplete, defineCalculator, type CalculatorContext, type CalculatorResults } from "../calculator";
import { SHARED_FIELDS } from "./shared-fields";

const FIELDS = {
  mudWeight: SHARED_FIELDS.mudWeight,
  targetMudWeight: { ...SHARED_FIELDS.mudWeight, label: "Target mud weight" },
  mudVolume: { kind: "quantity", label: "Mud volume", range: INPUT_RANGES.volume },
  bariteDensity: { kind: "quantity", label: "Barite density", range: CALCULATOR_RANGES.bariteDensity },
} as const satisfies FieldDefinitions;

const MISSING_PITS_WARNING = {
  title: "The well’s volume is without pits",
  detail: "It has no active pit volume recorded. Include the pits in the mud volume.",
};

function createResults({
  values,
  inputs,
  unitSystem,
  createResult,
}: CalculatorContext<typeof FIELDS>): CalculatorResults {
  const { mudVolume, mudWeight, targetMudWeight, bariteDensity } = values;
  const input = { mudVolume, mudWeight, targetMudWeight, bariteDensity, unitSystem };
  const barite = createBariteFigures(calculateIfComplete(calculateWeightUp, input), inputs);

  const fixedVolumeWeightUp = calculateIfComplete(calculateFixedVolumeWeightUp, input);
  const startingVolume = createResult({
    label: "Starting volume",
    quantity: "volume",
    rounding: "down",
    value: fixedVolumeWeightUp?.startingVolume,
    formula: createFormula`${inputs.mudVolume} × (${inputs.bariteDensity} − ${inputs.targetMudWeight}) ÷ (${inputs.bariteDensity} − ${inputs.mudWeight})`,
  });
  const removedVolume = createResult({
    label: "Mud to remove first",
    quantity: "volume",
    rounding: "up",
    value: fixedVolumeWeightUp?.volumeGain,
    formula: createFormula`${inputs.mudVolume} − ${startingVolume}`,
  });
  const { mass, sacks } = createBariteFigures(fixedVolumeWeightUp, { ...inputs, mudVolume: startingVolume });

  return {
    lead: barite.mass,
    sections: [
      { title: "With room in the pits", rows: [barite.sacks, barite.volumeGain] },
      {
        title: "With full pits",
        rows: [
          startingVolume,
          removedVolume,
          ...[mass, sacks].map((figure) => ({ ...figure, label: `${figure.label}, full pits` })),
        ],
      },
    ],
  };
}

export const WEIGHT_UP_CALCULATOR = defineCalculator({
  id: "weight-up",
  title: "Weight Up",
  description: "Barite, sacks and volume gain",
  icon: "sack",
  fields: FIELDS,
  fieldGroups: [
    {
      title: "Mud",
      rows: [
        ["mudWeight", "targetMudWeight"],
        ["mudVolume", "bariteDensity"],
      ],
    },
  ],
  assumptions: "Barite is added dry, without water. With full pits, the mud ends at the volume that you entered.",
  getDefaultValues: (unitSystem) => ({ bariteDensity: BARITE_CONSTANTS[unitSystem].density }),
  getWellValues: ({ well: { mudWeight, activePitVolume = 0 }, path }) => ({
    mudWeight,
    mudVolume: path && path.wellVolumes.totalVolume + activePitVolume,
  }),
  findWellWarning: ({ well, path }) => (path && well.activePitVolume === undefined ? MISSING_PITS_WARNING : undefined),
  validateValues: validateWeightUp,
  createResults,
});
