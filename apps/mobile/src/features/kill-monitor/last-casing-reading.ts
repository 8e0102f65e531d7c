import { hasReachedMaasp, locateKillFluids } from "@standpipe/engine";
import { formatClockTime } from "../../presentation/time-formats";
import { selectMaaspFigure } from "./monitor-figures";
import { isInfluxAboveShoe } from "./monitor-messages";
import type { LiveMonitorProps } from "./use-kill-monitor";

interface LastCasingReading {
  readonly pressure: number;
  /** "672 strokes", or "03:06" for a reading from another stage. */
  readonly positionText: string;
  /** The MAASP at the reading's strokes. Undefined unless `pressure` has reached it. */
  readonly reachedMaasp?: number;
  /** MAASP assumes mud above the shoe. With gas there, casing pressure can pass it while shoe pressure does not rise. */
  readonly hasInfluxAboveShoe: boolean;
}

export function assessLastCasingReading({ monitor, counter }: LiveMonitorProps): LastCasingReading | undefined {
  const { plan, log, sheet, forecastSamples, formatter } = monitor;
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
    hasInfluxAboveShoe: isInfluxAboveShoe(sheet.snapshot, locateKillFluids(plan, reading, forecastSamples)),
  };
}
