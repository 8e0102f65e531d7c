import { combineUpdates, type RecordUpdate } from "@standpipe/mobile/src/state/record-update";
import { acceptDisclaimer } from "@standpipe/mobile/src/state/settings";
import {
  COLLECTION_NAMES,
  COLLECTIONS,
  EMPTY_RECORDS,
  FORMAT_VERSION,
  FORMAT_VERSION_KEY,
} from "@standpipe/mobile/src/storage/collections";

const UUID_LENGTH = 36;

/** Returns what a Store holds after the disclaimer is accepted and `updates` are applied at `timestamp`. */
export function createStoredValues(updates: readonly RecordUpdate[], timestamp: number): Map<string, string> {
  let idCount = 0;
  const context = {
    currentTime: new Date(timestamp).toISOString(),
    generateId: () => String((idCount += 1)).padStart(UUID_LENGTH, "0"),
  };
  const records = { ...EMPTY_RECORDS, ...combineUpdates(acceptDisclaimer(), ...updates)(EMPTY_RECORDS, context) };
  return new Map([
    [FORMAT_VERSION_KEY, String(FORMAT_VERSION)],
    ...COLLECTION_NAMES.map((name): [string, string] => [COLLECTIONS[name].key, JSON.stringify(records[name])]),
  ]);
}
