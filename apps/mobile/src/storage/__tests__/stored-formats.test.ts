import { createFakeStore } from "../../../test/fake-store";
import { COLLECTION_NAMES, COLLECTIONS } from "../collections";
import { loadRecords } from "../load-records";
import formatVersion1 from "./format-version-1.json";

// A fixture is what a released version stored, so it is never edited.
function createStoreFromFixture(fixture) {
  return createFakeStore(new Map(Object.entries(fixture).map(([key, value]) => [key, JSON.stringify(value)])));
}

test.each(COLLECTION_NAMES)("format version 1 opens with every field of its %s", async (collectionName) => {
  const { records } = await loadRecords(createStoreFromFixture(formatVersion1));

  expect(records[collectionName]).not.toHaveLength(0);
  expect(records[collectionName]).toMatchObject(formatVersion1[COLLECTIONS[collectionName].key]);
});
