import { createKillEvent, readStrokeCounter, type KillAction } from "@standpipe/engine";
import { useConfirmation } from "@standpipe/ui";
import { useServices } from "../../services/services";
import { useAppStore } from "../../state/app-store-context";
import { findKillLog } from "../../state/kill-logs";
import { upsertRecord } from "../../state/record-update";
import { commitKillLog } from "../../state/unsaved-records";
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
  /** Starts a gap, so that no pressure is shown until the strokes are set. */
  readonly requireRigCounter: () => void;
  readonly createBlankReading: () => BlankReading;
  /** Logs `action` after the reading. Resolves to undefined if the log was stored. */
  readonly saveReading: (reading: KillReading, action?: KillAction) => Promise<WriteError | undefined>;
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

  /** Writes `changes` and the event of `action` as one update. */
  function commitLog(changes: Partial<KillLog>, action?: KillAction): Promise<WriteError | undefined> {
    const log = { ...getCurrentLog(), ...changes };
    if (!action) return commitKillLog(appStore, log);

    const clock = readMonitorClock(appStore, sheetId, getTimestamp());
    const events = [...log.events, createKillEvent(plan, log.events, clock, action)];
    const writeResult = commitKillLog(appStore, { ...log, events });
    setMonitorClock(appStore, sheetId, { ...clock, hasGap: false });
    return writeResult;
  }

  function logAction(action: KillAction): void {
    void commitLog({}, action);
  }

  return {
    logAction,

    confirmKillEnd: async () => {
      if (await requestConfirmation(END_PROMPT)) logAction({ kind: "ended" });
    },

    requireRigCounter: () => setMonitorClock(appStore, sheetId, { timestamp: getTimestamp(), hasGap: true }),

    createBlankReading: () => {
      const { events } = getCurrentLog();
      const clock = readMonitorClock(appStore, sheetId, getTimestamp());
      const { needsRigCounter, ...counter } = readStrokeCounter(plan, events, clock);
      return {
        reading: { ...counter, id: generateId(), timestamp: clock.timestamp, eventCount: events.length },
        needsRigCounter,
      };
    },

    saveReading: (reading, action) => commitLog({ readings: upsertRecord(getCurrentLog().readings, reading) }, action),

    confirmReadingDeletion: async (readingId) => {
      const isConfirmed = await requestConfirmation(READING_DELETION_PROMPT);
      if (isConfirmed) void commitLog({ readings: getCurrentLog().readings.filter(({ id }) => id !== readingId) });
      return isConfirmed;
    },
  };
}
