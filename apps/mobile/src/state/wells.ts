import { isSameDepth } from "@standpipe/engine";
import type { RecordUpdate, UpdateContext } from "./record-update";
import { assembleWell, disassembleWell, extractWellModel, type Well } from "./well-assembly";

export type NewWell = Omit<Well, "createdAt" | "updatedAt">;

type ShoeDepth = Pick<Well, "shoeMd" | "shoeTvd">;

export function hasShoeMoved(oldShoe: ShoeDepth, newShoe: ShoeDepth): boolean {
  return !isSameDepth(oldShoe.shoeMd, newShoe.shoeMd) || !isSameDepth(oldShoe.shoeTvd, newShoe.shoeTvd);
}

export function createWell(well: NewWell): RecordUpdate {
  return (records, { currentTime, generateId }) =>
    disassembleWell({ ...well, createdAt: currentTime, updatedAt: currentTime }, records, generateId);
}

/** Edits a well, records when its depth or mud weight changed, and clears a leak-off test whose shoe has moved. */
export function updateWell(wellId: string, editWell: (well: Well, context: UpdateContext) => Well): RecordUpdate {
  return (records, context) => {
    const record = records.wells.find(({ id }) => id === wellId);
    if (!record) return {};

    const { currentTime, generateId } = context;
    const well = editWell(assembleWell(record, records), context);
    const hasDepthChanged = well.mdBit !== record.mdBit || well.tvdBit !== record.tvdBit;
    const updatedWell: Well = {
      ...well,
      updatedAt: currentTime,
      depthUpdatedAt: hasDepthChanged ? currentTime : well.depthUpdatedAt,
      mudWeightUpdatedAt: well.mudWeight === record.mudWeight ? well.mudWeightUpdatedAt : currentTime,
      leakOffTest: hasShoeMoved(record, well) ? undefined : well.leakOffTest,
    };
    return disassembleWell(updatedWell, records, generateId);
  };
}

/** Stores the depths and geometry of an edited copy of a well. Applying it twice has the effect of once. */
export function saveWellModel(editedWell: Well): RecordUpdate {
  return updateWell(editedWell.id, (well) => ({ ...well, ...extractWellModel(editedWell) }));
}

/** The well is written first: children without a well are never shown. */
export function deleteWell(wellId: string): RecordUpdate {
  function removeChildren<Child extends { readonly wellId: string }>(children: readonly Child[]): Child[] {
    return children.filter((child) => child.wellId !== wellId);
  }

  return (records) => ({
    wells: records.wells.filter(({ id }) => id !== wellId),
    holeSections: removeChildren(records.holeSections),
    stringComponents: removeChildren(records.stringComponents),
    killSheets: removeChildren(records.killSheets),
    killLogs: removeChildren(records.killLogs),
  });
}
