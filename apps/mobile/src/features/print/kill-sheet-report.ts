import { createQuantityFormatter, type DisplaySettings, type KillMethod } from "@standpipe/engine";
import type { RouteKillSheet } from "../../components/kill-sheet-scope";
import { listKillSteps } from "../../presentation/kill-sheet/kill-steps";
import { createScheduleChart } from "../../presentation/kill-sheet/schedule-chart";
import { createCheckpointTable } from "../../presentation/kill-sheet/schedule-tables";
import { createSheetFigures } from "../../presentation/kill-sheet/sheet-figures";
import { DRILLERS_SCHEDULE_MESSAGE, REPLACED_SHEET_MESSAGE } from "../../presentation/kill-sheet/sheet-notices";
import { describeScheduleCorrection } from "../../presentation/kill-sheet/warning-messages";
import { KILL_METHOD_LABELS } from "../../presentation/labels";
import { formatWellSubtitle } from "../../presentation/well-subtitle";
import { createChartBlock } from "./chart-block";
import { createHtml } from "./html";
import {
  createColumnsBlock,
  createTableBlocks,
  createTitledBlock,
  createWarningBlock,
  estimateRowHeight,
  joinBlocks,
  REPORT_METRICS,
  sumHeights,
  type ReportBlock,
} from "./report-blocks";
import type { Report } from "./report-document";
import { createCalculationBlocks, createScheduleBlocks, createSummaryBlocks, type PrintedSheet } from "./sheet-parts";

const CHART_SIZE = { width: 345, height: 280 } as const;
const REFERENCE_CHART_SIZE = { ...CHART_SIZE, height: 205 } as const;

const DRAFT_BLOCK = createWarningBlock({
  title: "DRAFT: out of date",
  detail: "The well or the pump has changed since this sheet was calculated. Recalculate it before use.",
});

function createStepsBlock({ data, figures, display }: PrintedSheet, method: KillMethod): ReportBlock {
  const steps = listKillSteps(method, data, figures, display).map(({ detail }, index) => `${index + 1}. ${detail}`);
  return createTitledBlock(`Steps, ${KILL_METHOD_LABELS[method]} method`, {
    html: createHtml`${steps.map((step) => createHtml`<p>${step}</p>`)}`,
    height: sumHeights(steps.map((step) => ({ height: estimateRowHeight(step) - REPORT_METRICS.rowPadding }))),
  });
}

/** A page break never separates the schedule from its warnings. */
function createPumpingBlocks(sheet: PrintedSheet, isForReferenceOnly: boolean): ReportBlock[] {
  const { data, display } = sheet;
  const formatter = createQuantityFormatter(data.well.unitSystem, display);
  const correction = data.results.scheduleCorrection;
  const chart = createScheduleChart(data, formatter);
  const chartTitle = correction ? "Corrected (solid) and straight line (dashed)" : "Pressure chart";
  const chartSize = isForReferenceOnly ? REFERENCE_CHART_SIZE : CHART_SIZE;
  const scheduleBlock = joinBlocks([
    ...(isForReferenceOnly ? [createWarningBlock(DRILLERS_SCHEDULE_MESSAGE)] : []),
    ...(correction ? [createWarningBlock(describeScheduleCorrection(correction, formatter))] : []),
    createColumnsBlock(
      createScheduleBlocks(sheet, isForReferenceOnly),
      chart ? [createChartBlock(chartTitle, { ...chart, ...chartSize })] : [],
    ),
  ]);
  if (!correction) return [scheduleBlock];

  return [
    scheduleBlock,
    ...createTableBlocks("Crossovers and survey points", createCheckpointTable(data, correction, formatter)),
  ];
}

/** The Driller's method leads with its steps, because its schedule is for reference only. */
function createMethodBlocks(sheet: PrintedSheet, method: KillMethod): ReportBlock[] {
  const isDrillers = method === "drillers";
  const pumpingBlocks = createPumpingBlocks(sheet, isDrillers);
  const stepsBlock = createStepsBlock(sheet, method);
  return isDrillers ? [stepsBlock, ...pumpingBlocks] : [...pumpingBlocks, stepsBlock];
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
