import type { ScreenState } from "./screen-state";

export const HYDRAULICS_STATES: readonly ScreenState[] = [];
