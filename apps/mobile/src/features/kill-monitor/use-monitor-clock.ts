import { advanceMonitorClock, type MonitorClock } from "@standpipe/engine";
import { useState } from "react";
import { useServices } from "../../services/services";
import type { AppStore } from "../../state/app-store";
import { useAppState, useAppStore } from "../../state/app-store-context";
import { useClockTick } from "../../state/use-current-timestamp";

const TICK_MILLISECONDS = 1000;

export function readMonitorClock(appStore: AppStore, sheetId: string, timestamp: number): MonitorClock {
  return advanceMonitorClock(appStore.getState().monitorClocks[sheetId], timestamp);
}

export function setMonitorClock(appStore: AppStore, sheetId: string, clock: MonitorClock): void {
  appStore.setState(({ monitorClocks }) => ({ monitorClocks: { ...monitorClocks, [sheetId]: clock } }));
}

/** Ticks each second, in memory only. A locked screen or a call, which hides the app, starts a gap. */
export function useMonitorClock(sheetId: string): MonitorClock {
  const { getTimestamp } = useServices();
  const appStore = useAppStore();
  const clock = useAppState(({ monitorClocks }) => monitorClocks[sheetId]);
  // Until the first tick, the store holds the clock of an earlier visit.
  const [mountState] = useState(() => ({ staleClock: clock, clock: advanceMonitorClock(clock, getTimestamp()) }));

  useClockTick(TICK_MILLISECONDS, (appStatus) => {
    const { timestamp, hasGap } = readMonitorClock(appStore, sheetId, getTimestamp());
    setMonitorClock(appStore, sheetId, { timestamp, hasGap: hasGap || appStatus === "background" });
  });

  return clock && clock !== mountState.staleClock ? clock : mountState.clock;
}
