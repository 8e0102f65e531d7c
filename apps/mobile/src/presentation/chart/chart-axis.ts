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
  /** Extends the axis to a tick at each end, so that every value lies between two ticks. */
  readonly isRoundedOutward?: boolean;
}

interface Domain {
  readonly minimum: number;
  readonly maximum: number;
}

const TICK_STEP_MULTIPLES = [1, 2, 2.5, 5, 10];
const LARGEST_TICK_STEP_MULTIPLE = 20;

function getDataDomain(values: readonly number[]): Domain {
  const minimum = Math.min(...values);
  const maximum = Math.max(...values);
  // A constant series is centred.
  const padding = maximum - minimum < 1e-6 ? Math.max(Math.abs(minimum) / 10, 1) : 0;
  return { minimum: minimum - padding, maximum: maximum + padding };
}

function roundDomainOutward({ minimum, maximum }: Domain, step: number): Domain {
  return { minimum: roundToStep(minimum, step, "down"), maximum: roundToStep(maximum, step, "up") };
}

export function createChartAxis(options: AxisOptions): ChartAxis {
  const { values, startPosition, endPosition, minimumTickSpacing, isRoundedOutward = false } = options;
  const dataDomain = getDataDomain(values);
  const getDomain = (step: number): Domain => (isRoundedOutward ? roundDomainOutward(dataDomain, step) : dataDomain);
  const getLeastStep = ({ minimum, maximum }: Domain): number =>
    ((maximum - minimum) * minimumTickSpacing) / Math.abs(endPosition - startPosition);

  const magnitude = 10 ** Math.floor(Math.log10(getLeastStep(dataDomain)));
  const candidateSteps = TICK_STEP_MULTIPLES.map((multiple) => multiple * magnitude);
  const step =
    candidateSteps.find((candidate) => candidate >= getLeastStep(getDomain(candidate))) ??
    LARGEST_TICK_STEP_MULTIPLE * magnitude;
  const { minimum, maximum } = getDomain(step);
  const firstTick = roundToStep(minimum, step, "up");
  const tickCount = Math.round((roundToStep(maximum, step, "down") - firstTick) / step) + 1;

  return {
    getPosition: (value) => startPosition + ((value - minimum) / (maximum - minimum)) * (endPosition - startPosition),
    ticks: Array.from({ length: tickCount }, (_, index) => roundToStep(firstTick + index * step, step, "nearest")),
  };
}
