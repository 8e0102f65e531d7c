import type { Quantity } from "../units";

/** The physical range of a field, inclusive and in field units. It is wide enough to refuse only a wrong unit. */
export interface InputRange {
  readonly quantity: Quantity;
  readonly minimum: number;
  readonly maximum: number;
}

/** Ranges that several features share. A range that one module needs is defined in that module. */
export const INPUT_RANGES = {
  /** A depth or a length that cannot be 0. */
  length: { quantity: "length", minimum: 0.1, maximum: 60_000 },
  /** A depth that can be the rig floor. */
  depth: { quantity: "length", minimum: 0, maximum: 60_000 },
  waterDepth: { quantity: "length", minimum: 1, maximum: 20_000 },
  airGap: { quantity: "length", minimum: 0, maximum: 500 },
  pipeDiameter: { quantity: "diameter", minimum: 0.5, maximum: 36 },
  holeDiameter: { quantity: "diameter", minimum: 1.5, maximum: 60 },
  chokeLineDiameter: { quantity: "diameter", minimum: 1, maximum: 12 },
  mudWeight: { quantity: "density", minimum: 4, maximum: 30 },
  pressure: { quantity: "pressure", minimum: 0, maximum: 30_000 },
  /** A circulating or test pressure, which cannot be 0. */
  pumpPressure: { quantity: "pressure", minimum: 1, maximum: 15_000 },
  pitGain: { quantity: "volume", minimum: 0, maximum: 2000 },
  surfaceLineVolume: { quantity: "volume", minimum: 0, maximum: 500 },
  volume: { quantity: "volume", minimum: 0, maximum: 50_000 },
  pumpOutput: { quantity: "pumpOutput", minimum: 0.002, maximum: 1 },
  pumpRate: { quantity: "pumpRate", minimum: 1, maximum: 200 },
  strokes: { quantity: "strokes", minimum: 0, maximum: 999_999 },
} as const satisfies Record<string, InputRange>;
