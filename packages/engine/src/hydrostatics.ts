import { SYSTEM_CONSTANTS, type UnitSystem } from "./units";

interface GradientInput {
  readonly density: number;
  readonly unitSystem: UnitSystem;
}

interface HydrostaticPressureInput extends GradientInput {
  readonly tvd: number;
}

interface EquivalentDensityInput {
  readonly pressure: number;
  readonly tvd: number;
  readonly unitSystem: UnitSystem;
}

/** Returns a fluid's pressure gradient in psi/ft or kPa/m: density * hydrostaticFactor. */
export function calculateGradient({ density, unitSystem }: GradientInput): number {
  return density * SYSTEM_CONSTANTS[unitSystem].hydrostaticFactor;
}

/** Returns the pressure under a fluid column: density * hydrostaticFactor * tvd. Values are in `unitSystem` units. */
export function calculateHydrostaticPressure({ density, tvd, unitSystem }: HydrostaticPressureInput): number {
  return calculateGradient({ density, unitSystem }) * tvd;
}

/** Returns the density whose column exerts `pressure`: pressure / (hydrostaticFactor * tvd), in `unitSystem` units. */
export function calculateEquivalentDensity({ pressure, tvd, unitSystem }: EquivalentDensityInput): number {
  return pressure / (SYSTEM_CONSTANTS[unitSystem].hydrostaticFactor * tvd);
}
