export type RoundingDirection = "nearest" | "up" | "down";

/** The fraction of a step that is attributed to floating-point error, so that an exact multiple stays. */
const STEP_TOLERANCE = 1e-9;

/** The number of significant decimal digits that a double always represents exactly. */
const DOUBLE_PRECISION_DIGITS = 15;

/** The relative error of a value that was converted and stored with `DOUBLE_PRECISION_DIGITS` digits. */
export const RELATIVE_FLOATING_POINT_ERROR = 1e-14;

function roundStepCount(stepCount: number, direction: RoundingDirection): number {
  const tolerance = Math.max(STEP_TOLERANCE, Math.abs(stepCount) * RELATIVE_FLOATING_POINT_ERROR);
  switch (direction) {
    case "up":
      return Math.ceil(stepCount - tolerance);
    case "down":
      return Math.floor(stepCount + tolerance);
    case "nearest":
      return Math.round(stepCount + tolerance);
  }
}

/** Rounds `value` to a multiple of `step`. The result equals its decimal literal (10.1) and is never -0. */
export function roundToStep(value: number, step: number, direction: RoundingDirection): number {
  return Number((roundStepCount(value / step, direction) * step).toPrecision(DOUBLE_PRECISION_DIGITS));
}
