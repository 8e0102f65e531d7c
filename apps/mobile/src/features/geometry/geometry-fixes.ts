import {
  findExtensibleSection,
  findIntroducedClearanceError,
  fitCasingToShoe,
  fitShoeToCasing,
  fitTopPipe,
  isDeeper,
  resizeHoleSection,
  type IncompleteGeometryError,
  type QuantityFormatter,
} from "@standpipe/engine";
import type { WellIssue } from "../../presentation/geometry-messages";
import { HOLE_SECTION_LABELS } from "../../presentation/labels";
import { formatDepthPair } from "../../presentation/text-formats";
import type { Well } from "../../state/well-assembly";

interface GeometryFix {
  readonly label: string;
  readonly fixedWell: Well;
}

function createFix(fixedWell: Well | undefined, getLabel: (fixedWell: Well) => string): GeometryFix[] {
  return fixedWell ? [{ label: getLabel(fixedWell), fixedWell }] : [];
}

function listCoverageFixes(well: Well, gap: IncompleteGeometryError, { formatText }: QuantityFormatter): GeometryFix[] {
  const section = findExtensibleSection(well, gap);
  // A string that passes bit depth is too long: the hole is not extended to follow it.
  if (!section || isDeeper(gap.bottomMd, well.mdBit)) return [];

  const isSectionBelow = section.topMd > gap.topMd;
  const fixedWell = resizeHoleSection(
    well,
    section,
    isSectionBelow ? { topMd: gap.topMd } : { bottomMd: gap.bottomMd },
  );
  const depthText = formatText(isSectionBelow ? gap.topMd : gap.bottomMd, "length", "entered");
  const direction = isSectionBelow ? "up to" : "to";
  return [{ label: `Extend ${HOLE_SECTION_LABELS[section.kind].toLowerCase()} ${direction} ${depthText}`, fixedWell }];
}

function describeShoeFix(well: Well, { shoeMd, shoeTvd, surveyStations }: Well, formatter: QuantityFormatter): string {
  const label = `Set shoe to ${formatDepthPair({ md: shoeMd, tvd: shoeTvd }, formatter)}`;
  return surveyStations.length > well.surveyStations.length ? `${label}, and keep the old one in the survey` : label;
}

function listCandidateFixes(well: Well, issue: WellIssue, formatter: QuantityFormatter): GeometryFix[] {
  switch (issue.code) {
    case "stringLengthMismatch":
      return createFix(fitTopPipe(well), () => "Fit top pipe to bit depth");
    case "shoeDepthMismatch": {
      const sectionName = HOLE_SECTION_LABELS[issue.section.kind].toLowerCase();
      return [
        ...createFix(fitShoeToCasing(well), (fixedWell) => describeShoeFix(well, fixedWell, formatter)),
        ...createFix(
          fitCasingToShoe(well),
          ({ shoeMd }) => `End ${sectionName} at ${formatter.formatText(shoeMd, "length", "entered")}`,
        ),
      ];
    }
    case "geometryIncomplete":
      return listCoverageFixes(well, issue, formatter);
    default:
      return [];
  }
}

/** Returns the one-tap fixes of an issue, without those that would put a pipe in a smaller hole. */
export function listGeometryFixes(well: Well, issue: WellIssue, formatter: QuantityFormatter): GeometryFix[] {
  return listCandidateFixes(well, issue, formatter).filter(
    ({ fixedWell }) => !findIntroducedClearanceError(well, fixedWell),
  );
}
