import { calculateEquivalentDensity, calculateHydrostaticPressure } from "../hydrostatics";
import type { WellModel } from "../well-model";

/** The pressure in the annulus at one depth. */
export interface DownholePressure {
  readonly tvd: number;
  readonly hydrostaticPressure: number;
  /** Friction from this depth to the surface. */
  readonly annularLoss?: number;
  /** The equivalent circulating density. */
  readonly ecd?: number;
}

interface DownholePressureInput extends Pick<WellModel, "mudWeight" | "unitSystem"> {
  readonly tvd: number;
  readonly annularLoss?: number;
}

/** `ecd` is mudWeight + annularLoss / (hydrostaticFactor * tvd). Values are in `unitSystem` units. */
export function calculateDownholePressure(input: DownholePressureInput): DownholePressure {
  const { mudWeight, unitSystem, tvd, annularLoss } = input;
  const hydrostaticPressure = calculateHydrostaticPressure({ density: mudWeight, tvd, unitSystem });
  if (annularLoss === undefined) return { tvd, hydrostaticPressure };

  const ecd = mudWeight + calculateEquivalentDensity({ pressure: annularLoss, tvd, unitSystem });
  return { tvd, hydrostaticPressure, annularLoss, ecd };
}

export interface LeakOffComparison {
  /** Where ECD is higher. */
  readonly location: "shoe" | "bit";
  readonly lotEmw: number;
  /** `lotEmw` less that ECD. */
  readonly margin: number;
  /** The fraction of the range from the mud weight to `lotEmw` that friction takes, at most 1. */
  readonly usedFraction: number;
}

/** Compares the higher of the two ECDs with the leak-off density. Returns undefined if one of them is unknown. */
export function compareWithLeakOff(
  { ecd: shoeEcd }: DownholePressure,
  { ecd: bitEcd }: DownholePressure,
  mudWeight: number,
  lotEmw: number | undefined,
): LeakOffComparison | undefined {
  if (shoeEcd === undefined || bitEcd === undefined || lotEmw === undefined) return undefined;
  const ecd = Math.max(shoeEcd, bitEcd);
  return {
    location: bitEcd > shoeEcd ? "bit" : "shoe",
    lotEmw,
    margin: lotEmw - ecd,
    usedFraction: ecd >= lotEmw ? 1 : (ecd - mudWeight) / (lotEmw - mudWeight),
  };
}
