import { createFailure, createSuccess, type Result } from "../result";
import { BARITE_CONSTANTS, calculateWeightUp, type WeightUp } from "../weight-up";
import type { WellModel } from "../well-model";
import { calculateCirculatingSchedules, type CirculatingSchedules } from "./circulating-schedules";
import { calculateInflux, type Influx } from "./influx";
import { calculateKillSegments, createKillPath, type KillPath, type KillSegments } from "./kill-path";
import {
  validateKillSheetInput,
  type KillSheetError,
  type KillSheetInput,
  type PreKickInput,
} from "./kill-sheet-input";
import {
  listChokeLineWarnings,
  listPressureWarnings,
  listWellWarnings,
  type KillSheetWarning,
} from "./kill-sheet-warnings";
import { calculateFormationPressure, calculateKillMudWeight, calculateMaasp } from "./pressures";
import {
  calculateAdjustedMaasp,
  calculateChokeLinePressures,
  calculateRiserMargin,
  type ChokeLinePressures,
} from "./subsea";

export const KILL_METHODS = ["waitAndWeight", "drillers"] as const;
export type KillMethod = (typeof KILL_METHODS)[number];

interface KillMudWeightUp extends WeightUp {
  /** The well's total volume, and the active pits where they are recorded. */
  readonly mudVolume: number;
}

interface ShoeLimits {
  readonly maasp?: number;
  readonly maaspAfter?: number;
  /** `maasp` less SICP. */
  readonly maaspMargin?: number;
}

/** A figure whose inputs are missing is undefined. Only `kmw` is rounded. */
export interface KillSheetResults extends ShoeLimits, CirculatingSchedules, ChokeLinePressures, Influx {
  readonly kmw: number;
  readonly formationPressure: number;
  readonly path?: KillPath;
  readonly segments: KillSegments;
  readonly strokesToBit?: number;
  readonly strokesBitToShoe?: number;
  readonly strokesTotal?: number;
  readonly minutesToBit?: number;
  readonly minutesTotal?: number;
  /** The limit while circulating on a subsea well. */
  readonly adjustedMaasp?: number;
  readonly riserMargin?: number;
  readonly weightUp?: KillMudWeightUp;
  readonly warnings: readonly KillSheetWarning[];
}

export type PreKickResults = Pick<
  KillSheetResults,
  "path" | "segments" | "maasp" | "adjustedMaasp" | "riserMargin" | "warnings"
>;

/** Returns the figures that do not depend on the kick. */
export function calculatePreKickSheet(well: WellModel, input: PreKickInput): PreKickResults {
  const { lotEmw } = input;
  const path = createKillPath(well);
  const maasp = lotEmw === undefined ? undefined : calculateMaasp({ ...well, lotEmw });
  return {
    path,
    segments: calculateKillSegments(well, path, input),
    maasp,
    adjustedMaasp: calculateAdjustedMaasp(well, input, maasp),
    riserMargin: calculateRiserMargin(well),
    warnings: [...listWellWarnings(well, path !== undefined), ...listChokeLineWarnings(well, input)],
  };
}

function calculateShoeLimits(
  { shoeTvd, unitSystem }: WellModel,
  { lotEmw, sicp }: KillSheetInput,
  kmw: number,
  maasp: number | undefined,
): ShoeLimits {
  if (lotEmw === undefined || maasp === undefined) return {};
  return {
    maasp,
    maaspAfter: calculateMaasp({ lotEmw, mudWeight: kmw, shoeTvd, unitSystem }),
    maaspMargin: sicp === undefined ? undefined : maasp - sicp,
  };
}

function calculateKillMudWeightUp(
  { mudWeight, unitSystem }: WellModel,
  mudVolume: number,
  kmw: number,
): KillMudWeightUp | undefined {
  if (kmw >= BARITE_CONSTANTS[unitSystem].density) return undefined;
  return { ...calculateWeightUp({ unitSystem, mudVolume, mudWeight, targetMudWeight: kmw }), mudVolume };
}

/** Returns every figure that the inputs allow, in the well's unit system. Only `input.sidpp` is required. */
export function calculateKillSheet(well: WellModel, input: KillSheetInput): Result<KillSheetResults, KillSheetError> {
  const errors = validateKillSheetInput(well, input);
  if (errors.length > 0) return createFailure(...errors);

  const { sidpp, scrPressure, activePitVolume = 0 } = input;
  const shutIn = { mudWeight: well.mudWeight, sidpp, tvd: well.tvdBit, unitSystem: well.unitSystem };
  const kmw = calculateKillMudWeight(shutIn);
  const {
    path,
    segments,
    maasp,
    adjustedMaasp,
    riserMargin,
    warnings: wellWarnings,
  } = calculatePreKickSheet(well, input);
  const limits = { kmw, ...calculateShoeLimits(well, input, kmw, maasp) };
  const strokesToBit = segments.surfaceToBit?.strokes;

  return createSuccess({
    ...limits,
    ...calculateCirculatingSchedules(well, { sidpp, scrPressure, kmw, strokesToBit, wellVolumes: path?.wellVolumes }),
    ...calculateChokeLinePressures(well, input, limits),
    ...calculateInflux(well, path, input),
    formationPressure: calculateFormationPressure(shutIn),
    path,
    segments,
    strokesToBit,
    strokesBitToShoe: segments.bitToShoe?.strokes,
    strokesTotal: segments.total?.strokes,
    minutesToBit: segments.surfaceToBit?.minutes,
    minutesTotal: segments.total?.minutes,
    adjustedMaasp,
    riserMargin,
    weightUp: path && calculateKillMudWeightUp(well, path.wellVolumes.totalVolume + activePitVolume, kmw),
    warnings: [...listPressureWarnings(well, input, limits), ...wellWarnings],
  });
}
