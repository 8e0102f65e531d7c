import { Button, useConfirmation, useToast } from "@standpipe/ui";
import type { ReactElement } from "react";
import { useAppState } from "../../../state/app-store-context";

const CONFIRMATION = {
  title: "Delete all data?",
  detail: "Every well, kill sheet, pump, capacity and setting is removed from this phone. This cannot be undone.",
  confirmLabel: "Delete",
};

export function DeleteAllDataButton(): ReactElement {
  const deleteAllData = useAppState((state) => state.deleteAllData);
  const requestConfirmation = useConfirmation();
  const showToast = useToast();

  async function handlePress(): Promise<void> {
    if (!(await requestConfirmation(CONFIRMATION))) return;
    try {
      await deleteAllData();
    } catch {
      showToast({
        severity: "error",
        title: "Could not delete all data",
        detail: "Some or all of it is still on this phone. Try again.",
      });
    }
  }

  return (
    <Button label="Delete all data" icon="trash-can-outline" variant="destructiveSecondary" onPress={handlePress} />
  );
}
