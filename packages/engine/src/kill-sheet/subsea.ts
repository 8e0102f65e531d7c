import { isDeeper } from "../geometry";
import type { UnitSystem } from "../units";
import type { WellModel } from "../well-model";
import type { KillSheetInput, PreKickInput } from "./kill-sheet-input";
import { calculateKillMudFriction } from "./pressures";

/** ppg or kg/m³. */
export const SEAWATER_DENSITY: Readonly<Record<UnitSystem, number>> = { field: 8.55, metric: 1025 };

export interface ChokeLinePressures {
  readonly adjustedMaaspAfter?: number;
  readonly killRateCasingPressure?: number;
}

interface ShutInLimits {
  readonly kmw: number;
  readonly maaspAfter?: number;
}

/** Returns the limit while circulating: maasp - chokeLineFriction. Returns undefined for a surface well. */
export function calculateAdjustedMaasp(
  { bopType }: WellModel,
  { chokeLineFriction }: PreKickInput,
  maasp: number | undefined,
): number | undefined {
  if (bopType !== "subsea" || maasp === undefined || chokeLineFriction === undefined) return undefined;
  return maasp - chokeLineFriction;
}

/** Returns the choke-side pressures while circulating, each reduced by choke line friction. */
export function calculateChokeLinePressures(
  { bopType, mudWeight }: WellModel,
  { sicp, chokeLineFriction: friction }: KillSheetInput,
  { kmw, maaspAfter }: ShutInLimits,
): ChokeLinePressures {
  if (bopType !== "subsea" || friction === undefined) return {};
  return {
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
