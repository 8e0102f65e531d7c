import { interpolateCurve } from "../curve";
import { createTvdCurve, isDeeper, type VolumeInterval } from "../geometry";
import { calculateGradient } from "../hydrostatics";
import { convertQuantity, type UnitSystem } from "../units";
import type { WellModel } from "../well-model";
import type { KillPath } from "./kill-path";
import type { KillSheetInput } from "./kill-sheet-input";

export type InfluxType = "gas" | "oilOrMixture" | "water";

export type UndeterminedInfluxCause =
  "noPitGain" | "exceedsAnnulus" | "noVerticalHeight" | "lighterThanGas" | "heavierThanMud";

export interface Influx {
  /** The extent along the hole, upward from the bit. */
  readonly influxLength?: number;
  /** The vertical extent. */
  readonly influxHeight?: number;
  readonly influxTopTvd?: number;
  readonly influxGradient?: number;
  readonly influxType?: InfluxType;
  /** Why the readings give no gradient. Undefined where an input is merely missing. */
  readonly undeterminedInfluxCause?: UndeterminedInfluxCause;
}

const MAXIMUM_GAS_GRADIENT_PSI_PER_FT = 0.16;
const MINIMUM_WATER_GRADIENT_PSI_PER_FT = 0.36;

const HORIZONTAL_INCLINATION_RADIANS = (85 * Math.PI) / 180;
const MAXIMUM_HORIZONTAL_RISE_FT = 50;

/**
 * Fills `intervals` (ordered downward) from the bottom with `volume`, and returns the MD of its top.
 * Returns undefined if `volume` exceeds the intervals' own.
 */
export function findFillTopMd(intervals: readonly VolumeInterval[], volume: number): number | undefined {
  let remainingVolume = volume;
  for (const interval of [...intervals].reverse()) {
    if (remainingVolume <= interval.volume) return interval.bottomMd - remainingVolume / interval.capacity;
    remainingVolume -= interval.volume;
  }
  return undefined;
}

/**
 * No lateral is exactly level. Over its few feet of rise, gas separates SICP from SIDPP by less than the gauges
 * resolve, and would be classified as water.
 */
function hasVerticalHeight(verticalRise: number, influxLength: number, unitSystem: UnitSystem): boolean {
  const horizontalRise = Math.min(
    influxLength * Math.cos(HORIZONTAL_INCLINATION_RADIANS),
    convertQuantity(MAXIMUM_HORIZONTAL_RISE_FT, "length", "field", unitSystem),
  );
  return isDeeper(verticalRise, horizontalRise);
}

function classifyInflux(gradient: number, unitSystem: UnitSystem): InfluxType {
  const fieldGradient = convertQuantity(gradient, "gradient", unitSystem, "field");
  if (fieldGradient < MAXIMUM_GAS_GRADIENT_PSI_PER_FT) return "gas";
  return fieldGradient > MINIMUM_WATER_GRADIENT_PSI_PER_FT ? "water" : "oilOrMixture";
}

/** Returns the influx's extent, and its gradient: mud gradient - (sicp - sidpp) / influxHeight. */
export function calculateInflux(
  well: WellModel,
  path: KillPath | undefined,
  { sidpp, sicp, pitGain }: KillSheetInput,
): Influx {
  if (pitGain === 0) return { undeterminedInfluxCause: "noPitGain" };
  if (pitGain === undefined || !path) return {};
  const topMd = findFillTopMd(path.returnIntervals, pitGain);
  if (topMd === undefined) return { undeterminedInfluxCause: "exceedsAnnulus" };

  const influxTopTvd = interpolateCurve(createTvdCurve(well), topMd);
  // Negative in a toe-up section, where the influx's far end is deeper than the bit.
  const verticalRise = well.tvdBit - influxTopTvd;
  const extent = { influxLength: well.mdBit - topMd, influxHeight: Math.abs(verticalRise), influxTopTvd };
  if (!hasVerticalHeight(verticalRise, extent.influxLength, well.unitSystem)) {
    return { ...extent, undeterminedInfluxCause: "noVerticalHeight" };
  }
  if (sicp === undefined) return extent;

  const { mudWeight, unitSystem } = well;
  const influxGradient = calculateGradient({ density: mudWeight, unitSystem }) - (sicp - sidpp) / verticalRise;
  if (influxGradient < 0) return { ...extent, undeterminedInfluxCause: "lighterThanGas" };
  if (sicp < sidpp) return { ...extent, undeterminedInfluxCause: "heavierThanMud" };
  return { ...extent, influxGradient, influxType: classifyInflux(influxGradient, unitSystem) };
}
