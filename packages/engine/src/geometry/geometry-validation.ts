import { validateNonNegative, validatePositive, type InvalidValueError } from "../value-validation";
import type { HoleSection, StringComponent, WellModel } from "../well-model";
import { isLargerDiameter, validateClearance, type ClearanceError } from "./clearance";
import {
  extendsBelowRathole,
  findShoeSection,
  getBopDepth,
  getHoleDepth,
  getStringLength,
  isDeeper,
  isSameDepth,
  type DepthRange,
} from "./depths";
import { createHoleProfile, type HoleSpan } from "./profiles";
import { validateTrajectory, type TrajectoryError } from "./trajectory";

export interface IncompleteGeometryError extends DepthRange {
  readonly code: "geometryIncomplete";
  readonly cause: "noSections" | "noString" | "gap" | "stringBelowHole";
}

export type DimensionError =
  | InvalidValueError
  | { readonly code: "innerDiameterTooLarge"; readonly outerDiameter: number }
  | { readonly code: "bottomNotBelowTop"; readonly topMd: number };

export type GeometryError = DimensionError | ClearanceError | IncompleteGeometryError;

export type DepthError =
  | TrajectoryError
  | { readonly code: "shoeBelowBit"; readonly shoeMd: number; readonly mdBit: number }
  | { readonly code: "shoeAboveSeabed"; readonly seabedDepth: number };

export type GeometryWarning =
  | { readonly code: "stringLengthMismatch"; readonly stringLength: number; readonly mdBit: number }
  | { readonly code: "shoeDepthMismatch"; readonly shoeMd: number; readonly section: HoleSection }
  | { readonly code: "holeWiderThanShoe"; readonly holeDiameter: number; readonly shoeDiameter: number };

export function validatePipeDiameters({
  outerDiameter,
  innerDiameter,
}: Pick<StringComponent, "outerDiameter" | "innerDiameter">): DimensionError[] {
  const valueErrors = validatePositive({ outerDiameter, innerDiameter });
  if (valueErrors.length > 0) return valueErrors;
  return isLargerDiameter(outerDiameter, innerDiameter) ? [] : [{ code: "innerDiameterTooLarge", outerDiameter }];
}

export function validateSectionDepths({ topMd, bottomMd }: DepthRange): DimensionError[] {
  if (bottomMd <= topMd) return [{ code: "bottomNotBelowTop", topMd }];
  return validateNonNegative({ topMd, bottomMd });
}

function validateDimensions({ holeSections, stringComponents }: WellModel): DimensionError[] {
  const errors: DimensionError[] = [];
  for (const section of holeSections) {
    errors.push(...validateSectionDepths(section), ...validatePositive({ innerDiameter: section.innerDiameter }));
  }
  for (const component of stringComponents) {
    errors.push(...validatePipeDiameters(component), ...validatePositive({ length: component.length }));
  }
  return errors;
}

function validateCoverage(well: WellModel, holeProfile: readonly HoleSpan[]): IncompleteGeometryError[] {
  const code = "geometryIncomplete";
  const holeDepth = getHoleDepth(well);
  const stringLength = getStringLength(well);
  const errors = holeProfile
    .filter(({ section }) => !section)
    .map(({ topMd, bottomMd }): IncompleteGeometryError => ({ code, cause: "gap", topMd, bottomMd }));

  if (well.holeSections.every(({ kind }) => kind === "riser")) {
    errors.push({ code, cause: "noSections", topMd: holeDepth, bottomMd: well.mdBit });
  } else if (isDeeper(stringLength, holeDepth)) {
    errors.push({ code, cause: "stringBelowHole", topMd: holeDepth, bottomMd: stringLength });
  }
  if (well.stringComponents.length === 0) errors.push({ code, cause: "noString", topMd: 0, bottomMd: well.mdBit });
  return errors;
}

/** Returns every reason for which the well's volumes cannot be calculated. */
export function validateGeometry(
  well: WellModel,
  holeProfile: readonly HoleSpan[] = createHoleProfile(well),
): GeometryError[] {
  const dimensionErrors = validateDimensions(well);
  if (dimensionErrors.length > 0) return dimensionErrors;
  return [...validateClearance(well, holeProfile), ...validateCoverage(well, holeProfile)];
}

/** Checks the bit, shoe, seabed and survey depths against each other. */
export function validateWellDepths(well: WellModel): DepthError[] {
  const { shoeMd, shoeTvd, mdBit } = well;
  const seabedDepth = getBopDepth(well);
  if (isDeeper(shoeMd, mdBit)) return [{ code: "shoeBelowBit", shoeMd, mdBit }];
  if (well.bopType === "subsea" && !isDeeper(shoeTvd, seabedDepth)) return [{ code: "shoeAboveSeabed", seabedDepth }];
  return validateTrajectory(well);
}

/** Only underreaming gives a hole that is wider than the shoe above it. */
function listHoleSizeWarnings({ holeSections, unitSystem }: WellModel, shoeSection: HoleSection): GeometryWarning[] {
  const shoeDiameter = shoeSection.innerDiameter;
  const widerHole = holeSections.find(
    (section) =>
      section.kind === "openHole" &&
      isLargerDiameter(section.innerDiameter, shoeDiameter) &&
      extendsBelowRathole(section, shoeSection.bottomMd, unitSystem),
  );
  return widerHole ? [{ code: "holeWiderThanShoe", holeDiameter: widerHole.innerDiameter, shoeDiameter }] : [];
}

export function listGeometryWarnings(well: WellModel): GeometryWarning[] {
  const { mdBit, shoeMd } = well;
  const stringLength = getStringLength(well);
  const section = findShoeSection(well);
  const warnings: GeometryWarning[] = [];
  if (section && !isSameDepth(section.bottomMd, shoeMd)) warnings.push({ code: "shoeDepthMismatch", shoeMd, section });
  if (section) warnings.push(...listHoleSizeWarnings(well, section));
  if (stringLength > 0 && !isSameDepth(stringLength, mdBit))
    warnings.push({ code: "stringLengthMismatch", stringLength, mdBit });
  return warnings;
}
