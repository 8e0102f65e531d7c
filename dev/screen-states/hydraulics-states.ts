import { fillFields, tapControl } from "../browser/page-actions";
import type { ScreenState } from "./screen-state";

const EMPTY = { path: "/wells/vertical/hydraulics", scenario: "sample-wells" } as const;
const FILLED = { path: "/wells/vertical/hydraulics", scenario: "hydraulics" } as const;
const SUBSEA_VOLUMES = { path: "/wells/subsea/volumes", scenario: "sample-wells" } as const;

export const HYDRAULICS_STATES: readonly ScreenState[] = [
  { name: "hydraulics", ...FILLED },
  { name: "hydraulics-pump-only", ...EMPTY },
  { name: "hydraulics-string", ...FILLED, prepare: (page) => tapControl(page, "String", "radio") },
  { name: "hydraulics-bit", ...FILLED, prepare: (page) => tapControl(page, "Bit", "radio") },
  { name: "hydraulics-subsea", ...FILLED, path: "/wells/subsea/hydraulics" },
  { name: "hydraulics-above-lot", ...FILLED, path: "/wells/horizontal/hydraulics" },
  { name: "hydraulics-incomplete", ...EMPTY, scenario: "geometry-issues" },
  {
    name: "hydraulics-invalid-rate",
    ...FILLED,
    prepare: async (page) => {
      await fillFields(page, { Rate: "250" });
      await page.keyboard.press("Tab");
    },
  },
  { name: "hydraulics-formula", ...FILLED, prepare: (page) => tapControl(page, /^Interval Collars, in open hole/) },
  {
    name: "hydraulics-all-intervals",
    ...FILLED,
    scenario: "hydraulics-largest-well",
    prepare: (page) => tapControl(page, /^Show all/),
  },
  { name: "hydraulics-rheology", ...FILLED, prepare: (page) => tapControl(page, /^Mud rheology/) },
  {
    name: "hydraulics-rheology-invalid",
    ...EMPTY,
    prepare: async (page) => {
      await tapControl(page, /^Mud rheology/);
      await tapControl(page, "Dial readings", "radio");
      await fillFields(page, { "600 rpm reading": "40", "300 rpm reading": "66" });
      await tapControl(page, "Save");
    },
  },
  { name: "hydraulics-nozzles", ...FILLED, prepare: (page) => tapControl(page, /^Nozzles/) },
  { name: "hydraulics-surface-lines", ...FILLED, prepare: (page) => tapControl(page, /^Surface lines/) },
  { name: "lag-options", ...SUBSEA_VOLUMES, prepare: (page) => tapControl(page, /^Lag options/) },
  { name: "lag-options-in-use", ...SUBSEA_VOLUMES, scenario: "hydraulics" },
  {
    name: "lag-formula",
    ...SUBSEA_VOLUMES,
    scenario: "hydraulics",
    prepare: (page) => tapControl(page, /^Bottoms-up/),
  },
  {
    name: "lag-booster",
    ...SUBSEA_VOLUMES,
    scenario: "hydraulics",
    prepare: (page) => tapControl(page, /Riser booster/),
  },
  {
    name: "lag-washout",
    ...SUBSEA_VOLUMES,
    scenario: "hydraulics",
    prepare: (page) => tapControl(page, /^Open hole washout/),
  },
];
