import {
  getStageOffset,
  type CurvePoint,
  type ForecastSample,
  type KillPlan,
  type KillStage,
  type QuantityFormatter,
} from "@standpipe/engine";
import type { KillLog } from "../../storage/schemas/kill-log";
import type { LabeledChart, LabeledSeries } from "../chart/labeled-chart";
import {
  getStageLabel,
  listLogEntries,
  READING_VALUE_NAMES,
  READING_VALUES,
  type ReadingValueName,
} from "./log-entries";

export interface LogChartSource {
  readonly plan: KillPlan;
  readonly log: KillLog;
  /** Undefined if the forecast is withheld. */
  readonly forecastSamples: readonly ForecastSample[] | undefined;
}

interface LogChart extends LabeledChart {
  readonly title: string;
}

const CHART_TITLES: Readonly<Record<ReadingValueName, string>> = {
  drillPipePressure: "Drill pipe pressure",
  casingPressure: "Casing pressure",
  pitGain: "Pit gain",
};

function listSchedulePoints({ steps }: KillStage): CurvePoint[] {
  return steps.filter(({ phase }) => phase !== "holdCasingPressure").flatMap(({ pressureCurve = [] }) => pressureCurve);
}

function listForecastPoints(
  { plan, forecastSamples = [] }: LogChartSource,
  stage: KillStage,
  name: "casingPressure" | "pitGain",
): CurvePoint[] {
  const offset = getStageOffset(plan, stage.name);
  // The plan's whole strokes can differ from the forecast's by up to one.
  return forecastSamples
    .map((sample) => ({ x: sample.strokes - offset, y: sample[name] }))
    .filter(({ x }) => x >= -1 && x <= stage.totalStrokes + 2);
}

/** A reading on the surface line comes before the kill circulation's count of 0. */
function listReadingPoints({ plan, log }: LogChartSource, stage: KillStage, name: ReadingValueName): CurvePoint[] {
  return log.readings.flatMap(({ stageName, strokes, isPumping, [name]: value }) => {
    const isInChart = stage.name === (stageName === "surfaceLine" ? "killCirculation" : stageName);
    if (!isInChart || !isPumping || value === undefined) return [];
    return { x: strokes + getStageOffset(plan, stageName) - getStageOffset(plan, stage.name), y: value };
  });
}

function createLogChart(
  source: LogChartSource,
  stage: KillStage,
  name: ReadingValueName,
  { convertToDisplay, getUnitSymbol }: QuantityFormatter,
): LogChart | undefined {
  const readingPoints = listReadingPoints(source, stage, name);
  const expectedSeries: LabeledSeries =
    name === "drillPipePressure"
      ? { label: "Schedule", points: listSchedulePoints(stage), color: "primary", style: "line" }
      : { label: "Forecast", points: listForecastPoints(source, stage, name), color: "primary", style: "dashed" };
  const readingSeries: LabeledSeries = {
    label: "Circulating readings",
    points: readingPoints,
    color: "foreground",
    style: "dots",
  };
  if (readingPoints.length === 0 && (name === "pitGain" || expectedSeries.points.length === 0)) return undefined;

  const { quantity } = READING_VALUES[name];
  const stageSuffix =
    source.plan.method === "drillers" ? `, ${getStageLabel(source.plan, stage.name).toLowerCase()}` : "";
  const title = `${CHART_TITLES[name]}${stageSuffix}`;
  return {
    title,
    xUnit: "strokes",
    yUnit: getUnitSymbol(quantity),
    series: [expectedSeries, readingSeries]
      .filter(({ points }) => points.length > 0)
      .map((series) => ({
        ...series,
        points: series.points.map(({ x, y }) => ({ x, y: convertToDisplay(y, quantity) })),
      })),
    summary: `${title}: chart against strokes, with ${readingPoints.length} ${readingPoints.length === 1 ? "reading" : "readings"}.`,
  };
}

/** Returns the readings over the schedule and the forecast, for each circulation that the kill has reached. */
export function listLogCharts(source: LogChartSource, formatter: QuantityFormatter): LogChart[] {
  const { plan, log } = source;
  const hasKillCirculation =
    plan.method === "waitAndWeight" || listLogEntries(log).some(({ stageName }) => stageName !== "firstCirculation");
  return plan.stages
    .filter(({ name }) => name === "firstCirculation" || (name === "killCirculation" && hasKillCirculation))
    .flatMap((stage) => READING_VALUE_NAMES.flatMap((name) => createLogChart(source, stage, name, formatter) ?? []));
}
