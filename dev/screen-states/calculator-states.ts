import type { Page } from "playwright-core";
import { fillFields, tapControl } from "../browser/page-actions";
import type { ScreenState } from "./screen-state";

type TextsByLabel = Readonly<Record<string, string>>;

/** Texts in field units. */
interface CalculatorExample {
  /** Completes the values of the vertical sample well. */
  readonly filled: TextsByLabel;
  /** Makes the filled example impossible. */
  readonly invalid: TextsByLabel;
}

const EXAMPLES_BY_CALCULATOR_ID: Readonly<Record<string, CalculatorExample>> = {
  "kill-mud": { filled: { SIDPP: "520" }, invalid: { "Mud weight": "1200" } },
  "weight-up": {
    filled: { "Target mud weight": "11" },
    invalid: { "Barite density": "22.5", "Target mud weight": "23" },
  },
  volumetric: { filled: { SICP: "720" }, invalid: { "Pipe OD": "9" } },
  "lubricate-and-bleed": { filled: { SICP: "650", "Pumped mud weight": "11" }, invalid: { "LOT/FIT mud weight": "9" } },
  "gas-migration": {
    filled: { "Earlier SICP": "720", "SICP now": "850", "Time between": "30" },
    invalid: { "SICP now": "700" },
  },
  bullheading: {
    filled: { "Kill fluid weight": "11", "Equipment rating": "5000", Rate: "30" },
    invalid: { "Kill fluid weight": "15" },
  },
  hydrostatic: { filled: { "Surface pressure": "520" }, invalid: { TVD: "10,000" } },
  "leak-off": { filled: { "Surface pressure": "1440" }, invalid: { "Surface pressure": "14.4.0" } },
  maasp: { filled: {}, invalid: { "Mud weight": "15" } },
  "kick-tolerance": { filled: { "Kick intensity": "1" }, invalid: { "Influx gradient": "0.6" } },
  tripping: { filled: { "Stand length": "93", "Stands pulled": "5" }, invalid: { "Casing capacity": "0.02" } },
  slug: { filled: { "Dry pipe length": "186", "Slug weight": "11.5" }, invalid: { "Slug weight": "9.5" } },
  "pump-pressure": { filled: { "New rate": "40" }, invalid: { "New rate": "400" } },
  accumulator: {
    filled: {
      "Bottle gas volume": "10",
      "Number of bottles": "16",
      Precharge: "1000",
      "Minimum pressure": "1200",
      "Operating pressure": "3000",
    },
    invalid: { Precharge: "1500" },
  },
};

function createWellState(
  name: string,
  calculatorId: string,
  wellName: string,
  prepare?: (page: Page) => Promise<void>,
): ScreenState {
  return {
    name,
    path: `/calculators/${calculatorId}`,
    scenario: "sample-wells",
    prepare: async (page) => {
      await tapControl(page, "Fill from a well", "combobox");
      // Some variants lengthen the name.
      await tapControl(page, new RegExp(`^${wellName}`), "menuitem");
      await prepare?.(page);
    },
  };
}

function createTypedState(name: string, calculatorId: string, texts: TextsByLabel): ScreenState {
  const state = createWellState(name, calculatorId, "Redbank 14", async (page) => {
    await fillFields(page, texts);
    // An error appears when its field is left.
    for (const field of await page.locator("input:focus").all()) await field.blur();
  });
  return { ...state, units: "field" };
}

export const CALCULATOR_STATES: readonly ScreenState[] = [
  { name: "calculators", path: "/calculators", scenario: "empty" },
  ...Object.entries(EXAMPLES_BY_CALCULATOR_ID).flatMap(([id, { filled, invalid }]): ScreenState[] => [
    { name: `calculator-${id}-empty`, path: `/calculators/${id}`, scenario: "empty" },
    createTypedState(`calculator-${id}`, id, filled),
    createTypedState(`calculator-${id}-invalid`, id, { ...filled, ...invalid }),
  ]),
  // These type nothing, so each variant shows the largest sample well in its own units.
  ...["bullheading", "kick-tolerance", "tripping"].map((id) =>
    createWellState(`calculator-${id}-subsea`, id, "Petrel Deep A-2"),
  ),
  createWellState("calculator-formula", "maasp", "Redbank 14", (page) => tapControl(page, /^MAASP,/)),
];
