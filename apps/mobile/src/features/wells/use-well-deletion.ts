import { useRecordUpdates } from "../../state/use-record-updates";
import { deleteWell } from "../../state/wells";
import type { WellRecord } from "../../storage/schemas/well";

/** Returns a function that deletes a well after confirmation, and resolves to whether it did. */
export function useWellDeletion(): (well: WellRecord) => Promise<boolean> {
  const { confirmDeletion } = useRecordUpdates();
  return ({ id, name }) =>
    confirmDeletion(
      {
        title: `Delete ${name}?`,
        detail: "Its geometry, kill sheets and kill logs are deleted with it. This cannot be undone.",
      },
      deleteWell(id),
    );
}
