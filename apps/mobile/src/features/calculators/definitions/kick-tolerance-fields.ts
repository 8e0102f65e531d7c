import { CALCULATOR_RANGES, INPUT_RANGES } from "@standpipe/engine";
import type { FieldDefinitions } from "../../../components/form/field-definitions";
import type { CalculatorContext } from "../calculator";
import { SHARED_FIELDS } from "./shared-fields";

export const KICK_TOLERANCE_FIELDS = {
  kickIntensity: { kind: "quantity", label: "Kick intensity", range: CALCULATOR_RANGES.kickIntensity },
  influxGradient: { kind: "quantity", label: "Influx gradient", range: CALCULATOR_RANGES.gradient },
  mudWeight: SHARED_FIELDS.mudWeight,
  lotEmw: SHARED_FIELDS.lotEmw,
  shoeTvd: SHARED_FIELDS.shoeTvd,
  tvdBit: SHARED_FIELDS.tvdBit,
  holeDiameter: SHARED_FIELDS.holeDiameter,
  pipeDiameter: { kind: "quantity", label: "Pipe OD", range: INPUT_RANGES.pipeDiameter },
  bhaDiameter: { kind: "quantity", label: "BHA OD", range: INPUT_RANGES.pipeDiameter },
  bhaLength: { kind: "quantity", label: "BHA length", range: INPUT_RANGES.depth },
} as const satisfies FieldDefinitions;

export type KickToleranceContext = CalculatorContext<typeof KICK_TOLERANCE_FIELDS>;
