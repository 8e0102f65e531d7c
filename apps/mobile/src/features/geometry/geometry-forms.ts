import {
  findIntroducedClearanceError,
  INPUT_RANGES,
  isSameDepth,
  validatePipeDiameters,
  validateSectionDepths,
  validateTrajectory,
  type HoleSection,
  type QuantityFormatter,
  type StringComponent,
  type SurveyStation,
  type WellModel,
} from "@standpipe/engine";
import type { FieldDefinitions, FormIssue } from "../../components/form/field-definitions";
import { describeWellIssue } from "../../presentation/geometry-messages";
import { createOptions, HOLE_SECTION_LABELS, STRING_COMPONENT_LABELS } from "../../presentation/labels";

export const HOLE_SECTION_FIELDS = {
  kind: {
    kind: "choice",
    label: "Section type",
    options: createOptions(HOLE_SECTION_LABELS).filter(({ value }) => value !== "riser"),
  },
  innerDiameter: { kind: "quantity", label: "ID", range: INPUT_RANGES.holeDiameter, isRequired: true },
  topMd: { kind: "quantity", label: "Top MD", range: INPUT_RANGES.depth, isRequired: true },
  bottomMd: { kind: "quantity", label: "Bottom MD", range: INPUT_RANGES.length, isRequired: true },
} as const satisfies FieldDefinitions;

export const STRING_COMPONENT_FIELDS = {
  kind: { kind: "choice", label: "Component type", options: createOptions(STRING_COMPONENT_LABELS) },
  outerDiameter: { kind: "quantity", label: "OD", range: INPUT_RANGES.pipeDiameter, isRequired: true },
  innerDiameter: { kind: "quantity", label: "ID", range: INPUT_RANGES.pipeDiameter, isRequired: true },
  length: { kind: "quantity", label: "Length", range: INPUT_RANGES.length, isRequired: true },
} as const satisfies FieldDefinitions;

export const SURVEY_STATION_FIELDS = {
  md: { kind: "quantity", label: "MD", range: INPUT_RANGES.length, isRequired: true },
  tvd: { kind: "quantity", label: "TVD", range: INPUT_RANGES.length, isRequired: true },
} as const satisfies FieldDefinitions;

interface WellEdit {
  readonly well: WellModel;
  readonly editedWell: WellModel;
  readonly formatter: QuantityFormatter;
}

export function findHoleSectionIssue(
  section: HoleSection,
  { well, editedWell, formatter }: WellEdit,
): FormIssue<typeof HOLE_SECTION_FIELDS> | undefined {
  const [depthError] = validateSectionDepths(section);
  const error = depthError ?? findIntroducedClearanceError(well, editedWell);
  return error && { field: depthError ? "bottomMd" : "innerDiameter", ...describeWellIssue(error, formatter) };
}

export function findStringComponentIssue(
  component: StringComponent,
  { well, editedWell, formatter }: WellEdit,
): FormIssue<typeof STRING_COMPONENT_FIELDS> | undefined {
  const [diameterError] = validatePipeDiameters(component);
  const error = diameterError ?? findIntroducedClearanceError(well, editedWell);
  return error && { field: diameterError ? "innerDiameter" : "outerDiameter", ...describeWellIssue(error, formatter) };
}

export function findSurveyStationIssue(
  station: SurveyStation,
  editedWell: WellModel,
  formatter: QuantityFormatter,
): FormIssue<typeof SURVEY_STATION_FIELDS> | undefined {
  if (editedWell.surveyStations.filter(({ md }) => isSameDepth(md, station.md)).length > 1) {
    return { field: "md", title: "There is already a station at this MD" };
  }
  const [error] = validateTrajectory(editedWell);
  return error && { field: "tvd", ...describeWellIssue(error, formatter) };
}
