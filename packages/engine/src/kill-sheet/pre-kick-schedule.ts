import { interpolateCurve } from "../curve";
import type { UnitSystem } from "../units";
import type { WellModel } from "../well-model";
import { calculateKillSheet } from "./calculate-kill-sheet";
import type { PreKickInput } from "./kill-sheet-input";
import { SCHEDULE_FRACTIONS } from "./schedule";

/** A row's corrected pressure is scrPressure + (fcp - scrPressure) * frictionFactor + sidpp * sidppFactor. */
interface ScheduleRowFactors {
  readonly frictionFactor: number;
  readonly sidppFactor: number;
}

export interface PreKickCorrection {
  readonly referenceSidpp: number;
  /** Straight line less corrected pressure with `referenceSidpp`, where they differ most. */
  readonly largestDifference: number;
  /** One for each of `SCHEDULE_FRACTIONS`. They depend only on the geometry. */
  readonly rowFactors: readonly ScheduleRowFactors[];
}

/** The large kick with which the straight line is assessed before SIDPP is known, in psi or kPa. */
const REFERENCE_SIDPP: Readonly<Record<UnitSystem, number>> = { field: 1000, metric: 7000 };
/** Stands in while the well has no slow rate. */
const REFERENCE_SCR_PRESSURE: Readonly<Record<UnitSystem, number>> = { field: 600, metric: 4000 };

/** Returns undefined where the straight line would lead even after a large kick, and without a complete geometry. */
export function calculatePreKickCorrection(
  well: WellModel,
  { scrPressure = REFERENCE_SCR_PRESSURE[well.unitSystem] }: PreKickInput,
): PreKickCorrection | undefined {
  const referenceSidpp = REFERENCE_SIDPP[well.unitSystem];
  const result = calculateKillSheet(well, { sidpp: referenceSidpp, scrPressure });
  if (!result.ok || !result.value.scheduleCorrection) return undefined;

  const { checkpoints, largestDifference } = result.value.scheduleCorrection;
  const points = [{ fraction: 0, md: 0, tvd: 0 }, ...checkpoints, { fraction: 1, md: well.mdBit, tvd: well.tvdBit }];
  const mdCurve = points.map(({ fraction, md }) => ({ x: fraction, y: md }));
  const tvdCurve = points.map(({ fraction, tvd }) => ({ x: fraction, y: tvd }));
  const rowFactors = SCHEDULE_FRACTIONS.map((fraction) => ({
    frictionFactor: interpolateCurve(mdCurve, fraction) / well.mdBit,
    sidppFactor: 1 - interpolateCurve(tvdCurve, fraction) / well.tvdBit,
  }));
  return { referenceSidpp, largestDifference, rowFactors };
}
