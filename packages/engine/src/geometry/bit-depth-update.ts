import { createFailure, createSuccess, type Result } from "../result";
import type { WellModel } from "../well-model";
import { findIntroducedClearanceError, type ClearanceError } from "./clearance";
import { findDeepestSection, isDeeper, isSameDepth } from "./depths";
import { validateWellDepths, type DepthError } from "./geometry-validation";
import { isCasedOff, resizeHoleSection } from "./hole-edits";
import { fitTopPipe } from "./string-edits";

export type BitDepth = Pick<WellModel, "mdBit" | "tvdBit">;

type BitDepthError = DepthError | ClearanceError;

/** The open hole's bottom follows a bit that was on bottom, and a bit that passes it. */
export function moveOpenHoleBottom<Well extends WellModel>(well: Well, mdBit: number): Well {
  const openHole = findDeepestSection(well.holeSections.filter(({ kind }) => kind === "openHole"));
  if (!openHole || isCasedOff(well, openHole) || !isDeeper(mdBit, openHole.topMd)) return well;
  const followsBit = isSameDepth(openHole.bottomMd, well.mdBit) || isDeeper(mdBit, openHole.bottomMd);
  return followsBit ? resizeHoleSection(well, openHole, { bottomMd: mdBit }) : well;
}

/** Moves the bit, the bottom of the open hole and the top pipe together. */
export function updateBitDepth<Well extends WellModel>(
  well: Well,
  { mdBit, tvdBit }: BitDepth,
): Result<Well, BitDepthError> {
  const movedWell = { ...moveOpenHoleBottom(well, mdBit), mdBit, tvdBit };
  const depthErrors = validateWellDepths(movedWell);
  if (depthErrors.length > 0) return createFailure(...depthErrors);

  // A string that cannot follow is left as it is, with its length warning: the new TVD is needed regardless.
  const fittedWell = fitTopPipe(movedWell) ?? movedWell;
  const clearanceError = findIntroducedClearanceError(well, fittedWell);
  return clearanceError ? createFailure(clearanceError) : createSuccess(fittedWell);
}
