import type { ScreenState } from "./screen-state";

export const CALCULATOR_STATES: readonly ScreenState[] = [];
