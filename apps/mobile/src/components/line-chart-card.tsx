import { Card, Drawing, MAXIMUM_FONT_SCALE, useCardContentWidth } from "@standpipe/ui";
import type { PropsWithChildren, ReactElement } from "react";
import { useWindowDimensions } from "react-native";
import { drawLineChart, type LineChart } from "../presentation/chart/line-chart";

const CHART_HEIGHT = 192;

interface LineChartCardProps {
  readonly chart: Omit<LineChart, "width" | "height">;
  /** What the chart shows, for screen readers. */
  readonly summary: string;
}

/** A full-width chart, with its children below it. */
export function LineChartCard({ chart, summary, children }: PropsWithChildren<LineChartCardProps>): ReactElement {
  const width = useCardContentWidth();
  const fontScale = Math.min(Math.max(useWindowDimensions().fontScale, 1), MAXIMUM_FONT_SCALE.large);
  return (
    <Card>
      <Drawing {...drawLineChart({ ...chart, width, height: CHART_HEIGHT * fontScale, fontScale })} summary={summary} />
      {children}
    </Card>
  );
}
