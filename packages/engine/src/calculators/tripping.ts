import { calculateHydrostaticPressure } from "../hydrostatics";
import type { UnitSystem } from "../units";

type NumericInput<Parameter extends string> = Readonly<Record<Parameter, number>>;

interface TripFillInput {
  readonly pulledLength: number;
  /** The metal displacement for dry pipe, and the closed-end displacement for wet pipe. */
  readonly displacementPerLength: number;
}

interface TripPressureDropInput extends TripFillInput {
  readonly unitSystem: UnitSystem;
  readonly mudWeight: number;
  /** Of the empty casing or riser in which the mud level falls. Must exceed `displacementPerLength`. */
  readonly casingCapacity: number;
}

export function calculatePulledLength(input: NumericInput<"standCount" | "standLength">): number {
  return input.standCount * input.standLength;
}

/** Returns the volume per length that wet pipe removes from the well: its metal and the mud inside it. */
export function calculateWetDisplacement(input: NumericInput<"metalDisplacement" | "pipeCapacity">): number {
  return input.metalDisplacement + input.pipeCapacity;
}

/** Returns the mud that replaces the pulled pipe: pulledLength * displacementPerLength. */
export function calculateTripFill({ pulledLength, displacementPerLength }: TripFillInput): number {
  return pulledLength * displacementPerLength;
}

/**
 * Returns the bottomhole pressure lost by pulling pipe without filling the hole, in `unitSystem` units:
 * hydrostaticFactor * mudWeight * pulledLength * displacementPerLength / (casingCapacity - displacementPerLength).
 */
export function calculateTripPressureDrop(input: TripPressureDropInput): number {
  const { mudWeight, casingCapacity, displacementPerLength, unitSystem } = input;
  const levelDrop = calculateTripFill(input) / (casingCapacity - displacementPerLength);
  return calculateHydrostaticPressure({ density: mudWeight, tvd: levelDrop, unitSystem });
}

/** Returns the slug that empties `dryLength`: dryLength * pipeCapacity * mudWeight / (slugWeight - mudWeight). */
export function calculateSlugVolume(
  input: NumericInput<"dryLength" | "pipeCapacity" | "mudWeight" | "slugWeight">,
): number {
  const { dryLength, pipeCapacity, mudWeight, slugWeight } = input;
  return (dryLength * pipeCapacity * mudWeight) / (slugWeight - mudWeight);
}

/** Returns the mud that flows back as a slug settles: slugVolume * (slugWeight / mudWeight - 1). */
export function calculateSlugPitGain(input: NumericInput<"slugVolume" | "mudWeight" | "slugWeight">): number {
  return input.slugVolume * (input.slugWeight / input.mudWeight - 1);
}

/** Returns the length of pipe that holds `volume`. For a slug's pit gain, this is the dry length. */
export function calculatePipeLength(input: NumericInput<"volume" | "pipeCapacity">): number {
  return input.volume / input.pipeCapacity;
}
