import { NOZZLE_RANGES, validateNozzleGroup, type NozzleGroup, type QuantityFormatter } from "@standpipe/engine";
import type { FormIssue, FormValues, QuantityFieldDefinition } from "../../components/form/field-definitions";

/** The field names of each row of the form. A row holds the nozzles of one size. */
export const NOZZLE_ROWS = [1, 2, 3, 4].map((rowNumber) => ({
  rowNumber,
  countName: `count${rowNumber}`,
  sizeName: `size${rowNumber}`,
}));

export const NOZZLE_FIELDS: Readonly<Record<string, QuantityFieldDefinition>> = Object.fromEntries(
  NOZZLE_ROWS.flatMap(({ rowNumber, countName, sizeName }): [string, QuantityFieldDefinition][] => [
    [countName, { kind: "quantity", label: `Count ${rowNumber}`, range: NOZZLE_RANGES.count }],
    [sizeName, { kind: "quantity", label: `Size ${rowNumber}`, range: NOZZLE_RANGES.size }],
  ]),
);

type NozzleValues = Partial<FormValues<typeof NOZZLE_FIELDS>>;

export function createNozzleValues(nozzles: readonly NozzleGroup[]): NozzleValues {
  return Object.fromEntries(
    NOZZLE_ROWS.flatMap(({ countName, sizeName }, index) => [
      [countName, nozzles[index]?.count],
      [sizeName, nozzles[index]?.size],
    ]),
  );
}

/** Returns the rows that have both a count and a size. */
export function listNozzleGroups(values: NozzleValues): NozzleGroup[] {
  return NOZZLE_ROWS.flatMap(({ countName, sizeName }) => {
    const { [countName]: count, [sizeName]: size } = values;
    return count === undefined || size === undefined ? [] : [{ count, size }];
  });
}

export function findNozzleIssue(values: NozzleValues): FormIssue<typeof NOZZLE_FIELDS> | undefined {
  for (const { rowNumber, countName, sizeName } of NOZZLE_ROWS) {
    const { [countName]: count, [sizeName]: size } = values;
    if (count === undefined && size === undefined) continue;
    if (count === undefined) return { field: countName, title: `Enter count ${rowNumber}` };
    if (size === undefined) return { field: sizeName, title: `Enter size ${rowNumber}` };
    if (validateNozzleGroup({ count, size }).length > 0)
      return { field: countName, title: `Count ${rowNumber} must be a whole number` };
  }
  return listNozzleGroups(values).length > 0 ? undefined : { field: "count1", title: "Enter a count and a size" };
}

/** Returns "2 × 12/32 + 1 × 14/32". */
export function describeNozzles(nozzles: readonly NozzleGroup[], { formatQuantity }: QuantityFormatter): string {
  return nozzles
    .map(({ count, size }) => {
      const { value, unit } = formatQuantity(size, "nozzleSize", "entered");
      return `${count} × ${value}${unit}`;
    })
    .join(" + ");
}
