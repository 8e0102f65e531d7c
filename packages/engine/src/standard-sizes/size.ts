import { INPUT_RANGES, type InputRange } from "../input";
import { convertQuantity, divideUnits, UNITS, type UnitSystem } from "../units";

export const SIZE_KINDS = ["casing", "drillPipe", "hwdp", "collar", "tubing", "bit"] as const;
export type SizeKind = (typeof SIZE_KINDS)[number];

export interface Diameters {
  readonly outerDiameter?: number;
  /** For a bit, the diameter of the hole that it drills. */
  readonly innerDiameter: number;
}

/** A standard size, or a capacity that the user saved. */
export interface Size extends Diameters {
  /** The system of the diameters. */
  readonly unitSystem: UnitSystem;
  readonly kind?: SizeKind;
  /** In lb/ft. */
  readonly nominalWeight?: number;
  readonly label?: string;
}

/** A saved capacity can be a pipe or a hole. */
export const SIZE_DIAMETER_RANGE: InputRange = {
  ...INPUT_RANGES.pipeDiameter,
  maximum: INPUT_RANGES.holeDiameter.maximum,
};

export const NOMINAL_WEIGHT_UNITS = {
  field: divideUnits(UNITS.pound, UNITS.foot, 2),
  metric: divideUnits(UNITS.kilogram, UNITS.metre, 1),
} as const;

/** Fewer digits than a double holds, which removes conversion error: 8.5 in is exactly 215.9 mm. */
const DIAMETER_SIGNIFICANT_DIGITS = 15;

/** Returns the diameter by which crews name the size: a pipe's OD, or a bit's diameter. */
export function getNominalDiameter({ outerDiameter, innerDiameter }: Diameters): number {
  return outerDiameter ?? innerDiameter;
}

/** Returns the size's diameters in `unitSystem` units, equal to those that a user would type. */
export function convertDiameters(size: Size, unitSystem: UnitSystem): Diameters {
  function convertDiameter(diameter: number): number {
    const convertedDiameter = convertQuantity(diameter, "diameter", size.unitSystem, unitSystem);
    return Number(convertedDiameter.toPrecision(DIAMETER_SIGNIFICANT_DIGITS));
  }

  return {
    outerDiameter: size.outerDiameter === undefined ? undefined : convertDiameter(size.outerDiameter),
    innerDiameter: convertDiameter(size.innerDiameter),
  };
}
