import { INPUT_RANGES, type InputRange } from "../input";

export const CALCULATOR_RANGES = {
  /** From calcium carbonate to hematite. */
  bariteDensity: { quantity: "density", minimum: 20, maximum: 45 },
  /** Includes gas. */
  fluidDensity: { ...INPUT_RANGES.mudWeight, minimum: 0.1 },
  kickIntensity: { quantity: "density", minimum: 0, maximum: 10 },
  gradient: { quantity: "gradient", minimum: 0, maximum: 1.6 },
  controlFluidGradient: { quantity: "gradient", minimum: 0.3, maximum: 0.6 },
  capacity: { quantity: "capacity", minimum: 0.0001, maximum: 3.5 },
  /** 0 is a hole without pipe. */
  optionalPipeDiameter: { ...INPUT_RANGES.pipeDiameter, minimum: 0 },
  pressureStep: { quantity: "pressure", minimum: 5, maximum: 1000 },
  safetyMargin: { quantity: "pressure", minimum: 0, maximum: 1000 },
  equipmentRating: { ...INPUT_RANGES.pressure, minimum: 100 },
  downholePressure: { quantity: "pressure", minimum: 0, maximum: 50_000 },
  elapsedMinutes: { quantity: "minutes", minimum: 1, maximum: 10_000 },
  standLength: { quantity: "length", minimum: 10, maximum: 200 },
  standCount: { quantity: "count", minimum: 1, maximum: 500 },
  dryLength: { quantity: "length", minimum: 1, maximum: 3000 },
  slugVolume: { quantity: "volume", minimum: 0.1, maximum: 500 },
  bottleVolume: { quantity: "bottleVolume", minimum: 0.5, maximum: 500 },
  bottleCount: { quantity: "count", minimum: 1, maximum: 500 },
} as const satisfies Record<string, InputRange>;

/** Customary starting values. The metric ones are the nearest round figures, not exact conversions. */
export const CALCULATOR_DEFAULTS = {
  field: { safetyMargin: 100, pressureStep: 100, influxGradient: 0.1, controlFluidGradient: 0.445 },
  metric: { safetyMargin: 700, pressureStep: 700, influxGradient: 2.26, controlFluidGradient: 10.07 },
} as const;
