import { hasReachedMaasp } from "@standpipe/engine";
import { Caption, Divider } from "@standpipe/ui";
import type { ComponentProps, ReactElement, ReactNode } from "react";
import { useWindowDimensions, View } from "react-native";
import { FigureTile } from "../../../components/figures/figure-tile";
import { FigureTileRow } from "../../../components/figures/figure-tile-row";
import { LimitBar } from "../../../components/limit-bar";
import { getMaaspNote } from "../../../presentation/kill-sheet/figure-notes";
import { useQuantityFormatter } from "../../../state/use-settings";
import type { SheetViewProps } from "./sheet-view-props";

function MaaspTile({ note, ...props }: ComponentProps<typeof FigureTile>): ReactElement {
  const warningNote = getMaaspNote(props.figure);
  return <FigureTile {...props} note={warningNote ?? note} hasWarning={warningNote !== undefined} />;
}

function MaaspMargin({ data }: Pick<SheetViewProps, "data">): ReactNode {
  const { formatText } = useQuantityFormatter(data.well.unitSystem);
  const { sicp } = data.input;
  const { maasp, maaspMargin } = data.results;
  if (sicp === undefined || maasp === undefined || maaspMargin === undefined) return null;

  const isExceeded = hasReachedMaasp(sicp, maasp);
  const marginText = isExceeded
    ? `${formatText(-maaspMargin, "pressure", "up")} above`
    : `${formatText(maaspMargin, "pressure", "down")} below`;
  return (
    <View className="-mt-1 gap-1 px-4 pb-3">
      <LimitBar fraction={isExceeded ? 1 : sicp / maasp} />
      <Caption>
        SICP {formatText(sicp, "pressure", "entered")} is {marginText} MAASP
      </Caption>
    </View>
  );
}

export function MaaspCard({ data, figures: { pressures, subsea, inputs } }: SheetViewProps): ReactElement {
  const hasLargeText = useWindowDimensions().fontScale > 1;
  const afterKillTile = <MaaspTile figure={pressures.maaspAfter} shortLabel="After kill" />;
  // Large text stacks the tiles, and the margin then stays under the MAASP that it refers to.
  return (
    <>
      <View className="rounded-card bg-card">
        <FigureTileRow>
          <MaaspTile figure={pressures.maasp} shortLabel={subsea && "MAASP, shut in"} />
          {!hasLargeText && afterKillTile}
        </FigureTileRow>
        <MaaspMargin data={data} />
        {hasLargeText && afterKillTile}
      </View>
      {subsea && (
        <View className="rounded-card bg-card">
          <FigureTileRow>
            <MaaspTile figure={subsea.adjustedMaasp} note="While circulating" />
            <MaaspTile figure={subsea.adjustedMaaspAfter} shortLabel="After kill" />
          </FigureTileRow>
          <Divider />
          <FigureTileRow>
            <FigureTile figure={inputs.chokeLineFriction} />
            <FigureTile figure={subsea.killRateCasingPressure} shortLabel="Casing at kill rate" />
          </FigureTileRow>
        </View>
      )}
    </>
  );
}
