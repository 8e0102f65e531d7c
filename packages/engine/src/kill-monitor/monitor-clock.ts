export interface MonitorClock {
  /** Milliseconds since the Unix epoch, at the last tick. */
  readonly timestamp: number;
  /** Whether the ticks were interrupted after the stroke count was last confirmed. */
  readonly hasGap: boolean;
}

const MAXIMUM_TICK_INTERVAL_MILLISECONDS = 30_000;
const MAXIMUM_COUNT_AGE_MILLISECONDS = 60_000;

/** A first tick, a late tick and a clock that runs backwards each start a gap. */
export function advanceMonitorClock(clock: MonitorClock | undefined, timestamp: number): MonitorClock {
  if (!clock) return { timestamp, hasGap: true };
  const interval = timestamp - clock.timestamp;
  return { timestamp, hasGap: clock.hasGap || interval < 0 || interval > MAXIMUM_TICK_INTERVAL_MILLISECONDS };
}

/** Returns whether a count that was read from the rig's counter at `entryTimestamp` is too old to set the strokes. */
export function isCountExpired(entryTimestamp: number, currentTimestamp: number): boolean {
  const age = currentTimestamp - entryTimestamp;
  return age < 0 || age > MAXIMUM_COUNT_AGE_MILLISECONDS;
}
