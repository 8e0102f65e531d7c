import { calculateSecondCirculationCasingPressure, type DisplaySettings, type KillMethod } from "@standpipe/engine";
import { createFigureFactory, type Figure } from "../figures/figure";
import { formatFigure } from "../figures/figure-explanation";
import { NO_BREAK_SPACE } from "../text-formats";
import type { SheetData } from "./sheet-data";
import type { SheetFigures } from "./sheet-figures";

export interface KillStep {
  readonly title: string;
  readonly detail: string;
}

export type KillStepName =
  | "weightUp"
  | "startPump"
  | "startCirculation"
  | "checkIcp"
  | "fillSurfaceLine"
  | "followSchedule"
  | "circulateInflux"
  | "checkShutIn"
  | "confirmInfluxOut"
  | "holdCasingPressure"
  | "holdFcp"
  | "flowCheck"
  | "confirmWellDead"
  | "displaceRiser";

const METHOD_STEP_NAMES: Readonly<Record<KillMethod, readonly KillStepName[]>> = {
  waitAndWeight: [
    "weightUp",
    "startCirculation",
    "checkIcp",
    "fillSurfaceLine",
    "followSchedule",
    "holdFcp",
    "flowCheck",
    "displaceRiser",
  ],
  drillers: [
    "startCirculation",
    "checkIcp",
    "circulateInflux",
    "checkShutIn",
    "weightUp",
    "startCirculation",
    "fillSurfaceLine",
    "holdCasingPressure",
    "holdFcp",
    "flowCheck",
    "displaceRiser",
  ],
};

export function needsWeightUp({ inputs, pressures }: SheetFigures): boolean {
  return pressures.kmw.value !== inputs.mudWeight.value;
}

function createHeldCasingPressureFigure({ well, input: { sidpp, chokeLineFriction } }: SheetData): Figure {
  const friction = well.bopType === "subsea" ? chokeLineFriction : 0;
  return createFigureFactory(well.unitSystem).createResult({
    label: "Casing pressure",
    quantity: "pressure",
    value:
      sidpp === undefined || friction === undefined
        ? undefined
        : calculateSecondCirculationCasingPressure(sidpp, friction),
  });
}

/**
 * Returns the steps of both methods by name, with the parts of them that the kill monitor shows alone. A figure that
 * the sheet lacks is named without a value.
 */
export function describeKillSteps(
  data: SheetData,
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
    ? `letting casing pressure fall by choke line friction${formatParenthesizedValue(inputs.chokeLineFriction)}`
    : "holding casing pressure constant";
  const heldCasingPressure = `SIDPP${subsea ? " less choke line friction" : ""}${formatParenthesizedValue(createHeldCasingPressureFigure(data))}`;
  const influxOutCondition = `Go on only when SICP equals SIDPP${formatParenthesizedValue(inputs.sidpp)}.`;
  const wellDeadCondition = "Both pressures must be zero. Then flow check.";
  const startPump = `Bring the pump up to kill rate${formatParenthesizedValue(inputs.scrSpm)}, ${startControl}.`;
  const stopPump = `Stop the pump, ${subsea ? "letting casing pressure rise by choke line friction" : "holding casing pressure constant"}, and shut in.`;

  return {
    weightUp: {
      title: "Weight up",
      detail: `Raise the active mud to kill weight${formatParenthesizedValue(pressures.kmw)}.`,
    },
    startPump: { title: "Start the pump", detail: startPump },
    startCirculation: { title: "Start the pump", detail: `Zero the counter. ${startPump}` },
    checkIcp: {
      title: "Check ICP",
      detail: `At kill rate, compare drill pipe pressure with ${icp}. If they differ, the rig’s procedure decides before you go on.`,
    },
    fillSurfaceLine: {
      title: "Fill the surface line",
      detail: `Hold drill pipe pressure at ${icp} until kill mud reaches the rig floor${formatParenthesizedValue(segments.surfaceLine.strokes)}, then zero the counter.`,
    },
    followSchedule: {
      title: "Kill mud to the bit",
      detail: `Follow the ${data.results.scheduleCorrection ? "corrected " : ""}drill pipe schedule from ${icp} to ${fcp} as kill mud goes to the bit${formatParenthesizedValue(segments.surfaceToBit.strokes)}.`,
    },
    circulateInflux: {
      title: "First circulation",
      detail: `Hold drill pipe pressure at ${icp} on original mud until the influx is out, at least bit to surface${formatParenthesizedValue(segments.bitToSurface.strokes)}.`,
    },
    checkShutIn: { title: "Once the influx is out", detail: `${stopPump} ${influxOutCondition}` },
    confirmInfluxOut: { title: "Shut-in check", detail: influxOutCondition },
    holdCasingPressure: {
      title: "Kill mud to the bit",
      detail: `Pump kill mud to the bit${formatParenthesizedValue(segments.surfaceToBit.strokes)}, holding casing pressure constant, near ${heldCasingPressure}.`,
    },
    holdFcp: {
      title: "Kill mud to surface",
      detail: `Hold drill pipe pressure at ${fcp} until kill mud returns, after the full circulation${formatParenthesizedValue(segments.total.strokes)}.`,
    },
    flowCheck: { title: "Once kill mud returns", detail: `${stopPump} ${wellDeadCondition}` },
    confirmWellDead: { title: "Flow check", detail: wellDeadCondition },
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
    .filter((name) => name !== "weightUp" || needsWeightUp(figures))
    .filter((name) => name !== "fillSurfaceLine" || Boolean(data.input.surfaceLineVolume))
    .filter((name) => name !== "displaceRiser" || data.well.bopType === "subsea")
    .map((name) => steps[name]);
}
