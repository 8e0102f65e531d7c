import { calculateCapacity } from "../capacity";
import {
  calculateWellVolumes,
  clipIntervals,
  fitTopPipe,
  getBopDepth,
  sumVolumes,
  type AnnularInterval,
  type WellVolumes,
} from "../geometry";
import { calculatePumpingMinutes, calculateStrokes } from "../strokes";
import type { WellModel } from "../well-model";
import type { PreKickInput } from "./kill-sheet-input";

/** The flow path with the BOP closed and the top pipe fitted to bit depth. Intervals are ordered downward. */
export interface KillPath {
  readonly wellVolumes: WellVolumes;
  /** The annulus from the BOP to the bit. */
  readonly returnIntervals: readonly AnnularInterval[];
  /** The annulus from the shoe to the bit. */
  readonly openHoleIntervals: readonly AnnularInterval[];
  /** The annulus above the BOP. Empty on a surface well. */
  readonly riserIntervals: readonly AnnularInterval[];
}

/** A part of the flow path. `strokes` needs a pump output, and `minutes` also a pump rate. */
export interface PathSegment {
  readonly volume: number;
  readonly strokes?: number;
  readonly minutes?: number;
}

export interface KillSegments {
  /** Pumped at ICP before the stroke counter is zeroed, so it is not part of `total`. */
  readonly surfaceLine?: PathSegment;
  readonly surfaceToBit?: PathSegment;
  readonly bitToShoe?: PathSegment;
  /** Subsea only. */
  readonly bitToBop?: PathSegment;
  /** Subsea only. */
  readonly chokeLine?: PathSegment;
  /** On a subsea well, through the choke line. */
  readonly bitToSurface?: PathSegment;
  readonly total?: PathSegment;
  /** Subsea only. Displaced after the kill, so it is not part of `total`. */
  readonly riser?: PathSegment;
}

/** Returns undefined if the well's geometry is incomplete or invalid. */
export function createKillPath(well: WellModel): KillPath | undefined {
  const fittedWell = fitTopPipe(well);
  const volumesResult = fittedWell && calculateWellVolumes(fittedWell);
  if (!volumesResult?.ok) return undefined;

  const { annularIntervals } = volumesResult.value;
  const bopDepth = getBopDepth(well);
  return {
    wellVolumes: volumesResult.value,
    returnIntervals: clipIntervals(annularIntervals, { topMd: bopDepth, bottomMd: Infinity }),
    openHoleIntervals: clipIntervals(annularIntervals, { topMd: well.shoeMd, bottomMd: Infinity }),
    riserIntervals: clipIntervals(annularIntervals, { topMd: 0, bottomMd: bopDepth }),
  };
}

function calculateChokeLineVolume(
  { bopType, unitSystem }: WellModel,
  { chokeLineId, chokeLineLength }: PreKickInput,
): number | undefined {
  if (bopType === "surface") return 0;
  if (chokeLineId === undefined || chokeLineLength === undefined) return undefined;
  return calculateCapacity({ diameter: chokeLineId, unitSystem }) * chokeLineLength;
}

/** Returns the strokes and minutes that pump `volume`, as far as `outputPerStroke` and `spm` are known. */
export function createPathSegment(
  volume: number,
  outputPerStroke: number | undefined,
  spm: number | undefined,
): PathSegment {
  if (outputPerStroke === undefined) return { volume };
  const strokes = calculateStrokes({ volume, outputPerStroke });
  return { volume, strokes, minutes: spm === undefined ? undefined : calculatePumpingMinutes({ strokes, spm }) };
}

export function calculateKillSegments(well: WellModel, path: KillPath | undefined, input: PreKickInput): KillSegments {
  function createSegment(volume: number | undefined): PathSegment | undefined {
    return volume === undefined ? undefined : createPathSegment(volume, input.outputPerStroke, input.scrSpm);
  }

  const isSubsea = well.bopType === "subsea";
  const chokeLineVolume = calculateChokeLineVolume(well, input);
  const lineSegments = {
    surfaceLine: createSegment(input.surfaceLineVolume),
    chokeLine: isSubsea ? createSegment(chokeLineVolume) : undefined,
  };
  if (!path) return lineSegments;

  const { stringVolume } = path.wellVolumes;
  const bitToBopVolume = sumVolumes(path.returnIntervals);
  const returnVolume = chokeLineVolume === undefined ? undefined : bitToBopVolume + chokeLineVolume;
  return {
    ...lineSegments,
    surfaceToBit: createSegment(stringVolume),
    bitToShoe: createSegment(sumVolumes(path.openHoleIntervals)),
    bitToBop: isSubsea ? createSegment(bitToBopVolume) : undefined,
    bitToSurface: createSegment(returnVolume),
    total: returnVolume === undefined ? undefined : createSegment(stringVolume + returnVolume),
    riser: isSubsea ? createSegment(sumVolumes(path.riserIntervals)) : undefined,
  };
}
