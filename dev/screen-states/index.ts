import { KILL_SHEET_STATES } from "./kill-sheet-states";
import type { ScreenState } from "./screen-state";
import { WELL_STATES } from "./well-states";

export const SCREEN_STATES: readonly ScreenState[] = [...WELL_STATES, ...KILL_SHEET_STATES];
