import { fireEvent, screen } from "@testing-library/react-native";
import { TextInput } from "react-native";
import { addCompletedKill } from "../../../../../../dev/scenarios/completed-kill";
import {
  addPreparedWell,
  addSampleKillSheet,
  addUnpreparedWell,
  advanceTimers,
  fillFields,
  getField,
  getFigureText,
  HOUR_MILLISECONDS,
  navigateTo,
  pressControl,
  renderApp,
  selectOption,
} from "../../../../test";
import { recordSlowRate } from "../../../state/pre-kick-data";
import { updateWell } from "../../../state/wells";

const KICK_URL = "/wells/vertical/kick";

function addSlowRate(scrSpm, scrPressure) {
  const reading = { pumpId: "pump-1", outputPerStroke: 0.1, scrSpm, scrPressure };
  return updateWell("vertical", (well, { currentTime }) => recordSlowRate(well, reading, currentTime));
}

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

test.each([/^Bit depth/, /^Mud weight/])("marks %s as old after 12 hours", async (name) => {
  await renderApp("/wells/horizontal/kick", [addPreparedWell("horizontal")]);

  expect(screen.getByRole("button", { name })).toHaveTextContent(/Old: updated 4 days ago/);
});

test.each([
  [{ surfaceLineVolume: 12 }, /Updated 9 hours ago/, /Updated just now/],
  [{ chokeLineId: 3 }, /Updated just now/, /Optional/],
])("shows the ages of the choke line and surface volumes after %j", async (changes, chokeLineText, volumesText) => {
  await renderApp("/wells/subsea/kick", [
    addPreparedWell("subsea"),
    updateWell("subsea", (well) => ({ ...well, ...changes })),
  ]);

  expect(screen.getByRole("button", { name: /^Choke line/ })).toHaveTextContent(chokeLineText);
  expect(screen.getByRole("button", { name: /^Surface volumes/ })).toHaveTextContent(volumesText);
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
  await renderApp(KICK_URL, [addPreparedWell("vertical"), addSlowRate(40, 900)]);
  await pressControl(/^Slow rate/);

  await pressControl("40 SPM", "radio");

  expect(getField("Slow rate pressure")).toHaveDisplayValue("900");
});

test("keeps a rate at another SPM whose pressure is typed", async () => {
  const { store } = await renderApp(KICK_URL, [addPreparedWell("vertical"), addSlowRate(35, 750)]);
  await pressControl(/^Slow rate/);

  await fillFields({ SIDPP: "520", "Slow rate pressure": "750" });
  await pressControl("Calculate");

  expect(store.readRecords("wells")[0].slowRates).toMatchObject([
    { scrSpm: 35, scrPressure: 750 },
    { scrSpm: 30, scrPressure: 750 },
  ]);
});

describe("a second kick after a kill to 11.0 ppg", () => {
  async function enterSecondKick() {
    const { store } = await renderApp(KICK_URL, [addCompletedKill()]);
    await fillFields({ SIDPP: "260" });
    return store;
  }

  test("has no kill mud weight until the mud in the well is chosen", async () => {
    await enterSecondKick();

    expect(getFigureText("Kill mud weight")).toBe("Needs mud weight");
  });

  test("is not calculated until the mud in the well is chosen", async () => {
    const store = await enterSecondKick();

    await pressControl("Calculate");

    expect(screen.getByText("Enter mud weight")).toBeOnTheScreen();
    expect(store.writtenKeys).toEqual([]);
  });

  test("is calculated on the kill mud after one tap", async () => {
    await enterSecondKick();

    await pressControl("Use 11.0 ppg");
    await pressControl("Calculate");

    // 11 + 260 / (0.052 * 10000), and (14.2 - 11) * 0.052 * 6500
    expect(["Kill mud weight", "MAASP"].map(getFigureText)).toEqual(["11.5 ppg", "1081 psi"]);
  });

  test("settles the well's mud weight when the original mud is chosen", async () => {
    await enterSecondKick();
    await pressControl("Keep 10.0 ppg");
    await pressControl("Calculate");

    await navigateTo("/wells/vertical/kill-sheets");

    expect(screen.getByText("Ready for a kick")).toBeOnTheScreen();
  });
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

describe("editing the slow rate of an old sheet, on a well that is weighted up", () => {
  async function editSlowRate(textsByLabel, ...laterUpdates) {
    const { store, clock } = await renderApp("/kill-sheets/vertical/edit", [
      addPreparedWell("vertical", { mudWeight: 11 }),
      addSampleKillSheet("vertical", { wellMudWeight: 11, kickTime: "2027-01-09T02:00:00.000Z" }),
      ...laterUpdates,
    ]);
    clock.timestamp += 48 * HOUR_MILLISECONDS;
    await pressControl(/^Slow rate/);
    await fillFields(textsByLabel);
    await pressControl("Calculate");
    return store.readRecords("wells")[0].slowRates;
  }

  test("keeps the time of a corrected rate, with the sheet's mud weight", async () => {
    const slowRates = await editSlowRate({ "Slow rate pressure": "610" });

    expect(slowRates).toMatchObject([{ scrPressure: 610, mudWeight: 10, recordedAt: "2027-01-09T01:12:00.000Z" }]);
  });

  test("records another rate at the kick time, with the sheet's mud weight", async () => {
    const slowRates = await editSlowRate({ "Slow rate pressure": "900", "Slow rate": "40" });

    expect(slowRates.at(-1)).toMatchObject({ scrSpm: 40, mudWeight: 10, recordedAt: "2027-01-09T02:00:00.000Z" });
  });

  test("does not replace a rate that was taken after the kick", async () => {
    const slowRates = await editSlowRate({ "Slow rate pressure": "900", "Slow rate": "40" }, addSlowRate(40, 990));

    expect(slowRates.at(-1)).toMatchObject({ scrSpm: 40, scrPressure: 990, mudWeight: 11 });
  });
});

describe("a draft whose edit cannot be written", () => {
  async function editDraft() {
    const { store } = await renderApp("/kill-sheets/vertical", [
      addPreparedWell("vertical"),
      addSampleKillSheet("vertical"),
      updateWell("vertical", (well) => ({ ...well, tvdBit: 9000, surveyStations: [{ md: 7000, tvd: 7000 }] })),
    ]);
    store.failAllWrites();
    await pressControl("Edit");
    await fillFields({ SICP: "730" });
    await pressControl("Calculate");
    return store;
  }

  test("stays a draft", async () => {
    await editDraft();

    expect(screen.getByText("Draft")).toBeOnTheScreen();
  });

  test("does not return the well to its old geometry on the next edit", async () => {
    const store = await editDraft();
    store.allowWrites();
    await pressControl("Edit");
    await pressControl(/^Slow rate/);

    await fillFields({ "Slow rate pressure": "610" });
    await pressControl("Calculate");

    expect(store.readRecords("wells")).toMatchObject([{ tvdBit: 9000, surveyStations: [{ md: 7000 }] }]);
  });
});

test("stores the typed mud weight of an unsaved sheet in the well with the sheet's next edit", async () => {
  const { store } = await renderApp(KICK_URL, [addPreparedWell("vertical")]);
  store.failAllWrites();
  await pressControl(/^Mud weight/);
  await fillFields({ SIDPP: "520", "Mud weight": "10.5" });
  await pressControl("Calculate");
  store.allowWrites();
  await pressControl("Edit");

  await fillFields({ SICP: "720" });
  await pressControl("Calculate");

  expect(store.readRecords("wells")).toMatchObject([{ mudWeight: 10.5 }]);
});

test("keeps a pressure typed on a draft for another recorded rate when it is recalculated", async () => {
  await renderApp("/kill-sheets/vertical", [
    addPreparedWell("vertical", { tvdBit: 9950 }),
    addSampleKillSheet("vertical"),
    addSlowRate(40, 900),
  ]);
  await pressControl("Edit");
  await pressControl(/^Slow rate/);
  await fillFields({ "Slow rate pressure": "920", "Slow rate": "40" });
  await pressControl("Calculate");

  await pressControl("Recalculate");
  await pressControl("Recalculate");

  expect(getFigureText("ICP")).toBe("1440 psi");
});
