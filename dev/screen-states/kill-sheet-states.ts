import { fillFields, tapControl } from "../browser/page-actions";
import type { ScreenState } from "./screen-state";

const LIST = { path: "/wells/subsea/kill-sheets", scenario: "kill-sheets" } as const;
const FORM = { path: "/wells/vertical/kick", scenario: "sample-wells" } as const;
const RESULT = { path: "/kill-sheets/vertical", scenario: "kill-sheets" } as const;
const KICK_READINGS = { SIDPP: "520", SICP: "720", "Pit gain": "15" };

export const KILL_SHEET_STATES: readonly ScreenState[] = [
  { name: "kill-sheets", ...LIST },
  { name: "kill-sheets-unprepared", ...LIST, scenario: "unprepared-wells" },
  { name: "kill-sheets-draft", path: "/wells/vertical/kill-sheets", scenario: "drafts" },
  { name: "kill-sheets-slow-rate", ...LIST, prepare: (page) => tapControl(page, /^Pump 2/) },
  { name: "kill-sheets-choke-line", ...LIST, prepare: (page) => tapControl(page, /^Choke line/) },
  {
    name: "kill-sheets-leak-off",
    ...LIST,
    units: "field",
    prepare: async (page) => {
      await tapControl(page, /^LOT/);
      await tapControl(page, "Test pressure", "radio");
      await fillFields(page, { "Surface pressure": "1450", "Test mud weight": "11.6" });
    },
  },
  { name: "kick-form", ...FORM, units: "field", prepare: (page) => fillFields(page, KICK_READINGS) },
  { name: "kick-form-subsea", ...FORM, path: "/wells/subsea/kick" },
  { name: "kick-form-unprepared", path: "/wells/subsea/kick", scenario: "unprepared-wells" },
  {
    name: "kick-form-old-rate",
    ...FORM,
    path: "/wells/horizontal/kick",
    prepare: (page) => tapControl(page, /^Slow rate/),
  },
  {
    name: "kick-form-changed-rate",
    units: "field",
    ...FORM,
    path: "/wells/subsea/kick",
    prepare: async (page) => {
      await tapControl(page, /^Slow rate/);
      await fillFields(page, { SIDPP: KICK_READINGS.SIDPP, "Slow rate": "40" });
      await tapControl(page, "Calculate");
    },
  },
  { name: "kick-form-invalid", ...FORM, prepare: (page) => tapControl(page, "Calculate") },
  { name: "result", ...RESULT },
  { name: "result-subsea", ...RESULT, path: "/kill-sheets/subsea" },
  { name: "result-horizontal", ...RESULT, path: "/kill-sheets/horizontal" },
  { name: "result-tapered", ...RESULT, path: "/kill-sheets/tapered" },
  { name: "result-drillers", ...RESULT, prepare: (page) => tapControl(page, "Driller’s", "radio") },
  { name: "result-formula", ...RESULT, prepare: (page) => tapControl(page, /^Kill mud weight/) },
  { name: "result-warnings", path: "/kill-sheets/subsea", scenario: "warnings" },
  { name: "result-draft", ...RESULT, scenario: "drafts" },
  { name: "result-old-kick", path: "/kill-sheets/tapered", scenario: "old-kick" },
  { name: "result-logged", ...RESULT, scenario: "kill-in-progress" },
  { name: "result-recalculate", ...RESULT, scenario: "drafts", prepare: (page) => tapControl(page, "Recalculate") },
  ...(["failing-writes", "unprepared-wells"] as const).map((scenario): ScreenState => ({
    name: `result-${scenario}`,
    ...FORM,
    scenario,
    units: "field",
    prepare: async (page) => {
      await fillFields(page, { SIDPP: KICK_READINGS.SIDPP });
      await tapControl(page, "Calculate");
    },
  })),
];
