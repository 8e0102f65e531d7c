import { resolveLotEmw } from "@standpipe/engine";
import { findSheetExpiryCause, type KillSheetContent } from "../../state/kill-sheets";
import { combineUpdates, type RecordUpdate } from "../../state/record-update";
import type { Well } from "../../state/well-assembly";
import type { InitialSheet } from "./kill-sheet-form";
import { hasWellInputEdits, mergeSheetEdits, mergeSheetInputs, updateWellIfUnchanged } from "./well-updates";

export interface SheetSource {
  readonly well: Well;
  readonly initialSheet: InitialSheet;
  /** The sheet as it is in storage. Undefined for a new sheet, all of whose inputs go to the well. */
  readonly storedSheet?: KillSheetContent;
  /** An edit of a draft changes nothing in the well. */
  readonly isDraft?: boolean;
}

interface SheetSubmission {
  readonly content: KillSheetContent;
  readonly wellUpdate?: RecordUpdate;
}

/** Returns what Calculate saves for the values in `sheet`: the sheet's content, and the changes to its well. */
export function createSheetSubmission(
  { well, initialSheet, storedSheet, isDraft }: SheetSource,
  sheet: KillSheetContent,
  timestamp: number,
): SheetSubmission {
  function mergeIntoWell(oldWell: Well, recordedAt: string): Well {
    return storedSheet
      ? mergeSheetEdits(oldWell, storedSheet, sheet, recordedAt)
      : mergeSheetInputs(oldWell, sheet, recordedAt);
  }

  const changesWell = !isDraft && (!storedSheet || hasWellInputEdits(storedSheet, sheet));
  const newWell = changesWell ? mergeIntoWell(well, new Date(timestamp).toISOString()) : well;
  const content = { ...sheet, slowRateExpiryCause: findSheetExpiryCause(sheet, initialSheet, newWell, timestamp) };
  if (isDraft) return { content };

  return {
    content: { ...content, wellMudWeight: newWell.mudWeight, wellLotEmw: resolveLotEmw(newWell) },
    // The empty update replaces that of an earlier, unsaved edit.
    wellUpdate: changesWell ? updateWellIfUnchanged(well, mergeIntoWell) : combineUpdates(),
  };
}
