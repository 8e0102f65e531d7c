import { useMemo } from "react";
import type { KillLog } from "../storage/schemas/kill-log";
import { useAppState, useCollection } from "./app-store-context";
import { findKillLog } from "./kill-logs";
import { upsertRecord } from "./record-update";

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
