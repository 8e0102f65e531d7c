import { CONVERTER_UNITS, resolveUnits, SELECTABLE_UNITS } from "@standpipe/engine";
import { screen } from "@testing-library/react-native";
import { constantFrom, property, record } from "fast-check";
import { assertProperty } from "../../../../../../packages/engine/test/assertions";
import { fillFields, pressControl, renderApp, selectOption } from "../../../../test";
import { selectUnitPreset } from "../../../state/settings";
import { createConversion } from "../conversion";

async function renderConversion(categoryLabel, text, updates) {
  await renderApp("/converter", updates);
  await selectOption("Category", categoryLabel);
  await fillFields({ Value: text });
}

function getResultText() {
  return screen.getByRole("status").props["aria-label"];
}

test.each([
  ["Length", "10000", "10000 ft = 3048 m"],
  ["Volume", "100", "100 bbl = 15.8987 m³"],
  ["Density", "10", "10 ppg = 1198.26 kg/m³"],
  ["Pressure", "1000", "1000 psi = 6894.76 kPa"],
  ["Flow", "1000", "1000 gpm = 3.78541 m³/min"],
  ["Capacity", "0,01", "0.01 bbl/ft = 0.00521612 m³/m"],
])("converts a %s from field to metric units at the start", async (categoryLabel, text, expectedText) => {
  await renderConversion(categoryLabel, text);

  expect(getResultText()).toBe(expectedText);
});

test("starts from the user's own unit", async () => {
  await renderConversion("Pressure", "100", [selectUnitPreset("northSea")]);

  expect(getResultText()).toBe("100 bar = 1450.38 psi");
});

test("starts with two different units for every selection in Settings", () => {
  const selectionArbitrary = record(
    Object.fromEntries(Object.entries(SELECTABLE_UNITS).map(([quantity, names]) => [quantity, constantFrom(...names)])),
  );

  assertProperty(
    property(selectionArbitrary, constantFrom(...Object.keys(CONVERTER_UNITS)), (selection, category) => {
      const { sourceUnit, targetUnit } = createConversion(category, resolveUnits(selection));

      expect(sourceUnit.symbol).not.toBe(targetUnit.symbol);
    }),
  );
});

test("converts between the selected units", async () => {
  await renderConversion("Length", "9 5/8");

  await selectOption("From", "in");
  await selectOption("To", "mm");

  expect(getResultText()).toBe("9.625 in = 244.475 mm");
});

test("swaps the units and keeps the typed value", async () => {
  await renderConversion("Length", "3048");

  await pressControl("Swap units");

  expect(getResultText()).toBe("3048 m = 10000 ft");
});

test("swaps the units when one side is set to the unit of the other", async () => {
  await renderConversion("Length", "3048");

  await selectOption("From", "m");

  expect(getResultText()).toBe("3048 m = 10000 ft");
});

test("lists the value in the category's other units", async () => {
  await renderConversion("Volume", "10");

  // 10 bbl is 420 US gallons and 1589.87 litres.
  expect(screen.getByText("420.0")).toBeOnTheScreen();
  expect(screen.getByText("1589.87")).toBeOnTheScreen();
});

test.each([
  ["10,000", "Value could mean 10000 or 10"],
  ["12abc", "Value is not a number"],
])("replaces the result with a message for %s", async (text, expectedMessage) => {
  await renderConversion("Length", "100");

  await fillFields({ Value: text });

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  expect(getResultText()).toBe("Needs a value");
});

test("shows no error for a blank value", async () => {
  await renderConversion("Length", "");

  expect(screen.queryByRole("alert")).toBeNull();
});
