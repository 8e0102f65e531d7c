import {
  calculatePreKickCorrection,
  calculatePreKickSheet,
  createQuantityFormatter,
  type DisplaySettings,
  type PreKickCorrection,
  type QuantityFormatter,
} from "@standpipe/engine";
import { createScheduleTable, type TableModel } from "../../presentation/kill-sheet/schedule-tables";
import { createSheetFigures } from "../../presentation/kill-sheet/sheet-figures";
import { describeUnconfirmedMudWeight } from "../../presentation/kill-sheet/warning-messages";
import { formatDateTime } from "../../presentation/time-formats";
import { formatWellSubtitle } from "../../presentation/well-subtitle";
import { findExpiryCause, listSlowRates, selectPreKickData } from "../../state/pre-kick-data";
import { findPump } from "../../state/pumps";
import type { PumpedKillMud } from "../../state/use-pumped-kill-mud";
import type { Well } from "../../state/well-assembly";
import type { Pump } from "../../storage/schemas/pump";
import { createHandFormulaBlock } from "./hand-formulas";
import {
  createColumnsBlock,
  createTableBlocks,
  createWarningBlock,
  joinBlocks,
  type ReportBlock,
} from "./report-blocks";
import type { Report } from "./report-document";
import { createCalculationBlocks, createScheduleBlocks, createSummaryBlocks, type PrintedSheet } from "./sheet-parts";

function createSlowRateBlocks(
  well: Well,
  pumps: readonly Pump[],
  timestamp: number,
  display: DisplaySettings,
): ReportBlock[] {
  const { formatQuantity, getUnitSymbol } = createQuantityFormatter(well.unitSystem, display);
  const formatPressure = (pressure: number | undefined): string =>
    pressure === undefined ? "" : formatQuantity(pressure, "pressure", "entered").value;
  const unit = getUnitSymbol("pressure");
  const frictionColumns = well.bopType === "subsea" ? [{ title: "Choke line friction", unit }] : [];

  return createTableBlocks("Slow rates", {
    columns: [
      { title: "Pump" },
      { title: "Taken" },
      { title: "Rate", unit: getUnitSymbol("pumpRate") },
      { title: "Pressure", unit, emphasis: "strong" },
      ...frictionColumns,
    ],
    rows: listSlowRates(well, pumps).map((rate) => ({
      cells: [
        findPump(pumps, rate.pumpId)?.name ?? "No pump",
        `${formatDateTime(rate.recordedAt)}${findExpiryCause(rate, well, pumps, timestamp) ? " (old)" : ""}`,
        formatQuantity(rate.scrSpm, "pumpRate", "entered").value,
        formatPressure(rate.scrPressure),
        formatPressure(rate.chokeLineFriction),
      ],
    })),
  });
}

function createCorrectionWarning(
  { referenceSidpp, largestDifference }: PreKickCorrection,
  { formatText }: QuantityFormatter,
): ReportBlock {
  const errorText = `${formatText(Math.abs(largestDifference), "pressure")} too ${largestDifference > 0 ? "high" : "low"}`;
  return createWarningBlock({
    title: "Do not use a straight line from ICP to FCP in this well",
    detail: `With SIDPP ${formatText(referenceSidpp, "pressure")} it would be up to ${errorText}.`,
  });
}

/** Inserts the factors before the last column, which is the blank pressure. */
function insertFactorColumns(
  { columns, rows, footer }: TableModel,
  { rowFactors }: PreKickCorrection,
  { formatQuantity }: QuantityFormatter,
): TableModel {
  const factorCells = rowFactors.map(({ frictionFactor, sidppFactor }) =>
    [frictionFactor, sidppFactor].map((factor) => formatQuantity(factor, "ratio").value),
  );
  return {
    columns: [...columns.slice(0, -1), { title: "A" }, { title: "B" }, ...columns.slice(-1)],
    rows: rows.map(({ cells }, index) => ({ cells: [...cells.slice(0, -1), ...(factorCells[index] ?? [])] })),
    footer,
  };
}

/** The blank schedule, beside the formulas that complete it. */
function createWorksheetBlock(sheet: PrintedSheet): ReportBlock {
  const { data, display } = sheet;
  const formatter = createQuantityFormatter(data.well.unitSystem, display);
  const correction = calculatePreKickCorrection(data.well, data.input);
  const table = createScheduleTable(data, formatter);
  return joinBlocks([
    ...(correction ? [createCorrectionWarning(correction, formatter)] : []),
    createColumnsBlock(
      createScheduleBlocks(correction ? insertFactorColumns(table, correction, formatter) : table, display),
      [createHandFormulaBlock(sheet, correction !== undefined)],
    ),
  ]);
}

/** Everything that is known before a kick, with blanks for the kick data and the schedule. */
export function createPreKickReport(
  well: Well,
  pumps: readonly Pump[],
  timestamp: number,
  display: DisplaySettings,
  pumpedKillMud?: PumpedKillMud,
): Report {
  const formatter = createQuantityFormatter(well.unitSystem, display);
  const mudWarnings = pumpedKillMud ? [describeUnconfirmedMudWeight(well.mudWeight, pumpedKillMud.kmw, formatter)] : [];
  const { pump, slowRate, input } = selectPreKickData(well, pumps, timestamp);
  const slowRateExpiryCause = slowRate && findExpiryCause(slowRate, well, pumps, timestamp);
  const data = { well, input, results: calculatePreKickSheet(well, input), slowRateExpiryCause };
  const printedSheet = { data, figures: createSheetFigures(data), display, pumpName: pump?.name };
  return {
    kind: "Pre-kick sheet",
    wellName: well.name,
    wellDescription: formatWellSubtitle(well, display),
    timeLabel: "Printed",
    time: timestamp,
    parts: [
      [
        ...mudWarnings.map(createWarningBlock),
        ...createSummaryBlocks(printedSheet),
        createWorksheetBlock(printedSheet),
        ...createSlowRateBlocks(well, pumps, timestamp, display),
      ],
      createCalculationBlocks(printedSheet),
    ],
  };
}
