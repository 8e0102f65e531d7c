import type { Curve } from "../curve";
import { isDeeper } from "../geometry";
import { calculateEquivalentDensity, calculateGradient, calculateHydrostaticPressure } from "../hydrostatics";
import { calculateMaasp } from "../kill-sheet";
import type { WellModel } from "../well-model";
import { findLengthAtHeight, type OpenHole } from "./open-hole";

interface KickIntensityInput extends Pick<WellModel, "unitSystem" | "mudWeight" | "shoeTvd" | "tvdBit"> {
  readonly lotEmw: number;
}

interface KickToleranceCurveInput extends KickIntensityInput {
  /** Must be below the mud's gradient. */
  readonly influxGradient: number;
  readonly openHole: OpenHole;
  readonly pipeAnnularCapacity: number;
  readonly bhaAnnularCapacity: number;
  readonly bhaLength: number;
}

interface KickToleranceInput extends KickToleranceCurveInput {
  /** The formation's equivalent density less the mud weight. */
  readonly kickIntensity: number;
}

/** The annulus that an influx occupies. Lengths are along the hole. */
export interface InfluxExtent {
  readonly lengthAroundBha: number;
  readonly lengthAroundPipe: number;
  readonly volume: number;
}

export interface KickTolerance {
  readonly formationPressure: number;
  /** The tallest influx that the shoe withstands. */
  readonly influxHeight: number;
  /** What sets `influxHeight`. With `kickIntensity`, the underbalance alone reaches MAASP and every volume is 0. */
  readonly heightLimit: "maasp" | "openHole" | "kickIntensity";
  /** That influx above the bit. Its volume is the shut-in limit. */
  readonly atBit: InfluxExtent;
  /** That influx below the shoe. */
  readonly atShoe: InfluxExtent;
  /** The volume at the shoe, compressed to formation pressure by Boyle's law. */
  readonly circulatingLimit: number;
  /** The smaller of the shut-in and the circulating limit. */
  readonly volume: number;
}

const CURVE_INTERVAL_COUNT = 40;

/** Returns the kick intensity at which the tolerance is 0: MAASP / (hydrostaticFactor * tvdBit). */
export function calculateMaximumKickIntensity(input: KickIntensityInput): number {
  const { tvdBit, unitSystem } = input;
  return calculateEquivalentDensity({ pressure: calculateMaasp(input), tvd: tvdBit, unitSystem });
}

/** Returns (MAASP - kickIntensity * hydrostaticFactor * tvdBit) / (mud gradient - influxGradient). */
function calculateHeightAtMaasp(input: KickToleranceInput): number {
  const { kickIntensity, mudWeight, influxGradient, tvdBit, unitSystem } = input;
  const underbalance = calculateHydrostaticPressure({ density: kickIntensity, tvd: tvdBit, unitSystem });
  const mudGradient = calculateGradient({ density: mudWeight, unitSystem });
  return (calculateMaasp(input) - underbalance) / (mudGradient - influxGradient);
}

function createExtent(input: KickToleranceInput, length: number, lengthAroundBha: number): InfluxExtent {
  const lengthAroundPipe = length - lengthAroundBha;
  const volume = lengthAroundBha * input.bhaAnnularCapacity + lengthAroundPipe * input.pipeAnnularCapacity;
  return { lengthAroundBha, lengthAroundPipe, volume };
}

/** Returns the largest influx that can be shut in and circulated to the shoe. Values are in `unitSystem` units. */
export function calculateKickTolerance(input: KickToleranceInput): KickTolerance {
  const { mudWeight, kickIntensity, lotEmw, shoeTvd, tvdBit, openHole, bhaLength, unitSystem } = input;
  const height = calculateHeightAtMaasp(input);
  const hasTolerance = isDeeper(height, 0);
  const lengthAtBit = hasTolerance ? findLengthAtHeight([...openHole.segments].reverse(), height) : 0;
  const lengthAtShoe = hasTolerance ? findLengthAtHeight(openHole.segments, height) : 0;
  const shoeToBhaLength = Math.max(0, openHole.length - bhaLength);
  const atBit = createExtent(input, lengthAtBit, Math.min(lengthAtBit, bhaLength));
  const atShoe = createExtent(input, lengthAtShoe, Math.max(0, lengthAtShoe - shoeToBhaLength));

  const formationDensity = mudWeight + kickIntensity;
  const formationPressure = calculateHydrostaticPressure({ density: formationDensity, tvd: tvdBit, unitSystem });
  const leakOffPressure = calculateHydrostaticPressure({ density: lotEmw, tvd: shoeTvd, unitSystem });
  const circulatingLimit = (atShoe.volume * leakOffPressure) / formationPressure;
  const positiveHeightLimit = height > openHole.height ? "openHole" : "maasp";
  return {
    formationPressure,
    influxHeight: hasTolerance ? Math.min(height, Math.max(0, openHole.height)) : 0,
    heightLimit: hasTolerance ? positiveHeightLimit : "kickIntensity",
    atBit,
    atShoe,
    circulatingLimit,
    volume: Math.min(atBit.volume, circulatingLimit),
  };
}

/** Returns the tolerance volume as a function of kick intensity, from 0 to the maximum intensity. */
export function createKickToleranceCurve(input: KickToleranceCurveInput): Curve {
  const maximumIntensity = calculateMaximumKickIntensity(input);
  return Array.from({ length: CURVE_INTERVAL_COUNT + 1 }, (_, index) => {
    const kickIntensity = (maximumIntensity * index) / CURVE_INTERVAL_COUNT;
    return { x: kickIntensity, y: calculateKickTolerance({ ...input, kickIntensity }).volume };
  });
}
