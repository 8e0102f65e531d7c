import { useMemo } from "react";
import type { KillLog } from "../storage/schemas/kill-log";
import type { AppState } from "./app-store";
import { useAppState, useCollection } from "./app-store-context";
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

export function useKillLog(sheetId: string | undefined): KillLog | undefined {
  return useAppState((state) => findKillLog(state, sheetId));
}

/** Returns every log, with any changes that are not saved yet. */
export function useKillLogs(): readonly KillLog[] {
  const storedLogs = useCollection("killLogs");
  const unsavedLogs = useAppState((state) => state.unsavedKillLogs);
  return useMemo(
    () => unsavedLogs.reduce<readonly KillLog[]>((logs, { log }) => upsertRecord(logs, log), storedLogs),
    [storedLogs, unsavedLogs],
  );
}
