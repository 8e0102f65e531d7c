import { createMemoryStore } from "../../../dev/memory-store";

/** A Store in memory that can be told to fail. */
export function createFakeStore(values = new Map()) {
  const memoryStore = createMemoryStore(values);
  const unreadableKeys = new Set();
  const writtenKeys = [];
  let writeIndex = 0;
  let shouldFailWrite = () => false;

  return {
    values,
    /** The key of each successful write, in order. */
    writtenKeys,
    clear: memoryStore.clear,
    async get(key) {
      if (unreadableKeys.delete(key)) throw new Error(`Read of key ${key} failed`);
      return memoryStore.get(key);
    },
    async set(key, value) {
      writeIndex += 1;
      if (shouldFailWrite(writeIndex)) throw new Error(`Write of key ${key} failed`);
      writtenKeys.push(key);
      await memoryStore.set(key, value);
    },
    readRecords: (key) => JSON.parse(values.get(key) ?? "[]"),
    failNextRead: (key) => unreadableKeys.add(key),
    /** Fails one write, after `successCount` further successful ones. */
    failNextWrite(successCount = 0) {
      const failingIndex = writeIndex + successCount + 1;
      shouldFailWrite = (index) => index === failingIndex;
    },
    /** Fails every write, after `successCount` further successful ones. */
    failAllWrites(successCount = 0) {
      const lastSuccessIndex = writeIndex + successCount;
      shouldFailWrite = (index) => index > lastSuccessIndex;
    },
    allowWrites() {
      shouldFailWrite = () => false;
    },
  };
}
