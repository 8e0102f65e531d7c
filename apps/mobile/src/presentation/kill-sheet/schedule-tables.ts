import {
  createStraightLineCurve,
  interpolateCurve,
  listIntervalFractions,
  SCHEDULE_FRACTIONS,
  type Curve,
  type QuantityFormatter,
  type ScheduleCheckpoint,
  type ScheduleCorrection,
} from "@standpipe/engine";
import type { TableColumn, TableRow } from "@standpipe/ui";
import type { SheetData } from "./sheet-data";

export interface TableModel {
  readonly columns: readonly TableColumn[];
  readonly rows: readonly TableRow[];
  readonly footer?: string;
}

/** A column, and its text at a fraction of the strokes to bit. */
interface ScheduleColumn extends TableColumn {
  readonly formatCell: (fraction: number) => string;
}

export const CHECKPOINT_TABLE_TITLE = "Kill mud going down the string";

const CHECKPOINT_LABELS: Readonly<Record<ScheduleCheckpoint["kind"], string>> = {
  crossover: "Crossover",
  surveyStation: "Survey",
  shoe: "Shoe depth",
};

function createProgressColumn({ results }: SheetData, { formatQuantity }: QuantityFormatter): ScheduleColumn {
  const strokesToBit = results.segments.surfaceToBit?.strokes;
  if (strokesToBit === undefined)
    return { title: "Strokes to bit", formatCell: (fraction) => `${Math.round(fraction * 100)}%` };
  return { title: "Strokes", formatCell: (fraction) => formatQuantity(fraction * strokesToBit, "strokes").value };
}

function listTimeColumns(
  { results }: SheetData,
  { formatQuantity, getUnitSymbol }: QuantityFormatter,
): ScheduleColumn[] {
  const minutesToBit = results.segments.surfaceToBit?.minutes;
  if (minutesToBit === undefined) return [];
  return [
    {
      title: "Time",
      unit: getUnitSymbol("minutes"),
      emphasis: "muted",
      formatCell: (fraction) => formatQuantity(fraction * minutesToBit, "minutes").value,
    },
  ];
}

function listPressureColumns(
  { results }: SheetData,
  { formatQuantity, getUnitSymbol }: QuantityFormatter,
): ScheduleColumn[] {
  const { icp, fcp, leadingPressureCurve, scheduleCorrection } = results;
  const unit = getUnitSymbol("pressure");
  if (icp === undefined || fcp === undefined || !leadingPressureCurve)
    return [{ title: "Pressure", unit, formatCell: () => "" }];

  const createColumn = (title: string, curve: Curve, emphasis: TableColumn["emphasis"]): ScheduleColumn => ({
    title,
    unit,
    emphasis,
    formatCell: (fraction) => formatQuantity(interpolateCurve(curve, fraction), "pressure").value,
  });
  return scheduleCorrection
    ? [
        createColumn("Straight line", createStraightLineCurve(icp, fcp), "muted"),
        createColumn("Corrected", leadingPressureCurve, "leading"),
      ]
    : [createColumn("Pressure", leadingPressureCurve, "leading")];
}

/** Returns the Wait and Weight schedule in 10 equal steps, or with a row every `strokeInterval` strokes. */
export function createScheduleTable(
  data: SheetData,
  formatter: QuantityFormatter,
  strokeInterval?: number,
): TableModel {
  const strokesToBit = data.results.segments.surfaceToBit?.strokes;
  const strokesTotal = data.results.segments.total?.strokes;
  const fractions =
    strokeInterval && strokesToBit ? listIntervalFractions(strokesToBit, strokeInterval) : SCHEDULE_FRACTIONS;
  const columns = [
    createProgressColumn(data, formatter),
    ...listTimeColumns(data, formatter),
    ...listPressureColumns(data, formatter),
  ];
  return {
    columns,
    rows: fractions.map((fraction) => ({ cells: columns.map(({ formatCell }) => formatCell(fraction)) })),
    footer:
      strokesTotal === undefined
        ? "Hold FCP until kill mud returns"
        : `Hold FCP to ${formatter.formatQuantity(strokesTotal, "strokes").value} strokes`,
  };
}

/** Returns the pressures with kill mud at each crossover and survey point. */
export function createCheckpointTable(
  data: SheetData,
  { checkpoints }: ScheduleCorrection,
  formatter: QuantityFormatter,
): TableModel {
  const columns = [createProgressColumn(data, formatter), ...listPressureColumns(data, formatter)];
  return {
    columns: [{ title: "In string at" }, ...columns],
    rows: checkpoints.map(({ kind, md, fraction }) => ({
      cells: [CHECKPOINT_LABELS[kind], ...columns.map(({ formatCell }) => formatCell(fraction))],
      description: `${formatter.formatText(md, "length")} MD`,
    })),
  };
}
