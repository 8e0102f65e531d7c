import { MILLISECONDS_PER_MINUTE } from "../strokes";
import { roundToStep } from "../units";
import { getFirstStageName, getKillStage, type KillPlan, type KillPosition } from "./kill-plan";
import type { MonitorClock } from "./monitor-clock";

export const KILL_EVENT_KINDS = [
  "pumpsOn",
  "pumpsOff",
  "strokesSet",
  "stageStarted",
  "ended",
  "resumed",
  "carriedOver",
] as const;
export type KillEventKind = (typeof KILL_EVENT_KINDS)[number];

export interface PumpState extends KillPosition {
  readonly isPumping: boolean;
}

export interface StrokeCounter extends PumpState {
  /** The count has run through a gap, so no pressure may be derived from it. */
  readonly needsRigCounter: boolean;
}

/** An action of the crew, with the state of the counter after it. A log orders events by index, not by timestamp. */
export interface KillEvent extends StrokeCounter {
  readonly kind: KillEventKind;
  /** Milliseconds since the Unix epoch. */
  readonly timestamp: number;
}

export type KillAction =
  | { readonly kind: "pumpsOn" | "pumpsOff" | "ended" | "resumed" }
  | { readonly kind: "strokesSet" | "stageStarted"; readonly position: KillPosition };

const PUMPING_EVENT_KINDS: readonly KillEventKind[] = [
  "pumpsOn",
  "pumpsOff",
  "strokesSet",
  "stageStarted",
  "carriedOver",
];

/** A clock that was set backwards gives 0. */
function calculateMinutesBetween(startTimestamp: number, endTimestamp: number): number {
  return Math.max(endTimestamp - startTimestamp, 0) / MILLISECONDS_PER_MINUTE;
}

/** The counter is zeroed, with the pump running, when kill mud has filled the surface line. */
function normalizePosition(plan: KillPlan, { stageName, strokes }: KillPosition): KillPosition {
  const { totalStrokes } = getKillStage(plan, stageName);
  return stageName === "surfaceLine" && strokes >= totalStrokes
    ? { stageName: "killCirculation", strokes: strokes - totalStrokes }
    : { stageName, strokes };
}

/** Returns the last event's count, plus the whole strokes at kill rate since then if the pumps are on. */
export function readStrokeCounter(plan: KillPlan, events: readonly KillEvent[], clock: MonitorClock): StrokeCounter {
  const lastEvent = events.at(-1);
  if (!lastEvent) return { stageName: getFirstStageName(plan), strokes: 0, isPumping: false, needsRigCounter: false };

  const { stageName, isPumping } = lastEvent;
  const pumpingMinutes = isPumping ? calculateMinutesBetween(lastEvent.timestamp, clock.timestamp) : 0;
  const strokes = roundToStep(lastEvent.strokes + pumpingMinutes * plan.spm, 1, "down");
  const hasStageBegun = isPumping || strokes > 0;
  return {
    ...normalizePosition(plan, { stageName, strokes }),
    isPumping,
    needsRigCounter: lastEvent.needsRigCounter || (clock.hasGap && hasStageBegun),
  };
}

/** The event records any gap up to `clock.timestamp`, so the caller then clears `clock.hasGap`. */
export function createKillEvent(
  plan: KillPlan,
  events: readonly KillEvent[],
  clock: MonitorClock,
  action: KillAction,
): KillEvent {
  const event = { ...readStrokeCounter(plan, events, clock), kind: action.kind, timestamp: clock.timestamp };
  return "position" in action
    ? { ...event, ...normalizePosition(plan, action.position), needsRigCounter: false }
    : { ...event, isPumping: action.kind === "pumpsOn" };
}

export function hasPumpingBegun(events: readonly KillEvent[]): boolean {
  return events.some(({ kind }) => PUMPING_EVENT_KINDS.includes(kind));
}

/** The last event decides, because Set strokes can correct the stage and the count of earlier ones. */
export function hasPumpedKillMud(events: readonly KillEvent[]): boolean {
  const lastEvent = events.at(-1);
  if (!lastEvent || lastEvent.stageName === "firstCirculation") return false;
  return lastEvent.stageName === "riser" || lastEvent.isPumping || lastEvent.strokes > 0;
}

export function hasKillEnded(events: readonly KillEvent[]): boolean {
  return events.at(-1)?.kind === "ended";
}

export function isKillUnderway(events: readonly KillEvent[]): boolean {
  return hasPumpingBegun(events) && !hasKillEnded(events);
}

/** Returns the time since the first event, with pauses. Time stands still while the kill is ended. */
export function calculateElapsedMinutes(events: readonly KillEvent[], currentTimestamp: number): number {
  return events.reduce((total, { kind, timestamp }, index) => {
    const endTimestamp = events[index + 1]?.timestamp ?? currentTimestamp;
    return kind === "ended" ? total : total + calculateMinutesBetween(timestamp, endTimestamp);
  }, 0);
}
