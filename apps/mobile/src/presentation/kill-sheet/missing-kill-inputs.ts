import type { MissingKillInputError } from "@standpipe/engine";
import { formatList, uncapitalizeLabel } from "../text-formats";
import { SHEET_INPUTS } from "./input-figures";

/** Says what a sheet lacks for a forecast or for the kill monitor, and where to add it. */
export function describeMissingKillInputs(errors: readonly MissingKillInputError[]): string {
  const labels = errors.map(({ input }) =>
    input === "geometry" ? "the well’s geometry" : uncapitalizeLabel(SHEET_INPUTS[input].label),
  );
  const remedy = errors.some(({ input }) => input === "geometry")
    ? " Complete the Geometry tab, then recalculate the kill sheet."
    : "";
  return `It needs ${formatList(labels)}.${remedy}`;
}
