import { SYSTEM_UNITS, type Quantity, type QuantityUnits } from "./quantities";
import { RELATIVE_FLOATING_POINT_ERROR, roundToStep, type RoundingDirection } from "./rounding";
import type { UnitSystem } from "./unit-systems";
import { convertUnit, UNITS, type Unit } from "./units";

export interface DisplaySettings {
  readonly units: QuantityUnits;
  /** The decimal places setting, 1 to 4. */
  readonly decimals: number;
}

/**
 * - `nearest`: a calculated figure.
 * - `up`: a required minimum, such as a kill mud weight or a riser margin.
 * - `down`: a limit, such as MAASP.
 * - `entered`: a value that the user typed, which keeps its digits.
 */
export type DisplayRounding = RoundingDirection | "entered";

export interface FormattedQuantity {
  readonly value: string;
  readonly unit: string;
}

/** Formats the values of one unit system in the display units. The functions can be destructured. */
export interface QuantityFormatter {
  /** Returns the number and the unit separately: `{ value: "520", unit: "psi" }`. */
  readonly formatQuantity: (value: number, quantity: Quantity, rounding?: DisplayRounding) => FormattedQuantity;
  /** Returns the number and the unit as one string: "520 psi". */
  readonly formatText: (value: number, quantity: Quantity, rounding?: DisplayRounding) => string;
  readonly getUnitSymbol: (quantity: Quantity) => string;
  readonly convertToDisplay: (value: number, quantity: Quantity) => number;
}

/** A value counts as typed in the display unit if it terminates within this many places after the unit's own. */
const EXTRA_ENTERED_DECIMALS = { sameUnit: 4, converted: 2 } as const;
/** With more places, a calculated capacity or pump output would pass as a typed one. */
const MAXIMUM_ENTERED_DECIMALS = 7;
/** The error that a small difference of large depths can have. */
const ABSOLUTE_FLOATING_POINT_ERROR = 1e-10;
/** 0.1 ppg and 0.01 sg are too coarse for a converted density: 1260 kg/m³ is 10.52 ppg, and 12.2 ppg is 1.462 sg. */
const CONVERTED_DENSITY_DECIMALS = new Map<Unit, number>([
  [UNITS.poundPerGallon, 2],
  [UNITS.specificGravity, 3],
]);
/** Whole feet often convert to exactly three places (17880 ft is 5449.824 m), which were not typed. */
const WHOLE_FEET_MAXIMUM_DECIMALS = 2;

/** Returns the least number of decimal places that represents `value`, or undefined if it exceeds `maximum`. */
function findExactDecimals(value: number, maximum: number): number | undefined {
  const tolerance = Math.max(ABSOLUTE_FLOATING_POINT_ERROR, Math.abs(value) * RELATIVE_FLOATING_POINT_ERROR);
  for (let decimals = 0; decimals <= maximum; decimals += 1) {
    if (Math.abs(Number(value.toFixed(decimals)) - value) <= tolerance) return decimals;
  }
  return undefined;
}

function getResultDecimals(unit: Unit, decimalsSetting: number): number {
  return unit.usesDecimalsSetting ? Math.max(unit.decimals, decimalsSetting) : unit.decimals;
}

/** Quantities that crews write with trailing zeros: 10.0 ppg, 0.1000 bbl/stk. */
const ZERO_PADDED_QUANTITIES: readonly Quantity[] = ["density", "capacity", "pumpOutput"];

export function createQuantityFormatter(unitSystem: UnitSystem, display: DisplaySettings): QuantityFormatter {
  const recordUnits = SYSTEM_UNITS[unitSystem];

  function convertToDisplay(value: number, quantity: Quantity): number {
    return convertUnit(value, recordUnits[quantity], display.units[quantity]);
  }

  function selectDecimals(value: number, quantity: Quantity, rounding: DisplayRounding): number {
    const unit = display.units[quantity];
    const resultDecimals = getResultDecimals(unit, display.decimals);
    // The engine has already rounded a kill mud weight or a leak-off density, or left it as entered (10.25 ppg).
    const keepsDigits = rounding === "entered" || (quantity === "density" && rounding !== "nearest");
    if (!keepsDigits) return resultDecimals;

    const isConverted = unit.siFactor !== recordUnits[quantity].siFactor;
    const isWholeFeet = recordUnits[quantity] === UNITS.foot && Number.isInteger(value);
    const exactDecimals = findExactDecimals(
      convertToDisplay(value, quantity),
      Math.min(
        unit.decimals + EXTRA_ENTERED_DECIMALS[isConverted ? "converted" : "sameUnit"],
        isWholeFeet ? WHOLE_FEET_MAXIMUM_DECIMALS : MAXIMUM_ENTERED_DECIMALS,
      ),
    );
    if (exactDecimals === undefined) return Math.max(resultDecimals, CONVERTED_DENSITY_DECIMALS.get(unit) ?? 0);
    return ZERO_PADDED_QUANTITIES.includes(quantity) ? Math.max(exactDecimals, resultDecimals) : exactDecimals;
  }

  function formatQuantity(value: number, quantity: Quantity, rounding: DisplayRounding = "nearest"): FormattedQuantity {
    const displayValue = convertToDisplay(value, quantity);
    const decimals = selectDecimals(value, quantity, rounding);
    const roundedValue = roundToStep(displayValue, 10 ** -decimals, rounding === "entered" ? "nearest" : rounding);
    return { value: roundedValue.toFixed(decimals), unit: display.units[quantity].symbol };
  }

  return {
    formatQuantity,
    formatText: (value, quantity, rounding) => joinValueAndUnit(formatQuantity(value, quantity, rounding)),
    getUnitSymbol: (quantity) => display.units[quantity].symbol,
    convertToDisplay,
  };
}

export function joinValueAndUnit({ value, unit }: FormattedQuantity): string {
  return unit === "" ? value : `${value} ${unit}`;
}
