import { INPUT_RANGES } from "@standpipe/engine";
import type { FieldDefinitions } from "./field-definitions";

export const BIT_DEPTH_FIELDS = {
  mdBit: { kind: "quantity", label: "Bit MD", range: INPUT_RANGES.length, isRequired: true },
  tvdBit: { kind: "quantity", label: "Bit TVD", range: INPUT_RANGES.length, isRequired: true },
} as const satisfies FieldDefinitions;

export const MUD_WEIGHT_FIELD = {
  kind: "quantity",
  label: "Mud weight",
  range: INPUT_RANGES.mudWeight,
  isRequired: true,
} as const;

/** The values that a well records before a kick, and that a kill sheet's form can change. */
export const PRE_KICK_FIELDS = {
  scrPressure: { kind: "quantity", label: "Slow rate pressure", range: INPUT_RANGES.pumpPressure },
  scrSpm: { kind: "quantity", label: "Slow rate", range: INPUT_RANGES.pumpRate },
  chokeLineFriction: { kind: "quantity", label: "Choke line friction", range: INPUT_RANGES.pressure },
  lotEmw: { kind: "quantity", label: "LOT/FIT mud weight", range: INPUT_RANGES.mudWeight, prefillRounding: "down" },
  chokeLineId: { kind: "quantity", label: "Choke line ID", range: INPUT_RANGES.chokeLineDiameter },
  chokeLineLength: { kind: "quantity", label: "Choke line length", range: INPUT_RANGES.length },
  surfaceLineVolume: { kind: "quantity", label: "Surface line volume", range: INPUT_RANGES.surfaceLineVolume },
  activePitVolume: { kind: "quantity", label: "Active pit volume", range: INPUT_RANGES.volume },
} as const satisfies FieldDefinitions;
