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
import { LOGGED_KILL, MONITOR_URL, READING, SHEET_URL } from "./logged-kill";
import {
  endKill,
  getScheduledPressure,
  getStoredLog,
  getStrokesText,
  runClock,
  setStrokes,
  startKill,
} from "./monitor-actions";

describe("a sheet that is edited during a kill", () => {
  /** The Driller's second circulation is under way, and SIDPP becomes 510 psi. */
  async function replaceSheet() {
    const services = await renderApp(SHEET_URL, [
      ...LOGGED_KILL,
      addSampleKillLog("vertical", "drillers", { stageName: "killCirculation", strokes: 840 }, [READING]),
    ]);
    await pressControl("Edit");
    await fillFields({ SIDPP: "510" });
    await pressControl("Calculate");
    return services;
  }

  test.each([SHEET_URL, MONITOR_URL])("leads from %s to its replacement", async (url) => {
    await restartApp(await replaceSheet(), url);

    await pressControl("Open the newer sheet");

    expect(getFigureText("ICP")).toBe("1110 psi");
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

    expect(getFigureText("Hold casing pressure")).toBe("510 psi");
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

  async function editEndedKill(method, strokes, mudButtonLabel, texts = {}) {
    await renderApp(MONITOR_URL, [
      ...LOGGED_KILL,
      addSampleKillLog("vertical", method, { stageName: "killCirculation", strokes }),
    ]);
    await endKill();
    await navigateTo(SHEET_URL);
    await pressControl("Edit");
    await fillFields(texts);
    await pressControl(mudButtonLabel);
    await pressControl("Calculate");
  }

  test("starts in the first circulation when the well flows again on kill mud", async () => {
    await editEndedKill("drillers", 6400, "Use 11.0 ppg", { SIDPP: "150" });
    await pressControl("Track kill");

    await pressControl("Pumps on");

    expect(getStrokesText()).toBe("0 of 1516 to shoe");
    expect(getScheduledPressure()).toBe("750 psi");
  });

  test("weights up from the kill mud of an ended kill, with an old slow rate", async () => {
    await editEndedKill("drillers", 6400, "Use 11.0 ppg", { SIDPP: "150" });

    // 11 + 150 / (0.052 * 10000), rounded up
    expect(getFigureText("Kill mud weight")).toBe("11.3 ppg");
    expect(screen.getByText("The slow rate is old")).toBeOnTheScreen();
  });

  test("needs a new SIDPP when it starts from the kill mud", async () => {
    await editEndedKill("drillers", 6400, "Use 11.0 ppg");

    expect(screen.getByText("Enter SIDPP")).toBeOnTheScreen();
  });

  test("passes the kill mud to the well when it starts from it", async () => {
    await editEndedKill("drillers", 6400, "Use 11.0 ppg", { SIDPP: "150" });

    await navigateTo("/");

    expect(screen.getByText("10000 ft MD · 11.0 ppg")).toBeOnTheScreen();
  });

  test("keeps the count of an ended kill with the same kill mud", async () => {
    await editEndedKill("waitAndWeight", 2000, "Keep 10.0 ppg");

    await pressControl("Track kill");

    expect(getStrokesText()).toBe("2000 of 3196 to shoe");
  });
});

describe("a change of kill mud weight after kill mud was pumped", () => {
  const WARNING = /Kill mud of 11\.0 ppg is already in the well/;

  async function changeKillMudWeight() {
    const services = await renderApp(SHEET_URL, LOGGED_KILL);
    await pressControl("Edit");
    await fillFields({ SIDPP: "800" });
    await pressControl("Calculate");
    return services;
  }

  test("cannot be tracked", async () => {
    await changeKillMudWeight();

    await pressControl("Track kill");

    expect(screen.getByText(WARNING)).toBeOnTheScreen();
    expect(screen.queryByRole("button", { name: /^(Pumps o|Set strokes)/ })).toBeNull();
  });

  test("is an error in the PDF", async () => {
    const services = await changeKillMudWeight();

    await pressControl("Print");

    expect(getPrintedText(services)).toMatch(WARNING);
  });

  test("can be tracked once the old count is set to 0", async () => {
    await startKill();
    await pressControl("Pumps off");
    await setStrokes("0");
    await navigateTo(`${SHEET_URL}/edit`);
    await fillFields({ SIDPP: "800" });
    await pressControl("Calculate");
    await pressControl("Track kill");
    await setStrokes("0");

    await pressControl("Pumps on");

    expect(getScheduledPressure()).toBe("1400 psi");
  });

  test("is undone by deleting the new sheet", async () => {
    await changeKillMudWeight();

    await pressControl("Delete kill sheet");
    await pressControl("Delete");
    await navigateTo(MONITOR_URL);
    await setStrokes("840");

    expect(getScheduledPressure()).toBe("890 psi");
  });
});
