import {
  compareReadingWithSchedule,
  type KillEvent,
  type KillEventKind,
  type KillPlan,
  type KillStageName,
  type QuantityFormatter,
} from "@standpipe/engine";
import type { KillLog, KillReading } from "../../storage/schemas/kill-log";

const STAGE_LABELS: Readonly<Record<KillStageName, string>> = {
  firstCirculation: "First circulation",
  surfaceLine: "Surface line",
  killCirculation: "Kill circulation",
  riser: "Riser displacement",
};

const EVENT_LABELS: Readonly<Record<KillEventKind, string>> = {
  pumpsOn: "Pumps on",
  pumpsOff: "Pumps off",
  strokesSet: "Strokes set",
  stageStarted: "Counter zeroed",
  ended: "Kill ended",
  resumed: "Kill resumed",
  carriedOver: "From previous sheet",
};

export const READING_VALUES = {
  drillPipePressure: { label: "Drill pipe", quantity: "pressure" },
  casingPressure: { label: "Casing", quantity: "pressure" },
  pitGain: { label: "Pit gain", quantity: "volume" },
} as const;

export type ReadingValueName = keyof typeof READING_VALUES;
export const READING_VALUE_NAMES = Object.keys(READING_VALUES) as ReadingValueName[];

export interface LogEntry extends Pick<KillEvent, "timestamp" | "stageName" | "strokes"> {
  readonly key: string;
  readonly label: string;
  /** Undefined for an event. */
  readonly reading?: KillReading;
}

export function getStageLabel({ method }: Pick<KillPlan, "method">, stageName: KillStageName): string {
  return method === "drillers" && stageName === "killCirculation" ? "Second circulation" : STAGE_LABELS[stageName];
}

/** Returns "Drill pipe 40 psi below schedule", or undefined without a scheduled pressure or its gauge's reading. */
export function describeScheduleDifference(
  plan: KillPlan,
  reading: KillReading,
  { formatText }: QuantityFormatter,
): string | undefined {
  const comparison = compareReadingWithSchedule(plan, reading);
  if (comparison?.difference === undefined) return undefined;

  const { label } = READING_VALUES[comparison.gaugeName];
  const differenceText = formatText(Math.abs(comparison.difference), "pressure");
  if (differenceText === formatText(0, "pressure")) return `${label} on schedule`;
  return `${label} ${differenceText} ${comparison.difference > 0 ? "above" : "below"} schedule`;
}

/** Returns the events and the readings in the order in which they were logged. */
export function listLogEntries({ events, readings }: KillLog): LogEntry[] {
  const listReadingEntries = (eventCount: number): LogEntry[] =>
    readings
      .filter((reading) => reading.eventCount === eventCount)
      .map((reading) => ({
        ...reading,
        key: reading.id,
        label: reading.isPumping ? "Reading" : "Shut-in reading",
        reading,
      }));

  return [
    ...listReadingEntries(0),
    ...events.flatMap((event, index) => [
      { ...event, key: `event-${index}`, label: EVENT_LABELS[event.kind] },
      ...listReadingEntries(index + 1),
    ]),
  ];
}
