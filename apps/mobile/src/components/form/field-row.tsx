import { InlineNotice, WrappingRow } from "@standpipe/ui";
import type { ReactNode } from "react";
import { useFormState, useWatch } from "react-hook-form";
import { View } from "react-native";
import type { FieldDefinitions, FieldName } from "./field-definitions";
import { getFieldErrorMessage } from "./field-errors";
import { isFieldActive, type FieldTexts } from "./field-parsing";
import { FormField } from "./form-field";
import type { AppForm } from "./use-app-form";

interface FieldRowProps<Fields extends FieldDefinitions> {
  readonly form: AppForm<Fields>;
  /** Shown in the order of their definitions. */
  readonly names: readonly FieldName<Fields>[];
  /** Focuses the row's first field when it appears. */
  readonly hasAutoFocus?: boolean;
  /** Labels the last field's return key "Done" although the form defines further fields, which are not on screen. */
  readonly isLastRow?: boolean;
  /** A wider control before the fields, such as a picker. */
  readonly leadingControl?: ReactNode;
}

/** Holds five digits and a short unit. */
const MINIMUM_FIELD_WIDTH = 104;

/** Shows the active ones of the named fields side by side, with their errors below at full width. */
export function FieldRow<Fields extends FieldDefinitions>({
  form,
  names,
  hasAutoFocus = false,
  isLastRow = false,
  leadingControl,
}: FieldRowProps<Fields>): ReactNode {
  const { control, fields } = form;
  const { errors } = useFormState({ control });
  const entries = Object.entries(fields).filter(([name]) => names.includes(name));
  const activeFlags = useWatch({
    control,
    compute: (texts: FieldTexts) => entries.map(([, definition]) => isFieldActive(definition, texts)),
  });
  const activeEntries = entries.filter((_, index) => activeFlags[index] ?? true);
  const lastName = isLastRow ? activeEntries.at(-1)?.[0] : Object.keys(fields).at(-1);
  if (activeEntries.length === 0) return null;

  return (
    <View className="gap-2">
      <WrappingRow minimumItemWidth={MINIMUM_FIELD_WIDTH} hasWideFirstItem={leadingControl !== undefined}>
        {leadingControl}
        {activeEntries.map(([name, definition], index) => (
          <FormField
            key={name}
            form={form}
            name={name}
            definition={definition}
            hasAutoFocus={hasAutoFocus && index === 0}
            isLast={name === lastName}
          />
        ))}
      </WrappingRow>
      {activeEntries.map(
        ([name]) =>
          errors[name] && <InlineNotice key={name} severity="error" {...getFieldErrorMessage(errors[name])} />,
      )}
    </View>
  );
}
