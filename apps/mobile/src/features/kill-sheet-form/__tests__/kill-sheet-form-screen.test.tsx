import { fireEvent, screen } from "@testing-library/react-native";
import { TextInput } from "react-native";
import {
  addPreparedWell,
  addSampleKillSheet,
  addUnpreparedWell,
  advanceTimers,
  fillFields,
  getField,
  getFigureText,
  navigateTo,
  pressControl,
  renderApp,
  selectOption,
} from "../../../../test";
import { recordSlowRate } from "../../../state/pre-kick-data";
import { updateWell } from "../../../state/wells";

const KICK_URL = "/wells/vertical/kick";

function getFocusedField() {
  const focusedLabel = TextInput.prototype.focus.mock.contexts.at(-1)?.props["aria-label"];
  return focusedLabel ? getField(focusedLabel) : screen.getAllByDisplayValue(/^/).find(({ props }) => props.autoFocus);
}

/** Performs one touch: a digit or Next on the keypad, or a button. */
async function performTouch(touch) {
  if (touch === "Next") fireEvent(getFocusedField(), "submitEditing");
  else if (/\d/.test(touch)) fireEvent.changeText(getFocusedField(), getFocusedField().props.value + touch);
  else await pressControl(touch);
  await advanceTimers();
}

test.each([
  ["vertical", 1120],
  ["subsea", 1040],
])("12 touches lead from Home to a saved schedule on the prepared %s well", async (sampleId, expectedIcp) => {
  const touches = ["Kick", "5", "2", "0", "Next", "7", "2", "0", "Next", "1", "5", "Calculate"];
  const { store } = await renderApp("/", [addPreparedWell(sampleId)]);
  TextInput.prototype.focus.mockClear();

  for (const touch of touches) await performTouch(touch);

  expect(screen.getAllByRole("row")).toHaveLength(11);
  expect(store.readRecords("killsheets")).toMatchObject([
    { sidpp: 520, sicp: 720, pitGain: 15, results: { icp: expectedIcp } },
  ]);
});

test("never prefills the kick readings", async () => {
  await renderApp(KICK_URL, [addPreparedWell("vertical"), addSampleKillSheet("vertical")]);

  expect(["SIDPP", "SICP", "Pit gain"].map((label) => getField(label).props.value)).toEqual(["", "", ""]);
});

test("shows the kill mud weight while SIDPP is typed", async () => {
  await renderApp(KICK_URL, [addPreparedWell("vertical")]);

  fireEvent.changeText(getField("SIDPP"), "520");

  expect(getFigureText("Kill mud weight")).toBe("11.0 ppg");
});

test("refuses a negative SIDPP, and removes the earlier kill mud weight", async () => {
  await renderApp(KICK_URL, [addPreparedWell("vertical")]);
  await fillFields({ SIDPP: "520" });

  await fillFields({ SIDPP: "-520" });
  await pressControl("Calculate");

  expect(screen.getByText("SIDPP must be from 0 to 30000 psi")).toBeOnTheScreen();
  expect(getFigureText("Kill mud weight")).toBe("Needs SIDPP");
});

test("marks a slow rate older than 12 hours", async () => {
  await renderApp("/wells/horizontal/kick", [addPreparedWell("horizontal")]);

  expect(screen.getByText("Old: taken 4 days ago")).toBeOnTheScreen();
});

test("keeps the age of a slow rate that is used unchanged", async () => {
  const { store } = await renderApp("/wells/horizontal/kick", [addPreparedWell("horizontal")]);
  const [{ slowRates }] = store.readRecords("wells");

  await fillFields({ SIDPP: "620" });
  await pressControl("Calculate");

  expect(store.readRecords("wells")[0].slowRates).toEqual(slowRates);
});

test("remembers what was typed for a well with nothing recorded", async () => {
  await renderApp("/wells/subsea/kick", [addUnpreparedWell("subsea")]);
  await fillFields({ SIDPP: "450", "Slow rate pressure": "520", "Slow rate": "35", "Choke line friction": "150" });
  await fillFields({ "LOT/FIT mud weight": "13.9", "Choke line ID": "4", "Choke line length": "4330" });
  await pressControl("Add pump");
  await pressControl("Known output", "radio");
  await fillFields({ "Output per stroke": "0.119" });
  await pressControl("Save");
  await pressControl("Calculate");

  await navigateTo("/wells/subsea/kill-sheets");

  expect(screen.getByText("Ready for a kick")).toBeOnTheScreen();
});

test("saves a depth updated on a new sheet to the well too", async () => {
  const { store } = await renderApp(KICK_URL, [addPreparedWell("vertical")]);
  await fillFields({ SIDPP: "520" });
  await pressControl(/^Bit depth/);
  await fillFields({ "Bit MD": "12500", "Bit TVD": "12500" });
  await pressControl("Save");

  await pressControl("Calculate");

  // 10 + 520 / (0.052 * 12500)
  expect(getFigureText("Kill mud weight")).toBe("10.8 ppg");
  expect(store.readRecords("wells")).toMatchObject([{ mdBit: 12500 }]);
  expect(screen.queryByText("Draft")).toBeNull();
});

test("fills the pressure of another recorded rate", async () => {
  const reading = { pumpId: "pump-1", outputPerStroke: 0.1, scrSpm: 40, scrPressure: 900 };
  await renderApp(KICK_URL, [
    addPreparedWell("vertical"),
    updateWell("vertical", (well, { currentTime }) => recordSlowRate(well, reading, currentTime)),
  ]);
  await pressControl(/^Slow rate/);

  await pressControl("40 SPM", "radio");

  expect(getField("Slow rate pressure")).toHaveDisplayValue("900");
});

test("refuses a recorded pressure at another SPM", async () => {
  const { store } = await renderApp(KICK_URL, [addPreparedWell("vertical")]);
  await pressControl(/^Slow rate/);

  await fillFields({ SIDPP: "520", "Slow rate": "40" });
  await pressControl("Calculate");

  expect(screen.getByText("This pressure was taken at 30 SPM")).toBeOnTheScreen();
  expect(store.writtenKeys).toEqual([]);
});

test("clears the slow rate when a pump without one is picked", async () => {
  await renderApp(KICK_URL, [addPreparedWell("vertical"), addPreparedWell("subsea")]);
  await pressControl(/^Slow rate/);

  await selectOption("Pump", "Pump 2");

  expect(getField("Slow rate pressure")).toHaveDisplayValue("");
});

describe("the kick time", () => {
  test("can be set earlier", async () => {
    await renderApp(KICK_URL, [addPreparedWell("vertical")]);
    await pressControl(/^Kick time/);

    fireEvent.changeText(getField("Kick time"), "2027-01-09T02:55:00Z");

    expect(screen.getByText("Redbank 14 · Kick at 02:55")).toBeOnTheScreen();
  });

  test("cannot be in the future", async () => {
    await renderApp(KICK_URL, [addPreparedWell("vertical")]);
    await pressControl(/^Kick time/);

    fireEvent.changeText(getField("Kick time"), "2027-01-09T15:12:00Z");

    expect(screen.getByText("The kick time cannot be in the future")).toBeOnTheScreen();
    expect(screen.getByText("Redbank 14 · Kick at 03:12")).toBeOnTheScreen();
  });
});

describe("editing a saved sheet", () => {
  async function openEditForm() {
    const { store } = await renderApp("/kill-sheets/vertical", [
      addPreparedWell("vertical"),
      addSampleKillSheet("vertical"),
    ]);
    await pressControl("Edit");
    return store;
  }

  test("replaces the sheet", async () => {
    const store = await openEditForm();

    await fillFields({ SIDPP: "600" });
    await pressControl("Calculate");

    expect(getFigureText("ICP")).toBe("1200 psi");
    expect(store.readRecords("killsheets")).toHaveLength(1);
  });

  test("changes the mud weight of the sheet alone", async () => {
    const store = await openEditForm();
    await pressControl(/^Mud weight/);

    await fillFields({ "Mud weight": "10.2" });
    await pressControl("Calculate");

    expect(getFigureText("Kill mud weight")).toBe("11.2 ppg");
    expect(store.readRecords("wells")).toMatchObject([{ mudWeight: 10 }]);
  });
});
