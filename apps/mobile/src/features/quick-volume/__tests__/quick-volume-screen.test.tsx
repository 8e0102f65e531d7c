import { screen } from "@testing-library/react-native";
import { Circle } from "react-native-svg";
import {
  addPreparedWell,
  fillFields,
  getField,
  getFigureText,
  pressControl,
  renderApp,
  selectOption,
} from "../../../../test";
import { expectFormulaToGiveFigure } from "../../../../test/formula-evaluation";
import { selectUnitPreset } from "../../../state/settings";
import { createQuickVolumeFigures } from "../quick-volume-figures";

const QUICK_VOLUME_URL = "/quick-volume";
const ANNULUS_TEXTS = { "Hole ID": "8.5", "Pipe OD": "5", Length: "1000" };
const INTERVAL_TEXTS = { ...ANNULUS_TEXTS, "Pipe ID": "4.276" };

async function renderFilledScreen(textsByLabel, updates) {
  await renderApp(QUICK_VOLUME_URL, updates);
  await fillFields(textsByLabel);
}

describe("results", () => {
  test("names the inputs that a figure still needs", async () => {
    await renderFilledScreen({ "Hole ID": "8.5" });

    expect(getFigureText("Annular volume")).toBe("Needs pipe OD and length");
  });

  test("shows a capacity as soon as its diameter exists", async () => {
    await renderFilledScreen({ "Pipe ID": "4,276" });

    expect(getFigureText("Pipe capacity")).toBe("0.0178 bbl/ft");
  });

  test("shows the annular, pipe, metal and total volumes", async () => {
    await renderFilledScreen(INTERVAL_TEXTS);

    // (8.5² - 5²), 4.276² and (5² - 4.276²), each / 1029.4 * 1000 ft
    expect(["Annular volume", "Pipe volume", "Metal volume", "Total volume"].map(getFigureText)).toEqual([
      "45.9 bbl",
      "17.8 bbl",
      "6.5 bbl",
      "63.7 bbl",
    ]);
  });

  test("shows the strokes and minutes of a typed pump output", async () => {
    await renderFilledScreen({ ...INTERVAL_TEXTS, "Pump output": "0.1", Rate: "30" });

    expect(getFigureText("Annular strokes")).toBe("459 stk, 15.3 min");
    expect(getFigureText("Pipe strokes")).toBe("178 stk, 5.9 min");
  });

  test("reads inches and metres and gives litres in North Sea units", async () => {
    await renderFilledScreen({ "Hole ID": "8 1/2", "Pipe OD": "5", Length: "100" }, [selectUnitPreset("northSea")]);

    // pi / 4 * (0.2159² - 0.127²) m² * 100 m
    expect(getFigureText("Annular volume")).toBe("2394.2 L");
  });

  test("shows the cross-check notice", async () => {
    await renderApp(QUICK_VOLUME_URL);

    expect(screen.getByText(/^Cross-check with rig procedures/)).toBeOnTheScreen();
  });
});

describe("invalid input", () => {
  test.each([
    [{ "Pipe OD": "9" }, "Pipe larger than hole"],
    [{ "Hole ID": "5" }, "Pipe larger than hole"],
    [{ "Pipe ID": "5" }, "ID must be smaller than OD"],
  ])("replaces every figure with a message for %j", async (textsByLabel, expectedMessage) => {
    await renderFilledScreen({ ...INTERVAL_TEXTS, "Pump output": "0.1" });

    await fillFields(textsByLabel);

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
    expect(screen.queryAllByLabelText(/\d (bbl|stk)/)).toEqual([]);
  });

  test("removes the volume while the length is ambiguous", async () => {
    await renderFilledScreen(ANNULUS_TEXTS);

    await fillFields({ Length: "10,000" });

    expect(screen.getByText("Length could mean 10000 or 10")).toBeOnTheScreen();
    expect(getFigureText("Annular volume")).toBe("Needs length");
  });
});

describe("saved pumps", () => {
  test("converts a field pump's output to metric without rounding it", async () => {
    const updates = [addPreparedWell("vertical"), selectUnitPreset("metric")];
    await renderFilledScreen({ "Hole ID": "300", "Pipe OD": "100", Length: "7591.09" }, updates);

    await selectOption("Pump", "Pump 1");

    // 476.962 m³ is 3000 bbl. The 0.01590 m³ per stroke in the field would give 29998.
    expect(getFigureText("Annular strokes")).toBe("30000 stk");
  });

  test("fills the output from a pump that is added in the picker", async () => {
    await renderFilledScreen(ANNULUS_TEXTS);

    await pressControl("Add pump");
    await fillFields({ Liner: "6", "Stroke length": "12", Efficiency: "97" });
    await pressControl("Save");

    // 45.9 bbl / 0.101827 bbl per stroke
    expect(getFigureText("Annular strokes")).toBe("451 stk");
  });

  test("stops naming the pump once its output is typed over", async () => {
    await renderApp(QUICK_VOLUME_URL, [addPreparedWell("vertical")]);
    await selectOption("Pump", "Pump 1");
    expect(screen.getByRole("combobox", { name: "Pump" })).toHaveAccessibilityValue({ text: "Pump 1" });

    await fillFields({ "Pump output": "0.12" });

    expect(screen.getByRole("combobox", { name: "Pump" })).toHaveAccessibilityValue({ text: "Choose a pump" });
  });
});

describe("size picker", () => {
  test.each([
    ["Pipe", ["12.25", "9.625", "8.681"]],
    ["Hole", ["8.681", "5", "4.276"]],
  ])("fills only the %s fields with a casing size", async (targetLabel, expectedTexts) => {
    await renderFilledScreen({ ...INTERVAL_TEXTS, "Hole ID": "12.25" });

    await pressControl("Pick a saved or standard size");
    await pressControl(targetLabel, "radio");
    await pressControl("Casing", "radio");
    await pressControl(/^9-5\/8 in · 47 lb\/ft/);

    expect(["Hole ID", "Pipe OD", "Pipe ID"].map((label) => getField(label).props.value)).toEqual(expectedTexts);
  });
});

describe("cross-section", () => {
  test("is summarised for screen readers", async () => {
    await renderFilledScreen(ANNULUS_TEXTS);

    expect(screen.getByLabelText("Cross-section: Hole ID 8.5 in, Pipe OD 5 in, Pipe ID not entered")).toBeOnTheScreen();
  });

  test("is drawn to scale", async () => {
    await renderFilledScreen({ "Hole ID": "10", "Pipe OD": "5", "Pipe ID": "2.5" });

    const [holeRadius, outerRadius, innerRadius] = screen
      .getByLabelText(/^Cross-section/)
      .findAllByType(Circle)
      .map(({ props }) => props.r);
    expect([outerRadius / holeRadius, innerRadius / holeRadius]).toEqual([0.5, 0.25]);
  });
});

describe("formulas", () => {
  test("shows the annular volume's formula on a tap", async () => {
    await renderFilledScreen(ANNULUS_TEXTS);

    await pressControl(/^Annular volume/);

    expect(screen.getByText("= (8.5² − 5²) ÷ 1029.4 × 1000")).toBeOnTheScreen();
  });

  test.each([
    ["field", { holeDiameter: 8.5, outerDiameter: 5, innerDiameter: 4.276, outputPerStroke: 0.1 }],
    ["metric", { holeDiameter: 215.9, outerDiameter: 127, innerDiameter: 108.6, outputPerStroke: 0.016 }],
  ])("each formula gives its figure in %s units", (unitSystem, input) => {
    const figures = createQuickVolumeFigures({ ...input, length: 1234, spm: 45 }, unitSystem);
    const { annulus, pipe, total, metalVolume, capacities } = figures;

    // The formula of a time has the strokes as a term, and theirs has the volume.
    [annulus.minutes, pipe.minutes, total.minutes, metalVolume, ...capacities].forEach(expectFormulaToGiveFigure);
  });
});
