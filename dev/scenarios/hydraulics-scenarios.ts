import type { Scenario } from "./scenario";

export const HYDRAULICS_SCENARIOS = {} satisfies Record<string, Scenario>;
