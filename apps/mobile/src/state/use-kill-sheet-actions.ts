import { createQuantityFormatter } from "@standpipe/engine";
import { useConfirmation, useToast } from "@standpipe/ui";
import { describeWellIssue } from "../presentation/geometry-messages";
import { useServices } from "../services/services";
import type { KillSheet } from "../storage/schemas/kill-sheet";
import type { AppState } from "./app-store";
import { useAppStore } from "./app-store-context";
import { calculateKillSheetRecord, deleteKillSheet, saveKillSheet, type KillSheetContent } from "./kill-sheets";
import { combineUpdates, type RecordUpdate } from "./record-update";
import { useDisplaySettings } from "./settings";
import { useRecordUpdates } from "./use-record-updates";

type UnsavedEntry = AppState["unsavedKillSheets"][number];

interface KillSheetActions {
  /**
   * Calculates a sheet, makes it available at once, and saves it in the background together with `wellUpdate`.
   * Returns undefined, after a toast, if it cannot be calculated.
   */
  readonly commitSheet: (content: KillSheetContent, wellUpdate?: RecordUpdate) => KillSheet | undefined;
  /** Resolves to whether the sheet was deleted. */
  readonly confirmSheetDeletion: (sheetId: string) => Promise<boolean>;
}

const DELETION_PROMPT = { title: "Delete this kill sheet?", detail: "This cannot be undone.", confirmLabel: "Delete" };

export function useKillSheetActions(): KillSheetActions {
  const { getTimestamp } = useServices();
  const appStore = useAppStore();
  const display = useDisplaySettings();
  const showToast = useToast();
  const requestConfirmation = useConfirmation();
  const { saveUpdate, confirmDeletion } = useRecordUpdates();

  function findUnsavedEntry(sheetId: string): UnsavedEntry | undefined {
    return appStore.getState().unsavedKillSheets.find(({ sheet }) => sheet.id === sheetId);
  }

  function setUnsavedEntry(sheetId: string, entry: UnsavedEntry | undefined): void {
    appStore.setState(({ unsavedKillSheets }) => ({
      unsavedKillSheets: unsavedKillSheets.filter(({ sheet }) => sheet.id !== sheetId).concat(entry ?? []),
    }));
  }

  async function saveEntry(entry: UnsavedEntry): Promise<void> {
    const { sheet, wellUpdate } = entry;
    setUnsavedEntry(sheet.id, entry);
    const isSaved = await saveUpdate(
      wellUpdate ? combineUpdates(wellUpdate, saveKillSheet(sheet)) : saveKillSheet(sheet),
    );
    // A later edit of the sheet reports its own outcome.
    if (findUnsavedEntry(sheet.id) === entry)
      setUnsavedEntry(sheet.id, isSaved ? undefined : { ...entry, hasFailed: true });
  }

  return {
    commitSheet: (content, wellUpdate) => {
      const result = calculateKillSheetRecord(content, new Date(getTimestamp()).toISOString());
      if (!result.ok) {
        const formatter = createQuantityFormatter(content.snapshot.unitSystem, display);
        showToast({
          severity: "error",
          title: "Could not calculate",
          detail: result.errors.map((error) => describeWellIssue(error, formatter).title).join(". "),
        });
        return undefined;
      }
      void saveEntry({
        sheet: result.value,
        wellUpdate: wellUpdate ?? findUnsavedEntry(content.id)?.wellUpdate,
        hasFailed: false,
      });
      return result.value;
    },

    confirmSheetDeletion: async (sheetId) => {
      const isStored = appStore.getState().records.killSheets.some(({ id }) => id === sheetId);
      const isDeleted = await (isStored
        ? confirmDeletion(DELETION_PROMPT, deleteKillSheet(sheetId))
        : requestConfirmation(DELETION_PROMPT));
      if (isDeleted) setUnsavedEntry(sheetId, undefined);
      return isDeleted;
    },
  };
}
