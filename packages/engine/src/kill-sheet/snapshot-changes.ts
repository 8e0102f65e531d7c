import type { WellModel } from "../well-model";
import type { PreKickInput } from "./kill-sheet-input";

const COMPARED_VALUES = [
  "mdBit",
  "tvdBit",
  "shoeMd",
  "shoeTvd",
  "waterDepth",
  "airGap",
  "mudWeight",
  "lotEmw",
  "outputPerStroke",
  "scrPressure",
  "chokeLineFriction",
  "chokeLineId",
  "chokeLineLength",
  "surfaceLineVolume",
] as const;
const COMPARED_LISTS = ["holeSections", "stringComponents", "surveyStations"] as const;

/** What a kill sheet takes from its well and its pump. */
type SheetBasis = WellModel & PreKickInput;

export type SnapshotChange =
  | {
      readonly kind: "value";
      readonly property: (typeof COMPARED_VALUES)[number];
      readonly oldValue?: number;
      readonly newValue?: number;
    }
  | { readonly kind: "structure"; readonly property: (typeof COMPARED_LISTS)[number] | "bopType" };

/** Serializes flat objects with their keys in a fixed order. */
function serializeItems(items: readonly object[]): string {
  return items.map((item) => JSON.stringify(item, Object.keys(item).sort())).join();
}

/** Returns the differences that make a sheet calculated from `snapshot` a draft. */
export function listSnapshotChanges(snapshot: SheetBasis, current: SheetBasis): SnapshotChange[] {
  const changes: SnapshotChange[] = [];
  if (snapshot.bopType !== current.bopType) changes.push({ kind: "structure", property: "bopType" });
  for (const property of COMPARED_VALUES) {
    if (snapshot[property] !== current[property]) {
      changes.push({ kind: "value", property, oldValue: snapshot[property], newValue: current[property] });
    }
  }
  for (const property of COMPARED_LISTS) {
    if (serializeItems(snapshot[property]) !== serializeItems(current[property]))
      changes.push({ kind: "structure", property });
  }
  return changes;
}
