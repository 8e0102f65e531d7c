import { interpolateForecastSample, type KillMethod } from "@standpipe/engine";
import { Card, Section, SegmentedControl, Slider, ValueText } from "@standpipe/ui";
import { useState, type ReactElement } from "react";
import { View } from "react-native";
import { KillFluidPanel } from "../../../components/kill-fluid-panel";
import { ValueTile } from "../../../components/value-tile";
import { createOptions, KILL_METHOD_LABELS } from "../../../presentation/labels";
import { useQuantityFormatter } from "../../../state/use-settings";
import type { ForecastViewProps } from "../method-forecasts";

const METHOD_OPTIONS = createOptions(KILL_METHOD_LABELS);

export function FluidExplorer({ sheet, forecasts }: ForecastViewProps): ReactElement {
  const { formatQuantity } = useQuantityFormatter(sheet.snapshot.unitSystem);
  const [method, setMethod] = useState<KillMethod>("waitAndWeight");
  const [selectedStrokes, setSelectedStrokes] = useState(0);
  const { forecastSamples } = forecasts[method];
  const totalStrokes = forecastSamples.at(-1)?.strokes ?? 1;
  const sample = interpolateForecastSample(forecastSamples, selectedStrokes);
  const strokesText = formatQuantity(sample.strokes, "strokes").value;
  const totalText = `of ${formatQuantity(totalStrokes, "strokes").value} strokes`;

  return (
    <Section title="Fluids in the well">
      <SegmentedControl label="Kill method" options={METHOD_OPTIONS} value={method} onChange={setMethod} />
      <Card>
        <View className="-mb-3 items-center">
          <ValueText value={strokesText} unit={totalText} variant="figure" />
        </View>
        <Slider
          label="Strokes"
          valueText={`${strokesText} ${totalText}`}
          fraction={sample.strokes / totalStrokes}
          onChange={(fraction) => setSelectedStrokes(fraction * totalStrokes)}
        />
      </Card>
      <KillFluidPanel well={sheet.snapshot} fluids={sample} stackedTilePosition="below">
        <ValueTile label="Casing pressure" quantity={formatQuantity(sample.casingPressure, "pressure")} />
        <ValueTile label="Shoe pressure" quantity={formatQuantity(sample.shoePressure, "pressure")} />
        <ValueTile label="Pit gain" quantity={formatQuantity(sample.pitGain, "volume")} />
      </KillFluidPanel>
    </Section>
  );
}
