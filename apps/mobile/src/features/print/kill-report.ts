import {
  compareReadingWithSchedule,
  createKillPlan,
  createQuantityFormatter,
  forecastCasingPressure,
  hasKillEnded,
  type DisplaySettings,
  type KillPlan,
  type QuantityFormatter,
} from "@standpipe/engine";
import type { RouteKillSheet } from "../../components/kill-sheet-scope";
import { listLogCharts, type LogChartSource } from "../../presentation/kill-log/log-charts";
import {
  getStageLabel,
  listLogEntries,
  READING_VALUE_NAMES,
  READING_VALUES,
  type LogEntry,
} from "../../presentation/kill-log/log-entries";
import { KILL_METHOD_LABELS } from "../../presentation/labels";
import { formatDateTime } from "../../presentation/time-formats";
import type { KillLog, KillReading } from "../../storage/schemas/kill-log";
import { createChartBlock } from "./chart-block";
import { createHtml } from "./html";
import { createKillSheetReport } from "./kill-sheet-report";
import { createRowBlocks, createWarningBlock, estimateRowHeight, pairBlocks, type ReportBlock } from "./report-blocks";
import type { Report } from "./report-document";

const CHART_SIZE = { width: 345, height: 200 } as const;
/** Less than the note's true share of the page's width, which allows for text in capitals. */
const NOTE_WIDTH_FRACTION = 0.6;

const LEGEND_TEXT =
  "Dots are circulating readings. A solid line is the schedule, and a dashed line an estimate for a gas kick. " +
  "Strokes are estimated from the clock and the kill rate, except where they were set from the rig’s counter.";
const LEGEND_BLOCK: ReportBlock = { html: createHtml`<p>${LEGEND_TEXT}</p>`, height: estimateRowHeight(LEGEND_TEXT) };

const WELL_CHANGE_BLOCK = createWarningBlock({
  title: "The well or the pump has changed since this sheet was calculated",
  detail: "This report is the record of the kill, and keeps the figures that were used.",
});

function createChartBlocks(source: LogChartSource, formatter: QuantityFormatter): ReportBlock[] {
  const blocks = listLogCharts(source, formatter).map((chart) =>
    createChartBlock(chart.title, { ...chart, ...CHART_SIZE }),
  );
  return pairBlocks(blocks);
}

function formatScheduledPressure(plan: KillPlan, reading: KillReading, { formatQuantity }: QuantityFormatter): string {
  const comparison = compareReadingWithSchedule(plan, reading);
  if (!comparison) return "";
  const { value } = formatQuantity(comparison.scheduledPressure, "pressure");
  return comparison.gaugeName === "casingPressure" ? `casing ${value}` : value;
}

function createNoteRow(note: string): ReportBlock {
  return {
    html: createHtml`<tr><td></td><td class="text" colspan="7" style="overflow-wrap: anywhere">Note: ${note}</td></tr>`,
    height: estimateRowHeight(note, NOTE_WIDTH_FRACTION),
  };
}

function createEntryRows(plan: KillPlan, entry: LogEntry, formatter: QuantityFormatter): ReportBlock[] {
  const { timestamp, label, stageName, strokes, reading } = entry;
  const cells = [
    formatter.formatQuantity(strokes, "strokes").value,
    reading && formatScheduledPressure(plan, reading, formatter),
    ...READING_VALUE_NAMES.map((name) => {
      const value = reading?.[name];
      return value === undefined ? "" : formatter.formatQuantity(value, READING_VALUES[name].quantity, "entered").value;
    }),
  ];
  const entryRow = {
    html: createHtml`<tr style="white-space: nowrap"><td>${formatDateTime(timestamp)}</td><td class="text">${label}</td>
      <td class="text">${getStageLabel(plan, stageName)}</td>${cells.map((cell) => createHtml`<td>${cell}</td>`)}</tr>`,
    height: estimateRowHeight(""),
  };
  return reading?.note === undefined ? [entryRow] : [entryRow, createNoteRow(reading.note)];
}

function createLogBlocks({ plan, log }: LogChartSource, formatter: QuantityFormatter): ReportBlock[] {
  const valueColumns = [{ label: "Scheduled", quantity: "pressure" } as const, ...Object.values(READING_VALUES)];
  const header = createHtml`<tr><th>Time</th><td class="text strong">Entry</td><td class="text strong">Stage</td><th>Strokes</th>
    ${valueColumns.map(({ label, quantity }) => createHtml`<th>${label} <i>${formatter.getUnitSymbol(quantity)}</i></th>`)}</tr>`;
  return createRowBlocks(
    `Kill log, ${KILL_METHOD_LABELS[log.method]} method`,
    { html: header, height: estimateRowHeight("") },
    listLogEntries(log).flatMap((entry) => createEntryRows(plan, entry, formatter)),
  );
}

/** Returns the kill sheet followed by its log. A sheet with a log is a record, so it is never marked as a draft. */
export function createKillReport(routeSheet: RouteKillSheet, log: KillLog, display: DisplaySettings): Report {
  const { sheet, results, changes, replacementId } = routeSheet;
  const sheetReport = createKillSheetReport({ ...routeSheet, changes: [] }, log.method, display);
  const planResult = createKillPlan(sheet.snapshot, sheet, results, log.method);
  if (!planResult.ok) return sheetReport;

  const forecastResult = forecastCasingPressure(sheet.snapshot, sheet, log.method);
  const forecastSamples = forecastResult.ok ? forecastResult.value.forecastSamples : undefined;
  const source = { plan: planResult.value, log, forecastSamples };
  const formatter = createQuantityFormatter(sheet.snapshot.unitSystem, display);
  const isReplaced = replacementId !== undefined;
  const isInProgress = !isReplaced && !hasKillEnded(log.events);
  const [firstPart = [], ...laterParts] = sheetReport.parts;
  return {
    ...sheetReport,
    kind: "Kill report",
    statusLabel: [isInProgress && "kill in progress", sheetReport.statusLabel].filter(Boolean).join(", "),
    parts: [
      changes.length > 0 && !isReplaced ? [WELL_CHANGE_BLOCK, ...firstPart] : firstPart,
      ...laterParts,
      [...createChartBlocks(source, formatter), LEGEND_BLOCK, ...createLogBlocks(source, formatter)],
    ],
  };
}
