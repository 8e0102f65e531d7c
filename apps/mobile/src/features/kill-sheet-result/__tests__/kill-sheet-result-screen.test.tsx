import { screen } from "@testing-library/react-native";
import { addSampleKillLog } from "../../../../../../dev/scenarios/sample-kill-log";
import {
  addPreparedWell,
  addSampleKillSheet,
  getFigureText,
  getPrintedText,
  getSample,
  navigateTo,
  pressControl,
  renderApp,
} from "../../../../test";
import { deletePump } from "../../../state/pumps";
import { selectUnitPreset } from "../../../state/settings";
import { updateWell } from "../../../state/wells";

function renderResult(sampleId, sheetOverrides, ...laterUpdates) {
  return renderApp(`/kill-sheets/${sampleId}`, [
    addPreparedWell(sampleId),
    addSampleKillSheet(sampleId, sheetOverrides),
    ...laterUpdates,
  ]);
}

function changeWell(changes) {
  return updateWell("vertical", (well) => ({ ...well, ...changes }));
}

test("counts a subsea kill through the choke line, and the riser apart", async () => {
  await renderResult("subsea");

  expect(getFigureText("Full circulation")).toBe("14055 stk, 401.6 min");
  // (19.5² - 5.875²) / 1029.4 * 4280 / 0.119
  expect(getFigureText("Riser displacement")).toBe("12080 stk, 345.1 min");
});

test("says that a subsea circulation is through the choke line", async () => {
  await renderResult("subsea");

  expect(screen.getByRole("button", { name: /^Full circulation/ })).toHaveTextContent(/Via choke line/);
});

test("gives the riser margin of a subsea well", async () => {
  await renderResult("subsea");

  // (4280 * 11.6 - 4200 * 8.55) / (15200 - 4280), rounded up
  expect(getFigureText("Riser margin")).toBe("1.26 ppg");
});

test("says which input a missing figure needs", async () => {
  await renderResult("vertical", { lotEmw: undefined, outputPerStroke: undefined });

  expect(["MAASP", "Surface to bit"].map(getFigureText)).toEqual(["Needs LOT/FIT", "Needs pump output"]);
});

test("says that no weight-up is needed with SIDPP 0", async () => {
  await renderResult("vertical", { sidpp: 0 });

  expect(getFigureText("Kill mud weight")).toBe("10.0 ppg");
  expect(screen.getByText("No weight-up is needed if this is a true reading")).toBeOnTheScreen();
});

test("warns when SICP is above MAASP", async () => {
  await renderResult("vertical", { sicp: 1500 });

  expect(screen.getByText("The shoe may break down")).toBeOnTheScreen();
});

test("marks only the MAASP that leaves no margin", async () => {
  await renderResult("vertical", { lotEmw: 10.5 });

  expect(screen.getByRole("button", { name: /^MAASP after kill/ })).toHaveTextContent(/No margin/);
  expect(screen.getAllByText("No margin")).toHaveLength(1);
});

test("says that barite omits the pits without an active pit volume", async () => {
  await renderResult("vertical");

  expect(screen.getByRole("button", { name: /^Barite/ })).toHaveTextContent(/Pits not included/);
  expect(screen.getByRole("button", { name: /^Sacks/ })).toHaveTextContent(/Pits not included/);
});

test("leads from a missing slow rate to the form", async () => {
  await renderResult("vertical", { scrPressure: undefined });

  await pressControl("Edit kill sheet");

  expect(screen).toHavePathname("/kill-sheets/vertical/edit");
});

test("leads from incomplete geometry to the Geometry tab", async () => {
  await renderResult("vertical", { snapshot: { ...getSample("vertical").well, holeSections: [] } });

  await pressControl("Open Geometry");

  expect(screen).toHavePathname("/wells/vertical/geometry");
});

test("titles the warning on a logged sheet by what changed", async () => {
  const addLog = addSampleKillLog("vertical", "waitAndWeight", { stageName: "killCirculation", strokes: 840 });
  await renderResult("vertical", {}, addLog, changeWell({ mudWeight: 11 }));

  expect(screen.getByText("Mud weight changed")).toBeOnTheScreen();
});

test("cannot determine the gradient of a kick in a horizontal section", async () => {
  await renderResult("horizontal");

  expect(getFigureText("Influx gradient")).toMatch(/^Cannot be determined: the influx lies in a horizontal/);
});

describe("the schedule", () => {
  test("is the straight line alone in a vertical well", async () => {
    await renderResult("vertical");

    expect(screen.getByRole("row", { name: "Strokes 840, Time 28.0 min, Pressure 890 psi" })).toBeOnTheScreen();
    expect(screen.queryByText(/^Corrected/)).toBeNull();
  });

  test("is corrected to 800 psi at the heel of the horizontal well", async () => {
    await renderResult("horizontal");

    expect(screen.getByText("In this well the straight line is up to 330 psi too high.")).toBeOnTheScreen();
    expect(screen.getByRole("row", { name: /8400 ft MD.*Corrected 800 psi/ })).toBeOnTheScreen();
  });

  test("is corrected to 1050 psi at the crossover of the tapered string", async () => {
    await renderResult("tapered");

    expect(screen.getByRole("row", { name: /Crossover.*Straight line 912 psi, Corrected 1050 psi/ })).toBeOnTheScreen();
  });

  test("says that its depths are inside the string", async () => {
    await renderResult("horizontal");

    expect(screen.getByRole("heading", { name: "Kill mud going down the string" })).toBeOnTheScreen();
    expect(screen.getByRole("row", { name: /^In string at Shoe depth, 8400 ft MD/ })).toBeOnTheScreen();
  });

  test("can have a row every 100 strokes", async () => {
    await renderResult("vertical");

    await pressControl("Every 100 strokes", "radio");

    // 0 to 1600, and the bit. At 100 strokes: 1120 - 460 * 100 / 1680.
    expect(screen.getAllByRole("row")).toHaveLength(18);
    expect(screen.getByRole("row", { name: "Strokes 100, Time 3.3 min, Pressure 1093 psi" })).toBeOnTheScreen();
  });

  test("stands against percentages without a pump", async () => {
    await renderResult("vertical", { outputPerStroke: undefined, pumpId: undefined });

    expect(screen.getByRole("row", { name: "Strokes to bit 50%, Pressure 890 psi" })).toBeOnTheScreen();
  });
});

test("gives the Driller's method with the well's figures", async () => {
  await renderResult("vertical");

  await pressControl("Driller’s", "radio");

  expect(
    screen.getByText(/Hold drill pipe pressure at ICP \(1120 psi\) on original mud .*\(4696 strokes\)/),
  ).toBeOnTheScreen();
});

test("explains a figure in the well's own units, and converts it last", async () => {
  await renderResult("vertical", {}, selectUnitPreset("metric"));

  await pressControl(/^Kill mud weight/);

  expect(screen.getByText("= 10.0 + 520 ÷ (0.052 × 10000)")).toBeOnTheScreen();
  expect(screen.getByText("Converted to kg/m³, rounded up")).toBeOnTheScreen();
});

describe("draft status", () => {
  test.each([
    ["a new name", changeWell({ name: "Renamed" })],
    ["a deleted pump", deletePump("pump-1")],
  ])("does not follow from %s", async (_description, update) => {
    await renderResult("vertical", {}, update);

    expect(screen.queryByText("Draft")).toBeNull();
    expect(getFigureText("Surface to bit")).toBe("1680 stk, 56.0 min");
  });

  test("lists a changed pump output, and recalculates with it", async () => {
    await renderResult("vertical", {}, ({ pumps }) => ({ pumps: [{ ...pumps[0], outputPerStroke: 0.2 }] }));
    await pressControl("Recalculate");
    expect(screen.getByText("0.1000 bbl/stk → 0.2000 bbl/stk")).toBeOnTheScreen();

    await pressControl("Recalculate");

    expect(getFigureText("Surface to bit")).toBe("840 stk, 28.0 min");
  });

  test("clears while keeping the mud weight at shut-in", async () => {
    await renderResult("vertical", {}, changeWell({ mudWeight: 11 }));

    await pressControl("Recalculate");
    await pressControl("Recalculate");

    expect(getFigureText("Kill mud weight")).toBe("11.0 ppg");
    expect(screen.queryByText("Draft")).toBeNull();
  });

  test("takes the new mud weight on request", async () => {
    await renderResult("vertical", {}, changeWell({ mudWeight: 11 }));

    await pressControl("Recalculate");
    await pressControl("Use 11.0 ppg", "radio");
    await pressControl("Recalculate");

    expect(getFigureText("Kill mud weight")).toBe("12.0 ppg");
  });

  test("does not carry the old leak-off test to a new shoe", async () => {
    await renderResult("vertical", {}, changeWell({ shoeMd: 9000, shoeTvd: 9000 }));

    await pressControl("Recalculate");
    await pressControl("Recalculate");

    expect(getFigureText("MAASP")).toBe("Needs LOT/FIT");
  });

  test("lists a corrected LOT, and recalculates with it", async () => {
    await renderResult(
      "vertical",
      {},
      updateWell("vertical", (well) => ({ ...well, leakOffTest: { ...well.leakOffTest, lotEmw: 13 } })),
    );
    await pressControl("Recalculate");
    expect(screen.getByText("14.2 ppg → 13.0 ppg")).toBeOnTheScreen();

    await pressControl("Recalculate");

    // (13 - 10) * 0.052 * 6500
    expect(getFigureText("MAASP")).toBe("1014 psi");
    expect(screen.queryByText("Draft")).toBeNull();
  });

  test.each([
    ["the well holds", {}],
    ["the well no longer holds", { slowRates: [] }],
  ])("marks a slow rate that %s as old when it takes a new pump output", async (_description, wellChanges) => {
    await renderResult("vertical", {}, changeWell(wellChanges), ({ pumps }) => ({
      pumps: [{ ...pumps[0], outputPerStroke: 0.2 }],
    }));

    await pressControl("Recalculate");
    await pressControl("Recalculate");

    expect(screen.getByText(/^The pump output has changed since it was taken/)).toBeOnTheScreen();
  });

  test("is printed", async () => {
    const services = await renderResult("vertical", {}, changeWell({ mudWeight: 11 }));

    await pressControl("Print");

    expect(getPrintedText(services)).toContain("DRAFT: out of date");
  });
});

describe("Print", () => {
  test("warns of an old slow rate", async () => {
    const services = await renderResult("vertical", { slowRateExpiryCause: "depth" });

    await pressControl("Print");

    expect(getPrintedText(services)).toContain("The slow rate is old. The depth has changed");
  });

  test("warns against the schedule in the Driller's first circulation", async () => {
    const services = await renderResult("vertical");
    await pressControl("Driller’s", "radio");

    await pressControl("Print");

    expect(getPrintedText(services)).toMatch(/Not for the first circulation\..* Drill pipe pressure, Wait and Weight/);
  });

  test.each([
    ["the rule for strokes and time", "Strokes = volume ÷ 0.1190 bbl/stk. Time = strokes ÷ 35 SPM."],
    // 4² / 1029.4 bbl/ft over 4330 ft
    ["the choke line's length and capacity", "Choke line 4330 0.0155 67.3"],
    ["the formula of the influx length", "Influx length along hole Gain around"],
  ])("includes %s", async (_description, expectedText) => {
    const services = await renderResult("subsea");

    await pressControl("Print");

    expect(getPrintedText(services)).toContain(expectedText);
  });

  test("reports a PDF that cannot be created", async () => {
    const { pdf } = await renderResult("vertical");
    pdf.createFile.mockRejectedValue(new Error("Rendering failed"));

    await pressControl("Print");

    expect(screen.getByText("Could not create the PDF")).toBeOnTheScreen();
  });

  test("says when sharing is unavailable", async () => {
    const { pdf } = await renderResult("vertical");
    pdf.isSharingAvailable.mockResolvedValue(false);

    await pressControl("Print");

    expect(screen.getByText("Sharing is not available on this phone")).toBeOnTheScreen();
  });

  test("is disabled while the share sheet is open", async () => {
    const { pdf } = await renderResult("vertical");
    pdf.shareFile.mockReturnValue(new Promise(() => undefined));

    await pressControl("Print");

    expect(screen.getByRole("button", { name: "Print" })).toBeDisabled();
  });
});

test("returns to the well's list after a deletion", async () => {
  await renderApp("/wells/vertical/kill-sheets", [addPreparedWell("vertical"), addSampleKillSheet("vertical")]);
  await navigateTo("/kill-sheets/vertical");

  await pressControl("Delete kill sheet");
  await pressControl("Delete");

  expect(screen.getByText("No kill sheets yet")).toBeOnTheScreen();
});

test("leaves the sheet before its deletion is written", async () => {
  const { store } = await renderApp("/wells/vertical/kill-sheets", [
    addPreparedWell("vertical"),
    addSampleKillSheet("vertical"),
  ]);
  await navigateTo("/kill-sheets/vertical");
  jest.spyOn(store, "set").mockReturnValue(new Promise(() => undefined));

  await pressControl("Delete kill sheet");
  await pressControl("Delete");

  expect(screen.getByText("Ready for a kick")).toBeOnTheScreen();
});
