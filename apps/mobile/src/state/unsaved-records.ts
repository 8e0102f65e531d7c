import type { WriteError } from "../storage/record-writer";
import type { KillLog } from "../storage/schemas/kill-log";
import type { AppState, AppStore, UnsavedKillLog, UnsavedKillSheet } from "./app-store";
import { saveKillLog } from "./kill-logs";
import { saveKillSheet } from "./kill-sheets";
import { combineUpdates } from "./record-update";
import { saveEditedWell } from "./wells";

export function findUnsavedSheet({ unsavedKillSheets }: AppState, sheetId: string): UnsavedKillSheet | undefined {
  return unsavedKillSheets.find(({ sheet }) => sheet.id === sheetId);
}

export function findUnsavedLog({ unsavedKillLogs }: AppState, sheetId: string): UnsavedKillLog | undefined {
  return unsavedKillLogs.find(({ log }) => log.id === sheetId);
}

export function setUnsavedSheet(appStore: AppStore, sheetId: string, entry: UnsavedKillSheet | undefined): void {
  appStore.setState(({ unsavedKillSheets }) => ({
    unsavedKillSheets: unsavedKillSheets.filter(({ sheet }) => sheet.id !== sheetId).concat(entry ?? []),
  }));
}

export function setUnsavedLog(appStore: AppStore, sheetId: string, entry: UnsavedKillLog | undefined): void {
  appStore.setState(({ unsavedKillLogs }) => ({
    unsavedKillLogs: unsavedKillLogs.filter(({ log }) => log.id !== sheetId).concat(entry ?? []),
  }));
}

/**
 * Writes whatever is unsaved of a sheet and its log as one update, so that a log is never stored against an older
 * version of its sheet. Resolves to undefined on success. After a failure both stay in memory.
 */
export async function writeUnsavedRecords(appStore: AppStore, sheetId: string): Promise<WriteError | undefined> {
  const sheetEntry = findUnsavedSheet(appStore.getState(), sheetId);
  const logEntry = findUnsavedLog(appStore.getState(), sheetId);
  const wellUpdate = sheetEntry?.editedWell && saveEditedWell(sheetEntry.editedWell);
  const { isMemoryOnly, applyUpdateInMemory, applyUpdate } = appStore.getState();
  if (isMemoryOnly && wellUpdate) applyUpdateInMemory(wellUpdate);

  const updates = [
    wellUpdate,
    sheetEntry && saveKillSheet(sheetEntry.sheet),
    logEntry && saveKillLog(logEntry.log),
  ].filter((update) => update !== undefined);
  const error = await applyUpdate(combineUpdates(...updates));

  // A later edit reports its own outcome.
  if (sheetEntry && findUnsavedSheet(appStore.getState(), sheetId)?.sheet === sheetEntry.sheet)
    setUnsavedSheet(appStore, sheetId, error && { ...sheetEntry, hasFailed: true });
  if (logEntry && findUnsavedLog(appStore.getState(), sheetId)?.log === logEntry.log)
    setUnsavedLog(appStore, sheetId, error && { ...logEntry, error });
  return error;
}

/** Puts `log` into effect in memory, and then writes it. Resolves to undefined on success. */
export function commitKillLog(appStore: AppStore, log: KillLog): Promise<WriteError | undefined> {
  setUnsavedLog(appStore, log.id, { ...findUnsavedLog(appStore.getState(), log.id), log });
  return writeUnsavedRecords(appStore, log.id);
}
