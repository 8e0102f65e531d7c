export interface CurvePoint {
  readonly x: number;
  readonly y: number;
}

/** A piecewise linear function, as points in ascending order of `x`. */
export type Curve = readonly CurvePoint[];

/** Returns the curve's `y` at `x`. Outside the curve it is the `y` of the nearer end. */
export function interpolateCurve(curve: Curve, x: number): number {
  // Binary search for the first point at or after x.
  let lowIndex = 0;
  let highIndex = curve.length - 1;
  while (lowIndex < highIndex) {
    const middleIndex = Math.floor((lowIndex + highIndex) / 2);
    const middlePoint = curve[middleIndex];
    if (middlePoint && middlePoint.x < x) lowIndex = middleIndex + 1;
    else highIndex = middleIndex;
  }

  const start = curve[lowIndex - 1];
  const end = curve[lowIndex];
  if (!end) throw new Error("curve must have at least 1 point, received 0");
  if (!start || x >= end.x) return end.y;
  return start.y + ((end.y - start.y) * (x - start.x)) / (end.x - start.x);
}

/** Returns the inverse function of a curve whose `y` never decreases. */
export function invertCurve(curve: Curve): Curve {
  return curve.map(({ x, y }) => ({ x: y, y: x }));
}
