import { createStraightLineCurve, type Curve, type CurvePoint, type QuantityFormatter } from "@standpipe/engine";
import type { ChartSeries, LineChart } from "../chart/line-chart";
import type { SheetData } from "./sheet-data";

interface ScheduleChart extends Omit<LineChart, "width" | "height"> {
  readonly summary: string;
}

/** The chart continues past the bit, to this multiple of the strokes to bit, to show that FCP is held. */
const END_FRACTION = 1.65;

/** Returns undefined without a slow rate pressure. */
export function createScheduleChart(
  { results }: SheetData,
  { convertToDisplay, formatQuantity, formatText, getUnitSymbol }: QuantityFormatter,
): ScheduleChart | undefined {
  const { icp, fcp, leadingPressureCurve, scheduleCorrection, strokesToBit } = results;
  if (icp === undefined || fcp === undefined || !leadingPressureCurve) return undefined;

  const convertPoint = ({ x, y }: CurvePoint): CurvePoint => ({
    x: x * (strokesToBit ?? 100),
    y: convertToDisplay(y, "pressure"),
  });
  const leadingCurve: Curve = [...leadingPressureCurve, { x: END_FRACTION, y: fcp }];
  const leadingSeries: ChartSeries = { points: leadingCurve.map(convertPoint), color: "primary", style: "area" };
  const straightSeries: ChartSeries = {
    points: createStraightLineCurve(icp, fcp).map(convertPoint),
    color: "muted-foreground",
    style: "dashed",
  };

  return {
    xUnit: strokesToBit === undefined ? "% to bit" : "strokes",
    yUnit: getUnitSymbol("pressure"),
    series: scheduleCorrection ? [straightSeries, leadingSeries] : [leadingSeries],
    markers: [
      { ...convertPoint({ x: 0, y: icp }), color: "primary", label: `ICP ${formatQuantity(icp, "pressure").value}` },
      {
        ...convertPoint({ x: 1, y: fcp }),
        color: "primary",
        label: `FCP ${formatQuantity(fcp, "pressure").value}`,
        labelSuffix: " at bit",
      },
    ],
    summary: `Pressure chart. Drill pipe pressure goes from ICP ${formatText(icp, "pressure")} to FCP ${formatText(fcp, "pressure")} at the bit, and is then held.`,
  };
}
