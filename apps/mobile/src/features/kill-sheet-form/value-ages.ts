import { isValueExpired } from "@standpipe/engine";
import { formatAge } from "../../presentation/time-formats";
import type { Well } from "../../state/well-assembly";
import type { InitialSheet } from "./kill-sheet-form";

/** The form's prefilled values that share an age. Those that change while drilling expire. */
const VALUE_GROUPS = {
  depth: { names: ["mdBit", "tvdBit"], timeName: "depthUpdatedAt", canExpire: true },
  mudWeight: { names: ["mudWeight"], timeName: "mudWeightUpdatedAt", canExpire: true },
  chokeLine: { names: ["chokeLineId", "chokeLineLength"], timeName: "chokeLineUpdatedAt", canExpire: false },
  surfaceVolumes: {
    names: ["surfaceLineVolume", "activePitVolume"],
    timeName: "surfaceVolumesUpdatedAt",
    canExpire: false,
  },
} as const;

export type ValueGroupName = keyof typeof VALUE_GROUPS;

export interface ValueAge {
  readonly description: string;
  readonly hasWarning: boolean;
}

/** Returns undefined if the sheet has none of the group's values. */
export function describeValueAge(
  groupName: ValueGroupName,
  sheet: InitialSheet,
  well: Well,
  currentTimestamp: number,
): ValueAge | undefined {
  const { names, timeName, canExpire } = VALUE_GROUPS[groupName];
  const sheetValues = { ...sheet, ...sheet.snapshot };
  if (names.every((name) => sheetValues[name] === undefined)) return undefined;
  if (names.some((name) => sheetValues[name] !== well[name])) return { description: "At shut-in", hasWarning: false };

  const updatedAt = well[timeName] ?? well.createdAt;
  const age = formatAge(updatedAt, currentTimestamp);
  return canExpire && isValueExpired(Date.parse(updatedAt), currentTimestamp)
    ? { description: `Old: updated ${age}`, hasWarning: true }
    : { description: `Updated ${age}`, hasWarning: false };
}
