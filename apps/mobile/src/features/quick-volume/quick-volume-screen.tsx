import { Card, Screen, Section } from "@standpipe/ui";
import type { ReactElement } from "react";
import { CrossCheckNotice } from "../../components/cross-check-notice";
import { FieldRow } from "../../components/form/field-row";
import { useAppForm } from "../../components/form/use-app-form";
import { ScreenHeader } from "../../components/screen-header";
import { useSettings } from "../../state/use-settings";
import { createHoleTarget, createPipeTarget, SizePicker } from "../capacities";
import { CrossSectionCard } from "./components/cross-section-card";
import { DiameterNotice } from "./components/diameter-notice";
import { PumpOutputPicker } from "./components/pump-output-picker";
import { AnnularVolumeTile, CapacityList, StrokeList, VolumeList } from "./components/quick-volume-results";
import { QUICK_VOLUME_FIELDS } from "./quick-volume-form";

export function QuickVolumeScreen(): ReactElement {
  const { unitSystem } = useSettings();
  const form = useAppForm({ fields: QUICK_VOLUME_FIELDS, unitSystem });

  return (
    <Screen header={<ScreenHeader title="Quick Volume" />}>
      <AnnularVolumeTile form={form} />
      <Card>
        <FieldRow form={form} names={["holeDiameter", "length"]} />
        <FieldRow form={form} names={["outerDiameter", "innerDiameter"]} />
        <DiameterNotice form={form} />
        <SizePicker
          targets={[createPipeTarget(form), createHoleTarget(form, "holeDiameter")]}
          unitSystem={form.units.unitSystem}
        />
      </Card>
      <CrossSectionCard form={form} />
      <VolumeList form={form} />
      <Section title="Strokes and time">
        <Card>
          <FieldRow form={form} names={["spm"]} leadingControl={<PumpOutputPicker form={form} />} />
          <FieldRow form={form} names={["outputPerStroke"]} />
        </Card>
        <StrokeList form={form} />
      </Section>
      <Section title="Capacity and displacement">
        <CapacityList form={form} />
      </Section>
      <CrossCheckNotice />
    </Screen>
  );
}
