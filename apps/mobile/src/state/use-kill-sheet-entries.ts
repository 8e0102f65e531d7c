import { useMemo } from "react";
import { useAppState, useCollection } from "./app-store-context";
import { type KillSheetEntry } from "./kill-sheets";

/** Returns the stored sheets and the unsaved ones. An unsaved edit replaces its stored sheet. */
export function useKillSheetEntries(): readonly KillSheetEntry[] {
  const storedSheets = useCollection("killSheets");
  const unsavedSheets = useAppState((state) => state.unsavedKillSheets);
  return useMemo(
    () => [
      ...unsavedSheets.map(({ sheet, editedWell, hasFailed }): KillSheetEntry => ({
        sheet,
        editedWell,
        saveStatus: hasFailed ? "failed" : "saving",
        isStored: storedSheets.some(({ id }) => id === sheet.id),
      })),
      ...storedSheets
        .filter(({ id }) => unsavedSheets.every(({ sheet }) => sheet.id !== id))
        .map((sheet): KillSheetEntry => ({ sheet, saveStatus: "saved", isStored: true })),
    ],
    [storedSheets, unsavedSheets],
  );
}
