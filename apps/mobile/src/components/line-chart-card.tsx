import { Card, Drawing, useCardContentWidth } from "@standpipe/ui";
import type { PropsWithChildren, ReactElement } from "react";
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
  return (
    <Card>
      <Drawing {...drawLineChart({ ...chart, width, height: CHART_HEIGHT })} summary={summary} />
      {children}
    </Card>
  );
}
