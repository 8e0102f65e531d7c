import {
  getStageOffset,
  hasKillEnded,
  interpolateForecastSample,
  isDeeper,
  type KillFluids,
  type KillMilestone,
  type WellModel,
} from "@standpipe/engine";
import type { IconName } from "@standpipe/ui";
import type { KillStep, KillStepName } from "../../presentation/kill-sheet/kill-steps";
import { hasInflux } from "../../presentation/schematic/kill-fluids";
import { uncapitalizeLabel } from "../../presentation/text-formats";
import { formatDateTime, formatTimer } from "../../presentation/time-formats";
import type { LiveMonitorProps } from "./use-kill-monitor";

export const MILESTONE_LABELS: Readonly<Record<KillMilestone["name"], string>> = {
  rigFloor: "Rig floor",
  bit: "Bit",
  shoe: "Shoe",
  bop: "BOP",
  surface: "Surface",
};

interface MonitorStatus {
  readonly icon: IconName;
  readonly title: string;
  readonly detail: string;
  readonly isWarning?: boolean;
}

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

const COUNTER_REQUEST = "The monitor was interrupted, so its count may be wrong. Set strokes from the rig’s counter.";
const CARRIED_OVER_COUNTER_REQUEST = "Pumping began on the previous sheet. Set strokes from the rig’s counter.";

/** Returns what stands in place of a scheduled pressure. */
export function describeMonitorStatus({ monitor: { log, steps }, counter, progress }: LiveMonitorProps): MonitorStatus {
  const lastEvent = log.events.at(-1);
  if (lastEvent && hasKillEnded(log.events))
    return { icon: "flag-checkered", title: "Kill ended", detail: formatDateTime(lastEvent.timestamp) };

  const title = counter.isPumping ? "Check the counter" : "Pumps off";
  if (counter.needsRigCounter) {
    const detail = lastEvent?.kind === "carriedOver" ? CARRIED_OVER_COUNTER_REQUEST : COUNTER_REQUEST;
    return { icon: "counter", title, detail, isWarning: true };
  }
  if (progress.stage.name === "riser" && progress.isStageComplete)
    return {
      icon: "waves-arrow-up",
      title: "Riser displaced",
      detail: "Check that kill mud returns before the BOP is opened.",
    };
  if (counter.isPumping)
    return { icon: "waves-arrow-up", title: "Displacing the riser", detail: steps.displaceRiser.detail };

  const isWaitingToPump = !progress.isStageComplete && progress.stage.name !== "riser";
  const detail = isWaitingToPump
    ? `To circulate, ${uncapitalizeLabel(steps.startPump.detail)} Then tap Pumps on.`
    : steps[progress.step.phase].detail;
  return { icon: "pause-circle-outline", title, detail };
}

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
    timing: `at ${strokesText} strokes, in ${formatTimer(target.remainingMinutes)}`,
  };
}

function listCurrentStepNames({ monitor: { plan, log }, counter, progress }: LiveMonitorProps): KillStepName[] {
  const { stage, step, scheduledPressure } = progress;
  const isStartUp = stage === plan.stages[0] && counter.strokes < START_UP_MINUTES * plan.spm;
  if (scheduledPressure !== undefined) return isStartUp ? ["checkIcp", step.phase] : [step.phase];

  const firstKillMudStage = plan.stages.find(({ name }) => name !== "firstCirculation");
  return stage === firstKillMudStage && counter.strokes === 0 && !hasKillEnded(log.events) ? ["weightUp"] : [];
}

/** Returns the steps that apply now. Those that name a circulating pressure are left out while none is shown. */
export function listCurrentSteps(props: LiveMonitorProps): KillStep[] {
  return listCurrentStepNames(props).map((name) => props.monitor.steps[name]);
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
