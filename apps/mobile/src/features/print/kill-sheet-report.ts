import { createQuantityFormatter, type DisplaySettings, type KillMethod } from "@standpipe/engine";
import type { RouteKillSheet } from "../../components/kill-sheet-scope";
import { listKillSteps } from "../../presentation/kill-sheet/kill-steps";
import { createScheduleChart } from "../../presentation/kill-sheet/schedule-chart";
import {
  CHECKPOINT_TABLE_TITLE,
  createCheckpointTable,
  createScheduleTable,
} from "../../presentation/kill-sheet/schedule-tables";
import { createSheetFigures } from "../../presentation/kill-sheet/sheet-figures";
import { DRILLERS_SCHEDULE_MESSAGE, REPLACED_SHEET_MESSAGE } from "../../presentation/kill-sheet/sheet-notices";
import { describeScheduleCorrection } from "../../presentation/kill-sheet/warning-messages";
import { KILL_METHOD_LABELS } from "../../presentation/labels";
import { formatWellSubtitle } from "../../presentation/well-subtitle";
import { createChartBlock } from "./chart-block";
import {
  createColumnsBlock,
  createSidebarBlock,
  createTableBlocks,
  createWarningBlock,
  joinBlocks,
  REPORT_METRICS,
  type ReportBlock,
} from "./report-blocks";
import type { Report } from "./report-document";
import { createCalculationBlocks, createScheduleBlocks, createSummaryBlocks, type PrintedSheet } from "./sheet-parts";
import { createStepsBlock } from "./steps-block";

const CHART_SIZE = { width: 345, height: 280 } as const;
const REFERENCE_CHART_SIZE = { width: 248, height: 205 } as const;
const READING_ROW_COUNT = 10;

const DRAFT_BLOCK = createWarningBlock({
  title: "DRAFT: out of date",
  detail: "The well or the pump has changed since this sheet was calculated. Recalculate it before use.",
});

/** A page break never separates the schedule from its warnings. */
function createPumpingBlock({ data, display }: PrintedSheet, isForReferenceOnly: boolean): ReportBlock {
  const formatter = createQuantityFormatter(data.well.unitSystem, display);
  const correction = data.results.scheduleCorrection;
  const table = createScheduleTable(data, formatter);
  const chart = createScheduleChart(data, formatter);
  const chartTitle = correction ? "Pressure chart, straight line dashed" : "Pressure chart";
  const chartSize = isForReferenceOnly ? REFERENCE_CHART_SIZE : CHART_SIZE;
  const block = joinBlocks([
    ...(isForReferenceOnly ? [createWarningBlock(DRILLERS_SCHEDULE_MESSAGE)] : []),
    ...(correction ? [createWarningBlock(describeScheduleCorrection(correction, formatter))] : []),
    createColumnsBlock(
      isForReferenceOnly
        ? createTableBlocks("Drill pipe pressure, Wait and Weight", table)
        : createScheduleBlocks(table, display),
      chart ? [createChartBlock(chartTitle, { ...chart, ...chartSize })] : [],
    ),
  ]);
  // Beside the readings, the correction's warning and its table header can each take a second line.
  return isForReferenceOnly && correction ? { ...block, height: block.height + 2 * REPORT_METRICS.lineHeight } : block;
}

function createCheckpointBlocks({ data, display }: PrintedSheet): ReportBlock[] {
  const correction = data.results.scheduleCorrection;
  if (!correction) return [];
  const formatter = createQuantityFormatter(data.well.unitSystem, display);
  return createTableBlocks(CHECKPOINT_TABLE_TITLE, createCheckpointTable(data, correction, formatter));
}

function createReadingsBlocks({ units }: DisplaySettings): ReportBlock[] {
  const unit = units.pressure.symbol;
  const columns = [{ title: "Strokes" }, { title: "Drill pipe", unit }, { title: "Casing", unit }];
  const rows = Array.from({ length: READING_ROW_COUNT }, () => ({ cells: [] }));
  return createTableBlocks("Readings", { columns, rows }, true);
}

/** The Driller's method leads with its steps, because its schedule is for reference only. */
function createMethodBlocks(sheet: PrintedSheet, method: KillMethod): ReportBlock[] {
  const { data, figures, display } = sheet;
  const steps = listKillSteps(method, data, figures, display);
  const stepsBlock = createStepsBlock(`Steps, ${KILL_METHOD_LABELS[method]} method`, steps);
  const isDrillers = method === "drillers";
  const pumpingBlock = createPumpingBlock(sheet, isDrillers);
  const checkpointBlocks = createCheckpointBlocks(sheet);
  return isDrillers
    ? [stepsBlock, createSidebarBlock(createReadingsBlocks(display), pumpingBlock), ...checkpointBlocks]
    : [pumpingBlock, ...checkpointBlocks, stepsBlock];
}

export function createKillSheetReport(
  { well, sheet, data, changes, saveStatus, replacementId }: RouteKillSheet,
  method: KillMethod,
  display: DisplaySettings,
): Report {
  const printedSheet = { data, figures: createSheetFigures(data), display, pumpName: sheet.pumpName };
  const isDraft = changes.length > 0;
  const isReplaced = replacementId !== undefined;
  return {
    kind: "Kill sheet",
    wellName: well.name,
    wellDescription: formatWellSubtitle(sheet.snapshot, display),
    timeLabel: "Kick at",
    time: sheet.kickTime,
    statusLabel: [isDraft && "DRAFT", isReplaced && "REPLACED", saveStatus === "failed" && "Not saved"]
      .filter(Boolean)
      .join(", "),
    parts: [
      [
        ...(isDraft ? [DRAFT_BLOCK] : []),
        ...(isReplaced ? [createWarningBlock(REPLACED_SHEET_MESSAGE)] : []),
        ...createSummaryBlocks(printedSheet),
        ...createMethodBlocks(printedSheet, method),
      ],
      createCalculationBlocks(printedSheet),
    ],
  };
}
