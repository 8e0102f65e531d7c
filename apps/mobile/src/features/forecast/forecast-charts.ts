import { findPeakSample, KILL_METHODS, type QuantityFormatter } from "@standpipe/engine";
import type { LabeledChart, LabeledSeries } from "../../presentation/chart/labeled-chart";
import { KILL_METHOD_LABELS } from "../../presentation/labels";
import type { MethodForecasts } from "./method-forecasts";

type PressureName = "casingPressure" | "shoePressure";

const METHOD_STYLES = {
  waitAndWeight: { color: "primary", style: "line" },
  drillers: { color: "foreground", style: "dashed" },
} as const;

function createComparisonChart(
  forecasts: MethodForecasts,
  name: PressureName,
  title: string,
  { convertToDisplay, formatText, getUnitSymbol }: QuantityFormatter,
): LabeledChart {
  const peakTexts = KILL_METHODS.map((method) => {
    const peak = findPeakSample(forecasts[method].forecastSamples, name);
    return `${KILL_METHOD_LABELS[method]} peaks at ${formatText(peak[name], "pressure")} after ${formatText(peak.strokes, "strokes")}.`;
  });
  return {
    xUnit: "strokes",
    yUnit: getUnitSymbol("pressure"),
    series: KILL_METHODS.map((method) => ({
      ...METHOD_STYLES[method],
      label: KILL_METHOD_LABELS[method],
      points: forecasts[method].forecastSamples.map((sample) => ({
        x: sample.strokes,
        y: convertToDisplay(sample[name], "pressure"),
      })),
    })),
    summary: `${title} against strokes. ${peakTexts.join(" ")}`,
  };
}

export function createCasingPressureChart(forecasts: MethodForecasts, formatter: QuantityFormatter): LabeledChart {
  return createComparisonChart(forecasts, "casingPressure", "Casing pressure", formatter);
}

export function createShoePressureChart(forecasts: MethodForecasts, formatter: QuantityFormatter): LabeledChart {
  const chart = createComparisonChart(forecasts, "shoePressure", "Shoe pressure", formatter);
  const { leakOffPressure, forecastSamples } = forecasts.drillers;
  if (leakOffPressure === undefined) return chart;

  const y = formatter.convertToDisplay(leakOffPressure, "pressure");
  const label = `Leak-off ${formatter.formatText(leakOffPressure, "pressure", "down")}`;
  const limitSeries: LabeledSeries = {
    label: "Leak-off",
    color: "destructive",
    style: "line",
    points: [0, forecastSamples.at(-1)?.strokes ?? 0].map((x) => ({ x, y })),
  };
  return {
    ...chart,
    series: [...chart.series, limitSeries],
    markers: [{ x: 0, y, label, color: "destructive" }],
    summary: `${chart.summary} ${label}.`,
  };
}
