import { useState } from "react";
import { useAppForm, useIsFormEdited } from "../../components/form/use-app-form";
import { useDiscardGuard } from "../../components/form/use-discard-guard";
import { useCollection } from "../../state/app-store-context";
import type { KillSheetContent } from "../../state/kill-sheets";
import { findPump, getPumpOutput } from "../../state/pumps";
import type { RecordUpdate } from "../../state/record-update";
import { useKillSheetActions } from "../../state/use-kill-sheet-actions";
import { useQuantityFormatter } from "../../state/use-settings";
import type { Well } from "../../state/well-assembly";
import { KILL_SHEET_FIELDS, type InitialSheet, type KillSheetForm } from "./kill-sheet-form";
import { findSlowRateIssue } from "./recorded-slow-rates";
import { rememberSheetInputs, updateWellIfUnchanged } from "./well-updates";

export interface KillSheetFormOptions {
  readonly well: Well;
  readonly initialSheet: InitialSheet;
  /**
   * What an edit also changes in the well: everything for a `new` sheet, the depth for a `current` one, so that it
   * does not become a draft, and nothing for a `draft`.
   */
  readonly sheetStatus: "new" | "current" | "draft";
  readonly onCalculated: (sheetId: string) => void;
}

/** The values that are picked rather than typed. */
type SheetSelections = Partial<Pick<InitialSheet, "snapshot" | "pumpId" | "kickTime">>;

interface KillSheetFormController {
  readonly form: KillSheetForm;
  readonly well: Well;
  /** The initial sheet with the selections applied. Typed values are in `form`. */
  readonly sheet: InitialSheet;
  readonly updateSelections: (selections: SheetSelections) => void;
  readonly calculateSheet: () => Promise<void>;
}

export function useKillSheetFormController({
  well,
  initialSheet,
  sheetStatus,
  onCalculated,
}: KillSheetFormOptions): KillSheetFormController {
  const pumps = useCollection("pumps");
  const { commitSheet } = useKillSheetActions();
  const [selections, setSelections] = useState<SheetSelections>();
  const { unitSystem, mudWeight: initialMudWeight } = initialSheet.snapshot;
  const formatter = useQuantityFormatter(unitSystem);
  const form = useAppForm({
    fields: KILL_SHEET_FIELDS,
    unitSystem,
    initialValues: { ...initialSheet, mudWeight: initialMudWeight },
    findIssue: (values) => findSlowRateIssue(well, { ...initialSheet, ...selections, ...values }, formatter),
  });
  const disableDiscardGuard = useDiscardGuard(useIsFormEdited(form) || selections !== undefined);

  // A draft keeps its own pump output until a pump is picked.
  const pump = findPump(pumps, selections?.pumpId ?? (sheetStatus === "draft" ? undefined : initialSheet.pumpId));
  const sheet = {
    ...initialSheet,
    ...selections,
    ...(pump && { pumpName: pump.name, outputPerStroke: getPumpOutput(pump, unitSystem) }),
  };

  function createWellUpdate(content: KillSheetContent): RecordUpdate | undefined {
    if (sheetStatus === "new")
      return updateWellIfUnchanged(well, (stored, currentTime) => rememberSheetInputs(stored, content, currentTime));
    if (sheetStatus === "draft" || !selections?.snapshot) return undefined;
    return updateWellIfUnchanged(well, (stored) => ({ ...stored, ...content.snapshot, mudWeight: stored.mudWeight }));
  }

  return {
    form,
    well,
    sheet,
    updateSelections: (newSelections) => setSelections((oldSelections) => ({ ...oldSelections, ...newSelections })),
    calculateSheet: () =>
      form.submitValues(({ mudWeight, ...values }) => {
        const content = {
          ...sheet,
          ...values,
          snapshot: { ...sheet.snapshot, mudWeight },
          wellMudWeight: sheetStatus === "new" ? mudWeight : sheet.wellMudWeight,
        };
        const calculatedSheet = commitSheet(content, createWellUpdate(content));
        if (!calculatedSheet) return false;
        disableDiscardGuard();
        onCalculated(calculatedSheet.id);
        return true;
      }),
  };
}

export interface ControllerProps {
  readonly controller: KillSheetFormController;
}
