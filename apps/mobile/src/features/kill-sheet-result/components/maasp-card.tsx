import { Caption, Divider, ProgressBar } from "@standpipe/ui";
import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import { FigureTile } from "../../../components/figures/figure-tile";
import { FigureTileRow } from "../../../components/figures/figure-tile-row";
import { useQuantityFormatter } from "../../../state/use-settings";
import type { SheetViewProps } from "./sheet-view-props";

/** The fraction of MAASP above which the bar warns. */
const WARNING_FRACTION = 0.8;

function MaaspMargin({ data }: Pick<SheetViewProps, "data">): ReactNode {
  const { formatText } = useQuantityFormatter(data.well.unitSystem);
  const { sicp } = data.input;
  const { maasp, maaspMargin } = data.results;
  if (sicp === undefined || maasp === undefined || maaspMargin === undefined) return null;

  const isExceeded = maaspMargin <= 0;
  const fraction = isExceeded ? 1 : sicp / maasp;
  const safeColor = fraction > WARNING_FRACTION ? "warning" : "success";
  const marginText = isExceeded
    ? `${formatText(-maaspMargin, "pressure", "up")} above`
    : `${formatText(maaspMargin, "pressure", "down")} below`;
  return (
    <View className="-mt-1 gap-1 px-4 pb-3">
      <ProgressBar fraction={fraction} color={isExceeded ? "destructive" : safeColor} />
      <Caption>
        SICP {formatText(sicp, "pressure", "entered")} is {marginText} MAASP
      </Caption>
    </View>
  );
}

export function MaaspCard({ data, figures: { pressures, subsea, inputs } }: SheetViewProps): ReactElement {
  return (
    <>
      <View className="rounded-card bg-card">
        <FigureTileRow>
          <FigureTile figure={pressures.maasp} shortLabel={subsea && "MAASP, shut in"} />
          <FigureTile figure={pressures.maaspAfter} shortLabel="After kill" />
        </FigureTileRow>
        <MaaspMargin data={data} />
      </View>
      {subsea && (
        <View className="rounded-card bg-card">
          <FigureTileRow>
            <FigureTile figure={subsea.adjustedMaasp} note="While circulating" />
            <FigureTile figure={subsea.adjustedMaaspAfter} shortLabel="After kill" />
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
