import { constantFrom, double, integer, property } from "fast-check";
import {
  convertQuantity,
  convertUnit,
  findUnitPresetName,
  resolveUnits,
  roundToStep,
  SYSTEM_UNITS,
  UNIT_PRESETS,
  UNITS,
} from "..";
import { assertProperty } from "../../../test/assertions";

describe("unit conversion", () => {
  // Each factor follows from 1 in = 0.0254 m, 1 lb = 0.45359237 kg, 1 gal = 231 in³ and g = 9.80665 m/s².
  test.each([
    ["length", 0.3048],
    ["diameter", 25.4],
    ["area", 645.16],
    ["density", 119.8264273],
    ["pressure", 6.894757293],
    ["volume", 0.1589872949],
    ["bottleVolume", 3.785411784],
    ["capacity", 0.1589872949 / 0.3048],
    ["pumpOutput", 0.1589872949],
    ["flowRate", 0.003785411784],
    ["gradient", 6.894757293 / 0.3048],
    ["mass", 0.45359237],
    ["force", 4.448221615],
    ["power", 0.7456998716],
    ["yieldPoint", 0.4788025898],
  ])("converts one field unit of %s to %d metric units", (quantity, expectedFactor) => {
    expect(convertQuantity(1, quantity, "field", "metric") / expectedFactor).toBeCloseTo(1, 9);
  });

  test("takes 1 sg as 1000 kg/m³", () => {
    expect(convertUnit(1, UNITS.specificGravity, UNITS.kilogramPerCubicMetre)).toBe(1000);
  });

  const quantityArbitrary = constantFrom(...Object.keys(SYSTEM_UNITS.field));
  const valueArbitrary = double({ min: 0.001, max: 100_000, noNaN: true });

  test("returns the identical value within one system", () => {
    assertProperty(
      property(quantityArbitrary, valueArbitrary, (quantity, value) => {
        expect(convertQuantity(value, quantity, "field", "field")).toBe(value);
      }),
    );
  });

  test("returns to the value after a conversion to metric and back", () => {
    assertProperty(
      property(quantityArbitrary, valueArbitrary, (quantity, value) => {
        const metricValue = convertQuantity(value, quantity, "field", "metric");

        expect(convertQuantity(metricValue, quantity, "metric", "field") / value).toBeCloseTo(1, 12);
      }),
    );
  });
});

describe("unit selection", () => {
  test("derives compound units from the selected base units", () => {
    const { capacity, pumpOutput, flowRate, gradient } = resolveUnits(UNIT_PRESETS.northSea);

    expect([capacity, pumpOutput, flowRate, gradient].map(({ symbol }) => symbol)).toEqual([
      "L/m",
      "L/stk",
      "L/min",
      "bar/m",
    ]);
  });

  test.each(Object.keys(UNIT_PRESETS))("recognizes the %s preset", (presetName) => {
    expect(findUnitPresetName(resolveUnits(UNIT_PRESETS[presetName]))).toBe(presetName);
  });

  test("finds no preset for a mixed selection", () => {
    expect(findUnitPresetName(resolveUnits({ ...UNIT_PRESETS.field, pressure: "bar" }))).toBeUndefined();
  });
});

describe("roundToStep", () => {
  test.each([
    [10.101, 0.1, "up", 10.2],
    [10.1000001, 0.1, "up", 10.2],
    [1591, 10, "up", 1600],
    [14.699, 0.1, "down", 14.6],
    [-20.2, 1, "down", -21],
    [1.005, 0.01, "nearest", 1.01],
    [659.49, 1, "nearest", 659],
  ])("rounds %d to a step of %d, %s, as %d", (value, step, direction, expectedValue) => {
    expect(roundToStep(value, step, direction)).toBe(expectedValue);
  });

  test("ignores floating-point error in both directions", () => {
    expect(roundToStep(0.1 + 0.2, 0.1, "up")).toBe(0.3);
    expect(roundToStep(0.7 + 0.1, 0.1, "down")).toBe(0.8);
  });

  test.each(["up", "down", "nearest"])("keeps every exact multiple when rounding %s", (direction) => {
    assertProperty(
      property(integer({ min: 0, max: 1e10 }), integer({ min: 0, max: 5 }), (stepCount, decimals) => {
        const value = stepCount / 10 ** decimals;

        expect(roundToStep(value, 10 ** -decimals, direction)).toBe(value);
      }),
    );
  });

  test.each(["up", "down", "nearest"])("never returns -0 when rounding %s", (direction) => {
    expect(roundToStep(-1e-12, 1, direction)).toBe(0);
  });
});
