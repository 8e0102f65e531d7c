import { convertQuantity, type UnitSystem } from "../units";
import type { HoleSection, WellModel } from "../well-model";

/** Depths closer than this, in ft or m, are equal: 180.3 + 2538.3 is not 2718.6 in floating point. */
const DEPTH_TOLERANCE = 0.01;

/** The length of the old hole that can remain open below a casing shoe. */
const MAXIMUM_RATHOLE_LENGTH_FT = 100;

export interface DepthRange {
  readonly topMd: number;
  readonly bottomMd: number;
}

export function isSameDepth(firstDepth: number, secondDepth: number): boolean {
  return Math.abs(firstDepth - secondDepth) <= DEPTH_TOLERANCE;
}

export function isDeeper(depth: number, referenceDepth: number): boolean {
  return depth - referenceDepth > DEPTH_TOLERANCE;
}

export function isCasedSection({ kind }: Pick<HoleSection, "kind">): boolean {
  return kind === "casing" || kind === "liner";
}

export function findDeepestSection(sections: readonly HoleSection[]): HoleSection | undefined {
  const deepestMd = Math.max(...sections.map(({ bottomMd }) => bottomMd));
  return sections.find(({ bottomMd }) => bottomMd === deepestMd);
}

/** Returns the deepest casing or liner. */
export function findShoeSection({ holeSections }: WellModel): HoleSection | undefined {
  return findDeepestSection(holeSections.filter(isCasedSection));
}

/** Returns whether `openHole` ends more than a rathole's length below `shoeMd`. */
export function extendsBelowRathole(openHole: DepthRange, shoeMd: number, unitSystem: UnitSystem): boolean {
  return isDeeper(
    openHole.bottomMd - shoeMd,
    convertQuantity(MAXIMUM_RATHOLE_LENGTH_FT, "length", "field", unitSystem),
  );
}

export function getHoleDepth({ holeSections }: WellModel): number {
  return findDeepestSection(holeSections)?.bottomMd ?? 0;
}

export function getStringLength({ stringComponents }: WellModel): number {
  return stringComponents.reduce((total, { length }) => total + length, 0);
}

/** Returns the depth of the seabed below the rig floor. An unknown air gap counts as 0. */
export function getSeabedDepth({ airGap = 0, waterDepth = 0 }: Pick<WellModel, "airGap" | "waterDepth">): number {
  return airGap + waterDepth;
}

/** Returns the depth of the BOP: 0 on a surface well, and the bottom of the riser on a subsea well. */
export function getBopDepth(well: WellModel): number {
  if (well.bopType === "surface") return 0;
  return findDeepestSection(well.holeSections.filter(({ kind }) => kind === "riser"))?.bottomMd ?? getSeabedDepth(well);
}

export function isBitOffBottom(well: WellModel): boolean {
  return isDeeper(getHoleDepth(well), well.mdBit);
}
