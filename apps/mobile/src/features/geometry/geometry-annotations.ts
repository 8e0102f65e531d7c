import {
  createHoleProfile,
  createTvdCurve,
  getBopDepth,
  getStringLength,
  interpolateCurve,
  isCasedSection,
  isDeeper,
  isSameDepth,
  joinValueAndUnit,
  validateGeometry,
  type ClearanceError,
  type IncompleteGeometryError,
  type QuantityFormatter,
  type WellModel,
} from "@standpipe/engine";
import { HOLE_SECTION_LABELS } from "../../presentation/labels";
import type { SchematicLabel } from "../../presentation/schematic/schematic-labels";
import { formatDepthPair, formatDepthRange, formatDiameters } from "../../presentation/text-formats";

type LocatedError = ClearanceError | IncompleteGeometryError;

/** Returns the errors to mark in the schematic. A list that is still empty is not marked. */
export function listLocatedErrors(well: WellModel): LocatedError[] {
  return validateGeometry(well).filter(
    (error): error is LocatedError =>
      error.code === "pipeLargerThanHole" ||
      (error.code === "geometryIncomplete" && (error.cause === "gap" || error.cause === "stringBelowHole")),
  );
}

function createErrorLabel(error: LocatedError, formatter: QuantityFormatter): SchematicLabel {
  return {
    md: (error.topMd + error.bottomMd) / 2,
    title: error.code === "pipeLargerThanHole" ? "Pipe does not fit" : "No hole section",
    detail: joinValueAndUnit(formatDepthRange(error, formatter)),
    color: "destructive",
  };
}

function listBitLabels(well: WellModel, formatter: QuantityFormatter): SchematicLabel[] {
  const { mdBit: md, tvdBit: tvd } = well;
  const detail = formatDepthPair({ md, tvd }, formatter);
  const stringLength = getStringLength(well);
  const section = createHoleProfile(well).find(({ bottomMd }) => !isDeeper(md, bottomMd))?.section;
  if (stringLength > 0 && !isSameDepth(stringLength, md)) {
    return [
      { md, detail, title: "Bit depth" },
      {
        md: stringLength,
        title: "End of string",
        detail: `${formatter.formatText(stringLength, "length", "entered")} MD`,
        color: "warning",
      },
    ];
  }
  return [
    {
      md,
      detail,
      title: section ? `Bit, ${formatter.formatText(section.innerDiameter, "diameter", "entered")} hole` : "Bit",
    },
  ];
}

export function listGeometryLabels(well: WellModel, formatter: QuantityFormatter): SchematicLabel[] {
  const tvdCurve = createTvdCurve(well);
  const bopDepth = getBopDepth(well);
  const riserLabels = well.holeSections
    .filter(({ kind }) => kind === "riser")
    .map((riser) => ({ md: riser.bottomMd / 4, title: "Riser", detail: formatDiameters(riser, formatter) }));
  const shoeLabels = well.holeSections.filter(isCasedSection).map((section) => ({
    md: section.bottomMd,
    title: `${HOLE_SECTION_LABELS[section.kind]} shoe, ${formatDiameters(section, formatter)}`,
    detail: formatDepthPair({ md: section.bottomMd, tvd: interpolateCurve(tvdCurve, section.bottomMd) }, formatter),
  }));

  return [
    ...riserLabels,
    {
      md: bopDepth,
      title: "BOP",
      detail:
        well.bopType === "surface" ? "Rig floor" : `Seabed, ${formatter.formatText(bopDepth, "length", "entered")}`,
    },
    ...shoeLabels,
    ...listBitLabels(well, formatter),
    ...listLocatedErrors(well).map((error) => createErrorLabel(error, formatter)),
  ];
}
