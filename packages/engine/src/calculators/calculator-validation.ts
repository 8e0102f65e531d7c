import { isDeeper } from "../geometry";
import { calculateGradient } from "../hydrostatics";
import type { UnitSystem } from "../units";
import type { WellModel } from "../well-model";
import { createOpenHole } from "./open-hole";

export type CalculatorErrorCode =
  | "targetBelowMudWeight"
  | "targetNotBelowBarite"
  | "mudWeightAboveLot"
  | "pipeLargerThanHole"
  | "noOpenHole"
  | "influxNotLighterThanMud"
  | "pressureDecreased"
  | "fluidFracturesFormation"
  | "pipeFillsCasing"
  | "slugNotHeavierThanMud"
  | "prechargeAboveMinimum"
  | "operatingNotAboveMinimum"
  | "fractionalBottleCount";

/** A combination of values that is physically impossible. `parameter` names the value to change. */
export interface CalculatorError<Parameter extends string = string> {
  readonly code: CalculatorErrorCode;
  readonly parameter: Parameter;
}

/** Each value is within its input range, or missing. A rule is checked once all of its values exist. */
type PartialInput<Parameter extends string> = Readonly<Partial<Record<Parameter, number>>>;

function checkRule<Parameter extends string>(
  parameter: Parameter,
  code: CalculatorErrorCode,
  isViolated: boolean,
): CalculatorError<Parameter>[] {
  return isViolated ? [{ code, parameter }] : [];
}

function isAbove(value: number | undefined, limit: number | undefined): boolean {
  return value !== undefined && limit !== undefined && value > limit;
}

/** Covers floating-point error in a derived value: 12 * 0.052 is not 0.624. */
const EQUALITY_TOLERANCE = 1e-9;

function isAtOrAbove(value: number | undefined, limit: number | undefined): boolean {
  return value !== undefined && limit !== undefined && value >= limit - EQUALITY_TOLERANCE;
}

export function validateWeightUp(
  input: PartialInput<"mudWeight" | "targetMudWeight" | "bariteDensity">,
): CalculatorError<"targetMudWeight">[] {
  return [
    ...checkRule("targetMudWeight", "targetBelowMudWeight", isAbove(input.mudWeight, input.targetMudWeight)),
    ...checkRule("targetMudWeight", "targetNotBelowBarite", isAtOrAbove(input.targetMudWeight, input.bariteDensity)),
  ];
}

export function validateFitPressure(
  input: PartialInput<"testMudWeight" | "targetEmw">,
): CalculatorError<"targetEmw">[] {
  return checkRule("targetEmw", "targetBelowMudWeight", isAbove(input.testMudWeight, input.targetEmw));
}

export function validateMaasp(input: PartialInput<"mudWeight" | "lotEmw">): CalculatorError<"lotEmw">[] {
  return checkRule("lotEmw", "mudWeightAboveLot", isAbove(input.mudWeight, input.lotEmw));
}

type AnnulusParameter = "mudWeight" | "lotEmw" | "holeDiameter" | "pipeDiameter";

/** Checks the annulus and the shoe of the volumetric method, of lubricate and bleed, and of kick tolerance. */
export function validateAnnulus(input: PartialInput<AnnulusParameter>): CalculatorError<"lotEmw" | "pipeDiameter">[] {
  return [
    ...checkRule("pipeDiameter", "pipeLargerThanHole", isAtOrAbove(input.pipeDiameter, input.holeDiameter)),
    ...validateMaasp(input),
  ];
}

export function validateKickTolerance(
  input: PartialInput<AnnulusParameter | "bhaDiameter" | "influxGradient" | "shoeTvd" | "tvdBit"> & {
    readonly unitSystem: UnitSystem;
  },
  well?: WellModel,
): CalculatorError<"lotEmw" | "pipeDiameter" | "bhaDiameter" | "influxGradient" | "tvdBit">[] {
  const { mudWeight, shoeTvd, tvdBit, unitSystem } = input;
  const mudGradient = mudWeight === undefined ? undefined : calculateGradient({ density: mudWeight, unitSystem });
  const lacksOpenHole =
    shoeTvd !== undefined && tvdBit !== undefined && !isDeeper(createOpenHole({ shoeTvd, tvdBit }, well).length, 0);
  return [
    ...validateAnnulus(input),
    ...checkRule("bhaDiameter", "pipeLargerThanHole", isAtOrAbove(input.bhaDiameter, input.holeDiameter)),
    ...checkRule("influxGradient", "influxNotLighterThanMud", isAtOrAbove(input.influxGradient, mudGradient)),
    ...checkRule("tvdBit", "noOpenHole", lacksOpenHole),
  ];
}

export function validateGasMigration(
  input: PartialInput<"initialPressure" | "finalPressure">,
): CalculatorError<"finalPressure">[] {
  return checkRule("finalPressure", "pressureDecreased", isAbove(input.initialPressure, input.finalPressure));
}

export function validateBullheading(
  input: PartialInput<"fractureEmw" | "wellFluidWeight" | "killFluidWeight">,
): CalculatorError<"wellFluidWeight" | "killFluidWeight">[] {
  return [
    ...checkRule("wellFluidWeight", "fluidFracturesFormation", isAbove(input.wellFluidWeight, input.fractureEmw)),
    ...checkRule("killFluidWeight", "fluidFracturesFormation", isAbove(input.killFluidWeight, input.fractureEmw)),
  ];
}

export function validateTrip(
  input: PartialInput<"metalDisplacement" | "pipeCapacity" | "casingCapacity">,
): CalculatorError<"casingCapacity">[] {
  // The dry figures need no pipe capacity, so the rule applies without it.
  const { metalDisplacement = 0, pipeCapacity = 0, casingCapacity } = input;
  return checkRule("casingCapacity", "pipeFillsCasing", isAtOrAbove(metalDisplacement + pipeCapacity, casingCapacity));
}

export function validateSlug(input: PartialInput<"mudWeight" | "slugWeight">): CalculatorError<"slugWeight">[] {
  return checkRule("slugWeight", "slugNotHeavierThanMud", isAtOrAbove(input.mudWeight, input.slugWeight));
}

export function validateAccumulator(
  input: PartialInput<"prechargePressure" | "minimumPressure" | "operatingPressure" | "bottleCount">,
): CalculatorError<"prechargePressure" | "operatingPressure" | "bottleCount">[] {
  const { prechargePressure, minimumPressure, operatingPressure, bottleCount } = input;
  return [
    ...checkRule("prechargePressure", "prechargeAboveMinimum", isAbove(prechargePressure, minimumPressure)),
    ...checkRule("operatingPressure", "operatingNotAboveMinimum", isAtOrAbove(minimumPressure, operatingPressure)),
    ...checkRule("bottleCount", "fractionalBottleCount", bottleCount !== undefined && !Number.isInteger(bottleCount)),
  ];
}
