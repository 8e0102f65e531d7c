import { SYSTEM_CONSTANTS, type UnitSystem } from "./units";

interface CapacityInput {
  readonly diameter: number;
  readonly unitSystem: UnitSystem;
}

interface AnnularCapacityInput {
  readonly holeDiameter: number;
  readonly outerDiameter: number;
  readonly unitSystem: UnitSystem;
}

interface DisplacementInput {
  readonly outerDiameter: number;
  readonly innerDiameter: number;
  readonly unitSystem: UnitSystem;
}

/** Returns the volume per length of a bore in bbl/ft or m³/m: diameter² / capacityDivisor. */
export function calculateCapacity({ diameter, unitSystem }: CapacityInput): number {
  return (diameter * diameter) / SYSTEM_CONSTANTS[unitSystem].capacityDivisor;
}

/** Returns the volume per length around a pipe: (holeDiameter² - outerDiameter²) / capacityDivisor. */
export function calculateAnnularCapacity({ holeDiameter, outerDiameter, unitSystem }: AnnularCapacityInput): number {
  return (
    calculateCapacity({ diameter: holeDiameter, unitSystem }) -
    calculateCapacity({ diameter: outerDiameter, unitSystem })
  );
}

/** Returns the volume per length of a pipe's wall: (outerDiameter² - innerDiameter²) / capacityDivisor. */
export function calculateDisplacement({ outerDiameter, innerDiameter, unitSystem }: DisplacementInput): number {
  return calculateAnnularCapacity({ holeDiameter: outerDiameter, outerDiameter: innerDiameter, unitSystem });
}
