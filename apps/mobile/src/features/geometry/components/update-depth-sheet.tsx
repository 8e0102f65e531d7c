import { updateBitDepth, type BitDepth, type WellModel } from "@standpipe/engine";
import { Caption } from "@standpipe/ui";
import type { ReactElement } from "react";
import type { FormIssue } from "../../../components/form/field-definitions";
import { FieldRow } from "../../../components/form/field-row";
import { FormSheet } from "../../../components/form/form-sheet";
import { useAppForm } from "../../../components/form/use-app-form";
import { BIT_DEPTH_FIELDS } from "../../../components/form/well-fields";
import { describeWellIssue } from "../../../presentation/geometry-messages";
import { useQuantityFormatter } from "../../../state/use-settings";

interface UpdateDepthSheetProps<Well extends WellModel> {
  readonly well: Well;
  readonly onUpdate: (updatedWell: Well) => boolean | Promise<boolean>;
  readonly onClose: () => void;
}

export function UpdateDepthSheet<Well extends WellModel>({
  well,
  onUpdate,
  onClose,
}: UpdateDepthSheetProps<Well>): ReactElement {
  const formatter = useQuantityFormatter(well.unitSystem);

  function findIssue(depth: BitDepth): FormIssue<typeof BIT_DEPTH_FIELDS> | undefined {
    const result = updateBitDepth(well, depth);
    const error = result.ok ? undefined : result.errors[0];
    return error && { field: "point" in error ? "tvdBit" : "mdBit", ...describeWellIssue(error, formatter) };
  }

  function handleSave(depth: BitDepth): boolean | Promise<boolean> {
    const result = updateBitDepth(well, depth);
    return result.ok && onUpdate(result.value);
  }

  const form = useAppForm({ fields: BIT_DEPTH_FIELDS, unitSystem: well.unitSystem, initialValues: well, findIssue });
  return (
    <FormSheet title="Update depth" form={form} onSave={handleSave} onClose={onClose}>
      <FieldRow form={form} names={["mdBit", "tvdBit"]} hasAutoFocus />
      <Caption>The open hole and the top pipe move with the bit.</Caption>
    </FormSheet>
  );
}
