import { SYSTEM_UNITS, type QuantityFormatter } from "@standpipe/engine";
import type { ReactElement } from "react";
import { FigureTile } from "../../../components/figures/figure-tile";
import { FigureTileRow } from "../../../components/figures/figure-tile-row";
import type { PumpingFigures } from "../../../presentation/figures/volume-figures";
import { CHOKE_LINE_NOTE } from "../../../presentation/kill-sheet/figure-notes";
import type { SheetData } from "../../../presentation/kill-sheet/sheet-data";
import { useQuantityFormatter } from "../../../state/use-settings";
import { ShoeRiskLink } from "../../forecast";
import { MaaspCard } from "./maasp-card";
import type { SheetViewProps } from "./sheet-view-props";
import { SheetWarnings } from "./sheet-warnings";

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
  const { pressures, segments, subsea } = figures;
  const { scrSpm } = data.input;
  const rateText = scrSpm === undefined ? "" : ` at ${formatter.formatText(scrSpm, "pumpRate", "entered")}`;

  function renderStrokesTile({ strokes, minutes }: PumpingFigures, noteSuffix: string): ReactElement {
    const note =
      minutes.value === undefined ? "Time needs the slow rate" : formatter.formatText(minutes.value, "minutes");
    return (
      <FigureTile
        figure={strokes}
        secondaryFigure={minutes}
        note={strokes.value === undefined ? undefined : note + noteSuffix}
      />
    );
  }

  return (
    <>
      <FigureTile figure={pressures.kmw} variant="leadFigure" note={describeWeightUp(data, formatter)} />
      <SheetWarnings />
      <FigureTileRow>
        <FigureTile figure={pressures.icp} />
        <FigureTile figure={pressures.fcp} />
      </FigureTileRow>
      <FigureTileRow>
        {renderStrokesTile(segments.surfaceToBit, rateText)}
        {renderStrokesTile(segments.total, subsea ? `\n${CHOKE_LINE_NOTE}` : "")}
      </FigureTileRow>
      <MaaspCard data={data} figures={figures} />
      <ShoeRiskLink />
    </>
  );
}
