import { Card, LabeledControl, SelectField, type SelectOption } from "@standpipe/ui";
import type { ReactNode } from "react";
import { useWatch } from "react-hook-form";
import { useWellRecords } from "../../../state/wells";
import type { ControllerProps } from "../use-calculator-controller";

const LABEL = "Fill from a well";
const NO_WELL_OPTION: SelectOption = { value: "none", label: "No well" };

export function WellPicker({ controller: { setup, form, selectWell } }: ControllerProps): ReactNode {
  const records = useWellRecords();
  const texts = useWatch({ control: form.control });
  if (records.length === 0) return null;

  function handleChange(wellId: string): void {
    const record = records.find(({ id }) => id === wellId);
    selectWell(record, texts);
  }

  return (
    <Card>
      <LabeledControl label={LABEL}>
        <SelectField
          label={LABEL}
          options={[NO_WELL_OPTION, ...records.map(({ id, name }) => ({ value: id, label: name }))]}
          value={setup.wellData?.well.id ?? NO_WELL_OPTION.value}
          onChange={handleChange}
        />
      </LabeledControl>
    </Card>
  );
}
