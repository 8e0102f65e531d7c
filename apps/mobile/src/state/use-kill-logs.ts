import { hasKillEnded } from "@standpipe/engine";
import { useMemo } from "react";
import type { KillLog } from "../storage/schemas/kill-log";
import { useAppState, useCollection } from "./app-store-context";
import { findKillLog } from "./kill-logs";
import { findReplacementId } from "./kill-sheets";
import { upsertRecord } from "./record-update";
import { useKillSheetEntries } from "./use-kill-sheet-entries";

export interface ActiveKill {
  /** The newest sheet of the kill. */
  readonly sheetId: string;
  /** That sheet's log, or the replaced sheet's until it has one. */
  readonly log: KillLog;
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

/** Returns each kill that has a log and has not been ended. `wellId` limits them to one well. */
export function useActiveKills(wellId?: string): ActiveKill[] {
  const sheetEntries = useKillSheetEntries();
  const logs = useKillLogs().filter((log) => wellId === undefined || log.wellId === wellId);
  return sheetEntries.flatMap(({ sheet }) => {
    const log = logs.find(({ id }) => id === sheet.id) ?? logs.find(({ id }) => id === sheet.previousSheetId);
    if (!log || hasKillEnded(log.events) || findReplacementId(sheetEntries, sheet.id) !== undefined) return [];
    return { sheetId: sheet.id, log };
  });
}
