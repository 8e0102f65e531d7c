import {
  calculateControlFluidPressure,
  calculateUsableVolume,
  CALCULATOR_DEFAULTS,
  CALCULATOR_RANGES,
  INPUT_RANGES,
  validateAccumulator,
} from "@standpipe/engine";
import type { FieldDefinitions } from "../../../components/form/field-definitions";
import { createFormula, type Figure, type Formula } from "../../../presentation/figures/figure";
import { BOP_TYPE_LABELS, createOptions } from "../../../presentation/labels";
import { calculateIfComplete, defineCalculator, type CalculatorContext, type CalculatorResults } from "../calculator";

const SUBSEA_ONLY = { field: "location", values: ["subsea"] };

const FIELDS = {
  location: { kind: "choice", label: "Bottle location", options: createOptions(BOP_TYPE_LABELS) },
  bottleVolume: { kind: "quantity", label: "Bottle gas volume", range: CALCULATOR_RANGES.bottleVolume },
  bottleCount: { kind: "quantity", label: "Number of bottles", range: CALCULATOR_RANGES.bottleCount },
  waterDepth: { kind: "quantity", label: "Water depth", range: INPUT_RANGES.waterDepth, activeWhen: SUBSEA_ONLY },
  controlFluidGradient: {
    kind: "quantity",
    label: "Control fluid gradient",
    range: CALCULATOR_RANGES.controlFluidGradient,
    activeWhen: SUBSEA_ONLY,
  },
  prechargePressure: { kind: "quantity", label: "Precharge", range: INPUT_RANGES.pumpPressure },
  minimumPressure: { kind: "quantity", label: "Minimum pressure", range: INPUT_RANGES.pumpPressure },
  operatingPressure: { kind: "quantity", label: "Operating pressure", range: INPUT_RANGES.pumpPressure },
} as const satisfies FieldDefinitions;

const VOLUME_LIMIT = { quantity: "bottleVolume", rounding: "down" } as const;

function createResults({ values, inputs, createResult }: CalculatorContext<typeof FIELDS>): CalculatorResults {
  const { bottleVolume, bottleCount, prechargePressure, minimumPressure, operatingPressure } = values;
  const { location, waterDepth, controlFluidGradient } = values;
  const isSubsea = location === "subsea";
  const hydrostaticPressure = createResult({
    label: "Control fluid hydrostatic",
    quantity: "pressure",
    value: calculateIfComplete(calculateControlFluidPressure, { controlFluidGradient, waterDepth }),
    formula: createFormula`${inputs.controlFluidGradient} × ${inputs.waterDepth}`,
  });
  const hydrostaticTerm = { ...hydrostaticPressure, label: "Hydrostatic" };

  function createPressureTerm(pressure: Figure): Formula {
    return isSubsea ? createFormula`(${pressure} + ${hydrostaticTerm})` : [pressure];
  }

  const controlFluidPressure = isSubsea ? hydrostaticPressure.value : 0;
  const input = { bottleVolume, prechargePressure, minimumPressure, operatingPressure, controlFluidPressure };
  const precharge = createPressureTerm(inputs.prechargePressure);
  const minimum = createPressureTerm(inputs.minimumPressure);
  const operating = createPressureTerm(inputs.operatingPressure);
  const perBottle = createResult({
    ...VOLUME_LIMIT,
    label: "Usable fluid per bottle",
    value: calculateIfComplete(calculateUsableVolume, { ...input, bottleCount: 1 }),
    formula: createFormula`${inputs.bottleVolume} × (${precharge} ÷ ${minimum} − ${precharge} ÷ ${operating})`,
  });
  const total = createResult({
    ...VOLUME_LIMIT,
    label: "Total usable fluid",
    value: calculateIfComplete(calculateUsableVolume, { ...input, bottleCount }),
    formula: createFormula`${perBottle} × ${inputs.bottleCount}`,
  });
  return {
    lead: perBottle,
    sections: [{ title: "All bottles", rows: isSubsea ? [total, hydrostaticPressure] : [total] }],
  };
}

export const ACCUMULATOR_CALCULATOR = defineCalculator({
  id: "accumulator",
  title: "Accumulator",
  description: "Usable fluid in the BOP’s bottles",
  icon: "gas-cylinder",
  fields: FIELDS,
  fieldGroups: [
    { title: "Bottles", rows: [["location"], ["bottleVolume", "bottleCount"], ["waterDepth", "controlFluidGradient"]] },
    {
      title: "Pressures",
      rows: [["prechargePressure"], ["minimumPressure", "operatingPressure"]],
      note: "For subsea bottles, enter all three before any correction for depth.",
    },
  ],
  assumptions:
    "Ideal gas at constant temperature, with gauge pressures. A fast discharge or deep water delivers less, so do not size a system with this.",
  getDefaultValues: (unitSystem) => ({
    location: "surface",
    controlFluidGradient: CALCULATOR_DEFAULTS[unitSystem].controlFluidGradient,
  }),
  getWellValues: ({ well: { waterDepth } }) => ({ waterDepth }),
  validateValues: validateAccumulator,
  createResults,
});
