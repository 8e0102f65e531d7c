import { convertQuantity, type Quantity, type UnitSystem } from "@standpipe/engine";
import type { FieldDefinitions, QuantityFieldDefinition } from "../../components/form/field-definitions";
import type { Calculator, CalculatorValues } from "./calculator";
import type { WellData } from "./well-data";

/** Fewer digits than a parsed value has, so that 9.8 ppg is exactly 9.8 after a conversion to metric and back. */
const ROUND_TRIP_SIGNIFICANT_DIGITS = 13;

export function listQuantityFields(fields: FieldDefinitions): [string, QuantityFieldDefinition][] {
  return Object.entries(fields).flatMap(([name, field]) => (field.kind === "quantity" ? [[name, field]] : []));
}

/** Returns only the quantity fields that have a value. */
function mapQuantities(
  fields: FieldDefinitions,
  values: CalculatorValues,
  mapValue: (value: number, quantity: Quantity) => number,
): CalculatorValues {
  return Object.fromEntries(
    listQuantityFields(fields).flatMap(([name, { range }]) => {
      const value = values[name];
      return typeof value === "number" ? [[name, mapValue(value, range.quantity)]] : [];
    }),
  );
}

/** Returns the quantities that the well has for the calculator's fields, in the form's unit system. */
export function getWellFormValues(
  { fields, getWellValues }: Calculator,
  wellData: WellData | undefined,
  formSystem: UnitSystem,
): CalculatorValues {
  if (!wellData) return {};
  return mapQuantities(fields, getWellValues(wellData), (value, quantity) =>
    convertQuantity(value, quantity, wellData.well.unitSystem, formSystem),
  );
}

/** Converts the form's values to the unit system of the calculation. */
export function convertFormValues(
  fields: FieldDefinitions,
  values: CalculatorValues,
  formSystem: UnitSystem,
  targetSystem: UnitSystem,
): CalculatorValues {
  if (formSystem === targetSystem) return values;
  const quantities = mapQuantities(fields, values, (value, quantity) =>
    Number(convertQuantity(value, quantity, formSystem, targetSystem).toPrecision(ROUND_TRIP_SIGNIFICANT_DIGITS)),
  );
  return { ...values, ...quantities };
}
