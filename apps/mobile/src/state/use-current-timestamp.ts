import { useEffect, useState } from "react";
import { AppState } from "react-native";
import { useServices } from "../services/services";

const ONE_MINUTE_MILLISECONDS = 60_000;

/** Returns the current time, refreshed at each interval and when the app returns to the foreground. */
export function useCurrentTimestamp(intervalMilliseconds: number = ONE_MINUTE_MILLISECONDS): number {
  const { getTimestamp } = useServices();
  const [timestamp, setTimestamp] = useState(getTimestamp);

  useEffect(() => {
    const refreshTimestamp = (): void => setTimestamp(getTimestamp());
    const interval = setInterval(refreshTimestamp, intervalMilliseconds);
    const subscription = AppState.addEventListener("change", refreshTimestamp);
    return () => {
      clearInterval(interval);
      subscription.remove();
    };
  }, [getTimestamp, intervalMilliseconds]);

  return timestamp;
}
