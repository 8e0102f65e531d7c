import { Caption, Text, ValueText } from "@standpipe/ui";
import type { ReactElement } from "react";
import { View } from "react-native";
import { FieldRow } from "../../../components/form/field-row";
import { FormSheet } from "../../../components/form/form-sheet";
import { useAppForm, useFormValues, type AppForm } from "../../../components/form/use-app-form";
import { useServices } from "../../../services/services";
import { useCollection } from "../../../state/app-store-context";
import { deletePump, savePump } from "../../../state/pumps";
import { useRecordUpdates } from "../../../state/use-record-updates";
import { useQuantityFormatter, useSettings } from "../../../state/use-settings";
import type { Pump } from "../../../storage/schemas/pump";
import { findPumpIssue, getInitialPumpValues, PUMP_FIELDS, resolvePumpOutput, type PumpFormValues } from "../pump-form";

function PumpOutputPreview({ form }: { readonly form: AppForm<typeof PUMP_FIELDS> }): ReactElement {
  const { unitSystem } = form.units;
  const { formatQuantity } = useQuantityFormatter(unitSystem);
  const values = useFormValues(form);
  const output = resolvePumpOutput(values, unitSystem);
  if (values.pumpType === "direct") return <Caption>Enter the actual output. No efficiency is applied to it.</Caption>;

  return (
    <View className="min-h-7 flex-row flex-wrap items-center justify-between gap-x-2">
      <Text variant="rowTitle">Output</Text>
      {output === undefined ? (
        <Caption>Needs every field above</Caption>
      ) : (
        <ValueText variant="smallFigure" color="primary" {...formatQuantity(output, "pumpOutput")} />
      )}
    </View>
  );
}

interface PumpSheetProps {
  /** Undefined for a new pump. */
  readonly pump?: Pump;
  readonly onSaved?: (pump: Pump) => void;
  readonly onClose: () => void;
}

export function PumpSheet({ pump, onSaved, onClose }: PumpSheetProps): ReactElement {
  const { generateId } = useServices();
  const { saveUpdate, confirmDeletion } = useRecordUpdates();
  const settings = useSettings();
  const pumps = useCollection("pumps");
  const { unitSystem } = pump ?? settings;
  const form = useAppForm({
    fields: PUMP_FIELDS,
    unitSystem,
    initialValues: getInitialPumpValues(pump, pumps),
    findIssue: (values) => findPumpIssue(values, unitSystem),
  });

  async function handleSave(values: PumpFormValues): Promise<boolean> {
    const outputPerStroke = resolvePumpOutput(values, unitSystem);
    if (outputPerStroke === undefined) return false;
    const savedPump = {
      ...values,
      id: pump?.id ?? generateId(),
      unitSystem,
      outputPerStroke,
      efficiencyPct: values.efficiencyPct ?? 100,
    };
    const isSaved = await saveUpdate(savePump(savedPump));
    if (isSaved) onSaved?.(savedPump);
    return isSaved;
  }

  function handleDelete({ id, name }: Pump): Promise<boolean> {
    const detail = "Its slow rates can no longer be used. Saved kill sheets keep their figures.";
    return confirmDeletion({ title: `Delete ${name}?`, detail }, deletePump(id));
  }

  return (
    <FormSheet
      title={pump ? "Edit pump" : "Add pump"}
      form={form}
      onSave={handleSave}
      onDelete={pump && (() => handleDelete(pump))}
      onClose={onClose}
    >
      <FieldRow form={form} names={["name"]} />
      <FieldRow form={form} names={["pumpType"]} />
      <FieldRow
        form={form}
        names={["linerDiameter", "strokeLength", "rodDiameter", "efficiencyPct", "outputPerStroke"]}
        isLastRow
      />
      <PumpOutputPreview form={form} />
    </FormSheet>
  );
}
