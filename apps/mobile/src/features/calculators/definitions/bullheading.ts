import {
  calculateBullheadLimit,
  calculateBullheadVolume,
  calculateTubingVolume,
  CALCULATOR_RANGES,
  createPathSegment,
  INPUT_RANGES,
  SYSTEM_CONSTANTS,
  validateBullheading,
} from "@standpipe/engine";
import type { FieldDefinitions } from "../../../components/form/field-definitions";
import { PRE_KICK_FIELDS } from "../../../components/form/well-fields";
import { createFormula, createSumFormula, type Figure } from "../../../presentation/figures/figure";
import { createPumpingFigures } from "../../../presentation/figures/volume-figures";
import {
  calculateIfComplete,
  defineCalculator,
  type CalculatorContext,
  type CalculatorResults,
  type ResultFigure,
} from "../calculator";
import { SHARED_FIELDS } from "./shared-fields";
import { calculateHydrostaticFigure } from "./shared-figures";

const ANNULUS_ONLY = { field: "path", values: ["annulus"] };
const TUBING_ONLY = { field: "path", values: ["tubing"] };

const FIELDS = {
  wellFluidWeight: { kind: "quantity", label: "Well fluid weight", range: CALCULATOR_RANGES.fluidDensity },
  killFluidWeight: { ...SHARED_FIELDS.mudWeight, label: "Kill fluid weight" },
  fractureEmw: { ...SHARED_FIELDS.lotEmw, label: "Fracture mud weight" },
  weakPointTvd: { ...SHARED_FIELDS.shoeTvd, label: "Weak point TVD" },
  equipmentRating: { kind: "quantity", label: "Equipment rating", range: CALCULATOR_RANGES.equipmentRating },
  path: {
    kind: "choice",
    label: "Pump down",
    options: [
      { value: "annulus", label: "Annulus" },
      { value: "tubing", label: "Tubing" },
    ],
  },
  annulusVolume: { kind: "quantity", label: "Annulus volume", range: INPUT_RANGES.volume, activeWhen: ANNULUS_ONLY },
  tubingDiameter: { kind: "quantity", label: "Tubing ID", range: INPUT_RANGES.pipeDiameter, activeWhen: TUBING_ONLY },
  tubingLength: { kind: "quantity", label: "Tubing length", range: INPUT_RANGES.length, activeWhen: TUBING_ONLY },
  belowPipeVolume: { kind: "quantity", label: "Volume below pipe", range: INPUT_RANGES.volume },
  surfaceLineVolume: PRE_KICK_FIELDS.surfaceLineVolume,
  outputPerStroke: { kind: "quantity", label: "Pump output", range: INPUT_RANGES.pumpOutput },
  spm: { kind: "quantity", label: "Rate", range: INPUT_RANGES.pumpRate },
} as const satisfies FieldDefinitions;

type Context = CalculatorContext<typeof FIELDS>;

/** Kill fluid in a string that reaches below an open shoe adds to the pressure there, which the limits leave out. */
const OPEN_ANNULUS_NOTICE = {
  severity: "warning",
  title: "Tubing limits are for a well with a packer",
  detail:
    "Replace the well’s shoe with the top perforation. Down a drill string, the shoe can break below these limits.",
} as const;

function createLimitFigure(
  context: Context,
  label: string,
  fracturePressure: Figure,
  fluidWeight: Figure,
): ResultFigure {
  const { values, inputs, unitSystem, hydrostaticFactor, createResult } = context;
  const { fractureEmw, weakPointTvd, equipmentRating = Infinity } = values;
  const input = { fractureEmw, weakPointTvd, equipmentRating, fluidWeight: fluidWeight.value, unitSystem };
  const limit = calculateIfComplete(calculateBullheadLimit, input);
  const isAtRating = limit?.cause === "equipmentRating";
  const formula = isAtRating
    ? createFormula`${inputs.equipmentRating}`
    : createFormula`${fracturePressure} − ${fluidWeight} × ${hydrostaticFactor} × ${inputs.weakPointTvd}`;
  return {
    ...createResult({ label, quantity: "pressure", rounding: "down", value: limit?.pressure, formula }),
    note: isAtRating ? "Set by the rating" : "Set by fracture",
  };
}

function createVolumeFigure({ values, inputs, unitSystem, createResult }: Context): Figure {
  const { path, tubingDiameter, tubingLength } = values;
  const tubingVolume = createResult({
    label: "Tubing volume",
    quantity: "volume",
    value: calculateIfComplete(calculateTubingVolume, { tubingDiameter, tubingLength, unitSystem }),
    formula: createFormula`${inputs.tubingDiameter}² ÷ ${SYSTEM_CONSTANTS[unitSystem].capacityDivisor} × ${inputs.tubingLength}`,
  });
  const pathVolume = path === "tubing" ? tubingVolume : inputs.annulusVolume;
  const additionalVolumes = [inputs.belowPipeVolume, inputs.surfaceLineVolume].filter(
    ({ value }) => value !== undefined,
  );
  return createResult({
    label: "Volume to pump",
    quantity: "volume",
    value: pathVolume.value === undefined ? undefined : calculateBullheadVolume(pathVolume.value, values),
    formula: createSumFormula([pathVolume.formula ?? pathVolume, ...additionalVolumes]),
  });
}

function createResults(context: Context): CalculatorResults {
  const { values, inputs, wellData } = context;
  const fracturePressure = calculateHydrostaticFigure("Fracture pressure", inputs.fractureEmw, inputs.weakPointTvd);
  const startLimit = createLimitFigure(context, "Limit at the start", fracturePressure, inputs.wellFluidWeight);
  const endLimit = createLimitFigure(context, "Limit at the end", fracturePressure, inputs.killFluidWeight);
  const volume = createVolumeFigure(context);
  const segment =
    volume.value === undefined ? undefined : createPathSegment(volume.value, values.outputPerStroke, values.spm);
  const { strokes, minutes } = createPumpingFigures("Strokes", volume, segment, {
    output: inputs.outputPerStroke,
    rate: inputs.spm,
  });
  return {
    lead: volume,
    notices: wellData && values.path === "tubing" ? [OPEN_ANNULUS_NOTICE] : [],
    sections: [
      {
        title: "Surface pressure limit",
        tiles: [startLimit, endLimit],
        rows: [{ ...fracturePressure, rounding: "down", note: "Downhole, at the weak point" }],
      },
      { title: "Pumping", tiles: [strokes, { ...minutes, label: "Time" }] },
    ],
  };
}

export const BULLHEADING_CALCULATOR = defineCalculator({
  id: "bullheading",
  title: "Bullheading",
  description: "Volume, strokes and pressure limits",
  icon: "arrow-collapse-down",
  fields: FIELDS,
  fieldGroups: [
    {
      title: "Fluids and limits",
      rows: [["wellFluidWeight", "killFluidWeight"], ["fractureEmw", "weakPointTvd"], ["equipmentRating"]],
      note: "The weak point is the shoe, or the top perforation for tubing with a packer. The rating is optional.",
    },
    {
      title: "Pump down",
      rows: [
        ["path"],
        ["annulusVolume", "tubingDiameter", "tubingLength"],
        ["belowPipeVolume", "surfaceLineVolume"],
        ["outputPerStroke", "spm"],
      ],
      note: "The volumes below the pipe and in the surface line are optional.",
    },
  ],
  assumptions:
    "The limits are static, with no friction and no safety margin. The limit moves from the start to the end figure as kill fluid travels to the weak point, which can be well before the last stroke.",
  getDefaultValues: () => ({ path: "annulus" }),
  getWellValues: ({ well, input, path, segments }) => ({
    wellFluidWeight: well.mudWeight,
    fractureEmw: input.lotEmw,
    weakPointTvd: well.shoeTvd,
    annulusVolume: segments.bitToSurface?.volume,
    belowPipeVolume: path?.wellVolumes.belowBitVolume,
    surfaceLineVolume: input.surfaceLineVolume,
    outputPerStroke: input.outputPerStroke,
  }),
  validateValues: validateBullheading,
  createResults,
});
