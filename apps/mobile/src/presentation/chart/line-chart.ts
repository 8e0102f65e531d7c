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
  /** Follows the label where there is room. */
  readonly labelSuffix?: string;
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
  /** Multiplies the size of all text. */
  readonly fontScale?: number;
}

interface Plot {
  readonly xAxis: ChartAxis;
  readonly yAxis: ChartAxis;
  readonly left: number;
  readonly right: number;
  readonly bottom: number;
  readonly fontScale: number;
}

interface MarkerLabel {
  readonly text: string;
  readonly fontSize: number;
  readonly left: number;
  readonly right: number;
  readonly baseline: number;
}

const AXIS_FONT_SIZE = 12;
const MARKER_FONT_SIZE = 13;
/** An upper estimate for the body font, as a fraction of the font size. */
const CHARACTER_WIDTH_RATIO = 0.54;
const MARGINS = { top: 32, right: 6, bottom: 22, belowData: 8 } as const;
const MARKER_LABEL_OFFSET = { x: 6, y: 11 } as const;
const GRIDLINE_CLEARANCE = 3;

function estimateTextWidth(text: string, fontSize: number): number {
  return text.length * fontSize * CHARACTER_WIDTH_RATIO;
}

function createPlot({ width, height, yUnit, series, isYInverted, fontScale = 1 }: LineChart): Plot {
  const points = series.flatMap((entry) => entry.points);
  const top = MARGINS.top * fontScale;
  const bottom = height - MARGINS.bottom * fontScale;
  const dataBottom = bottom - MARGINS.belowData;
  const yAxis = createChartAxis({
    values: points.map(({ y }) => y),
    startPosition: isYInverted ? top : dataBottom,
    endPosition: isYInverted ? dataBottom : top,
    minimumTickSpacing: 22 * fontScale,
    isRoundedOutward: true,
  });
  const yLabels = [yUnit, ...yAxis.ticks.map(String)];
  const left = 8 + Math.max(...yLabels.map((label) => estimateTextWidth(label, AXIS_FONT_SIZE * fontScale)));
  const right = width - MARGINS.right;
  const xAxis = createChartAxis({
    values: points.map(({ x }) => x),
    startPosition: left,
    endPosition: right,
    minimumTickSpacing: 44 * fontScale,
  });
  return { xAxis, yAxis, left, right, bottom, fontScale };
}

/** The label is above the marker: to its right where it fits, and otherwise against the right edge. */
function layOutMarkerLabel({ x, y, label, labelSuffix = "" }: ChartMarker, plot: Plot): MarkerLabel {
  const fontSize = MARKER_FONT_SIZE * plot.fontScale;
  const preferredLeft = plot.xAxis.getPosition(x) + MARKER_LABEL_OFFSET.x;
  const fullText = label + labelSuffix;
  const text = preferredLeft + estimateTextWidth(fullText, fontSize) <= plot.right ? fullText : label;
  const width = estimateTextWidth(text, fontSize);
  const left = Math.min(preferredLeft, plot.right - width);
  return { text, fontSize, left, right: left + width, baseline: plot.yAxis.getPosition(y) - MARKER_LABEL_OFFSET.y };
}

/** The line has a gap for each label in its way. */
function drawGridline(y: number, labels: readonly MarkerLabel[], plot: Plot): DrawingShape {
  const gaps = labels
    .filter(({ baseline, fontSize }) => y > baseline - fontSize && y < baseline + GRIDLINE_CLEARANCE)
    .sort((first, second) => first.left - second.left)
    .map(({ left, right }) => `H${left - GRIDLINE_CLEARANCE}M${Math.min(right + GRIDLINE_CLEARANCE, plot.right)} ${y}`);
  return { kind: "path", d: `M${plot.left} ${y}${gaps.join("")}H${plot.right}`, stroke: "border" };
}

function drawAxisLabels({ xUnit, yUnit, height }: LineChart, plot: Plot): DrawingShape[] {
  const { xAxis, yAxis, left, right, fontScale } = plot;
  const fontSize = AXIS_FONT_SIZE * fontScale;
  const style = { kind: "text", fontSize, fill: "muted-foreground", textAnchor: "end" } as const;
  const baseline = height - 5;
  const unitLeft = right - estimateTextWidth(xUnit, fontSize);
  const visibleXTicks = xAxis.ticks.filter(
    (tick) => xAxis.getPosition(tick) + estimateTextWidth(String(tick), fontSize) / 2 < unitLeft,
  );
  return [
    ...yAxis.ticks.map((tick) => ({ ...style, text: String(tick), x: left - 8, y: yAxis.getPosition(tick) + 4 })),
    ...visibleXTicks.map((tick): DrawingShape => ({
      ...style,
      text: String(tick),
      x: xAxis.getPosition(tick),
      y: baseline,
      textAnchor: "middle",
    })),
    { ...style, text: yUnit, x: left - 8, y: fontSize },
    { ...style, text: xUnit, x: right, y: baseline },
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

function drawMarker({ x, y, color }: ChartMarker, { xAxis, yAxis }: Plot): DrawingShape {
  const center = { cx: xAxis.getPosition(x), cy: yAxis.getPosition(y) };
  return { kind: "circle", ...center, r: 4.5, fill: "card", stroke: color, strokeWidth: 2.5 };
}

function drawMarkerLabel({ text, fontSize, left, baseline }: MarkerLabel): DrawingShape {
  return { kind: "text", text, x: left, y: baseline, fontSize, isBold: true, fill: "foreground" };
}

export function drawLineChart(chart: LineChart): DrawingModel {
  const { width, height, series, markers = [] } = chart;
  const plot = createPlot(chart);
  const labels = markers.map((marker) => layOutMarkerLabel(marker, plot));
  return {
    width,
    height,
    shapes: [
      ...plot.yAxis.ticks.map((tick) => drawGridline(plot.yAxis.getPosition(tick), labels, plot)),
      ...drawAxisLabels(chart, plot),
      ...series.flatMap((entry) => drawSeries(entry, plot)),
      ...markers.map((marker) => drawMarker(marker, plot)),
      ...labels.map(drawMarkerLabel),
    ],
  };
}
