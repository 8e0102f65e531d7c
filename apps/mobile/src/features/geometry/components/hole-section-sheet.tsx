import {
  addHoleSection,
  removeHoleSection,
  replaceHoleSection,
  suggestHoleSection,
  type HoleSection,
} from "@standpipe/engine";
import type { ReactElement } from "react";
import { FieldRow } from "../../../components/form/field-row";
import { FormSheet } from "../../../components/form/form-sheet";
import { useAppForm, useFormValue } from "../../../components/form/use-app-form";
import { useQuantityFormatter } from "../../../state/use-settings";
import type { Well } from "../../../state/well-assembly";
import { createHoleTarget, SizePicker } from "../../capacities";
import { findHoleSectionIssue, HOLE_SECTION_FIELDS } from "../geometry-forms";
import { useGeometryUpdates } from "../use-geometry-updates";
import { DimensionRows } from "./dimension-rows";
import type { ItemSheetProps } from "./item-sheet-props";

export function HoleSectionSheet({ well, itemIndex, onClose }: ItemSheetProps): ReactElement {
  const formatter = useQuantityFormatter(well.unitSystem);
  const { saveGeometry, confirmRemoval } = useGeometryUpdates();
  const isNew = itemIndex === undefined;

  function applySection(section: HoleSection): Well {
    return isNew ? addHoleSection(well, section) : replaceHoleSection(well, section, itemIndex);
  }

  const form = useAppForm({
    fields: HOLE_SECTION_FIELDS,
    unitSystem: well.unitSystem,
    initialValues: isNew ? suggestHoleSection(well) : well.holeSections[itemIndex],
    findIssue: (section) => findHoleSectionIssue(section, { well, editedWell: applySection(section), formatter }),
  });
  const kind = useFormValue(form, "kind");

  return (
    <FormSheet
      title={isNew ? "Add section" : "Edit section"}
      form={form}
      onSave={(section) => saveGeometry(applySection(section))}
      onDelete={isNew ? undefined : () => confirmRemoval("section", removeHoleSection(well, itemIndex))}
      onClose={onClose}
    >
      <FieldRow form={form} names={["kind"]} />
      <SizePicker targets={[createHoleTarget(form, "innerDiameter", kind)]} unitSystem={well.unitSystem} />
      <DimensionRows form={form} diameterNames={["innerDiameter"]} lengthNames={["topMd", "bottomMd"]} />
    </FormSheet>
  );
}
