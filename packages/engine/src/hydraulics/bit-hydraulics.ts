import type { InputRange } from "../input";
import { convertQuantity, type UnitSystem } from "../units";
import { validatePositive, type InvalidValueError } from "../value-validation";
import type { FieldFlow } from "./field-flow";

export const NOZZLE_RANGES = {
  count: { quantity: "count", minimum: 1, maximum: 20 },
  size: { quantity: "nozzleSize", minimum: 5, maximum: 48 },
} as const satisfies Record<string, InputRange>;

/** The published constants of the bit formulas, for gpm, ppg and nozzle sizes in 32nds of an inch. */
export const BIT_CONSTANTS = {
  /** Divides a squared size to give in². */
  areaDivisor: 32 ** 2 / (Math.PI / 4),
  /** Includes a discharge coefficient of 0.95. */
  lossFactor: 156.5,
  velocityFactor: 417.2,
  powerDivisor: 1714,
  forceDivisor: 1930,
} as const;

/** The nozzles of one size, which is in 32nds of an inch in both unit systems. */
export interface NozzleGroup {
  readonly count: number;
  readonly size: number;
}

export type NozzleError = InvalidValueError | { readonly code: "fractionalNozzleCount"; readonly count: number };

export interface BitHydraulics {
  readonly pressureLoss: number;
  readonly jetVelocity: number;
  readonly power: number;
  readonly impactForce: number;
}

export function validateNozzleGroup({ count, size }: NozzleGroup): NozzleError[] {
  return Number.isInteger(count) ? validatePositive({ count, size }) : [{ code: "fractionalNozzleCount", count }];
}

function sumSquaredSizes(nozzles: readonly NozzleGroup[]): number {
  return nozzles.reduce((total, { count, size }) => total + count * size ** 2, 0);
}

/** Returns the total flow area in in² or mm². */
export function calculateFlowArea(nozzles: readonly NozzleGroup[], unitSystem: UnitSystem): number {
  return convertQuantity(sumSquaredSizes(nozzles) / BIT_CONSTANTS.areaDivisor, "area", "field", unitSystem);
}

/** Returns the bit's figures in `unitSystem` units (Lapeyrouse, 2nd ed., p. 171-172). */
export function calculateBitHydraulics(
  nozzles: readonly NozzleGroup[],
  { flowRate, mudWeight }: FieldFlow,
  unitSystem: UnitSystem,
): BitHydraulics {
  const { lossFactor, velocityFactor, powerDivisor, forceDivisor } = BIT_CONSTANTS;
  const squaredSizeSum = sumSquaredSizes(nozzles);
  const pressureLoss = (lossFactor * flowRate ** 2 * mudWeight) / squaredSizeSum ** 2;
  const jetVelocity = (velocityFactor * flowRate) / squaredSizeSum;
  return {
    pressureLoss: convertQuantity(pressureLoss, "pressure", "field", unitSystem),
    jetVelocity: convertQuantity(jetVelocity, "jetVelocity", "field", unitSystem),
    power: convertQuantity((pressureLoss * flowRate) / powerDivisor, "power", "field", unitSystem),
    impactForce: convertQuantity((mudWeight * jetVelocity * flowRate) / forceDivisor, "force", "field", unitSystem),
  };
}
