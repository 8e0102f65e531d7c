import {
  COLLECTION_NAMES,
  COLLECTIONS,
  EMPTY_RECORDS,
  FORMAT_VERSION,
  FORMAT_VERSION_KEY,
  type CollectionName,
  type Records,
} from "./collections";
import type { Store } from "./store";

/** Why nothing may be written: a write would replace records that the app has not read. */
export type SuspensionCause = "readFailed" | "newerFormat";

/** A collection with bad JSON or a rejected record. */
interface CorruptCollection {
  readonly name: CollectionName;
  readonly rawText: string;
}

export interface StorageCondition {
  readonly hasFormatVersion: boolean;
  readonly suspensionCause?: SuspensionCause;
  readonly corruptCollections: readonly CorruptCollection[];
}

export interface LoadResult {
  readonly records: Records;
  readonly condition: StorageCondition;
}

interface LoadedCollection {
  readonly name: CollectionName;
  readonly items: readonly unknown[];
  readonly corruption?: CorruptCollection;
  readonly hasReadFailed?: boolean;
}

export const EMPTY_LOAD_RESULT: LoadResult = {
  records: EMPTY_RECORDS,
  condition: { hasFormatVersion: false, corruptCollections: [] },
};

/** Resolves to undefined if the read fails. It is not retried: on iOS a second read returns null. */
function readText(store: Store, key: string): Promise<string | null | undefined> {
  return store.get(key).catch(() => undefined);
}

function parseJsonArray(text: string): unknown[] | undefined {
  try {
    const value: unknown = JSON.parse(text);
    return Array.isArray(value) ? value : undefined;
  } catch {
    return undefined;
  }
}

async function loadCollection(store: Store, name: CollectionName): Promise<LoadedCollection> {
  const { key, schema } = COLLECTIONS[name];
  const rawText = await readText(store, key);
  if (rawText === undefined) return { name, items: [], hasReadFailed: true };
  if (rawText === null) return { name, items: [] };

  const rawItems = parseJsonArray(rawText);
  const items = (rawItems ?? []).map((item) => schema.safeParse(item).data).filter((item) => item !== undefined);
  return { name, items, corruption: items.length === rawItems?.length ? undefined : { name, rawText } };
}

/** Reads and validates every collection. It never rejects, and writes nothing. */
export async function loadRecords(store: Store): Promise<LoadResult> {
  const versionText = await readText(store, FORMAT_VERSION_KEY);
  if (Number(versionText) > FORMAT_VERSION) {
    return { records: EMPTY_RECORDS, condition: { ...EMPTY_LOAD_RESULT.condition, suspensionCause: "newerFormat" } };
  }

  const collections = await Promise.all(COLLECTION_NAMES.map((name) => loadCollection(store, name)));
  const hasReadFailed = versionText === undefined || collections.some((collection) => collection.hasReadFailed);
  return {
    records: { ...EMPTY_RECORDS, ...Object.fromEntries(collections.map(({ name, items }) => [name, items])) },
    condition: {
      hasFormatVersion: Number(versionText) === FORMAT_VERSION,
      suspensionCause: hasReadFailed ? "readFailed" : undefined,
      corruptCollections: collections.flatMap(({ corruption }) => corruption ?? []),
    },
  };
}
