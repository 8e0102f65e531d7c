import { INPUT_RANGES, type KillPlan, type KillStageName } from "@standpipe/engine";
import type { ChoiceOption, Message } from "@standpipe/ui";
import type { FieldDefinitions, FormIssue, FormValues } from "../../components/form/field-definitions";
import { getStageLabel, READING_VALUE_NAMES } from "../../presentation/kill-log/log-entries";
import { MAXIMUM_NOTE_LENGTH } from "../../storage/schemas/kill-log";

interface StageField {
  readonly kind: "choice";
  readonly label: string;
  readonly options: readonly ChoiceOption<KillStageName>[];
}

interface StrokesIssue extends Message {
  readonly field: "strokes";
}

export const COUNTER_FIELDS = {
  strokes: { kind: "quantity", label: "Rig counter", range: INPUT_RANGES.strokes, isRequired: true },
} as const satisfies FieldDefinitions;

export const READING_FIELDS = {
  drillPipePressure: { kind: "quantity", label: "Drill pipe pressure", range: INPUT_RANGES.pressure },
  casingPressure: { kind: "quantity", label: "Casing pressure", range: INPUT_RANGES.pressure },
  pitGain: { kind: "quantity", label: "Pit gain", range: INPUT_RANGES.pitGain },
  strokes: { ...COUNTER_FIELDS.strokes, label: "Strokes" },
  pumpState: {
    kind: "choice",
    label: "Read with",
    options: [
      { value: "on", label: "Circulating" },
      { value: "off", label: "Shut in" },
    ],
  },
  note: { kind: "text", label: "Note", maximumLength: MAXIMUM_NOTE_LENGTH },
} as const satisfies FieldDefinitions;

export type ReadingFields = typeof READING_FIELDS & { readonly stageName: StageField };

/** The counter starts from 0 in each stage, so a count also needs its stage. */
export function createStageField(plan: KillPlan): StageField {
  return {
    kind: "choice",
    label: "Counting in",
    options: plan.stages.map(({ name }) => ({ value: name, label: getStageLabel(plan, name) })),
  };
}

export function findStrokesIssue({ strokes }: FormValues<typeof COUNTER_FIELDS>): StrokesIssue | undefined {
  return Number.isInteger(strokes)
    ? undefined
    : { field: "strokes", title: "Strokes are a whole number", detail: "Type the count without a point or a comma." };
}

export function findReadingIssue(
  values: FormValues<typeof READING_FIELDS>,
): FormIssue<typeof READING_FIELDS> | undefined {
  const isEmpty = values.note === undefined && READING_VALUE_NAMES.every((name) => values[name] === undefined);
  return isEmpty
    ? { field: "drillPipePressure", title: "Enter a pressure, the pit gain or a note" }
    : findStrokesIssue(values);
}
