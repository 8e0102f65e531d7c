import type { Page } from "playwright-core";
import { fillFields, selectOption, tapControl, waitForAnimations } from "../browser/page-actions";
import type { ScreenState } from "./screen-state";

const SETTINGS = { path: "/settings", scenario: "sample-wells" } as const;
const QUICK_VOLUME = { path: "/quick-volume", scenario: "capacities" } as const;
const CAPACITIES = { path: "/capacities", scenario: "capacities" } as const;
const GEOMETRY = { path: "/wells/vertical/geometry", scenario: "sample-wells" } as const;
const CONVERTER = { path: "/converter", scenario: "empty" } as const;

/** Taps each button in turn, and waits for the sheet that it opens or closes. */
async function tapThroughSheets(page: Page, ...names: readonly (string | RegExp)[]): Promise<void> {
  for (const name of names) {
    await tapControl(page, name);
    await waitForAnimations(page);
  }
}

const PICKER_LABEL = "Pick a saved or standard size";

/** Fills every field, with values that are valid in each variant's units. */
async function fillQuickVolume(page: Page): Promise<void> {
  await tapThroughSheets(page, PICKER_LABEL, /^5in DP/, PICKER_LABEL);
  await tapControl(page, "Hole", "radio");
  await tapThroughSheets(page, /^9 5\/8 production casing/);

  await selectOption(page, "Pump", "Pump 1");
  await fillFields(page, { Length: "6500", Rate: "60" });
}

async function searchStandardSizes(page: Page, query: string): Promise<void> {
  await tapControl(page, "Standard sizes", "radio");
  await fillFields(page, { "Search sizes": query });
}

async function convertValue(page: Page, category: string, text: string): Promise<void> {
  await selectOption(page, "Category", category);
  await fillFields(page, { Value: text });
}

export const TOOL_STATES: readonly ScreenState[] = [
  { name: "settings", ...SETTINGS },
  { name: "settings-delete", ...SETTINGS, prepare: (page) => tapControl(page, "Delete all data") },
  { name: "settings-disclaimer", ...SETTINGS, path: "/settings/disclaimer" },
  { name: "quick-volume", ...QUICK_VOLUME, prepare: fillQuickVolume },
  { name: "quick-volume-empty", ...QUICK_VOLUME, scenario: "empty" },
  {
    name: "quick-volume-invalid",
    ...QUICK_VOLUME,
    units: "field",
    prepare: (page) => fillFields(page, { "Hole ID": "8.5", "Pipe OD": "9.5", "Pipe ID": "3", Length: "1000" }),
  },
  { name: "capacities", ...CAPACITIES },
  { name: "capacities-empty", ...CAPACITIES, scenario: "empty" },
  { name: "capacities-add", ...CAPACITIES, prepare: (page) => tapControl(page, "Add capacity") },
  { name: "capacities-edit", ...CAPACITIES, prepare: (page) => tapControl(page, /^Spiral collars/) },
  { name: "standard-sizes", ...CAPACITIES, prepare: (page) => tapControl(page, "Standard sizes", "radio") },
  { name: "standard-sizes-search", ...CAPACITIES, prepare: (page) => searchStandardSizes(page, "3 1/2") },
  { name: "standard-sizes-no-match", ...CAPACITIES, prepare: (page) => searchStandardSizes(page, "13 5/8") },
  { name: "size-picker", ...GEOMETRY, prepare: (page) => tapThroughSheets(page, /^Drill pipe/, PICKER_LABEL) },
  { name: "size-picker-saved", ...QUICK_VOLUME, prepare: (page) => tapControl(page, PICKER_LABEL) },
  {
    name: "size-picker-picked",
    ...GEOMETRY,
    prepare: (page) => tapThroughSheets(page, /^Casing/, PICKER_LABEL, /ID (8.921 in|226.6 mm)/),
  },
  {
    name: "size-picker-typed-size-saved",
    ...GEOMETRY,
    prepare: async (page) => {
      await tapThroughSheets(page, /^Collars/, PICKER_LABEL, /^Save the typed size/);
      await fillFields(page, { Label: "Spiral collars" });
      await tapControl(page, "Save");
    },
  },
  { name: "converter", ...CONVERTER, units: "field", prepare: (page) => convertValue(page, "Density", "10.5") },
  { name: "converter-empty", ...CONVERTER },
  { name: "converter-long-value", ...CONVERTER, prepare: (page) => convertValue(page, "Flow", "123456789") },
  { name: "converter-invalid", ...CONVERTER, prepare: (page) => fillFields(page, { Value: "10,000" }) },
];
