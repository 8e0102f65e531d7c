import { joinValueAndUnit } from "@standpipe/engine";
import { Button, LabeledControl, SelectField, type SelectOption } from "@standpipe/ui";
import { router } from "expo-router";
import { useState, type ReactElement } from "react";
import { useCollection } from "../../../state/app-store-context";
import { useDisplaySettings } from "../../../state/use-settings";
import { formatPumpOutput } from "../pump-formats";
import { PumpSheet } from "./pump-sheet";

const ADD_OPTION: SelectOption = { value: "add", label: "Add pump", icon: "plus" };
const MANAGE_OPTION: SelectOption = { value: "manage", label: "Edit pumps", icon: "pencil-outline" };

interface PumpPickerProps {
  readonly pumpId: string | undefined;
  readonly onChange: (pumpId: string) => void;
}

/** Selects a pump. A missing one can be added here, without leaving the screen. */
export function PumpPicker({ pumpId, onChange }: PumpPickerProps): ReactElement {
  const pumps = useCollection("pumps");
  const display = useDisplaySettings();
  const [isAdding, setIsAdding] = useState(false);
  const pumpOptions = pumps.map((pump) => ({
    value: pump.id,
    label: pump.name,
    description: joinValueAndUnit(formatPumpOutput(pump, display)),
  }));

  function handleChange(value: string): void {
    if (value === ADD_OPTION.value) setIsAdding(true);
    else if (value === MANAGE_OPTION.value) router.navigate("/pumps");
    else onChange(value);
  }

  return (
    <LabeledControl label="Pump">
      {pumps.length === 0 ? (
        <Button label="Add pump" icon="plus" variant="secondary" onPress={() => setIsAdding(true)} />
      ) : (
        <SelectField
          label="Pump"
          placeholder="Choose a pump"
          options={[...pumpOptions, ADD_OPTION, MANAGE_OPTION]}
          value={pumpId}
          onChange={handleChange}
        />
      )}
      {isAdding && <PumpSheet onSaved={({ id }) => onChange(id)} onClose={() => setIsAdding(false)} />}
    </LabeledControl>
  );
}
