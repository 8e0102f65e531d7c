import type { ScreenState } from "./screen-state";

export const TOOL_STATES: readonly ScreenState[] = [];
