import { constantFrom, double, integer, oneof, property, record } from "fast-check";
import { createQuantityFormatter, resolveUnits, UNIT_PRESETS, UNIT_SYSTEMS } from "..";
import { assertProperty } from "../../../test/assertions";
import { createDecimalArbitrary } from "../../../test/well-arbitraries";

function createFormatter(unitSystem, presetName = unitSystem, decimals = 1) {
  return createQuantityFormatter(unitSystem, { units: resolveUnits(UNIT_PRESETS[presetName]), decimals });
}

describe("calculated figures", () => {
  test.each([
    ["field", "volume", 45.9005, "45.9 bbl"],
    ["field", "capacity", 0.017762, "0.0178 bbl/ft"],
    ["field", "pumpOutput", 0.1, "0.1000 bbl/stk"],
    ["field", "pressure", 546.9, "547 psi"],
    ["field", "minutes", 50, "50.0 min"],
    ["metric", "capacity", 0.0092648, "0.00926 m³/m"],
    ["metric", "pumpOutput", 0.0158987, "0.01590 m³/stk"],
    ["metric", "pressure", 7722.4, "7722 kPa"],
    ["metric", "density", 1198.26, "1198 kg/m³"],
  ])("shows a %s %s of %d as %s", (unitSystem, quantity, value, expectedText) => {
    expect(createFormatter(unitSystem).formatText(value, quantity)).toBe(expectedText);
  });

  test.each([
    ["density", 1600, "1.60 sg"],
    ["pressure", 6400, "64.0 bar"],
    ["pressure", 4421.05, "44.2 bar"],
  ])("shows a metric %s of %d in North Sea units as %s", (quantity, value, expectedText) => {
    expect(createFormatter("metric", "northSea").formatText(value, quantity)).toBe(expectedText);
  });

  test.each(["volume", "minutes", "density"])("applies the decimal places setting to %s", (quantity) => {
    expect(createFormatter("field", "field", 3).formatQuantity(12.34567, quantity).value).toBe("12.346");
  });

  test.each([
    ["field", "strokes"],
    ["field", "pressure"],
    ["metric", "pressure"],
    ["metric", "density"],
  ])("keeps %s %s whole at any decimal places setting", (unitSystem, quantity) => {
    expect(createFormatter(unitSystem, unitSystem, 4).formatQuantity(1234.56, quantity).value).toBe("1235");
  });

  test("writes no thousands separator", () => {
    expect(createFormatter("field").formatQuantity(1_234_567, "strokes").value).toBe("1234567");
  });

  test("writes no space after a number without a unit", () => {
    expect(createFormatter("field").formatText(12, "count")).toBe("12");
  });

  test.each([
    [-0, "entered"],
    [-0.4, "nearest"],
    [-0.9, "up"],
    [-1e-12, "down"],
  ])("shows %d, rounded %s, as 0 without a sign", (value, rounding) => {
    expect(createFormatter("field").formatText(value, "pressure", rounding)).toBe("0 psi");
  });
});

describe("entered values", () => {
  test.each([
    ["diameter", 2.8125, "2.8125 in"],
    ["diameter", 5, "5 in"],
    ["density", 10.25, "10.25 ppg"],
    ["density", 10, "10.0 ppg"],
    ["pressure", 520.5, "520.5 psi"],
    ["pumpOutput", 0.11925, "0.11925 bbl/stk"],
  ])("keeps the digits of a %s of %d: %s", (quantity, value, expectedText) => {
    expect(createFormatter("field").formatText(value, quantity, "entered")).toBe(expectedText);
  });

  test("hides the floating-point error of a sum of entered lengths", () => {
    expect(createFormatter("metric").formatText(180.3 + 2538.3, "length", "entered")).toBe("2718.6 m");
  });

  test("rounds whole feet that convert to three places", () => {
    expect(createFormatter("field", "metric").formatText(17_880, "length", "entered")).toBe("5449.8 m");
  });

  test("keeps three places that were typed in metres on a field well", () => {
    expect(createFormatter("field", "metric").formatText(9.145 / 0.3048, "length", "entered")).toBe("9.145 m");
  });

  test("shows 10 ppg as 1198 kg/m³", () => {
    expect(createFormatter("field", "metric").formatText(10, "density", "entered")).toBe("1198 kg/m³");
  });
});

describe("safe-side rounding", () => {
  test.each([
    ["metric", "field", 1260, "10.52 ppg"],
    ["field", "metric", 11, "1319 kg/m³"],
    ["field", "northSea", 12.2, "1.462 sg"],
    ["metric", "northSea", 1600, "1.60 sg"],
  ])("rounds a %s kill mud weight up in %s units: %d is %s", (unitSystem, presetName, kmw, expectedText) => {
    expect(createFormatter(unitSystem, presetName).formatText(kmw, "density", "up")).toBe(expectedText);
  });

  test("keeps a kill mud weight that equals an entered mud weight", () => {
    expect(createFormatter("field").formatText(10.25, "density", "up")).toBe("10.25 ppg");
  });

  test("rounds a riser margin up to 0.01 ppg", () => {
    expect(createFormatter("field").formatText(2.0843828, "density", "up")).toBe("2.09 ppg");
  });

  test.each([
    ["field", "1419 psi"],
    ["metric", "9787 kPa"],
    ["northSea", "97.8 bar"],
  ])("rounds a MAASP of 1419.6 psi down in %s units: %s", (presetName, expectedText) => {
    expect(createFormatter("field", presetName).formatText(1419.6, "pressure", "down")).toBe(expectedText);
  });

  test("does not lower a whole limit for floating-point error", () => {
    expect(createFormatter("field").formatText(935.9999999999999, "pressure", "down")).toBe("936 psi");
  });

  const figureArbitrary = record({
    unitSystem: constantFrom(...UNIT_SYSTEMS),
    presetName: constantFrom(...Object.keys(UNIT_PRESETS)),
    decimals: integer({ min: 1, max: 4 }),
    quantity: constantFrom("pressure", "density", "volume", "length"),
    value: oneof(createDecimalArbitrary(-500, 20_000, 3), double({ min: -500, max: 20_000, noNaN: true })),
  });

  /** Returns the displayed number less the exact value, in the display unit. */
  function calculateDisplayError({ unitSystem, presetName, decimals, quantity, value }, rounding) {
    const { formatQuantity, convertToDisplay } = createFormatter(unitSystem, presetName, decimals);
    return Number(formatQuantity(value, quantity, rounding).value) - convertToDisplay(value, quantity);
  }

  test("never shows a limit above its value", () => {
    assertProperty(
      property(figureArbitrary, (figure) => {
        expect(calculateDisplayError(figure, "down")).toBeLessThan(1e-7);
      }),
      2000,
    );
  });

  test("never shows a required minimum below its value", () => {
    assertProperty(
      property(figureArbitrary, (figure) => {
        expect(calculateDisplayError(figure, "up")).toBeGreaterThan(-1e-7);
      }),
      2000,
    );
  });
});
