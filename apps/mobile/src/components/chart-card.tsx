import { Caption, Drawing, type DrawingShape } from "@standpipe/ui";
import type { ReactElement } from "react";
import { View } from "react-native";
import type { LabeledChart, LabeledSeries } from "../presentation/chart/labeled-chart";
import { LineChartCard } from "./line-chart-card";

const SWATCH_SIZE = { width: 20, height: 10 } as const;

function drawSwatch({ color, style }: LabeledSeries): DrawingShape {
  if (style === "dots") return { kind: "circle", cx: 10, cy: 5, r: 4, fill: color };
  const line: DrawingShape = { kind: "path", d: "M0 5H20", stroke: color, strokeWidth: 3 };
  return style === "dashed" ? { ...line, strokeWidth: 1.5, strokeDasharray: "4 4" } : line;
}

interface ChartCardProps {
  readonly chart: LabeledChart;
}

/** A full-width chart with its legend. */
export function ChartCard({ chart }: ChartCardProps): ReactElement {
  return (
    <LineChartCard chart={chart} summary={chart.summary}>
      <View aria-hidden className="flex-row flex-wrap gap-x-4 gap-y-1 px-1">
        {chart.series.map((series) => (
          <View key={series.label} className="flex-row items-center gap-1.5">
            <Drawing {...SWATCH_SIZE} shapes={[drawSwatch(series)]} />
            <Caption>{series.label}</Caption>
          </View>
        ))}
      </View>
    </LineChartCard>
  );
}
