import type { UnitSystem } from "./units";

export const BOP_TYPES = ["surface", "subsea"] as const;
export type BopType = (typeof BOP_TYPES)[number];

export const HOLE_SECTION_KINDS = ["riser", "casing", "liner", "openHole"] as const;
export type HoleSectionKind = (typeof HOLE_SECTION_KINDS)[number];

export const STRING_COMPONENT_KINDS = ["drillPipe", "hwdp", "collar", "bha"] as const;
export type StringComponentKind = (typeof STRING_COMPONENT_KINDS)[number];

/** The largest item count of each list in a well. */
export const WELL_SIZE_LIMITS = { holeSections: 30, stringComponents: 50, surveyStations: 100 } as const;

export interface HoleSection {
  readonly kind: HoleSectionKind;
  readonly innerDiameter: number;
  readonly topMd: number;
  readonly bottomMd: number;
}

export interface StringComponent {
  readonly kind: StringComponentKind;
  readonly outerDiameter: number;
  readonly innerDiameter: number;
  readonly length: number;
}

export interface SurveyStation {
  readonly md: number;
  readonly tvd: number;
}

/** A well as the engine reads it. Values are in `unitSystem` units, and depths are measured from the rig floor. */
export interface WellModel {
  readonly unitSystem: UnitSystem;
  readonly bopType: BopType;
  readonly mdBit: number;
  readonly tvdBit: number;
  readonly shoeMd: number;
  readonly shoeTvd: number;
  readonly mudWeight: number;
  readonly holeSections: readonly HoleSection[];
  /** Ordered from the bit upward. */
  readonly stringComponents: readonly StringComponent[];
  readonly surveyStations: readonly SurveyStation[];
  readonly waterDepth?: number;
  readonly airGap?: number;
  /** Inner diameter of the riser. */
  readonly riserId?: number;
}
