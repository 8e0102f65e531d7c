import type { Page } from "playwright-core";
import { fillFields, submitSheet, tapControl } from "../browser/page-actions";
import type { ScreenState } from "./screen-state";

/** A button's label, or a count to enter with Set strokes. */
type MonitorAction = string | RegExp | number;
type StateOptions = Omit<ScreenState, "name">;

const SURFACE = { path: "/kill-sheets/vertical/monitor", scenario: "kill-sheets" } as const;
const SUBSEA = { ...SURFACE, path: "/kill-sheets/subsea/monitor" } as const;
const IN_PROGRESS = { ...SURFACE, scenario: "kill-in-progress" } as const;
const DIFFICULT = { ...SURFACE, scenario: "difficult-kicks" } as const;
const FAILING_WRITES = { ...SURFACE, scenario: "kill-with-failing-writes" } as const;
const REPLACED = { ...SURFACE, scenario: "kill-on-replaced-sheet" } as const;
const ABOVE_MAASP = { ...SURFACE, scenario: "kill-above-maasp" } as const;
const METHOD_CHANGED = {
  path: "/kill-sheets/replacement",
  scenario: "kill-replaced-in-first-circulation",
} as const;
const FORECAST = { ...SURFACE, path: "/kill-sheets/vertical/forecast" } as const;

const METHOD_LABELS: readonly MonitorAction[] = ["Wait and Weight", "Driller’s"];
const FIRST_CIRCULATION = ["Driller’s", "Pumps on"];
const SECOND_CIRCULATION = ["Pumps off", "Start second circulation", "They are equal", "Pumps on"];
const RISER_DISPLACEMENT = [14_060, "Start riser displacement", "It is dead", "Pumps on"];

async function performActions(page: Page, actions: readonly MonitorAction[]): Promise<void> {
  for (const action of actions) {
    if (typeof action === "number") {
      await tapControl(page, "Set strokes");
      await fillFields(page, { "Rig counter": String(action) });
      await submitSheet(page, "Set");
    } else {
      await tapControl(page, action, METHOD_LABELS.includes(action) ? "radio" : "button");
    }
  }
}

/** The preview's AppState follows the document's visibility. */
async function submitInterruptedCount(page: Page): Promise<void> {
  await tapControl(page, "Set strokes");
  await fillFields(page, { "Rig counter": "840" });
  await page.evaluate(() => {
    for (const value of ["hidden", "visible"]) {
      Object.defineProperty(document, "visibilityState", { value, configurable: true });
      document.dispatchEvent(new Event("visibilitychange"));
    }
  });
  await tapControl(page, "Set");
}

function createState(name: string, options: StateOptions, ...actions: readonly MonitorAction[]): ScreenState {
  return { name, ...options, prepare: (page) => performActions(page, actions) };
}

const CHANGED_KILL_MUD = { ...REPLACED, path: "/kill-sheets/replacement", units: "field" } as const;

async function changeKillMudWeight(page: Page): Promise<void> {
  await tapControl(page, "Edit");
  await fillFields(page, { SIDPP: "700" });
  await tapControl(page, "Calculate");
}

export const KILL_TRACKING_STATES: readonly ScreenState[] = [
  { name: "forecast", ...FORECAST },
  {
    name: "forecast-subsea",
    ...FORECAST,
    path: "/kill-sheets/subsea/forecast",
    prepare: async (page) => {
      const slider = page.getByRole("slider");
      const { width = 0 } = (await slider.boundingBox()) ?? {};
      await slider.click({ position: { x: 0.73 * width, y: 24 } });
    },
  },
  { name: "forecast-horizontal", ...FORECAST, path: "/kill-sheets/horizontal/forecast" },
  { name: "forecast-weak-shoe", ...FORECAST, scenario: "difficult-kicks" },
  { name: "forecast-withheld", ...DIFFICULT, path: "/kill-sheets/horizontal/forecast" },
  createState("forecast-assumptions", FORECAST, /^An estimate/),

  { name: "monitor-ready", ...SURFACE },
  { name: "monitor-incomplete", ...SUBSEA, scenario: "difficult-kicks" },
  { name: "monitor-counter-check", ...IN_PROGRESS },
  { name: "monitor-sheet-warnings", ...ABOVE_MAASP, path: SUBSEA.path },
  { name: "monitor-expired-count", ...IN_PROGRESS, prepare: submitInterruptedCount },
  createState("monitor-above-maasp", ABOVE_MAASP, 360),
  createState("monitor-method-changed", METHOD_CHANGED, "Wait and Weight", "Track kill"),
  createState("monitor-method-changed-set-strokes", METHOD_CHANGED, "Wait and Weight", "Track kill", "Set strokes"),
  createState("monitor-surface-line", DIFFICULT, "Pumps on"),
  createState("monitor-set-strokes", DIFFICULT, "Pumps on", "Set strokes"),
  createState("monitor-schedule", IN_PROGRESS, 840),
  createState("monitor-pumps-off", IN_PROGRESS, 840, "Pumps off"),
  createState("monitor-reading", IN_PROGRESS, 840, "Log reading"),
  createState("monitor-hold-fcp", IN_PROGRESS, 3600),
  createState("monitor-kill-mud-returns", IN_PROGRESS, 6400),
  createState("monitor-flow-check", IN_PROGRESS, 6400, "Pumps off"),
  createState("monitor-ended", IN_PROGRESS, 6400, "End", "End kill"),
  createState("monitor-not-saved", FAILING_WRITES, 840),
  createState("monitor-no-forecast", { ...DIFFICULT, path: "/kill-sheets/horizontal/monitor" }, "Pumps on", 1200),
  createState("monitor-first-circulation", SURFACE, ...FIRST_CIRCULATION, 2600),
  createState("monitor-gas-above-shoe", { ...SURFACE, scenario: "kill-with-gas-above-shoe" }, 3600),
  createState("monitor-shut-in-check", SURFACE, ...FIRST_CIRCULATION, 4700, "Pumps off"),
  createState("monitor-second-circulation", SURFACE, ...FIRST_CIRCULATION, 4700, ...SECOND_CIRCULATION, 900),
  createState("monitor-subsea-schedule", SUBSEA, "Pumps on", 1500),
  createState("monitor-subsea-choke-line", SUBSEA, ...FIRST_CIRCULATION, 10_150),
  createState("monitor-subsea-second-circulation", SUBSEA, ...FIRST_CIRCULATION, 11_000, ...SECOND_CIRCULATION),
  createState("monitor-subsea-open-choke", SUBSEA, "Pumps on", 13_800),
  createState("monitor-subsea-flow-check", SUBSEA, 14_060),
  createState("monitor-subsea-riser", SUBSEA, ...RISER_DISPLACEMENT, 5000),

  { name: "home-kill-in-progress", ...IN_PROGRESS, path: "/" },
  { name: "kill-sheets-kill-in-progress", ...IN_PROGRESS, path: "/wells/vertical/kill-sheets" },
  { name: "result-weak-shoe", ...DIFFICULT, path: "/kill-sheets/vertical" },
  { name: "result-with-log", path: "/kill-sheets/vertical", scenario: "kill-on-changed-well" },
  { name: "result-replaced", ...REPLACED, path: "/kill-sheets/vertical" },
  { name: "result-old-slow-rate", ...REPLACED, path: "/kill-sheets/replacement" },
  { name: "kill-sheets-replaced", ...REPLACED, path: "/wells/vertical/kill-sheets" },
  { name: "result-changed-kill-mud", ...CHANGED_KILL_MUD, prepare: changeKillMudWeight },
  {
    name: "monitor-changed-kill-mud",
    ...CHANGED_KILL_MUD,
    prepare: async (page) => {
      await changeKillMudWeight(page);
      await tapControl(page, "Track kill");
    },
  },
  { name: "monitor-replaced", ...REPLACED },
  { name: "monitor-carried-over", ...REPLACED, path: "/kill-sheets/replacement/monitor" },
];
