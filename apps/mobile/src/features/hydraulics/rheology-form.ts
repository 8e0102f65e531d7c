import {
  fitPowerLaws,
  RHEOLOGY_RANGES,
  type QuantityFormatter,
  type Rheology,
  type RheologyError,
  type UnitSystem,
} from "@standpipe/engine";
import type { FieldDefinitions, FormIssue, FormValues } from "../../components/form/field-definitions";

const BINGHAM_FIELD = {
  kind: "quantity",
  isRequired: true,
  activeWhen: { field: "kind", values: ["bingham"] },
} as const;

const READING_FIELD = {
  kind: "quantity",
  range: RHEOLOGY_RANGES.dialReading,
  isRequired: true,
  activeWhen: { field: "kind", values: ["readings"] },
} as const;

export const RHEOLOGY_FIELDS = {
  kind: {
    kind: "choice",
    label: "Entered as",
    options: [
      { value: "bingham", label: "PV and YP" },
      { value: "readings", label: "Dial readings" },
    ],
  },
  plasticViscosity: { ...BINGHAM_FIELD, label: "PV", range: RHEOLOGY_RANGES.plasticViscosity },
  yieldPoint: { ...BINGHAM_FIELD, label: "YP", range: RHEOLOGY_RANGES.yieldPoint },
  reading600: { ...READING_FIELD, label: "600 rpm reading" },
  reading300: { ...READING_FIELD, label: "300 rpm reading" },
  reading3: { kind: "quantity", label: "3 rpm reading", range: RHEOLOGY_RANGES.dialReading },
} as const satisfies FieldDefinitions;

type RheologyValues = FormValues<typeof RHEOLOGY_FIELDS>;
type RheologyIssue = FormIssue<typeof RHEOLOGY_FIELDS>;

/** Returns undefined while a field is missing. */
export function createRheology(values: RheologyValues): Rheology | undefined {
  const { plasticViscosity, yieldPoint, reading600, reading300, reading3 } = values;
  if (plasticViscosity !== undefined && yieldPoint !== undefined)
    return { kind: "bingham", plasticViscosity, yieldPoint, reading3 };
  if (reading600 === undefined || reading300 === undefined) return undefined;
  return { kind: "readings", reading600, reading300, reading3 };
}

function describeRheologyError(
  error: RheologyError,
  { kind }: Rheology,
  { formatText }: QuantityFormatter,
): RheologyIssue {
  if (!("reading300" in error)) return { field: "reading3", title: "Readings must be above 0" };

  const reading300Text = `the 300 rpm reading (${formatText(error.reading300, "count")}${kind === "bingham" ? ", from PV and YP" : ""})`;
  switch (error.code) {
    case "reading600TooLow":
      return kind === "bingham"
        ? {
            field: "plasticViscosity",
            title: "PV is too low for this YP",
            detail: "Check both against the mud report.",
          }
        : {
            field: "reading600",
            title: "600 rpm reading is too low",
            detail: `It must be well above ${reading300Text}.`,
          };
    case "reading600TooHigh":
      return {
        field: "reading600",
        title: "600 rpm reading is too high",
        detail: `It can be at most twice ${reading300Text}.`,
      };
    case "reading3TooHigh":
      return {
        field: "reading3",
        title: "3 rpm reading is too high",
        detail: `It must be well below ${reading300Text}.`,
      };
    case "reading3TooLow":
      return {
        field: "reading3",
        title: "3 rpm reading is too low",
        detail: `It must be at least 1% of ${reading300Text}.`,
      };
  }
}

export function findRheologyIssue(
  values: RheologyValues,
  unitSystem: UnitSystem,
  formatter: QuantityFormatter,
): RheologyIssue | undefined {
  const rheology = createRheology(values);
  if (!rheology) return undefined;
  const result = fitPowerLaws(rheology, unitSystem);
  return result.ok ? undefined : result.errors.map((error) => describeRheologyError(error, rheology, formatter))[0];
}

/** Returns "PV 26 cP · YP 14 lb/100ft² · 8 at 3 rpm". */
export function describeRheology(rheology: Rheology, { formatText }: QuantityFormatter): string {
  const describeReading = (rpm: number, reading: number): string =>
    `${formatText(reading, "count", "entered")} at ${rpm} rpm`;
  const parts =
    rheology.kind === "bingham"
      ? [
          `PV ${formatText(rheology.plasticViscosity, "viscosity", "entered")}`,
          `YP ${formatText(rheology.yieldPoint, "yieldPoint", "entered")}`,
        ]
      : [describeReading(600, rheology.reading600), describeReading(300, rheology.reading300)];
  if (rheology.reading3 !== undefined) parts.push(describeReading(3, rheology.reading3));
  return parts.join(" · ");
}
