import { Caption } from "@standpipe/ui";
import type { ReactElement } from "react";
import { FieldRow } from "../../../components/form/field-row";
import { FormSheet } from "../../../components/form/form-sheet";
import { useAppForm } from "../../../components/form/use-app-form";
import { useRecordUpdates } from "../../../state/use-record-updates";
import { useQuantityFormatter } from "../../../state/use-settings";
import { updateWell } from "../../../state/wells";
import { createRheology, findRheologyIssue, RHEOLOGY_FIELDS } from "../rheology-form";
import type { InputSheetProps } from "./input-sheet-props";

export function RheologySheet({ well, onClose }: InputSheetProps): ReactElement {
  const { saveUpdate, confirmDeletion } = useRecordUpdates();
  const formatter = useQuantityFormatter(well.unitSystem);
  const form = useAppForm({
    fields: RHEOLOGY_FIELDS,
    unitSystem: well.unitSystem,
    initialValues: well.rheology ?? { kind: "bingham" },
    findIssue: (values) => findRheologyIssue(values, well.unitSystem, formatter),
  });

  function handleDelete(): Promise<boolean> {
    return confirmDeletion(
      { title: "Delete the mud rheology?", detail: "Pressure losses and ECD need it." },
      updateWell(well.id, (stored) => ({ ...stored, rheology: undefined })),
    );
  }

  return (
    <FormSheet
      title="Mud rheology"
      form={form}
      onSave={(values) =>
        saveUpdate(updateWell(well.id, (stored) => ({ ...stored, rheology: createRheology(values) })))
      }
      onDelete={well.rheology && handleDelete}
      onClose={onClose}
    >
      <FieldRow form={form} names={["kind"]} />
      <FieldRow form={form} names={["plasticViscosity", "yieldPoint", "reading600", "reading300"]} />
      <FieldRow form={form} names={["reading3"]} />
      <Caption>Without the 3 rpm reading, ECD is understated.</Caption>
    </FormSheet>
  );
}
