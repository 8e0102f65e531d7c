import type { ColorToken, DrawingShape } from "@standpipe/ui";
import { drawLineChart, type LineChart } from "../../presentation/chart/line-chart";
import { createHtml, type Html } from "./html";
import { createTitledBlock, type ReportBlock } from "./report-blocks";

/** Every other colour prints black. */
const PRINT_COLORS: Partial<Record<ColorToken, string>> = { card: "#fff", border: "#bbb", "muted-foreground": "#333" };

/** A CSS pixel in points. */
const POINTS_PER_PIXEL = 0.75;

function getPrintColor(token: ColorToken | undefined): string {
  return token ? (PRINT_COLORS[token] ?? "#000") : "none";
}

function renderShape(shape: DrawingShape): Html {
  const { fill, fillOpacity = 1, stroke, strokeWidth = 1, strokeDasharray = "none" } = shape;
  const paint = createHtml`fill="${getPrintColor(fill)}" fill-opacity="${fillOpacity}" stroke="${getPrintColor(stroke)}"
    stroke-width="${strokeWidth}" stroke-dasharray="${strokeDasharray}"`;

  switch (shape.kind) {
    case "rect":
      return createHtml`<rect x="${shape.x}" y="${shape.y}" width="${shape.width}" height="${shape.height}" ${paint}/>`;
    case "circle":
      return createHtml`<circle cx="${shape.cx}" cy="${shape.cy}" r="${shape.r}" ${paint}/>`;
    case "path":
      return createHtml`<path d="${shape.d}" ${paint}/>`;
    case "text":
      return createHtml`<text x="${shape.x}" y="${shape.y}" font-size="${shape.fontSize}" ${paint}
        font-weight="${shape.isBold ? "bold" : "normal"}" text-anchor="${shape.textAnchor ?? "start"}">${shape.text}</text>`;
  }
}

/** The chart's width and height are in CSS pixels. */
export function createChartBlock(title: string, chart: LineChart): ReportBlock {
  const { width, height, shapes } = drawLineChart(chart);
  return createTitledBlock(title, {
    html: createHtml`<svg width="${width}" height="${height}">${shapes.map(renderShape)}</svg>`,
    height: height * POINTS_PER_PIXEL,
  });
}
