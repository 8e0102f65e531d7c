export interface Unit {
  readonly symbol: string;
  /** The size of one unit in coherent SI units. */
  readonly siFactor: number;
  /** The least number of decimal places in a calculated value. */
  readonly decimals: number;
  /** Whether the decimal places setting can raise `decimals`. */
  readonly usesDecimalsSetting?: boolean;
}

// Exact definitions, in SI units.
const INCH = 0.0254;
const FOOT = 12 * INCH;
const POUND = 0.45359237;
const STANDARD_GRAVITY = 9.80665;
const POUND_FORCE = POUND * STANDARD_GRAVITY;
const US_GALLON = 231 * INCH ** 3;
const MINUTE = 60;

export const UNITS = {
  foot: { symbol: "ft", siFactor: FOOT, decimals: 0 },
  metre: { symbol: "m", siFactor: 1, decimals: 1 },
  inch: { symbol: "in", siFactor: INCH, decimals: 3 },
  millimetre: { symbol: "mm", siFactor: 0.001, decimals: 1 },
  thirtySecondInch: { symbol: "/32", siFactor: INCH / 32, decimals: 0 },
  squareInch: { symbol: "in²", siFactor: INCH ** 2, decimals: 3 },
  squareMillimetre: { symbol: "mm²", siFactor: 1e-6, decimals: 0 },
  barrel: { symbol: "bbl", siFactor: 42 * US_GALLON, decimals: 1, usesDecimalsSetting: true },
  gallon: { symbol: "gal", siFactor: US_GALLON, decimals: 1, usesDecimalsSetting: true },
  cubicMetre: { symbol: "m³", siFactor: 1, decimals: 1, usesDecimalsSetting: true },
  litre: { symbol: "L", siFactor: 0.001, decimals: 1, usesDecimalsSetting: true },
  poundPerGallon: { symbol: "ppg", siFactor: POUND / US_GALLON, decimals: 1, usesDecimalsSetting: true },
  kilogramPerCubicMetre: { symbol: "kg/m³", siFactor: 1, decimals: 0 },
  specificGravity: { symbol: "sg", siFactor: 1000, decimals: 2 },
  psi: { symbol: "psi", siFactor: POUND_FORCE / INCH ** 2, decimals: 0 },
  kilopascal: { symbol: "kPa", siFactor: 1000, decimals: 0 },
  bar: { symbol: "bar", siFactor: 100_000, decimals: 1 },
  pascal: { symbol: "Pa", siFactor: 1, decimals: 1 },
  poundPerHundredSquareFeet: { symbol: "lb/100ft²", siFactor: POUND_FORCE / (100 * FOOT ** 2), decimals: 0 },
  centipoise: { symbol: "cP", siFactor: 0.001, decimals: 0 },
  gallonPerMinute: { symbol: "gpm", siFactor: US_GALLON / MINUTE, decimals: 0 },
  cubicMetrePerMinute: { symbol: "m³/min", siFactor: 1 / MINUTE, decimals: 3 },
  litrePerMinute: { symbol: "L/min", siFactor: 0.001 / MINUTE, decimals: 0 },
  pound: { symbol: "lb", siFactor: POUND, decimals: 0 },
  kilogram: { symbol: "kg", siFactor: 1, decimals: 0 },
  poundForce: { symbol: "lbf", siFactor: POUND_FORCE, decimals: 0 },
  newton: { symbol: "N", siFactor: 1, decimals: 0 },
  horsepower: { symbol: "hp", siFactor: 550 * FOOT * POUND_FORCE, decimals: 0 },
  kilowatt: { symbol: "kW", siFactor: 1000, decimals: 0 },
  second: { symbol: "s", siFactor: 1, decimals: 0 },
  minute: { symbol: "min", siFactor: MINUTE, decimals: 1, usesDecimalsSetting: true },
  hour: { symbol: "h", siFactor: 60 * MINUTE, decimals: 1 },
  stroke: { symbol: "stk", siFactor: 1, decimals: 0 },
  strokePerMinute: { symbol: "SPM", siFactor: 1 / MINUTE, decimals: 0 },
  percent: { symbol: "%", siFactor: 0.01, decimals: 0 },
  count: { symbol: "", siFactor: 1, decimals: 0 },
  ratio: { symbol: "", siFactor: 1, decimals: 3 },
} as const satisfies Record<string, Unit>;

/** Returns the unit `numerator` per `denominator`, such as bbl/ft. */
export function divideUnits(numerator: Unit, denominator: Unit, decimals: number): Unit {
  return {
    symbol: `${numerator.symbol}/${denominator.symbol}`,
    siFactor: numerator.siFactor / denominator.siFactor,
    decimals,
  };
}

/** Converts between two units of one dimension. Between equal units, `value` is returned without rounding error. */
export function convertUnit(value: number, sourceUnit: Unit, targetUnit: Unit): number {
  return sourceUnit.siFactor === targetUnit.siFactor ? value : (value * sourceUnit.siFactor) / targetUnit.siFactor;
}
