import { WELL_SIZE_LIMITS, type WellModel } from "@standpipe/engine";

const MD_BIT = 30_000;
const KICK_OFF_MD = 6000;
const LINER_OVERLAP = 130;

/** Vertical to the kick-off point, then at 60 degrees. */
function calculateTvd(md: number): number {
  return Math.min(md, KICK_OFF_MD + (md - KICK_OFF_MD) / 2);
}

/** Returns a valid well with the most sections, components and survey stations that a well can have. */
export function createLargestWell(): WellModel {
  const {
    holeSections: sectionCount,
    stringComponents: componentCount,
    surveyStations: stationCount,
  } = WELL_SIZE_LIMITS;
  const sectionLength = MD_BIT / sectionCount;
  const stationSpacing = Math.floor(MD_BIT / (stationCount + 1));
  const shoeMd = MD_BIT - sectionLength;

  return {
    unitSystem: "field",
    bopType: "surface",
    mdBit: MD_BIT,
    tvdBit: calculateTvd(MD_BIT),
    shoeMd,
    shoeTvd: calculateTvd(shoeMd),
    mudWeight: 10,
    holeSections: [
      ...Array.from({ length: sectionCount - 1 }, (_, index) => ({
        kind: index === 0 ? ("casing" as const) : ("liner" as const),
        innerDiameter: 16 - index / 4,
        topMd: Math.max(0, index * sectionLength - LINER_OVERLAP),
        bottomMd: (index + 1) * sectionLength,
      })),
      { kind: "openHole", innerDiameter: 8.5, topMd: shoeMd, bottomMd: MD_BIT },
    ],
    stringComponents: Array.from({ length: componentCount }, (_, index) => ({
      kind: "drillPipe",
      outerDiameter: 4 + index / 32,
      innerDiameter: 3 + index / 32,
      length: MD_BIT / componentCount,
    })),
    surveyStations: Array.from({ length: stationCount }, (_, index) => ({
      md: (index + 1) * stationSpacing,
      tvd: calculateTvd((index + 1) * stationSpacing),
    })),
  };
}
