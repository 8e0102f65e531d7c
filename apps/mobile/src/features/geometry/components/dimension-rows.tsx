import { UNITS } from "@standpipe/engine";
import type { ReactElement } from "react";
import type { FieldDefinitions, FieldName } from "../../../components/form/field-definitions";
import { FieldRow } from "../../../components/form/field-row";
import type { AppForm } from "../../../components/form/use-app-form";

interface DimensionRowsProps<Fields extends FieldDefinitions> {
  readonly form: AppForm<Fields>;
  readonly diameterNames: readonly FieldName<Fields>[];
  readonly lengthNames: readonly FieldName<Fields>[];
}

/** One row of fields, or two in millimetres: a picked 220.4974 mm does not fit a third of a phone's width. */
export function DimensionRows<Fields extends FieldDefinitions>({
  form,
  diameterNames,
  lengthNames,
}: DimensionRowsProps<Fields>): ReactElement {
  return form.units.display.units.diameter === UNITS.millimetre ? (
    <>
      <FieldRow form={form} names={diameterNames} />
      <FieldRow form={form} names={lengthNames} />
    </>
  ) : (
    <FieldRow form={form} names={[...diameterNames, ...lengthNames]} />
  );
}
