import {
  calculateKillSheet,
  listSnapshotChanges,
  resolveLotEmw,
  type KillSheetError,
  type Result,
  type SnapshotChange,
} from "@standpipe/engine";
import { storedResultsSchema, type KillSheet } from "../storage/schemas/kill-sheet";
import type { Pump } from "../storage/schemas/pump";
import { findPump, getPumpOutput } from "./pumps";
import { upsertRecord, type RecordUpdate } from "./record-update";
import { extractWellModel, type Well } from "./well-assembly";
import { hasShoeMoved } from "./wells";

/** A sheet's inputs and snapshot, before it is calculated. */
export type KillSheetContent = Omit<KillSheet, "results" | "updatedAt">;

export interface KillSheetEntry {
  readonly sheet: KillSheet;
  readonly saveStatus: "saved" | "saving" | "failed";
  /** Whether any version of the sheet is in storage. */
  readonly isStored: boolean;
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

/** Returns how the well and the pump have changed since the sheet was calculated. Any change makes it a draft. */
export function listKillSheetChanges(
  { sheet, saveStatus }: KillSheetEntry,
  well: Well,
  pumps: readonly Pump[],
): SnapshotChange[] {
  const calculatedWell = { ...sheet.snapshot, mudWeight: sheet.wellMudWeight };
  // The depth and mud weight typed for an unsaved sheet have not reached the well yet.
  const isAheadOfWell = saveStatus !== "saved" && Date.parse(well.updatedAt) <= Date.parse(sheet.updatedAt);
  return listSnapshotChanges(
    { ...calculatedWell, outputPerStroke: sheet.outputPerStroke },
    { ...(isAheadOfWell ? calculatedWell : well), outputPerStroke: getCurrentPumpOutput(sheet, pumps) },
  );
}

/** Returns the sheet on the well and the pump as they are now, with `mudWeight` as the mud weight at shut-in. */
export function rebaseKillSheet(
  sheet: KillSheet,
  well: Well,
  pumps: readonly Pump[],
  mudWeight: number,
): KillSheetContent {
  const wellLotEmw = well.leakOffTest && resolveLotEmw(well.leakOffTest, well);
  return {
    ...sheet,
    snapshot: { ...extractWellModel(well), mudWeight },
    wellMudWeight: well.mudWeight,
    outputPerStroke: getCurrentPumpOutput(sheet, pumps),
    // A leak-off test belongs to its shoe.
    lotEmw: hasShoeMoved(sheet.snapshot, well) ? wellLotEmw : sheet.lotEmw,
  };
}

export function saveKillSheet(sheet: KillSheet): RecordUpdate {
  return ({ killSheets }) => ({ killSheets: upsertRecord(killSheets, sheet) });
}

/** The sheet is written first: a log without a sheet is never shown. */
export function deleteKillSheet(sheetId: string): RecordUpdate {
  return ({ killSheets, killLogs }) => ({
    killSheets: killSheets.filter(({ id }) => id !== sheetId),
    killLogs: killLogs.filter(({ id }) => id !== sheetId),
  });
}
