import { InlineNotice, useItemsPerLine, WrappingRow } from "@standpipe/ui";
import { Fragment, type ReactNode } from "react";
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

/** Shows the active ones of the named fields side by side, with each error below its line at full width. */
export function FieldRow<Fields extends FieldDefinitions>({
  form,
  names,
  hasAutoFocus = false,
  isLastRow = false,
  leadingControl,
}: FieldRowProps<Fields>): ReactNode {
  const { control, fields } = form;
  const fieldsPerLine = useItemsPerLine(MINIMUM_FIELD_WIDTH);
  const { errors } = useFormState({ control });
  const entries = Object.entries(fields).filter(([name]) => names.includes(name));
  const activeFlags = useWatch({
    control,
    compute: (texts: FieldTexts) => entries.map(([, definition]) => isFieldActive(definition, texts)),
  });
  const activeEntries = entries.filter((_, index) => activeFlags[index] ?? true);
  const lastName = isLastRow ? activeEntries.at(-1)?.[0] : Object.keys(fields).at(-1);
  if (activeEntries.length === 0) return null;

  const lines = Array.from({ length: Math.ceil(activeEntries.length / fieldsPerLine) }, (_, lineIndex) =>
    activeEntries.slice(lineIndex * fieldsPerLine, (lineIndex + 1) * fieldsPerLine),
  );
  return (
    <View className="gap-2">
      {lines.map((lineEntries, lineIndex) => (
        <Fragment key={lineIndex}>
          <WrappingRow minimumItemWidth={MINIMUM_FIELD_WIDTH} hasWideFirstItem={leadingControl !== undefined}>
            {lineIndex === 0 && leadingControl}
            {lineEntries.map(([name, definition]) => (
              <FormField
                key={name}
                form={form}
                name={name}
                definition={definition}
                hasAutoFocus={hasAutoFocus && name === activeEntries[0]?.[0]}
                isLast={name === lastName}
              />
            ))}
          </WrappingRow>
          {lineEntries.map(
            ([name]) =>
              errors[name] && <InlineNotice key={name} severity="error" {...getFieldErrorMessage(errors[name])} />,
          )}
        </Fragment>
      ))}
    </View>
  );
}
