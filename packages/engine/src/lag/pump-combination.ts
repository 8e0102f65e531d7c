import type { UnitSystem } from "../units";

/** The largest count of pumps on the string at once. */
export const MAXIMUM_RUNNING_PUMPS = 4;

/** Turns a volume per minute into a flow rate: 42 gal/bbl, or 1. */
export const FLOW_RATE_FACTORS: Readonly<Record<UnitSystem, number>> = { field: 42, metric: 1 };

/** A pump's output and rate, as far as they are known. */
export interface RunningPump {
  readonly outputPerStroke?: number;
  readonly spm?: number;
}

/**
 * Returns the one pump that is equivalent to `pumps`. Its rate is their sum and its output is their mean weighted by
 * rate, so its strokes are those of a counter that totals them all.
 */
export function combinePumps(pumps: readonly RunningPump[]): RunningPump {
  if (pumps.length < 2) return pumps[0] ?? {};

  let totalSpm = 0;
  let volumePerMinute = 0;
  for (const { outputPerStroke, spm } of pumps) {
    if (outputPerStroke === undefined || spm === undefined) return {};
    totalSpm += spm;
    volumePerMinute += outputPerStroke * spm;
  }
  return { outputPerStroke: volumePerMinute / totalSpm, spm: totalSpm };
}

/** Returns outputPerStroke * spm in gpm or m³/min, or undefined if either is unknown. */
export function calculateFlowRate({ outputPerStroke, spm }: RunningPump, unitSystem: UnitSystem): number | undefined {
  if (outputPerStroke === undefined || spm === undefined) return undefined;
  return outputPerStroke * spm * FLOW_RATE_FACTORS[unitSystem];
}
