import type { UnitSystem } from "./units";

interface BariteConstants {
  /** ppg or kg/m³. */
  readonly density: number;
  /** lb or kg. */
  readonly sackMass: number;
  /** Turns density * volume into mass: 42 gal/bbl, or 1. */
  readonly massFactor: number;
}

export const BARITE_CONSTANTS: Readonly<Record<UnitSystem, BariteConstants>> = {
  field: { density: 35, sackMass: 100, massFactor: 42 },
  metric: { density: 4200, sackMass: 50, massFactor: 1 },
};

interface WeightUpInput {
  readonly unitSystem: UnitSystem;
  readonly mudVolume: number;
  readonly mudWeight: number;
  /** Must be below `bariteDensity`. */
  readonly targetMudWeight: number;
  readonly bariteDensity?: number;
}

export interface WeightUp {
  /** lb or kg. */
  readonly bariteMass: number;
  readonly volumeGain: number;
}

/**
 * Returns the barite that raises `mudVolume` to `targetMudWeight`. By mass balance its volume is
 * mudVolume * (targetMudWeight - mudWeight) / (bariteDensity - targetMudWeight). Values are in `unitSystem` units.
 */
export function calculateWeightUp(input: WeightUpInput): WeightUp {
  const { density, massFactor } = BARITE_CONSTANTS[input.unitSystem];
  const { mudVolume, mudWeight, targetMudWeight, bariteDensity = density } = input;
  const volumeGain = (mudVolume * (targetMudWeight - mudWeight)) / (bariteDensity - targetMudWeight);
  return { bariteMass: volumeGain * bariteDensity * massFactor, volumeGain };
}

/** Returns the unrounded count of 100 lb or 50 kg sacks in `bariteMass`. */
export function calculateSackCount(bariteMass: number, unitSystem: UnitSystem): number {
  return bariteMass / BARITE_CONSTANTS[unitSystem].sackMass;
}

interface FixedVolumeWeightUp extends WeightUp {
  /** The mud to keep. The rest, which equals `volumeGain`, is removed first. */
  readonly startingVolume: number;
}

/**
 * Returns the weight-up that ends with `mudVolume`, for full pits. It starts from
 * mudVolume * (bariteDensity - targetMudWeight) / (bariteDensity - mudWeight).
 */
export function calculateFixedVolumeWeightUp(input: Required<WeightUpInput>): FixedVolumeWeightUp {
  const { mudVolume, mudWeight, targetMudWeight, bariteDensity } = input;
  const startingVolume = (mudVolume * (bariteDensity - targetMudWeight)) / (bariteDensity - mudWeight);
  return { ...calculateWeightUp({ ...input, mudVolume: startingVolume }), startingVolume };
}
