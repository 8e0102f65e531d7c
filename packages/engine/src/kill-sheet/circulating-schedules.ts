import type { Curve } from "../curve";
import type { WellVolumes } from "../geometry";
import type { WellModel } from "../well-model";
import { assessScheduleCorrection, listScheduleCheckpoints, type ScheduleCorrection } from "./corrected-schedule";
import { calculateIcp, calculateKillMudFriction } from "./pressures";
import { createScheduleRows, createStraightLineCurve, type ScheduleRow } from "./schedule";

interface CirculatingSchedulesInput {
  readonly sidpp: number;
  readonly scrPressure?: number;
  readonly kmw: number;
  readonly strokesToBit?: number;
  readonly wellVolumes?: WellVolumes;
}

/** The drill pipe pressures of a Wait and Weight kill. */
export interface CirculatingSchedules {
  readonly icp?: number;
  readonly fcp?: number;
  /** The straight line from ICP to FCP, in 11 rows. */
  readonly schedule?: readonly ScheduleRow[];
  /** The same rows, corrected for hole angle and pipe sizes. */
  readonly correctedSchedule?: readonly ScheduleRow[];
  /** Defined where the corrected schedule leads. */
  readonly scheduleCorrection?: ScheduleCorrection;
  /** The leading schedule's pressure as a function of the fraction of strokes to bit. */
  readonly leadingPressureCurve?: Curve;
}

export function calculateCirculatingSchedules(
  well: WellModel,
  { sidpp, scrPressure, kmw, strokesToBit, wellVolumes }: CirculatingSchedulesInput,
): CirculatingSchedules {
  if (scrPressure === undefined) return {};
  const icp = calculateIcp({ scrPressure, sidpp });
  const fcp = calculateKillMudFriction({ friction: scrPressure, mudWeight: well.mudWeight, kmw });
  const straightLineCurve = createStraightLineCurve(icp, fcp);
  const schedule = createScheduleRows(straightLineCurve, strokesToBit);
  if (!wellVolumes) return { icp, fcp, schedule, leadingPressureCurve: straightLineCurve };

  const pressures = { sidpp, scrPressure, icp, fcp };
  const checkpoints = listScheduleCheckpoints(well, wellVolumes, pressures);
  const scheduleCorrection = assessScheduleCorrection(well, checkpoints, pressures);
  const correctedCurve = [
    { x: 0, y: icp },
    ...checkpoints.map(({ fraction, pressure }) => ({ x: fraction, y: pressure })),
    { x: 1, y: fcp },
  ];
  return {
    icp,
    fcp,
    schedule,
    scheduleCorrection,
    correctedSchedule: createScheduleRows(correctedCurve, strokesToBit),
    leadingPressureCurve: scheduleCorrection ? correctedCurve : straightLineCurve,
  };
}
