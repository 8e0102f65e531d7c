import { type DisplaySettings, type KillMethod } from "@standpipe/engine";
import type { Figure } from "../figures/figure";
import { formatFigure } from "../figures/figure-explanation";
import type { SheetData } from "./sheet-data";
import type { SheetFigures } from "./sheet-figures";

export interface KillStep {
  readonly title: string;
  readonly detail: string;
}

export type KillStepName =
  | "weightUp"
  | "startPump"
  | "checkIcp"
  | "fillSurfaceLine"
  | "followSchedule"
  | "circulateInflux"
  | "checkShutIn"
  | "holdCasingPressure"
  | "holdFcp"
  | "flowCheck"
  | "displaceRiser";

const NO_BREAK_SPACE = "\u00A0";

const METHOD_STEP_NAMES: Readonly<Record<KillMethod, readonly KillStepName[]>> = {
  waitAndWeight: [
    "weightUp",
    "startPump",
    "checkIcp",
    "fillSurfaceLine",
    "followSchedule",
    "holdFcp",
    "flowCheck",
    "displaceRiser",
  ],
  drillers: [
    "startPump",
    "checkIcp",
    "circulateInflux",
    "checkShutIn",
    "weightUp",
    "startPump",
    "fillSurfaceLine",
    "holdCasingPressure",
    "holdFcp",
    "flowCheck",
    "displaceRiser",
  ],
};

/** Returns the steps of both methods by name. A figure that the sheet lacks is named without a value. */
export function describeKillSteps(
  { results }: SheetData,
  { inputs, pressures, segments, subsea }: SheetFigures,
  display: DisplaySettings,
): Readonly<Record<KillStepName, KillStep>> {
  /** Returns " (1120 psi)", or "" without a value. */
  function formatParenthesizedValue(figure: Figure): string {
    const formatted = formatFigure(figure, display);
    if (!formatted) return "";
    return ` (${formatted.value}${NO_BREAK_SPACE}${figure.quantity === "strokes" ? "strokes" : formatted.unit})`;
  }

  const icp = `ICP${formatParenthesizedValue(pressures.icp)}`;
  const fcp = `FCP${formatParenthesizedValue(pressures.fcp)}`;
  const startControl = subsea
    ? `letting casing pressure fall by the choke line friction${formatParenthesizedValue(inputs.chokeLineFriction)}`
    : "holding casing pressure constant";
  const stopPump = `Stop the pump, ${subsea ? "letting casing pressure rise by the choke line friction" : "holding casing pressure constant"}, and shut in.`;

  return {
    weightUp: {
      title: "Weight up",
      detail: `Raise the active mud to kill weight${formatParenthesizedValue(pressures.kmw)}.`,
    },
    startPump: {
      title: "Start the pump",
      detail: `Bring the pump up to kill rate${formatParenthesizedValue(inputs.scrSpm)}, ${startControl}.`,
    },
    checkIcp: {
      title: "Check ICP",
      detail: `At kill rate, compare drill pipe pressure with ${icp}. If they differ, the rig’s procedure decides before you go on.`,
    },
    fillSurfaceLine: {
      title: "Fill the surface line",
      detail: `Hold ${icp} until kill mud reaches the rig floor${formatParenthesizedValue(segments.surfaceLine.strokes)}, then zero the stroke counter.`,
    },
    followSchedule: {
      title: "Kill mud to the bit",
      detail: `Follow the ${results.scheduleCorrection ? "corrected " : ""}schedule from ${icp} to ${fcp} while kill mud goes to the bit${formatParenthesizedValue(segments.surfaceToBit.strokes)}.`,
    },
    circulateInflux: {
      title: "First circulation",
      detail: `Hold ${icp} on original mud for at least bit to surface${formatParenthesizedValue(segments.bitToSurface.strokes)}, until the influx is out.`,
    },
    checkShutIn: {
      title: "Once the influx is out",
      detail: `${stopPump} Go on only when SICP equals SIDPP${formatParenthesizedValue(inputs.sidpp)}.`,
    },
    holdCasingPressure: {
      title: "Kill mud to the bit",
      detail: `Pump kill mud, holding casing pressure constant, until it reaches the bit${formatParenthesizedValue(segments.surfaceToBit.strokes)}.`,
    },
    holdFcp: {
      title: "Kill mud to surface",
      detail: `Hold ${fcp} until kill mud returns, after the full circulation${formatParenthesizedValue(segments.total.strokes)}.`,
    },
    flowCheck: { title: "Once kill mud returns", detail: `${stopPump} Both pressures must be zero. Then flow check.` },
    displaceRiser: {
      title: "Clear the stack and the riser",
      detail: `Clear gas from the stack, and displace the riser to kill mud${formatParenthesizedValue(segments.riser.strokes)}, before the BOP is opened.`,
    },
  };
}

export function listKillSteps(
  method: KillMethod,
  data: SheetData,
  figures: SheetFigures,
  display: DisplaySettings,
): KillStep[] {
  const steps = describeKillSteps(data, figures, display);
  return METHOD_STEP_NAMES[method]
    .filter((name) => name !== "fillSurfaceLine" || Boolean(data.input.surfaceLineVolume))
    .filter((name) => name !== "displaceRiser" || data.well.bopType === "subsea")
    .map((name) => steps[name]);
}
