import {
  calculateBalanceMudWeight,
  calculateEquivalentDensity,
  calculateGradientDensity,
  CALCULATOR_RANGES,
  INPUT_RANGES,
} from "@standpipe/engine";
import type { FieldDefinitions } from "../../../components/form/field-definitions";
import { createFormula } from "../../../presentation/figures/figure";
import { calculateIfComplete, defineCalculator, type CalculatorContext, type CalculatorResults } from "../calculator";
import { SHARED_FIELDS } from "./shared-fields";
import { calculateGradientFigure, calculateHydrostaticFigure } from "./shared-figures";

const FROM_MUD_WEIGHT = { field: "knownValue", values: ["mudWeight"] };
const FROM_PRESSURE = { field: "knownValue", values: ["pressure"] };
const FROM_GRADIENT = { field: "knownValue", values: ["gradient"] };

const FIELDS = {
  knownValue: {
    kind: "choice",
    label: "Start from",
    options: [
      { value: "mudWeight", label: "Weight" },
      { value: "pressure", label: "Pressure" },
      { value: "gradient", label: "Gradient" },
    ],
  },
  mudWeight: { ...SHARED_FIELDS.mudWeight, activeWhen: FROM_MUD_WEIGHT },
  pressure: {
    kind: "quantity",
    label: "Pressure at depth",
    range: CALCULATOR_RANGES.downholePressure,
    activeWhen: FROM_PRESSURE,
  },
  gradient: {
    kind: "quantity",
    label: "Pressure gradient",
    range: CALCULATOR_RANGES.gradient,
    activeWhen: FROM_GRADIENT,
  },
  tvd: { kind: "quantity", label: "TVD", range: INPUT_RANGES.length },
  surfacePressure: {
    kind: "quantity",
    label: "Surface pressure",
    range: INPUT_RANGES.pressure,
    activeWhen: FROM_MUD_WEIGHT,
  },
} as const satisfies FieldDefinitions;

type Context = CalculatorContext<typeof FIELDS>;

const EMW_FIGURE = { label: "Equivalent mud weight", quantity: "density" } as const;

function createMudWeightResults(context: Context): CalculatorResults {
  const { values, inputs, unitSystem, hydrostaticFactor, createResult } = context;
  const { mudWeight, surfacePressure, tvd } = values;
  const emw = createResult({
    ...EMW_FIGURE,
    value: calculateIfComplete(calculateBalanceMudWeight, { mudWeight, sidpp: surfacePressure, tvd, unitSystem }),
    formula: createFormula`${inputs.mudWeight} + ${inputs.surfacePressure} ÷ (${hydrostaticFactor} × ${inputs.tvd})`,
  });
  const gradient = calculateGradientFigure("Pressure gradient", inputs.mudWeight);
  return {
    lead: { ...calculateHydrostaticFigure("Hydrostatic pressure", inputs.mudWeight, inputs.tvd), note: "Mud alone" },
    sections: [{ title: "Equivalents", rows: [gradient, { ...emw, note: "With the surface pressure" }] }],
  };
}

function createPressureResults({
  values: { pressure, tvd },
  inputs,
  unitSystem,
  hydrostaticFactor,
  createResult,
}: Context): CalculatorResults {
  const emw = createResult({
    ...EMW_FIGURE,
    value: calculateIfComplete(calculateEquivalentDensity, { pressure, tvd, unitSystem }),
    formula: createFormula`${inputs.pressure} ÷ (${hydrostaticFactor} × ${inputs.tvd})`,
  });
  return { lead: emw, sections: [{ title: "Equivalents", rows: [calculateGradientFigure("Pressure gradient", emw)] }] };
}

function createGradientResults(context: Context): CalculatorResults {
  const { values, inputs, unitSystem, hydrostaticFactor, createResult } = context;
  const { gradient } = values;
  const emw = createResult({
    ...EMW_FIGURE,
    value: calculateIfComplete(calculateGradientDensity, { gradient, unitSystem }),
    formula: createFormula`${inputs.gradient} ÷ ${hydrostaticFactor}`,
  });
  return {
    lead: calculateHydrostaticFigure("Hydrostatic pressure", emw, inputs.tvd),
    sections: [{ title: "Equivalents", rows: [emw] }],
  };
}

function createResults(context: Context): CalculatorResults {
  if (context.values.knownValue === "pressure") return createPressureResults(context);
  if (context.values.knownValue === "gradient") return createGradientResults(context);
  return createMudWeightResults(context);
}

export const HYDROSTATIC_CALCULATOR = defineCalculator({
  id: "hydrostatic",
  title: "Hydrostatic Pressure",
  description: "With gradient and equivalent weight",
  icon: "waves-arrow-up",
  fields: FIELDS,
  fieldGroups: [
    { title: "Start from", rows: [["knownValue"], ["mudWeight", "pressure", "gradient", "tvd"], ["surfacePressure"]] },
  ],
  assumptions:
    "One fluid stands still from the rig floor to this depth. Its weight does not change with heat or pressure.",
  getDefaultValues: () => ({ knownValue: "mudWeight" }),
  getWellValues: ({ well }) => ({ mudWeight: well.mudWeight, tvd: well.tvdBit }),
  createResults,
});
