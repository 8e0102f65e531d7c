import { useConfirmation } from "@standpipe/ui";
import { useRecordUpdates } from "../../state/use-record-updates";
import { deleteWell } from "../../state/wells";
import type { WellRecord } from "../../storage/schemas/well";

/**
 * Returns a function that deletes a well after confirmation, and resolves to whether it did. `onConfirmed` runs before
 * the write, so that a screen of the well can close while the well exists.
 */
export function useWellDeletion(): (well: WellRecord, onConfirmed?: () => void) => Promise<boolean> {
  const requestConfirmation = useConfirmation();
  const { applyDeletion } = useRecordUpdates();
  return async ({ id, name }, onConfirmed) => {
    const isConfirmed = await requestConfirmation({
      title: `Delete ${name}?`,
      detail: "Its geometry, kill sheets and kill logs are deleted with it. This cannot be undone.",
      confirmLabel: "Delete",
    });
    if (!isConfirmed) return false;
    onConfirmed?.();
    return applyDeletion(deleteWell(id));
  };
}
