import { listSnapshotChanges, resolveLotEmw } from "@standpipe/engine";
import { PRE_KICK_FIELDS } from "../../components/form/well-fields";
import type { KillSheetContent } from "../../state/kill-sheets";
import { findRecordedSlowRate, listPumpRates, recordSlowRate } from "../../state/pre-kick-data";
import type { RecordUpdate } from "../../state/record-update";
import type { Well } from "../../state/well-assembly";
import { updateWell } from "../../state/wells";

type PreKickName = keyof typeof PRE_KICK_FIELDS;

const PRE_KICK_NAMES = Object.keys(PRE_KICK_FIELDS) as PreKickName[];

/** A pressure that the well already holds keeps its age, and takes the sheet's SPM and choke line friction. */
function mergeSlowRate(well: Well, sheet: KillSheetContent, recordedAt: string): Well {
  const { pumpId, scrPressure, scrSpm } = sheet;
  if (scrPressure === undefined || scrSpm === undefined) return well;
  const recordedRate =
    findRecordedSlowRate(well, sheet) ?? listPumpRates(well, pumpId).find((rate) => rate.scrPressure === scrPressure);
  if (!recordedRate) return recordSlowRate(well, { ...sheet, scrPressure, scrSpm }, recordedAt);

  const chokeLineFriction = sheet.chokeLineFriction ?? recordedRate.chokeLineFriction;
  return {
    ...well,
    slowRates: well.slowRates
      .filter((rate) => rate === recordedRate || rate.pumpId !== recordedRate.pumpId || rate.scrSpm !== scrSpm)
      .map((rate) => (rate === recordedRate ? { ...rate, scrSpm, chokeLineFriction } : rate)),
  };
}

/**
 * Returns the well with the depth, mud weight and pre-recorded data of a new sheet. A blank value leaves the well's,
 * and an unchanged one keeps its age.
 */
export function mergeSheetInputs(well: Well, sheet: KillSheetContent, recordedAt: string): Well {
  const { snapshot, pumpId, lotEmw, chokeLineId, chokeLineLength, surfaceLineVolume, activePitVolume } = sheet;
  const isNewLeakOffTest = lotEmw !== undefined && lotEmw !== resolveLotEmw(well);
  const updatedWell: Well = {
    ...well,
    ...snapshot,
    pumpId: well.pumpId ?? pumpId,
    leakOffTest: isNewLeakOffTest ? { kind: "density", lotEmw, recordedAt } : well.leakOffTest,
    chokeLineId: chokeLineId ?? well.chokeLineId,
    chokeLineLength: chokeLineLength ?? well.chokeLineLength,
    surfaceLineVolume: surfaceLineVolume ?? well.surfaceLineVolume,
    activePitVolume: activePitVolume ?? well.activePitVolume,
  };
  return mergeSlowRate(updatedWell, sheet, recordedAt);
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
  recordedAt: string,
): Well {
  const wellRate = listPumpRates(well, oldSheet.pumpId).find(
    ({ scrSpm }) => scrSpm === (oldSheet.scrSpm ?? sheet.scrSpm),
  );
  const wellValues = { ...well, ...wellRate, lotEmw: resolveLotEmw(well) };
  const divergedNames = PRE_KICK_NAMES.filter((name) => wellValues[name] !== oldSheet[name]);
  const blankValues = Object.fromEntries(divergedNames.map((name) => [name, undefined]));
  const { mdBit } = sheet.snapshot;
  const { mudWeight } = well.mudWeight === oldSheet.snapshot.mudWeight ? sheet.snapshot : well;

  // A rate that was typed on this sheet was recorded at the depth and mud weight that the edit corrects.
  const oldRate = findRecordedSlowRate(well, oldSheet);
  const slowRates = well.slowRates.map((rate) =>
    rate === oldRate && Date.parse(rate.recordedAt) >= Date.parse(oldSheet.kickTime)
      ? { ...rate, mdBit, mudWeight: sheet.snapshot.mudWeight }
      : rate,
  );
  return mergeSheetInputs(
    { ...well, slowRates },
    { ...sheet, ...blankValues, snapshot: { ...sheet.snapshot, mudWeight } },
    recordedAt,
  );
}

/** A failed save can be retried much later. By then, the form's values must not replace a newer edit of the well. */
export function updateWellIfUnchanged(
  { id, updatedAt }: Well,
  editWell: (well: Well, currentTime: string) => Well,
): RecordUpdate {
  return (records, context) =>
    records.wells.some((well) => well.id === id && well.updatedAt === updatedAt)
      ? updateWell(id, (well) => editWell(well, context.currentTime))(records, context)
      : {};
}
