import { hasReachedMaasp, locateKillFluids, type PumpState } from "@standpipe/engine";
import { hasInflux } from "../../presentation/schematic/kill-fluids";
import { formatClockTime } from "../../presentation/time-formats";
import { selectMaaspFigure } from "./monitor-figures";
import { isInfluxAboveShoe } from "./monitor-messages";
import type { KillMonitor, LiveMonitorProps } from "./use-kill-monitor";

interface LastCasingReading {
  readonly pressure: number;
  /** "672 strokes", or "03:06" for a reading from another stage. */
  readonly positionText: string;
  /** The MAASP at the reading's strokes. Undefined unless `pressure` has reached it. */
  readonly reachedMaasp?: number;
  /** MAASP assumes mud above the shoe. With gas there, casing pressure can pass it while shoe pressure does not rise. */
  readonly hasInfluxAboveShoe: boolean;
}

/** In an enlarged hole the influx surfaces late. It can be where the forecast has it at this fraction of the strokes. */
const LATE_INFLUX_STROKE_FRACTION = 0.8;

function isInfluxLikelyAboveShoe({ plan, sheet, forecastSamples }: KillMonitor, position: PumpState): boolean {
  const fluids = locateKillFluids(plan, position, forecastSamples);
  if (hasInflux(fluids)) return isInfluxAboveShoe(sheet.snapshot, fluids);
  const earlierPosition = { ...position, strokes: position.strokes * LATE_INFLUX_STROKE_FRACTION };
  return position.isPumping && hasInflux(locateKillFluids(plan, earlierPosition, forecastSamples));
}

export function assessLastCasingReading({ monitor, counter }: LiveMonitorProps): LastCasingReading | undefined {
  const { log, formatter } = monitor;
  const reading = log.readings.filter(({ casingPressure }) => casingPressure !== undefined).at(-1);
  if (reading?.casingPressure === undefined) return undefined;

  const maasp = selectMaaspFigure(monitor, reading).value;
  return {
    pressure: reading.casingPressure,
    positionText:
      reading.stageName === counter.stageName
        ? `${formatter.formatQuantity(reading.strokes, "strokes").value} strokes`
        : formatClockTime(reading.timestamp),
    reachedMaasp: maasp !== undefined && hasReachedMaasp(reading.casingPressure, maasp) ? maasp : undefined,
    hasInfluxAboveShoe: isInfluxLikelyAboveShoe(monitor, reading),
  };
}
