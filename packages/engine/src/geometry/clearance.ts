import type { HoleSection, StringComponent, WellModel } from "../well-model";
import { isDeeper, type DepthRange } from "./depths";
import { createHoleProfile, createStringProfile, type HoleSpan } from "./profiles";

export interface ClearanceError extends DepthRange {
  readonly code: "pipeLargerThanHole";
  readonly component: StringComponent;
  readonly section: HoleSection;
}

/** Diameters closer than this, in inches or mm, are equal: 8.5 in converts to 215.89999999999998 mm. */
const DIAMETER_TOLERANCE = 1e-6;

export function isLargerDiameter(diameter: number, referenceDiameter: number): boolean {
  return diameter - referenceDiameter > DIAMETER_TOLERANCE;
}

/**
 * Returns one list for each component: every span that it must pass and cannot, from the rig floor down. The lowest
 * component must also reach bit depth.
 */
function listRestrictions(well: WellModel, holeProfile: readonly HoleSpan[]): ClearanceError[][] {
  const narrowestDiameter = Math.min(...well.holeSections.map(({ innerDiameter }) => innerDiameter));
  return createStringProfile(well).map(({ component, bottomMd: componentBottomMd }, index) => {
    if (isLargerDiameter(narrowestDiameter, component.outerDiameter)) return [];

    const isLowest = index === well.stringComponents.length - 1;
    const reachedMd = isLowest ? Math.max(componentBottomMd, well.mdBit) : componentBottomMd;
    const errors: ClearanceError[] = [];
    for (const { section, topMd, bottomMd } of holeProfile) {
      if (section && isDeeper(reachedMd, topMd) && !isLargerDiameter(section.innerDiameter, component.outerDiameter)) {
        errors.push({ code: "pipeLargerThanHole", topMd, bottomMd, section, component });
      }
    }
    return errors;
  });
}

/** Returns the shallowest restriction of each component that has one. */
export function validateClearance(well: WellModel, holeProfile: readonly HoleSpan[]): ClearanceError[] {
  return listRestrictions(well, holeProfile).flatMap((errors) => errors.slice(0, 1));
}

/**
 * Returns a clearance error that the edit introduces, which blocks its save. Errors that `well` already has are
 * ignored, so that they can be corrected one at a time.
 */
export function findIntroducedClearanceError(well: WellModel, editedWell: WellModel): ClearanceError | undefined {
  const existingErrors = listRestrictions(well, createHoleProfile(well)).flat();
  const editedErrors = listRestrictions(editedWell, createHoleProfile(editedWell)).flat();
  return editedErrors.find(
    ({ component, section }) =>
      !existingErrors.some(
        (error) => error.component === component && error.section.innerDiameter === section.innerDiameter,
      ),
  );
}
