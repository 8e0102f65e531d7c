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

describe("a changed SPM", () => {
  async function calculateAt40Spm(sampleId, textsByLabel = {}) {
    const { store } = await renderApp(`/wells/${sampleId}/kick`, [addPreparedWell(sampleId)]);
    await pressControl(/^Slow rate/);
    await fillFields({ SIDPP: "520", "Slow rate": "40", ...textsByLabel });
    await pressControl("Calculate");
    return store;
  }

  test("asks about a pressure from the earlier SPM before it saves", async () => {
    const store = await calculateAt40Spm("vertical");

    expect(screen.getByText(/from 30 SPM, but kept the slow rate pressure \(600 psi\)/)).toBeOnTheScreen();
    expect(store.writtenKeys).toEqual([]);
  });

  test("asks about a choke line friction from the earlier SPM", async () => {
    await calculateAt40Spm("subsea", { "Slow rate pressure": "680" });

    expect(screen.getByText(/from 35 SPM, but kept the choke line friction \(150 psi\)/)).toBeOnTheScreen();
  });

  test("corrects the well's mistyped SPM once it is confirmed", async () => {
    const store = await calculateAt40Spm("vertical");

    await pressControl("Yes, calculate");

    expect(store.readRecords("wells")[0].slowRates).toMatchObject([{ scrSpm: 40, scrPressure: 600 }]);
  });

  test("calculates without a second question once the pressure is changed too", async () => {
    await calculateAt40Spm("vertical");
    await pressControl("Keep editing");

    await fillFields({ "Slow rate pressure": "900" });
    await pressControl("Calculate");

    expect(getFigureText("ICP")).toBe("1420 psi");
  });
});

test("asks nothing about a pressure that the well holds at another SPM, if the SPM was not changed", async () => {
  await renderApp("/kill-sheets/vertical/edit", [
    addPreparedWell("vertical"),
    addSampleKillSheet("vertical", { scrSpm: 35 }),
  ]);

  await pressControl("Calculate");

  expect(getFigureText("ICP")).toBe("1120 psi");
});

test("warns that the bit is off bottom after a kick while tripping", async () => {
  await renderApp(KICK_URL, [addPreparedWell("vertical")]);
  await fillFields({ SIDPP: "520" });
  await pressControl(/^Bit depth/);
  await fillFields({ "Bit MD": "9000", "Bit TVD": "9000" });
  await pressControl("Save");

  await pressControl("Calculate");

  expect(screen.getByText(/assumes that the bit is on bottom/)).toBeOnTheScreen();
});

test("repeats on the result that the slow rate is old", async () => {
  await renderApp("/wells/horizontal/kick", [addPreparedWell("horizontal")]);

  await fillFields({ SIDPP: "620" });
  await pressControl("Calculate");

  expect(screen.getByText("The slow rate is old")).toBeOnTheScreen();
});

test("does not call a slow rate old after the mud weight that was typed with it is corrected", async () => {
  await renderApp(KICK_URL, [addPreparedWell("vertical", { slowRates: [] })]);
  await fillFields({ SIDPP: "520", "Slow rate pressure": "600", "Slow rate": "30" });
  await pressControl("Calculate");
  await pressControl("Edit");
  await pressControl(/^Mud weight/);

  await fillFields({ "Mud weight": "10.2" });
  await pressControl("Calculate");

  expect(getFigureText("ICP")).toBe("1120 psi");
  expect(screen.queryByText("The slow rate is old")).toBeNull();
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
  async function openEditForm(sampleId = "vertical", sheetOverrides = {}, wellOverrides = {}) {
    const { store } = await renderApp(`/kill-sheets/${sampleId}`, [
      addPreparedWell(sampleId, wellOverrides),
      addSampleKillSheet(sampleId, sheetOverrides),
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

  test("changes the mud weight of the sheet and of the well", async () => {
    const store = await openEditForm();
    await pressControl(/^Mud weight/);

    await fillFields({ "Mud weight": "10.2" });
    await pressControl("Calculate");

    expect(getFigureText("Kill mud weight")).toBe("11.2 ppg");
    expect(store.readRecords("wells")).toMatchObject([{ mudWeight: 10.2 }]);
    expect(screen.queryByText("Draft")).toBeNull();
  });

  test.each([
    ["LOT/FIT mud weight", /^LOT/, "14.2", { leakOffTest: { lotEmw: 14.2 } }],
    ["Slow rate pressure", /^Slow rate/, "560", { slowRates: [{ scrPressure: 560, scrSpm: 35 }] }],
    ["Choke line friction", /^Slow rate/, "180", { slowRates: [{ chokeLineFriction: 180 }] }],
    ["Choke line ID", /^Choke line/, "3", { chokeLineId: 3 }],
  ])("corrects the well's %s without making a draft", async (label, rowName, text, expectedWell) => {
    const store = await openEditForm("subsea");
    await pressControl(rowName);

    await fillFields({ [label]: text });
    await pressControl("Calculate");

    expect(store.readRecords("wells")).toMatchObject([expectedWell]);
    expect(screen.queryByText("Draft")).toBeNull();
  });

  test("keeps the mud weight of a well that is already weighted up", async () => {
    const store = await openEditForm("vertical", { wellMudWeight: 11 }, { mudWeight: 11 });
    await pressControl(/^Mud weight/);

    await fillFields({ "Mud weight": "10.2" });
    await pressControl("Calculate");

    expect(getFigureText("Kill mud weight")).toBe("11.2 ppg");
    expect(store.readRecords("wells")).toMatchObject([{ mudWeight: 11 }]);
  });

  test("keeps a slow rate that the well has retaken", async () => {
    const store = await openEditForm("vertical", { scrPressure: 580 });
    await pressControl(/^Slow rate/);

    await fillFields({ "Slow rate pressure": "590" });
    await pressControl("Calculate");

    expect(getFigureText("ICP")).toBe("1110 psi");
    expect(store.readRecords("wells")[0].slowRates).toMatchObject([{ scrPressure: 600 }]);
  });
});
