import { forecastCasingPressure } from "@standpipe/engine";
import { act, screen } from "@testing-library/react-native";
import { AppState } from "react-native";
import {
  addPreparedWell,
  addSampleKillSheet,
  fillFields,
  getField,
  getFigureText,
  pressControl,
  renderApp,
  restartApp,
} from "../../../../test";
import {
  getScheduledPressure,
  getStoredLog,
  logReading,
  openMonitor,
  runClock,
  setStrokes,
  shiftClock,
  startKill,
} from "./monitor-actions";

jest.mock("@standpipe/engine", () => {
  const engine = jest.requireActual("@standpipe/engine");
  return { ...engine, forecastCasingPressure: jest.fn(engine.forecastCasingPressure) };
});

const DRILLERS = { methodLabel: "Driller’s" };

/** Returns "840 of 1680 to bit". */
function getStrokesText() {
  return screen
    .getByLabelText(/^Strokes, estimated/)
    .props["aria-label"].split(", ")
    .at(-1);
}

async function reopenMonitorAfterRestart(services, closedMinutes) {
  services.clock.timestamp += closedMinutes * 60_000;
  await restartApp(services);
  await pressControl(/Kill in progress/);
}

describe("a whole kill", () => {
  test("by Wait and Weight survives a pause, a correction, a restart, a clock change and a failed write", async () => {
    const services = await startKill();
    expect(getScheduledPressure()).toBe("1120 psi");

    await runClock(services, 28);
    expect(getScheduledPressure()).toBe("890 psi");

    services.store.failNextWrite();
    await pressControl("Pumps off");
    await runClock(services, 10);
    expect(screen.getByText("Log not saved")).toBeOnTheScreen();
    expect(getScheduledPressure()).toBeUndefined();

    await pressControl("Pumps on");
    expect(getStrokesText()).toBe("840 of 1680 to bit");

    await setStrokes("672");
    expect(getScheduledPressure()).toBe("936 psi");

    await reopenMonitorAfterRestart(services, 12);
    expect(getStrokesText()).toBe("1032 of 1680 to bit");
    expect(getScheduledPressure()).toBeUndefined();

    await setStrokes("1008");
    expect(getScheduledPressure()).toBe("844 psi");

    await shiftClock(services, -60);
    expect(getScheduledPressure()).toBeUndefined();

    await setStrokes("1176");
    await runClock(services, 5.6);
    expect(getScheduledPressure()).toBe("752 psi");

    await runClock(services, 168);
    expect(getStrokesText()).toBe("6384 of 6376 to surface");
    expect(getScheduledPressure()).toBe("660 psi");

    await pressControl("Pumps off");
    await pressControl("End kill");
    await pressControl("End kill");
    expect(getStoredLog(services).events.map(({ kind, strokes }) => `${kind} ${strokes}`)).toEqual([
      "pumpsOn 0",
      "pumpsOff 840",
      "pumpsOn 840",
      "strokesSet 672",
      "strokesSet 1008",
      "strokesSet 1176",
      "pumpsOff 6384",
      "ended 6384",
    ]);
  });

  test("by the Driller's method survives a pause, a correction, a restart, a clock change and a failed write", async () => {
    const services = await startKill(DRILLERS);
    await runClock(services, 28);
    expect(getScheduledPressure()).toBe("1120 psi");

    await pressControl("Pumps off");
    await runClock(services, 10);
    await pressControl("Pumps on");
    expect(getStrokesText()).toBe("840 of 1516 to shoe");

    services.store.failNextWrite();
    await setStrokes("800");
    await runClock(services, 130);
    expect(screen.getByText("Log not saved")).toBeOnTheScreen();
    expect(getStrokesText()).toBe("4700 of 4696 to surface");
    expect(getScheduledPressure()).toBe("1120 psi");

    await pressControl("Pumps off");
    await pressControl("Start second circulation");
    await pressControl("They are equal");
    await pressControl("Pumps on");
    expect(getFigureText("Hold casing pressure")).toBe("520 psi");

    await reopenMonitorAfterRestart(services, 20);
    expect(getStrokesText()).toBe("600 of 1680 to bit");
    expect(getFigureText("Hold casing pressure")).toBeUndefined();

    await setStrokes("610");
    await shiftClock(services, -60);
    expect(getFigureText("Hold casing pressure")).toBeUndefined();

    await setStrokes("630");
    await runClock(services, 34.9);
    expect(getFigureText("Hold casing pressure")).toBe("520 psi");
    expect(getScheduledPressure()).toBeUndefined();

    await runClock(services, 0.1);
    expect(getScheduledPressure()).toBe("660 psi");

    await runClock(services, 157);
    await pressControl("End");
    await pressControl("End kill");
    expect(getStoredLog(services).events.map(({ kind, strokes }) => `${kind} ${strokes}`)).toEqual([
      "pumpsOn 0",
      "pumpsOff 840",
      "pumpsOn 840",
      "strokesSet 800",
      "pumpsOff 4700",
      "stageStarted 0",
      "pumpsOn 0",
      "strokesSet 610",
      "strokesSet 630",
      "ended 6390",
    ]);
  });
});

describe("the pressure", () => {
  test("is followed by the next row of the schedule", async () => {
    await runClock(await startKill(), 28);

    expect(screen.getByText("Next: 844 psi at 1008 strokes, in 5:36")).toBeOnTheScreen();
  });

  test("follows the corrected schedule where that leads", async () => {
    await startKill({ sampleId: "horizontal" });

    await setStrokes("1593");

    // Kill mud is in the lateral at 8969 ft: 750 + (857.1 - 750) * 8969 / 18000. The straight line gives 1114.
    expect(getScheduledPressure()).toBe("803 psi");
  });

  test("stays at ICP while the surface line fills", async () => {
    await runClock(await startKill({ overrides: { surfaceLineVolume: 12 } }), 3);

    expect(getScheduledPressure()).toBe("1120 psi");
    expect(screen.getByText("Next: zero the counter at 120 strokes, in 1:00")).toBeOnTheScreen();
  });

  test("appears nowhere on the screen with the pumps off", async () => {
    await runClock(await startKill(), 28);

    await pressControl("Pumps off");

    expect(screen.queryByText(/\b(1120|890|844|660)\b/)).toBeNull();
  });

  test("is withheld once the app has been in the background", async () => {
    jest.mocked(AppState.addEventListener).mockClear();
    await startKill();

    act(() => jest.mocked(AppState.addEventListener).mock.calls.forEach(([, listener]) => listener("background")));

    expect(screen.getByText("Check the counter")).toBeOnTheScreen();
    expect(getScheduledPressure()).toBeUndefined();
  });

  test("stays withheld after a gap when the pumps are stopped and started", async () => {
    await shiftClock(await startKill(), 10);

    await pressControl("Pumps off");
    await pressControl("Pumps on");

    expect(getScheduledPressure()).toBeUndefined();
  });
});

describe("Set strokes", () => {
  test.each([
    ["1.680", "Rig counter could mean 1680 or 1.68"],
    ["16.8", "Strokes are a whole number"],
  ])("refuses the count %s", async (text, expectedMessage) => {
    await startKill();

    await setStrokes(text);

    expect(getField("Rig counter")).toHaveDisplayValue(text);
    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  });

  test("takes the stage that the rig has reached", async () => {
    await startKill(DRILLERS);

    await pressControl("Set strokes");
    await pressControl("Second circulation", "radio");
    await fillFields({ "Rig counter": "2000" });
    await pressControl("Set");

    expect(getScheduledPressure()).toBe("660 psi");
  });
});

describe("on a subsea well", () => {
  test("MAASP is adjusted for choke line friction while circulating", async () => {
    await startKill({ sampleId: "subsea" });

    // (13.9 - 11.6) * 0.052 * 11800 - 150
    expect(getFigureText("Adjusted MAASP")).toBe("1261 psi");
  });

  test("a casing reading above the adjusted MAASP is marked", async () => {
    await startKill({ sampleId: "subsea" });

    await logReading({ "Casing pressure": "1300" });

    expect(screen.getByLabelText("Last casing, 1300 psi, Above MAASP at 0 strokes")).toBeOnTheScreen();
  });

  test("the riser is displaced after the flow check, with no scheduled pressure", async () => {
    const services = await openMonitor({ sampleId: "subsea" });
    await setStrokes("14055");

    await pressControl("Start riser displacement");
    await pressControl("It is dead");
    await pressControl("Pumps on");
    await runClock(services, 10);

    // (19.5² - 5.875²) / 1029.4 * 4280 / 0.119
    expect(getStrokesText()).toBe("350 of 12080 to surface");
    expect(getScheduledPressure()).toBeUndefined();
  });
});

describe("the tick", () => {
  test("writes nothing to storage", async () => {
    const services = await startKill();

    await runClock(services, 60);

    expect(getStrokesText()).toBe("1800 of 3196 to shoe");
    expect(services.store.writtenKeys).toEqual(["killlogs"]);
  });

  test("recalculates no forecast", async () => {
    jest.mocked(forecastCasingPressure).mockClear();
    const services = await startKill();

    await runClock(services, 60);

    expect(forecastCasingPressure).toHaveBeenCalledTimes(1);
  });

  test("plays one haptic for each step of the schedule", async () => {
    const services = await startKill();

    for (let minutes = 0; minutes < 60; minutes += 4) await runClock(services, 4);

    expect(services.playHaptic).toHaveBeenCalledTimes(10);
  });
});

test("keeps the screen awake only while the monitor is in front", async () => {
  const { keepAwake } = await startKill();
  expect(keepAwake.requestCount).toBe(1);

  await pressControl(/Forecast/);

  expect(keepAwake.requestCount).toBe(0);
});

test("opens on the method that is selected on the kill sheet", async () => {
  await renderApp("/kill-sheets/vertical", [addPreparedWell("vertical"), addSampleKillSheet("vertical")]);

  await pressControl("Driller’s", "radio");
  await pressControl("Track kill");

  expect(screen.getByText("Redbank 14 · Driller’s")).toBeOnTheScreen();
});

test("says which inputs the sheet lacks", async () => {
  await renderApp("/kill-sheets/vertical/monitor", [
    addPreparedWell("vertical"),
    addSampleKillSheet("vertical", { scrPressure: undefined, scrSpm: undefined }),
  ]);

  expect(screen.getByText("It needs slow rate pressure and slow rate.")).toBeOnTheScreen();
});
