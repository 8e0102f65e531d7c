import { getBopDepth, getHoleDepth, isDeeper, listGeometryWarnings, type GeometryWarning } from "../geometry";
import type { WellModel } from "../well-model";
import type { KillSheetInput, PreKickInput } from "./kill-sheet-input";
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
  | { readonly code: "shoeDepthMismatch"; readonly shoeMd: number; readonly casingBottomMd: number }
  | { readonly code: "chokeLineTooShort"; readonly chokeLineLength: number; readonly bopDepth: number }
  | Extract<GeometryWarning, { code: "holeWiderThanShoe" }>;

interface WarningFigures {
  readonly kmw: number;
  readonly maasp?: number;
}

/** Where MD exceeds TVD by this factor, an accurate schedule needs a survey station above that point. */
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
  const firstPoint = surveyStations[0] ?? { md: mdBit, tvd: tvdBit };
  const warnings: KillSheetWarning[] = [];
  if (isDeeper(holeDepth, mdBit)) warnings.push({ code: "bitOffBottom", distance: holeDepth - mdBit });
  if (firstPoint.md > firstPoint.tvd * DEVIATED_MD_TO_TVD_RATIO) warnings.push({ code: "surveyMissing" });
  if (!hasKillPath) warnings.push({ code: "geometryIncomplete" });
  for (const warning of listGeometryWarnings(well)) {
    if (warning.code === "shoeDepthMismatch") {
      warnings.push({ code: warning.code, shoeMd, casingBottomMd: warning.section.bottomMd });
    } else if (warning.code === "holeWiderThanShoe") {
      warnings.push(warning);
    } else if (hasKillPath) {
      warnings.push({ ...warning, code: "topPipeFitted" });
    }
  }
  return warnings;
}

export function listChokeLineWarnings(well: WellModel, { chokeLineLength }: PreKickInput): KillSheetWarning[] {
  const bopDepth = getBopDepth(well);
  return chokeLineLength !== undefined && isDeeper(bopDepth, chokeLineLength)
    ? [{ code: "chokeLineTooShort", chokeLineLength, bopDepth }]
    : [];
}
