import { screen } from "@testing-library/react-native";
import { addCompletedKill } from "../../../../../../dev/scenarios/completed-kill";
import {
  addPreparedWell,
  addSampleKillSheet,
  addSampleWells,
  addUnpreparedWell,
  fillFields,
  getField,
  getFigureText,
  navigateTo,
  pressControl,
  renderApp,
  selectOption,
} from "../../../../test";
import { selectUnitPreset } from "../../../state/settings";
import { updateWell } from "../../../state/wells";

const KILL_MUD_URL = "/calculators/kill-mud";

function selectWell(wellName) {
  return selectOption("Fill from a well", wellName);
}

describe("without a well", () => {
  test("opens a calculator from the list and calculates as values are typed", async () => {
    await renderApp("/calculators");

    await pressControl(/^Kill Mud Weight/);
    await fillFields({ SIDPP: "520", "Mud weight": "10", "Bit TVD": "10000" });

    expect(getFigureText("Kill mud weight")).toBe("11.0 ppg");
    expect(getFigureText("ICP")).toBe("Needs slow rate pressure");
  });

  test("shows the not-found screen for an unknown calculator", async () => {
    await renderApp("/calculators/cementing");

    expect(screen.getByText("This is no longer here")).toBeOnTheScreen();
  });

  test("calculates with metric constants for a metric user", async () => {
    await renderApp(KILL_MUD_URL, [selectUnitPreset("northSea")]);

    await fillFields({ SIDPP: "35", "Mud weight": "1,2", "Bit TVD": "3000" });

    // 1200 + 3500 / (0.00981 * 3000) = 1318.9 kg/m³
    expect(getFigureText("Kill mud weight")).toBe("1.32 sg");
  });

  test("replaces the figure with a message when the slug is lighter than the mud", async () => {
    await renderApp("/calculators/slug");
    await fillFields({ "Dry pipe length": "200", "Slug weight": "12", "Mud weight": "10", "Pipe capacity": "0.02" });

    await fillFields({ "Slug weight": "9" });

    expect(getFigureText("Slug volume")).toBe("The slug must be heavier than the mud");
    expect(screen.getByRole("alert", { name: /^The slug must be heavier than the mud/ })).toBeOnTheScreen();
  });

  test("withholds the limits while the optional equipment rating is unreadable", async () => {
    await renderApp("/calculators/bullheading");

    await fillFields({
      "Well fluid weight": "10",
      "Fracture mud weight": "14",
      "Weak point TVD": "5000",
      "Equipment rating": "5k",
    });

    expect(getFigureText("Limit at the start")).toBe("Check equipment rating");
  });
});

describe("with a well", () => {
  test("warns when the well still has its mud weight from before a kill", async () => {
    await renderApp("/calculators/maasp", [addCompletedKill()]);

    await selectWell("Redbank 14");

    expect(
      screen.getByText("Kill mud of 11.0 ppg was pumped, but the well is still entered as 10.0 ppg."),
    ).toBeOnTheScreen();
  });

  test.each(["maasp", "bullheading"])("%s warns when the well's shoe differs from its casing", async (calculatorId) => {
    const moveShoe = updateWell("vertical", (well) => ({ ...well, shoeMd: 7000, shoeTvd: 7000 }));
    await renderApp(`/calculators/${calculatorId}`, [addPreparedWell("vertical"), moveShoe]);

    await selectWell("Redbank 14");

    expect(screen.getByText("Check the shoe depth")).toBeOnTheScreen();
  });

  test("leaves the kick reading blank although the well has a kill sheet", async () => {
    await renderApp(KILL_MUD_URL, [addPreparedWell("vertical"), addSampleKillSheet("vertical")]);

    await selectWell("Redbank 14");

    expect(getFigureText("Kill mud weight")).toBe("Needs SIDPP");
  });

  test.each([
    ["kill-mud", { SIDPP: "4274.75" }, ["Kill mud weight", "ICP", "FCP"]],
    ["maasp", {}, ["MAASP"]],
  ])("%s agrees with the kill sheet of a field well that is shown in metric", async (calculatorId, texts, labels) => {
    await renderApp("/kill-sheets/horizontal", [
      selectUnitPreset("metric"),
      addPreparedWell("horizontal"),
      addSampleKillSheet("horizontal"),
    ]);
    const sheetTexts = labels.map(getFigureText);
    await navigateTo(`/calculators/${calculatorId}`);

    await fillFields(texts);
    await selectWell("Coulee 7H");

    expect(sheetTexts).not.toContain(undefined);
    expect(labels.map(getFigureText)).toEqual(sheetTexts);
  });

  test("shows the formula with the well's own constants and exact values", async () => {
    await renderApp("/calculators/maasp", [selectUnitPreset("metric"), addPreparedWell("vertical")]);
    await selectWell("Redbank 14");

    await pressControl(/^MAASP, /);

    expect(screen.getByText("= (14.2 − 10.0) × 0.052 × 6500")).toBeOnTheScreen();
  });

  test.each(["12", "1.2.3"])("keeps the typed text %s when a well is picked", async (text) => {
    await renderApp(KILL_MUD_URL, [addPreparedWell("vertical")]);
    await fillFields({ "Mud weight": text });

    await selectWell("Redbank 14");

    expect(getField("Mud weight")).toHaveDisplayValue(text);
    expect(screen.getByText("Using your mud weight, not the well’s")).toBeOnTheScreen();
  });

  test("replaces typed values with the well's on request", async () => {
    await renderApp(KILL_MUD_URL, [addPreparedWell("vertical")]);
    await fillFields({ SIDPP: "520", "Mud weight": "12" });
    await selectWell("Redbank 14");

    await pressControl("Use the well’s values");

    expect(getFigureText("Kill mud weight")).toBe("11.0 ppg");
  });

  test("leaves nothing of the previous well when another is picked", async () => {
    await renderApp(KILL_MUD_URL, [addPreparedWell("vertical"), addUnpreparedWell("tapered")]);
    await selectWell("Redbank 14");

    await selectWell("Marlow 3");

    expect(getField("Bit TVD")).toHaveDisplayValue("14000");
    expect(getField("Slow rate pressure")).toHaveDisplayValue("");
  });

  test("clears only the well's values when no well is picked", async () => {
    await renderApp(KILL_MUD_URL, [addPreparedWell("vertical")]);
    await selectWell("Redbank 14");
    await fillFields({ SIDPP: "520", "Mud weight": "12" });

    await selectWell("No well");

    expect(getFigureText("Kill mud weight")).toBe("Needs bit TVD");
  });

  test.each(["field", "metric"])("names the pump and the SPM of the slow rate pressure in %s units", async (units) => {
    await renderApp(KILL_MUD_URL, [addSampleWells(), selectUnitPreset(units)]);

    await selectWell("Redbank 14");

    expect(screen.getByText("Slow rate pressure taken on Pump 1 at 30 SPM")).toBeOnTheScreen();
  });

  test("warns that the well's slow rate is old", async () => {
    await renderApp(KILL_MUD_URL, [addSampleWells()]);

    await selectWell("Marlow 3");

    expect(screen.getByText("Check the well’s slow rate")).toBeOnTheScreen();
  });

  test("bullheads a subsea well through its choke line, not its riser", async () => {
    await renderApp("/calculators/bullheading", [addPreparedWell("subsea")]);

    await selectWell("Petrel Deep A-2");

    // 67.3 bbl of choke line, 861.5 in casing and 367.0 in open hole
    expect(getFigureText("Volume to pump")).toBe("1295.8 bbl");
  });

  test("warns that the well's shoe is not the weak point of tubing", async () => {
    await renderApp("/calculators/bullheading", [addPreparedWell("vertical")]);
    await selectWell("Redbank 14");

    await pressControl("Tubing", "radio");

    expect(screen.getByRole("alert", { name: /^Tubing limits are for a well with a packer/ })).toBeOnTheScreen();
  });

  test("flags a volumetric step at MAASP and explains it on a tap", async () => {
    await renderApp("/calculators/volumetric", [addPreparedWell("vertical")]);
    await selectWell("Redbank 14");
    await fillFields({ SICP: "720" });

    await pressControl("Step 6, MAASP reached, Total bled 52.96 bbl, Hold at 1420 psi");

    expect(screen.getByText("= 720 + 100 + 6 × 100")).toBeOnTheScreen();
  });
});
