import { INPUT_RANGES, type QuickVolumeInput } from "@standpipe/engine";
import type { FieldDefinitions } from "../../components/form/field-definitions";
import { useFormValue, type AppForm } from "../../components/form/use-app-form";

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

/** Returns the three diameters, and renders again only when one of them changes. */
export function useDiameters(form: QuickVolumeFormProps["form"]): IntervalDiameters {
  return {
    holeDiameter: useFormValue(form, "holeDiameter"),
    outerDiameter: useFormValue(form, "outerDiameter"),
    innerDiameter: useFormValue(form, "innerDiameter"),
  };
}
