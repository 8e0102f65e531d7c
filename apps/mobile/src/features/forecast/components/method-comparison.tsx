import { KILL_METHODS } from "@standpipe/engine";
import { Caption, DataTable, Notice, Section } from "@standpipe/ui";
import type { ReactElement } from "react";
import { ChartCard } from "../../../components/chart-card";
import { FigureTile } from "../../../components/figures/figure-tile";
import { FigureTileRow } from "../../../components/figures/figure-tile-row";
import { useRouteKillSheet } from "../../../components/kill-sheet-scope";
import { createInputFigures } from "../../../presentation/kill-sheet/input-figures";
import { KILL_METHOD_LABELS } from "../../../presentation/labels";
import { useQuantityFormatter } from "../../../state/use-settings";
import { createCasingPressureChart, createShoePressureChart } from "../forecast-charts";
import { createForecastFigures } from "../forecast-figures";
import { describeOpenChoke, describeShoeMargin } from "../forecast-messages";
import type { ForecastViewProps } from "../method-forecasts";

const GAS_COLUMNS = [{ title: "Gas" }, ...KILL_METHODS.map((method) => ({ title: KILL_METHOD_LABELS[method] }))];
const GAS_ROWS = [
  { label: "At the shoe", name: "gasAtShoeStrokes", quantity: "strokes" },
  { label: "At surface", name: "gasAtSurfaceStrokes", quantity: "strokes" },
  { label: "Peak pit gain", name: "peakPitGain", quantity: "volume" },
] as const;

export function MethodComparison({ sheet, forecasts }: ForecastViewProps): ReactElement {
  const { data } = useRouteKillSheet();
  const formatter = useQuantityFormatter(sheet.snapshot.unitSystem);
  const inputs = createInputFigures(data);
  const methodFigures = KILL_METHODS.map((method) => ({
    label: KILL_METHOD_LABELS[method],
    reachesLeakOff: forecasts[method].shoeOutcome === "reachesLeakOff",
    ...createForecastFigures(forecasts, method, inputs),
  }));
  const openChokeNotice = describeOpenChoke(forecasts, formatter);

  return (
    <>
      <Section title="Peak casing pressure">
        <FigureTileRow>
          {methodFigures.map(({ label, peakCasingPressure }) => (
            <FigureTile key={label} figure={peakCasingPressure} shortLabel={label} />
          ))}
        </FigureTileRow>
        <ChartCard chart={createCasingPressureChart(forecasts, formatter)} />
        {openChokeNotice && <Notice {...openChokeNotice} />}
      </Section>
      <Section title="Peak shoe pressure">
        <FigureTileRow>
          {methodFigures.map(({ label, peakShoePressure, shoeMargin, reachesLeakOff }) => (
            <FigureTile
              key={label}
              figure={peakShoePressure}
              secondaryFigure={shoeMargin}
              shortLabel={label}
              note={describeShoeMargin(shoeMargin.value, formatter)}
              hasWarning={reachesLeakOff}
            />
          ))}
        </FigureTileRow>
        <ChartCard chart={createShoePressureChart(forecasts, formatter)} />
      </Section>
      <Section title="The gas">
        <DataTable
          columns={GAS_COLUMNS}
          rows={GAS_ROWS.map(({ label, name, quantity }) => ({
            cells: [label, ...KILL_METHODS.map((method) => formatter.formatText(forecasts[method][name], quantity))],
          }))}
        />
        <Caption className="px-1">
          Strokes on this screen count from shut-in, without zeroing
          {sheet.surfaceLineVolume ? " after the surface line or" : ""} between the Driller’s two circulations.
        </Caption>
      </Section>
    </>
  );
}
