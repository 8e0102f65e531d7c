import type { Size } from "@standpipe/engine";
import { Caption, Divider } from "@standpipe/ui";
import type { ReactElement } from "react";
import { View } from "react-native";
import { FigureRow } from "../../../components/figures/figure-row";
import type { FormValues } from "../../../components/form/field-definitions";
import { FieldRow } from "../../../components/form/field-row";
import { FormSheet } from "../../../components/form/form-sheet";
import { useAppForm, useFormValue, type AppForm } from "../../../components/form/use-app-form";
import { useServices } from "../../../services/services";
import { deleteCapacity, saveCapacity } from "../../../state/capacities";
import { useRecordUpdates } from "../../../state/use-record-updates";
import { useQuantityFormatter } from "../../../state/use-settings";
import type { SavedCapacity } from "../../../storage/schemas/saved-capacity";
import { CAPACITY_FIELDS, findCapacityIssue } from "../capacity-form";
import { createSizeFigures } from "../size-figures";

function CapacityPreview({ form }: { readonly form: AppForm<typeof CAPACITY_FIELDS> }): ReactElement {
  const outerDiameter = useFormValue(form, "outerDiameter");
  const innerDiameter = useFormValue(form, "innerDiameter");
  const { capacity, displacement } = createSizeFigures({ outerDiameter, innerDiameter }, form.units.unitSystem);
  return (
    <View className="rounded-card border border-border">
      <FigureRow figure={capacity} />
      <Divider />
      <FigureRow figure={displacement} />
    </View>
  );
}

/** A saved capacity to edit or, without an `id`, what is known of a new one. */
export type CapacityDraft = Partial<SavedCapacity> & Pick<SavedCapacity, "unitSystem">;

interface CapacitySheetProps {
  readonly draft: CapacityDraft;
  readonly onSaved?: (size: Size) => void;
  readonly onClose: () => void;
}

export function CapacitySheet({ draft, onSaved, onClose }: CapacitySheetProps): ReactElement {
  const { id, label, unitSystem } = draft;
  const { generateId } = useServices();
  const { saveUpdate, confirmDeletion } = useRecordUpdates();
  const formatter = useQuantityFormatter(unitSystem);
  const form = useAppForm({
    fields: CAPACITY_FIELDS,
    unitSystem,
    initialValues: draft,
    findIssue: (values) => findCapacityIssue(values, formatter),
  });
  const deletionPrompt = { title: `Delete ${label}?`, detail: "Wells that use this size keep their diameters." };

  async function handleSave(values: FormValues<typeof CAPACITY_FIELDS>): Promise<boolean> {
    const capacity = { ...values, id: id ?? generateId(), unitSystem };
    const isSaved = await saveUpdate(saveCapacity(capacity));
    if (isSaved) onSaved?.(capacity);
    return isSaved;
  }

  return (
    <FormSheet
      title={id === undefined ? "New capacity" : "Edit capacity"}
      form={form}
      onSave={handleSave}
      onDelete={id === undefined ? undefined : () => confirmDeletion(deletionPrompt, deleteCapacity(id))}
      onClose={onClose}
    >
      <FieldRow form={form} names={["label"]} />
      <FieldRow form={form} names={["outerDiameter", "innerDiameter"]} />
      <Caption>OD is optional. Leave it blank for a hole.</Caption>
      <CapacityPreview form={form} />
    </FormSheet>
  );
}
