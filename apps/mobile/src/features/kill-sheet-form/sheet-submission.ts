import { resolveLotEmw } from "@standpipe/engine";
import { findSheetExpiryCause, type KillSheetContent } from "../../state/kill-sheets";
import { selectDraftPreKickValues, selectPreKickValues } from "../../state/pre-kick-corrections";
import type { SlowRateReading } from "../../state/pre-kick-data";
import type { PumpedKillMud } from "../../state/use-pumped-kill-mud";
import type { Well } from "../../state/well-assembly";
import type { InitialSheet } from "./kill-sheet-form";
import { mergeSlowRate } from "./slow-rate-updates";
import { hasWellInputEdits, mergeSheetEdits, mergeSheetInputs } from "./well-updates";

export interface SheetSource {
  readonly well: Well;
  readonly initialSheet: InitialSheet;
  /** The sheet before this edit. Undefined for a new sheet, all of whose inputs go to the well. */
  readonly oldSheet?: KillSheetContent;
  /** An edit of a draft changes nothing in the well. */
  readonly isDraft?: boolean;
  /** Set if the user must choose the mud weight. */
  readonly pumpedKillMud?: PumpedKillMud;
}

interface FormContent {
  readonly sheet: KillSheetContent;
  /** The slow rate that the form was last filled with, before any typing. */
  readonly filledRate: Partial<SlowRateReading>;
}

interface SheetSubmission {
  readonly content: KillSheetContent;
  readonly editedWell?: Well;
}

/** Returns undefined if the form changes nothing in the well. */
function createEditedWell(
  { well, oldSheet, isDraft, pumpedKillMud }: SheetSource,
  { sheet, filledRate }: FormContent,
  currentTime: string,
): Well | undefined {
  // An edit that starts from the kill mud is a new kick, not a correction.
  const isNewKick = pumpedKillMud !== undefined && sheet.snapshot.mudWeight !== oldSheet?.snapshot.mudWeight;
  if (!oldSheet || (isNewKick && !isDraft)) {
    const mergedWell = mergeSlowRate(mergeSheetInputs(well, sheet, currentTime), sheet, filledRate, currentTime);
    return pumpedKillMud ? { ...mergedWell, mudWeightUpdatedAt: currentTime } : mergedWell;
  }
  if (isDraft || !hasWellInputEdits(oldSheet, sheet)) return undefined;
  return mergeSheetEdits(well, oldSheet, sheet, filledRate, currentTime);
}

/** Returns what Calculate saves: the sheet's content, and its well if that changes. */
export function createSheetSubmission(
  source: SheetSource,
  formContent: FormContent,
  timestamp: number,
): SheetSubmission {
  const { initialSheet, isDraft } = source;
  const { sheet } = formContent;
  const editedWell = createEditedWell(source, formContent, new Date(timestamp).toISOString());
  const well = editedWell ?? source.well;
  const wellValues = isDraft
    ? { wellPreKickValues: selectDraftPreKickValues(well, initialSheet, sheet) }
    : {
        wellMudWeight: well.mudWeight,
        wellLotEmw: resolveLotEmw(well),
        wellPreKickValues: selectPreKickValues(well, sheet),
      };
  const slowRateExpiryCause = findSheetExpiryCause(sheet, initialSheet, well, timestamp);
  return { content: { ...sheet, ...wellValues, slowRateExpiryCause }, editedWell };
}
