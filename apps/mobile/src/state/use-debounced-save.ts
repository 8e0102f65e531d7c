import { useEffect, useRef } from "react";
import { AppState } from "react-native";
import type { RecordUpdate } from "./record-update";
import { useRecordUpdates } from "./use-record-updates";

const DEBOUNCE_MILLISECONDS = 600;

interface PendingSave {
  readonly timeout: ReturnType<typeof setTimeout>;
  readonly flush: () => void;
}

/**
 * For values that are saved as they are typed. The returned function replaces the pending update, which is saved
 * when typing pauses, the app is left or the component unmounts. Undefined cancels it.
 */
export function useDebouncedSave(): (update: RecordUpdate | undefined) => void {
  const { saveUpdate } = useRecordUpdates();
  const pendingSaveRef = useRef<PendingSave>(undefined);

  useEffect(() => {
    const flushPendingSave = (): void => pendingSaveRef.current?.flush();
    const subscription = AppState.addEventListener("change", flushPendingSave);
    return () => {
      subscription.remove();
      flushPendingSave();
    };
  }, []);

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
