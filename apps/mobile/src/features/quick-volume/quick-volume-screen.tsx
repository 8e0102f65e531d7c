import { Card, ListCard, Screen, Section } from "@standpipe/ui";
import type { ReactElement } from "react";
import { View } from "react-native";
import { CrossCheckNotice } from "../../components/cross-check-notice";
import { FigureRow } from "../../components/figures/figure-row";
import { FigureTile } from "../../components/figures/figure-tile";
import { useLeadFigureVariant } from "../../components/figures/use-lead-figure-variant";
import { FieldRow } from "../../components/form/field-row";
import { useAppForm, useFormValues } from "../../components/form/use-app-form";
import { ScreenHeader } from "../../components/screen-header";
import { formatFigure } from "../../presentation/figures/figure-explanation";
import { useSettings } from "../../state/use-settings";
import { createHoleTarget, createPipeTarget, SizePicker } from "../capacities";
import { CrossSectionCard } from "./components/cross-section-card";
import { DiameterNotice } from "./components/diameter-notice";
import { PumpOutputPicker } from "./components/pump-output-picker";
import { createQuickVolumeFigures } from "./quick-volume-figures";
import { QUICK_VOLUME_FIELDS, type QuickVolumeFormProps } from "./quick-volume-form";

function QuickVolume({ form }: QuickVolumeFormProps): ReactElement {
  const { unitSystem, display } = form.units;
  const values = useFormValues(form);
  const { holeDiameter, outerDiameter, innerDiameter } = values;
  const diameters = { holeDiameter, outerDiameter, innerDiameter };
  const { annulus, pipe, total, metalVolume, capacities } = createQuickVolumeFigures(values, unitSystem);
  const leadVariant = useLeadFigureVariant(formatFigure(annulus.volume, display)?.value);

  return (
    <>
      {/* The minimum height is that of a figure, so that the fields below do not move when one appears. */}
      <View className="min-h-26.5">
        <FigureTile figure={annulus.volume} variant={leadVariant} />
      </View>
      <Card>
        <FieldRow form={form} names={["holeDiameter", "length"]} />
        <FieldRow form={form} names={["outerDiameter", "innerDiameter"]} />
        <DiameterNotice diameters={diameters} unitSystem={unitSystem} />
        <SizePicker
          targets={[createPipeTarget(form), createHoleTarget(form, "holeDiameter")]}
          unitSystem={unitSystem}
        />
      </Card>
      <CrossSectionCard diameters={diameters} unitSystem={unitSystem} />
      <ListCard>
        <FigureRow figure={pipe.volume} variant="smallFigure" />
        <FigureRow figure={total.volume} variant="smallFigure" note="Annulus and pipe" />
        <FigureRow figure={metalVolume} variant="smallFigure" />
      </ListCard>
      <Section title="Strokes and time">
        <Card>
          <FieldRow form={form} names={["spm"]} leadingControl={<PumpOutputPicker form={form} />} />
          <FieldRow form={form} names={["outputPerStroke"]} />
        </Card>
        <ListCard>
          {[annulus, pipe, total].map(({ strokes, minutes }) => (
            <FigureRow
              key={strokes.label}
              figure={strokes}
              secondaryFigure={minutes}
              variant="smallFigure"
              note={minutes.value === undefined ? "Time needs the rate" : undefined}
            />
          ))}
        </ListCard>
      </Section>
      <Section title="Capacity and displacement">
        <ListCard>
          {capacities.map((figure) => (
            <FigureRow key={figure.label} figure={figure} />
          ))}
        </ListCard>
      </Section>
    </>
  );
}

export function QuickVolumeScreen(): ReactElement {
  const { unitSystem } = useSettings();
  const form = useAppForm({ fields: QUICK_VOLUME_FIELDS, unitSystem });
  return (
    <Screen header={<ScreenHeader title="Quick Volume" />}>
      <QuickVolume form={form} />
      <CrossCheckNotice />
    </Screen>
  );
}
