import {
  addStringComponent,
  removeStringComponent,
  replaceStringComponent,
  suggestStringComponent,
  type StringComponent,
} from "@standpipe/engine";
import { useState, type ReactElement } from "react";
import { FieldRow } from "../../../components/form/field-row";
import { FormSheet } from "../../../components/form/form-sheet";
import { useAppForm, useFormValue } from "../../../components/form/use-app-form";
import { useQuantityFormatter } from "../../../state/use-settings";
import type { Well } from "../../../state/well-assembly";
import { createPipeTarget, SizePicker } from "../../capacities";
import { findStringComponentIssue, STRING_COMPONENT_FIELDS } from "../geometry-forms";
import { useGeometryUpdates } from "../use-geometry-updates";
import { DimensionRows } from "./dimension-rows";
import type { ItemSheetProps } from "./item-sheet-props";
import { StringPositionControl } from "./string-position-control";

export function StringComponentSheet({ well, itemIndex, onClose }: ItemSheetProps): ReactElement {
  const formatter = useQuantityFormatter(well.unitSystem);
  const { saveGeometry, confirmRemoval } = useGeometryUpdates();
  const [targetIndex, setTargetIndex] = useState(itemIndex ?? 0);
  const isNew = itemIndex === undefined;
  const wellWithoutComponent = isNew ? well : removeStringComponent(well, itemIndex);

  function applyComponent(component: StringComponent): Well {
    return isNew
      ? addStringComponent(well, component)
      : replaceStringComponent(well, component, itemIndex, targetIndex);
  }

  const form = useAppForm({
    fields: STRING_COMPONENT_FIELDS,
    unitSystem: well.unitSystem,
    initialValues: isNew ? suggestStringComponent(well) : well.stringComponents[itemIndex],
    findIssue: (component) =>
      findStringComponentIssue(component, { well, editedWell: applyComponent(component), formatter }),
  });
  const kind = useFormValue(form, "kind");

  return (
    <FormSheet
      title={isNew ? "Add component" : "Edit component"}
      form={form}
      onSave={(component) => saveGeometry(applyComponent(component))}
      onDelete={isNew ? undefined : () => confirmRemoval("component", wellWithoutComponent)}
      onClose={onClose}
    >
      <FieldRow form={form} names={["kind"]} />
      <SizePicker targets={[createPipeTarget(form, kind)]} unitSystem={well.unitSystem} />
      <DimensionRows form={form} diameterNames={["outerDiameter", "innerDiameter"]} lengthNames={["length"]} />
      {!isNew && well.stringComponents.length > 1 && (
        <StringPositionControl
          otherComponents={wellWithoutComponent.stringComponents}
          index={targetIndex}
          onChange={setTargetIndex}
        />
      )}
    </FormSheet>
  );
}
