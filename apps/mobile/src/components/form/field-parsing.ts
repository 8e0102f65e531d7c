import { createQuantityFormatter, parseQuantityInput, type DisplaySettings, type UnitSystem } from "@standpipe/engine";
import type { Message } from "@standpipe/ui";
import { describeDecimalInputError } from "../../presentation/input-messages";
import type { FieldDefinition, FieldDefinitions } from "./field-definitions";

/** The state of a form: each field's text as it is on screen. */
export type FieldTexts = Record<string, string>;

export type UntypedValues = Readonly<Record<string, string | number | undefined>>;

/** A value that the app put in a field. While the text is unchanged, the field gives this value exactly. */
interface Prefill {
  readonly text: string;
  readonly value: string | number | undefined;
}

type Prefills = Readonly<Record<string, Prefill>>;

export interface FormUnits {
  /** The system of the form's values. */
  readonly unitSystem: UnitSystem;
  readonly display: DisplaySettings;
}

interface ParsedField {
  readonly value?: string | number;
  readonly error?: Message;
}

interface ParsedFields {
  readonly values: UntypedValues;
  readonly errors: Readonly<Record<string, Message>>;
}

export function createPrefills(
  fields: FieldDefinitions,
  values: UntypedValues,
  { unitSystem, display }: FormUnits,
): Prefills {
  const { formatQuantity } = createQuantityFormatter(unitSystem, display);
  const prefills: Record<string, Prefill> = {};
  for (const [name, field] of Object.entries(fields)) {
    if (!(name in values)) continue;
    const value = values[name];
    const isQuantity = field.kind === "quantity" && typeof value === "number";
    prefills[name] = {
      value,
      text: isQuantity
        ? formatQuantity(value, field.range.quantity, field.prefillRounding ?? "entered").value
        : String(value ?? ""),
    };
  }
  return prefills;
}

export function isFieldActive({ activeWhen }: FieldDefinition, texts: Partial<FieldTexts>): boolean {
  return !activeWhen || activeWhen.values.includes(texts[activeWhen.field] ?? "");
}

function parseField(field: FieldDefinition, text: string, { unitSystem, display }: FormUnits): ParsedField {
  const { label } = field;
  if (text === "")
    return field.isRequired ? { error: describeDecimalInputError({ code: "blank" }, { label, unit: "" }) } : {};

  switch (field.kind) {
    case "choice":
      return { value: text };
    case "text":
      return text.length > field.maximumLength
        ? { error: { title: `${label} can have at most ${field.maximumLength} characters` } }
        : { value: text };
    case "quantity": {
      const result = parseQuantityInput(text, { range: field.range, displayUnits: display.units, unitSystem });
      if (result.ok) return { value: result.value };
      const unit = display.units[field.range.quantity].symbol;
      return { error: result.errors.map((error) => describeDecimalInputError(error, { label, unit }))[0] };
    }
  }
}

export function parseFields(
  fields: FieldDefinitions,
  texts: Partial<FieldTexts>,
  prefills: Prefills,
  units: FormUnits,
): ParsedFields {
  const values: Record<string, string | number | undefined> = {};
  const errors: Record<string, Message> = {};
  for (const [name, field] of Object.entries(fields)) {
    values[name] = undefined;
    if (!isFieldActive(field, texts)) continue;

    const text = texts[name]?.trim() ?? "";
    const prefill = prefills[name];
    const { value, error }: ParsedField =
      text !== "" && text === prefill?.text ? prefill : parseField(field, text, units);
    values[name] = value;
    if (error) errors[name] = error;
  }
  return { values, errors };
}
