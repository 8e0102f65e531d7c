import { screen } from "@testing-library/react-native";
import { addSampleKillLog } from "../../../../../../dev/scenarios/sample-kill-log";
import {
  addPreparedWell,
  addSampleKillSheet,
  createSeededServices,
  fillFields,
  getField,
  getPrintedText,
  launchApp,
  navigateTo,
  pressControl,
  renderApp,
  restartApp,
} from "../../../../test";
import { selectUnitPreset } from "../../../state/settings";
import { LOGGED_KILL, MONITOR_URL, READING, SHEET_URL, WELL_CHANGE } from "./logged-kill";
import {
  endKill,
  getScheduledPressure,
  getStoredLog,
  logReading,
  openMonitor,
  runClock,
  setStrokes,
  shiftClock,
  startKill,
} from "./monitor-actions";

describe("a reading", () => {
  test("is stored at the current strokes", async () => {
    const services = await startKill();
    await runClock(services, 10);

    await logReading({ "Drill pipe pressure": "1040", "Casing pressure": "690", "Pit gain": "16,5", Note: "Steady" });

    expect(getStoredLog(services).readings).toMatchObject([
      { strokes: 300, drillPipePressure: 1040, casingPressure: 690, pitGain: 16.5, note: "Steady" },
    ]);
  });

  test("typed in metric units is stored in the sheet's field units", async () => {
    const services = await renderApp(MONITOR_URL, [...LOGGED_KILL, selectUnitPreset("metric")]);

    await logReading({ "Casing pressure": "6895", Strokes: "850" });

    expect(getStoredLog(services).readings[1].casingPressure).toBeCloseTo(1000, 1);
  });

  test("needs a value or a note", async () => {
    await startKill();

    await logReading({});

    expect(screen.getByText("Enter a pressure, the pit gain or a note")).toBeOnTheScreen();
  });

  test("has no strokes filled in after a gap", async () => {
    await shiftClock(await startKill(), 10);

    await pressControl("Log reading");

    expect(getField("Strokes")).toHaveDisplayValue("");
  });

  test("corrects the count when its strokes are edited", async () => {
    await runClock(await startKill(), 10);

    await logReading({ "Casing pressure": "690", Strokes: "840" });

    expect(getScheduledPressure()).toBe("890 psi");
  });

  test("leaves the count when its strokes are corrected later", async () => {
    await renderApp(MONITOR_URL, LOGGED_KILL);
    await setStrokes("840");

    await pressControl(/^Reading, 03:06, 672 stk/);
    await fillFields({ Strokes: "600" });
    await pressControl("Save");

    expect(getScheduledPressure()).toBe("890 psi");
  });

  test.each([
    ["below", "100", "Above MAASP at 100 strokes"],
    ["above", "3500", "Above MAASP at 3500 strokes, but influx above shoe"],
  ])("over MAASP is explained for an influx %s the shoe", async (_position, strokes, expectedNote) => {
    await startKill({ methodLabel: "Driller’s" });

    await logReading({ "Casing pressure": "1500", Strokes: strokes });

    expect(screen.getByText(expectedNote)).toBeOnTheScreen();
  });

  test("over MAASP raises an alert while the influx is below the shoe", async () => {
    await startKill();

    await logReading({ "Casing pressure": "1500", Strokes: "100" });

    expect(screen.getByRole("alert", { name: /^The shoe may break down/ })).toHaveTextContent(/1500 psi.*1419 psi/);
  });

  test("over MAASP raises no alert once the influx is above the shoe", async () => {
    await startKill();

    await logReading({ "Casing pressure": "1500", Strokes: "2500" });

    expect(screen.queryByText(/^The shoe may break down/)).toBeNull();
  });

  test("over MAASP raises no alert when the influx surfaces later than forecast", async () => {
    await startKill({ methodLabel: "Driller’s" });

    // Bottoms-up is 4696 strokes.
    await logReading({ "Casing pressure": "1500", Strokes: "4750" });

    expect(screen.queryByText(/^The shoe may break down/)).toBeNull();
  });

  test("over MAASP raises the alert long after the influx is out", async () => {
    await startKill({ methodLabel: "Driller’s" });

    await logReading({ "Casing pressure": "1500", Strokes: "6000" });

    expect(screen.getByText(/^The shoe may break down/)).toBeOnTheScreen();
  });

  test("under MAASP clears the alert", async () => {
    await startKill();
    await logReading({ "Casing pressure": "1500" });

    await logReading({ "Casing pressure": "900" });

    expect(screen.queryByText(/^The shoe may break down/)).toBeNull();
  });

  test.each([
    ["850", "Drill pipe 40 psi below schedule"],
    ["890", "Drill pipe on schedule"],
    ["915", "Drill pipe 25 psi above schedule"],
  ])("of %s psi is compared with the scheduled 890 psi", async (pressure, expectedText) => {
    await startKill();

    await logReading({ "Drill pipe pressure": pressure, Strokes: "840" });

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test("is compared by casing pressure while that is held", async () => {
    await renderApp(MONITOR_URL, [
      ...LOGGED_KILL,
      addSampleKillLog("vertical", "drillers", { stageName: "killCirculation", strokes: 840 }, [READING]),
    ]);

    // 690 - 520
    expect(screen.getByText("Casing 170 psi above schedule")).toBeOnTheScreen();
  });

  test("is not compared with the schedule when shut in", async () => {
    await openMonitor();

    await logReading({ "Drill pipe pressure": "520" });

    expect(screen.queryByText(/(above|below|on) schedule/)).toBeNull();
  });

  test("shows the scheduled pressure for the strokes in its form", async () => {
    await startKill();
    await pressControl("Log reading");

    await fillFields({ Strokes: "840" });

    expect(screen.getByLabelText("Scheduled drill pipe pressure at 840 strokes, 890 psi")).toBeOnTheScreen();
  });

  test("shows no scheduled pressure in a form that stayed open through a gap", async () => {
    const services = await startKill();
    await pressControl("Log reading");

    await shiftClock(services, 20);

    expect(screen.queryByText(/^Scheduled/)).toBeNull();
  });

  test("is plotted over the schedule and the forecast", async () => {
    await renderApp(MONITOR_URL, LOGGED_KILL);

    expect(screen.getByLabelText("Drill pipe pressure: chart against strokes, with 1 reading.")).toBeOnTheScreen();
    expect(screen.getByLabelText("Casing pressure: chart against strokes, with 1 reading.")).toBeOnTheScreen();
  });

  test("can be corrected", async () => {
    const services = await renderApp(MONITOR_URL, LOGGED_KILL);

    await pressControl(/^Reading, 03:06, 672 stk/);
    await fillFields({ "Casing pressure": "960" });
    await pressControl("Save");

    expect(getStoredLog(services).readings).toMatchObject([{ ...READING, casingPressure: 960 }]);
  });

  test("can be deleted", async () => {
    const services = await renderApp(MONITOR_URL, LOGGED_KILL);

    await pressControl(/^Reading, 03:06, 672 stk/);
    await pressControl("Delete");
    await pressControl("Delete");

    expect(getStoredLog(services).readings).toEqual([]);
  });
});

describe("when storage fails", () => {
  test("a reading's form is kept, and a second Save stores one reading", async () => {
    const services = await startKill();
    services.store.failNextWrite();

    await logReading({ "Casing pressure": "690" });
    expect(getField("Casing pressure")).toHaveDisplayValue("690");
    await pressControl("Save");

    expect(getStoredLog(services).readings).toMatchObject([{ casingPressure: 690 }]);
  });

  test("a reading that is kept unsaved is stored by Save log", async () => {
    const services = await startKill();
    services.store.failAllWrites();
    await logReading({ "Casing pressure": "690" });
    await pressControl("Keep it unsaved");

    services.store.allowWrites();
    await pressControl("Save log");

    expect(getStoredLog(services).readings).toMatchObject([{ casingPressure: 690 }]);
  });

  test("no pressure is shown after a restart that loses Pumps off", async () => {
    const services = await startKill();
    services.store.failAllWrites();
    await pressControl("Pumps off");

    await restartApp(services, MONITOR_URL);

    expect(screen.getByText("Check the counter")).toBeOnTheScreen();
    expect(getScheduledPressure()).toBeUndefined();
  });

  test("an unsaved edit of the sheet is stored before its log", async () => {
    const services = await renderApp(`${SHEET_URL}/edit`, LOGGED_KILL.slice(0, 2));
    services.store.failNextWrite();
    await fillFields({ SIDPP: "600" });
    await pressControl("Calculate");

    await pressControl("Track kill");
    await pressControl("Pumps on");

    expect(services.store.writtenKeys).toEqual(["killsheets", "killlogs"]);
    expect(services.store.readRecords("killsheets")).toMatchObject([{ sidpp: 600 }]);
  });

  test("Save stores an unsaved sheet with its log, and makes no new sheet", async () => {
    const services = await renderApp("/wells/vertical/kick", [addPreparedWell("vertical")]);
    services.store.failAllWrites();
    await fillFields({ SIDPP: "520" });
    await pressControl("Calculate");
    await pressControl("Track kill");
    await pressControl("Pumps on");
    await pressControl("Back");

    services.store.allowWrites();
    await pressControl("Save");

    expect(services.store.readRecords("killsheets")).toMatchObject([{ id: getStoredLog(services).id }]);
  });

  test("the monitor and its log work while saving is suspended", async () => {
    const services = createSeededServices([addPreparedWell("vertical")]);
    services.store.failNextRead("killlogs");
    await launchApp(services, "/wells/vertical/kick");
    await fillFields({ SIDPP: "520" });
    await pressControl("Calculate");

    await pressControl("Track kill");
    await pressControl("Pumps on");
    await runClock(services, 28);
    await logReading({ "Casing pressure": "690" });

    expect(getScheduledPressure()).toBe("890 psi");
    expect(screen.getByLabelText("Last casing, 690 psi, At 840 strokes")).toBeOnTheScreen();
    expect(services.store.writtenKeys).toEqual([]);
  });
});

describe("the kill report", () => {
  test("lists each reading beside its scheduled pressure", async () => {
    const services = await renderApp(SHEET_URL, LOGGED_KILL);

    await pressControl("Print");

    expect(getPrintedText(services)).toContain("9 Jan 2027, 03:06 Reading Kill circulation 672 936 930 690 17.5");
  });

  test("prints a note as text", async () => {
    const services = await renderApp(SHEET_URL, LOGGED_KILL);

    await pressControl("Print");

    expect(getPrintedText(services)).toContain("Choke &lt;b&gt;1/2&lt;/b&gt;");
  });

  test("notes a change to the well without becoming a draft", async () => {
    const services = await renderApp(SHEET_URL, [...LOGGED_KILL, WELL_CHANGE]);

    await pressControl("Print");

    expect(getPrintedText(services)).toContain("keeps the figures that were used");
    expect(getPrintedText(services)).not.toContain("DRAFT");
  });
});

describe("the end of a kill", () => {
  const OFFER = { name: "Set mud weight to 11.0 ppg" };

  test("offers to set the well's mud weight to the kill mud that was pumped", async () => {
    const { store } = await renderApp(MONITOR_URL, LOGGED_KILL);
    await endKill();

    await pressControl(OFFER.name);

    expect(store.readRecords("wells")).toMatchObject([{ mudWeight: 11 }]);
  });

  test("offers no mud weight to a well that already has it", async () => {
    await renderApp(MONITOR_URL, [...LOGGED_KILL, WELL_CHANGE]);

    await endKill();

    expect(screen.queryByRole("button", OFFER)).toBeNull();
  });

  test("offers no mud weight after original mud alone", async () => {
    await runClock(await startKill({ methodLabel: "Driller’s" }), 10);

    await endKill();

    expect(screen.queryByRole("button", OFFER)).toBeNull();
  });
});

describe("the Kill Sheets tab", () => {
  test("leads to the well's kill in progress instead of calling the well ready", async () => {
    await renderApp("/wells/vertical/kill-sheets", LOGGED_KILL);
    expect(screen.queryByText("Ready for a kick")).toBeNull();

    await pressControl(/Wait and Weight · Pumps\son/);

    expect(screen.getByText("Kill Monitor")).toBeOnTheScreen();
  });

  test("ignores the kill of another well", async () => {
    await renderApp("/wells/vertical/kill-sheets", [
      addPreparedWell("vertical"),
      addPreparedWell("tapered"),
      addSampleKillSheet("tapered"),
      addSampleKillLog("tapered", "waitAndWeight", { stageName: "killCirculation", strokes: 840 }),
    ]);

    expect(screen.queryByText("Kill in progress")).toBeNull();
    expect(screen.getByText("Ready for a kick")).toBeOnTheScreen();
  });
});

test("opening the monitor creates no log", async () => {
  expect(getStoredLog(await openMonitor())).toBeUndefined();
});

test("Home does not lead back to a kill that has ended", async () => {
  await startKill();
  await endKill();

  await navigateTo("/");

  expect(screen.queryByText("Kill in progress")).toBeNull();
});

test("an ended kill can be resumed at its last count", async () => {
  await runClock(await startKill(), 28);
  await endKill();

  await pressControl("Resume kill");
  await pressControl("Pumps on");

  expect(getScheduledPressure()).toBe("890 psi");
});
