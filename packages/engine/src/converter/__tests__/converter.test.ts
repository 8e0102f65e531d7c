import { double, property } from "fast-check";
import { assertProperty } from "../../../test/assertions";
import { convertUnit } from "../../units";
import { CONVERTER_UNITS } from "../converter-units";
import { formatConvertedValue, parseConverterInput } from "../converter-values";

const ALL_UNITS = Object.values(CONVERTER_UNITS).flat();

function getUnit(symbol) {
  return ALL_UNITS.find((unit) => unit.symbol === symbol);
}

describe("units", () => {
  const PASCALS_PER_PSI = (0.45359237 * 9.80665) / 0.0254 ** 2;

  /** One of the first unit equals the number in the second. */
  const DEFINITIONS = [
    ["ft", 0.3048, "m"],
    ["in", 25.4, "mm"],
    ["m", 100, "cm"],
    ["ft", 12 * 32, "32nds"],
    ["bbl", 42, "US gal"],
    ["bbl", 0.158987294928, "m³"],
    ["imp gal", 4.54609, "L"],
    ["ft³", 1728 / 231, "US gal"],
    ["ppg", 453.59237 / 3.785411784, "kg/m³"],
    ["sg", 1000, "kg/m³"],
    ["ppg", 1728 / 231, "lb/ft³"],
    ["ppg", 42, "lb/bbl"],
    ["ppg", 12 / 231, "psi/ft"],
    ["psi/ft", 1000, "pptf"],
    ["sg", 9.80665, "kPa/m"],
    ["sg", 0.980665, "bar/10m"],
    ["psi", PASCALS_PER_PSI / 1000, "kPa"],
    ["MPa", 10, "bar"],
    ["kgf/cm²", 98.0665, "kPa"],
    ["atm", 1.01325, "bar"],
    ["gpm", 3.785411784, "L/min"],
    ["bbl/min", 42, "gpm"],
    ["bbl/min", 60, "bbl/h"],
    ["m³/min", 60, "m³/h"],
    ["L/s", 3.6, "m³/h"],
    ["bbl/ft", 158.987294928 / 0.3048, "L/m"],
    ["m³/m", 1000, "L/m"],
    ["bbl/m", 0.3048, "bbl/ft"],
    ["bbl/ft", 42, "gal/ft"],
    ["L/m", 0.3048, "L/ft"],
    ["m³/m", 0.3048, "m³/ft"],
    ["ft³/ft", 0.3048 ** 2, "m³/m"],
  ];

  test.each(DEFINITIONS)("1 %s is %d %s", (sourceSymbol, expectedValue, targetSymbol) => {
    expect(convertUnit(1, getUnit(sourceSymbol), getUnit(targetSymbol))).toBeCloseTo(expectedValue, 9);
  });

  test("every unit is checked against a definition", () => {
    expect(ALL_UNITS.filter(({ symbol }) => !DEFINITIONS.flat().includes(symbol))).toEqual([]);
  });
});

describe("parseConverterInput", () => {
  test.each([
    ["8.681", "in", 8.681],
    ["12.250", "in", 12.25],
    ["9 5/8", "in", 9.625],
    ["244,475", "mm", 244.475],
    ["1,198", "sg", 1.198],
    ["10,5", "ppg", 10.5],
    ["47.696", "m³", 47.696],
    ["10 000", "ft", 10_000],
    ["120000", "in", 120_000],
    ["0", "psi", 0],
  ])("reads %s %s as %d", (text, symbol, expectedValue) => {
    expect(parseConverterInput(text, getUnit(symbol))).toEqual({ ok: true, value: expectedValue });
  });

  test.each([
    ["10,000", "ft", "ambiguousSeparator"],
    ["70,000", "ft", "ambiguousSeparator"],
    ["3.500", "psi", "ambiguousSeparator"],
    ["1,198", "kg/m³", "ambiguousSeparator"],
    ["120,000", "in", "ambiguousSeparator"],
    ["12abc", "m", "notANumber"],
    ["-5", "m", "outOfRange"],
    ["1000000001", "m", "outOfRange"],
    [" ", "m", "blank"],
  ])("refuses %s %s as %s", (text, symbol, expectedCode) => {
    expect(parseConverterInput(text, getUnit(symbol))).toMatchObject({ ok: false, errors: [{ code: expectedCode }] });
  });
});

describe("formatConvertedValue", () => {
  test.each([
    [1198.264273, "1198.26"],
    [3048.0000000000005, "3048"],
    [12, "12.00"],
    [0.9999999999999999, "1.000"],
    [215.89999999999998, "215.9"],
    [0.0000001234567, "0.000000123457"],
    [15_898_729.4928, "15898729"],
    [0, "0"],
  ])("formats %d as %s", (value, expectedText) => {
    expect(formatConvertedValue(value)).toBe(expectedText);
  });

  const valueArbitrary = double({ min: 1e-12, max: 1e15, noNaN: true });

  test("gives at least four significant figures and no exponent", () => {
    assertProperty(
      property(valueArbitrary, (value) => {
        expect(formatConvertedValue(value).replace(".", "")).toMatch(/^0*[1-9]\d{3,}$/);
      }),
    );
  });

  test("is within half a unit of the sixth significant figure", () => {
    assertProperty(
      property(valueArbitrary, (value) => {
        expect(Math.abs(Number(formatConvertedValue(value)) / value - 1)).toBeLessThanOrEqual(5e-6);
      }),
    );
  });
});
