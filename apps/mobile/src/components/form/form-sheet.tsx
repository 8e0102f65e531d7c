import { Button, IconButton, Sheet } from "@standpipe/ui";
import type { PropsWithChildren, ReactElement } from "react";
import { useKeyboardState } from "react-native-keyboard-controller";
import type { FieldDefinitions, FormValues } from "./field-definitions";
import { useIsFormEdited, type AppForm } from "./use-app-form";

interface FormSheetProps<Fields extends FieldDefinitions> {
  readonly title: string;
  readonly form: AppForm<Fields>;
  readonly saveLabel?: string;
  /** Resolves to whether the values were stored. If not, the sheet stays open with its contents. */
  readonly onSave: (values: FormValues<Fields>) => boolean | Promise<boolean>;
  /** Adds a Delete button. Resolves to whether the record was deleted. */
  readonly onDelete?: () => Promise<boolean>;
  readonly onClose: () => void;
}

/** A form in a bottom sheet, which asks before it discards an edit and closes after a save. */
export function FormSheet<Fields extends FieldDefinitions>({
  title,
  form,
  saveLabel = "Save",
  onSave,
  onDelete,
  onClose,
  children,
}: PropsWithChildren<FormSheetProps<Fields>>): ReactElement {
  const isEdited = useIsFormEdited(form);
  const isKeyboardVisible = useKeyboardState(({ isVisible }) => isVisible);

  async function closeOnSuccess(action: boolean | Promise<boolean>): Promise<boolean> {
    const isSuccessful = await action;
    if (isSuccessful) onClose();
    return isSuccessful;
  }

  function saveForm(): Promise<void> {
    return form.submitValues((values) => closeOnSuccess(onSave(values)));
  }

  return (
    <Sheet
      title={title}
      hasUnsavedChanges={isEdited}
      headerAction={
        // The keyboard can cover the button at the end of the form.
        isKeyboardVisible ? (
          <Button variant="link" label="Save" accessibilityLabel={saveLabel} className="px-2" onPress={saveForm} />
        ) : (
          onDelete && (
            <IconButton
              icon="trash-can-outline"
              label="Delete"
              color="destructive"
              onPress={() => closeOnSuccess(onDelete())}
            />
          )
        )
      }
      onClose={onClose}
    >
      {children}
      <Button label={saveLabel} onPress={saveForm} />
    </Sheet>
  );
}
