import { calculateKillMudFriction, calculatePumpPressureAtRate, INPUT_RANGES } from "@standpipe/engine";
import type { FieldDefinitions } from "../../../components/form/field-definitions";
import { createFormula, type Figure } from "../../../presentation/figures/figure";
import { calculateIfComplete, defineCalculator, type CalculatorContext, type CalculatorResults } from "../calculator";
import { SHARED_FIELDS } from "./shared-fields";

const RATE_CHANGE = { field: "change", values: ["rate", "both"] };
const MUD_WEIGHT_CHANGE = { field: "change", values: ["mudWeight", "both"] };

const FIELDS = {
  change: {
    kind: "choice",
    label: "What changes",
    options: [
      { value: "rate", label: "Rate" },
      { value: "mudWeight", label: "Mud weight" },
      { value: "both", label: "Both" },
    ],
  },
  pressure: { kind: "quantity", label: "Pump pressure", range: INPUT_RANGES.pumpPressure },
  spm: { kind: "quantity", label: "Old rate", range: INPUT_RANGES.pumpRate, activeWhen: RATE_CHANGE },
  newSpm: { kind: "quantity", label: "New rate", range: INPUT_RANGES.pumpRate, activeWhen: RATE_CHANGE },
  mudWeight: { ...SHARED_FIELDS.mudWeight, label: "Old mud weight", activeWhen: MUD_WEIGHT_CHANGE },
  newMudWeight: { ...SHARED_FIELDS.mudWeight, label: "New mud weight", activeWhen: MUD_WEIGHT_CHANGE },
} as const satisfies FieldDefinitions;

type Context = CalculatorContext<typeof FIELDS>;

const NEW_PRESSURE_FIGURE = { label: "New pump pressure", quantity: "pressure" } as const;

function applyRateChange({ values: { pressure, spm, newSpm }, inputs, createResult }: Context): Figure {
  return createResult({
    ...NEW_PRESSURE_FIGURE,
    value: calculateIfComplete(calculatePumpPressureAtRate, { pressure, spm, newSpm }),
    formula: createFormula`${inputs.pressure} × (${inputs.newSpm} ÷ ${inputs.spm})²`,
  });
}

function applyMudWeightChange(
  { values: { mudWeight, newMudWeight }, inputs, createResult }: Context,
  pressure: Figure,
): Figure {
  return createResult({
    ...NEW_PRESSURE_FIGURE,
    value: calculateIfComplete(calculateKillMudFriction, { friction: pressure.value, mudWeight, kmw: newMudWeight }),
    formula: createFormula`${pressure.formula ?? pressure} × ${inputs.newMudWeight} ÷ ${inputs.mudWeight}`,
  });
}

function createResults(context: Context): CalculatorResults {
  const { change } = context.values;
  const oldMudPressure = change === "mudWeight" ? context.inputs.pressure : applyRateChange(context);
  return { lead: change === "rate" ? oldMudPressure : applyMudWeightChange(context, oldMudPressure), sections: [] };
}

export const PUMP_PRESSURE_CALCULATOR = defineCalculator({
  id: "pump-pressure",
  title: "Pump Pressure",
  description: "At a new rate or mud weight",
  icon: "pump",
  fields: FIELDS,
  fieldGroups: [
    {
      title: "What changes",
      rows: [["change"], ["pressure"], ["spm", "newSpm"], ["mudWeight", "newMudWeight"]],
      note: "Enter friction alone, such as a slow rate pressure. SIDPP and choke pressure do not scale with the rate.",
    },
  ],
  assumptions:
    "An estimate for turbulent flow, with the same pump, string and viscosity. Take a new reading when you can.",
  getDefaultValues: () => ({ change: "rate" }),
  // The mud weight is the one at which the slow rate was taken, which can differ from the well's.
  getWellValues: ({ slowRate }) => ({
    pressure: slowRate?.scrPressure,
    spm: slowRate?.scrSpm,
    mudWeight: slowRate?.mudWeight,
  }),
  findWellWarning: ({ slowRateWarning }) => slowRateWarning,
  createResults,
});
