import { parseDecimalInput, type DecimalInputError } from "../input";
import type { Result } from "../result";
import { convertUnit, SYSTEM_UNITS } from "../units";
import type { ConverterUnit } from "./converter-units";

const MAXIMUM_VALUE = 1_000_000_000;
const SMALLEST_GROUPED_VALUE = 1000;
const SIGNIFICANT_DIGITS = { minimum: 4, maximum: 6 } as const;
/** The limit of `Number.prototype.toFixed`. */
const MAXIMUM_DECIMALS = 100;

/**
 * Parses a value in `unit`. The unit's usual range settles a mark before three digits, so that "8.681" is accepted
 * in inches and "10,000" is refused in feet. Any other value is also accepted beyond that range.
 */
export function parseConverterInput(text: string, unit: ConverterUnit): Result<number, DecimalInputError> {
  const { quantity, maximum } = unit.usualRange;
  const usualMaximum = convertUnit(maximum, SYSTEM_UNITS.field[quantity], unit);
  const result = parseDecimalInput(text, {
    minimum: 0,
    maximum: usualMaximum,
    isGroupingCommon: usualMaximum >= SMALLEST_GROUPED_VALUE,
  });
  const isBeyondUsualRange = !result.ok && result.errors.some(({ code }) => code === "outOfRange");
  return isBeyondUsualRange ? parseDecimalInput(text, { minimum: 0, maximum: MAXIMUM_VALUE }) : result;
}

function getDecimalCount(value: number, significantDigits: number): number {
  const exponent = Number(value.toExponential(SIGNIFICANT_DIGITS.maximum - 1).split("e")[1]);
  return Math.min(Math.max(significantDigits - 1 - exponent, 0), MAXIMUM_DECIMALS);
}

/**
 * Returns six significant figures, or as few as four where the rest are trailing zeros. The digits before the
 * decimal mark are never rounded away, and there is no exponent.
 */
export function formatConvertedValue(value: number): string {
  if (value === 0) return "0";
  const roundedValue = Number(value.toFixed(getDecimalCount(value, SIGNIFICANT_DIGITS.maximum)));
  let decimalCount = getDecimalCount(value, SIGNIFICANT_DIGITS.minimum);
  while (Number(value.toFixed(decimalCount)) !== roundedValue) decimalCount += 1;
  return value.toFixed(decimalCount);
}
