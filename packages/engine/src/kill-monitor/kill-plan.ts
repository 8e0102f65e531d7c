import {
  createKillCirculation,
  listMissingKillInputs,
  type KillCirculation,
  type MissingKillInputError,
} from "../forecast/kill-circulation";
import type { KillMethod, KillSheetInput, KillSheetResults } from "../kill-sheet";
import { createFailure, createSuccess, type Result } from "../result";
import type { WellModel } from "../well-model";
import { listKillStages, type KillStage, type KillStageName } from "./kill-stages";

export interface KillPlan extends KillCirculation {
  readonly method: KillMethod;
  /** The kill rate. */
  readonly spm: number;
  readonly stages: readonly KillStage[];
}

/** A reading of the stroke counter, and the stage in which it counts. */
export interface KillPosition {
  readonly stageName: KillStageName;
  readonly strokes: number;
}

export function createKillPlan(
  well: WellModel,
  input: KillSheetInput,
  results: KillSheetResults,
  method: KillMethod,
): Result<KillPlan, MissingKillInputError> {
  const { sidpp, scrSpm } = input;
  const circulation = createKillCirculation(well, input, results);
  if (!circulation || scrSpm === undefined)
    return createFailure(...listMissingKillInputs(well, input, results, ["scrSpm"]));

  const checkpointFractions = results.scheduleCorrection?.checkpoints.map(({ fraction }) => fraction) ?? [];
  const stages = listKillStages({ ...circulation, method, sidpp, checkpointFractions });
  return createSuccess({ ...circulation, method, spm: scrSpm, stages });
}

export function getFirstStageName({ stages }: KillPlan): KillStageName {
  return stages[0]?.name ?? "killCirculation";
}

export function getKillStage({ stages }: KillPlan, stageName: KillStageName): KillStage {
  const stage = stages.find(({ name }) => name === stageName);
  if (!stage) throw new Error(`stageName must name a stage of the plan, received ${stageName}`);
  return stage;
}

/** Returns the strokes of the earlier stages, which is where the stage starts in the forecast. */
export function getStageOffset(plan: KillPlan, stageName: KillStageName): number {
  return plan.stages
    .slice(0, plan.stages.indexOf(getKillStage(plan, stageName)))
    .reduce((total, { totalStrokes }) => total + totalStrokes, 0);
}
