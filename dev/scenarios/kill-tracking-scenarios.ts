import type { Scenario } from "./scenario";

export const KILL_TRACKING_SCENARIOS = {} satisfies Record<string, Scenario>;
