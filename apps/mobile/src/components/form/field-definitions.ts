import type { InputRange } from "@standpipe/engine";
import type { ChoiceOption, Message } from "@standpipe/ui";
import { MAXIMUM_NAME_LENGTH } from "../../storage/schemas/primitives";

interface BaseFieldDefinition {
  readonly label: string;
  readonly isRequired?: boolean;
  /** The field is shown and read only while the named choice field has one of `values`. */
  readonly activeWhen?: { readonly field: string; readonly values: readonly string[] };
}

export interface QuantityFieldDefinition extends BaseFieldDefinition {
  readonly kind: "quantity";
  readonly range: InputRange;
  /** For a limit, whose converted prefill must not read higher than its value. */
  readonly prefillRounding?: "down";
}

interface TextFieldDefinition extends BaseFieldDefinition {
  readonly kind: "text";
  readonly maximumLength: number;
}

interface ChoiceFieldDefinition extends BaseFieldDefinition {
  readonly kind: "choice";
  readonly options: readonly ChoiceOption[];
  /** Shows a dropdown instead of segments. Not for forms in a Sheet. */
  readonly isDropdown?: boolean;
}

export type FieldDefinition = QuantityFieldDefinition | TextFieldDefinition | ChoiceFieldDefinition;

/** A form's fields by name, in the order in which Next visits them. */
export type FieldDefinitions = Readonly<Record<string, FieldDefinition>>;

export type FieldName<Fields extends FieldDefinitions> = keyof Fields & string;

type FieldValue<Field extends FieldDefinition> = Field extends QuantityFieldDefinition
  ? number
  : Field extends ChoiceFieldDefinition
    ? Field["options"][number]["value"]
    : string;

type AlwaysPresentField = ({ readonly isRequired: true } | { readonly kind: "choice" }) & {
  readonly label: string;
  readonly activeWhen?: undefined;
};

/** The values of a valid form. Quantities are in the form's unit system; a blank or inactive field is undefined. */
export type FormValues<Fields extends FieldDefinitions> = {
  readonly [Name in keyof Fields]:
    FieldValue<Fields[Name]> | (Fields[Name] extends AlwaysPresentField ? never : undefined);
};

/** A broken rule between fields, and the field under which it is shown. */
export interface FormIssue<Fields extends FieldDefinitions> extends Message {
  readonly field: FieldName<Fields>;
}

export const NAME_FIELD = {
  kind: "text",
  label: "Name",
  maximumLength: MAXIMUM_NAME_LENGTH,
  isRequired: true,
} as const;
