import {
  calculateMigrationHeight,
  calculateMigrationRate,
  CALCULATOR_RANGES,
  INPUT_RANGES,
  validateGasMigration,
} from "@standpipe/engine";
import type { FieldDefinitions } from "../../../components/form/field-definitions";
import { createFormula } from "../../../presentation/figures/figure";
import { calculateIfComplete, defineCalculator, type CalculatorContext, type CalculatorResults } from "../calculator";
import { SHARED_FIELDS } from "./shared-fields";

const FIELDS = {
  initialPressure: { kind: "quantity", label: "Earlier SICP", range: INPUT_RANGES.pressure },
  finalPressure: { kind: "quantity", label: "SICP now", range: INPUT_RANGES.pressure },
  elapsedMinutes: { kind: "quantity", label: "Time between", range: CALCULATOR_RANGES.elapsedMinutes },
  mudWeight: SHARED_FIELDS.mudWeight,
} as const satisfies FieldDefinitions;

function createResults(context: CalculatorContext<typeof FIELDS>): CalculatorResults {
  const { values, inputs, unitSystem, hydrostaticFactor, createResult } = context;
  const { initialPressure, finalPressure, elapsedMinutes, mudWeight } = values;
  const height = createResult({
    label: "Height risen",
    quantity: "length",
    value: calculateIfComplete(calculateMigrationHeight, { initialPressure, finalPressure, mudWeight, unitSystem }),
    formula: createFormula`(${inputs.finalPressure} − ${inputs.initialPressure}) ÷ (${hydrostaticFactor} × ${inputs.mudWeight})`,
  });
  const rate = createResult({
    label: "Migration rate",
    quantity: "migrationRate",
    value: calculateIfComplete(calculateMigrationRate, { migrationHeight: height.value, elapsedMinutes }),
    formula: createFormula`${height} × 60 ÷ ${inputs.elapsedMinutes}`,
  });
  return { lead: rate, sections: [{ title: "Between the readings", rows: [height] }] };
}

export const GAS_MIGRATION_CALCULATOR = defineCalculator({
  id: "gas-migration",
  title: "Gas Migration",
  description: "How fast gas rises in a shut-in well",
  icon: "chart-bubble",
  fields: FIELDS,
  fieldGroups: [
    {
      title: "Shut-in well",
      rows: [
        ["initialPressure", "finalPressure"],
        ["elapsedMinutes", "mudWeight"],
      ],
    },
  ],
  assumptions:
    "Nothing was bled or lost between the readings. The rise is vertical. Mud and hole give a little under pressure, so the gas can be higher than this.",
  getWellValues: ({ well: { mudWeight } }) => ({ mudWeight }),
  validateValues: validateGasMigration,
  createResults,
});
