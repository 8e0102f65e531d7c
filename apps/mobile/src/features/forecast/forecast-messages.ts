import {
  KILL_METHODS,
  type ForecastError,
  type KillMethod,
  type QuantityFormatter,
  type ShoeOutcome,
} from "@standpipe/engine";
import type { Message, Severity } from "@standpipe/ui";
import { INFLUX_TYPE_LABELS } from "../../presentation/kill-sheet/influx-figures";
import { describeMissingKillInputs } from "../../presentation/kill-sheet/missing-kill-inputs";
import { formatList } from "../../presentation/text-formats";
import type { ForecastViewProps, MethodForecasts } from "./method-forecasts";

interface ForecastNotice extends Message {
  readonly severity: Severity;
}

const METHOD_PHRASES: Readonly<Record<KillMethod, string>> = {
  waitAndWeight: "Wait and Weight",
  drillers: "the Driller’s method",
};

const SAFE_SHOE_NOTICE: ForecastNotice = {
  severity: "success",
  title: "The shoe is forecast to stay below leak-off with both methods",
};

export function describeForecastErrors(errors: readonly ForecastError[], { formatText }: QuantityFormatter): string {
  const [error] = errors;
  switch (error?.code) {
    case "missingInput":
      return describeMissingKillInputs(errors.filter((candidate) => candidate.code === "missingInput"));
    case "noPitGain":
      return "With a pit gain of 0 there is no gas to follow.";
    case "pitGainExceedsAnnulus":
      return "The pit gain is more than the annulus holds. Check the reading.";
    case "sicpNotExplained":
      return `This pit gain of gas at the bit would give a SICP of ${formatText(error.modelCasingPressure, "pressure")}, but the reading is ${formatText(error.sicp, "pressure", "entered")}. The influx may be larger or higher up, so a forecast could call a failing shoe safe. Check the pit gain and the gauges.`;
    default:
      return "Check the values on the kill sheet.";
  }
}

export function describeShoeMargin(
  shoeMargin: number | undefined,
  { formatText }: QuantityFormatter,
): string | undefined {
  if (shoeMargin === undefined) return undefined;
  return shoeMargin > 0
    ? `${formatText(shoeMargin, "pressure", "down")} below leak-off`
    : `${formatText(-shoeMargin, "pressure", "up")} above leak-off`;
}

/** Returns "" if no method has the outcome. */
function formatMethodsWithOutcome(forecasts: MethodForecasts, outcome: ShoeOutcome): string {
  const methods = KILL_METHODS.filter((method) => forecasts[method].shoeOutcome === outcome);
  return formatList(methods.map((method) => METHOD_PHRASES[method]));
}

/** Returns undefined unless a method brings the shoe to or near leak-off. */
export function describeShoeRisk(forecasts: MethodForecasts): ForecastNotice | undefined {
  const failingMethods = formatMethodsWithOutcome(forecasts, "reachesLeakOff");
  if (failingMethods)
    return {
      severity: "error",
      title: "The shoe may break down",
      detail: `Shoe pressure reaches leak-off with ${failingMethods}.`,
    };

  const marginalMethods = formatMethodsWithOutcome(forecasts, "nearLeakOff");
  if (marginalMethods)
    return {
      severity: "warning",
      title: "The shoe has little margin",
      detail: `With ${marginalMethods}, a small choke error would reach leak-off.`,
    };
  return undefined;
}

function describeShoeOutcome(forecasts: MethodForecasts): ForecastNotice {
  if (forecasts.drillers.shoeOutcome === undefined)
    return {
      severity: "warning",
      title: "The shoe cannot be checked",
      detail: "It needs the LOT/FIT on the kill sheet.",
    };
  return describeShoeRisk(forecasts) ?? SAFE_SHOE_NOTICE;
}

export function describeOpenChoke(
  forecasts: MethodForecasts,
  { formatQuantity, formatText }: QuantityFormatter,
): ForecastNotice | undefined {
  const warnings = KILL_METHODS.flatMap((method) => {
    const warning = forecasts[method].openChokeWarning;
    return warning ? { ...warning, method } : [];
  });
  if (warnings.length === 0) return undefined;

  const peakExcessPressure = Math.max(...warnings.map((warning) => warning.peakExcessPressure));
  const startTexts = warnings.map(
    ({ startStrokes, method }) =>
      `${formatQuantity(startStrokes, "strokes").value} strokes with ${METHOD_PHRASES[method]}`,
  );
  return {
    severity: "warning",
    title: `Drill pipe pressure will rise up to ${formatText(peakExcessPressure, "pressure")} above the schedule`,
    detail: `The choke is first fully open at ${formatList(startTexts)}. A slower rate reduces this.`,
  };
}

/** Returns the outcome at the shoe first. */
export function listForecastNotices({ sheet, forecasts }: ForecastViewProps): ForecastNotice[] {
  const { influxType } = forecasts.drillers;
  const notices = [describeShoeOutcome(forecasts)];
  if (sheet.sicp === undefined) {
    notices.push({
      severity: "warning",
      title: "Not checked against SICP",
      detail: "Without SICP, a larger influx than the pit gain shows would go unnoticed.",
    });
  }
  if (influxType && influxType !== "gas") {
    notices.push({
      severity: "info",
      title: `The influx is ${INFLUX_TYPE_LABELS[influxType].toLowerCase()}`,
      detail: "The forecast still lets all of it expand as gas.",
    });
  }
  return notices;
}

export function listAssumptions(
  { sheet, forecasts }: ForecastViewProps,
  { formatText }: QuantityFormatter,
): Required<Message>[] {
  const { initialGasGradient, influxType } = forecasts.drillers;
  const gradientSource = influxType ? "from the kill sheet" : "assumed, because the readings give none";
  return [
    {
      title: "One bubble of gas",
      detail:
        "It starts at the bit with the volume of the pit gain, and moves with the mud. Real gas spreads out and rises faster than the mud, so it usually arrives earlier and peaks lower.",
    },
    {
      title: "Pressure times volume is constant",
      detail: `Temperature and gas that dissolves in oil-based mud are left out. The gas starts at ${formatText(initialGasGradient, "gradient")}, ${gradientSource}.`,
    },
    {
      title: "The schedule is followed exactly",
      detail: "Any safety margin or choke error adds to casing and shoe pressure. No mud is lost.",
    },
    {
      title: "No friction in the annulus",
      detail:
        sheet.snapshot.bopType === "subsea"
          ? "Choke line friction is constant, and is taken off casing pressure until the choke is fully open."
          : "At kill rate it is small, except in a slim hole.",
    },
  ];
}
