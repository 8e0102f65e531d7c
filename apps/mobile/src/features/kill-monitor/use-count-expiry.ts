import { isCountExpired } from "@standpipe/engine";
import { useEffect, useRef } from "react";
import { AppState } from "react-native";
import { useServices } from "../../services/services";

/** Returns a function that tells whether `typedStrokes` is too old, or was typed before the app was last hidden. */
export function useCountExpiry(typedStrokes: number | undefined): () => boolean {
  const { getTimestamp } = useServices();
  const entryTimestampRef = useRef<number>(undefined);

  useEffect(() => {
    entryTimestampRef.current = getTimestamp();
  }, [typedStrokes, getTimestamp]);

  useEffect(() => {
    const subscription = AppState.addEventListener("change", (appStatus) => {
      if (appStatus === "background") entryTimestampRef.current = undefined;
    });
    return () => subscription.remove();
  }, []);

  return () => entryTimestampRef.current === undefined || isCountExpired(entryTimestampRef.current, getTimestamp());
}
