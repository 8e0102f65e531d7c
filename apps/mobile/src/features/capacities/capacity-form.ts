import { SIZE_DIAMETER_RANGE, validatePipeDiameters, type Diameters, type QuantityFormatter } from "@standpipe/engine";
import { NAME_FIELD, type FieldDefinitions, type FormIssue } from "../../components/form/field-definitions";
import { describeWellIssue } from "../../presentation/geometry-messages";

export const CAPACITY_FIELDS = {
  label: { ...NAME_FIELD, label: "Label" },
  outerDiameter: { kind: "quantity", label: "OD", range: SIZE_DIAMETER_RANGE },
  innerDiameter: { kind: "quantity", label: "ID", range: SIZE_DIAMETER_RANGE, isRequired: true },
} as const satisfies FieldDefinitions;

export function findCapacityIssue(
  { outerDiameter, innerDiameter }: Diameters,
  formatter: QuantityFormatter,
): FormIssue<typeof CAPACITY_FIELDS> | undefined {
  if (outerDiameter === undefined) return undefined;
  const [error] = validatePipeDiameters({ outerDiameter, innerDiameter });
  return error && { field: "innerDiameter", ...describeWellIssue(error, formatter) };
}
