import { screen } from "@testing-library/react-native";
import { fillFields, getFigureText, pressControl, renderApp } from "../../../../test";
import { LOGGED_KILL, MONITOR_URL, SHEET_URL, WELL_CHANGE } from "./logged-kill";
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

    expect(screen.getByText(/^The method is fixed/)).toBeOnTheScreen();
    expect(screen.queryByRole("radio", { name: "Driller’s" })).toBeNull();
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
