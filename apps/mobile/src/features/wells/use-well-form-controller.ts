import {
  addSurveyStations,
  isBitOffBottom,
  isNextHoleSection,
  listPassedPoints,
  type TrajectoryPoint,
  type WellModel,
} from "@standpipe/engine";
import { router } from "expo-router";
import { useState } from "react";
import { useAppForm, useIsFormEdited, type AppForm } from "../../components/form/use-app-form";
import { useDiscardGuard } from "../../components/form/use-discard-guard";
import { navigateBack } from "../../components/navigate-back";
import { useServices } from "../../services/services";
import type { PumpedKillMud } from "../../state/use-pumped-kill-mud";
import { useRecordUpdates } from "../../state/use-record-updates";
import { useQuantityFormatter, useSettings } from "../../state/use-settings";
import type { Well } from "../../state/well-assembly";
import { createWell, updateWell } from "../../state/wells";
import { useWellDeletion } from "./use-well-deletion";
import { applyWellForm, createEmptyWellBase, findWellIssue, WELL_FIELDS, type WellFormValues } from "./well-form";

export interface WellFormSource {
  /** The well to edit. Without it, Save creates a well. */
  readonly storedWell?: Well;
  /** What a new well starts from. */
  readonly template?: Well;
  /** Set if the user must choose the mud weight of `template`. */
  readonly pumpedKillMud?: PumpedKillMud;
}

export interface WellFormController {
  readonly form: AppForm<typeof WELL_FIELDS>;
  /** Whether the old bit and shoe depths were wrong, and so must not become survey stations. */
  readonly isDepthCorrection: boolean;
  readonly setIsDepthCorrection: (isDepthCorrection: boolean) => void;
  /** Returns the old bit and shoe depths that `editedWell` needs as survey stations. */
  readonly listOldPoints: (editedWell: WellModel) => TrajectoryPoint[];
  readonly saveWell: () => Promise<void>;
  readonly deleteWell: () => Promise<void>;
}

export function useWellFormController({ storedWell, template, pumpedKillMud }: WellFormSource): WellFormController {
  const { generateId } = useServices();
  const { unitSystem } = useSettings();
  const { saveUpdate } = useRecordUpdates();
  const confirmWellDeletion = useWellDeletion();
  const [newWellId] = useState(generateId);
  const [isDepthCorrection, setIsDepthCorrection] = useState(storedWell !== undefined && isBitOffBottom(storedWell));

  const initialWell = storedWell ?? template;
  const base = initialWell ?? createEmptyWellBase({ id: newWellId, unitSystem });
  const formatter = useQuantityFormatter(base.unitSystem);
  const form = useAppForm({
    fields: WELL_FIELDS,
    unitSystem: base.unitSystem,
    initialValues: { bopType: "surface", ...initialWell, ...(pumpedKillMud && { mudWeight: undefined }) },
    findIssue: (values) => findWellIssue(applyWellForm(base, values), initialWell, formatter),
  });
  const disableDiscardGuard = useDiscardGuard(useIsFormEdited(form));

  function returnToHome(): void {
    disableDiscardGuard();
    router.dismissTo("/");
  }

  function listOldPoints(editedWell: WellModel): TrajectoryPoint[] {
    const isAnotherWell = template !== undefined && !isNextHoleSection(template, editedWell);
    return initialWell && !isAnotherWell ? listPassedPoints(initialWell, editedWell) : [];
  }

  function keepPassedPoints<EditedWell extends WellModel>(well: EditedWell): EditedWell {
    return isDepthCorrection ? well : addSurveyStations(well, listOldPoints(well));
  }

  async function saveStoredWell(wellId: string, values: WellFormValues): Promise<boolean> {
    if (!(await saveUpdate(updateWell(wellId, (well) => keepPassedPoints(applyWellForm(well, values)))))) return false;
    disableDiscardGuard();
    navigateBack();
    return true;
  }

  async function saveNewWell(values: WellFormValues): Promise<boolean> {
    const well = keepPassedPoints(applyWellForm(base, values));
    if (!(await saveUpdate(createWell({ ...well, id: newWellId })))) return false;
    returnToHome();
    router.push(`/wells/${newWellId}/geometry`);
    return true;
  }

  return {
    form,
    isDepthCorrection,
    setIsDepthCorrection,
    listOldPoints,
    saveWell: () =>
      form.submitValues((values) => (storedWell ? saveStoredWell(storedWell.id, values) : saveNewWell(values))),
    deleteWell: async () => {
      if (storedWell) await confirmWellDeletion(storedWell, returnToHome);
    },
  };
}
