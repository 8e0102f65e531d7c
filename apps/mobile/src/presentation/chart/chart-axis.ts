import { roundToStep } from "@standpipe/engine";

export interface ChartAxis {
  /** Maps a value to its pixel coordinate. */
  readonly getPosition: (value: number) => number;
  readonly ticks: readonly number[];
}

interface AxisOptions {
  readonly values: readonly number[];
  /** The pixel coordinates of the least and of the greatest value. */
  readonly startPosition: number;
  readonly endPosition: number;
  readonly minimumTickSpacing: number;
}

const TICK_STEP_MULTIPLES = [1, 2, 5];

export function createChartAxis({ values, startPosition, endPosition, minimumTickSpacing }: AxisOptions): ChartAxis {
  const leastValue = Math.min(...values);
  const greatestValue = Math.max(...values);
  // A constant series is centred.
  const padding = greatestValue - leastValue < 1e-6 ? Math.max(Math.abs(leastValue) / 10, 1) : 0;
  const minimum = leastValue - padding;
  const span = greatestValue + padding - minimum;

  const leastStep = (span * minimumTickSpacing) / Math.abs(endPosition - startPosition);
  const magnitude = 10 ** Math.floor(Math.log10(leastStep));
  const step = magnitude * (TICK_STEP_MULTIPLES.find((multiple) => multiple * magnitude >= leastStep) ?? 10);
  const firstTick = roundToStep(minimum, step, "up");
  const tickCount = Math.floor((minimum + span - firstTick) / step) + 1;

  return {
    getPosition: (value) => startPosition + ((value - minimum) / span) * (endPosition - startPosition),
    ticks: Array.from({ length: tickCount }, (_, index) => roundToStep(firstTick + index * step, step, "nearest")),
  };
}
