import { createQuantityFormatter, type DisplaySettings } from "@standpipe/engine";
import type { Figure } from "../../presentation/figures/figure";
import { CHOKE_LINE_NOTE, getBariteNote, getMaaspNote } from "../../presentation/kill-sheet/figure-notes";
import { INFLUX_TYPE_LABELS } from "../../presentation/kill-sheet/influx-figures";
import type { TableModel } from "../../presentation/kill-sheet/schedule-tables";
import type { SheetData } from "../../presentation/kill-sheet/sheet-data";
import type { SheetFigures } from "../../presentation/kill-sheet/sheet-figures";
import { listSheetWarnings } from "../../presentation/kill-sheet/sheet-notices";
import { uncapitalizeLabel } from "../../presentation/text-formats";
import { createFigureListBlocks, createFormulaBlocks, createKeyFiguresBlock, type KeyFigure } from "./figure-blocks";
import { createGeometryBlocks } from "./geometry-blocks";
import { createHtml } from "./html";
import {
  createColumnsBlock,
  createSidebarBlock,
  createTableBlocks,
  createWarningBlock,
  type ReportBlock,
} from "./report-blocks";
import { createVolumeBlocks } from "./volume-blocks";

/** What the kill sheet and the pre-kick sheet print from. */
export interface PrintedSheet {
  readonly data: SheetData;
  readonly figures: SheetFigures;
  readonly display: DisplaySettings;
  readonly pumpName: string | undefined;
}

const SCHEDULE_TITLE = "Drill pipe pressure schedule, Wait and Weight";
const SIGNATURE_LINE = "_".repeat(34);
const SIGNATURE_BLOCK: ReportBlock = {
  html: createHtml`<p class="signature"><span>Checked by ${SIGNATURE_LINE}</span><span>Date and time ${SIGNATURE_LINE}</span></p>`,
  height: 28,
};

function appendNote(figure: Figure, note: string | undefined): Figure {
  return note === undefined || figure.value === undefined
    ? figure
    : { ...figure, label: `${figure.label}, ${uncapitalizeLabel(note)}` };
}

function listKeyFigures({ pressures: { kmw, icp, fcp, maasp }, segments, subsea }: SheetFigures): KeyFigure[] {
  const { surfaceToBit, total } = segments;
  if (!subsea) return [kmw, icp, fcp, maasp, surfaceToBit.strokes, total.strokes];
  return [
    kmw,
    icp,
    fcp,
    { ...maasp, note: "Shut in" },
    { ...subsea.adjustedMaasp, note: "Circulating" },
    surfaceToBit.strokes,
    { ...total.strokes, note: CHOKE_LINE_NOTE },
  ];
}

function listWellFigures({ figures: { inputs, subsea } }: PrintedSheet): Figure[] {
  const { sidpp, sicp, pitGain, mudWeight, mdBit, tvdBit, shoeMd, shoeTvd, lotEmw, activePitVolume } = inputs;
  const seaFigures = subsea ? [inputs.waterDepth, inputs.airGap] : [];
  const pitFigures = activePitVolume.value === undefined ? [] : [activePitVolume];
  return [sidpp, sicp, pitGain, mudWeight, mdBit, tvdBit, shoeMd, shoeTvd, lotEmw, ...seaFigures, ...pitFigures];
}

function listPumpingFigures({ figures: { inputs, segments, subsea }, pumpName }: PrintedSheet): Figure[] {
  const { outputPerStroke, surfaceLineVolume } = inputs;
  const surfaceLineStrokes = { ...segments.surfaceLine.strokes, label: "Surface line, at ICP before zeroing" };
  return [
    inputs.scrPressure,
    inputs.scrSpm,
    pumpName ? { ...outputPerStroke, label: `Output of ${pumpName}` } : outputPerStroke,
    ...(subsea ? [inputs.chokeLineFriction, inputs.chokeLineId, inputs.chokeLineLength] : []),
    ...(surfaceLineVolume.value ? [surfaceLineVolume, surfaceLineStrokes] : []),
    segments.bitToShoe.strokes,
    segments.bitToSurface.strokes,
    segments.surfaceToBit.minutes,
    segments.total.minutes,
  ];
}

function listOtherResults({ data, figures: { pressures, subsea, influx, barite } }: PrintedSheet): Figure[] {
  const { influxType } = data.results;
  const afterKillLimits = subsea ? [pressures.maaspAfter, subsea.adjustedMaaspAfter] : [pressures.maaspAfter];
  return [
    pressures.maaspMargin,
    ...afterKillLimits.map((figure) => appendNote(figure, getMaaspNote(figure))),
    ...(subsea ? [subsea.killRateCasingPressure, subsea.riserMargin] : []),
    pressures.formationPressure,
    influx.height,
    appendNote(influx.gradient, influxType && INFLUX_TYPE_LABELS[influxType]),
    ...[barite.volumeGain, barite.mass, barite.sacks].map((figure) => appendNote(figure, getBariteNote(data))),
  ];
}

/** The warnings, the key figures, and the inputs beside the other results. */
export function createSummaryBlocks(sheet: PrintedSheet): ReportBlock[] {
  const { data, figures, display } = sheet;
  const formatter = createQuantityFormatter(data.well.unitSystem, display);
  const hasKick = data.input.sidpp !== undefined;
  return [
    ...listSheetWarnings(data, formatter).map(createWarningBlock),
    createKeyFiguresBlock(listKeyFigures(figures), display),
    createSidebarBlock(
      createFigureListBlocks("Kick and well data", listWellFigures(sheet), display),
      createColumnsBlock(
        createFigureListBlocks("Pumping", listPumpingFigures(sheet), display, hasKick),
        createFigureListBlocks("Results", listOtherResults(sheet), display, hasKick),
      ),
    ),
  ];
}

/** Adds a blank column to the schedule, for the pressures that the crew reads. */
export function createScheduleBlocks(table: TableModel, display: DisplaySettings): ReportBlock[] {
  const columns = [...table.columns, { title: "Actual", unit: display.units.pressure.symbol }];
  return createTableBlocks(SCHEDULE_TITLE, { ...table, columns }, true);
}

/** What a supervisor needs to check the sheet line by line. */
export function createCalculationBlocks(sheet: PrintedSheet): ReportBlock[] {
  const {
    data,
    figures: { pressures, segments, subsea, influx, barite },
    display,
  } = sheet;
  const formulaFigures = [
    pressures.kmw,
    pressures.icp,
    pressures.fcp,
    segments.surfaceToBit.strokes,
    segments.total.strokes,
    pressures.maasp,
    pressures.maaspAfter,
    pressures.maaspMargin,
    ...Object.values(subsea ?? {}),
    pressures.formationPressure,
    influx.length,
    influx.height,
    influx.gradient,
    barite.volumeGain,
    barite.mass,
    barite.sacks,
  ];
  return [
    ...createGeometryBlocks(data.well, createQuantityFormatter(data.well.unitSystem, display)),
    ...createVolumeBlocks(data, segments, display),
    ...createFormulaBlocks(formulaFigures, display),
    SIGNATURE_BLOCK,
  ];
}
