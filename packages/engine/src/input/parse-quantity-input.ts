import { createSuccess, type Result } from "../result";
import {
  convertUnit,
  roundToStep,
  SYSTEM_UNITS,
  type QuantityUnits,
  type RoundingDirection,
  type UnitSystem,
} from "../units";
import type { InputRange } from "./input-ranges";
import { parseDecimalInput, type DecimalInputError } from "./parse-decimal-input";

interface QuantityInputOptions {
  readonly range: InputRange;
  /** The units in which the text is typed. */
  readonly displayUnits: QuantityUnits;
  /** The system of the returned value. */
  readonly unitSystem: UnitSystem;
}

const LIMIT_SIGNIFICANT_DIGITS = 3;
/** Fewer digits than a double holds, which removes conversion error: 1.52 sg is exactly 1520 kg/m³. */
const VALUE_SIGNIFICANT_DIGITS = 15;

/** Shortens a converted limit, so that the range named in a message is the range that is checked. */
function roundLimit(limit: number, direction: RoundingDirection): number {
  if (limit === 0) return 0;
  const step = 10 ** (Math.floor(Math.log10(Math.abs(limit))) + 1 - LIMIT_SIGNIFICANT_DIGITS);
  return roundToStep(limit, step, direction);
}

/** Parses text in the display unit to a value in `unitSystem` units. An error's values are in the display unit. */
export function parseQuantityInput(
  text: string,
  { range, displayUnits, unitSystem }: QuantityInputOptions,
): Result<number, DecimalInputError> {
  const { quantity } = range;
  const displayUnit = displayUnits[quantity];
  const result = parseDecimalInput(text, {
    minimum: roundLimit(convertUnit(range.minimum, SYSTEM_UNITS.field[quantity], displayUnit), "down"),
    maximum: roundLimit(convertUnit(range.maximum, SYSTEM_UNITS.field[quantity], displayUnit), "up"),
    isGroupingCommon: quantity === "length" || quantity === "pressure",
  });
  if (!result.ok) return result;

  const value = convertUnit(result.value, displayUnit, SYSTEM_UNITS[unitSystem][quantity]);
  return createSuccess(Number(value.toPrecision(VALUE_SIGNIFICANT_DIGITS)));
}
