import {
  getStageOffset,
  interpolateForecastSample,
  isDeeper,
  type KillFluids,
  type KillMilestone,
  type WellModel,
} from "@standpipe/engine";
import type { Message } from "@standpipe/ui";
import type { KillStep } from "../../presentation/kill-sheet/kill-steps";
import { hasInflux } from "../../presentation/schematic/kill-fluids";
import { NO_BREAK_SPACE } from "../../presentation/text-formats";
import { formatTimer } from "../../presentation/time-formats";
import type { LiveMonitorProps } from "./use-kill-monitor";

export const MILESTONE_LABELS: Readonly<Record<KillMilestone["name"], string>> = {
  rigFloor: "Rig floor",
  bit: "Bit",
  shoe: "Shoe",
  bop: "BOP",
  surface: "Surface",
};

export const METHOD_CHANGE_MESSAGE = {
  title: "Zero the rig’s counter when kill mud starts",
  detail: "The strokes on the previous sheet do not count.",
} as const satisfies Message;

export const EXPIRED_COUNT_MESSAGE = {
  title: "Read the rig’s counter again",
  detail: "The typed count was too old to set the strokes.",
} as const satisfies Message;

interface NextStepText {
  /** "Next:" */
  readonly prefix: string;
  /** "844 psi" */
  readonly action: string;
  /** "at 1008 strokes, in 5:36" */
  readonly timing?: string;
}

/** How long the comparison of drill pipe pressure with ICP is asked for. */
const START_UP_MINUTES = 2;

function describeNextAction({ monitor: { formatter }, progress: { step, nextStep } }: LiveMonitorProps): string {
  if (nextStep?.startPressure === undefined) return "zero the counter";
  if (nextStep.phase === "checkShutIn") return "bottoms up";
  if (nextStep.phase === "flowCheck") return "kill mud back";
  const pressureText = formatter.formatText(nextStep.startPressure, "pressure");
  return step.phase === "holdCasingPressure" ? `drill pipe ${pressureText}` : pressureText;
}

export function describeNextStep(props: LiveMonitorProps): NextStepText {
  const { step, nextStep, milestones, isStageComplete } = props.progress;
  const target = nextStep ? { ...nextStep, strokes: nextStep.startStrokes } : milestones.at(-1);
  // The count does not prove that a circulation is over: an enlarged hole takes more strokes.
  if (!target || isStageComplete)
    return { prefix: "Hold until", action: step.phase === "checkShutIn" ? "the influx is out" : "kill mud returns" };

  const strokesText = props.monitor.formatter.formatQuantity(target.strokes, "strokes").value;
  return {
    prefix: "Next:",
    action: describeNextAction(props),
    timing: `at ${strokesText}${NO_BREAK_SPACE}strokes, in${NO_BREAK_SPACE}${formatTimer(target.remainingMinutes)}`,
  };
}

/** Returns the step that the crew must act on now, while a pressure is scheduled. */
export function findDueStep({ monitor: { plan, steps }, counter, progress }: LiveMonitorProps): KillStep | undefined {
  if (progress.scheduledPressure === undefined) return undefined;
  if (progress.isStageComplete) return steps[progress.step.phase];
  const isStartUp = progress.stage === plan.stages[0] && counter.strokes < START_UP_MINUTES * plan.spm;
  return isStartUp ? steps.checkIcp : undefined;
}

/** Returns whether the well holds an influx, and all of it is above the shoe. */
export function isInfluxAboveShoe({ shoeMd }: WellModel, fluids: KillFluids): boolean {
  return hasInflux(fluids) && !isDeeper(fluids.gasBottomMd, shoeMd);
}

export function describeInfluxPosition(well: WellModel, fluids: KillFluids): string | undefined {
  if (!hasInflux(fluids)) return undefined;
  if (isInfluxAboveShoe(well, fluids)) return "Influx above shoe";
  return isDeeper(fluids.gasTopMd, well.shoeMd) ? "Influx below shoe" : "Influx at shoe";
}

/** Returns whether the forecast has the choke fully open at this count. */
export function isChokeFullyOpen({ monitor: { plan, forecastSamples }, counter, progress }: LiveMonitorProps): boolean {
  if (!forecastSamples || plan.chokeLineFriction === 0 || progress.scheduledPressure === undefined) return false;
  const strokes = getStageOffset(plan, counter.stageName) + Math.min(counter.strokes, progress.stage.totalStrokes);
  return interpolateForecastSample(forecastSamples, strokes).casingPressure === 0;
}
