import { calculateAnnularCapacity, calculateCapacity, calculateDisplacement } from "../capacity";
import { createFailure, createSuccess, type Result } from "../result";
import type { UnitSystem } from "../units";
import type { HoleSection, StringComponent, WellModel } from "../well-model";
import { getHoleDepth, getStringLength, isDeeper, type DepthRange } from "./depths";
import { validateGeometry, type GeometryError } from "./geometry-validation";
import { createHoleProfile, createStringProfile, type HoleSpan, type StringSpan } from "./profiles";

/** A depth range with one capacity. */
export interface VolumeInterval extends DepthRange {
  readonly length: number;
  readonly capacity: number;
  readonly volume: number;
}

interface HoleInterval extends VolumeInterval {
  readonly section: HoleSection;
}

export interface AnnularInterval extends HoleInterval {
  readonly component: StringComponent;
}

export interface StringInterval extends VolumeInterval {
  readonly component: StringComponent;
  /** Metal volume per length. */
  readonly displacement: number;
}

/** Intervals are ordered from the rig floor down. */
export interface WellVolumes {
  readonly annularIntervals: readonly AnnularInterval[];
  readonly stringIntervals: readonly StringInterval[];
  readonly belowBitIntervals: readonly HoleInterval[];
  readonly annularVolume: number;
  readonly stringVolume: number;
  readonly belowBitVolume: number;
  readonly metalDisplacement: number;
  /** The fluid in the well with the string in: string, annulus and hole below the bit. */
  readonly totalVolume: number;
}

export function sumVolumes(intervals: readonly VolumeInterval[]): number {
  return intervals.reduce((total, { volume }) => total + volume, 0);
}

/** Returns the parts of `intervals` that lie inside `range`. */
export function clipIntervals<Interval extends VolumeInterval>(
  intervals: readonly Interval[],
  range: DepthRange,
): Interval[] {
  const clippedIntervals: Interval[] = [];
  for (const interval of intervals) {
    const topMd = Math.max(interval.topMd, range.topMd);
    const bottomMd = Math.min(interval.bottomMd, range.bottomMd);
    const length = bottomMd - topMd;
    if (isDeeper(bottomMd, topMd))
      clippedIntervals.push({ ...interval, topMd, bottomMd, length, volume: length * interval.capacity });
  }
  return clippedIntervals;
}

/** Returns the space between the hole's wall and `outerDiameter` over `range`. */
function createHoleIntervals(
  holeProfile: readonly HoleSpan[],
  range: DepthRange,
  outerDiameter: number,
  unitSystem: UnitSystem,
): HoleInterval[] {
  const intervals: HoleInterval[] = [];
  for (const span of holeProfile.filter(({ topMd, bottomMd }) => topMd < range.bottomMd && bottomMd > range.topMd)) {
    const { section } = span;
    const topMd = Math.max(span.topMd, range.topMd);
    const bottomMd = Math.min(span.bottomMd, range.bottomMd);
    if (!section || !isDeeper(bottomMd, topMd)) continue;
    const length = bottomMd - topMd;
    const capacity = calculateAnnularCapacity({ holeDiameter: section.innerDiameter, outerDiameter, unitSystem });
    intervals.push({ topMd, bottomMd, length, capacity, volume: length * capacity, section });
  }
  return intervals;
}

function createStringInterval({ topMd, bottomMd, component }: StringSpan, unitSystem: UnitSystem): StringInterval {
  const { length, outerDiameter, innerDiameter } = component;
  const capacity = calculateCapacity({ diameter: innerDiameter, unitSystem });
  const displacement = calculateDisplacement({ outerDiameter, innerDiameter, unitSystem });
  return { topMd, bottomMd, length, capacity, volume: length * capacity, component, displacement };
}

/** Returns the volumes of the well with the string as entered, in the well's unit system. */
export function calculateWellVolumes(well: WellModel): Result<WellVolumes, GeometryError> {
  const holeProfile = createHoleProfile(well);
  const errors = validateGeometry(well, holeProfile);
  if (errors.length > 0) return createFailure(...errors);

  const { unitSystem } = well;
  const stringIntervals = createStringProfile(well).map((span) => createStringInterval(span, unitSystem));
  const annularIntervals = stringIntervals.flatMap((span) => {
    const { component } = span;
    return createHoleIntervals(holeProfile, span, component.outerDiameter, unitSystem).map((interval) => ({
      ...interval,
      component,
    }));
  });
  const belowBitRange = { topMd: getStringLength(well), bottomMd: getHoleDepth(well) };
  const belowBitIntervals = createHoleIntervals(holeProfile, belowBitRange, 0, unitSystem);
  const annularVolume = sumVolumes(annularIntervals);
  const stringVolume = sumVolumes(stringIntervals);
  const belowBitVolume = sumVolumes(belowBitIntervals);

  return createSuccess({
    annularIntervals,
    stringIntervals,
    belowBitIntervals,
    annularVolume,
    stringVolume,
    belowBitVolume,
    metalDisplacement: stringIntervals.reduce((total, { length, displacement }) => total + length * displacement, 0),
    totalVolume: stringVolume + annularVolume + belowBitVolume,
  });
}
