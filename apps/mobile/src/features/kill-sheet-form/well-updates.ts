import { listSnapshotChanges, resolveLotEmw } from "@standpipe/engine";
import { PRE_KICK_FIELDS } from "../../components/form/well-fields";
import type { KillSheetContent } from "../../state/kill-sheets";
import { listPumpRates, type SlowRateReading } from "../../state/pre-kick-data";
import type { Well } from "../../state/well-assembly";
import { correctRateConditions, mergeSlowRateEdit } from "./slow-rate-updates";

type PreKickName = keyof typeof PRE_KICK_FIELDS;

const PRE_KICK_NAMES = Object.keys(PRE_KICK_FIELDS) as PreKickName[];

/**
 * Returns the well with the depth, mud weight and pre-recorded data of a sheet, apart from its slow rate. A blank value
 * leaves the well's, and an unchanged one keeps its age.
 */
export function mergeSheetInputs(well: Well, sheet: KillSheetContent, recordedAt: string): Well {
  const { snapshot, pumpId, lotEmw, chokeLineId, chokeLineLength, surfaceLineVolume, activePitVolume } = sheet;
  const isNewLeakOffTest = lotEmw !== undefined && lotEmw !== resolveLotEmw(well);
  return {
    ...well,
    ...snapshot,
    pumpId: well.pumpId ?? pumpId,
    leakOffTest: isNewLeakOffTest ? { kind: "density", lotEmw, recordedAt } : well.leakOffTest,
    chokeLineId: chokeLineId ?? well.chokeLineId,
    chokeLineLength: chokeLineLength ?? well.chokeLineLength,
    surfaceLineVolume: surfaceLineVolume ?? well.surfaceLineVolume,
    activePitVolume: activePitVolume ?? well.activePitVolume,
  };
}

/** Returns whether `sheet` differs from `oldSheet` in a value that the well also holds. */
export function hasWellInputEdits(oldSheet: KillSheetContent, sheet: KillSheetContent): boolean {
  return (
    PRE_KICK_NAMES.some((name) => sheet[name] !== oldSheet[name]) ||
    listSnapshotChanges(oldSheet.snapshot, sheet.snapshot).length > 0
  );
}

/** Returns the well with the edits of a current sheet, except in the values where it differs from `oldSheet`. */
export function mergeSheetEdits(
  well: Well,
  oldSheet: KillSheetContent,
  sheet: KillSheetContent,
  filledRate: Partial<SlowRateReading>,
  recordedAt: string,
): Well {
  const wellRate = listPumpRates(well, oldSheet.pumpId).find(
    ({ scrSpm }) => scrSpm === (oldSheet.scrSpm ?? sheet.scrSpm),
  );
  const wellValues = { ...well, ...wellRate, lotEmw: resolveLotEmw(well) };
  const divergedNames = PRE_KICK_NAMES.filter((name) => wellValues[name] !== oldSheet[name]);
  const blankValues = Object.fromEntries(divergedNames.map((name) => [name, undefined]));
  const { mudWeight } = well.mudWeight === oldSheet.snapshot.mudWeight ? sheet.snapshot : well;

  const edits = { ...sheet, ...blankValues };
  const mergedWell = mergeSheetInputs(well, { ...edits, snapshot: { ...sheet.snapshot, mudWeight } }, recordedAt);
  return mergeSlowRateEdit(correctRateConditions(mergedWell, oldSheet, sheet), oldSheet, edits, filledRate);
}
