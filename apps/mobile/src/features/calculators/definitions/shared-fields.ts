import { CALCULATOR_RANGES, INPUT_RANGES } from "@standpipe/engine";
import type { FieldDefinitions } from "../../../components/form/field-definitions";
import { BIT_DEPTH_FIELDS, MUD_WEIGHT_FIELD, PRE_KICK_FIELDS } from "../../../components/form/well-fields";

/** No calculator field is required: each figure names the inputs that it lacks. */
export const SHARED_FIELDS = {
  mudWeight: { ...MUD_WEIGHT_FIELD, isRequired: false },
  tvdBit: { ...BIT_DEPTH_FIELDS.tvdBit, isRequired: false },
  shoeTvd: { kind: "quantity", label: "Shoe TVD", range: INPUT_RANGES.length },
  lotEmw: PRE_KICK_FIELDS.lotEmw,
  holeDiameter: { kind: "quantity", label: "Hole ID", range: INPUT_RANGES.holeDiameter },
  pipeCapacity: { kind: "quantity", label: "Pipe capacity", range: CALCULATOR_RANGES.capacity },
} as const satisfies FieldDefinitions;
