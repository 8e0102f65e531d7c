import type { FieldFlow } from "./field-flow";
import type { PowerLaw } from "./rheology";

/** The published constants of the friction formulas, which are in field units. */
export const FRICTION_CONSTANTS = {
  /** Turns gpm over a squared diameter in in² into ft/s. */
  velocityFactor: 0.408,
  reynoldsFactor: 928,
  gradientDivisor: 25.81,
} as const;

type FlowRegime = "laminar" | "transitional" | "turbulent";

/** The diameters of a pipe's bore or of an annulus. */
export interface CrossSection {
  /** The pipe's ID, or the hole's. */
  readonly boreDiameter: number;
  /** The OD of the pipe inside the bore, or 0 for flow inside a pipe. */
  readonly coreDiameter: number;
}

/** In field units, whatever the well's unit system. */
export interface Friction {
  readonly regime: FlowRegime;
  /** ft/s. */
  readonly velocity: number;
  /** in. */
  readonly hydraulicDiameter: number;
  readonly reynoldsNumber: number;
  /** The Fanning friction factor. */
  readonly frictionFactor: number;
  /** psi/ft. */
  readonly gradient: number;
}

/** The range of Reynolds numbers between laminar and turbulent flow. */
const TRANSITION_WIDTH = 800;

/** Returns cP. `velocityPerDiameter` is in ft/s per in. */
function calculateEffectiveViscosity(powerLaw: PowerLaw, velocityPerDiameter: number, isPipe: boolean): number {
  const { flowIndex, consistencyIndex } = powerLaw;
  const nominalShearRate = (isPipe ? 96 : 144) * velocityPerDiameter;
  const shearRateCorrection = isPipe ? (3 * flowIndex + 1) / (4 * flowIndex) : (2 * flowIndex + 1) / (3 * flowIndex);
  return 100 * consistencyIndex * nominalShearRate ** (flowIndex - 1) * shearRateCorrection ** flowIndex;
}

function calculateTurbulentFactor(reynoldsNumber: number, flowIndex: number): number {
  const logFlowIndex = Math.log10(flowIndex);
  return (logFlowIndex + 3.93) / 50 / reynoldsNumber ** ((1.75 - logFlowIndex) / 7);
}

function classifyFlow(
  reynoldsNumber: number,
  flowIndex: number,
  isPipe: boolean,
): Pick<Friction, "regime" | "frictionFactor"> {
  const laminarConstant = isPipe ? 16 : 24;
  const laminarLimit = 3470 - 1370 * flowIndex;
  const turbulentLimit = laminarLimit + TRANSITION_WIDTH;
  if (reynoldsNumber <= laminarLimit) return { regime: "laminar", frictionFactor: laminarConstant / reynoldsNumber };
  if (reynoldsNumber >= turbulentLimit)
    return { regime: "turbulent", frictionFactor: calculateTurbulentFactor(reynoldsNumber, flowIndex) };

  const startFactor = laminarConstant / laminarLimit;
  const endFactor = calculateTurbulentFactor(turbulentLimit, flowIndex);
  const fraction = (reynoldsNumber - laminarLimit) / TRANSITION_WIDTH;
  return { regime: "transitional", frictionFactor: startFactor + (endFactor - startFactor) * fraction };
}

/**
 * Returns the friction of a power law fluid in a smooth pipe or a concentric annulus (Lyons, Carter and Lapeyrouse,
 * 4th ed., section 6.2.2). The gradient is frictionFactor * velocity² * mudWeight / (25.81 * hydraulicDiameter).
 * Diameters are in inches.
 */
export function calculateFriction(
  { boreDiameter, coreDiameter }: CrossSection,
  { flowRate, mudWeight }: FieldFlow,
  powerLaw: PowerLaw,
): Friction {
  const { velocityFactor, reynoldsFactor, gradientDivisor } = FRICTION_CONSTANTS;
  const isPipe = coreDiameter === 0;
  const hydraulicDiameter = boreDiameter - coreDiameter;
  const velocity = (velocityFactor * flowRate) / (boreDiameter ** 2 - coreDiameter ** 2);
  const viscosity = calculateEffectiveViscosity(powerLaw, velocity / hydraulicDiameter, isPipe);
  const reynoldsNumber = (reynoldsFactor * velocity * hydraulicDiameter * mudWeight) / viscosity;
  const { regime, frictionFactor } = classifyFlow(reynoldsNumber, powerLaw.flowIndex, isPipe);
  const gradient = (frictionFactor * velocity ** 2 * mudWeight) / (gradientDivisor * hydraulicDiameter);
  return { regime, velocity, hydraulicDiameter, reynoldsNumber, frictionFactor, gradient };
}
