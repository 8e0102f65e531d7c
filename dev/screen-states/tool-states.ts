import { tapControl } from "../browser/page-actions";
import type { ScreenState } from "./screen-state";

const SETTINGS = { path: "/settings", scenario: "sample-wells" } as const;

export const TOOL_STATES: readonly ScreenState[] = [
  { name: "settings", ...SETTINGS },
  { name: "settings-delete", ...SETTINGS, prepare: (page) => tapControl(page, "Delete all data") },
  { name: "settings-disclaimer", ...SETTINGS, path: "/settings/disclaimer" },
];
