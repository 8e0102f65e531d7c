import { calculateGradient } from "../hydrostatics";
import { convertUnit, UNITS, type UnitSystem } from "../units";

interface MigrationHeightInput {
  readonly unitSystem: UnitSystem;
  readonly initialPressure: number;
  readonly finalPressure: number;
  readonly mudWeight: number;
}

interface MigrationRateInput {
  readonly migrationHeight: number;
  readonly elapsedMinutes: number;
}

/** Returns the vertical rise of gas in a shut-in well, in ft or m: pressure rise / (hydrostaticFactor * mudWeight). */
export function calculateMigrationHeight(input: MigrationHeightInput): number {
  const { initialPressure, finalPressure, mudWeight, unitSystem } = input;
  return (finalPressure - initialPressure) / calculateGradient({ density: mudWeight, unitSystem });
}

/** Returns the rise per hour, in ft/h or m/h. */
export function calculateMigrationRate({ migrationHeight, elapsedMinutes }: MigrationRateInput): number {
  return migrationHeight / convertUnit(elapsedMinutes, UNITS.minute, UNITS.hour);
}
