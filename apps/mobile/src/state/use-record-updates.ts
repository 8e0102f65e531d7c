import { useConfirmation, useToast } from "@standpipe/ui";
import { describeWriteError } from "../presentation/storage-messages";
import { useAppStore } from "./app-store-context";
import type { RecordUpdate } from "./record-update";

interface DeletionPrompt {
  readonly title: string;
  readonly detail: string;
}

/** Each function shows a toast if the write fails, and resolves to whether the update took effect. */
interface RecordUpdates {
  readonly saveUpdate: (update: RecordUpdate) => Promise<boolean>;
  /** For a deletion that the user has confirmed. */
  readonly applyDeletion: (update: RecordUpdate) => Promise<boolean>;
  /** Asks for confirmation first. */
  readonly confirmDeletion: (prompt: DeletionPrompt, update: RecordUpdate) => Promise<boolean>;
}

export function useRecordUpdates(): RecordUpdates {
  const appStore = useAppStore();
  const showToast = useToast();
  const requestConfirmation = useConfirmation();

  async function applyAndReport(update: RecordUpdate, failureTitle: string): Promise<boolean> {
    const { isMemoryOnly, applyUpdateInMemory, applyUpdate } = appStore.getState();
    if (isMemoryOnly) {
      applyUpdateInMemory(update);
      return true;
    }
    const error = await applyUpdate(update);
    if (error) showToast({ severity: "error", title: failureTitle, detail: describeWriteError(error) });
    return error === undefined;
  }

  function applyDeletion(update: RecordUpdate): Promise<boolean> {
    return applyAndReport(update, "Could not delete");
  }

  return {
    applyDeletion,
    saveUpdate: (update) => applyAndReport(update, "Could not save"),
    confirmDeletion: async (prompt, update) =>
      (await requestConfirmation({ ...prompt, confirmLabel: "Delete" })) && applyDeletion(update),
  };
}
