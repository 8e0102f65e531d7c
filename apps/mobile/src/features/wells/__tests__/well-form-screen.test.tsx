import { screen } from "@testing-library/react-native";
import { addCompletedKill } from "../../../../../../dev/scenarios/completed-kill";
import {
  addPreparedWell,
  addSampleKillSheet,
  fillFields,
  getField,
  pressControl,
  renderApp,
  selectOption,
} from "../../../../test";

const VALID_FIELDS = {
  "Well name": "Test 1",
  "Bit MD": "10000",
  "Bit TVD": "9000",
  "Shoe MD": "6500",
  "Shoe TVD": "6400",
  "Mud weight": "10",
};

async function saveNewWell(fields) {
  const { store } = await renderApp("/wells/new");
  await fillFields({ ...VALID_FIELDS, ...fields });
  await pressControl("Save");
  return store;
}

test("opens the overview of a saved well, with Home behind it", async () => {
  await saveNewWell({});
  expect(screen.getByRole("heading", { name: "Test 1" })).toBeOnTheScreen();

  await pressControl("Back");

  expect(screen).toHavePathname("/");
});

test('reads "10,5" as 10.5 ppg', async () => {
  const store = await saveNewWell({ "Mud weight": "10,5" });

  expect(store.readRecords("wells")).toMatchObject([{ mudWeight: 10.5 }]);
});

test("accepts a toe-up well", async () => {
  const store = await saveNewWell({ "Bit MD": "5500", "Bit TVD": "2450", "Shoe MD": "2670", "Shoe TVD": "2500" });

  expect(store.readRecords("wells")).toHaveLength(1);
});

test.each([
  [{ "Bit MD": "10,000" }, "Bit MD could mean 10000 or 10"],
  [{ "Well name": "  " }, "Enter well name"],
  [{ "Well name": "x".repeat(61) }, "Well name can have at most 60 characters"],
  [{ "Mud weight": "1200" }, "Mud weight must be from 4 to 30 ppg"],
  [{ "Mud weight": "12abc" }, "Mud weight is not a number"],
  [{ "Bit TVD": "10001" }, "TVD cannot be more than MD"],
  [{ "Shoe MD": "10500" }, "The shoe cannot be below the bit"],
  [{ "Shoe TVD": "2000" }, "TVD changes by more than MD"],
])("refuses %j", async (fields, expectedMessage) => {
  const store = await saveNewWell(fields);

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  expect(store.writtenKeys).toEqual([]);
});

test("moves the riser and the casing top with the water depth", async () => {
  const { store } = await renderApp("/wells/subsea/edit", [addPreparedWell("subsea")]);

  await fillFields({ "Water depth": "5000" });
  await pressControl("Save");

  expect(store.readRecords("holesections")).toMatchObject([
    { kind: "riser", bottomMd: 5080 },
    { kind: "casing", topMd: 5080 },
    { kind: "openHole" },
  ]);
});

test("removes the riser from a well that becomes a surface well", async () => {
  const { store } = await renderApp("/wells/subsea/edit", [addPreparedWell("subsea")]);

  await selectOption("BOP type", "Surface");
  await pressControl("Save");

  expect(store.readRecords("holesections")).toMatchObject([{ kind: "casing", topMd: 0 }, { kind: "openHole" }]);
});

test("refuses a riser that the string cannot pass", async () => {
  await renderApp("/wells/subsea/edit", [addPreparedWell("subsea")]);

  await fillFields({ "Riser ID": "8" });

  expect(screen.getByText("Pipe larger than hole")).toBeOnTheScreen();
});

test("deepens the open hole with the bit", async () => {
  const { store } = await renderApp("/wells/vertical/edit", [addPreparedWell("vertical")]);

  await fillFields({ "Bit MD": "10500" });
  await pressControl("Save");

  expect(store.readRecords("holesections").at(-1).bottomMd).toBe(10500);
});

test("clears the leak-off test when the shoe moves", async () => {
  const { store } = await renderApp("/wells/vertical/edit", [addPreparedWell("vertical")]);

  await fillFields({ "Shoe MD": "7000", "Shoe TVD": "7000" });
  await pressControl("Save");

  expect(store.readRecords("wells")[0]).not.toHaveProperty("leakOffTest");
});

describe("moving a shoe down from the end of build", () => {
  const kickOff = { md: 7300, tvd: 7300 };

  test.each([
    ["Drilled ahead", [kickOff, { md: 8400, tvd: 8000 }]],
    ["Correct the depth", [kickOff]],
  ])("with %s leaves the survey stations %j", async (causeLabel, expectedStations) => {
    const { store } = await renderApp("/wells/horizontal/edit", [addPreparedWell("horizontal")]);
    await fillFields({ "Shoe MD": "12000" });

    await pressControl(causeLabel, "radio");
    await pressControl("Save");

    expect(store.readRecords("wells")[0].surveyStations).toEqual(expectedStations);
  });
});

describe("a duplicate for the next hole section", () => {
  async function duplicateWell(shoeDepth) {
    const { store } = await renderApp("/wells/subsea/duplicate", [addPreparedWell("subsea")]);
    await fillFields({ "Bit MD": "17000", "Bit TVD": "17000", "Shoe MD": shoeDepth, "Shoe TVD": shoeDepth });
    await pressControl("Save");
    return store;
  }

  test.each(["15180", "15200", "15500"])("does not extend the old hole below a shoe at %s ft", async (shoeDepth) => {
    const store = await duplicateWell(shoeDepth);

    expect(store.readRecords("wells")).toHaveLength(2);
    expect(store.readRecords("holesections").at(-1)).toMatchObject({ innerDiameter: 12.25, bottomMd: 15200 });
  });

  test("offers the liner from the old shoe to the new one as the next section", async () => {
    await duplicateWell("15200");

    await pressControl("Add hole section");

    expect(screen.getByRole("radio", { name: "Liner" })).toBeChecked();
    expect(["Top MD", "Bottom MD"].map((label) => getField(label).props.value)).toEqual(["11800", "15200"]);
  });
});

describe("leaving an edited form", () => {
  async function leaveEditedForm() {
    await renderApp("/");
    await pressControl("New well");
    await fillFields({ "Well name": "Half done" });
    await pressControl("Back");
  }

  test("keeps the text on Keep editing", async () => {
    await leaveEditedForm();

    await pressControl("Keep editing");

    expect(getField("Well name")).toHaveDisplayValue("Half done");
  });

  test("goes back on Discard", async () => {
    await leaveEditedForm();

    await pressControl("Discard");

    expect(screen).toHavePathname("/");
  });
});

describe("a duplicate", () => {
  async function duplicateWell() {
    const { store } = await renderApp("/wells/vertical/edit", [
      addPreparedWell("vertical"),
      addSampleKillSheet("vertical"),
    ]);
    await pressControl("Duplicate well");
    await pressControl("Save");
    return store;
  }

  test("needs its mud weight while the well has the one from before a kill", async () => {
    await renderApp("/wells/vertical/duplicate", [addCompletedKill()]);

    expect(screen.getByText("Which mud is in the well?")).toBeOnTheScreen();
    expect(getField("Mud weight")).toHaveDisplayValue("");
  });

  test("for another well takes no survey station from the old shoe", async () => {
    const { store } = await renderApp("/wells/vertical/duplicate", [addPreparedWell("vertical")]);
    await fillFields({ "Bit MD": "12500", "Bit TVD": "10200", "Shoe MD": "8200", "Shoe TVD": "6700" });

    await pressControl("Save");

    expect(store.readRecords("wells").map(({ surveyStations }) => surveyStations)).toEqual([[], []]);
  });

  test("has its own copy of the geometry", async () => {
    const store = await duplicateWell();

    expect(screen.getByRole("heading", { name: "Redbank 14 copy" })).toBeOnTheScreen();
    expect(new Set(store.readRecords("stringcomponents").map(({ id }) => id)).size).toBe(6);
  });

  test("has no kill sheet, slow rate or leak-off test", async () => {
    await duplicateWell();

    await pressControl("Kill Sheets", "tab");

    expect(screen.getByText("No kill sheets yet")).toBeOnTheScreen();
    expect(screen.getByText("A full kill sheet needs a slow rate and the LOT/FIT.")).toBeOnTheScreen();
  });
});

test("leaves the well's form before the deletion is written", async () => {
  const { store } = await renderApp("/wells/vertical/edit", [addPreparedWell("vertical")]);
  jest.spyOn(store, "set").mockReturnValue(new Promise(() => undefined));

  await pressControl("Delete well");
  await pressControl("Delete");

  expect(screen.getByRole("button", { name: "Kick" })).toBeOnTheScreen();
});

test("returns to Home after Delete well", async () => {
  await renderApp("/wells/vertical/edit", [addPreparedWell("vertical")]);

  await pressControl("Delete well");
  await pressControl("Delete");

  expect(screen.getByText("No wells yet")).toBeOnTheScreen();
});
