import { Button, Caption, Card, Screen, Section } from "@standpipe/ui";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { View } from "react-native";
import { FieldRow } from "../../components/form/field-row";
import { useFormValue } from "../../components/form/use-app-form";
import { ScreenHeader } from "../../components/screen-header";
import { StorageNotice } from "../../components/storage-notice";
import { useRouteWell } from "../../components/well-scope";
import { usePumpedKillMud } from "../../state/use-pumped-kill-mud";
import { PumpedKillMudNotice } from "../pre-kick";
import { OldDepthsChoice } from "./components/old-depths-choice";
import { useWellFormController, type WellFormSource } from "./use-well-form-controller";
import { createWellCopy } from "./well-copy";

interface WellFormScreenProps extends WellFormSource {
  readonly title: string;
}

function WellFormScreen({ title, ...source }: WellFormScreenProps): ReactElement {
  const { storedWell, template, pumpedKillMud } = source;
  const controller = useWellFormController(source);
  const { form, saveWell, deleteWell } = controller;
  const initialWell = storedWell ?? template;
  const isSubsea = useFormValue(form, "bopType") === "subsea";

  return (
    <Screen header={<ScreenHeader title={title} />} footer={<Button label="Save" onPress={saveWell} />}>
      <StorageNotice />
      <Card>
        <FieldRow form={form} names={["name"]} hasAutoFocus={!storedWell} />
        <FieldRow form={form} names={["bopType"]} />
        {template && <Caption>The geometry is copied. Kill sheets, slow rates and the LOT/FIT are not.</Caption>}
      </Card>
      {isSubsea && (
        <Section title="Riser">
          <Card>
            <FieldRow form={form} names={["waterDepth", "airGap"]} />
            <FieldRow form={form} names={["riserId"]} />
            <Caption>Air gap is optional: rig floor to sea level. Riser margin needs it.</Caption>
          </Card>
        </Section>
      )}
      <Section title="Depths from the rig floor">
        <Card>
          <FieldRow form={form} names={["mdBit", "tvdBit"]} />
          <FieldRow form={form} names={["shoeMd", "shoeTvd"]} />
          {initialWell && <OldDepthsChoice well={initialWell} controller={controller} />}
          {storedWell?.leakOffTest && <Caption>Moving the shoe clears its LOT/FIT.</Caption>}
        </Card>
      </Section>
      <Section title="Mud">
        {template && pumpedKillMud && (
          <PumpedKillMudNotice
            well={template}
            pumpedKillMud={pumpedKillMud}
            onSelect={(mudWeight) => form.setValues({ mudWeight })}
          />
        )}
        <Card>
          <FieldRow form={form} names={["mudWeight"]} />
        </Card>
      </Section>
      {storedWell && (
        <View className="gap-2 pt-4">
          <Button
            label="Duplicate well"
            icon="content-copy"
            variant="secondary"
            onPress={() => router.replace(`/wells/${storedWell.id}/duplicate`)}
          />
          <Button label="Delete well" icon="trash-can-outline" variant="destructiveSecondary" onPress={deleteWell} />
        </View>
      )}
    </Screen>
  );
}

export function NewWellScreen(): ReactElement {
  return <WellFormScreen title="New well" />;
}

export function EditWellScreen(): ReactElement {
  return <WellFormScreen title="Edit well" storedWell={useRouteWell()} />;
}

export function DuplicateWellScreen(): ReactElement {
  const well = useRouteWell();
  const pumpedKillMud = usePumpedKillMud(well);
  return <WellFormScreen title="Duplicate well" template={createWellCopy(well)} pumpedKillMud={pumpedKillMud} />;
}
