import { createKillEvent, readStrokeCounter, type KillAction } from "@standpipe/engine";
import { useConfirmation } from "@standpipe/ui";
import { useServices } from "../../services/services";
import { useAppStore } from "../../state/app-store-context";
import { findKillLog } from "../../state/kill-logs";
import { upsertRecord } from "../../state/record-update";
import { findUnsavedLog, setUnsavedLog, writeUnsavedRecords } from "../../state/unsaved-records";
import type { WriteError } from "../../storage/record-writer";
import type { KillLog, KillReading } from "../../storage/schemas/kill-log";
import type { KillMonitor } from "./use-kill-monitor";
import { readMonitorClock, setMonitorClock } from "./use-monitor-clock";

/** A reading without values, at the current count. */
export interface BlankReading {
  readonly reading: KillReading;
  readonly needsRigCounter: boolean;
}

/** Each change takes effect in memory at once, and stays there if its write fails. */
interface MonitorActions {
  readonly logAction: (action: KillAction) => void;
  readonly confirmKillEnd: () => Promise<void>;
  readonly createBlankReading: () => BlankReading;
  /** Resolves to undefined if the log was stored. */
  readonly saveReading: (reading: KillReading) => Promise<WriteError | undefined>;
  /** Resolves to whether the user confirmed. */
  readonly confirmReadingDeletion: (readingId: string) => Promise<boolean>;
}

const END_PROMPT = {
  title: "End this kill?",
  detail: "The count stops. The log stays with the kill sheet, and prints with it.",
  confirmLabel: "End kill",
  isDestructive: false,
};
const READING_DELETION_PROMPT = {
  title: "Delete this reading?",
  detail: "This cannot be undone.",
  confirmLabel: "Delete",
};

export function useMonitorActions({ plan, log: renderedLog }: KillMonitor): MonitorActions {
  const { generateId, getTimestamp } = useServices();
  const appStore = useAppStore();
  const requestConfirmation = useConfirmation();
  const sheetId = renderedLog.id;

  function getCurrentLog(): KillLog {
    return findKillLog(appStore.getState(), sheetId) ?? renderedLog;
  }

  function commitLog(changes: Partial<KillLog>): Promise<WriteError | undefined> {
    const log = { ...getCurrentLog(), ...changes };
    setUnsavedLog(appStore, sheetId, { ...findUnsavedLog(appStore.getState(), sheetId), log });
    return writeUnsavedRecords(appStore, sheetId);
  }

  function logAction(action: KillAction): void {
    const { events } = getCurrentLog();
    const clock = readMonitorClock(appStore, sheetId, getTimestamp());
    void commitLog({ events: [...events, createKillEvent(plan, events, clock, action)] });
    setMonitorClock(appStore, sheetId, { ...clock, hasGap: false });
  }

  return {
    logAction,

    confirmKillEnd: async () => {
      if (await requestConfirmation(END_PROMPT)) logAction({ kind: "ended" });
    },

    createBlankReading: () => {
      const { events } = getCurrentLog();
      const clock = readMonitorClock(appStore, sheetId, getTimestamp());
      const { needsRigCounter, ...counter } = readStrokeCounter(plan, events, clock);
      return {
        reading: { ...counter, id: generateId(), timestamp: clock.timestamp, eventCount: events.length },
        needsRigCounter,
      };
    },

    saveReading: (reading) => commitLog({ readings: upsertRecord(getCurrentLog().readings, reading) }),

    confirmReadingDeletion: async (readingId) => {
      const isConfirmed = await requestConfirmation(READING_DELETION_PROMPT);
      if (isConfirmed) void commitLog({ readings: getCurrentLog().readings.filter(({ id }) => id !== readingId) });
      return isConfirmed;
    },
  };
}
