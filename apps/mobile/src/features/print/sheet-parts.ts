import { createQuantityFormatter, type DisplaySettings } from "@standpipe/engine";
import type { Figure } from "../../presentation/figures/figure";
import { INFLUX_TYPE_LABELS } from "../../presentation/kill-sheet/influx-figures";
import { listInputFigures } from "../../presentation/kill-sheet/input-figures";
import { createScheduleTable } from "../../presentation/kill-sheet/schedule-tables";
import type { SheetData } from "../../presentation/kill-sheet/sheet-data";
import type { SheetFigures } from "../../presentation/kill-sheet/sheet-figures";
import { listSheetWarnings } from "../../presentation/kill-sheet/sheet-notices";
import { createFigureListBlocks, createFormulaBlocks, createKeyFiguresBlock } from "./figure-blocks";
import { createGeometryBlocks } from "./geometry-blocks";
import { createHtml } from "./html";
import { createColumnsBlock, createTableBlocks, createWarningBlock, type ReportBlock } from "./report-blocks";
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

function listSecondaryResults({ data, figures: { pressures, subsea, influx, barite } }: PrintedSheet): Figure[] {
  const { influxType } = data.results;
  const gradient = influxType
    ? { ...influx.gradient, label: `${influx.gradient.label}, ${INFLUX_TYPE_LABELS[influxType].toLowerCase()}` }
    : influx.gradient;
  return [
    pressures.maaspAfter,
    pressures.maaspMargin,
    ...Object.values(subsea ?? {}),
    pressures.formationPressure,
    influx.height,
    gradient,
    barite.volumeGain,
    barite.mass,
    barite.sacks,
  ];
}

/** The warnings, the key figures, and the inputs beside the other results. */
export function createSummaryBlocks(sheet: PrintedSheet): ReportBlock[] {
  const {
    data,
    figures: { inputs, pressures, segments },
    display,
    pumpName,
  } = sheet;
  const formatter = createQuantityFormatter(data.well.unitSystem, display);
  const outputPerStroke = pumpName
    ? { ...inputs.outputPerStroke, label: `Output of ${pumpName}` }
    : inputs.outputPerStroke;
  const unusedOptionalInputs = [inputs.surfaceLineVolume, inputs.activePitVolume].filter(
    ({ value }) => value === undefined,
  );
  const inputFigures = listInputFigures(data, { ...inputs, outputPerStroke }).filter(
    (figure) => !unusedOptionalInputs.includes(figure),
  );
  const surfaceLineFigures = data.input.surfaceLineVolume
    ? [{ ...segments.surfaceLine.strokes, label: "Surface line, at ICP before zeroing" }]
    : [];
  const resultFigures = [
    ...surfaceLineFigures,
    segments.surfaceToBit.minutes,
    segments.total.minutes,
    segments.bitToShoe.strokes,
    segments.bitToSurface.strokes,
    ...listSecondaryResults(sheet),
  ];

  return [
    ...listSheetWarnings(data, formatter).map(createWarningBlock),
    createKeyFiguresBlock(
      [
        pressures.kmw,
        pressures.icp,
        pressures.fcp,
        pressures.maasp,
        segments.surfaceToBit.strokes,
        segments.total.strokes,
      ],
      display,
    ),
    createColumnsBlock(
      createFigureListBlocks("Kick and well data", inputFigures, display),
      createFigureListBlocks("Results", resultFigures, display, data.input.sidpp !== undefined),
    ),
  ];
}

/** Unless it is for reference only, the schedule has a blank column for the pressures that the crew reads. */
export function createScheduleBlocks({ data, display }: PrintedSheet, isForReferenceOnly = false): ReportBlock[] {
  const table = createScheduleTable(data, createQuantityFormatter(data.well.unitSystem, display));
  if (isForReferenceOnly) return createTableBlocks(SCHEDULE_TITLE, table);
  const columns = [...table.columns, { title: "Actual", unit: display.units.pressure.symbol }];
  return createTableBlocks(SCHEDULE_TITLE, { ...table, columns }, true);
}

/** What a supervisor needs to check the sheet line by line. */
export function createCalculationBlocks(sheet: PrintedSheet): ReportBlock[] {
  const {
    data,
    figures: { pressures, segments, influx },
    display,
  } = sheet;
  const formulaFigures = [
    pressures.kmw,
    pressures.icp,
    pressures.fcp,
    segments.surfaceToBit.strokes,
    segments.total.strokes,
    pressures.maasp,
    ...listSecondaryResults(sheet).flatMap((figure) => (figure === influx.height ? [influx.length, figure] : figure)),
  ];
  return [
    ...createGeometryBlocks(data.well, createQuantityFormatter(data.well.unitSystem, display)),
    ...createVolumeBlocks(data, segments, display),
    ...createFormulaBlocks(formulaFigures, display),
    SIGNATURE_BLOCK,
  ];
}
