import {
  canShortenHole,
  updateBitDepth,
  type BitDepth,
  type ShallowerBitCause,
  type WellModel,
} from "@standpipe/engine";
import { Caption, SegmentedControl } from "@standpipe/ui";
import { useState, type ReactElement } from "react";
import type { FormIssue } from "../../../components/form/field-definitions";
import { FieldRow } from "../../../components/form/field-row";
import { FormSheet } from "../../../components/form/form-sheet";
import { useAppForm, useFormValue } from "../../../components/form/use-app-form";
import { BIT_DEPTH_FIELDS } from "../../../components/form/well-fields";
import { describeWellIssue } from "../../../presentation/geometry-messages";
import { useQuantityFormatter } from "../../../state/use-settings";

const CAUSE_OPTIONS = [
  { value: "pulledOffBottom", label: "Pulled off bottom" },
  { value: "depthCorrected", label: "Correct the depth" },
] as const;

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
  const [cause, setCause] = useState<ShallowerBitCause>("pulledOffBottom");

  function findIssue(depth: BitDepth): FormIssue<typeof BIT_DEPTH_FIELDS> | undefined {
    const result = updateBitDepth(well, depth, cause);
    const error = result.ok ? undefined : result.errors[0];
    return error && { field: "point" in error ? "tvdBit" : "mdBit", ...describeWellIssue(error, formatter) };
  }

  function handleSave(depth: BitDepth): boolean | Promise<boolean> {
    const result = updateBitDepth(well, depth, cause);
    return result.ok && onUpdate(result.value);
  }

  const form = useAppForm({ fields: BIT_DEPTH_FIELDS, unitSystem: well.unitSystem, initialValues: well, findIssue });
  const needsCause = canShortenHole(well, useFormValue(form, "mdBit") ?? well.mdBit);
  return (
    <FormSheet title="Update depth" form={form} onSave={handleSave} onClose={onClose}>
      <FieldRow form={form} names={["mdBit", "tvdBit"]} hasAutoFocus />
      {needsCause && (
        <SegmentedControl label="Why the bit is shallower" options={CAUSE_OPTIONS} value={cause} onChange={setCause} />
      )}
      <Caption>
        {needsCause && cause === "pulledOffBottom"
          ? `The hole stays ${formatter.formatText(well.mdBit, "length", "entered")} deep. The top pipe moves with the bit.`
          : "The top pipe moves with the bit, and so does the open hole while the bit is on bottom."}
      </Caption>
    </FormSheet>
  );
}
