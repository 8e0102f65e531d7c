import { createQuantityFormatter } from "@standpipe/engine";
import { useConfirmation, useToast } from "@standpipe/ui";
import { describeWellIssue } from "../presentation/geometry-messages";
import { describeWriteError } from "../presentation/storage-messages";
import { useServices } from "../services/services";
import type { KillSheet } from "../storage/schemas/kill-sheet";
import { useAppStore } from "./app-store-context";
import { findKillLog } from "./kill-logs";
import { calculateKillSheetRecord, deleteKillSheet, type KillSheetContent } from "./kill-sheets";
import { findUnsavedSheet, setUnsavedLog, setUnsavedSheet, writeUnsavedRecords } from "./unsaved-records";
import { useRecordUpdates } from "./use-record-updates";
import { useDisplaySettings } from "./use-settings";
import type { Well } from "./well-assembly";

interface KillSheetActions {
  /**
   * Calculates a sheet, makes it available at once, and saves it in the background together with `editedWell`.
   * A sheet with a log is a record, so its new content becomes a sheet with a new id, which replaces it.
   * Returns undefined, after a toast, if it cannot be calculated.
   */
  readonly commitSheet: (content: KillSheetContent, editedWell?: Well) => KillSheet | undefined;
  /** Writes an unsaved sheet and its log as they are, and shows a toast on failure. */
  readonly saveSheet: (sheetId: string) => Promise<void>;
  /** `onConfirmed` runs before the write, so that a screen of the sheet can close while the sheet exists. */
  readonly confirmSheetDeletion: (sheetId: string, onConfirmed: () => void) => Promise<void>;
}

const DELETION_PROMPT = { title: "Delete this kill sheet?", detail: "This cannot be undone.", confirmLabel: "Delete" };
const LOGGED_DELETION_PROMPT = {
  ...DELETION_PROMPT,
  detail: "Its kill log is deleted with it. This cannot be undone.",
};

export function useKillSheetActions(): KillSheetActions {
  const { generateId, getTimestamp } = useServices();
  const appStore = useAppStore();
  const display = useDisplaySettings();
  const showToast = useToast();
  const requestConfirmation = useConfirmation();
  const { applyDeletion } = useRecordUpdates();

  function hasKillLog(sheetId: string): boolean {
    return findKillLog(appStore.getState(), sheetId) !== undefined;
  }

  async function saveSheet(sheetId: string): Promise<void> {
    const error = await writeUnsavedRecords(appStore, sheetId);
    if (error) showToast({ severity: "error", title: "Could not save", detail: describeWriteError(error) });
  }

  return {
    saveSheet,

    commitSheet: (content, editedWell) => {
      const { id, previousSheetId } = hasKillLog(content.id)
        ? { id: generateId(), previousSheetId: content.id }
        : content;
      const result = calculateKillSheetRecord(
        { ...content, id, previousSheetId },
        new Date(getTimestamp()).toISOString(),
      );
      if (!result.ok) {
        const formatter = createQuantityFormatter(content.snapshot.unitSystem, display);
        showToast({
          severity: "error",
          title: "Could not calculate",
          detail: result.errors.map((error) => describeWellIssue(error, formatter).title).join(". "),
        });
        return undefined;
      }
      setUnsavedSheet(appStore, id, {
        sheet: result.value,
        editedWell: editedWell ?? findUnsavedSheet(appStore.getState(), content.id)?.editedWell,
        hasFailed: false,
      });
      void saveSheet(id);
      return result.value;
    },

    confirmSheetDeletion: async (sheetId, onConfirmed) => {
      if (!(await requestConfirmation(hasKillLog(sheetId) ? LOGGED_DELETION_PROMPT : DELETION_PROMPT))) return;
      onConfirmed();
      const isStored = appStore.getState().records.killSheets.some(({ id }) => id === sheetId);
      if (isStored && !(await applyDeletion(deleteKillSheet(sheetId)))) return;
      setUnsavedSheet(appStore, sheetId, undefined);
      setUnsavedLog(appStore, sheetId, undefined);
    },
  };
}
