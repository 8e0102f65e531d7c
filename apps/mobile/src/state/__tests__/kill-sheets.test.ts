import { addCompletedKill } from "../../../../../dev/scenarios/completed-kill";
import { addSampleKillLog } from "../../../../../dev/scenarios/sample-kill-log";
import { addPreparedWell, addSampleKillSheet, backdateUpdate } from "../../../../../dev/scenarios/sample-records";
import { START_TIMESTAMP } from "../../../test/fake-services";
import { EMPTY_RECORDS } from "../../storage/collections";
import { listKillSheetChanges, rebaseKillSheet } from "../kill-sheets";
import { recordSlowRate } from "../pre-kick-data";
import { combineUpdates } from "../record-update";
import { findPumpedKillMud } from "../use-pumped-kill-mud";
import { assembleWell } from "../well-assembly";
import { confirmMudWeight, updateWell } from "../wells";

const CONTEXT = { currentTime: new Date(START_TIMESTAMP).toISOString(), generateId: () => crypto.randomUUID() };

/** Returns the records that `updates` create, with the first well and the first sheet. */
function createRecords(...updates) {
  const records = { ...EMPTY_RECORDS, ...combineUpdates(...updates)(EMPTY_RECORDS, CONTEXT) };
  return { ...records, well: assembleWell(records.wells[0], records), sheet: records.killSheets[0] };
}

function createSubseaRecords(sheetOverrides, ...updates) {
  return createRecords(addPreparedWell("subsea"), addSampleKillSheet("subsea", sheetOverrides), ...updates);
}

function changeWell(changes) {
  return updateWell("subsea", (well) => ({ ...well, ...changes }));
}

function retakeSlowRate(changes) {
  const reading = { pumpId: "pump-2", outputPerStroke: 0.119, scrSpm: 35, scrPressure: 520, chokeLineFriction: 150 };
  return updateWell("subsea", (well, { currentTime }) => recordSlowRate(well, { ...reading, ...changes }, currentTime));
}

describe.each([
  ["chokeLineId", 4, 3, changeWell],
  ["chokeLineLength", 4330, 4400, changeWell],
  ["surfaceLineVolume", undefined, 12, changeWell],
  ["scrPressure", 520, 560, retakeSlowRate],
  ["chokeLineFriction", 150, 180, retakeSlowRate],
])("a correction of the well's %s", (property, oldValue, newValue, createUpdate) => {
  const { sheet, well, pumps } = createSubseaRecords({}, createUpdate({ [property]: newValue }));
  const expectedChanges = [{ kind: "value", property, oldValue, newValue }];

  test("makes the sheet a draft", () => {
    expect(listKillSheetChanges({ sheet }, well, pumps)).toEqual(expectedChanges);
  });

  test("makes a sheet that was stored without the well's values a draft", () => {
    const entry = { sheet: { ...sheet, wellPreKickValues: undefined } };

    expect(listKillSheetChanges(entry, well, pumps)).toEqual(expectedChanges);
  });

  test("is taken by a recalculation, which clears the draft", () => {
    const rebasedSheet = rebaseKillSheet(sheet, well, pumps, well.mudWeight, START_TIMESTAMP);

    expect(rebasedSheet[property]).toBe(newValue);
    expect(listKillSheetChanges({ sheet: rebasedSheet }, well, pumps)).toEqual([]);
  });
});

test.each([
  ["a rate at another SPM", retakeSlowRate({ scrSpm: 45, scrPressure: 800 })],
  ["a rate of another pump", retakeSlowRate({ pumpId: "pump-1", scrPressure: 800 })],
  ["a deleted rate", changeWell({ slowRates: [] })],
  ["a new active pit volume", changeWell({ activePitVolume: 900 })],
])("%s does not make the sheet a draft", (_description, update) => {
  const { sheet, well, pumps } = createSubseaRecords({}, update);

  expect(listKillSheetChanges({ sheet }, well, pumps)).toEqual([]);
});

test("a recalculation keeps a value of the sheet that the well has not changed", () => {
  const { sheet, well, pumps } = createSubseaRecords({ scrPressure: 540 }, changeWell({ chokeLineId: 3 }));

  expect(rebaseKillSheet(sheet, well, pumps, well.mudWeight, START_TIMESTAMP).scrPressure).toBe(540);
});

test.each([
  [11.6, 520],
  [12.2, 550],
])("with a rate retaken in 12.2 ppg, a recalculation for %d ppg has %d psi", (mudWeight, expectedPressure) => {
  const { sheet, well, pumps } = createSubseaRecords(
    {},
    changeWell({ mudWeight: 12.2 }),
    retakeSlowRate({ scrPressure: 550 }),
  );

  expect(rebaseKillSheet(sheet, well, pumps, mudWeight, START_TIMESTAMP).scrPressure).toBe(expectedPressure);
});

describe("an unsaved sheet with a typed mud weight", () => {
  const { sheet, well, pumps } = createSubseaRecords({ wellMudWeight: 11.8 });
  const entry = { sheet, editedWell: { ...well, mudWeight: 11.8 } };

  test("is current while the well is as it was", () => {
    expect(listKillSheetChanges(entry, well, pumps)).toEqual([]);
  });

  test("is a draft once the well has another edit", () => {
    const newerWell = { ...well, updatedAt: CONTEXT.currentTime };

    expect(listKillSheetChanges(entry, newerWell, pumps)).toMatchObject([{ property: "mudWeight" }]);
  });
});

describe("findPumpedKillMud", () => {
  const preparedKill = [addPreparedWell("vertical"), addSampleKillSheet("vertical")];

  function findKillMudWeight(updates) {
    const { well, killSheets, killLogs } = createRecords(...updates);
    const entries = killSheets.map((sheet) => ({ sheet }));
    return findPumpedKillMud(well, entries, killLogs)?.kmw;
  }

  test.each([
    ["an ended kill", [addCompletedKill()]],
    [
      "a kill in progress",
      [...preparedKill, addSampleKillLog("vertical", "waitAndWeight", { stageName: "killCirculation", strokes: 840 })],
    ],
  ])("finds the kill mud of %s", (_description, updates) => {
    expect(findKillMudWeight(updates)).toBe(11);
  });

  test.each([
    ["a sheet without a log", preparedKill],
    [
      "the Driller's first circulation",
      [...preparedKill, addSampleKillLog("vertical", "drillers", { stageName: "firstCirculation", strokes: 840 })],
    ],
    ["a kill on another well", [addPreparedWell("horizontal"), addCompletedKill()]],
    ["a mud weight that was confirmed since", [addCompletedKill(), confirmMudWeight("vertical", 10)]],
    ["a well that was weighted up first", [addCompletedKill(), backdateUpdate(7, confirmMudWeight("vertical", 11))]],
  ])("finds none for %s", (_description, updates) => {
    expect(findKillMudWeight(updates)).toBeUndefined();
  });
});
