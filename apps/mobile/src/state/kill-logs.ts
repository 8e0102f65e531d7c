import type { KillLog } from "../storage/schemas/kill-log";
import type { AppState } from "./app-store";
import { upsertRecord, type RecordUpdate } from "./record-update";

export function saveKillLog(log: KillLog): RecordUpdate {
  return ({ killLogs }) => ({ killLogs: upsertRecord(killLogs, log) });
}

/** Returns the sheet's log, with any changes that are not saved yet. */
export function findKillLog({ records, unsavedKillLogs }: AppState, sheetId: string | undefined): KillLog | undefined {
  return (
    unsavedKillLogs.find(({ log }) => log.id === sheetId)?.log ?? records.killLogs.find(({ id }) => id === sheetId)
  );
}
