import { isSameDepth, listTrajectoryPoints, type AnnularInterval } from "../geometry";
import type { SurveyStation, WellModel } from "../well-model";

/** A straight part of the hole. */
interface HoleSegment {
  readonly length: number;
  /** The TVD gained along it: 0 in a horizontal segment, and negative in a toe-up one. */
  readonly height: number;
}

/** The hole from the shoe to the bit. `length` is not positive if there is none. */
export interface OpenHole extends HoleSegment {
  /** Ordered downward. */
  readonly segments: readonly HoleSegment[];
}

/** An open hole of one diameter around two pipe sizes. */
interface OpenHoleSizes {
  readonly holeDiameter: number;
  readonly pipeDiameter: number;
  readonly bhaDiameter: number;
  readonly bhaLength: number;
}

function listSegments(stations: readonly SurveyStation[]): HoleSegment[] {
  return stations.flatMap((top, index) => {
    const bottom = stations[index + 1];
    return bottom ? [{ length: bottom.md - top.md, height: bottom.tvd - top.tvd }] : [];
  });
}

/** Follows the trajectory of `well` if its shoe and bit are at these depths. Otherwise the hole is vertical. */
export function createOpenHole({ shoeTvd, tvdBit }: Pick<WellModel, "shoeTvd" | "tvdBit">, well?: WellModel): OpenHole {
  const height = tvdBit - shoeTvd;
  if (!well || !isSameDepth(well.shoeTvd, shoeTvd) || !isSameDepth(well.tvdBit, tvdBit)) {
    return { length: height, height, segments: [{ length: height, height }] };
  }
  const stations = listTrajectoryPoints(well).filter(({ md }) => md >= well.shoeMd && md <= well.mdBit);
  return { length: well.mdBit - well.shoeMd, height, segments: listSegments(stations) };
}

/** Returns the length along `segments` at which their summed height first exceeds `height`, or their whole length. */
export function findLengthAtHeight(segments: readonly HoleSegment[], height: number): number {
  let length = 0;
  let remainingHeight = height;
  for (const segment of segments) {
    if (segment.height > remainingHeight) return length + (segment.length * remainingHeight) / segment.height;
    length += segment.length;
    remainingHeight -= segment.height;
  }
  return length;
}

/**
 * Reduces the intervals from the shoe to the bit to sizes that never overstate the annulus: the smallest hole, and
 * the largest pipe from the first component that is wider than the pipe at the shoe.
 */
export function findOpenHoleSizes(intervals: readonly AnnularInterval[]): OpenHoleSizes | undefined {
  const [topInterval] = intervals;
  const bottomMd = intervals.at(-1)?.bottomMd;
  if (!topInterval || bottomMd === undefined) return undefined;

  const pipeDiameter = topInterval.component.outerDiameter;
  const bhaTopMd = intervals.find(({ component }) => component.outerDiameter > pipeDiameter)?.topMd ?? bottomMd;
  return {
    holeDiameter: Math.min(...intervals.map(({ section }) => section.innerDiameter)),
    pipeDiameter,
    bhaDiameter: Math.max(...intervals.map(({ component }) => component.outerDiameter)),
    bhaLength: bottomMd - bhaTopMd,
  };
}
