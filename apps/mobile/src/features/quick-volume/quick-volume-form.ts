import { INPUT_RANGES, type QuickVolumeInput, type UnitSystem } from "@standpipe/engine";
import type { FieldDefinitions } from "../../components/form/field-definitions";
import type { AppForm } from "../../components/form/use-app-form";

export const QUICK_VOLUME_FIELDS = {
  holeDiameter: { kind: "quantity", label: "Hole ID", range: INPUT_RANGES.holeDiameter },
  length: { kind: "quantity", label: "Length", range: INPUT_RANGES.length },
  outerDiameter: { kind: "quantity", label: "Pipe OD", range: INPUT_RANGES.pipeDiameter },
  innerDiameter: { kind: "quantity", label: "Pipe ID", range: INPUT_RANGES.pipeDiameter },
  spm: { kind: "quantity", label: "Rate", range: INPUT_RANGES.pumpRate },
  outputPerStroke: { kind: "quantity", label: "Pump output", range: INPUT_RANGES.pumpOutput },
} as const satisfies FieldDefinitions;

export interface QuickVolumeFormProps {
  readonly form: AppForm<typeof QUICK_VOLUME_FIELDS>;
}

export type IntervalDiameters = Pick<QuickVolumeInput, "holeDiameter" | "outerDiameter" | "innerDiameter">;

export interface DiametersProps {
  readonly diameters: IntervalDiameters;
  readonly unitSystem: UnitSystem;
}
