import { calculateEquivalentDensity, calculateHydrostaticPressure } from "../hydrostatics";
import type { UnitSystem } from "../units";

interface GradientDensityInput {
  readonly unitSystem: UnitSystem;
  readonly gradient: number;
}

interface FitPressureInput {
  readonly unitSystem: UnitSystem;
  readonly targetEmw: number;
  readonly testMudWeight: number;
  readonly shoeTvd: number;
}

interface PumpRateChangeInput {
  /** Measured at `spm`. */
  readonly pressure: number;
  readonly spm: number;
  readonly newSpm: number;
}

/** Returns the density of a fluid with `gradient`: gradient / hydrostaticFactor, in `unitSystem` units. */
export function calculateGradientDensity({ gradient, unitSystem }: GradientDensityInput): number {
  return calculateEquivalentDensity({ pressure: gradient, tvd: 1, unitSystem });
}

/** Returns the surface pressure that tests the shoe: (targetEmw - testMudWeight) * hydrostaticFactor * shoeTvd. */
export function calculateFitPressure({ targetEmw, testMudWeight, shoeTvd, unitSystem }: FitPressureInput): number {
  return calculateHydrostaticPressure({ density: targetEmw - testMudWeight, tvd: shoeTvd, unitSystem });
}

/** Returns the circulating pressure at `newSpm`: pressure * (newSpm / spm)². */
export function calculatePumpPressureAtRate({ pressure, spm, newSpm }: PumpRateChangeInput): number {
  return pressure * (newSpm / spm) ** 2;
}
