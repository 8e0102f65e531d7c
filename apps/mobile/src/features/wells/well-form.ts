import {
  findIntroducedClearanceError,
  INPUT_RANGES,
  moveOpenHoleBottom,
  synchronizeRiser,
  validateWellDepths,
  type DepthError,
  type QuantityFormatter,
} from "@standpipe/engine";
import {
  NAME_FIELD,
  type FieldDefinitions,
  type FieldName,
  type FormIssue,
  type FormValues,
} from "../../components/form/field-definitions";
import { BIT_DEPTH_FIELDS, MUD_WEIGHT_FIELD } from "../../components/form/well-fields";
import { describeWellIssue } from "../../presentation/geometry-messages";
import { BOP_TYPE_LABELS, createOptions } from "../../presentation/labels";
import type { NewWell } from "../../state/wells";

const SUBSEA_ONLY = { field: "bopType", values: ["subsea"] };

export const WELL_FIELDS = {
  name: { ...NAME_FIELD, label: "Well name" },
  bopType: { kind: "choice", label: "BOP type", options: createOptions(BOP_TYPE_LABELS), isDropdown: true },
  waterDepth: {
    kind: "quantity",
    label: "Water depth",
    range: INPUT_RANGES.waterDepth,
    isRequired: true,
    activeWhen: SUBSEA_ONLY,
  },
  airGap: { kind: "quantity", label: "Air gap", range: INPUT_RANGES.airGap, activeWhen: SUBSEA_ONLY },
  riserId: {
    kind: "quantity",
    label: "Riser ID",
    range: INPUT_RANGES.holeDiameter,
    isRequired: true,
    activeWhen: SUBSEA_ONLY,
  },
  ...BIT_DEPTH_FIELDS,
  shoeMd: { kind: "quantity", label: "Shoe MD", range: INPUT_RANGES.length, isRequired: true },
  shoeTvd: { kind: "quantity", label: "Shoe TVD", range: INPUT_RANGES.length, isRequired: true },
  mudWeight: MUD_WEIGHT_FIELD,
} as const satisfies FieldDefinitions;

export type WellFormValues = FormValues<typeof WELL_FIELDS>;

/** The part of a well that the form does not edit, and its earlier bit depth, if any. */
type WellBase = Omit<NewWell, keyof WellFormValues> & Partial<Pick<NewWell, "mdBit">>;

export function createEmptyWellBase(identity: Pick<WellBase, "id" | "unitSystem">): WellBase {
  return { ...identity, holeSections: [], stringComponents: [], surveyStations: [], slowRates: [] };
}

export function applyWellForm<Base extends WellBase>(base: Base, values: WellFormValues): Base & WellFormValues {
  const well = synchronizeRiser({ ...base, ...values });
  // A deeper bit has drilled more hole. A shallower one can be off bottom.
  return base.mdBit !== undefined && well.mdBit > base.mdBit ? moveOpenHoleBottom(well, well.mdBit) : well;
}

function selectDepthErrorField(error: DepthError): FieldName<typeof WELL_FIELDS> {
  if (error.code === "shoeBelowBit") return "shoeMd";
  return error.code !== "shoeAboveSeabed" && error.point.kind === "bit" ? "tvdBit" : "shoeTvd";
}

/** `oldWell` is undefined for a new well. */
export function findWellIssue(
  editedWell: NewWell,
  oldWell: NewWell | undefined,
  formatter: QuantityFormatter,
): FormIssue<typeof WELL_FIELDS> | undefined {
  const [depthError] = validateWellDepths(editedWell);
  if (depthError) return { field: selectDepthErrorField(depthError), ...describeWellIssue(depthError, formatter) };

  const clearanceError = oldWell && findIntroducedClearanceError(oldWell, editedWell);
  return (
    clearanceError && {
      field: clearanceError.section.kind === "riser" ? "riserId" : "mdBit",
      ...describeWellIssue(clearanceError, formatter),
    }
  );
}
