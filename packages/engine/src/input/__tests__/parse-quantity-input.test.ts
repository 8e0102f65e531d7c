import { constantFrom, property } from "fast-check";
import { INPUT_RANGES, parseQuantityInput } from "..";
import { assertProperty, unwrapResult } from "../../../test/assertions";
import { createDecimalArbitrary } from "../../../test/well-arbitraries";
import { PUMP_RANGES } from "../../pumps";
import { createQuantityFormatter, resolveUnits, UNIT_PRESETS, UNIT_SYSTEMS } from "../../units";

const RANGES = { ...INPUT_RANGES, ...PUMP_RANGES };

function parseText(text, rangeName, presetName, unitSystem = "field") {
  const displayUnits = resolveUnits(UNIT_PRESETS[presetName]);
  return parseQuantityInput(text, { range: RANGES[rangeName], displayUnits, unitSystem });
}

describe("conversion to the record's system", () => {
  test.each([
    ["1,52", "mudWeight", 1520],
    ["22", "pressure", 2200],
    ["8 1/2", "holeDiameter", 215.9],
    ["16,22", "pumpOutput", 0.01622],
  ])("stores the North Sea entry %j of a %s as exactly %d", (text, rangeName, expectedValue) => {
    expect(parseText(text, rangeName, "northSea", "metric")).toEqual({ ok: true, value: expectedValue });
  });

  test("stores 3048 m on a field well as exactly 10000 ft", () => {
    expect(parseText("3048", "length", "metric")).toEqual({ ok: true, value: 10_000 });
  });

  test.each([
    ["field", "length", 1, 60_000],
    ["field", "mudWeight", 4, 30],
    ["metric", "pressure", 0, 200_000],
    ["northSea", "mudWeight", 0.5, 3.5],
    ["northSea", "pipeDiameter", 0.5, 36],
    ["northSea", "volume", 0, 1_000_000],
  ])("shows a %s %s again as it was typed, in a record of either system", (presetName, rangeName, minimum, maximum) => {
    const display = { units: resolveUnits(UNIT_PRESETS[presetName]), decimals: 1 };

    assertProperty(
      property(createDecimalArbitrary(minimum, maximum, 2), constantFrom(...UNIT_SYSTEMS), (typedValue, unitSystem) => {
        const storedValue = unwrapResult(parseText(String(typedValue), rangeName, presetName, unitSystem));

        const { formatQuantity } = createQuantityFormatter(unitSystem, display);
        expect(Number(formatQuantity(storedValue, RANGES[rangeName].quantity, "entered").value)).toBe(typedValue);
      }),
    );
  });
});

describe("physical ranges", () => {
  test.each([
    ["1200", "field", 4, 30],
    ["1.5", "field", 4, 30],
    ["1.5", "metric", 479, 3600],
    ["10.5", "northSea", 0.479, 3.6],
  ])("refuses a mud weight of %s in %s units, and names %d to %d", (text, presetName, minimum, maximum) => {
    expect(parseText(text, "mudWeight", presetName).errors).toEqual([{ code: "outOfRange", minimum, maximum }]);
  });

  test.each([
    ["pressure", "-1"],
    ["pipeDiameter", "0"],
    ["holeDiameter", "215.9"],
    ["pumpOutput", "16"],
    ["pumpRate", "0.9"],
    ["pumpRate", "200.1"],
    ["efficiencyPct", "49.9"],
    ["efficiencyPct", "100.1"],
  ])("refuses a %s of %s in field units", (rangeName, text) => {
    expect(parseText(text, rangeName, "field").errors).toMatchObject([{ code: "outOfRange" }]);
  });

  test.each(Object.keys(UNIT_PRESETS))("accepts both limits that an error names in %s units", (presetName) => {
    const refusedLimits = Object.keys(RANGES).flatMap((rangeName) => {
      const [{ minimum, maximum }] = parseText("-1", rangeName, presetName).errors;
      return [minimum, maximum].filter((limit) => !parseText(String(limit), rangeName, presetName).ok);
    });

    expect(refusedLimits).toEqual([]);
  });
});

describe("thousands separators", () => {
  test.each([
    ["10,000", "length", "field"],
    ["3.500", "length", "metric"],
    ["1,120", "pressure", "field"],
    ["3.500", "pressure", "metric"],
    ["1.500", "pitGain", "northSea"],
  ])("refuses %j as a %s in %s units", (text, rangeName, presetName) => {
    expect(parseText(text, rangeName, presetName).errors).toMatchObject([{ code: "ambiguousSeparator" }]);
  });

  test.each([
    ["20,000", "length", "metric"],
    ["3.500", "pressure", "northSea"],
  ])("refuses %j as a %s in %s units although the thousands are out of range", (text, rangeName, presetName) => {
    expect(parseText(text, rangeName, presetName).errors).toMatchObject([{ code: "ambiguousSeparator" }]);
  });

  test("reads a length of 27.432 m, whose thousands are out of range", () => {
    expect(parseText("27.432", "length", "metric")).toEqual({ ok: true, value: 90 });
  });

  test("reads a hole size of 8,500 as 8.5 in", () => {
    expect(parseText("8,500", "holeDiameter", "field")).toEqual({ ok: true, value: 8.5 });
  });
});
