import { useConfirmation } from "@standpipe/ui";
import { useState } from "react";
import { useAppForm, useIsFormEdited } from "../../components/form/use-app-form";
import { useDiscardGuard } from "../../components/form/use-discard-guard";
import { useServices } from "../../services/services";
import { useCollection } from "../../state/app-store-context";
import type { SlowRateReading } from "../../state/pre-kick-data";
import { findPump, getPumpOutput } from "../../state/pumps";
import { useKillSheetActions } from "../../state/use-kill-sheet-actions";
import type { PumpedKillMud } from "../../state/use-pumped-kill-mud";
import { useQuantityFormatter } from "../../state/use-settings";
import type { Well } from "../../state/well-assembly";
import { KILL_SHEET_FIELDS, type InitialSheet, type KillSheetForm } from "./kill-sheet-form";
import { createSheetSubmission, type SheetSource } from "./sheet-submission";
import { describeUnchangedPressures } from "./slow-rate-confirmation";

export interface KillSheetFormOptions extends SheetSource {
  readonly onCalculated: (sheetId: string) => void;
}

/** The values that are picked rather than typed. */
type SheetSelections = Partial<Pick<InitialSheet, "snapshot" | "pumpId" | "kickTime">>;

interface KillSheetFormController {
  readonly form: KillSheetForm;
  readonly well: Well;
  readonly pumpedKillMud: PumpedKillMud | undefined;
  /** The initial sheet with the selections applied. Typed values are in `form`. */
  readonly sheet: InitialSheet;
  readonly updateSelections: (selections: SheetSelections) => void;
  /** Fills the slow rate's fields, or clears them without `rate`. */
  readonly fillSlowRate: (rate: SlowRateReading | undefined) => void;
  /** Fills the mud weight. Another mud than the sheet's also clears the readings that were taken with that one. */
  readonly selectMudWeight: (mudWeight: number) => void;
  readonly calculateSheet: () => Promise<void>;
}

const READING_NAMES = ["sidpp", "sicp", "pitGain"] as const;
const RATE_CONFIRMATION_BUTTONS = { confirmLabel: "Yes, calculate", cancelLabel: "Keep editing", isDestructive: false };

export function useKillSheetFormController({ onCalculated, ...source }: KillSheetFormOptions): KillSheetFormController {
  const { well, initialSheet, isDraft, pumpedKillMud } = source;
  const { getTimestamp } = useServices();
  const requestConfirmation = useConfirmation();
  const pumps = useCollection("pumps");
  const { commitSheet } = useKillSheetActions();
  const [selections, setSelections] = useState<SheetSelections>();
  const [filledRate, setFilledRate] = useState<Partial<SlowRateReading>>(initialSheet);
  const { unitSystem, mudWeight: initialMudWeight } = initialSheet.snapshot;
  const formatter = useQuantityFormatter(unitSystem);
  const form = useAppForm({
    fields: KILL_SHEET_FIELDS,
    unitSystem,
    initialValues: { ...initialSheet, mudWeight: pumpedKillMud ? undefined : initialMudWeight },
  });
  const disableDiscardGuard = useDiscardGuard(useIsFormEdited(form) || selections !== undefined);

  // A draft keeps its own pump output until a pump is picked.
  const pump = findPump(pumps, selections?.pumpId ?? (isDraft ? undefined : initialSheet.pumpId));
  const sheet = {
    ...initialSheet,
    ...selections,
    ...(pump && { pumpName: pump.name, outputPerStroke: getPumpOutput(pump, unitSystem) }),
  };

  function fillSlowRate(rate: SlowRateReading | undefined): void {
    const values = { scrPressure: rate?.scrPressure, scrSpm: rate?.scrSpm, chokeLineFriction: rate?.chokeLineFriction };
    form.setValues(values);
    setFilledRate(values);
  }

  function selectMudWeight(mudWeight: number): void {
    const values = form.getValues();
    const outdatedNames =
      mudWeight === initialMudWeight
        ? []
        : READING_NAMES.filter((name) => values[name] !== undefined && values[name] === initialSheet[name]);
    form.setValues({ ...Object.fromEntries(outdatedNames.map((name) => [name, undefined])), mudWeight });
  }

  return {
    form,
    well,
    pumpedKillMud,
    sheet,
    updateSelections: (newSelections) => setSelections((oldSelections) => ({ ...oldSelections, ...newSelections })),
    fillSlowRate,
    selectMudWeight,
    calculateSheet: () =>
      form.submitValues(async ({ mudWeight, ...values }) => {
        const question = describeUnchangedPressures(filledRate, values, formatter);
        if (question && !(await requestConfirmation({ ...question, ...RATE_CONFIRMATION_BUTTONS }))) return false;

        const typedSheet = { ...sheet, ...values, snapshot: { ...sheet.snapshot, mudWeight } };
        const { content, editedWell } = createSheetSubmission(
          source,
          { sheet: typedSheet, filledRate },
          getTimestamp(),
        );
        const calculatedSheet = commitSheet(content, editedWell);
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
