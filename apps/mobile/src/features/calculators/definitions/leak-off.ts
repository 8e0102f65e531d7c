import { calculateFitPressure, INPUT_RANGES, validateFitPressure } from "@standpipe/engine";
import type { FieldDefinitions } from "../../../components/form/field-definitions";
import { createFormula, type Figure } from "../../../presentation/figures/figure";
import { createLeakOffDensityFigure } from "../../../presentation/figures/well-control-figures";
import { calculateIfComplete, defineCalculator, type CalculatorContext, type CalculatorResults } from "../calculator";
import { SHARED_FIELDS } from "./shared-fields";
import { listShoeStrengthFigures } from "./shared-figures";

const RESULT_ONLY = { field: "task", values: ["result"] };
const PLAN_ONLY = { field: "task", values: ["plan"] };

const FIELDS = {
  task: {
    kind: "choice",
    label: "Find",
    options: [
      { value: "result", label: "Test result" },
      { value: "plan", label: "FIT pressure" },
    ],
  },
  testPressure: {
    kind: "quantity",
    label: "Surface pressure",
    range: INPUT_RANGES.pumpPressure,
    activeWhen: RESULT_ONLY,
  },
  targetEmw: { ...SHARED_FIELDS.mudWeight, label: "Target mud weight", activeWhen: PLAN_ONLY },
  testMudWeight: { ...SHARED_FIELDS.mudWeight, label: "Test mud weight" },
  shoeTvd: SHARED_FIELDS.shoeTvd,
} as const satisfies FieldDefinitions;

type Context = CalculatorContext<typeof FIELDS>;

function createFitPressureFigure({ values, inputs, unitSystem, hydrostaticFactor, createResult }: Context): Figure {
  const { targetEmw, testMudWeight, shoeTvd } = values;
  return createResult({
    label: "Surface pressure for the FIT",
    quantity: "pressure",
    // A lower pressure would not prove the target.
    rounding: "up",
    value: calculateIfComplete(calculateFitPressure, { targetEmw, testMudWeight, shoeTvd, unitSystem }),
    formula: createFormula`(${inputs.targetEmw} − ${inputs.testMudWeight}) × ${hydrostaticFactor} × ${inputs.shoeTvd}`,
  });
}

function createResults(context: Context): CalculatorResults {
  const { values, inputs } = context;
  const isPlan = values.task === "plan";
  const lotEmw = isPlan ? inputs.targetEmw : createLeakOffDensityFigure(inputs);
  return {
    lead: isPlan ? createFitPressureFigure(context) : lotEmw,
    sections: [{ title: "Shoe strength", rows: listShoeStrengthFigures(lotEmw, inputs.shoeTvd) }],
  };
}

export const LEAK_OFF_CALCULATOR = defineCalculator({
  id: "leak-off",
  title: "LOT/FIT",
  description: "A test’s result, or the pressure for one",
  icon: "chart-bell-curve-cumulative",
  fields: FIELDS,
  fieldGroups: [{ title: "Find", rows: [["task"], ["testPressure", "targetEmw"], ["testMudWeight", "shoeTvd"]] }],
  assumptions: "Mud of the test weight fills the well to the shoe, and the pressure is read at the rig floor.",
  getDefaultValues: () => ({ task: "result" }),
  getWellValues: ({ well }) => ({ testMudWeight: well.mudWeight, shoeTvd: well.shoeTvd }),
  validateValues: validateFitPressure,
  createResults,
});
