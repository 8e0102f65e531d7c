import { isSameDepth } from "@standpipe/engine";
import type { WellRecord } from "../storage/schemas/well";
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

/** Edits a well, records when its values changed, and clears a leak-off test whose shoe has moved. */
export function updateWell(wellId: string, editWell: (well: Well, context: UpdateContext) => Well): RecordUpdate {
  return (records, context) => {
    const record = records.wells.find(({ id }) => id === wellId);
    if (!record) return {};

    const { currentTime, generateId } = context;
    const well = editWell(assembleWell(record, records), context);
    const hasChanged = (...names: (keyof WellRecord)[]): boolean => names.some((name) => well[name] !== record[name]);
    const updatedWell: Well = {
      ...well,
      updatedAt: currentTime,
      depthUpdatedAt: hasChanged("mdBit", "tvdBit") ? currentTime : well.depthUpdatedAt,
      mudWeightUpdatedAt: hasChanged("mudWeight") ? currentTime : well.mudWeightUpdatedAt,
      chokeLineUpdatedAt: hasChanged("chokeLineId", "chokeLineLength") ? currentTime : well.chokeLineUpdatedAt,
      surfaceVolumesUpdatedAt: hasChanged("surfaceLineVolume", "activePitVolume")
        ? currentTime
        : well.surfaceVolumesUpdatedAt,
      leakOffTest: hasShoeMoved(record, well) ? undefined : well.leakOffTest,
    };
    return disassembleWell(updatedWell, records, generateId);
  };
}

/** Stores the depths and geometry of an edited copy of a well. Applying it twice has the effect of once. */
export function saveWellModel(editedWell: Well): RecordUpdate {
  return updateWell(editedWell.id, (well) => ({ ...well, ...extractWellModel(editedWell) }));
}

/** Sets the mud weight as known now, also if its value is unchanged. */
export function confirmMudWeight(wellId: string, mudWeight: number): RecordUpdate {
  return updateWell(wellId, (well, { currentTime }) => ({ ...well, mudWeight, mudWeightUpdatedAt: currentTime }));
}

/** Returns whether `editedWell` is a copy of this version of the well. */
export function isEditOfWell(editedWell: Well, { id, updatedAt }: WellRecord): boolean {
  return editedWell.id === id && editedWell.updatedAt === updatedAt;
}

/** Stores an edited copy of a well, unless the well was edited since: a failed save can be retried much later. */
export function saveEditedWell(editedWell: Well): RecordUpdate {
  return (records, context) =>
    records.wells.some((well) => isEditOfWell(editedWell, well))
      ? updateWell(editedWell.id, () => editedWell)(records, context)
      : {};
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
