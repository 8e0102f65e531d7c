import type {
  DepthError,
  GeometryError,
  GeometryWarning,
  IncompleteGeometryError,
  KillSheetError,
  QuantityFormatter,
  TrajectoryPoint,
} from "@standpipe/engine";
import type { Message } from "@standpipe/ui";
import { HOLE_SECTION_LABELS, STRING_COMPONENT_LABELS } from "./labels";
import { formatDepthPair, formatList, uncapitalizeLabel } from "./text-formats";

export type WellIssue = GeometryError | GeometryWarning | DepthError | KillSheetError;

const POINT_NAMES: Readonly<Record<TrajectoryPoint["kind"], string>> = {
  rigFloor: "rig floor",
  surveyStation: "survey station",
  shoe: "shoe",
  bit: "bit",
};

/** Returns "the old bit depth (8400 ft MD · 8000 ft TVD)" for each point, as a list. */
export function describeOldPoints(points: readonly TrajectoryPoint[], formatter: QuantityFormatter): string {
  return formatList(
    points.map((point) => `the old ${POINT_NAMES[point.kind]} depth (${formatDepthPair(point, formatter)})`),
  );
}

function describeIncompleteCause(
  { cause, topMd, bottomMd }: IncompleteGeometryError,
  { formatText }: QuantityFormatter,
): string {
  const top = formatText(topMd, "length", "entered");
  const bottom = formatText(bottomMd, "length", "entered");
  switch (cause) {
    case "noSections":
      return `Add the hole sections from ${top} to ${bottom}.`;
    case "noString":
      return "Add the drill string.";
    case "gap":
      return `No hole section covers ${top} to ${bottom}.`;
    case "stringBelowHole":
      return `The string reaches ${bottom}, but the deepest section ends at ${top}.`;
  }
}

export function describeWellIssue(issue: WellIssue, formatter: QuantityFormatter): Message {
  const formatDepth = (depth: number): string => formatter.formatText(depth, "length", "entered");
  const formatDiameter = (diameter: number): string => formatter.formatText(diameter, "diameter", "entered");
  const describePoint = (point: TrajectoryPoint): string =>
    `the ${POINT_NAMES[point.kind]} (${formatDepthPair(point, formatter)})`;

  switch (issue.code) {
    case "pipeLargerThanHole": {
      const { section, component, topMd } = issue;
      const holeText = `The ${HOLE_SECTION_LABELS[section.kind].toLowerCase()} is ${formatDiameter(section.innerDiameter)}`;
      const pipeText = `${formatDiameter(component.outerDiameter)} ${uncapitalizeLabel(STRING_COMPONENT_LABELS[component.kind])}`;
      return {
        title: "Pipe larger than hole",
        detail: `${holeText} from ${formatDepth(topMd)}: too small for ${pipeText}.`,
      };
    }
    case "geometryIncomplete":
      return { title: "Geometry incomplete", detail: describeIncompleteCause(issue, formatter) };
    case "innerDiameterTooLarge":
      return { title: "ID must be smaller than OD", detail: `The OD is ${formatDiameter(issue.outerDiameter)}.` };
    case "bottomNotBelowTop":
      return { title: "Bottom must be deeper than top", detail: `The top is at ${formatDepth(issue.topMd)}.` };
    case "tvdExceedsMd":
      return { title: "TVD cannot be more than MD", detail: `Check ${describePoint(issue.point)}.` };
    case "tvdChangeExceedsMd":
      return {
        title: "TVD changes by more than MD",
        detail: `Check ${describePoint(issue.previousPoint)} against ${describePoint(issue.point)}.`,
      };
    case "shoeBelowBit":
      return {
        title: "The shoe cannot be below the bit",
        detail: `The shoe is at ${formatDepth(issue.shoeMd)} MD and the bit at ${formatDepth(issue.mdBit)} MD.`,
      };
    case "shoeAboveSeabed":
      return {
        title: "The shoe must be below the seabed",
        detail: `The seabed is ${formatDepth(issue.seabedDepth)} below the rig floor.`,
      };
    case "stringLengthMismatch":
      return {
        title: "String length differs from bit depth",
        detail: `The string is ${formatDepth(issue.stringLength)} and the bit is at ${formatDepth(issue.mdBit)}.`,
      };
    case "shoeDepthMismatch":
      return {
        title: "Shoe depth differs from the casing",
        detail: `The well’s shoe is at ${formatDepth(issue.shoeMd)}, but the deepest casing or liner ends at ${formatDepth(issue.section.bottomMd)}.`,
      };
    case "holeWiderThanShoe":
      return {
        title: "Check the hole size",
        detail: `The open hole is ${formatDiameter(issue.holeDiameter)}, but the shoe’s ID is ${formatDiameter(issue.shoeDiameter)}. That is right only if the hole is underreamed.`,
      };
    case "pumpRateOutOfRange":
      return { title: `SPM must be from ${issue.minimum} to ${issue.maximum}` };
    case "notPositive":
    case "negative":
      return { title: "A value is too small", detail: `Check the value ${issue.value}.` };
  }
}
