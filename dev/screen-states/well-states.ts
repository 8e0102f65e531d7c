import { fillFields, selectOption, swipeLeft, tapControl } from "../browser/page-actions";
import type { ScreenState } from "./screen-state";

const HOME = { path: "/", scenario: "sample-wells" } as const;
const NEW_WELL = { path: "/wells/new", scenario: "empty" } as const;
const GEOMETRY = { path: "/wells/vertical/geometry", scenario: "sample-wells" } as const;
const SECOND_KICK = { path: "/wells/vertical/kick", scenario: "completed-kill" } as const;
const VOLUMES = { path: "/wells/vertical/volumes", scenario: "sample-wells" } as const;

export const WELL_STATES: readonly ScreenState[] = [
  { name: "disclaimer", path: "/" },
  { name: "error", path: "/", scenario: "failing-clock" },
  { name: "not-found", path: "/wells/deleted/geometry", scenario: "empty" },
  { name: "home", ...HOME },
  { name: "home-many-wells", path: "/", scenario: "many-wells" },
  {
    name: "home-no-match",
    path: "/",
    scenario: "many-wells",
    prepare: (page) => fillFields(page, { "Search wells": "zz" }),
  },
  { name: "home-damaged-data", path: "/", scenario: "damaged-data" },
  { name: "home-empty", path: "/", scenario: "empty" },
  {
    name: "home-search",
    path: "/",
    scenario: "many-wells",
    prepare: (page) => fillFields(page, { "Search wells": "pet" }),
  },
  { name: "well-form-duplicate-after-kill", path: "/wells/vertical/duplicate", scenario: "completed-kill" },
  { name: "home-saving-paused", path: "/", scenario: "failing-reads" },
  {
    name: "home-not-saving",
    path: "/",
    scenario: "failing-reads",
    prepare: (page) => tapControl(page, "Continue without saving"),
  },
  { name: "home-swiped", ...HOME, prepare: (page) => swipeLeft(page, page.getByRole("button", { name: /^Redbank/ })) },
  { name: "well-form-new", ...NEW_WELL },
  {
    name: "well-form-invalid",
    ...NEW_WELL,
    units: "field",
    prepare: async (page) => {
      await selectOption(page, "BOP type", "Subsea");
      await fillFields(page, { "Bit MD": "10,000", "Mud weight": "1200" });
      await tapControl(page, "Save");
    },
  },
  { name: "well-form-edit", path: "/wells/subsea/edit", scenario: "sample-wells" },
  { name: "well-form-duplicate", path: "/wells/vertical/duplicate", scenario: "sample-wells" },
  {
    name: "well-form-next-section",
    path: "/wells/horizontal/duplicate",
    scenario: "sample-wells",
    units: "field",
    prepare: (page) => fillFields(page, { "Bit MD": "20000", "Shoe MD": "18000" }),
  },
  {
    name: "well-form-failed",
    path: "/wells/vertical/edit",
    scenario: "failing-writes",
    prepare: (page) => tapControl(page, "Save"),
  },
  {
    name: "well-delete",
    path: "/wells/vertical/edit",
    scenario: "sample-wells",
    prepare: (page) => tapControl(page, "Delete well"),
  },
  { name: "geometry", ...GEOMETRY },
  { name: "geometry-subsea", ...GEOMETRY, path: "/wells/subsea/geometry" },
  { name: "geometry-tapered", ...GEOMETRY, path: "/wells/tapered/geometry" },
  { name: "geometry-horizontal", ...GEOMETRY, path: "/wells/horizontal/geometry" },
  { name: "geometry-empty", ...GEOMETRY, scenario: "unprepared-wells" },
  { name: "geometry-issues", ...GEOMETRY, scenario: "geometry-issues" },
  {
    name: "geometry-add-section",
    ...GEOMETRY,
    scenario: "unprepared-wells",
    prepare: (page) => tapControl(page, "Add hole section"),
  },
  {
    name: "geometry-component-error",
    ...GEOMETRY,
    units: "field",
    prepare: async (page) => {
      await tapControl(page, /^Collars/);
      await fillFields(page, { OD: "9" });
      await tapControl(page, "Save");
    },
  },
  { name: "geometry-add-station", ...GEOMETRY, prepare: (page) => tapControl(page, "Add survey station") },
  { name: "geometry-update-depth", ...GEOMETRY, prepare: (page) => tapControl(page, /^Update depth/) },
  {
    name: "geometry-shallower-depth",
    ...GEOMETRY,
    units: "field",
    prepare: async (page) => {
      await tapControl(page, /^Update depth/);
      await fillFields(page, { "Bit MD": "9000", "Bit TVD": "9000" });
    },
  },
  {
    name: "geometry-changed-angle",
    ...GEOMETRY,
    units: "field",
    prepare: async (page) => {
      await tapControl(page, /^Update depth/);
      await fillFields(page, { "Bit MD": "11500", "Bit TVD": "11000" });
    },
  },
  { name: "geometry-wide-hole", path: "/wells/horizontal/geometry", scenario: "implausible-sizes" },
  { name: "kill-sheets-implausible-sizes", path: "/wells/subsea/kill-sheets", scenario: "implausible-sizes" },
  { name: "kill-sheets-after-kill", path: "/wells/vertical/kill-sheets", scenario: "completed-kill" },
  { name: "kick-form-old-values", path: "/wells/horizontal/kick", scenario: "sample-wells" },
  { name: "kick-form-surface-volumes", path: "/wells/subsea/kick", scenario: "implausible-sizes" },
  { name: "kick-form-after-kill", ...SECOND_KICK },
  {
    name: "kick-form-mud-not-chosen",
    ...SECOND_KICK,
    units: "field",
    prepare: async (page) => {
      await fillFields(page, { SIDPP: "260" });
      await tapControl(page, "Calculate");
    },
  },
  {
    name: "kick-form-kill-mud-chosen",
    ...SECOND_KICK,
    units: "field",
    prepare: async (page) => {
      await fillFields(page, { SIDPP: "260" });
      await tapControl(page, "Use 11.0 ppg");
    },
  },
  {
    name: "result-implausible-sizes",
    path: "/wells/subsea/kick",
    scenario: "implausible-sizes",
    units: "field",
    prepare: async (page) => {
      await fillFields(page, { SIDPP: "450" });
      await tapControl(page, "Calculate");
    },
  },
  {
    name: "result-corrected-pre-kick-data",
    path: "/kill-sheets/subsea",
    scenario: "corrected-pre-kick-data",
    prepare: (page) => tapControl(page, "Recalculate"),
  },
  { name: "volumes", ...VOLUMES },
  { name: "volumes-subsea", ...VOLUMES, path: "/wells/subsea/volumes" },
  { name: "volumes-incomplete", ...VOLUMES, scenario: "geometry-issues" },
  { name: "volumes-pump-picker", ...VOLUMES, prepare: (page) => tapControl(page, "Pump", "combobox") },
  { name: "volumes-formula", ...VOLUMES, prepare: (page) => tapControl(page, /^Bottoms-up/) },
  { name: "pumps", path: "/pumps", scenario: "sample-wells" },
  { name: "pumps-empty", path: "/pumps", scenario: "empty" },
  {
    name: "pumps-add",
    path: "/pumps",
    scenario: "empty",
    units: "field",
    prepare: async (page) => {
      await tapControl(page, "Add pump");
      await fillFields(page, { Liner: "6", "Stroke length": "12", Efficiency: "97" });
    },
  },
];
