import type {
  AnnularInterval,
  BopType,
  HoleSectionKind,
  KillMethod,
  StringComponentKind,
  UnitSystem,
} from "@standpipe/engine";
import type { ChoiceOption } from "@standpipe/ui";

export const CROSS_CHECK_NOTICE = "Cross-check with rig procedures and approved worksheets.";

export const UNIT_SYSTEM_LABELS: Readonly<Record<UnitSystem, string>> = { field: "Field", metric: "Metric" };

export const BOP_TYPE_LABELS: Readonly<Record<BopType, string>> = { surface: "Surface", subsea: "Subsea" };

export const HOLE_SECTION_LABELS: Readonly<Record<HoleSectionKind, string>> = {
  riser: "Riser",
  casing: "Casing",
  liner: "Liner",
  openHole: "Open hole",
};

export const STRING_COMPONENT_LABELS: Readonly<Record<StringComponentKind, string>> = {
  drillPipe: "Drill pipe",
  hwdp: "HWDP",
  collar: "Collars",
  bha: "BHA",
};

export const KILL_METHOD_LABELS: Readonly<Record<KillMethod, string>> = {
  waitAndWeight: "Wait and Weight",
  drillers: "Driller’s",
};

/** Returns one option per label, in property order. */
export function createOptions<Value extends string>(labels: Readonly<Record<Value, string>>): ChoiceOption<Value>[] {
  return (Object.keys(labels) as Value[]).map((value) => ({ value, label: labels[value] }));
}

/** Returns "in casing" or "in open hole". */
export function describeIntervalWall({ section }: Pick<AnnularInterval, "section">): string {
  return `in ${HOLE_SECTION_LABELS[section.kind].toLowerCase()}`;
}
