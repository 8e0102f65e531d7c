import { COLLECTIONS, FORMAT_VERSION, FORMAT_VERSION_KEY, type CollectionName, type Records } from "./collections";
import type { StorageCondition, SuspensionCause } from "./load-records";
import type { Store } from "./store";

/** Android can write a larger value, but cannot read it back. */
export const MAXIMUM_VALUE_BYTES = 1_000_000;

export type WriteError =
  | { readonly code: "writeFailed" }
  | { readonly code: "invalidRecord" }
  | { readonly code: "savingSuspended"; readonly cause: SuspensionCause }
  | { readonly code: "valueTooLarge"; readonly collectionName: CollectionName };

/**
 * Replacement collections, written in property order. Writes to several keys are not atomic, so order them such
 * that stopping after any one leaves valid data.
 */
export type RecordChanges = Partial<Records>;

/** Writes `changes` over `records`, and resolves to undefined on success. Calls must not overlap. */
type WriteChanges = (records: Records, changes: RecordChanges) => Promise<WriteError | undefined>;

/** A record that the next launch would reject must not be reported as saved. */
function hasInvalidRecord(name: CollectionName, oldItems: readonly unknown[], newItems: readonly unknown[]): boolean {
  const validatedItems = new Set(oldItems);
  return newItems.some((item) => !validatedItems.has(item) && !COLLECTIONS[name].schema.safeParse(item).success);
}

export function createRecordWriter(store: Store, condition: StorageCondition, generateId: () => string): WriteChanges {
  /** Values by key that must be stored before any record is. */
  const prerequisiteValues = new Map<string, string>();
  if (!condition.hasFormatVersion) prerequisiteValues.set(FORMAT_VERSION_KEY, String(FORMAT_VERSION));
  for (const { name, rawText } of condition.corruptCollections) {
    prerequisiteValues.set(`recovery.${COLLECTIONS[name].key}.${generateId()}`, rawText);
  }

  /** Collections whose stored text differs from memory: corrupt ones, and those of an interrupted write. */
  const divergedNames = new Set(condition.corruptCollections.map(({ name }) => name));

  async function synchronizeStore(records: Records): Promise<void> {
    for (const [key, value] of [...prerequisiteValues]) {
      await store.set(key, value);
      prerequisiteValues.delete(key);
    }
    for (const name of [...divergedNames].reverse()) {
      await store.set(COLLECTIONS[name].key, JSON.stringify(records[name]));
      divergedNames.delete(name);
    }
  }

  return async (records, changes) => {
    if (condition.suspensionCause) return { code: "savingSuspended", cause: condition.suspensionCause };

    const newRecords = { ...records, ...changes };
    const names = (Object.keys(changes) as CollectionName[]).filter((name) => newRecords[name] !== records[name]);
    if (names.some((name) => hasInvalidRecord(name, records[name], newRecords[name]))) return { code: "invalidRecord" };

    const writes = names.map((name) => ({ name, text: JSON.stringify(newRecords[name]) }));
    const oversizedWrite = writes.find(({ text }) => new TextEncoder().encode(text).length > MAXIMUM_VALUE_BYTES);
    if (oversizedWrite) return { code: "valueTooLarge", collectionName: oversizedWrite.name };

    try {
      await synchronizeStore(records);
      for (const { name, text } of writes) {
        await store.set(COLLECTIONS[name].key, text);
        divergedNames.add(name);
      }
      divergedNames.clear();
      return undefined;
    } catch {
      // Roll back. If that fails too, it is repeated before the next write.
      await synchronizeStore(records).catch(() => undefined);
      return { code: "writeFailed" };
    }
  };
}
