import type { InputRange } from "../input";
import { createFailure, createSuccess, type Result } from "../result";
import type { UnitSystem } from "../units";

export const PUMP_TYPES = ["triplex", "duplex", "direct"] as const;
/** `direct` is a pump whose output per stroke is entered, and is final: no efficiency applies to it. */
export type PumpType = (typeof PUMP_TYPES)[number];

export const PUMP_RANGES = {
  linerDiameter: { quantity: "diameter", minimum: 1, maximum: 12 },
  strokeLength: { quantity: "diameter", minimum: 2, maximum: 36 },
  rodDiameter: { quantity: "diameter", minimum: 0.5, maximum: 8 },
  efficiencyPct: { quantity: "percent", minimum: 50, maximum: 100 },
} as const satisfies Record<string, InputRange>;

interface PumpOutputInput {
  readonly pumpType: Exclude<PumpType, "direct">;
  readonly linerDiameter: number;
  /** In the diameter unit: in or mm. */
  readonly strokeLength: number;
  /** Read only for a duplex pump. */
  readonly rodDiameter?: number;
  readonly efficiencyPct: number;
  readonly unitSystem: UnitSystem;
}

interface PumpError {
  readonly code: "rodLargerThanLiner";
  readonly linerDiameter: number;
}

/** Volume of a cylinder in m³ per mm² of squared diameter and mm of length. */
const METRIC_CYLINDER_FACTOR = Math.PI / 4 / 1000 ** 3;

const OUTPUT_FACTORS = {
  field: { triplex: 0.000243, duplex: 0.000162 },
  metric: { triplex: 3 * METRIC_CYLINDER_FACTOR, duplex: 2 * METRIC_CYLINDER_FACTOR },
} as const;

/**
 * Returns the output per stroke in bbl or m³: factor * liner² * stroke * efficiency for a triplex pump. A duplex
 * pump is double acting, so 2 * liner² - rod² replaces liner².
 */
export function calculatePumpOutput(input: PumpOutputInput): Result<number, PumpError> {
  const { pumpType, linerDiameter, strokeLength, rodDiameter = 0, efficiencyPct, unitSystem } = input;
  if (pumpType === "duplex" && rodDiameter >= linerDiameter)
    return createFailure({ code: "rodLargerThanLiner", linerDiameter });

  const squaredDiameter = pumpType === "triplex" ? linerDiameter ** 2 : 2 * linerDiameter ** 2 - rodDiameter ** 2;
  return createSuccess((OUTPUT_FACTORS[unitSystem][pumpType] * squaredDiameter * strokeLength * efficiencyPct) / 100);
}
