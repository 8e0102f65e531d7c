import { interpolateCurve, type Curve } from "../curve";
import type { KillCirculation } from "../forecast/kill-circulation";
import { sumVolumes } from "../geometry";
import { SCHEDULE_FRACTIONS, type KillMethod } from "../kill-sheet";
import { calculateStrokes } from "../strokes";
import { roundToStep } from "../units";

/** In pumping order. The stroke counter starts from 0 in each stage. */
export const KILL_STAGE_NAMES = ["firstCirculation", "surfaceLine", "killCirculation", "riser"] as const;
export type KillStageName = (typeof KILL_STAGE_NAMES)[number];

type KillPhase =
  | "circulateInflux"
  | "checkShutIn"
  | "fillSurfaceLine"
  | "followSchedule"
  | "holdCasingPressure"
  | "holdFcp"
  | "flowCheck"
  | "displaceRiser";

/** A step lasts until the next one starts. */
export interface KillPlanStep {
  readonly phase: KillPhase;
  readonly startStrokes: number;
  /** The pressure to hold, by strokes: casing pressure in `holdCasingPressure`, and otherwise drill pipe pressure. */
  readonly pressureCurve?: Curve;
}

export interface KillMilestone {
  readonly name: "rigFloor" | "bit" | "shoe" | "bop" | "surface";
  readonly strokes: number;
}

/** Strokes are whole numbers, as on the rig's counter and the printed schedule. */
export interface KillStage {
  readonly name: KillStageName;
  readonly totalStrokes: number;
  readonly steps: readonly [KillPlanStep, ...KillPlanStep[]];
  /** The points that the stage's mud reaches. The last one is at `totalStrokes`. */
  readonly milestones: readonly KillMilestone[];
}

interface KillStageInput extends KillCirculation {
  readonly method: KillMethod;
  readonly sidpp: number;
  /** The fractions of strokes to bit at which the leading schedule changes slope. */
  readonly checkpointFractions: readonly number[];
}

/** With the influx out, the shut-in casing pressure equals `sidpp`. Start-up lowers it by `chokeLineFriction`. */
export function calculateSecondCirculationCasingPressure(sidpp: number, chokeLineFriction: number): number {
  return Math.max(sidpp - chokeLineFriction, 0);
}

function countStrokes({ outputPerStroke }: KillStageInput, volume: number): number {
  return roundToStep(calculateStrokes({ volume, outputPerStroke }), 1, "nearest");
}

function createHoldStep(phase: KillPhase, startStrokes: number, pressure: number): KillPlanStep {
  return { phase, startStrokes, pressureCurve: [{ x: startStrokes, y: pressure }] };
}

/** `bitVolume` is the volume that the stage has pumped when its mud leaves the bit. */
function listReturnMilestones(input: KillStageInput, bitVolume: number): KillMilestone[] {
  const { path, flowPath } = input;
  const createMilestone = (name: KillMilestone["name"], volume: number): KillMilestone => ({
    name,
    strokes: countStrokes(input, bitVolume + volume),
  });
  return [
    ...(path.openHoleIntervals.length > 0 ? [createMilestone("shoe", sumVolumes(path.openHoleIntervals))] : []),
    ...(path.riserIntervals.length > 0 ? [createMilestone("bop", sumVolumes(path.returnIntervals))] : []),
    createMilestone("surface", flowPath.returns.volume),
  ];
}

/** Returns one step from each row or checkpoint of the leading schedule to the next. */
function listScheduleSteps(input: KillStageInput): KillPlanStep[] {
  // A row replaces a checkpoint that has the same whole strokes.
  const pressuresByStrokes = new Map(
    [...input.checkpointFractions, ...SCHEDULE_FRACTIONS].map((fraction) => [
      countStrokes(input, fraction * input.flowPath.string.volume),
      interpolateCurve(input.leadingPressureCurve, fraction),
    ]),
  );
  const points = [...pressuresByStrokes].map(([x, y]) => ({ x, y })).sort((first, second) => first.x - second.x);
  return points.slice(0, -1).map(({ x }, index) => ({
    phase: "followSchedule",
    startStrokes: x,
    pressureCurve: points.slice(index, index + 2),
  }));
}

function createFirstCirculationStage(input: KillStageInput): KillStage {
  const totalStrokes = countStrokes(input, input.flowPath.returns.volume);
  return {
    name: "firstCirculation",
    totalStrokes,
    steps: [createHoldStep("circulateInflux", 0, input.icp), createHoldStep("checkShutIn", totalStrokes, input.icp)],
    milestones: listReturnMilestones(input, 0),
  };
}

function createSurfaceLineStage(input: KillStageInput): KillStage {
  const totalStrokes = countStrokes(input, input.surfaceLineVolume);
  return {
    name: "surfaceLine",
    totalStrokes,
    steps: [createHoldStep("fillSurfaceLine", 0, input.icp)],
    milestones: [{ name: "rigFloor", strokes: totalStrokes }],
  };
}

function createKillCirculationStage(input: KillStageInput): KillStage {
  const { method, flowPath, icp, fcp, sidpp, chokeLineFriction } = input;
  const bitStrokes = countStrokes(input, flowPath.string.volume);
  const totalStrokes = countStrokes(input, flowPath.string.volume + flowPath.returns.volume);
  const casingStep = createHoldStep(
    "holdCasingPressure",
    0,
    calculateSecondCirculationCasingPressure(sidpp, chokeLineFriction),
  );
  const [firstStep = createHoldStep("followSchedule", 0, icp), ...laterSteps] =
    method === "drillers" ? [casingStep] : listScheduleSteps(input);
  return {
    name: "killCirculation",
    totalStrokes,
    steps: [
      firstStep,
      ...laterSteps,
      createHoldStep("holdFcp", bitStrokes, fcp),
      createHoldStep("flowCheck", totalStrokes, fcp),
    ],
    milestones: [{ name: "bit", strokes: bitStrokes }, ...listReturnMilestones(input, flowPath.string.volume)],
  };
}

function createRiserStage(input: KillStageInput): KillStage {
  const totalStrokes = countStrokes(input, sumVolumes(input.path.riserIntervals));
  return {
    name: "riser",
    totalStrokes,
    steps: [
      { phase: "displaceRiser", startStrokes: 0 },
      { phase: "displaceRiser", startStrokes: totalStrokes },
    ],
    milestones: [{ name: "surface", strokes: totalStrokes }],
  };
}

/** Returns the stages that this kill has, in pumping order. */
export function listKillStages(input: KillStageInput): KillStage[] {
  return [
    ...(input.method === "drillers" ? [createFirstCirculationStage(input)] : []),
    ...(countStrokes(input, input.surfaceLineVolume) > 0 ? [createSurfaceLineStage(input)] : []),
    createKillCirculationStage(input),
    ...(input.path.riserIntervals.length > 0 ? [createRiserStage(input)] : []),
  ];
}
