import { createFailure, createSuccess, type Result } from "../result";
import type { WellModel } from "../well-model";
import { findIntroducedClearanceError, type ClearanceError } from "./clearance";
import { findDeepestSection, getHoleDepth, isDeeper, isSameDepth } from "./depths";
import { validateWellDepths, type DepthError } from "./geometry-validation";
import { isCasedOff, resizeHoleSection } from "./hole-edits";
import { fitTopPipe } from "./string-edits";
import { addSurveyStations, listPassedPoints } from "./survey-edits";

export type BitDepth = Pick<WellModel, "mdBit" | "tvdBit">;

type BitDepthError = DepthError | ClearanceError;

/** The open hole's bottom follows a bit that was on bottom, and a bit that passes it. */
export function moveOpenHoleBottom<Well extends WellModel>(well: Well, mdBit: number): Well {
  const openHole = findDeepestSection(well.holeSections.filter(({ kind }) => kind === "openHole"));
  if (!openHole || isCasedOff(well, openHole) || !isDeeper(mdBit, openHole.topMd)) return well;
  const followsBit = isSameDepth(openHole.bottomMd, well.mdBit) || isDeeper(mdBit, openHole.bottomMd);
  return followsBit ? resizeHoleSection(well, openHole, { bottomMd: mdBit }) : well;
}

/** Why the bit depth changes: the bit has moved down or up the hole, or the old depth was wrong. */
export type DepthChangeCause = "drilledAhead" | "pulledOffBottom" | "depthCorrected";

/** Returns whether the hole would become shallower if its bottom followed the bit to `mdBit`. */
export function canShortenHole(well: WellModel, mdBit: number): boolean {
  return isDeeper(getHoleDepth(well), getHoleDepth(moveOpenHoleBottom(well, mdBit)));
}

/**
 * Moves the bit and the top pipe, and the bottom of the open hole unless the bit was pulled off it. After drilling
 * ahead, an old bit depth on which the trajectory depends becomes a survey station.
 */
export function updateBitDepth<Well extends WellModel>(
  well: Well,
  { mdBit, tvdBit }: BitDepth,
  cause: DepthChangeCause = "drilledAhead",
): Result<Well, BitDepthError> {
  const keepsHole = cause === "pulledOffBottom" && canShortenHole(well, mdBit);
  const movedWell = { ...(keepsHole ? well : moveOpenHoleBottom(well, mdBit)), mdBit, tvdBit };
  const depthErrors = validateWellDepths(movedWell);
  if (depthErrors.length > 0) return createFailure(...depthErrors);

  // A string that cannot follow is left as it is, with its length warning: the new TVD is needed regardless.
  const fittedWell = fitTopPipe(movedWell) ?? movedWell;
  const clearanceError = findIntroducedClearanceError(well, fittedWell);
  if (clearanceError) return createFailure(clearanceError);

  const passedPoints = cause === "drilledAhead" ? listPassedPoints(well, fittedWell) : [];
  return createSuccess(addSurveyStations(fittedWell, passedPoints));
}
