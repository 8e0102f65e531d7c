import type { UnitSystem } from "@standpipe/engine";
import { useRef, useState } from "react";
import { useForm, useFormState, useWatch, type Control, type FieldError, type ResolverResult } from "react-hook-form";
import { useDisplaySettings } from "../../state/use-settings";
import type { FieldDefinitions, FieldName, FormIssue, FormValues } from "./field-definitions";
import { createFieldError } from "./field-errors";
import { createPrefills, parseFields, type FieldTexts, type FormUnits, type UntypedValues } from "./field-parsing";
import { useFieldFocus, type FieldFocus } from "./use-field-focus";

interface AppFormOptions<Fields extends FieldDefinitions> {
  readonly fields: Fields;
  /** The system of `initialValues` and of the submitted values. The user types in the display units. */
  readonly unitSystem: UnitSystem;
  readonly initialValues?: Partial<FormValues<Fields>>;
  /** Checks the rules between fields, once every field is valid by itself. */
  readonly findIssue?: (values: FormValues<Fields>) => FormIssue<Fields> | undefined;
}

export interface AppForm<Fields extends FieldDefinitions> extends FieldFocus {
  readonly fields: Fields;
  readonly units: FormUnits;
  readonly control: Control<FieldTexts>;
  /** A blank or invalid field gives undefined. */
  readonly parseTexts: (texts: Partial<FieldTexts>) => Partial<FormValues<Fields>>;
  /** Returns each field's text as it is on screen. */
  readonly getTexts: () => FieldTexts;
  readonly getValues: () => Partial<FormValues<Fields>>;
  /** Fills the named fields. An undefined value clears its field. */
  readonly setValues: (values: Partial<FormValues<Fields>>) => void;
  /**
   * Shows the errors, or calls `onValid`. Further calls are ignored while it runs, and for good if it resolves to
   * true, so a double tap saves once.
   */
  readonly submitValues: (onValid: (values: FormValues<Fields>) => boolean | Promise<boolean>) => Promise<void>;
  readonly handleFieldChange: (name: string) => void;
  readonly handleFieldBlur: () => void;
}

export function useAppForm<const Fields extends FieldDefinitions>({
  fields,
  unitSystem,
  initialValues,
  findIssue,
}: AppFormOptions<Fields>): AppForm<Fields> {
  const fieldNames = Object.keys(fields);
  const display = useDisplaySettings();
  // Fixed while the form is mounted, so that typed text is never read in another unit.
  const [units] = useState<FormUnits>({ unitSystem, display });
  const [prefills, setPrefills] = useState(() => createPrefills(fields, (initialValues ?? {}) as UntypedValues, units));
  const isSubmitLockedRef = useRef(false);
  const fieldFocus = useFieldFocus(fieldNames);

  function parseTexts(texts: Partial<FieldTexts>): FormValues<Fields> {
    return parseFields(fields, texts, prefills, units).values as FormValues<Fields>;
  }

  function resolveTexts(texts: FieldTexts): ResolverResult<FieldTexts> {
    const errors: Record<string, FieldError> = {};
    for (const [name, message] of Object.entries(parseFields(fields, texts, prefills, units).errors)) {
      errors[name] = createFieldError("field", message);
    }
    const issue = Object.keys(errors).length === 0 ? findIssue?.(parseTexts(texts)) : undefined;
    if (issue) errors[issue.field] = createFieldError("relation", issue);
    return Object.keys(errors).length === 0 ? { values: texts, errors: {} } : { values: {}, errors };
  }

  const { control, getValues, setValue, getFieldState, clearErrors, trigger, handleSubmit } = useForm<FieldTexts>({
    defaultValues: Object.fromEntries(fieldNames.map((name) => [name, prefills[name]?.text ?? ""])),
    resolver: resolveTexts,
    reValidateMode: "onSubmit",
  });

  function handleFieldChange(changedName: string): void {
    const outdatedNames = fieldNames.filter((name) => {
      const { error } = getFieldState(name);
      return error !== undefined && (name === changedName || error.type === "relation");
    });
    if (outdatedNames.length > 0) clearErrors(outdatedNames);
  }

  return {
    ...fieldFocus,
    fields,
    units,
    control,
    parseTexts,
    handleFieldChange,
    // A required field that is still blank is reported on submit only.
    handleFieldBlur: () => void trigger(fieldNames.filter((name) => getValues(name) !== "")),
    getTexts: () => getValues(),
    getValues: () => parseTexts(getValues()),
    setValues: (values) => {
      const newPrefills = createPrefills(fields, values as UntypedValues, units);
      setPrefills((oldPrefills) => ({ ...oldPrefills, ...newPrefills }));
      for (const [name, prefill] of Object.entries(newPrefills)) {
        setValue(name, prefill.text, { shouldDirty: true });
        handleFieldChange(name);
      }
    },
    submitValues: async (onValid) => {
      if (isSubmitLockedRef.current) return;
      isSubmitLockedRef.current = true;
      await handleSubmit(
        async (texts) => {
          isSubmitLockedRef.current = await onValid(parseTexts(texts));
        },
        () => {
          isSubmitLockedRef.current = false;
        },
      )();
    },
  };
}

/** Returns the form's values on every keystroke. Call it in the smallest component that shows a live result. */
export function useFormValues<Fields extends FieldDefinitions>(form: AppForm<Fields>): Partial<FormValues<Fields>> {
  return form.parseTexts(useWatch({ control: form.control }));
}

/** Returns the value of one field that has no `activeWhen`, and renders again only when that field changes. */
export function useFormValue<Fields extends FieldDefinitions, Name extends FieldName<Fields>>(
  form: AppForm<Fields>,
  name: Name,
): Partial<FormValues<Fields>>[Name] {
  const text = useWatch<FieldTexts, string>({ control: form.control, name, exact: true });
  return form.parseTexts({ [name]: text })[name];
}

export function useIsFormEdited<Fields extends FieldDefinitions>({ control }: AppForm<Fields>): boolean {
  return useFormState({ control }).isDirty;
}
