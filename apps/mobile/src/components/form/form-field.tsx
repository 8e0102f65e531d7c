import { LabeledControl, SegmentedControl, SelectField, TextField } from "@standpipe/ui";
import type { ReactElement } from "react";
import { useController } from "react-hook-form";
import type { FieldDefinition, FieldDefinitions } from "./field-definitions";
import type { AppForm } from "./use-app-form";

interface FormFieldProps<Fields extends FieldDefinitions> {
  readonly form: AppForm<Fields>;
  readonly name: string;
  readonly definition: FieldDefinition;
  readonly hasAutoFocus: boolean;
  readonly isLast: boolean;
}

export function FormField<Fields extends FieldDefinitions>({
  form,
  name,
  definition,
  hasAutoFocus,
  isLast,
}: FormFieldProps<Fields>): ReactElement {
  const {
    field: { value, onChange, ref: registerFocusTarget },
    fieldState: { invalid },
  } = useController({ control: form.control, name });
  const { label } = definition;

  function handleChange(text: string): void {
    onChange(text);
    form.handleFieldChange(name);
  }

  if (definition.kind === "choice") {
    const choiceProps = { label, value, options: definition.options, onChange: handleChange };
    if (!definition.isDropdown) return <SegmentedControl {...choiceProps} />;
    return (
      <LabeledControl label={label}>
        <SelectField {...choiceProps} />
      </LabeledControl>
    );
  }

  return (
    <LabeledControl label={label}>
      <TextField
        ref={(input) => {
          registerFocusTarget(input);
          form.registerInput(name, input);
        }}
        label={label}
        value={value}
        unit={definition.kind === "quantity" ? form.units.display.units[definition.range.quantity].symbol : undefined}
        isInvalid={invalid}
        autoFocus={hasAutoFocus}
        returnKeyType={isLast ? "done" : "next"}
        submitBehavior="submit"
        onChangeText={handleChange}
        onBlur={form.handleFieldBlur}
        onSubmitEditing={() => form.focusNextField(name)}
      />
    </LabeledControl>
  );
}
