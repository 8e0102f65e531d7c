import { fireEvent, screen } from "@testing-library/react-native";
import { fillFields, getField, getFigureText, pressControl, renderApp, restartApp } from "../../../../test";
import { saveCapacity } from "../../../state/capacities";
import { selectUnitPreset } from "../../../state/settings";

const CAPACITIES_URL = "/capacities";
const DRILL_PIPE = { id: "drill-pipe", label: "5in DP", outerDiameter: 5, innerDiameter: 4.276, unitSystem: "field" };

async function addCapacity(textsByLabel) {
  await pressControl("Add capacity");
  await fillFields(textsByLabel);
  await pressControl("Save");
}

function getRow(name) {
  return screen.getByRole("button", { name });
}

describe("saved capacities", () => {
  test("lists an added capacity with its figures after a restart", async () => {
    const services = await renderApp(CAPACITIES_URL);
    await addCapacity({ Label: "5in DP", OD: "5", ID: "4,276" });

    await restartApp(services, CAPACITIES_URL);

    expect(getRow(/^5in DP/)).toHaveTextContent(/OD 5 · ID 4.276 in.*0.0178.*bbl\/ft.*Displ. 0.0065/);
  });

  test("lists no displacement without an OD", async () => {
    await renderApp(CAPACITIES_URL);

    await addCapacity({ Label: "Riser", ID: "19 1/2" });

    expect(getRow(/^Riser/)).not.toHaveTextContent(/Displ/);
  });

  test("shows the capacity while the ID is typed", async () => {
    await renderApp(CAPACITIES_URL, [selectUnitPreset("metric")]);
    await pressControl("Add capacity");

    await fillFields({ ID: "200" });

    // pi / 4 * 0.2² m²
    expect(getFigureText("Capacity")).toBe("0.03142 m³/m");
  });

  test("changes only the edited field of a capacity that is opened in other units", async () => {
    const { store, clock } = await renderApp(CAPACITIES_URL, [saveCapacity(DRILL_PIPE), selectUnitPreset("metric")]);
    const [storedCapacity] = store.readRecords("capacities");
    clock.timestamp += 1000;

    await pressControl(/^5in DP/);
    await fillFields({ Label: "Work string" });
    await pressControl("Save");

    expect(store.readRecords("capacities")).toEqual([{ ...storedCapacity, label: "Work string" }]);
  });

  test("returns to the empty state after the last capacity is deleted", async () => {
    await renderApp(CAPACITIES_URL, [saveCapacity(DRILL_PIPE)]);

    await pressControl(/^5in DP/);
    await pressControl("Delete");
    expect(screen.getByText("Delete 5in DP?")).toBeOnTheScreen();
    await pressControl("Delete");

    expect(screen.getByText("No capacities yet")).toBeOnTheScreen();
  });

  test.each([
    [{ ID: "4.276" }, "Enter label"],
    [{ Label: "5in DP", OD: "5" }, "Enter ID"],
    [{ Label: "5in DP", OD: "5", ID: "5" }, "ID must be smaller than OD"],
    [{ Label: "5in DP", ID: "108.6" }, "ID must be from 0.5 to 60 in"],
  ])("refuses %j", async (textsByLabel, expectedMessage) => {
    const { store } = await renderApp(CAPACITIES_URL);

    await addCapacity(textsByLabel);

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
    expect(store.readRecords("capacities")).toEqual([]);
  });

  test("keeps the form when the write fails", async () => {
    const { store } = await renderApp(CAPACITIES_URL);
    store.failNextWrite();

    await addCapacity({ Label: "5in DP", ID: "4.276" });

    expect(screen.getByText("Could not save")).toBeOnTheScreen();
    expect(getField("ID")).toHaveDisplayValue("4.276");
  });

  test("stores one capacity after a double tap on Save", async () => {
    const { store } = await renderApp(CAPACITIES_URL);
    await pressControl("Add capacity");
    await fillFields({ Label: "5in DP", ID: "4.276" });

    fireEvent.press(screen.getByRole("button", { name: "Save" }));
    await pressControl("Save");

    expect(store.readRecords("capacities")).toHaveLength(1);
  });
});

describe("standard sizes", () => {
  async function renderStandardSizes(query, updates) {
    await renderApp(CAPACITIES_URL, updates);
    await pressControl("Standard sizes", "radio");
    await fillFields({ "Search sizes": query });
  }

  // 8.681² / 1029.4 bbl/ft, and pi / 4 * 0.2205² m³/m
  test.each([
    ["field", /^9-5\/8 in · 47 lb\/ft/, /ID 8.681 in.*0.0732.*bbl\/ft/],
    ["metric", /^244.5 mm · 69.9 kg\/m/, /ID 220.5 mm.*0.03819.*m³\/m/],
    ["northSea", /^9-5\/8 in · 47 lb\/ft/, /ID 8.681 in.*38.19.*L\/m/],
  ])("shows a match in %s units", async (presetName, expectedTitle, expectedContent) => {
    await renderStandardSizes("9 5/8", [selectUnitPreset(presetName)]);

    expect(getRow(expectedTitle)).toHaveTextContent(expectedContent);
  });

  test("finds a size by its kind and OD without typing", async () => {
    await renderStandardSizes("");

    await pressControl("Tubing", "radio");
    await pressControl("2-7/8", "radio");

    expect(screen.getAllByText(/^Tubing · /).map(({ props }) => props.children)).toEqual([
      "Tubing · ID 2.441 in",
      "Tubing · ID 2.323 in",
      "Tubing · ID 2.259 in",
    ]);
  });

  test("shows the rest of a long list of matches on request", async () => {
    await renderStandardSizes("tubing");
    expect(screen.getAllByText(/^Tubing · /)).toHaveLength(8);

    await pressControl("Show all 15");

    expect(screen.getAllByText(/^Tubing · /)).toHaveLength(15);
  });

  test("does not match a saved capacity", async () => {
    await renderStandardSizes("work string", [saveCapacity({ ...DRILL_PIPE, label: "Work string" })]);

    expect(screen.getByText("No standard size matches")).toBeOnTheScreen();
  });

  test("shows a size's formulas on a tap", async () => {
    await renderStandardSizes("9.625 47");

    await pressControl(/^9-5\/8 in/);

    expect(screen.getByText("= 8.681² ÷ 1029.4")).toBeOnTheScreen();
    expect(screen.getByText("= (9.625² − 8.681²) ÷ 1029.4")).toBeOnTheScreen();
  });
});
