import { interpolateCurve, type Curve } from "../curve";

export interface ScheduleRow {
  /** The part of the string's volume that holds kill mud, 0 to 1. */
  readonly fraction: number;
  /** Undefined without geometry or a pump. */
  readonly strokes?: number;
  readonly pressure: number;
}

const SCHEDULE_STEP_COUNT = 10;

/** The fractions of the standard schedule: 10 equal steps from surface to bit. */
export const SCHEDULE_FRACTIONS: readonly number[] = Array.from(
  { length: SCHEDULE_STEP_COUNT + 1 },
  (_, index) => index / SCHEDULE_STEP_COUNT,
);

/** Returns the fractions of a schedule with a row every `strokeInterval` strokes, and a last row at the bit. */
export function listIntervalFractions(strokesToBit: number, strokeInterval: number): number[] {
  const rowCount = Math.ceil(Math.round(strokesToBit) / strokeInterval);
  return [...Array.from({ length: rowCount }, (_, index) => (index * strokeInterval) / strokesToBit), 1];
}

/** Returns drill pipe pressure as a linear function of the fraction pumped. */
export function createStraightLineCurve(icp: number, fcp: number): Curve {
  return [
    { x: 0, y: icp },
    { x: 1, y: fcp },
  ];
}

export function createScheduleRows(
  pressureCurve: Curve,
  strokesToBit: number | undefined,
  fractions: readonly number[] = SCHEDULE_FRACTIONS,
): ScheduleRow[] {
  return fractions.map((fraction) => ({
    fraction,
    strokes: strokesToBit === undefined ? undefined : strokesToBit * fraction,
    pressure: interpolateCurve(pressureCurve, fraction),
  }));
}
