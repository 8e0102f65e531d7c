import { INPUT_RANGES, type LeakOffTest } from "@standpipe/engine";
import type { FieldDefinitions, FormValues } from "../../components/form/field-definitions";
import { MUD_WEIGHT_FIELD, PRE_KICK_FIELDS } from "../../components/form/well-fields";

export const SLOW_RATE_FIELDS = {
  scrPressure: { ...PRE_KICK_FIELDS.scrPressure, isRequired: true },
  scrSpm: { ...PRE_KICK_FIELDS.scrSpm, isRequired: true },
  chokeLineFriction: PRE_KICK_FIELDS.chokeLineFriction,
} as const satisfies FieldDefinitions;

const PRESSURE_TEST_ONLY = { field: "kind", values: ["pressure"] };

export const LEAK_OFF_FIELDS = {
  kind: {
    kind: "choice",
    label: "Entered as",
    options: [
      { value: "density", label: "Mud weight" },
      { value: "pressure", label: "Test pressure" },
    ],
  },
  lotEmw: { ...PRE_KICK_FIELDS.lotEmw, isRequired: true, activeWhen: { field: "kind", values: ["density"] } },
  testPressure: {
    kind: "quantity",
    label: "Surface pressure",
    range: INPUT_RANGES.pumpPressure,
    isRequired: true,
    activeWhen: PRESSURE_TEST_ONLY,
  },
  testMudWeight: { ...MUD_WEIGHT_FIELD, label: "Test mud weight", activeWhen: PRESSURE_TEST_ONLY },
} as const satisfies FieldDefinitions;

/** Returns undefined while a field is missing. */
export function createLeakOffTest({
  lotEmw,
  testPressure,
  testMudWeight,
}: Partial<FormValues<typeof LEAK_OFF_FIELDS>>): LeakOffTest | undefined {
  if (lotEmw !== undefined) return { kind: "density", lotEmw };
  return testPressure === undefined || testMudWeight === undefined
    ? undefined
    : { kind: "pressure", testPressure, testMudWeight };
}
