import { getBopDepth, isSameDepth, type KillFluids, type WellModel } from "@standpipe/engine";
import { Caption, Drawing } from "@standpipe/ui";
import type { ReactElement } from "react";
import { View } from "react-native";
import { listKillFluidLabels, listKillFluids } from "../presentation/schematic/kill-fluids";
import { drawWellSchematic } from "../presentation/schematic/well-schematic";
import { useQuantityFormatter } from "../state/use-settings";
import { useDrawingTextScale } from "./use-drawing-text-scale";

const LABEL_COLUMN_WIDTH = 100;
const MAXIMUM_WELLBORE_WIDTH = 132;
const SCHEMATIC_HEIGHT = 272;

interface KillFluidSchematicProps {
  readonly well: WellModel;
  readonly fluids: KillFluids;
  readonly width: number;
}

export function KillFluidSchematic({ well, fluids, width }: KillFluidSchematicProps): ReactElement {
  const textScale = useDrawingTextScale((width - MAXIMUM_WELLBORE_WIDTH) / LABEL_COLUMN_WIDTH);
  const labels = listKillFluidLabels(well, fluids, useQuantityFormatter(well.unitSystem));
  const schematic = drawWellSchematic(well, {
    width,
    minimumHeight: SCHEMATIC_HEIGHT,
    wellboreWidth: Math.min(width - LABEL_COLUMN_WIDTH, MAXIMUM_WELLBORE_WIDTH),
    labels,
    textScale,
    fluids: listKillFluids(well, fluids),
    hasChokeLine: getBopDepth(well) > 0,
  });
  return (
    <View className="gap-1">
      <Drawing
        {...schematic}
        summary={`Fluids in the well. ${labels.map(({ title, detail }) => `${title}: ${detail}.`).join(" ")}`}
      />
      {!isSameDepth(well.mdBit, well.tvdBit) && <Caption>Depths are MD.</Caption>}
    </View>
  );
}
