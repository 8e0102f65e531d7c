import { calculateCapacity } from "../capacity";
import { calculateMaasp } from "../kill-sheet";
import type { UnitSystem } from "../units";

interface BullheadLimitInput {
  readonly unitSystem: UnitSystem;
  readonly fractureEmw: number;
  readonly weakPointTvd: number;
  /** The fluid above the weak point: the well's own at the start, and the kill fluid at the end. */
  readonly fluidWeight: number;
  readonly equipmentRating?: number;
}

interface BullheadLimit {
  readonly pressure: number;
  readonly cause: "fracture" | "equipmentRating";
}

interface TubingVolumeInput {
  readonly unitSystem: UnitSystem;
  /** Inner diameter. */
  readonly tubingDiameter: number;
  readonly tubingLength: number;
}

interface AdditionalVolumes {
  readonly surfaceLineVolume?: number;
  readonly belowPipeVolume?: number;
}

/**
 * Returns the highest static surface pressure: fracture pressure less the fluid's hydrostatic pressure, and never
 * above `equipmentRating`. Values are in `unitSystem` units.
 */
export function calculateBullheadLimit(input: BullheadLimitInput): BullheadLimit {
  const { fractureEmw, fluidWeight, weakPointTvd, equipmentRating = Infinity, unitSystem } = input;
  const pressure = calculateMaasp({ lotEmw: fractureEmw, mudWeight: fluidWeight, shoeTvd: weakPointTvd, unitSystem });
  return equipmentRating < pressure
    ? { pressure: equipmentRating, cause: "equipmentRating" }
    : { pressure, cause: "fracture" };
}

export function calculateTubingVolume({ tubingDiameter, tubingLength, unitSystem }: TubingVolumeInput): number {
  return calculateCapacity({ diameter: tubingDiameter, unitSystem }) * tubingLength;
}

/** Returns the volume from the pump to the formation. `pathVolume` is that of the annulus or of the tubing. */
export function calculateBullheadVolume(
  pathVolume: number,
  { surfaceLineVolume = 0, belowPipeVolume = 0 }: AdditionalVolumes,
): number {
  return pathVolume + belowPipeVolume + surfaceLineVolume;
}
