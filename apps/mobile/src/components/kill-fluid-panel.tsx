import type { KillFluids, WellModel } from "@standpipe/engine";
import { Caption, Card, useCardContentWidth } from "@standpipe/ui";
import type { PropsWithChildren, ReactElement } from "react";
import { useWindowDimensions, View } from "react-native";
import { FigureTileRow } from "./figures/figure-tile-row";
import { KillFluidSchematic } from "./kill-fluid-schematic";

/** At the default text size, with the gap. */
const TILE_COLUMN_WIDTH = 148;
const MINIMUM_SCHEMATIC_WIDTH = 168;

interface KillFluidPanelProps {
  readonly well: WellModel;
  readonly fluids: KillFluids;
  readonly note?: string;
  /** Where the tiles go if they do not fit beside the schematic. */
  readonly stackedTilePosition: "above" | "below";
}

/** The schematic, with its children as tiles beside it where both fit. */
export function KillFluidPanel({
  well,
  fluids,
  note,
  stackedTilePosition,
  children,
}: PropsWithChildren<KillFluidPanelProps>): ReactElement {
  const fullWidth = useCardContentWidth();
  const { fontScale } = useWindowDimensions();
  const sharedWidth = fullWidth - TILE_COLUMN_WIDTH * Math.max(fontScale, 1);
  const isSideBySide = sharedWidth >= MINIMUM_SCHEMATIC_WIDTH;
  const tilePosition = isSideBySide ? "beside" : stackedTilePosition;

  return (
    <>
      <View className={isSideBySide ? "flex-row gap-2" : "gap-2"}>
        {tilePosition === "above" && <FigureTileRow>{children}</FigureTileRow>}
        <Card>
          <KillFluidSchematic well={well} fluids={fluids} width={isSideBySide ? sharedWidth : fullWidth} />
        </Card>
        {tilePosition === "beside" && <View className="flex-1 gap-2">{children}</View>}
        {tilePosition === "below" && <FigureTileRow>{children}</FigureTileRow>}
      </View>
      {note !== undefined && <Caption className="px-1">{note}</Caption>}
    </>
  );
}
