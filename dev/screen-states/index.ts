import { CALCULATOR_STATES } from "./calculator-states";
import { HYDRAULICS_STATES } from "./hydraulics-states";
import { KILL_SHEET_STATES } from "./kill-sheet-states";
import { KILL_TRACKING_STATES } from "./kill-tracking-states";
import type { ScreenState } from "./screen-state";
import { TOOL_STATES } from "./tool-states";
import { WELL_STATES } from "./well-states";

export const SCREEN_STATES: readonly ScreenState[] = [
  ...WELL_STATES,
  ...HYDRAULICS_STATES,
  ...KILL_SHEET_STATES,
  ...KILL_TRACKING_STATES,
  ...TOOL_STATES,
  ...CALCULATOR_STATES,
];
