import type { QuantityFormatter, WellModel } from "@standpipe/engine";
import { HOLE_SECTION_LABELS, STRING_COMPONENT_LABELS } from "../../presentation/labels";
import { createTableBlocks, pairBlocks, type ReportBlock } from "./report-blocks";

export function createGeometryBlocks(
  well: WellModel,
  { formatQuantity, getUnitSymbol }: QuantityFormatter,
): ReportBlock[] {
  const formatLength = (length: number): string => formatQuantity(length, "length", "entered").value;
  const formatDiameter = (diameter: number): string => formatQuantity(diameter, "diameter", "entered").value;
  const lengthUnit = getUnitSymbol("length");
  const diameterUnit = getUnitSymbol("diameter");

  const holeBlocks = createTableBlocks("Hole sections", {
    columns: [
      { title: "Section" },
      { title: "ID", unit: diameterUnit },
      { title: "Top", unit: lengthUnit },
      { title: "Bottom", unit: lengthUnit },
    ],
    rows: well.holeSections.map(({ kind, innerDiameter, topMd, bottomMd }) => ({
      cells: [HOLE_SECTION_LABELS[kind], formatDiameter(innerDiameter), formatLength(topMd), formatLength(bottomMd)],
    })),
  });
  const stringBlocks = createTableBlocks("Drill string", {
    columns: [
      { title: "Component" },
      { title: "OD", unit: diameterUnit },
      { title: "ID", unit: diameterUnit },
      { title: "Length", unit: lengthUnit },
    ],
    rows: well.stringComponents
      .map(({ kind, outerDiameter, innerDiameter, length }) => ({
        cells: [
          STRING_COMPONENT_LABELS[kind],
          formatDiameter(outerDiameter),
          formatDiameter(innerDiameter),
          formatLength(length),
        ],
      }))
      .reverse(),
  });
  const surveyBlocks = createTableBlocks("Survey stations", {
    columns: [{ title: "Station" }, { title: "MD", unit: lengthUnit }, { title: "TVD", unit: lengthUnit }],
    rows: well.surveyStations.map(({ md, tvd }, index) => ({
      cells: [String(index + 1), formatLength(md), formatLength(tvd)],
    })),
  });

  return pairBlocks([...holeBlocks, ...stringBlocks, ...surveyBlocks]);
}
