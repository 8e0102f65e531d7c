import type { HoleSectionKind, StringComponentKind } from "../well-model";
import { SIZE_KINDS, type Size, type SizeKind } from "./size";
// Figures from jonnymaserati/welleng (Apache-2.0), kirk-keel/kill-sheet-calculations (MIT), and the handbooks of
// Lyons and Lambert. Each row names its source; docs/methods/standard-sizes.md has the details.
import tubulars from "./tubulars.json";

/** In inches. */
const BIT_DIAMETERS = [
  3.875, 4.75, 5.875, 6, 6.125, 6.5, 6.75, 7.875, 8.375, 8.5, 8.75, 9.5, 9.875, 10.625, 12.25, 13.5, 14.75, 16, 17.5,
  22, 24, 26, 36,
];

const DIMENSIONS = { ...tubulars, bit: BIT_DIAMETERS.map((innerDiameter) => ({ innerDiameter })) };

const STANDARD_SIZES = SIZE_KINDS.flatMap((kind) =>
  DIMENSIONS[kind].map((dimensions): Size => ({ ...dimensions, kind, unitSystem: "field" })),
);

/** Returns the sizes of `kinds`, in that order and then by diameter and weight. */
export function listStandardSizes(kinds: readonly SizeKind[]): Size[] {
  return kinds.flatMap((kind) => STANDARD_SIZES.filter((size) => size.kind === kind));
}

export type SizeKindList = readonly [SizeKind, ...SizeKind[]];

/** The kinds of size that can describe each part of a well, the most relevant first. */
export const RELEVANT_SIZE_KINDS: Readonly<Record<HoleSectionKind | StringComponentKind, SizeKindList>> = {
  riser: ["casing"],
  casing: ["casing", "tubing", "bit"],
  liner: ["casing", "tubing", "bit"],
  openHole: ["bit", "casing", "tubing"],
  drillPipe: ["drillPipe", "hwdp", "collar", "tubing", "casing"],
  hwdp: ["hwdp", "drillPipe", "collar", "tubing", "casing"],
  collar: ["collar", "hwdp", "drillPipe", "tubing", "casing"],
  bha: ["collar", "hwdp", "drillPipe", "tubing", "casing"],
};
