import { hasKillEnded, hasPumpingBegun, type PreviousKill } from "@standpipe/engine";
import { useMemo } from "react";
import type { KillLog } from "../storage/schemas/kill-log";
import type { KillSheet } from "../storage/schemas/kill-sheet";
import { useAppState, useCollection } from "./app-store-context";
import { findKillLog } from "./kill-logs";
import { findReplacementId, listReplacedSheets } from "./kill-sheets";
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

/** Returns the newest of the sheets that `sheet` replaces on which pumping began, or else the newest with a log. */
export function usePreviousKill(sheet: KillSheet | undefined): PreviousKill | undefined {
  const entries = useKillSheetEntries();
  const logs = useKillLogs();
  const kills = listReplacedSheets(entries, sheet).flatMap(({ id, results: { kmw } }) =>
    logs.filter((log) => log.id === id).map(({ method, events }) => ({ method, events, kmw })),
  );
  return kills.find(({ events }) => hasPumpingBegun(events)) ?? kills[0];
}
