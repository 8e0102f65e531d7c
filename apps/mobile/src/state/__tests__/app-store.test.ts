import { updateBitDepth } from "@standpipe/engine";
import { addManyWells } from "../../../../../dev/scenarios/large-records";
import { addPreparedWell, addSampleKillSheet, addUnpreparedWell } from "../../../../../dev/scenarios/sample-records";
import { createStoredValues } from "../../../../../dev/scenarios/stored-values";
import { createFakeServices, START_TIMESTAMP } from "../../../test/fake-services";
import { loadAppStore } from "../app-store";
import { combineUpdates } from "../record-update";
import { deleteWell, updateWell } from "../wells";

function createServices() {
  return createFakeServices(
    createStoredValues(
      [addPreparedWell("subsea"), addSampleKillSheet("subsea"), addPreparedWell("tapered")],
      START_TIMESTAMP,
    ),
  );
}

async function loadState(services) {
  return (await loadAppStore(services)).getState();
}

function listRecoveredTexts({ store }) {
  return [...store.values].filter(([key]) => key.startsWith("recovery.")).map(([, text]) => text);
}

const addWell = addUnpreparedWell("vertical");
const deepenWell = updateWell("subsea", (well) => updateBitDepth(well, { mdBit: 16_000, tvdBit: 16_000 }).value);

test("writes the format version before the first record", async () => {
  const services = createFakeServices();

  await (await loadState(services)).applyUpdate(addWell);

  expect(services.store.writtenKeys).toEqual(["formatversion", "holesections", "stringcomponents", "wells"]);
});

test("changes memory only after the write resolves", async () => {
  const services = createServices();
  const appStore = await loadAppStore(services);
  const wellCountsDuringWrites = [];
  services.store.set = async () => wellCountsDuringWrites.push(appStore.getState().records.wells.length);

  await appStore.getState().applyUpdate(addWell);

  expect(wellCountsDuringWrites).toEqual([2, 2, 2]);
  expect(appStore.getState().records.wells).toHaveLength(3);
});

test("keeps both of two overlapping updates", async () => {
  const services = createServices();
  const { applyUpdate } = await loadState(services);

  await Promise.all([applyUpdate(addWell), applyUpdate(addUnpreparedWell("horizontal"))]);

  expect(services.store.readRecords("wells")).toHaveLength(4);
});

test("refuses a record that the next launch would reject", async () => {
  const { applyUpdate } = await loadState(createServices());

  expect(await applyUpdate(addUnpreparedWell("vertical", { mudWeight: Number.NaN }))).toEqual({
    code: "invalidRecord",
  });
});

test("has room for 100 wells and 300 kill sheets", async () => {
  const services = { ...createFakeServices(), generateId: () => crypto.randomUUID() };

  await (await loadState(services)).applyUpdate(addManyWells);

  expect(services.store.readRecords("killsheets")).toHaveLength(300);
});

test("measures the size limit in bytes, not characters", async () => {
  const { applyUpdate } = await loadState(createServices());

  const error = await applyUpdate(addUnpreparedWell("vertical", { pumpId: "井".repeat(400_000) }));

  expect(error).toEqual({ code: "valueTooLarge", collectionName: "wells" });
});

describe.each([
  ["bad JSON", () => '[{"id":'],
  ["a value that is not an array", () => '{"id":"1"}'],
  ["an invalid record", (text) => text.replace('"mudWeight":13', '"mudWeight":-13')],
])("a key with %s", (_description, corruptText) => {
  function createCorruptServices() {
    const services = createServices();
    const corruptedText = corruptText(services.store.values.get("wells"));
    services.store.values.set("wells", corruptedText);
    return { services, corruptedText };
  }

  test("is copied to a recovery key once, before the next write", async () => {
    const { services, corruptedText } = createCorruptServices();

    await (await loadState(services)).applyUpdate(addWell);
    await (await loadState(services)).applyUpdate(addWell);

    expect(services.store.writtenKeys[0]).toMatch(/^recovery\.wells\./);
    expect(listRecoveredTexts(services)).toEqual([corruptedText]);
  });

  test("is not overwritten if the copy fails", async () => {
    const { services, corruptedText } = createCorruptServices();
    const { set } = services.store;
    services.store.set = (key, value) =>
      key.startsWith("recovery.") ? Promise.reject(new Error("Write failed")) : set(key, value);

    await (await loadState(services)).applyUpdate(addWell);

    expect(services.store.values.get("wells")).toBe(corruptedText);
  });
});

describe.each([
  ["readFailed", (store) => store.failNextRead("pumps")],
  ["readFailed", (store) => store.failNextRead("formatversion")],
  ["newerFormat", (store) => store.values.set("formatversion", "2")],
])("suspension by %s (%#)", (cause, injectFault) => {
  test("refuses every write", async () => {
    const services = createServices();
    injectFault(services.store);

    const error = await (await loadState(services)).applyUpdate(addWell);

    expect(error).toEqual({ code: "savingSuspended", cause });
    expect(services.store.writtenKeys).toEqual([]);
  });

  test("ends when all data is deleted", async () => {
    const services = createServices();
    injectFault(services.store);
    const { applyUpdate, deleteAllData } = await loadState(services);

    await deleteAllData();
    await applyUpdate(addWell);

    expect(services.store.readRecords("wells")).toMatchObject([{ id: "vertical" }]);
  });
});

test("deleting all data removes recovery keys and cached PDFs", async () => {
  const services = createServices();
  services.store.values.set("recovery.wells.1", "[");

  await (await loadState(services)).deleteAllData();

  expect(services.store.values.size).toBe(0);
  expect(services.pdf.deleteCachedFiles).toHaveBeenCalled();
});

describe.each([
  ["creating or duplicating a well", addWell, 3],
  ["changing the water depth", updateWell("subsea", (well) => ({ ...well, waterDepth: 5000 })), 2],
  [
    "editing the string",
    updateWell("subsea", (well) => ({ ...well, stringComponents: well.stringComponents.slice(1) })),
    2,
  ],
  ["updating the depth", deepenWell, 3],
  ["calculating a sheet at a new depth", combineUpdates(deepenWell, addSampleKillSheet("subsea", { id: "second" })), 4],
  ["deleting a well", deleteWell("subsea"), 5],
])("%s", (_description, update, writeCount) => {
  const successCounts = Array.from({ length: writeCount }, (_, index) => index);

  test.each(successCounts)("is rolled back when a write fails after %i successful ones", async (successCount) => {
    const services = createServices();
    const { records, applyUpdate } = await loadState(services);
    services.store.failNextWrite(successCount);

    expect(await applyUpdate(update)).toEqual({ code: "writeFailed" });
    expect((await loadState(services)).records).toEqual(records);
  });

  test.each(successCounts)("leaves valid data when writing stops for good after %i writes", async (successCount) => {
    const services = createServices();
    services.store.failAllWrites(successCount);
    await (await loadState(services)).applyUpdate(update);

    const { records, condition } = await loadState(services);

    expect(condition.corruptCollections).toEqual([]);
    for (const { id: wellId } of records.wells) {
      expect(records.holeSections).toContainEqual(expect.objectContaining({ wellId }));
      expect(records.stringComponents).toContainEqual(expect.objectContaining({ wellId }));
    }
  });

  test("is rolled back before the next write if the first rollback fails", async () => {
    const services = createServices();
    const { records, applyUpdate } = await loadState(services);
    services.store.failAllWrites(1);
    await applyUpdate(update);
    services.store.allowWrites();

    await applyUpdate(({ pumps }) => ({ pumps: [...pumps] }));

    expect((await loadState(services)).records).toEqual(records);
  });
});
