import { MILLISECONDS_PER_MINUTE } from "@standpipe/engine";
import { useEffect, useEffectEvent, useState } from "react";
import { AppState, type AppStateStatus } from "react-native";
import { useServices } from "../services/services";

/** Calls `onTick` at each interval, and with the new status when the app enters or leaves the foreground. */
export function useClockTick(intervalMilliseconds: number, onTick: (appStatus?: AppStateStatus) => void): void {
  const handleTick = useEffectEvent(onTick);

  useEffect(() => {
    const interval = setInterval(() => handleTick(), intervalMilliseconds);
    const subscription = AppState.addEventListener("change", (appStatus) => handleTick(appStatus));
    return () => {
      clearInterval(interval);
      subscription.remove();
    };
  }, [intervalMilliseconds]);
}

/** Returns the current time, refreshed at each interval and when the app returns to the foreground. */
export function useCurrentTimestamp(intervalMilliseconds: number = MILLISECONDS_PER_MINUTE): number {
  const { getTimestamp } = useServices();
  const [timestamp, setTimestamp] = useState(getTimestamp);
  useClockTick(intervalMilliseconds, () => setTimestamp(getTimestamp()));
  return timestamp;
}
