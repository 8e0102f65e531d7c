import type { Store } from "@standpipe/mobile/src/storage/store";

/** A Store on `values`, which it reads and changes in place. */
export function createMemoryStore(values: Map<string, string>): Store {
  return {
    get: async (key) => values.get(key) ?? null,
    set: async (key, value) => {
      values.set(key, value);
    },
    clear: async () => values.clear(),
  };
}
