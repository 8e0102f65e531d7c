import { calculateGradient } from "../hydrostatics";
import { roundToStep, type UnitSystem } from "../units";

interface StepVolumeInput {
  readonly unitSystem: UnitSystem;
  readonly pressureStep: number;
  readonly mudWeight: number;
  readonly annularCapacity: number;
}

interface PressureStepsInput {
  /** The shut-in casing pressure before the first step. */
  readonly sicp: number;
  readonly safetyMargin: number;
  readonly pressureStep: number;
  readonly stepVolume: number;
}

export interface PressureStep {
  /** Starts at 1. */
  readonly stepNumber: number;
  /** Volumetric: held while mud is bled. Lubricate and bleed: reached by bleeding gas. */
  readonly casingPressure: number;
  /** The highest planned casing pressure during the step. */
  readonly peakPressure: number;
  /** The mud bled or pumped from the first step to the end of this one. */
  readonly totalVolume: number;
}

const VOLUMETRIC_STEP_COUNT = 10;
const MAXIMUM_LUBRICATION_STEP_COUNT = 20;

/**
 * Returns the mud volume whose hydrostatic pressure in the annulus is `pressureStep`:
 * pressureStep * annularCapacity / (hydrostaticFactor * mudWeight). Values are in `unitSystem` units.
 */
export function calculateVolumetricStepVolume(input: StepVolumeInput): number {
  const { pressureStep, annularCapacity, mudWeight, unitSystem } = input;
  return (pressureStep * annularCapacity) / calculateGradient({ density: mudWeight, unitSystem });
}

/** Returns the first steps of the volumetric method. Step n holds sicp + safetyMargin + n * pressureStep. */
export function listVolumetricSteps(input: PressureStepsInput): PressureStep[] {
  const { sicp, safetyMargin, pressureStep, stepVolume } = input;
  return Array.from({ length: VOLUMETRIC_STEP_COUNT }, (_, index) => {
    const stepNumber = index + 1;
    const casingPressure = sicp + safetyMargin + stepNumber * pressureStep;
    return { stepNumber, casingPressure, peakPressure: casingPressure, totalVolume: stepNumber * stepVolume };
  });
}

/**
 * Returns the steps of lubricate and bleed, up to a maximum count. Step n bleeds to
 * sicp + safetyMargin - n * pressureStep. The step that reaches 0 pumps only the mud for the remaining pressure.
 */
export function listLubricationSteps(input: PressureStepsInput): PressureStep[] {
  const { sicp, safetyMargin, pressureStep, stepVolume } = input;
  const startPressure = sicp + safetyMargin;
  const exactStepCount = startPressure / pressureStep;
  const stepCount = roundToStep(exactStepCount, 1, "up");
  return Array.from({ length: Math.min(stepCount, MAXIMUM_LUBRICATION_STEP_COUNT) }, (_, index) => {
    const stepNumber = index + 1;
    const isFinal = stepNumber === stepCount;
    return {
      stepNumber,
      casingPressure: isFinal ? 0 : startPressure - stepNumber * pressureStep,
      peakPressure: startPressure - index * pressureStep,
      totalVolume: (isFinal ? exactStepCount : stepNumber) * stepVolume,
    };
  });
}
