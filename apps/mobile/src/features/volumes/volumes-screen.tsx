import { calculateWellVolumes, listGeometryWarnings } from "@standpipe/engine";
import { Caption, ListRow, Screen, WrappingRow } from "@standpipe/ui";
import { useState, type ReactElement } from "react";
import { CrossCheckNotice } from "../../components/cross-check-notice";
import { FigureTile } from "../../components/figures/figure-tile";
import { QuantityValue } from "../../components/quantity-value";
import { useRouteWell } from "../../components/well-scope";
import { useQuantityFormatter } from "../../state/use-settings";
import { PumpCard, PumpOptionsCard } from "../circulation";
import { BitDepthCard, GeometryNeededState, GeometryNotices } from "../geometry";
import { AnnulusTable } from "./components/annulus-table";
import { LagCard } from "./components/lag-card";
import { WashoutSheet } from "./components/washout-sheet";
import { createWellVolumeFigures } from "./volumes-figures";

export function VolumesScreen(): ReactElement {
  const well = useRouteWell();
  const { formatText } = useQuantityFormatter(well.unitSystem);
  const [isEditingWashout, setIsEditingWashout] = useState(false);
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
  const hasWashout = well.washoutPct !== undefined;
  const washoutRow = (
    <ListRow
      title="Open hole washout"
      description="Extra hole volume"
      icon={hasWashout ? undefined : "plus"}
      value={<QuantityValue value={well.washoutPct} quantity="percent" unitSystem={well.unitSystem} />}
      onPress={() => setIsEditingWashout(true)}
    />
  );
  return (
    <Screen>
      <GeometryNotices
        well={well}
        issues={listGeometryWarnings(well).filter(({ code }) => code === "stringLengthMismatch")}
      />
      <PumpCard well={well}>{hasWashout && washoutRow}</PumpCard>
      <LagCard well={well} volumes={volumes} volumeFigures={figures} />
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
      <PumpOptionsCard well={well} title="Lag options" description="More pumps and washout">
        {!hasWashout && washoutRow}
      </PumpOptionsCard>
      <CrossCheckNotice />
      {isEditingWashout && <WashoutSheet well={well} volumes={volumes} onClose={() => setIsEditingWashout(false)} />}
    </Screen>
  );
}
