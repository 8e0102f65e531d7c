import type { CurvePoint } from "@standpipe/engine";
import type { ColorToken, DrawingModel, DrawingShape } from "@standpipe/ui";
import { createChartAxis, type ChartAxis } from "./chart-axis";

export interface ChartSeries {
  readonly points: readonly CurvePoint[];
  readonly color: ColorToken;
  /** `area` is a line with a tint below it, and `dots` has no line. */
  readonly style: "area" | "line" | "dashed" | "dots";
}

interface ChartMarker extends CurvePoint {
  readonly label: string;
  readonly color: ColorToken;
}

/** Values are in display units. */
export interface LineChart {
  readonly width: number;
  readonly height: number;
  readonly xUnit: string;
  readonly yUnit: string;
  /** In painting order. */
  readonly series: readonly ChartSeries[];
  readonly markers?: readonly ChartMarker[];
  /** Makes y grow downward, for depth. */
  readonly isYInverted?: boolean;
}

interface Plot {
  readonly xAxis: ChartAxis;
  readonly yAxis: ChartAxis;
  readonly left: number;
  readonly right: number;
  readonly bottom: number;
}

const AXIS_FONT_SIZE = 12;
const MARKER_FONT_SIZE = 13;
/** An upper estimate for the body font, as a fraction of the font size. */
const CHARACTER_WIDTH_RATIO = 0.54;
const MARGINS = { top: 36, right: 6, bottom: 24, belowData: 14 } as const;
const AXIS_TEXT = { kind: "text", fontSize: AXIS_FONT_SIZE, fill: "muted-foreground" } as const;

function estimateTextWidth(text: string, fontSize: number): number {
  return text.length * fontSize * CHARACTER_WIDTH_RATIO;
}

function createPlot({ width, height, yUnit, series, isYInverted }: LineChart): Plot {
  const points = series.flatMap((entry) => entry.points);
  const bottom = height - MARGINS.bottom;
  const dataBottom = bottom - MARGINS.belowData;
  const yAxis = createChartAxis({
    values: points.map(({ y }) => y),
    startPosition: isYInverted ? MARGINS.top : dataBottom,
    endPosition: isYInverted ? dataBottom : MARGINS.top,
    minimumTickSpacing: 22,
  });
  const left =
    8 + Math.max(...[yUnit, ...yAxis.ticks].map((label) => estimateTextWidth(String(label), AXIS_FONT_SIZE)));
  const right = width - MARGINS.right;
  const xAxis = createChartAxis({
    values: points.map(({ x }) => x),
    startPosition: left,
    endPosition: right,
    minimumTickSpacing: 44,
  });
  return { xAxis, yAxis, left, right, bottom };
}

function drawAxes({ xUnit, yUnit, height }: LineChart, { xAxis, yAxis, left, right }: Plot): DrawingShape[] {
  const baseline = height - 5;
  const unitLeft = right - estimateTextWidth(xUnit, AXIS_FONT_SIZE);
  const visibleXTicks = xAxis.ticks.filter(
    (tick) => xAxis.getPosition(tick) + estimateTextWidth(String(tick), AXIS_FONT_SIZE) / 2 < unitLeft,
  );
  return [
    ...yAxis.ticks.flatMap((tick): DrawingShape[] => [
      { kind: "path", d: `M${left} ${yAxis.getPosition(tick)}H${right}`, stroke: "border" },
      { ...AXIS_TEXT, text: String(tick), x: left - 8, y: yAxis.getPosition(tick) + 4, textAnchor: "end" },
    ]),
    ...visibleXTicks.map((tick): DrawingShape => ({
      ...AXIS_TEXT,
      text: String(tick),
      x: xAxis.getPosition(tick),
      y: baseline,
      textAnchor: "middle",
    })),
    { ...AXIS_TEXT, text: yUnit, x: left - 8, y: AXIS_FONT_SIZE, textAnchor: "end" },
    { ...AXIS_TEXT, text: xUnit, x: right, y: baseline, textAnchor: "end" },
  ];
}

function drawSeries({ points, color, style }: ChartSeries, { xAxis, yAxis, bottom }: Plot): DrawingShape[] {
  const positions = points.map(({ x, y }) => ({ x: xAxis.getPosition(x), y: yAxis.getPosition(y) }));
  const d = positions.map(({ x, y }, index) => `${index === 0 ? "M" : "L"}${x.toFixed(1)} ${y.toFixed(1)}`).join("");
  const line: DrawingShape = { kind: "path", d, stroke: color, strokeWidth: 3 };

  switch (style) {
    case "line":
      return [line];
    case "dashed":
      return [{ ...line, strokeWidth: 1.5, strokeDasharray: "4 4" }];
    case "area":
      return [{ kind: "path", d: `${d}V${bottom}H${positions[0]?.x}Z`, fill: color, fillOpacity: 0.1 }, line];
    case "dots":
      return positions.map(({ x, y }) => ({ kind: "circle", cx: x, cy: y, r: 4, fill: color, stroke: "card" }));
  }
}

/** The label is above the marker: to its right where it fits, and otherwise against the right edge. */
function drawMarker({ x, y, label, color }: ChartMarker, { xAxis, yAxis, right }: Plot): DrawingShape[] {
  const cx = xAxis.getPosition(x);
  const cy = yAxis.getPosition(y);
  const fitsRight = cx + 6 + estimateTextWidth(label, MARKER_FONT_SIZE) <= right;
  return [
    { kind: "circle", cx, cy, r: 4.5, fill: "card", stroke: color, strokeWidth: 2.5 },
    {
      kind: "text",
      text: label,
      x: fitsRight ? cx + 6 : right,
      y: cy - 11,
      textAnchor: fitsRight ? "start" : "end",
      fontSize: MARKER_FONT_SIZE,
      isBold: true,
      fill: "foreground",
    },
  ];
}

export function drawLineChart(chart: LineChart): DrawingModel {
  const { width, height, series, markers = [] } = chart;
  const plot = createPlot(chart);
  return {
    width,
    height,
    shapes: [
      ...drawAxes(chart, plot),
      ...series.flatMap((entry) => drawSeries(entry, plot)),
      ...markers.flatMap((marker) => drawMarker(marker, plot)),
    ],
  };
}
