import {
  calculateKillSheet,
  findSlowRateExpiryCause,
  listSnapshotChanges,
  resolveLotEmw,
  type KillSheetError,
  type Result,
  type SlowRateExpiryCause,
  type SnapshotChange,
} from "@standpipe/engine";
import { storedResultsSchema, type KillSheet } from "../storage/schemas/kill-sheet";
import type { Pump } from "../storage/schemas/pump";
import { findPreKickCorrections, selectPreKickValues } from "./pre-kick-corrections";
import { findRecordedSlowRate } from "./pre-kick-data";
import { findPump, getPumpOutput } from "./pumps";
import { upsertRecord, type RecordUpdate } from "./record-update";
import { extractWellModel, type Well } from "./well-assembly";
import { hasShoeMoved, isEditOfWell } from "./wells";

/** A sheet's inputs and snapshot, before it is calculated. */
export type KillSheetContent = Omit<KillSheet, "results" | "updatedAt">;

export interface KillSheetEntry {
  readonly sheet: KillSheet;
  readonly saveStatus: "saved" | "saving" | "failed";
  /** Whether any version of the sheet is in storage. */
  readonly isStored: boolean;
  /** The well with the values typed for an unsaved sheet. */
  readonly editedWell?: Well;
}

export function calculateKillSheetRecord(
  content: KillSheetContent,
  updatedAt: string,
): Result<KillSheet, KillSheetError> {
  const result = calculateKillSheet(content.snapshot, content);
  return result.ok
    ? { ok: true, value: { ...content, results: storedResultsSchema.parse(result.value), updatedAt } }
    : result;
}

/** A deleted pump leaves the sheet's own output in force. */
function getCurrentPumpOutput(sheet: KillSheet, pumps: readonly Pump[]): number | undefined {
  return getPumpOutput(findPump(pumps, sheet.pumpId), sheet.snapshot.unitSystem) ?? sheet.outputPerStroke;
}

/** Returns the well as it will be once the sheet is saved. */
export function resolveSheetWell({ editedWell }: KillSheetEntry, storedWell: Well): Well {
  return editedWell && isEditOfWell(editedWell, storedWell) ? editedWell : storedWell;
}

/** Returns how the well and the pump have changed since the sheet was calculated. Any change makes it a draft. */
export function listKillSheetChanges(
  entry: KillSheetEntry,
  storedWell: Well,
  pumps: readonly Pump[],
): SnapshotChange[] {
  const { sheet } = entry;
  const well = resolveSheetWell(entry, storedWell);
  return listSnapshotChanges(
    { ...sheet, ...sheet.snapshot, mudWeight: sheet.wellMudWeight, lotEmw: sheet.wellLotEmw },
    {
      ...sheet,
      ...extractWellModel(well),
      ...findPreKickCorrections(well, sheet),
      lotEmw: resolveLotEmw(well),
      outputPerStroke: getCurrentPumpOutput(sheet, pumps),
    },
  );
}

/**
 * Returns why the slow rate of `sheet` is old. `oldSheet` is the sheet before this edit or recalculation: its
 * conditions stand in for those of a rate that the well no longer holds.
 */
export function findSheetExpiryCause(
  sheet: KillSheetContent,
  oldSheet: Omit<KillSheetContent, "sidpp">,
  well: Well,
  timestamp: number,
): SlowRateExpiryCause | undefined {
  const { snapshot, outputPerStroke, scrPressure } = sheet;
  const current = { ...snapshot, outputPerStroke, timestamp };
  const rate = findRecordedSlowRate(well, sheet);
  const recorded = {
    ...(rate ?? oldSheet.snapshot),
    outputPerStroke: rate?.outputPerStroke ?? oldSheet.outputPerStroke ?? outputPerStroke,
    timestamp: Date.parse(rate?.recordedAt ?? oldSheet.kickTime),
  };
  const expiryCause = findSlowRateExpiryCause(recorded, current, snapshot.unitSystem);
  if (rate) return expiryCause;

  const isSamePressure = scrPressure !== undefined && scrPressure === oldSheet.scrPressure;
  return isSamePressure ? (expiryCause ?? oldSheet.slowRateExpiryCause) : undefined;
}

/** Returns the sheet on the well and the pump as they are now, with `mudWeight` as the mud weight at shut-in. */
export function rebaseKillSheet(
  sheet: KillSheet,
  well: Well,
  pumps: readonly Pump[],
  mudWeight: number,
  timestamp: number,
): KillSheetContent {
  const wellLotEmw = resolveLotEmw(well);
  // A leak-off test belongs to its shoe.
  const isLotOutdated = wellLotEmw !== sheet.wellLotEmw || hasShoeMoved(sheet.snapshot, well);
  const rebasedSheet = { ...sheet, snapshot: { ...extractWellModel(well), mudWeight } };
  const content = {
    ...rebasedSheet,
    // The well's rate applies if it was taken at the old mud weight at shut-in, or at the new one.
    ...findPreKickCorrections(well, sheet),
    ...findPreKickCorrections(well, rebasedSheet),
    wellPreKickValues: selectPreKickValues(well, rebasedSheet),
    wellMudWeight: well.mudWeight,
    wellLotEmw,
    outputPerStroke: getCurrentPumpOutput(sheet, pumps),
    lotEmw: isLotOutdated ? wellLotEmw : sheet.lotEmw,
  };
  return { ...content, slowRateExpiryCause: findSheetExpiryCause(content, sheet, well, timestamp) };
}

/** Returns the id of the newest sheet that replaces this one, directly or through others. */
export function findReplacementId(entries: readonly KillSheetEntry[], sheetId: string): string | undefined {
  const nextId = entries.find(({ sheet }) => sheet.previousSheetId === sheetId)?.sheet.id;
  return nextId === undefined ? undefined : (findReplacementId(entries, nextId) ?? nextId);
}

/** Returns the sheets that `sheet` replaces, directly or through others, the newest first. */
export function listReplacedSheets(entries: readonly KillSheetEntry[], sheet: KillSheet | undefined): KillSheet[] {
  const previousSheet = entries.find((entry) => entry.sheet.id === sheet?.previousSheetId)?.sheet;
  return previousSheet ? [previousSheet, ...listReplacedSheets(entries, previousSheet)] : [];
}

export function saveKillSheet(sheet: KillSheet): RecordUpdate {
  return ({ killSheets }) => ({ killSheets: upsertRecord(killSheets, sheet) });
}

/**
 * The sheet is written first: a log without a sheet is never shown. Its replacement takes over its `previousSheetId`,
 * so that an older sheet stays replaced.
 */
export function deleteKillSheet(sheetId: string): RecordUpdate {
  return ({ killSheets, killLogs }) => {
    const previousSheetId = killSheets.find(({ id }) => id === sheetId)?.previousSheetId;
    return {
      killSheets: killSheets
        .filter(({ id }) => id !== sheetId)
        .map((sheet) => (sheet.previousSheetId === sheetId ? { ...sheet, previousSheetId } : sheet)),
      killLogs: killLogs.filter(({ id }) => id !== sheetId),
    };
  };
}
