import { useState } from "react";
import type { FieldDefinitions } from "../../components/form/field-definitions";
import { createPrefills } from "../../components/form/field-parsing";
import { useAppForm, type AppForm } from "../../components/form/use-app-form";
import { useServices } from "../../services/services";
import { useAppStore } from "../../state/app-store-context";
import { useDisplaySettings, useSettings } from "../../state/use-settings";
import { assembleWell } from "../../state/well-assembly";
import type { WellRecord } from "../../storage/schemas/well";
import type { Calculator, CalculatorValues } from "./calculator";
import { findCalculatorIssue, type CalculatorSetup } from "./calculator-evaluation";
import { getWellFormValues } from "./calculator-values";
import { createWellData, type WellData } from "./well-data";

interface CalculatorController {
  readonly setup: CalculatorSetup;
  readonly form: AppForm<FieldDefinitions>;
  /** The picked well's values, in the form's unit system. */
  readonly wellValues: CalculatorValues;
  /** Replaces the previous well's values, or clears them without `record`. Whatever was typed stays. */
  readonly selectWell: (record: WellRecord | undefined) => void;
  /** Replaces typed values with the picked well's. */
  readonly restoreWellValues: () => void;
}

export interface ControllerProps {
  readonly controller: CalculatorController;
}

export function useCalculatorController(calculator: Calculator): CalculatorController {
  const { fields, getDefaultValues } = calculator;
  const { getTimestamp } = useServices();
  const appStore = useAppStore();
  // The form keeps the user's units whichever well is picked, so its texts never change meaning.
  const [formUnits] = useState({ unitSystem: useSettings().unitSystem, display: useDisplaySettings() });
  const [wellData, setWellData] = useState<WellData>();
  const [filledValues, setFilledValues] = useState<CalculatorValues>({});
  const { unitSystem } = formUnits;
  const setup = { calculator, formUnits, wellData };
  const wellValues = getWellFormValues(calculator, wellData, unitSystem);
  const form = useAppForm({
    fields,
    unitSystem,
    initialValues: getDefaultValues?.(unitSystem),
    findIssue: (values) => findCalculatorIssue(setup, values),
  });

  function fillFields(values: CalculatorValues): void {
    form.setValues(values);
    setFilledValues(values);
  }

  function selectWell(record: WellRecord | undefined): void {
    const { records } = appStore.getState();
    const newWellData = record && createWellData(assembleWell(record, records), records.pumps, getTimestamp());
    const newValues = getWellFormValues(calculator, newWellData, unitSystem);
    const texts = form.getTexts();
    const prefills = createPrefills(fields, filledValues, formUnits);
    const replaceableNames = Object.keys({ ...filledValues, ...newValues }).filter(
      (name) => !texts[name]?.trim() || texts[name] === prefills[name]?.text,
    );
    setWellData(newWellData);
    fillFields(Object.fromEntries(replaceableNames.map((name) => [name, newValues[name]])));
  }

  return { setup, form, wellValues, selectWell, restoreWellValues: () => fillFields(wellValues) };
}
