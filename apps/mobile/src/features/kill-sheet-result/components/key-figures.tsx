import { SYSTEM_UNITS, type QuantityFormatter } from "@standpipe/engine";
import { Notice } from "@standpipe/ui";
import type { ReactElement } from "react";
import { FigureTile } from "../../../components/figures/figure-tile";
import { FigureTileRow } from "../../../components/figures/figure-tile-row";
import type { PumpingFigures } from "../../../presentation/figures/volume-figures";
import type { SheetData } from "../../../presentation/kill-sheet/sheet-data";
import { listSheetWarnings } from "../../../presentation/kill-sheet/sheet-notices";
import { useQuantityFormatter } from "../../../state/use-settings";
import { MaaspCard } from "./maasp-card";
import type { SheetViewProps } from "./sheet-view-props";

function describeWeightUp(
  { well: { mudWeight, unitSystem }, results: { kmw = mudWeight } }: SheetData,
  { formatText, getUnitSymbol }: QuantityFormatter,
): string {
  if (kmw === mudWeight) return "No weight-up needed";
  const origin = `from ${formatText(mudWeight, "density", "entered")}`;
  // After a conversion, the three rounded densities would not always add up.
  const isConverted = getUnitSymbol("density") !== SYSTEM_UNITS[unitSystem].density.symbol;
  return isConverted ? `Up ${origin}` : `Up ${formatText(kmw - mudWeight, "density", "up")} ${origin}`;
}

export function KeyFigures({ data, figures }: SheetViewProps): ReactElement {
  const formatter = useQuantityFormatter(data.well.unitSystem);
  const { pressures, segments } = figures;
  const { scrSpm } = data.input;

  function describeDuration({ strokes, minutes }: PumpingFigures): string | undefined {
    if (strokes.value === undefined) return undefined;
    if (minutes.value === undefined || scrSpm === undefined) return "Time needs the slow rate";
    return `${formatter.formatText(minutes.value, "minutes")} at ${formatter.formatText(scrSpm, "pumpRate", "entered")}`;
  }

  return (
    <>
      <FigureTile figure={pressures.kmw} variant="leadFigure" note={describeWeightUp(data, formatter)} />
      {listSheetWarnings(data, formatter).map((warning) => (
        <Notice key={warning.title} {...warning} />
      ))}
      <FigureTileRow>
        <FigureTile figure={pressures.icp} />
        <FigureTile figure={pressures.fcp} />
      </FigureTileRow>
      <FigureTileRow>
        {[segments.surfaceToBit, segments.total].map((segment) => (
          <FigureTile
            key={segment.strokes.label}
            figure={segment.strokes}
            secondaryFigure={segment.minutes}
            note={describeDuration(segment)}
          />
        ))}
      </FigureTileRow>
      <MaaspCard data={data} figures={figures} />
    </>
  );
}
