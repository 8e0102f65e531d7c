import {
  calculatePreKickSheet,
  createQuantityFormatter,
  SCHEDULE_FRACTIONS,
  type DisplaySettings,
} from "@standpipe/engine";
import { createFigureFactory, createFormula } from "../../presentation/figures/figure";
import { createSheetFigures } from "../../presentation/kill-sheet/sheet-figures";
import { formatDateTime } from "../../presentation/time-formats";
import { formatWellSubtitle } from "../../presentation/well-subtitle";
import { findExpiryCause, listSlowRates, selectPreKickData } from "../../state/pre-kick-data";
import { findPump } from "../../state/pumps";
import type { Well } from "../../state/well-assembly";
import type { Pump } from "../../storage/schemas/pump";
import { createBlankFormulaBlock } from "./figure-blocks";
import { createColumnsBlock, createTableBlocks, type ReportBlock } from "./report-blocks";
import type { Report } from "./report-document";
import { createCalculationBlocks, createScheduleBlocks, createSummaryBlocks } from "./sheet-parts";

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

/** Everything that is known before a kick, with blanks for the kick data and the schedule. */
export function createPreKickReport(
  well: Well,
  pumps: readonly Pump[],
  timestamp: number,
  display: DisplaySettings,
): Report {
  const { pump, input } = selectPreKickData(well, pumps, timestamp);
  const data = { well, input, results: calculatePreKickSheet(well, input) };
  const printedSheet = { data, figures: createSheetFigures(data), display, pumpName: pump?.name };
  const { kmw, icp, fcp, maaspAfter } = printedSheet.figures.pressures;
  const scheduleStep = createFigureFactory(well.unitSystem).createResult({
    label: "Drop per schedule row, on a straight line",
    quantity: "pressure",
    value: undefined,
    formula: createFormula`(${icp} − ${fcp}) ÷ ${SCHEDULE_FRACTIONS.length - 1}`,
  });
  return {
    kind: "Pre-kick sheet",
    wellName: well.name,
    wellDescription: formatWellSubtitle(well, display),
    timeLabel: "Printed",
    time: timestamp,
    parts: [
      [
        ...createSummaryBlocks(printedSheet),
        createColumnsBlock(createScheduleBlocks(printedSheet), [
          createBlankFormulaBlock([kmw, icp, fcp, scheduleStep, maaspAfter], well.unitSystem),
        ]),
        ...createSlowRateBlocks(well, pumps, timestamp, display),
      ],
      createCalculationBlocks(printedSheet),
    ],
  };
}
