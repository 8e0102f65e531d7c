import type { ScreenState } from "./screen-state";

export const KILL_TRACKING_STATES: readonly ScreenState[] = [];
