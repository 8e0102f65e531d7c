import { constantFrom, integer, property, string } from "fast-check";
import { parseDecimalInput } from "..";
import { assertProperty } from "../../../test/assertions";

const DEPTH_RANGE = { minimum: 0, maximum: 60_000 };
const DIAMETER_RANGE = { minimum: 0.5, maximum: 36 };

function expectValue(text, expectedValue, options = DEPTH_RANGE) {
  expect(parseDecimalInput(text, options)).toEqual({ ok: true, value: expectedValue });
}

function expectError(text, expectedError, options = DEPTH_RANGE) {
  expect(parseDecimalInput(text, options)).toEqual({ ok: false, errors: [expectedError] });
}

describe("accepted forms", () => {
  test.each([
    ["10.5", 10.5],
    ["10,5", 10.5],
    [".5", 0.5],
    [",5", 0.5],
    ["5.", 5],
    ["+5", 5],
    ["0520", 520],
    ["0,119", 0.119],
    ["2,8125", 2.8125],
    ["3048,125", 3048.125],
  ])("reads the decimal %j as %d", (text, expectedValue) => expectValue(text, expectedValue));

  test.each([
    ["10 000", 10_000],
    ["10\u00A0000", 10_000],
    ["10\u202F000,5", 10_000.5],
    ["10 000.", 10_000],
    ["10,000.5", 10_000.5],
    ["10.000,5", 10_000.5],
  ])("reads the grouped number %j as %d", (text, expectedValue) => expectValue(text, expectedValue));

  test.each([
    ["8 1/2", 8.5],
    ["8-1/2", 8.5],
    ["8 - 1 / 2", 8.5],
    ["8–1/2", 8.5],
    ["8½", 8.5],
    ["8 ½", 8.5],
    ["8-½", 8.5],
    ["13⅜", 13.375],
    ["2 13/16", 2.8125],
    ["3/4", 0.75],
  ])("reads the fraction %j as %d", (text, expectedValue) => expectValue(text, expectedValue));

  test.each([
    ["Arabic-Indic digits", "٥٢٠", 520],
    ["the Arabic decimal mark", "١٠٫٥", 10.5],
    ["the Arabic comma", "١٠،٥", 10.5],
    ["the Arabic thousands separator", "١٠٬٠٠٠", 10_000],
    ["Persian digits", "۱۲۳۴۵٫۶۷۸۹", 12_345.6789],
    ["full-width digits", "１０．５", 10.5],
    ["the full-width comma", "１０，５", 10.5],
  ])("reads %s", (_description, text, expectedValue) => expectValue(text, expectedValue));

  test.each([
    ["spaces", "  520 "],
    ["a tab and a line break", "\t520\r\n"],
    ["a byte order mark", "\uFEFF520"],
    ["direction marks", "\u200F520\u200E"],
    ["a direction override", "\u202D520\u202C"],
    ["a direction isolate", "\u2066520\u2069"],
  ])("ignores %s around a pasted number", (_description, text) => expectValue(text, 520));

  test("reads -0 as 0", () => expectValue("-0", 0));
});

describe("refused forms", () => {
  test.each(["", "   ", "\u200B"])("does not read the blank %j as 0", (text) => expectError(text, { code: "blank" }));

  test.each(["12abc", "520 psi", "1O", "1e3", "0x10", "Infinity", "NaN", "5'6", "10²"])(
    "refuses %j, which has other characters",
    (text) => expectError(text, { code: "notANumber" }),
  );

  test.each(["1.2.3", "1,2,3", "10..5", "10,.5", ".", "-", "--5", "5-", "500-520"])("refuses the marks in %j", (text) =>
    expectError(text, { code: "notANumber" }),
  );

  test.each(["10 5", "1 00", "1000 000", "10, 000", "10,00,0", "12.250,", "12,250."])(
    "refuses the grouping in %j",
    (text) => expectError(text, { code: "notANumber" }),
  );

  test.each(["8 1/", "/2", "8.1/2", "1/2/3", "8½5", "½8", "8½½"])("refuses the malformed fraction %j", (text) =>
    expectError(text, { code: "notANumber" }),
  );

  test.each(["81/2", "95/8", "8 2/2", "1/0"])("refuses the improper fraction %j", (text) =>
    expectError(text, { code: "improperFraction" }),
  );
});

describe("one mark before three digits", () => {
  test.each([
    ["10,000", 10, 10_000],
    ["3.500", 3.5, 3500],
    ["010,000", 10, 10_000],
    ["١٠،٠٠٠", 10, 10_000],
  ])("refuses %j where both %d and %d are in range", (text, decimalValue, groupedValue) =>
    expectError(text, { code: "ambiguousSeparator", decimalValue, groupedValue }),
  );

  test.each(["4,276", "4.276"])("reads %j as a decimal where only that is in range", (text) =>
    expectValue(text, 4.276, DIAMETER_RANGE),
  );

  test.each(["1,520", "1.520"])("reads %j as thousands where only that is in range", (text) =>
    expectValue(text, 1520, { minimum: 479, maximum: 3600 }),
  );

  test("names the range where neither reading is in it", () =>
    expectError("40,000", { code: "outOfRange", ...DIAMETER_RANGE }, DIAMETER_RANGE));

  test("never reads a depth with a thousands separator as a decimal", () => {
    assertProperty(
      property(integer({ min: 1000, max: 60_000 }), constantFrom(",", "."), (depth, separator) => {
        const text = String(depth).replace(/\d{3}$/, `${separator}$&`);

        expectError(text, { code: "ambiguousSeparator", decimalValue: depth / 1000, groupedValue: depth });
      }),
    );
  });
});

describe("the range", () => {
  test.each([0.5, 36])("includes its limit %d", (limit) => expectValue(String(limit), limit, DIAMETER_RANGE));

  test.each(["0.49", "36.01", "-5", "\u22125"])("excludes %j", (text) =>
    expectError(text, { code: "outOfRange", ...DIAMETER_RANGE }, DIAMETER_RANGE),
  );

  test("contains every value that is read from arbitrary keystrokes", () => {
    assertProperty(
      property(string({ unit: constantFrom(..."0123456789 .,-+/½e"), maxLength: 8 }), (text) => {
        const result = parseDecimalInput(text, DEPTH_RANGE);

        expect(!result.ok || (result.value >= 0 && result.value <= 60_000)).toBe(true);
      }),
      2000,
    );
  });
});
