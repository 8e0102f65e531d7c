import { screen } from "@testing-library/react-native";
import { addSampleKillLog } from "../../../../../../dev/scenarios/sample-kill-log";
import {
  addSampleKillSheet,
  fillFields,
  getFigureText,
  getPrintedText,
  navigateTo,
  pressControl,
  renderApp,
  restartApp,
} from "../../../../test";
import { LOGGED_KILL, MONITOR_URL, READING, SHEET_URL, WELL_CHANGE } from "./logged-kill";
import {
  endKill,
  getScheduledPressure,
  getStoredLog,
  getStrokesText,
  logReading,
  openMonitor,
  runClock,
  setStrokes,
  startKill,
} from "./monitor-actions";

describe("the method", () => {
  test("can change on the monitor after a shut-in reading", async () => {
    const services = await openMonitor();
    await logReading({ "Casing pressure": "730" });

    await pressControl("Driller’s", "radio");

    expect(getStoredLog(services)).toMatchObject({
      method: "drillers",
      readings: [{ casingPressure: 730, stageName: "firstCirculation" }],
    });
  });

  test("can change on the result after a shut-in reading", async () => {
    const services = await openMonitor({ methodLabel: "Driller’s" });
    await logReading({ "Casing pressure": "730" });
    await pressControl(/^Kill sheet/);

    await pressControl("Wait and Weight", "radio");
    await pressControl("Track kill");
    await pressControl("Pumps on");
    await runClock(services, 28);

    expect(getScheduledPressure()).toBe("890 psi");
  });

  test("is fixed on the result once pumping is logged", async () => {
    await renderApp(SHEET_URL, LOGGED_KILL);

    expect(screen.getByText(/^The method is fixed/)).toBeOnTheScreen();
    expect(screen.queryByRole("radio", { name: "Driller’s" })).toBeNull();
  });
});

describe("a sheet that is edited during a kill", () => {
  /** The Driller's second circulation is under way, and SIDPP becomes 600 psi. */
  async function replaceSheet() {
    const services = await renderApp(SHEET_URL, [
      ...LOGGED_KILL,
      addSampleKillLog("vertical", "drillers", { stageName: "killCirculation", strokes: 840 }, [READING]),
    ]);
    await pressControl("Edit");
    await fillFields({ SIDPP: "600" });
    await pressControl("Calculate");
    return services;
  }

  test.each([SHEET_URL, MONITOR_URL])("leads from %s to its replacement", async (url) => {
    await restartApp(await replaceSheet(), url);

    await pressControl("Open the newer sheet");

    expect(getFigureText("ICP")).toBe("1200 psi");
  });

  test("can no longer be pumped to", async () => {
    await restartApp(await replaceSheet(), MONITOR_URL);

    expect(screen.queryByRole("button", { name: /^(Pumps o|Set strokes)/ })).toBeNull();
  });

  test("is marked as replaced in the list", async () => {
    await restartApp(await replaceSheet(), "/wells/vertical/kill-sheets");

    expect(screen.getByText("Replaced by a newer sheet")).toBeOnTheScreen();
  });

  test("is marked as replaced in its PDF", async () => {
    const services = await replaceSheet();
    await restartApp(services, SHEET_URL);

    await pressControl("Print");

    expect(getPrintedText(services)).toContain("Replaced by a newer sheet");
  });

  test("has a replacement that Home opens, and that asks for the rig's counter", async () => {
    await restartApp(await replaceSheet());

    await pressControl(/Kill in progress/);

    expect(screen.getByText(/^Pumping began on the previous sheet/)).toBeOnTheScreen();
    expect(getFigureText("Hold casing pressure")).toBeUndefined();
  });

  test("passes its method and stage to its replacement", async () => {
    await replaceSheet();
    await pressControl("Track kill");

    await setStrokes("900");

    expect(getFigureText("Hold casing pressure")).toBe("600 psi");
  });

  test("keeps its log while its replacement is tracked", async () => {
    const services = await replaceSheet();
    const originalLog = getStoredLog(services);
    await pressControl("Track kill");

    await setStrokes("900");

    expect(services.store.readRecords("killlogs")).toEqual([originalLog, expect.objectContaining({ readings: [] })]);
  });

  test("leaves one card on Home", async () => {
    const services = await replaceSheet();
    await pressControl("Track kill");
    await setStrokes("900");

    await restartApp(services);

    expect(screen.getAllByText("Kill in progress")).toHaveLength(1);
  });
});

describe("a replacement sheet", () => {
  async function replaceTrackedSheet() {
    await navigateTo(SHEET_URL);
    await pressControl("Edit");
    await fillFields({ "Pit gain": "16" });
    await pressControl("Calculate");
  }

  /** Pumps 1800 strokes of original mud, and opens the replacement's monitor on `methodLabel`. */
  async function replaceInFirstCirculation(methodLabel) {
    await runClock(await startKill({ methodLabel: "Driller’s" }), 60);
    await pressControl("Pumps off");
    await replaceTrackedSheet();
    await pressControl(methodLabel, "radio");
    await pressControl("Track kill");
  }

  test("starts Wait and Weight at 0 strokes and ICP after original mud alone", async () => {
    await replaceInFirstCirculation("Wait and Weight");

    await pressControl("Pumps on");

    expect(getStrokesText()).toBe("0 of 1680 to bit");
    expect(getScheduledPressure()).toBe("1120 psi");
  });

  test("says to zero the rig's counter after a change to Wait and Weight", async () => {
    await replaceInFirstCirculation("Wait and Weight");

    expect(screen.getByText("Zero the rig’s counter when kill mud starts")).toBeOnTheScreen();
  });

  test("keeps the count of the first circulation with the same method", async () => {
    await replaceInFirstCirculation("Driller’s");

    expect(getStrokesText()).toBe("1800 of 4696 to surface");
  });

  test("keeps the method with which kill mud was pumped, whatever the route names", async () => {
    await renderApp("/kill-sheets/replacement/monitor?method=drillers", [
      ...LOGGED_KILL,
      addSampleKillSheet("vertical", { id: "replacement", previousSheetId: "vertical" }),
    ]);

    expect(screen.getByText("Redbank 14 · Wait and Weight")).toBeOnTheScreen();
    expect(screen.queryByRole("radio", { name: "Driller’s" })).toBeNull();
  });

  test("starts in the first circulation after a kill that has ended", async () => {
    await renderApp(MONITOR_URL, [
      ...LOGGED_KILL,
      addSampleKillLog("vertical", "drillers", { stageName: "killCirculation", strokes: 6400 }),
    ]);
    await endKill();
    await replaceTrackedSheet();
    await pressControl("Track kill");

    await pressControl("Pumps on");

    expect(getStrokesText()).toBe("0 of 1516 to shoe");
    expect(getScheduledPressure()).toBe("1120 psi");
  });
});

describe("a sheet with a log", () => {
  test("is kept when it is edited, and the edit opens as a new sheet", async () => {
    const { store } = await renderApp(SHEET_URL, LOGGED_KILL);
    const [originalSheet] = store.readRecords("killsheets");

    await pressControl("Edit");
    await fillFields({ SIDPP: "600" });
    await pressControl("Calculate");

    expect(getFigureText("ICP")).toBe("1200 psi");
    expect(store.readRecords("killsheets")).toEqual([originalSheet, expect.objectContaining({ sidpp: 600 })]);
  });

  test("is kept when it is recalculated, and the result opens as a new sheet", async () => {
    const { store } = await renderApp(SHEET_URL, [...LOGGED_KILL, WELL_CHANGE]);
    const [originalSheet] = store.readRecords("killsheets");

    await pressControl("Recalculate");
    await pressControl("Recalculate");

    // 10 + 520 / (0.052 * 9000), rounded up
    expect(getFigureText("Kill mud weight")).toBe("11.2 ppg");
    expect(store.readRecords("killsheets")).toEqual([originalSheet, expect.anything()]);
  });

  test("keeps its schedule after the well changes", async () => {
    await renderApp(MONITOR_URL, [...LOGGED_KILL, WELL_CHANGE]);

    await setStrokes("840");

    expect(getScheduledPressure()).toBe("890 psi");
  });

  test("is deleted before its log", async () => {
    const { store } = await renderApp(SHEET_URL, LOGGED_KILL);

    await pressControl("Delete kill sheet");
    await pressControl("Delete");

    expect(store.writtenKeys).toEqual(["killsheets", "killlogs"]);
    expect(store.readRecords("killlogs")).toEqual([]);
  });

  test("loses its log when its well is deleted", async () => {
    const { store } = await renderApp("/wells/vertical/edit", LOGGED_KILL);

    await pressControl("Delete well");
    await pressControl("Delete");

    expect(store.readRecords("killlogs")).toEqual([]);
  });
});
