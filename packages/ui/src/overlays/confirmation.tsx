import { createAlertDialog } from "@gluestack-ui/core/alert-dialog/creator";
import { createContext, useCallback, useState, type PropsWithChildren, type ReactElement } from "react";
import { Pressable, ScrollView, View } from "react-native";
import { Button } from "../components/button";
import { Text } from "../components/text";
import { useRequiredContext } from "../use-required-context";

interface Confirmation {
  readonly title: string;
  readonly detail: string;
  readonly confirmLabel: string;
  readonly cancelLabel?: string;
  /** Defaults to true. */
  readonly isDestructive?: boolean;
}

interface PendingConfirmation extends Confirmation {
  readonly resolve: (isConfirmed: boolean) => void;
}

type RequestConfirmation = (confirmation: Confirmation) => Promise<boolean>;

export const DISCARD_CONFIRMATION: Confirmation = {
  title: "Discard changes?",
  detail: "What you typed here has not been saved.",
  confirmLabel: "Discard",
  cancelLabel: "Keep editing",
};

const AlertDialog = createAlertDialog({
  Root: View,
  Content: View,
  CloseButton: Pressable,
  Header: View,
  Footer: View,
  Body: ScrollView,
  Backdrop: Pressable,
});

const ConfirmationContext = createContext<RequestConfirmation | undefined>(undefined);

export function ConfirmationProvider({ children }: PropsWithChildren): ReactElement {
  const [pending, setPending] = useState<PendingConfirmation>();
  const requestConfirmation = useCallback<RequestConfirmation>(
    (confirmation) => new Promise((resolve) => setPending({ ...confirmation, resolve })),
    [],
  );

  function closeDialog(isConfirmed: boolean): void {
    setPending(undefined);
    pending?.resolve(isConfirmed);
  }

  return (
    <ConfirmationContext value={requestConfirmation}>
      {children}
      {pending && (
        <AlertDialog
          isOpen
          useRNModal
          className="size-full items-center justify-center p-6"
          onClose={() => closeDialog(false)}
        >
          <AlertDialog.Backdrop aria-hidden tabIndex={-1} className="absolute inset-0 bg-backdrop" />
          <AlertDialog.Content
            aria-label={pending.title}
            className="max-h-full w-full max-w-96 gap-4 rounded-sheet bg-card p-6"
          >
            <AlertDialog.Body>
              <Text role="heading" variant="sheetTitle" className="pb-2">
                {pending.title}
              </Text>
              <Text color="muted-foreground">{pending.detail}</Text>
            </AlertDialog.Body>
            <AlertDialog.Footer className="flex-row flex-wrap gap-2">
              <Button
                label={pending.cancelLabel ?? "Cancel"}
                variant="secondary"
                className="grow"
                onPress={() => closeDialog(false)}
              />
              <Button
                label={pending.confirmLabel}
                variant={pending.isDestructive === false ? "primary" : "destructive"}
                className="grow"
                onPress={() => closeDialog(true)}
              />
            </AlertDialog.Footer>
          </AlertDialog.Content>
        </AlertDialog>
      )}
    </ConfirmationContext>
  );
}

/** Returns a function that shows a dialog and resolves to whether the user confirmed. */
export function useConfirmation(): RequestConfirmation {
  return useRequiredContext(ConfirmationContext, "ConfirmationProvider");
}
