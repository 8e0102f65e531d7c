import { fireEvent, screen, within } from "@testing-library/react-native";
import { addUnpreparedWell, advanceTimers, fillFields, getField, pressControl, renderApp } from "../../../../test";
import { saveCapacity } from "../../../state/capacities";
import { selectUnitPreset } from "../../../state/settings";

const PICKER_LABEL = "Pick a saved or standard size";
const EMPTY_GEOMETRY = { holeSections: [], stringComponents: [] };
const METRIC_VALUES = { unitSystem: "metric", mdBit: 3000, tvdBit: 3000, shoeMd: 2000, shoeTvd: 2000, mudWeight: 1200 };

async function renderSheet(buttonLabel, { wellValues = {}, updates = [] } = {}) {
  const addWell = addUnpreparedWell("vertical", { ...EMPTY_GEOMETRY, ...wellValues });
  const services = await renderApp("/wells/vertical/geometry", [addWell, ...updates]);
  await pressControl(buttonLabel);
  return services;
}

async function pickSize(name, query = "") {
  await pressControl(PICKER_LABEL);
  await fillFields({ "Search sizes": query });
  await pressControl(name);
}

test("fills a component's OD and ID, and keeps its typed length", async () => {
  const { store } = await renderSheet("Add string component");
  await fillFields({ Length: "9000" });

  await pickSize(/^5 in · 19.5 lb\/ft/);
  await pressControl("Save");

  expect(store.readRecords("stringcomponents")).toMatchObject([
    { outerDiameter: 5, innerDiameter: 4.276, length: 9000 },
  ]);
});

test.each([
  ["metric", "220.4974"],
  ["northSea", "8.681"],
])("stores a casing's exact ID in a metric well that is shown in %s units", async (presetName, expectedText) => {
  const updates = [selectUnitPreset(presetName)];
  const { store } = await renderSheet("Add hole section", { wellValues: METRIC_VALUES, updates });

  await pickSize(/Casing · ID/, "9 5/8 47");
  expect(getField("ID")).toHaveDisplayValue(expectedText);
  await pressControl("Save");

  // 8.681 in * 25.4
  expect(store.readRecords("holesections")).toMatchObject([{ innerDiameter: 220.4974 }]);
});

test("converts a metric capacity to a field well", async () => {
  const capacity = { id: "hwdp", label: "Heavy pipe", outerDiameter: 127, innerDiameter: 76.2, unitSystem: "metric" };
  const { store } = await renderSheet("Add string component", { updates: [saveCapacity(capacity)] });

  await pickSize(/^Heavy pipe/);
  await pressControl("Save");

  expect(store.readRecords("stringcomponents")).toMatchObject([{ outerDiameter: 5, innerDiameter: 3 }]);
});

test("clears the OD when the picked capacity has none", async () => {
  const capacity = { id: "drill-pipe", label: "5in DP", innerDiameter: 4.276, unitSystem: "field" };
  await renderSheet("Add string component", { updates: [saveCapacity(capacity)] });
  await fillFields({ OD: "6.5" });

  await pickSize(/^5in DP/);

  expect(getField("OD")).toHaveDisplayValue("");
});

test("offers bit sizes first for open hole", async () => {
  await renderSheet("Add hole section");
  await pressControl("Open hole", "radio");

  await pickSize(/^8-1\/2 in bit/);

  expect(getField("ID")).toHaveDisplayValue("8.5");
});

test("lists the matches of the selected kind first", async () => {
  await renderSheet("Add string component");
  await pressControl("HWDP", "radio");
  await pressControl(PICKER_LABEL);

  await fillFields({ "Search sizes": "4 1/2" });

  expect(screen.getAllByText(/ · ID /)[0]).toHaveTextContent("HWDP · ID 2.750 in");
});

test("offers no bit for a string component", async () => {
  await renderSheet("Add string component");
  await pressControl(PICKER_LABEL);

  await fillFields({ "Search sizes": "12 1/4" });

  expect(screen.getByText("No standard size matches")).toBeOnTheScreen();
});

test("refuses a picked pipe that is larger than the hole", async () => {
  const holeSections = [{ kind: "openHole", innerDiameter: 8.5, topMd: 0, bottomMd: 10_000 }];
  await renderSheet("Add string component", { wellValues: { holeSections } });

  await pickSize(/^9-1\/2 in/, "9 1/2 collar");
  await pressControl("Save");

  expect(screen.getByText("Pipe larger than hole")).toBeOnTheScreen();
});

test("saves the typed size as a capacity and returns to the form", async () => {
  const { store } = await renderSheet("Add string component");
  await fillFields({ OD: "5 7/8", ID: "5.153", Length: "9000" });

  await pickSize(/^Save the typed size/);
  await fillFields({ Label: "Landing string" });
  fireEvent.press(within(screen.getByLabelText("New capacity")).getByRole("button", { name: "Save" }));
  await advanceTimers();

  expect(store.readRecords("capacities")).toMatchObject([
    { label: "Landing string", outerDiameter: 5.875, innerDiameter: 5.153, unitSystem: "field" },
  ]);
  expect(screen.queryByLabelText("Search sizes")).toBeNull();
  expect(getField("Length")).toHaveDisplayValue("9000");
});
