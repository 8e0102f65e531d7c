import type { ChartSeries, LineChart } from "./line-chart";

export interface LabeledSeries extends ChartSeries {
  readonly label: string;
}

/** A chart with a legend, before it is given a size. */
export interface LabeledChart extends Omit<LineChart, "width" | "height"> {
  readonly series: readonly LabeledSeries[];
  /** What the chart shows, for screen readers. */
  readonly summary: string;
}
