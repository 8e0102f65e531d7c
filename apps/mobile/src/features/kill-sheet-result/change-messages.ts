import type { QuantityFormatter, SnapshotChange } from "@standpipe/engine";
import { SHEET_INPUTS } from "../../presentation/kill-sheet/input-figures";

interface ChangeDescription {
  readonly label: string;
  readonly text: string;
}

const STRUCTURE_LABELS = {
  bopType: "BOP type",
  holeSections: "Hole sections",
  stringComponents: "Drill string",
  surveyStations: "Survey stations",
} as const;

interface ValueChange {
  readonly property: keyof typeof SHEET_INPUTS;
  readonly oldValue?: number;
  readonly newValue?: number;
}

function describeValueChange(
  { property, oldValue, newValue }: ValueChange,
  { formatText }: QuantityFormatter,
): ChangeDescription {
  const { label, quantity } = SHEET_INPUTS[property];
  const formatValue = (value: number | undefined): string =>
    value === undefined ? "none" : formatText(value, quantity, "entered");
  return { label, text: `${formatValue(oldValue)} → ${formatValue(newValue)}` };
}

export function describeSnapshotChange(change: SnapshotChange, formatter: QuantityFormatter): ChangeDescription {
  return change.kind === "value"
    ? describeValueChange(change, formatter)
    : { label: STRUCTURE_LABELS[change.property], text: "Changed" };
}
