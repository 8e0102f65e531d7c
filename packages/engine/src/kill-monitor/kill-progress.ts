import { interpolateCurve } from "../curve";
import { locateKillMud } from "../forecast/flow-path";
import { interpolateForecastSample, type FluidBoundaries, type ForecastSample } from "../forecast/forecast-sample";
import { findFillTopMd } from "../kill-sheet";
import { calculatePumpingMinutes } from "../strokes";
import { getKillStage, getStageOffset, type KillPlan, type KillPosition } from "./kill-plan";
import type { KillMilestone, KillPlanStep, KillStage } from "./kill-stages";
import type { PumpState, StrokeCounter } from "./stroke-counter";

export interface MilestoneProgress extends KillMilestone {
  /** The part of the strokes from the previous milestone that is pumped, 0 to 1. */
  readonly fraction: number;
  readonly remainingMinutes: number;
}

interface UpcomingStep extends KillPlanStep {
  readonly startPressure?: number;
  readonly remainingMinutes: number;
}

/** Minutes are pumping time at kill rate. */
export interface KillProgress {
  readonly stage: KillStage;
  readonly nextStage?: KillStage;
  readonly isStageComplete: boolean;
  readonly step: KillPlanStep;
  readonly nextStep?: UpcomingStep;
  /** The step's pressure at this count. Undefined with the pumps off, after a gap, and in the riser stage. */
  readonly scheduledPressure?: number;
  readonly milestones: readonly MilestoneProgress[];
  /** To the end of the last stage. */
  readonly remainingMinutes: number;
}

export interface KillFluids extends FluidBoundaries {
  /** Kill mud fills the riser from this depth to the BOP. Undefined until the riser is displaced. */
  readonly riserKillMudMd?: number;
}

type MaaspName = "maasp" | "maaspAfter" | "adjustedMaasp" | "adjustedMaaspAfter";

export function calculateKillProgress(plan: KillPlan, counter: StrokeCounter): KillProgress {
  const { strokes, isPumping, needsRigCounter } = counter;
  const stage = getKillStage(plan, counter.stageName);
  const laterStages = plan.stages.slice(plan.stages.indexOf(stage) + 1);
  const laterStrokes = laterStages.reduce((total, { totalStrokes }) => total + totalStrokes, 0);
  const step = stage.steps.filter(({ startStrokes }) => startStrokes <= strokes).at(-1) ?? stage.steps[0];
  const nextStep = stage.steps.find(({ startStrokes }) => startStrokes > strokes);
  const calculateMinutesTo = (endStrokes: number): number =>
    calculatePumpingMinutes({ strokes: Math.max(endStrokes - strokes, 0), spm: plan.spm });

  return {
    stage,
    nextStage: laterStages[0],
    isStageComplete: strokes >= stage.totalStrokes,
    step,
    nextStep: nextStep && {
      ...nextStep,
      startPressure: nextStep.pressureCurve?.[0]?.y,
      remainingMinutes: calculateMinutesTo(nextStep.startStrokes),
    },
    scheduledPressure:
      isPumping && !needsRigCounter && step.pressureCurve ? interpolateCurve(step.pressureCurve, strokes) : undefined,
    milestones: stage.milestones.map((milestone, index) => {
      const startStrokes = stage.milestones[index - 1]?.strokes ?? 0;
      const fractionCurve = [
        { x: startStrokes, y: 0 },
        { x: milestone.strokes, y: 1 },
      ];
      return {
        ...milestone,
        fraction: interpolateCurve(fractionCurve, strokes),
        remainingMinutes: calculateMinutesTo(milestone.strokes),
      };
    }),
    remainingMinutes: calculateMinutesTo(Math.max(stage.totalStrokes, strokes) + laterStrokes),
  };
}

function calculateKillMudVolume(plan: KillPlan, { stageName, strokes }: KillPosition): number {
  if (stageName === "firstCirculation" || stageName === "surfaceLine") return 0;
  const isWellFull = stageName === "riser" || strokes >= getKillStage(plan, stageName).totalStrokes;
  return isWellFull ? Infinity : strokes * plan.outputPerStroke;
}

/** Kill mud follows from the strokes alone. Without `forecastSamples`, the result holds no gas. */
export function locateKillFluids(
  plan: KillPlan,
  position: KillPosition,
  forecastSamples: readonly ForecastSample[] | undefined,
): KillFluids {
  const { stageName, strokes } = position;
  const canHoldGas = plan.method === "waitAndWeight" || stageName === "firstCirculation";
  const gas =
    forecastSamples && canHoldGas
      ? interpolateForecastSample(forecastSamples, getStageOffset(plan, stageName) + strokes)
      : undefined;
  return {
    ...locateKillMud(plan.flowPath, calculateKillMudVolume(plan, position)),
    gasTopMd: gas?.gasTopMd ?? 0,
    gasBottomMd: gas?.gasBottomMd ?? 0,
    riserKillMudMd:
      stageName === "riser"
        ? (findFillTopMd(plan.path.riserIntervals, strokes * plan.outputPerStroke) ?? 0)
        : undefined,
  };
}

/**
 * Returns the limit that applies. The lower after-kill limit takes over as soon as kill mud reaches the shoe, and the
 * adjusted limit applies while mud returns through a choke line.
 */
export function selectMaaspName(plan: KillPlan, { stageName, strokes, isPumping }: PumpState): MaaspName {
  if (stageName === "riser") return "maaspAfter";
  const hasKillMudAtShoe =
    stageName === "killCirculation" &&
    getKillStage(plan, stageName)
      .milestones.filter(({ name }) => name === "bit" || name === "shoe")
      .every((milestone) => strokes >= milestone.strokes);
  if (isPumping && plan.path.riserIntervals.length > 0)
    return hasKillMudAtShoe ? "adjustedMaaspAfter" : "adjustedMaasp";
  return hasKillMudAtShoe ? "maaspAfter" : "maasp";
}
