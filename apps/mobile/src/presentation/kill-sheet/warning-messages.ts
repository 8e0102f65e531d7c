import type { CorrectionCause, KillSheetWarning, QuantityFormatter, ScheduleCorrection } from "@standpipe/engine";
import type { Message, Severity } from "@standpipe/ui";
import { describeWellIssue } from "../geometry-messages";

const CORRECTION_CAUSE_LABELS: Readonly<Record<CorrectionCause, string>> = {
  holeAngle: "hole angle",
  taperedString: "pipe sizes",
  holeAngleAndTaperedString: "hole angle and pipe sizes",
};

export function getWarningSeverity({ code }: KillSheetWarning): Severity {
  return code === "sicpAboveMaasp" || code === "kmwAboveLot" ? "error" : "warning";
}

export function describeKillSheetWarning(warning: KillSheetWarning, formatter: QuantityFormatter): Message {
  const { formatText } = formatter;
  const formatReading = (pressure: number): string => formatText(pressure, "pressure", "entered");
  const formatDepth = (depth: number): string => formatText(depth, "length", "entered");

  switch (warning.code) {
    case "sicpAboveMaasp":
      return {
        title: "The shoe may break down",
        detail: `SICP ${formatReading(warning.sicp)} is at or above MAASP ${formatText(warning.maasp, "pressure", "down")}.`,
      };
    case "kmwAboveLot":
      return {
        title: "Kill mud alone would exceed the shoe’s strength",
        detail: `Kill mud is ${formatText(warning.kmw, "density", "up")} and the LOT/FIT is ${formatText(warning.lotEmw, "density", "down")}.`,
      };
    case "zeroSidpp":
      return {
        title: "No weight-up is needed if this is a true reading",
        detail: "A float in the string hides SIDPP: bump it first.",
      };
    case "sicpBelowSidpp":
      return { title: "SICP is below SIDPP", detail: "Check the gauges, and for trapped pressure." };
    case "chokeLineFrictionAboveSicp":
      return {
        title: "The choke will be fully open at this rate: use a slower one",
        detail: `Choke line friction ${formatReading(warning.chokeLineFriction)} is above SICP ${formatReading(warning.sicp)}.`,
      };
    case "bitOffBottom":
      return {
        title: "The sheet assumes that the bit is on bottom",
        detail: `The hole is ${formatDepth(warning.distance)} deeper than the bit.`,
      };
    case "surveyMissing":
      return {
        title: "Add kick-off and end of build for an accurate schedule",
        detail: "This well is deviated, and its Geometry has no kick-off station.",
      };
    case "geometryIncomplete":
      return {
        title: "Geometry incomplete",
        detail:
          "Kill mud weight, ICP, FCP and MAASP do not need it. For strokes, the influx and the schedule’s correction, fix what the Geometry tab shows.",
      };
    case "topPipeFitted":
      return {
        title: "Top pipe fitted to bit depth",
        detail: `The string is entered as ${formatDepth(warning.stringLength)}. This sheet uses ${formatDepth(warning.mdBit)}.`,
      };
    case "shoeDepthMismatch":
      return {
        title: "Check the shoe depth",
        detail: `MAASP uses the shoe at ${formatDepth(warning.shoeMd)}, but the deepest casing or liner ends at ${formatDepth(warning.casingBottomMd)}.`,
      };
    case "chokeLineTooShort":
      return {
        title: "Check the choke line length",
        detail: `It is entered as ${formatDepth(warning.chokeLineLength)}, but the BOP is at ${formatDepth(warning.bopDepth)}, so the strokes to surface are too few.`,
      };
    case "holeWiderThanShoe":
      return describeWellIssue(warning, formatter);
  }
}

export function describeScheduleCorrection(
  { cause, largestDifference }: ScheduleCorrection,
  { formatText }: QuantityFormatter,
): Message {
  return {
    title: `Corrected for ${CORRECTION_CAUSE_LABELS[cause]}`,
    detail: `In this well the straight line is up to ${formatText(Math.abs(largestDifference), "pressure")} too ${largestDifference > 0 ? "high" : "low"}.`,
  };
}

/** For figures that start from the well's `mudWeight` although kill mud of `kmw` has been pumped since. */
export function describeUnconfirmedMudWeight(
  mudWeight: number,
  kmw: number,
  { formatText }: QuantityFormatter,
): Message {
  return {
    title: "Check the mud weight",
    detail: `Kill mud of ${formatText(kmw, "density", "up")} was pumped, but the well is still entered as ${formatText(mudWeight, "density", "entered")}.`,
  };
}

export function describeMixedMud(pumpedKmw: number, { formatText }: QuantityFormatter): Required<Message> {
  return {
    title: "Do not pump to this schedule",
    detail: `Kill mud of ${formatText(pumpedKmw, "density", "up")} is already in the well, but this sheet assumes one mud throughout. Follow the rig’s procedure for a change of kill weight.`,
  };
}
