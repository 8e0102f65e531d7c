import type { SavedCapacity } from "../storage/schemas/saved-capacity";
import { upsertRecord, type RecordUpdate } from "./record-update";

export function saveCapacity(capacity: Omit<SavedCapacity, "createdAt">): RecordUpdate {
  return ({ capacities }, { currentTime }) => {
    const createdAt = capacities.find(({ id }) => id === capacity.id)?.createdAt ?? currentTime;
    return { capacities: upsertRecord(capacities, { ...capacity, createdAt }) };
  };
}

/** Wells are not affected: they hold their own copy of a picked size's diameters. */
export function deleteCapacity(capacityId: string): RecordUpdate {
  return ({ capacities }) => ({ capacities: capacities.filter(({ id }) => id !== capacityId) });
}
