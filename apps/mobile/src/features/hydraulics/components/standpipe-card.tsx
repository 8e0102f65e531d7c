import { Caption, useThemeColors, type ColorToken } from "@standpipe/ui";
import type { ReactElement } from "react";
import { View } from "react-native";
import { FigurePressable, PressableFigureValue } from "../../../components/figures/figure-pressable";
import { FigureTile } from "../../../components/figures/figure-tile";
import { FigureTileRow } from "../../../components/figures/figure-tile-row";
import type { Figure } from "../../../presentation/figures/figure";
import type { HydraulicsFigures } from "../figures/hydraulics-figures";

interface StandpipeCardProps {
  readonly figures: HydraulicsFigures;
}

interface LossPart {
  readonly label: string;
  readonly figure: Figure;
  readonly color: ColorToken;
  readonly swatchClass: string;
}

/** In the order in which the mud passes them. */
function listLossParts({ surfaceLoss, stringLoss, bit, annularLoss }: HydraulicsFigures): LossPart[] {
  return [
    { label: "Surface", figure: surfaceLoss, color: "success", swatchClass: "bg-success" },
    { label: "String", figure: stringLoss, color: "steel", swatchClass: "bg-steel" },
    { label: "Bit", figure: bit.pressureLoss, color: "primary", swatchClass: "bg-primary" },
    { label: "Annulus", figure: annularLoss, color: "original-mud", swatchClass: "bg-original-mud" },
  ];
}

function LegendItem({ label, figure, swatchClass }: Omit<LossPart, "color">): ReactElement {
  return (
    <FigurePressable figure={figure} className="min-h-12 w-1/2 px-4 pt-1">
      <View className="flex-row items-center gap-1">
        <View className={`size-2.5 rounded-full ${swatchClass}`} />
        <Caption>{label}</Caption>
      </View>
      <PressableFigureValue />
    </FigurePressable>
  );
}

/** The bar is decorative: its legend carries the values. */
function LossBar({ figures }: StandpipeCardProps): ReactElement {
  const colors = useThemeColors();
  const parts = listLossParts(figures);
  return (
    <View className="gap-1 pb-2">
      <View aria-hidden className="mx-4 h-4 flex-row gap-0.5 overflow-hidden rounded">
        {parts.map(
          ({ label, figure: { value }, color }) =>
            value !== undefined && <View key={label} style={{ flexGrow: value, backgroundColor: colors[color] }} />,
        )}
      </View>
      <View className="flex-row flex-wrap">
        {parts.map(({ label, figure, swatchClass }) => (
          <LegendItem key={label} label={label} figure={figure} swatchClass={swatchClass} />
        ))}
      </View>
    </View>
  );
}

export function StandpipeCard({ figures }: StandpipeCardProps): ReactElement {
  return (
    <View className="rounded-card bg-card">
      <FigureTileRow>
        <FigureTile figure={figures.flowRate} />
        <FigureTile figure={figures.standpipePressure} shortLabel="Standpipe" />
      </FigureTileRow>
      {figures.standpipePressure.value !== undefined && <LossBar figures={figures} />}
    </View>
  );
}
