import { screen } from "@testing-library/react-native";
import {
  addPreparedWell,
  addSampleKillSheet,
  fillFields,
  getFigureText,
  getPrintedText,
  navigateTo,
  pressControl,
  renderApp,
} from ".";
import { selectUnitPreset } from "../src/state/settings";

describe("a North Sea kill sheet", () => {
  async function calculateNorthSeaSheet() {
    const services = await renderApp("/wells/new", [selectUnitPreset("northSea")]);
    await fillFields({
      "Well name": "15/9-F-12",
      "Bit MD": "3000",
      "Bit TVD": "3000",
      "Shoe MD": "2000",
      "Shoe TVD": "2000",
      "Mud weight": "1,52",
    });
    await pressControl("Save");
    await pressControl("Kill Sheets", "tab");
    await pressControl("Kick");
    await fillFields({ SIDPP: "22", "Slow rate pressure": "42" });
    await pressControl("Calculate");
    return services;
  }

  test("shows sg and bar", async () => {
    await calculateNorthSeaSheet();

    expect(["Kill mud weight", "ICP", "FCP"].map(getFigureText)).toEqual(["1.60 sg", "64.0 bar", "44.2 bar"]);
  });

  test("charts bar", async () => {
    await calculateNorthSeaSheet();

    expect(screen.getByLabelText(/^Pressure chart.*ICP 64\.0 bar to FCP 44\.2 bar/)).toBeOnTheScreen();
  });

  test("prints sg and bar", async () => {
    const services = await calculateNorthSeaSheet();

    await pressControl("Print");

    expect(getPrintedText(services)).toContain("Kill mud weight 1.60 sg ICP 64.0 bar FCP 44.2 bar");
  });
});

test("a well saved untouched in metric keeps its field values exactly", async () => {
  const { store } = await renderApp("/settings", [addPreparedWell("subsea", { mudWeight: 12 })]);
  const [originalWell] = store.readRecords("wells");
  await pressControl("Metric", "radio");
  await navigateTo("/wells/subsea/edit");

  await pressControl("Save");
  await pressControl("Field", "radio");

  expect(store.readRecords("wells")).toEqual([
    { ...originalWell, mudWeight: 12, updatedAt: "2027-01-09T03:12:00.000Z" },
  ]);
});

test("a kill sheet recalculated untouched in metric keeps its exact kill mud weight", async () => {
  const { store } = await renderApp("/kill-sheets/vertical", [
    selectUnitPreset("metric"),
    addPreparedWell("vertical"),
    addSampleKillSheet("vertical"),
  ]);

  await pressControl("Edit");
  await pressControl("Calculate");

  expect(store.writtenKeys).toEqual(["killsheets"]);
  expect(store.readRecords("killsheets")).toMatchObject([{ sidpp: 520, results: { kmw: 11 } }]);
});

test("a converted kill mud weight rounds up, and a converted MAASP down", async () => {
  await renderApp("/kill-sheets/vertical", [
    selectUnitPreset("metric"),
    addPreparedWell("vertical"),
    addSampleKillSheet("vertical"),
  ]);

  // 11.0 ppg is 1318.09 kg/m³, and 1419.6 psi is 9787.8 kPa.
  expect(["Kill mud weight", "MAASP"].map(getFigureText)).toEqual(["1319 kg/m³", "9787 kPa"]);
});

test("a well's header names its own system and the display units", async () => {
  await renderApp("/wells/vertical/geometry", [selectUnitPreset("metric"), addPreparedWell("vertical")]);

  expect(screen.getByText("Surface · Field units, shown in metric")).toBeOnTheScreen();
});

test("a converted leak-off density is prefilled rounded down", async () => {
  await renderApp("/wells/subsea/kick", [selectUnitPreset("northSea"), addPreparedWell("subsea")]);

  await pressControl(/^LOT/);

  // 13.9 ppg is 1.6656 sg.
  expect(screen.getByLabelText("LOT/FIT mud weight")).toHaveDisplayValue("1.665");
});
