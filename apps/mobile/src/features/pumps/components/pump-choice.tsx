import { SegmentedControl } from "@standpipe/ui";
import type { ReactNode } from "react";
import { useCollection } from "../../../state/app-store-context";

interface PumpChoiceProps {
  readonly pumpId: string | undefined;
  readonly onChange: (pumpId: string) => void;
}

/** Selects a pump inside a Sheet, where PumpPicker's dropdown cannot be used. Shows nothing without pumps. */
export function PumpChoice({ pumpId, onChange }: PumpChoiceProps): ReactNode {
  const options = useCollection("pumps").map(({ id, name }) => ({ value: id, label: name }));
  return options.length > 0 && <SegmentedControl label="Pump" options={options} value={pumpId} onChange={onChange} />;
}
