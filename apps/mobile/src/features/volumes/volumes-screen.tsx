import { calculateWellVolumes, listGeometryWarnings } from "@standpipe/engine";
import { Caption, Screen, WrappingRow } from "@standpipe/ui";
import type { ReactElement } from "react";
import { CrossCheckNotice } from "../../components/cross-check-notice";
import { FigureTile } from "../../components/figures/figure-tile";
import { useRouteWell } from "../../components/well-scope";
import { useQuantityFormatter } from "../../state/settings";
import { BitDepthCard, GeometryNeededState, GeometryNotices } from "../geometry";
import { AnnulusTable } from "./components/annulus-table";
import { CirculationCards } from "./components/circulation-cards";
import { createWellVolumeFigures } from "./volumes-figures";

export function VolumesScreen(): ReactElement {
  const well = useRouteWell();
  const { formatText } = useQuantityFormatter(well.unitSystem);
  const result = calculateWellVolumes(well);
  if (!result.ok) {
    return (
      <Screen>
        <GeometryNeededState well={well} errors={result.errors} />
      </Screen>
    );
  }

  const volumes = result.value;
  const figures = createWellVolumeFigures(volumes, well.unitSystem);
  return (
    <Screen>
      <GeometryNotices
        well={well}
        issues={listGeometryWarnings(well).filter(({ code }) => code === "stringLengthMismatch")}
      />
      <CirculationCards well={well} volumes={volumes} volumeFigures={figures} />
      <WrappingRow minimumItemWidth={108}>
        <FigureTile figure={figures.string} shortLabel="String" variant="smallFigure" />
        <FigureTile figure={figures.metal} shortLabel="Metal" variant="smallFigure" />
        <FigureTile figure={figures.total} shortLabel="Total well" variant="smallFigure" />
      </WrappingRow>
      {volumes.belowBitVolume > 0 && (
        <Caption className="px-1">
          The total includes {formatText(volumes.belowBitVolume, "volume")} below the bit, which is not circulated.
        </Caption>
      )}
      <AnnulusTable intervals={volumes.annularIntervals} total={figures.annulus} />
      <BitDepthCard well={well} />
      <CrossCheckNotice />
    </Screen>
  );
}
