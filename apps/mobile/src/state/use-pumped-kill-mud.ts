import { hasPumpedKillMud } from "@standpipe/engine";
import type { KillLog } from "../storage/schemas/kill-log";
import type { WellRecord } from "../storage/schemas/well";
import type { KillSheetEntry } from "./kill-sheets";
import { useKillLogs } from "./use-kill-logs";
import { useKillSheetEntries } from "./use-kill-sheet-entries";

export interface PumpedKillMud {
  readonly kmw: number;
  /** The last event of the kill's log, in milliseconds since the Unix epoch. */
  readonly timestamp: number;
}

/** Returns the latest kill mud that is heavier than the well's mud weight, and was pumped after that was entered. */
export function findPumpedKillMud(
  well: WellRecord,
  entries: readonly KillSheetEntry[],
  logs: readonly KillLog[],
): PumpedKillMud | undefined {
  const mudWeightTimestamp = Date.parse(well.mudWeightUpdatedAt ?? well.createdAt);
  return logs
    .filter(({ wellId, events }) => wellId === well.id && hasPumpedKillMud(events))
    .flatMap(({ id, events }) => {
      const entry = entries.find(({ sheet }) => sheet.id === id);
      const lastEvent = events.at(-1);
      return entry && lastEvent ? { kmw: entry.sheet.results.kmw, timestamp: lastEvent.timestamp } : [];
    })
    .filter(({ kmw, timestamp }) => kmw > well.mudWeight && timestamp > mudWeightTimestamp)
    .sort((first, second) => first.timestamp - second.timestamp)
    .at(-1);
}

export function usePumpedKillMud(well: WellRecord): PumpedKillMud | undefined {
  return findPumpedKillMud(well, useKillSheetEntries(), useKillLogs());
}
