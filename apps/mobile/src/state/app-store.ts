import type { MonitorClock } from "@standpipe/engine";
import { createStore, type StoreApi } from "zustand";
import type { Services } from "../services/services";
import { EMPTY_LOAD_RESULT, loadRecords, type LoadResult } from "../storage/load-records";
import { createRecordWriter, type WriteError } from "../storage/record-writer";
import type { KillLog } from "../storage/schemas/kill-log";
import type { KillSheet } from "../storage/schemas/kill-sheet";
import type { RecordUpdate, UpdateContext } from "./record-update";
import type { Well } from "./well-assembly";

/** A calculated sheet whose write is pending or has failed. */
export interface UnsavedKillSheet {
  readonly sheet: KillSheet;
  /** The well with the values typed on the sheet's form, which is saved with the sheet. */
  readonly editedWell?: Well;
  readonly hasFailed: boolean;
}

/** A log whose write is pending or has failed. */
export interface UnsavedKillLog {
  readonly log: KillLog;
  /** Why the last write failed. */
  readonly error?: WriteError;
}

/** What is kept in memory alone, so that a failed write does not block a result. */
interface UnsavedState {
  readonly isDisclaimerDismissed: boolean;
  /** Whether the user has chosen to edit records in memory while saving is suspended. */
  readonly isMemoryOnly: boolean;
  readonly unsavedKillSheets: readonly UnsavedKillSheet[];
  readonly unsavedKillLogs: readonly UnsavedKillLog[];
  /** The last tick of each kill monitor, by sheet id. A restart loses it, which the monitor treats as a gap. */
  readonly monitorClocks: Readonly<Record<string, MonitorClock>>;
}

export interface AppState extends LoadResult, UnsavedState {
  /** Writes the update's changes and then applies them in memory. Resolves to undefined on success. */
  readonly applyUpdate: (update: RecordUpdate) => Promise<WriteError | undefined>;
  /** Applies the update without a write. Only for `isMemoryOnly`, in which nothing is written until a restart. */
  readonly applyUpdateInMemory: (update: RecordUpdate) => void;
  /** Removes every key and cached PDF, also while saving is suspended. Rejects on failure. */
  readonly deleteAllData: () => Promise<void>;
}

export type AppStore = StoreApi<AppState>;

const EMPTY_UNSAVED_STATE: UnsavedState = {
  isDisclaimerDismissed: false,
  isMemoryOnly: false,
  unsavedKillSheets: [],
  unsavedKillLogs: [],
  monitorClocks: {},
};

/** Loads the stored records into a new store. */
export async function loadAppStore({ store, pdf, generateId, getTimestamp }: Services): Promise<AppStore> {
  const loadResult = await loadRecords(store);
  let writeChanges = createRecordWriter(store, loadResult.condition, generateId);
  let lastTask: Promise<unknown> = Promise.resolve();

  function enqueueTask<Value>(task: () => Promise<Value>): Promise<Value> {
    const result = lastTask.then(task, task);
    lastTask = result;
    return result;
  }

  function createUpdateContext(): UpdateContext {
    return { currentTime: new Date(getTimestamp()).toISOString(), generateId };
  }

  return createStore<AppState>((setState, getState) => ({
    ...loadResult,
    ...EMPTY_UNSAVED_STATE,

    applyUpdate: (update) =>
      enqueueTask(async () => {
        const { records } = getState();
        const changes = update(records, createUpdateContext());
        const error = await writeChanges(records, changes);
        if (!error) setState({ records: { ...records, ...changes } });
        return error;
      }),

    applyUpdateInMemory: (update) =>
      setState(({ records }) => ({ records: { ...records, ...update(records, createUpdateContext()) } })),

    deleteAllData: () =>
      enqueueTask(async () => {
        await pdf.deleteCachedFiles();
        await store.clear();
        writeChanges = createRecordWriter(store, EMPTY_LOAD_RESULT.condition, generateId);
        setState({ ...EMPTY_LOAD_RESULT, ...EMPTY_UNSAVED_STATE });
      }),
  }));
}
