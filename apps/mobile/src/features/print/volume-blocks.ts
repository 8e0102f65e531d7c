import {
  calculateCapacity,
  clipIntervals,
  createQuantityFormatter,
  type AnnularInterval,
  type DisplaySettings,
  type VolumeInterval,
} from "@standpipe/engine";
import { formatFigure } from "../../presentation/figures/figure-explanation";
import type { PumpingFigures } from "../../presentation/figures/volume-figures";
import { listSegmentFigures, type SegmentFigures } from "../../presentation/kill-sheet/segment-figures";
import type { SheetData } from "../../presentation/kill-sheet/sheet-data";
import { describeIntervalWall, STRING_COMPONENT_LABELS } from "../../presentation/labels";
import { createTableBlocks, type ReportBlock, type ReportRow } from "./report-blocks";

/** In the order of an IWCF form: down the string, then up the annulus, with each total below its intervals. */
export function createVolumeBlocks(data: SheetData, segments: SegmentFigures, display: DisplaySettings): ReportBlock[] {
  const {
    well,
    input: { chokeLineId, chokeLineLength, outputPerStroke, scrSpm },
    results: { path },
  } = data;
  if (!path) return [];
  const { formatQuantity, formatText, getUnitSymbol } = createQuantityFormatter(well.unitSystem, display);

  function createIntervalRow(label: string, { length, capacity, volume }: VolumeInterval): ReportRow {
    return {
      cells: [
        label,
        formatQuantity(length, "length").value,
        formatQuantity(capacity, "capacity").value,
        formatQuantity(volume, "volume").value,
      ],
    };
  }

  function createAnnulusRows(intervals: readonly AnnularInterval[]): ReportRow[] {
    return intervals
      .map((interval) =>
        createIntervalRow(
          `${STRING_COMPONENT_LABELS[interval.component.kind]} ${describeIntervalWall(interval)}`,
          interval,
        ),
      )
      .reverse();
  }

  /** The choke line is a single interval, so its total also has a length and a capacity. */
  function listDimensionCells(segment: PumpingFigures): string[] {
    if (segment !== segments.chokeLine || chokeLineId === undefined || chokeLineLength === undefined) return ["", ""];
    const capacity = calculateCapacity({ diameter: chokeLineId, unitSystem: well.unitSystem });
    return [formatQuantity(chokeLineLength, "length").value, formatQuantity(capacity, "capacity").value];
  }

  function createTotalRow(segment: PumpingFigures): ReportRow {
    const { volume, strokes, minutes } = segment;
    return {
      isTotal: true,
      cells: [
        strokes.label,
        ...listDimensionCells(segment),
        ...[volume, strokes, minutes].map((figure) => formatFigure(figure, display)?.value ?? ""),
      ],
    };
  }

  const intervalRows = new Map([
    [
      segments.surfaceToBit,
      path.wellVolumes.stringIntervals.map((interval) =>
        createIntervalRow(STRING_COMPONENT_LABELS[interval.component.kind], interval),
      ),
    ],
    [segments.bitToShoe, createAnnulusRows(path.openHoleIntervals)],
    [
      well.bopType === "subsea" ? segments.bitToBop : segments.bitToSurface,
      createAnnulusRows(clipIntervals(path.returnIntervals, { topMd: 0, bottomMd: well.shoeMd })),
    ],
    [segments.riser, createAnnulusRows(path.riserIntervals)],
  ]);

  const outputText = outputPerStroke === undefined ? "pump output" : formatText(outputPerStroke, "pumpOutput");
  const rateText = scrSpm === undefined ? "SPM" : formatText(scrSpm, "pumpRate", "entered");
  return createTableBlocks("Volumes and strokes", {
    columns: [
      { title: "Interval" },
      { title: "Length", unit: getUnitSymbol("length") },
      { title: "Capacity", unit: getUnitSymbol("capacity") },
      { title: "Volume", unit: getUnitSymbol("volume") },
      { title: "Strokes" },
      { title: "Time", unit: getUnitSymbol("minutes") },
    ],
    rows: listSegmentFigures(data, segments).flatMap((segment) => [
      ...(intervalRows.get(segment) ?? []),
      createTotalRow(segment),
    ]),
    footer: `Volume = length × capacity. Strokes = volume ÷ ${outputText}. Time = strokes ÷ ${rateText}.`,
  });
}
