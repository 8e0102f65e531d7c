import { forecastCasingPressure } from "@standpipe/engine";
import { screen } from "@testing-library/react-native";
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
  getStrokesText,
  logReading,
  moveAppToBackground,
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

    moveAppToBackground();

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

describe("a count that is typed before an interruption", () => {
  const INTERRUPTIONS = [
    ["20 minutes with the app suspended", (services) => shiftClock(services, 20)],
    ["20 minutes with the screen on", (services) => runClock(services, 20)],
    ["a short call", moveAppToBackground],
  ];

  beforeEach(() => jest.mocked(AppState.addEventListener).mockClear());

  async function submitInterruptedCount(interrupt) {
    const services = await startKill();
    await pressControl("Set strokes");
    await fillFields({ "Rig counter": "310" });
    await interrupt(services);
    await pressControl("Set");
    return services;
  }

  async function saveInterruptedReading(interrupt) {
    const services = await startKill();
    await pressControl("Log reading");
    await fillFields({ "Casing pressure": "690", Strokes: "310" });
    await interrupt(services);
    await pressControl("Save");
    return services;
  }

  test.each(INTERRUPTIONS)("is asked for again by Set strokes after %s", async (_name, interrupt) => {
    const services = await submitInterruptedCount(interrupt);

    expect(screen.getByText("Read the rig’s counter again")).toBeOnTheScreen();
    expect(getField("Rig counter")).toHaveDisplayValue("");
    expect(getStoredLog(services).events).toMatchObject([{ kind: "pumpsOn" }]);
  });

  test("is replaced by the count that is typed next", async () => {
    await submitInterruptedCount((services) => shiftClock(services, 20));

    await fillFields({ "Rig counter": "840" });
    await pressControl("Set");

    expect(getScheduledPressure()).toBe("890 psi");
  });

  test.each(INTERRUPTIONS)("gives no pressure from Log reading after %s", async (_name, interrupt) => {
    await saveInterruptedReading(interrupt);

    expect(screen.getByText("Check the counter")).toBeOnTheScreen();
    expect(getScheduledPressure()).toBeUndefined();
  });

  test("stays with the gauge readings that were typed beside it", async () => {
    const services = await saveInterruptedReading((services) => shiftClock(services, 20));

    expect(getStoredLog(services).readings).toMatchObject([{ strokes: 310, casingPressure: 690 }]);
  });
});

describe("the instructions", () => {
  /** Returns the matching texts from the top of the screen down. */
  function listTexts(pattern) {
    return screen.getAllByText(pattern).map(({ props }) => props.children.match(pattern)[0]);
  }

  test("are in working order before kill mud is pumped", async () => {
    await openMonitor();

    expect(listTexts(/^(Raise the active mud|Zero the rig’s counter|Tap Pumps on)/)).toEqual([
      "Raise the active mud",
      "Zero the rig’s counter",
      "Tap Pumps on",
    ]);
  });

  test("do not zero the counter after a pause", async () => {
    await runClock(await startKill(), 10);

    await pressControl("Pumps off");

    expect(screen.getByText(/^To circulate, bring the pump up/)).toBeOnTheScreen();
    expect(screen.queryByText(/zero/i)).toBeNull();
  });

  test("put the ICP check between the pressure and the strokes", async () => {
    await startKill();

    expect(listTexts(/^(Scheduled|Check ICP|Strokes, estimated)/)).toEqual([
      "Scheduled",
      "Check ICP",
      "Strokes, estimated",
    ]);
  });

  test.each([
    ["Shut-in check", DRILLERS, "4700", "Go on only when SICP equals SIDPP (520 psi)."],
    ["Flow check", {}, "6400", "Both pressures must be zero. Then flow check."],
  ])("give only the condition of the %s once the pump is stopped", async (title, options, strokes, condition) => {
    await startKill(options);
    await setStrokes(strokes);

    await pressControl("Pumps off");

    expect(screen.getByText(title)).toBeOnTheScreen();
    expect(screen.getByText(condition)).toBeOnTheScreen();
  });
});

describe("the strokes card", () => {
  test("says that it is counting with the pumps on", async () => {
    await startKill();

    expect(screen.getByText("Counting")).toBeOnTheScreen();
  });

  test("says that it is paused with the pumps off", async () => {
    await runClock(await startKill(DRILLERS), 10);

    await pressControl("Pumps off");

    expect(screen.getByText("Paused · First circulation")).toBeOnTheScreen();
  });
});

describe("the sheet's warnings", () => {
  const HIGH_SICP = { overrides: { sicp: 1500 } };
  const WARNING_DETAIL = "SICP 1500 psi is at or above MAASP 1419 psi.";

  test("are shown in full before pumping", async () => {
    await openMonitor(HIGH_SICP);

    expect(screen.getByText(WARNING_DETAIL, { exact: false })).toBeOnTheScreen();
  });

  test("become one row that leads to the sheet while pumping", async () => {
    await startKill(HIGH_SICP);
    expect(screen.queryByText(WARNING_DETAIL, { exact: false })).toBeNull();

    await pressControl(/^1 kill sheet warning/);

    expect(getFigureText("Kill mud weight")).toMatch(/^11.0 ppg/);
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
    const services = await startKill();
    expect(forecastCasingPressure).toHaveBeenCalled();
    jest.mocked(forecastCasingPressure).mockClear();

    await runClock(services, 60);

    expect(forecastCasingPressure).not.toHaveBeenCalled();
  });

  test("plays one haptic for each step of the schedule", async () => {
    const services = await startKill();

    for (let minutes = 0; minutes < 60; minutes += 4) await runClock(services, 4);

    expect(services.playHaptic).toHaveBeenCalledTimes(10);
  });
});

test("the kill sheet shows its figures before the forecast is calculated", async () => {
  let icpText;
  jest.mocked(forecastCasingPressure).mockImplementationOnce((...parameters) => {
    icpText = screen.queryByLabelText(/^ICP, /) && getFigureText("ICP");
    return jest.requireActual("@standpipe/engine").forecastCasingPressure(...parameters);
  });

  await renderApp("/kill-sheets/vertical", [addPreparedWell("vertical"), addSampleKillSheet("vertical")]);

  expect(icpText).toBe("1120 psi");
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
