import type { Records } from "../storage/collections";
import type { RecordChanges } from "../storage/record-writer";

export interface UpdateContext {
  /** ISO 8601. */
  readonly currentTime: string;
  readonly generateId: () => string;
}

/** An action on the stored records. It runs in the write queue, so `records` includes every earlier update. */
export type RecordUpdate = (records: Records, context: UpdateContext) => RecordChanges;

/** Replaces the record that has the same id, or appends `record`. */
export function upsertRecord<Item extends { readonly id: string }>(items: readonly Item[], record: Item): Item[] {
  return items.some(({ id }) => id === record.id)
    ? items.map((item) => (item.id === record.id ? record : item))
    : [...items, record];
}

/** Combines updates into one that succeeds or fails as a whole. Each sees the changes of those before it. */
export function combineUpdates(...updates: readonly RecordUpdate[]): RecordUpdate {
  return (records, context) =>
    updates.reduce<RecordChanges>(
      (changes, update) => ({ ...changes, ...update({ ...records, ...changes }, context) }),
      {},
    );
}
