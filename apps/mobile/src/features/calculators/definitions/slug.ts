import {
  calculatePipeLength,
  calculateSlugPitGain,
  calculateSlugVolume,
  CALCULATOR_RANGES,
  validateSlug,
} from "@standpipe/engine";
import type { FieldDefinitions } from "../../../components/form/field-definitions";
import { createFormula, type Figure } from "../../../presentation/figures/figure";
import { calculateIfComplete, defineCalculator, type CalculatorContext, type CalculatorResults } from "../calculator";
import { SHARED_FIELDS } from "./shared-fields";

const FOR_VOLUME = { field: "unknownValue", values: ["slugVolume"] };
const FOR_DRY_LENGTH = { field: "unknownValue", values: ["dryLength"] };

const FIELDS = {
  unknownValue: {
    kind: "choice",
    label: "Find",
    options: [
      { value: "slugVolume", label: "Slug volume" },
      { value: "dryLength", label: "Dry pipe" },
    ],
  },
  dryLength: { kind: "quantity", label: "Dry pipe length", range: CALCULATOR_RANGES.dryLength, activeWhen: FOR_VOLUME },
  slugVolume: {
    kind: "quantity",
    label: "Slug volume",
    range: CALCULATOR_RANGES.slugVolume,
    activeWhen: FOR_DRY_LENGTH,
  },
  slugWeight: { ...SHARED_FIELDS.mudWeight, label: "Slug weight" },
  mudWeight: SHARED_FIELDS.mudWeight,
  pipeCapacity: SHARED_FIELDS.pipeCapacity,
} as const satisfies FieldDefinitions;

type Context = CalculatorContext<typeof FIELDS>;

function createSlugVolumeFigure({ values, inputs, createResult }: Context): Figure {
  const { dryLength, pipeCapacity, mudWeight, slugWeight } = values;
  return createResult({
    label: FIELDS.slugVolume.label,
    quantity: "volume",
    rounding: "up",
    value: calculateIfComplete(calculateSlugVolume, { dryLength, pipeCapacity, mudWeight, slugWeight }),
    formula: createFormula`${inputs.dryLength} × ${inputs.pipeCapacity} × ${inputs.mudWeight} ÷ (${inputs.slugWeight} − ${inputs.mudWeight})`,
  });
}

function createLengthFigure(
  { values: { pipeCapacity }, inputs, createResult }: Context,
  label: string,
  volume: Figure,
): Figure {
  return createResult({
    label,
    quantity: "length",
    value: calculateIfComplete(calculatePipeLength, { volume: volume.value, pipeCapacity }),
    formula: createFormula`${volume} ÷ ${inputs.pipeCapacity}`,
  });
}

function createResults(context: Context): CalculatorResults {
  const { values, inputs, createResult } = context;
  const { unknownValue, mudWeight, slugWeight } = values;
  const isVolumeKnown = unknownValue === "dryLength";
  const slugVolume = isVolumeKnown ? inputs.slugVolume : createSlugVolumeFigure(context);
  const pitGain = createResult({
    label: "Pit gain",
    quantity: "volume",
    value: calculateIfComplete(calculateSlugPitGain, { slugVolume: slugVolume.value, mudWeight, slugWeight }),
    formula: createFormula`${slugVolume} × (${inputs.slugWeight} ÷ ${inputs.mudWeight} − 1)`,
  });
  const slugLength = createLengthFigure(context, "Slug length", slugVolume);
  return {
    lead: isVolumeKnown ? createLengthFigure(context, FIELDS.dryLength.label, pitGain) : slugVolume,
    sections: [{ title: "As the slug settles", rows: [{ ...pitGain, note: "After the pump stops" }, slugLength] }],
  };
}

export const SLUG_CALCULATOR = defineCalculator({
  id: "slug",
  title: "Slug",
  description: "The heavy pill that leaves pipe dry",
  icon: "test-tube",
  fields: FIELDS,
  fieldGroups: [
    {
      title: "Find",
      rows: [["unknownValue"], ["dryLength", "slugVolume", "slugWeight"], ["mudWeight", "pipeCapacity"]],
    },
  ],
  assumptions: "The whole slug is in vertical pipe of one size, and the annulus stays full.",
  getDefaultValues: () => ({ unknownValue: "slugVolume" }),
  getWellValues: ({ well, path }) => ({
    mudWeight: well.mudWeight,
    pipeCapacity: path?.wellVolumes.stringIntervals[0]?.capacity,
  }),
  validateValues: validateSlug,
  createResults,
});
