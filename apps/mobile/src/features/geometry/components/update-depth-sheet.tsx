import {
  canShortenHole,
  isBitOffBottom,
  listPassedPoints,
  updateBitDepth,
  type BitDepth,
  type DepthChangeCause,
  type WellModel,
} from "@standpipe/engine";
import { Caption } from "@standpipe/ui";
import { useState, type ReactElement } from "react";
import type { FormIssue } from "../../../components/form/field-definitions";
import { FieldRow } from "../../../components/form/field-row";
import { FormSheet } from "../../../components/form/form-sheet";
import { useAppForm, useFormValues } from "../../../components/form/use-app-form";
import { BIT_DEPTH_FIELDS } from "../../../components/form/well-fields";
import { describeWellIssue } from "../../../presentation/geometry-messages";
import { useQuantityFormatter } from "../../../state/use-settings";
import { DepthCauseControl } from "./depth-cause-control";
import { PassedPointsChoice } from "./passed-points-choice";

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
  // The TVD of a bit that is off bottom is rarely a surveyed one, so by default it does not become a station.
  const [isCorrection, setIsCorrection] = useState(isBitOffBottom(well));

  function selectCause({ mdBit }: BitDepth): DepthChangeCause {
    if (isCorrection) return "depthCorrected";
    return mdBit < well.mdBit ? "pulledOffBottom" : "drilledAhead";
  }

  function findIssue(depth: BitDepth): FormIssue<typeof BIT_DEPTH_FIELDS> | undefined {
    const result = updateBitDepth(well, depth, selectCause(depth));
    const error = result.ok ? undefined : result.errors[0];
    return error && { field: "point" in error ? "tvdBit" : "mdBit", ...describeWellIssue(error, formatter) };
  }

  function handleSave(depth: BitDepth): boolean | Promise<boolean> {
    const result = updateBitDepth(well, depth, selectCause(depth));
    return result.ok && onUpdate(result.value);
  }

  const form = useAppForm({ fields: BIT_DEPTH_FIELDS, unitSystem: well.unitSystem, initialValues: well, findIssue });
  const { mdBit = well.mdBit, tvdBit } = useFormValues(form);
  const isAboveBottom = canShortenHole(well, mdBit);
  const passedPoints = tvdBit === undefined ? [] : listPassedPoints(well, { ...well, mdBit, tvdBit });
  return (
    <FormSheet title="Update depth" form={form} onSave={handleSave} onClose={onClose}>
      <FieldRow form={form} names={["mdBit", "tvdBit"]} hasAutoFocus />
      {isAboveBottom && (
        <DepthCauseControl movementLabel="Pulled off bottom" isCorrection={isCorrection} onChange={setIsCorrection} />
      )}
      <PassedPointsChoice
        well={well}
        passedPoints={passedPoints}
        isCorrection={isCorrection}
        onChange={setIsCorrection}
      />
      <Caption>
        {isAboveBottom && !isCorrection
          ? `The hole stays ${formatter.formatText(well.mdBit, "length", "entered")} deep. The top pipe moves with the bit.`
          : "The top pipe moves with the bit, and so does the open hole while the bit is on bottom."}
      </Caption>
    </FormSheet>
  );
}
