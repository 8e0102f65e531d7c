import { validateNonNegative, validatePositive, type InvalidValueError } from "../value-validation";
import type { HoleSection, StringComponent, WellModel } from "../well-model";
import {
  findShoeSection,
  getBopDepth,
  getHoleDepth,
  getStringLength,
  isDeeper,
  isSameDepth,
  type DepthRange,
} from "./depths";
import { createHoleProfile, createStringProfile, type HoleSpan } from "./profiles";
import { validateTrajectory, type TrajectoryError } from "./trajectory";

export interface ClearanceError extends DepthRange {
  readonly code: "pipeLargerThanHole";
  readonly component: StringComponent;
  readonly section: HoleSection;
}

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
  | { readonly code: "shoeDepthMismatch"; readonly shoeMd: number; readonly section: HoleSection };

export function validatePipeDiameters({
  outerDiameter,
  innerDiameter,
}: Pick<StringComponent, "outerDiameter" | "innerDiameter">): DimensionError[] {
  if (innerDiameter >= outerDiameter) return [{ code: "innerDiameterTooLarge", outerDiameter }];
  return validatePositive({ outerDiameter, innerDiameter });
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

/** Checks each component against every section that it passes. The lowest one must also reach bit depth. */
function validateClearance(well: WellModel, holeProfile: readonly HoleSpan[]): ClearanceError[] {
  const errors: ClearanceError[] = [];
  createStringProfile(well).forEach(({ component, bottomMd }, index) => {
    const reachedMd = index === well.stringComponents.length - 1 ? Math.max(bottomMd, well.mdBit) : bottomMd;
    const restriction = holeProfile.find(({ section }) => section && section.innerDiameter <= component.outerDiameter);
    if (restriction?.section && isDeeper(reachedMd, restriction.topMd)) {
      errors.push({ code: "pipeLargerThanHole", ...restriction, section: restriction.section, component });
    }
  });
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

/**
 * Returns a clearance error that the edit introduces, which blocks its save. Errors that `well` already has are
 * ignored, so that they can be corrected one at a time.
 */
export function findIntroducedClearanceError(well: WellModel, editedWell: WellModel): ClearanceError | undefined {
  const existingErrors = validateClearance(well, createHoleProfile(well));
  return validateClearance(editedWell, createHoleProfile(editedWell)).find(
    ({ component, section }) =>
      !existingErrors.some(
        (error) => error.component === component && error.section.innerDiameter === section.innerDiameter,
      ),
  );
}

/** Checks the bit, shoe, seabed and survey depths against each other. */
export function validateWellDepths(well: WellModel): DepthError[] {
  const { shoeMd, shoeTvd, mdBit } = well;
  const seabedDepth = getBopDepth(well);
  if (isDeeper(shoeMd, mdBit)) return [{ code: "shoeBelowBit", shoeMd, mdBit }];
  if (well.bopType === "subsea" && !isDeeper(shoeTvd, seabedDepth)) return [{ code: "shoeAboveSeabed", seabedDepth }];
  return validateTrajectory(well);
}

export function listGeometryWarnings(well: WellModel): GeometryWarning[] {
  const { mdBit, shoeMd } = well;
  const stringLength = getStringLength(well);
  const section = findShoeSection(well);
  const warnings: GeometryWarning[] = [];
  if (section && !isSameDepth(section.bottomMd, shoeMd)) warnings.push({ code: "shoeDepthMismatch", shoeMd, section });
  if (stringLength > 0 && !isSameDepth(stringLength, mdBit))
    warnings.push({ code: "stringLengthMismatch", stringLength, mdBit });
  return warnings;
}
