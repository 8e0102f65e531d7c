import { calculateWellProfile } from "@standpipe/engine";
import type { ReactElement } from "react";
import { LineChartCard } from "../../../components/line-chart-card";
import type { WellProps } from "../../../components/well-scope";
import { useQuantityFormatter } from "../../../state/use-settings";

export function WellProfileCard({ well }: WellProps): ReactElement {
  const { convertToDisplay, formatText, getUnitSymbol } = useQuantityFormatter(well.unitSystem);
  const profile = calculateWellProfile(well);
  const points = profile.map(({ departure, tvd }) => ({
    x: convertToDisplay(departure, "length"),
    y: convertToDisplay(tvd, "length"),
  }));
  const bitDeparture = profile.find(({ kind }) => kind === "bit")?.departure ?? 0;

  return (
    <LineChartCard
      chart={{
        xUnit: `${getUnitSymbol("length")} out`,
        yUnit: `${getUnitSymbol("length")} TVD`,
        isYInverted: true,
        series: [
          { points, color: "primary", style: "line" },
          { points: points.slice(1), color: "foreground", style: "dots" },
        ],
      }}
      summary={`Well profile. The bit is about ${formatText(bitDeparture, "length")} out, at ${formatText(well.tvdBit, "length", "entered")} TVD.`}
    />
  );
}
