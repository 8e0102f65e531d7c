import { getHoleDepth, isDeeper, listGeometryWarnings } from "../geometry";
import type { WellModel } from "../well-model";
import type { KillSheetInput } from "./kill-sheet-input";
import { hasReachedMaasp } from "./pressures";

export type KillSheetWarning =
  | { readonly code: "sicpAboveMaasp"; readonly sicp: number; readonly maasp: number }
  | { readonly code: "kmwAboveLot"; readonly kmw: number; readonly lotEmw: number }
  | { readonly code: "zeroSidpp" }
  | { readonly code: "sicpBelowSidpp" }
  | { readonly code: "chokeLineFrictionAboveSicp"; readonly chokeLineFriction: number; readonly sicp: number }
  | { readonly code: "bitOffBottom"; readonly distance: number }
  | { readonly code: "surveyMissing" }
  | { readonly code: "geometryIncomplete" }
  | { readonly code: "topPipeFitted"; readonly stringLength: number; readonly mdBit: number }
  | { readonly code: "shoeDepthMismatch"; readonly shoeMd: number; readonly casingBottomMd: number };

interface WarningFigures {
  readonly kmw: number;
  readonly maasp?: number;
}

/** A well whose MD exceeds its TVD by this factor needs survey stations for an accurate schedule. */
const DEVIATED_MD_TO_TVD_RATIO = 1.05;

/** Returns the warnings about the readings, most severe first. */
export function listPressureWarnings(
  { bopType }: WellModel,
  input: KillSheetInput,
  { kmw, maasp }: WarningFigures,
): KillSheetWarning[] {
  const { sidpp, sicp, lotEmw, chokeLineFriction } = input;
  const warnings: KillSheetWarning[] = [];
  if (sicp !== undefined && maasp !== undefined && hasReachedMaasp(sicp, maasp))
    warnings.push({ code: "sicpAboveMaasp", sicp, maasp });
  if (lotEmw !== undefined && kmw >= lotEmw) warnings.push({ code: "kmwAboveLot", kmw, lotEmw });
  if (sidpp === 0) warnings.push({ code: "zeroSidpp" });
  if (sicp !== undefined && sicp < sidpp) warnings.push({ code: "sicpBelowSidpp" });
  if (bopType === "subsea" && sicp !== undefined && chokeLineFriction !== undefined && chokeLineFriction > sicp) {
    warnings.push({ code: "chokeLineFrictionAboveSicp", chokeLineFriction, sicp });
  }
  return warnings;
}

/** Returns the warnings about what the sheet assumes of the well. */
export function listWellWarnings(well: WellModel, hasKillPath: boolean): KillSheetWarning[] {
  const { mdBit, tvdBit, shoeMd, surveyStations } = well;
  const holeDepth = Math.max(getHoleDepth(well), shoeMd);
  const warnings: KillSheetWarning[] = [];
  if (isDeeper(holeDepth, mdBit)) warnings.push({ code: "bitOffBottom", distance: holeDepth - mdBit });
  if (surveyStations.length === 0 && mdBit > tvdBit * DEVIATED_MD_TO_TVD_RATIO)
    warnings.push({ code: "surveyMissing" });
  if (!hasKillPath) warnings.push({ code: "geometryIncomplete" });
  for (const warning of listGeometryWarnings(well)) {
    if (warning.code === "shoeDepthMismatch") {
      warnings.push({ code: warning.code, shoeMd, casingBottomMd: warning.section.bottomMd });
    } else if (hasKillPath) {
      warnings.push({ ...warning, code: "topPipeFitted" });
    }
  }
  return warnings;
}
