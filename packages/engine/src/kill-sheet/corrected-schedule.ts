import { interpolateCurve, type Curve, type CurvePoint } from "../curve";
import { createTvdCurve, isDeeper, isSameDepth, type WellVolumes } from "../geometry";
import type { UnitSystem } from "../units";
import type { WellModel } from "../well-model";

/** A depth at which the corrected schedule changes slope. */
export interface ScheduleCheckpoint {
  readonly kind: "crossover" | "surveyStation" | "shoe";
  readonly md: number;
  readonly tvd: number;
  readonly fraction: number;
  readonly pressure: number;
  readonly straightLinePressure: number;
}

export type CorrectionCause = "holeAngle" | "taperedString" | "holeAngleAndTaperedString";

export interface ScheduleCorrection {
  readonly cause: CorrectionCause;
  /** Straight line less corrected pressure, where they differ most. Positive if the straight line is too high. */
  readonly largestDifference: number;
  readonly checkpoints: readonly ScheduleCheckpoint[];
}

interface CirculatingPressures {
  readonly sidpp: number;
  readonly scrPressure: number;
  readonly icp: number;
  readonly fcp: number;
}

type CheckpointDepth = Pick<ScheduleCheckpoint, "kind" | "md">;

/** The corrected schedule leads where it differs from the straight line by more than this, in psi or kPa. */
export const SIGNIFICANT_PRESSURE_DIFFERENCE: Readonly<Record<UnitSystem, number>> = { field: 50, metric: 350 };

function listCheckpointDepths(well: WellModel, { stringIntervals }: WellVolumes): CheckpointDepth[] {
  const depths = [
    ...well.surveyStations.map(({ md }): CheckpointDepth => ({ kind: "surveyStation", md })),
    ...stringIntervals.map(({ bottomMd }): CheckpointDepth => ({ kind: "crossover", md: bottomMd })),
  ];
  if (!isSameDepth(well.mdBit, well.tvdBit)) depths.push({ kind: "shoe", md: well.shoeMd });
  return depths
    .sort((first, second) => first.md - second.md)
    .filter(({ md }, index) => isDeeper(md, depths[index - 1]?.md ?? 0) && isDeeper(well.mdBit, md));
}

/** Returns the fraction of the string's volume above a depth, as a function of MD. */
function createFractionCurve({ stringIntervals, stringVolume }: WellVolumes): Curve {
  const curve: CurvePoint[] = [{ x: 0, y: 0 }];
  let cumulativeVolume = 0;
  for (const { bottomMd, volume } of stringIntervals) {
    cumulativeVolume += volume;
    curve.push({ x: bottomMd, y: cumulativeVolume / stringVolume });
  }
  return curve;
}

/**
 * Returns the drill pipe pressure with the kill mud front at each crossover and survey point:
 * scrPressure + (fcp - scrPressure) * md / mdBit + sidpp * (1 - tvd / tvdBit). Between them it is linear in strokes.
 */
export function listScheduleCheckpoints(
  well: WellModel,
  volumes: WellVolumes,
  { sidpp, scrPressure, icp, fcp }: CirculatingPressures,
): ScheduleCheckpoint[] {
  const tvdCurve = createTvdCurve(well);
  const fractionCurve = createFractionCurve(volumes);
  return listCheckpointDepths(well, volumes).map(({ kind, md }) => {
    const tvd = interpolateCurve(tvdCurve, md);
    const fraction = interpolateCurve(fractionCurve, md);
    const pressure = scrPressure + ((fcp - scrPressure) * md) / well.mdBit + sidpp * (1 - tvd / well.tvdBit);
    return { kind, md, tvd, fraction, pressure, straightLinePressure: icp + (fcp - icp) * fraction };
  });
}

function findLargestMagnitude(values: readonly number[]): number {
  return values.reduce((largest, value) => (Math.abs(value) > Math.abs(largest) ? value : largest), 0);
}

/** Returns the correction if the straight line is significantly wrong in this well. */
export function assessScheduleCorrection(
  well: WellModel,
  checkpoints: readonly ScheduleCheckpoint[],
  { sidpp, icp, fcp }: CirculatingPressures,
): ScheduleCorrection | undefined {
  const threshold = SIGNIFICANT_PRESSURE_DIFFERENCE[well.unitSystem];
  const largestDifference = findLargestMagnitude(
    checkpoints.map((point) => point.straightLinePressure - point.pressure),
  );
  if (Math.abs(largestDifference) <= threshold) return undefined;

  // The difference is the sum of two terms: TVD not proportional to MD, and volume not proportional to MD.
  const angleEffect = Math.abs(
    findLargestMagnitude(checkpoints.map(({ md, tvd }) => sidpp * (tvd / well.tvdBit - md / well.mdBit))),
  );
  const taperEffect = Math.abs(
    findLargestMagnitude(checkpoints.map(({ md, fraction }) => (icp - fcp) * (md / well.mdBit - fraction))),
  );
  const dominantCause = angleEffect > taperEffect ? "holeAngle" : "taperedString";
  const cause = Math.min(angleEffect, taperEffect) > threshold ? "holeAngleAndTaperedString" : dominantCause;
  return { cause, largestDifference, checkpoints };
}
