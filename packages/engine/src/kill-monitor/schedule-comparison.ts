import type { KillPlan } from "./kill-plan";
import { calculateKillProgress } from "./kill-progress";
import type { PumpState } from "./stroke-counter";

interface GaugeReading extends PumpState {
  readonly drillPipePressure?: number;
  readonly casingPressure?: number;
}

interface ScheduleComparison {
  /** The gauge on which the scheduled pressure is held. */
  readonly gaugeName: "drillPipePressure" | "casingPressure";
  readonly scheduledPressure: number;
  /** That gauge's reading less `scheduledPressure`. Undefined if the gauge was not read. */
  readonly difference?: number;
}

/** Returns undefined where no pressure is scheduled: with the pumps off, and in the riser stage. */
export function compareReadingWithSchedule(plan: KillPlan, reading: GaugeReading): ScheduleComparison | undefined {
  const { scheduledPressure, step } = calculateKillProgress(plan, { ...reading, needsRigCounter: false });
  if (scheduledPressure === undefined) return undefined;

  const gaugeName = step.phase === "holdCasingPressure" ? "casingPressure" : "drillPipePressure";
  const pressure = reading[gaugeName];
  return {
    gaugeName,
    scheduledPressure,
    difference: pressure === undefined ? undefined : pressure - scheduledPressure,
  };
}
