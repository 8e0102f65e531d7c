import { calculateCapacity } from "../capacity";
import { sumVolumes, type WellVolumes } from "../geometry";
import type { InputRange } from "../input";
import { createPathSegment, type PathSegment } from "../kill-sheet";
import type { UnitSystem } from "../units";
import { calculateFlowRate, combinePumps, type RunningPump } from "./pump-combination";

export const WASHOUT_RANGE = { quantity: "percent", minimum: 0, maximum: 300 } as const satisfies InputRange;

interface LagInput {
  readonly unitSystem: UnitSystem;
  /** The pumps on the string. */
  readonly pumps: readonly RunningPump[];
  /** Pumps into the bottom of the riser. */
  readonly booster?: RunningPump;
  /** The open hole's enlargement, as a percentage of its gauge volume with no pipe in it. */
  readonly washoutPct?: number;
}

export interface Washout {
  /** The open hole above the bit, at gauge and with no pipe in it. */
  readonly gaugeHoleVolume: number;
  readonly washoutVolume: number;
}

/** Each segment's volume is what the pumps on the string deliver, and its strokes are their total. */
export interface Lag extends Washout {
  readonly riserVolume: number;
  readonly surfaceToBit: PathSegment;
  /** With a booster, this and `total` need both flow rates. */
  readonly bottomsUp?: PathSegment;
  readonly total?: PathSegment;
}

export function calculateWashout(
  { annularIntervals }: WellVolumes,
  washoutPct: number,
  unitSystem: UnitSystem,
): Washout {
  let gaugeHoleVolume = 0;
  for (const { section, length } of annularIntervals) {
    if (section.kind === "openHole")
      gaugeHoleVolume += calculateCapacity({ diameter: section.innerDiameter, unitSystem }) * length;
  }
  return { gaugeHoleVolume, washoutVolume: (gaugeHoleVolume * washoutPct) / 100 };
}

/** Returns the diameter of a hole with `washoutPct` more volume: gaugeDiameter * sqrt(1 + washoutPct / 100). */
export function calculateWashoutDiameter(gaugeDiameter: number, washoutPct: number): number {
  return gaugeDiameter * Math.sqrt(1 + washoutPct / 100);
}

/** Returns the booster's fraction of the flow in the riser, or undefined if a flow rate is unknown. */
function calculateBoosterFraction(pump: RunningPump, booster: RunningPump, unitSystem: UnitSystem): number | undefined {
  const flowRate = calculateFlowRate(pump, unitSystem);
  const boosterFlowRate = calculateFlowRate(booster, unitSystem);
  if (flowRate === undefined || boosterFlowRate === undefined) return undefined;
  return boosterFlowRate / (flowRate + boosterFlowRate);
}

/**
 * Returns the strokes and times of circulation with the BOP open. Bottoms-up takes the annulus and the washout, less
 * the fraction of the riser that the booster displaces. Values are in `input.unitSystem` units.
 */
export function calculateLag(volumes: WellVolumes, { unitSystem, pumps, booster, washoutPct = 0 }: LagInput): Lag {
  const { annularIntervals, annularVolume, stringVolume } = volumes;
  const pump = combinePumps(pumps);
  const washout = calculateWashout(volumes, washoutPct, unitSystem);
  const riserVolume = sumVolumes(annularIntervals.filter(({ section }) => section.kind === "riser"));
  const surfaceToBit = createPathSegment(stringVolume, pump.outputPerStroke, pump.spm);
  const boosterFraction = booster ? calculateBoosterFraction(pump, booster, unitSystem) : 0;
  if (boosterFraction === undefined) return { ...washout, riserVolume, surfaceToBit };

  const lagVolume = annularVolume + washout.washoutVolume - riserVolume * boosterFraction;
  return {
    ...washout,
    riserVolume,
    surfaceToBit,
    bottomsUp: createPathSegment(lagVolume, pump.outputPerStroke, pump.spm),
    total: createPathSegment(stringVolume + lagVolume, pump.outputPerStroke, pump.spm),
  };
}
