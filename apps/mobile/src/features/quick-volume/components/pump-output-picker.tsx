import { useState, type ReactElement } from "react";
import { useFormValue } from "../../../components/form/use-app-form";
import { useAppStore, useCollection } from "../../../state/app-store-context";
import { findPump, getPumpOutput } from "../../../state/pumps";
import { PumpPicker } from "../../pumps";
import type { QuickVolumeFormProps } from "../quick-volume-form";

/** Fills the pump output from a saved pump, and names that pump for as long as the field holds its output. */
export function PumpOutputPicker({ form }: QuickVolumeFormProps): ReactElement {
  const { unitSystem } = form.units;
  const appStore = useAppStore();
  const [pumpId, setPumpId] = useState<string>();
  const pump = findPump(useCollection("pumps"), pumpId);
  const outputPerStroke = useFormValue(form, "outputPerStroke");

  function handleChange(newPumpId: string): void {
    // A pump that was added in the picker is newer than this render's list.
    const newPump = findPump(appStore.getState().records.pumps, newPumpId);
    form.setValues({ outputPerStroke: getPumpOutput(newPump, unitSystem) });
    setPumpId(newPumpId);
  }

  const holdsPumpOutput = outputPerStroke === getPumpOutput(pump, unitSystem);
  return <PumpPicker pumpId={holdsPumpOutput ? pumpId : undefined} onChange={handleChange} />;
}
