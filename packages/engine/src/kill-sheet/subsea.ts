import { isDeeper } from "../geometry";
import type { UnitSystem } from "../units";
import type { WellModel } from "../well-model";
import type { KillSheetInput } from "./kill-sheet-input";
import { calculateKillMudFriction } from "./pressures";

/** ppg or kg/m³. */
export const SEAWATER_DENSITY: Readonly<Record<UnitSystem, number>> = { field: 8.55, metric: 1025 };

export interface ChokeLinePressures {
  /** The limit while circulating: `maasp` less choke line friction. */
  readonly adjustedMaasp?: number;
  readonly adjustedMaaspAfter?: number;
  readonly killRateCasingPressure?: number;
}

interface ShutInLimits {
  readonly kmw: number;
  readonly maasp?: number;
  readonly maaspAfter?: number;
}

/** Returns the choke-side pressures while circulating, each reduced by choke line friction. */
export function calculateChokeLinePressures(
  { bopType, mudWeight }: WellModel,
  { sicp, chokeLineFriction: friction }: KillSheetInput,
  { kmw, maasp, maaspAfter }: ShutInLimits,
): ChokeLinePressures {
  if (bopType !== "subsea" || friction === undefined) return {};
  return {
    adjustedMaasp: maasp === undefined ? undefined : maasp - friction,
    adjustedMaaspAfter:
      maaspAfter === undefined ? undefined : maaspAfter - calculateKillMudFriction({ friction, mudWeight, kmw }),
    killRateCasingPressure: sicp === undefined ? undefined : Math.max(0, sicp - friction),
  };
}

/**
 * Returns the added density that keeps bottomhole pressure if seawater replaces the riser's mud:
 * ((airGap + waterDepth) * mudWeight - waterDepth * seawaterDensity) / (tvdBit - airGap - waterDepth).
 * Returns undefined for a surface well, and without an air gap.
 */
export function calculateRiserMargin(
  well: WellModel,
  seawaterDensity: number = SEAWATER_DENSITY[well.unitSystem],
): number | undefined {
  const { bopType, airGap, waterDepth, mudWeight, tvdBit } = well;
  if (bopType !== "subsea" || airGap === undefined || waterDepth === undefined) return undefined;
  const seabedDepth = airGap + waterDepth;
  if (!isDeeper(tvdBit, seabedDepth)) return undefined;
  return (seabedDepth * mudWeight - waterDepth * seawaterDensity) / (tvdBit - seabedDepth);
}
