import { synchronizeRiser, type WellModel } from "@standpipe/engine";
import type { Records } from "../storage/collections";
import type { RecordChanges } from "../storage/record-writer";
import type { WellRecord } from "../storage/schemas/well";
import { upsertRecord } from "./record-update";

/** A well record joined with its hole sections and string components. It is a WellModel. */
export type Well = WellRecord & Pick<WellModel, "holeSections" | "stringComponents">;

type GeometryRecords = Pick<Records, "holeSections" | "stringComponents">;

interface ChildIdentity {
  readonly id: string;
  readonly wellId: string;
  readonly order: number;
}

function listChildRecords<Child extends ChildIdentity>(children: readonly Child[], wellId: string): Child[] {
  return children.filter((child) => child.wellId === wellId).sort((first, second) => first.order - second.order);
}

export function assembleWell(record: WellRecord, { holeSections, stringComponents }: GeometryRecords): Well {
  // The riser is derived again, because a write can stop between the sections and their well.
  return synchronizeRiser({
    ...record,
    holeSections: listChildRecords(holeSections, record.id).map(({ kind, innerDiameter, topMd, bottomMd }) => ({
      kind,
      innerDiameter,
      topMd,
      bottomMd,
    })),
    stringComponents: listChildRecords(stringComponents, record.id).map(
      ({ kind, outerDiameter, innerDiameter, length }) => ({ kind, outerDiameter, innerDiameter, length }),
    ),
  });
}

/** Replaces one well's records in `children`. Returns `children` itself if nothing changes, which saves a write. */
function replaceChildRecords<Item extends object>(
  children: readonly (Item & ChildIdentity)[],
  wellId: string,
  items: readonly Item[],
  generateId: () => string,
): readonly (Item & ChildIdentity)[] {
  const oldRecords = listChildRecords(children, wellId);
  const newRecords = items.map((item, order) => ({
    ...(oldRecords[order] ?? { id: generateId(), wellId }),
    ...item,
    order,
  }));
  if (JSON.stringify(newRecords) === JSON.stringify(oldRecords)) return children;
  return [...children.filter((child) => child.wellId !== wellId), ...newRecords];
}

/** Returns the changes that store `well`. The well is written last, so a new well never appears without geometry. */
export function disassembleWell(well: Well, records: Records, generateId: () => string): RecordChanges {
  const { holeSections, stringComponents, ...record } = synchronizeRiser(well);
  return {
    holeSections: replaceChildRecords(records.holeSections, well.id, holeSections, generateId),
    stringComponents: replaceChildRecords(records.stringComponents, well.id, stringComponents, generateId),
    wells: upsertRecord(records.wells, record),
  };
}

/** Returns the properties that the engine reads, without the well's identity and pre-recorded data. */
export function extractWellModel(well: WellModel): WellModel {
  const { unitSystem, bopType, waterDepth, airGap, riserId, mudWeight } = well;
  const { mdBit, tvdBit, shoeMd, shoeTvd, holeSections, stringComponents, surveyStations } = well;
  return {
    unitSystem,
    bopType,
    waterDepth,
    airGap,
    riserId,
    mudWeight,
    mdBit,
    tvdBit,
    shoeMd,
    shoeTvd,
    holeSections,
    stringComponents,
    surveyStations,
  };
}
