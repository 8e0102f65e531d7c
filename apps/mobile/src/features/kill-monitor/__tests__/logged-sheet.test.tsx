import { screen } from "@testing-library/react-native";
import { addSampleKillLog } from "../../../../../../dev/scenarios/sample-kill-log";
import { fillFields, getFigureText, getPrintedText, pressControl, renderApp, restartApp } from "../../../../test";
import { LOGGED_KILL, MONITOR_URL, READING, SHEET_URL, WELL_CHANGE } from "./logged-kill";
import { getScheduledPressure, getStoredLog, logReading, openMonitor, runClock, setStrokes } from "./monitor-actions";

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

    expect(screen.getByText("The method is fixed because pumping is logged on this sheet.")).toBeOnTheScreen();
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

  test("has a replacement that starts in the first stage of another method", async () => {
    await renderApp(`${SHEET_URL}/edit`, LOGGED_KILL);
    await pressControl("Calculate");
    await pressControl("Driller’s", "radio");
    await pressControl("Track kill");

    await setStrokes("840");

    expect(getScheduledPressure()).toBe("1120 psi");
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
