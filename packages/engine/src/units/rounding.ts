export type RoundingDirection = "nearest" | "up" | "down";

/** The fraction of a step that is attributed to floating-point error, so that an exact multiple stays. */
const STEP_TOLERANCE = 1e-9;

/** The number of significant decimal digits that a double always represents exactly. */
const DOUBLE_PRECISION_DIGITS = 15;

function roundStepCount(stepCount: number, direction: RoundingDirection): number {
  switch (direction) {
    case "up":
      return Math.ceil(stepCount - STEP_TOLERANCE);
    case "down":
      return Math.floor(stepCount + STEP_TOLERANCE);
    case "nearest":
      return Math.round(stepCount + STEP_TOLERANCE);
  }
}

/** Rounds `value` to a multiple of `step`. The result equals its decimal literal (10.1) and is never -0. */
export function roundToStep(value: number, step: number, direction: RoundingDirection): number {
  return Number((roundStepCount(value / step, direction) * step).toPrecision(DOUBLE_PRECISION_DIGITS));
}
