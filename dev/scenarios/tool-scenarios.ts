import type { Scenario } from "./scenario";

export const TOOL_SCENARIOS = {} satisfies Record<string, Scenario>;
