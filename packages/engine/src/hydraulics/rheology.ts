import type { InputRange } from "../input";
import { createFailure, createSuccess, type Result } from "../result";
import { convertQuantity, type UnitSystem } from "../units";
import { validatePositive, type InvalidValueError } from "../value-validation";

export const RHEOLOGY_RANGES = {
  plasticViscosity: { quantity: "viscosity", minimum: 0.5, maximum: 200 },
  yieldPoint: { quantity: "yieldPoint", minimum: 0, maximum: 200 },
  dialReading: { quantity: "count", minimum: 0.1, maximum: 600 },
} as const satisfies Record<string, InputRange>;

/** A mud's rheology, as the crew recorded it. Readings are viscometer dial degrees at 600, 300 and 3 rpm. */
export type Rheology = { readonly reading3?: number } & (
  | { readonly kind: "bingham"; readonly plasticViscosity: number; readonly yieldPoint: number }
  | { readonly kind: "readings"; readonly reading600: number; readonly reading300: number }
);

/** Shear stress is consistencyIndex * shearRate ** flowIndex, in dyn/cm² for a shear rate in 1/s. */
export interface PowerLaw {
  readonly flowIndex: number;
  readonly consistencyIndex: number;
}

export interface PowerLawModel {
  readonly pipe: PowerLaw;
  /** Equals `pipe` without a 3 rpm reading. */
  readonly annulus: PowerLaw;
}

interface ImpossibleRheologyError {
  readonly code: "reading600TooLow" | "reading600TooHigh" | "reading3TooLow" | "reading3TooHigh";
  readonly reading300: number;
}

export type RheologyError = InvalidValueError | ImpossibleRheologyError;

/** Below this, stress hardly rises with shear rate, and the turbulent correlation tends to a negative friction. */
const MINIMUM_FLOW_INDEX = 0.05;
/** The flow index of a Newtonian fluid. A mud does not thicken with shear. */
const MAXIMUM_FLOW_INDEX = 1;

const STRESS_PER_DIAL_DEGREE = 5.11;
const SHEAR_RATE_AT_600_RPM = 1022;
const SHEAR_RATE_AT_300_RPM = 511;

function resolveReadings(rheology: Rheology, unitSystem: UnitSystem): Record<"reading600" | "reading300", number> {
  if (rheology.kind === "readings") return rheology;
  const { plasticViscosity, yieldPoint } = rheology;
  const reading300 = plasticViscosity + convertQuantity(yieldPoint, "yieldPoint", unitSystem, "field");
  return { reading600: reading300 + plasticViscosity, reading300 };
}

function createPowerLaw(flowIndex: number, reading: number, shearRate: number): PowerLaw {
  return { flowIndex, consistencyIndex: (STRESS_PER_DIAL_DEGREE * reading) / shearRate ** flowIndex };
}

/**
 * Fits one power law to the 600 and 300 rpm readings for the pipe, and one to the 300 and 3 rpm readings for the
 * annulus (Lyons, Carter and Lapeyrouse, 4th ed., section 6.2.2). A yield point is in `unitSystem` units.
 */
export function fitPowerLaws(rheology: Rheology, unitSystem: UnitSystem): Result<PowerLawModel, RheologyError> {
  const { reading600, reading300 } = resolveReadings(rheology, unitSystem);
  const { reading3 } = rheology;
  const valueErrors = validatePositive({ reading600, reading300, reading3 });
  if (valueErrors.length > 0) return createFailure(...valueErrors);

  const pipe = createPowerLaw(3.32 * Math.log10(reading600 / reading300), reading600, SHEAR_RATE_AT_600_RPM);
  if (pipe.flowIndex < MINIMUM_FLOW_INDEX) return createFailure({ code: "reading600TooLow", reading300 });
  // The yield point would be negative.
  if (reading600 > 2 * reading300) return createFailure({ code: "reading600TooHigh", reading300 });
  if (reading3 === undefined) return createSuccess({ pipe, annulus: pipe });

  const annulus = createPowerLaw(0.5 * Math.log10(reading300 / reading3), reading300, SHEAR_RATE_AT_300_RPM);
  if (annulus.flowIndex < MINIMUM_FLOW_INDEX) return createFailure({ code: "reading3TooHigh", reading300 });
  if (annulus.flowIndex > MAXIMUM_FLOW_INDEX) return createFailure({ code: "reading3TooLow", reading300 });
  return createSuccess({ pipe, annulus });
}
