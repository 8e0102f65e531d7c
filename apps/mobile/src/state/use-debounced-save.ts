import { useEffect, useRef } from "react";
import type { RecordUpdate } from "./record-update";
import { useRecordUpdates } from "./use-record-updates";

const DEBOUNCE_MILLISECONDS = 600;

interface PendingSave {
  readonly timeout: ReturnType<typeof setTimeout>;
  readonly flush: () => void;
}

/**
 * For values that are saved as they are typed. The returned function replaces the pending update, which is saved
 * when typing pauses or the component unmounts. Undefined cancels it.
 */
export function useDebouncedSave(): (update: RecordUpdate | undefined) => void {
  const { saveUpdate } = useRecordUpdates();
  const pendingSaveRef = useRef<PendingSave>(undefined);

  useEffect(() => () => pendingSaveRef.current?.flush(), []);

  function cancelPendingSave(): void {
    clearTimeout(pendingSaveRef.current?.timeout);
    pendingSaveRef.current = undefined;
  }

  return (update) => {
    cancelPendingSave();
    if (!update) return;

    const flush = (): void => {
      cancelPendingSave();
      void saveUpdate(update);
    };
    pendingSaveRef.current = { timeout: setTimeout(flush, DEBOUNCE_MILLISECONDS), flush };
  };
}
