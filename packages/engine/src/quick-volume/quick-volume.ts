import { calculateAnnularCapacity, calculateCapacity, calculateDisplacement } from "../capacity";
import { isLargerDiameter, validatePipeDiameters, type DimensionError } from "../geometry";
import { createPathSegment, type PathSegment } from "../kill-sheet";
import { createFailure, createSuccess, type Result } from "../result";
import type { UnitSystem } from "../units";
import { validatePositive } from "../value-validation";

/** One pipe in one hole. An input that is not known yet is undefined. */
export interface QuickVolumeInput {
  readonly holeDiameter?: number;
  readonly outerDiameter?: number;
  readonly innerDiameter?: number;
  readonly length?: number;
  readonly outputPerStroke?: number;
  readonly spm?: number;
}

/** Volumes per length. */
interface IntervalCapacities {
  readonly annularCapacity?: number;
  readonly pipeCapacity?: number;
  readonly metalDisplacement?: number;
}

/** A result whose inputs are missing is undefined. */
export interface QuickVolumeResults extends IntervalCapacities {
  readonly annulus?: PathSegment;
  readonly pipe?: PathSegment;
  /** The pipe and the annulus together. */
  readonly total?: PathSegment;
  readonly metalVolume?: number;
}

export type QuickVolumeError =
  DimensionError | { readonly code: "outerDiameterTooLarge"; readonly holeDiameter: number };

export function validateQuickVolumeInput(input: QuickVolumeInput): QuickVolumeError[] {
  const { holeDiameter, outerDiameter, innerDiameter } = input;
  const valueErrors = validatePositive({ ...input });
  if (valueErrors.length > 0) return valueErrors;
  // An OD that is missing is at least the ID.
  if (holeDiameter !== undefined && !isLargerDiameter(holeDiameter, outerDiameter ?? innerDiameter ?? 0)) {
    return [{ code: "outerDiameterTooLarge", holeDiameter }];
  }
  if (outerDiameter === undefined || innerDiameter === undefined) return [];
  return validatePipeDiameters({ outerDiameter, innerDiameter });
}

function calculateIntervalCapacities(
  { holeDiameter, outerDiameter, innerDiameter }: QuickVolumeInput,
  unitSystem: UnitSystem,
): IntervalCapacities {
  return {
    annularCapacity:
      holeDiameter && outerDiameter && calculateAnnularCapacity({ holeDiameter, outerDiameter, unitSystem }),
    pipeCapacity: innerDiameter && calculateCapacity({ diameter: innerDiameter, unitSystem }),
    metalDisplacement:
      outerDiameter && innerDiameter && calculateDisplacement({ outerDiameter, innerDiameter, unitSystem }),
  };
}

/** Returns every volume, stroke count and time that `input` determines. Values are in `unitSystem` units. */
export function calculateQuickVolume(
  input: QuickVolumeInput,
  unitSystem: UnitSystem,
): Result<QuickVolumeResults, QuickVolumeError> {
  const errors = validateQuickVolumeInput(input);
  if (errors.length > 0) return createFailure(...errors);

  // Every value is now positive or undefined, so `&&` passes on only a missing one.
  const { length, outputPerStroke, spm } = input;
  const capacities = calculateIntervalCapacities(input, unitSystem);
  const { annularCapacity, pipeCapacity, metalDisplacement } = capacities;

  function createSegment(capacity: number | undefined): PathSegment | undefined {
    return capacity && length ? createPathSegment(capacity * length, outputPerStroke, spm) : undefined;
  }

  return createSuccess({
    ...capacities,
    annulus: createSegment(annularCapacity),
    pipe: createSegment(pipeCapacity),
    total: createSegment(annularCapacity && pipeCapacity && annularCapacity + pipeCapacity),
    metalVolume: metalDisplacement && length && metalDisplacement * length,
  });
}
