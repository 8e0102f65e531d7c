import type { Curve } from "../curve";
import type { KillPath, KillSheetInput, KillSheetResults } from "../kill-sheet";
import type { WellModel } from "../well-model";
import { createFlowPath, type FlowPath } from "./flow-path";

const PUMP_INPUTS = ["outputPerStroke", "scrPressure"] as const;
const CHOKE_LINE_INPUTS = ["chokeLineFriction", "chokeLineId", "chokeLineLength"] as const;

type FurtherInput = "pitGain" | "scrSpm";

export interface MissingKillInputError {
  readonly code: "missingInput";
  readonly input: "geometry" | FurtherInput | (typeof PUMP_INPUTS | typeof CHOKE_LINE_INPUTS)[number];
}

/** The figures of a kill sheet that is complete enough to be followed stroke by stroke. */
export interface KillCirculation {
  readonly path: KillPath;
  readonly flowPath: FlowPath;
  readonly outputPerStroke: number;
  readonly scrPressure: number;
  readonly icp: number;
  readonly fcp: number;
  readonly leadingPressureCurve: Curve;
  /** 0 on a surface well. */
  readonly chokeLineFriction: number;
  readonly surfaceLineVolume: number;
}

/** Returns what a KillCirculation lacks, and those of `furtherInputs` that are missing. */
export function listMissingKillInputs(
  { bopType }: WellModel,
  input: KillSheetInput,
  { path }: KillSheetResults,
  furtherInputs: readonly FurtherInput[] = [],
): MissingKillInputError[] {
  const names = [...PUMP_INPUTS, ...furtherInputs, ...(bopType === "subsea" ? CHOKE_LINE_INPUTS : [])];
  const missingNames = names.filter((name) => input[name] === undefined);
  const hasGeometry = path !== undefined && path.returnIntervals.length > 0;
  return [...(hasGeometry ? [] : (["geometry"] as const)), ...missingNames].map((name) => ({
    code: "missingInput",
    input: name,
  }));
}

/** Returns undefined if an input is missing. */
export function createKillCirculation(
  well: WellModel,
  input: KillSheetInput,
  results: KillSheetResults,
): KillCirculation | undefined {
  const { outputPerStroke, scrPressure, chokeLineFriction = 0, surfaceLineVolume = 0 } = input;
  const { path, segments, icp, fcp, leadingPressureCurve } = results;
  if (listMissingKillInputs(well, input, results).length > 0 || !path || !leadingPressureCurve) return undefined;
  if (outputPerStroke === undefined || scrPressure === undefined || icp === undefined || fcp === undefined)
    return undefined;

  return {
    path,
    flowPath: createFlowPath(well, path, segments.chokeLine?.volume ?? 0),
    outputPerStroke,
    scrPressure,
    icp,
    fcp,
    leadingPressureCurve,
    chokeLineFriction: well.bopType === "subsea" ? chokeLineFriction : 0,
    surfaceLineVolume,
  };
}
