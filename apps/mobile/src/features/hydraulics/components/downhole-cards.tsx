import type { Hydraulics, LeakOffComparison, UnitSystem } from "@standpipe/engine";
import { Caption, InlineNotice, ListCard } from "@standpipe/ui";
import type { ReactElement } from "react";
import { View } from "react-native";
import { FigureRow } from "../../../components/figures/figure-row";
import { FigureTile } from "../../../components/figures/figure-tile";
import { FigureTileRow } from "../../../components/figures/figure-tile-row";
import { LimitBar } from "../../../components/limit-bar";
import type { WellProps } from "../../../components/well-scope";
import { useQuantityFormatter } from "../../../state/use-settings";
import { createHydrostaticFigure } from "../figures/downhole-figures";
import type { HydraulicsFigures } from "../figures/hydraulics-figures";

interface LeakOffMarginProps {
  readonly leakOff: LeakOffComparison | undefined;
  readonly unitSystem: UnitSystem;
}

function LeakOffMargin({ leakOff, unitSystem }: LeakOffMarginProps): ReactElement {
  const { formatText } = useQuantityFormatter(unitSystem);
  if (!leakOff) return <Caption>Record the LOT/FIT under Kill Sheets to compare it with ECD.</Caption>;

  const { location, lotEmw, margin, usedFraction } = leakOff;
  const limitText = `LOT/FIT ${formatText(lotEmw, "density", "down")}`;
  if (margin <= 0) {
    return (
      <>
        <LimitBar fraction={1} />
        <InlineNotice
          severity="error"
          title={`ECD at the ${location} is ${formatText(-margin, "density", "up")} above ${limitText}`}
          detail="The formation may break down at this rate."
        />
      </>
    );
  }
  return (
    <>
      <LimitBar fraction={usedFraction} />
      <Caption>{`ECD at the ${location} is ${formatText(margin, "density", "down")} below ${limitText}`}</Caption>
    </>
  );
}

type HydrostaticCardProps = WellProps & Readonly<Record<"shoeTvd" | "shoePressure" | "bitTvd" | "bitPressure", number>>;

/** Takes primitives, so that it does not render again when only the rate changes. */
function HydrostaticCard({ well, shoeTvd, shoePressure, bitTvd, bitPressure }: HydrostaticCardProps): ReactElement {
  const { formatText } = useQuantityFormatter(well.unitSystem);

  function renderRow(location: "shoe" | "bit", tvd: number, hydrostaticPressure: number): ReactElement {
    const figure = createHydrostaticFigure(location, { tvd, hydrostaticPressure }, well);
    return <FigureRow figure={figure} variant="smallFigure" note={`${formatText(tvd, "length")} TVD`} />;
  }

  return (
    <ListCard>
      {renderRow("shoe", shoeTvd, shoePressure)}
      {renderRow("bit", bitTvd, bitPressure)}
    </ListCard>
  );
}

interface DownholeCardsProps extends WellProps {
  readonly hydraulics: Hydraulics;
  readonly figures: HydraulicsFigures;
}

export function DownholeCards({
  well,
  hydraulics: { atShoe, atBit, leakOff },
  figures,
}: DownholeCardsProps): ReactElement {
  return (
    <>
      <View className="rounded-card bg-card">
        <FigureTileRow>
          <FigureTile figure={figures.ecdAtShoe} />
          <FigureTile figure={figures.ecdAtBit} />
        </FigureTileRow>
        {atShoe.ecd !== undefined && (
          <View className="-mt-1 gap-2 px-4 pb-3">
            <LeakOffMargin leakOff={leakOff} unitSystem={well.unitSystem} />
            {well.rheology?.reading3 === undefined && (
              <InlineNotice
                severity="warning"
                title="ECD is understated"
                detail="Add the 3 rpm reading to the mud rheology."
              />
            )}
          </View>
        )}
      </View>
      <HydrostaticCard
        well={well}
        shoeTvd={atShoe.tvd}
        shoePressure={atShoe.hydrostaticPressure}
        bitTvd={atBit.tvd}
        bitPressure={atBit.hydrostaticPressure}
      />
    </>
  );
}
