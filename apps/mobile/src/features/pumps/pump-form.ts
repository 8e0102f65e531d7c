import { calculatePumpOutput, INPUT_RANGES, PUMP_RANGES, type PumpType, type UnitSystem } from "@standpipe/engine";
import {
  NAME_FIELD,
  type FieldDefinitions,
  type FormIssue,
  type FormValues,
} from "../../components/form/field-definitions";
import { createOptions } from "../../presentation/labels";
import type { Pump } from "../../storage/schemas/pump";

export const PUMP_TYPE_LABELS: Readonly<Record<PumpType, string>> = {
  triplex: "Triplex",
  duplex: "Duplex",
  direct: "Known output",
};

const CALCULATED_PUMP_FIELD = {
  kind: "quantity",
  isRequired: true,
  activeWhen: { field: "pumpType", values: ["triplex", "duplex"] },
} as const;

export const PUMP_FIELDS = {
  name: { ...NAME_FIELD, label: "Pump name" },
  pumpType: { kind: "choice", label: "Pump type", options: createOptions(PUMP_TYPE_LABELS) },
  linerDiameter: { ...CALCULATED_PUMP_FIELD, label: "Liner", range: PUMP_RANGES.linerDiameter },
  strokeLength: { ...CALCULATED_PUMP_FIELD, label: "Stroke length", range: PUMP_RANGES.strokeLength },
  rodDiameter: {
    ...CALCULATED_PUMP_FIELD,
    label: "Rod",
    range: PUMP_RANGES.rodDiameter,
    activeWhen: { field: "pumpType", values: ["duplex"] },
  },
  efficiencyPct: { ...CALCULATED_PUMP_FIELD, label: "Efficiency", range: PUMP_RANGES.efficiencyPct },
  outputPerStroke: {
    kind: "quantity",
    label: "Output per stroke",
    range: INPUT_RANGES.pumpOutput,
    isRequired: true,
    activeWhen: { field: "pumpType", values: ["direct"] },
  },
} as const satisfies FieldDefinitions;

export type PumpFormValues = FormValues<typeof PUMP_FIELDS>;

export function getInitialPumpValues(pump: Pump | undefined, pumps: readonly Pump[]): Partial<PumpFormValues> {
  // A known output is stored with 100% efficiency, which says nothing about the pump itself.
  if (pump) return { ...pump, efficiencyPct: pump.pumpType === "direct" ? undefined : pump.efficiencyPct };

  const names = pumps.map(({ name }) => name);
  let pumpNumber = 1;
  while (names.includes(`Pump ${pumpNumber}`)) pumpNumber += 1;
  return { name: `Pump ${pumpNumber}`, pumpType: "triplex" };
}

/** Returns undefined while an input is missing or the rod does not fit the liner. */
export function resolvePumpOutput(values: Partial<PumpFormValues>, unitSystem: UnitSystem): number | undefined {
  const { pumpType, linerDiameter, strokeLength, rodDiameter, efficiencyPct } = values;
  if (pumpType === undefined || pumpType === "direct") return values.outputPerStroke;
  if (linerDiameter === undefined || strokeLength === undefined || efficiencyPct === undefined) return undefined;
  if (pumpType === "duplex" && rodDiameter === undefined) return undefined;
  const result = calculatePumpOutput({ pumpType, linerDiameter, strokeLength, rodDiameter, efficiencyPct, unitSystem });
  return result.ok ? result.value : undefined;
}

export function findPumpIssue(
  values: PumpFormValues,
  unitSystem: UnitSystem,
): FormIssue<typeof PUMP_FIELDS> | undefined {
  return resolvePumpOutput(values, unitSystem) === undefined
    ? { field: "rodDiameter", title: "Rod must be smaller than the liner" }
    : undefined;
}
