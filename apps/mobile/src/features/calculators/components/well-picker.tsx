import { Card, LabeledControl, SelectField, type SelectOption } from "@standpipe/ui";
import type { ReactNode } from "react";
import { useWellRecords } from "../../../state/use-wells";
import type { ControllerProps } from "../use-calculator-controller";

const LABEL = "Fill from a well";
const NO_WELL_OPTION: SelectOption = { value: "none", label: "No well" };

export function WellPicker({ controller: { setup, selectWell } }: ControllerProps): ReactNode {
  const records = useWellRecords();
  if (records.length === 0) return null;

  return (
    <Card>
      <LabeledControl label={LABEL}>
        <SelectField
          label={LABEL}
          options={[NO_WELL_OPTION, ...records.map(({ id, name }) => ({ value: id, label: name }))]}
          value={setup.wellData?.well.id ?? NO_WELL_OPTION.value}
          onChange={(wellId) => selectWell(records.find(({ id }) => id === wellId))}
        />
      </LabeledControl>
    </Card>
  );
}
