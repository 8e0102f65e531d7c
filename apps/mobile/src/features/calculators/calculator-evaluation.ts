import { createQuantityFormatter, SYSTEM_CONSTANTS, type UnitSystem } from "@standpipe/engine";
import type { FieldDefinitions, FormIssue } from "../../components/form/field-definitions";
import { isFieldActive, type FieldTexts, type FormUnits } from "../../components/form/field-parsing";
import { createFigureFactory } from "../../presentation/figures/figure";
import { uncapitalizeLabel } from "../../presentation/text-formats";
import type { Calculator, CalculatorResults, CalculatorValues, ResultFigure } from "./calculator";
import { CALCULATOR_ERROR_MESSAGES } from "./calculator-messages";
import { convertFormValues, listQuantityFields } from "./calculator-values";
import type { WellData } from "./well-data";

/** Everything that a calculation depends on, apart from the fields' contents. */
export interface CalculatorSetup {
  readonly calculator: Calculator;
  readonly formUnits: FormUnits;
  readonly wellData: WellData | undefined;
}

const MAXIMUM_NAMED_INPUT_COUNT = 3;

/** A well is calculated with its own system's constants, so that the figures agree with its kill sheet. */
function getCalculationSystem({ formUnits, wellData }: CalculatorSetup): UnitSystem {
  return wellData?.well.unitSystem ?? formUnits.unitSystem;
}

function convertValues(setup: CalculatorSetup, formValues: CalculatorValues): CalculatorValues {
  const { calculator, formUnits } = setup;
  return convertFormValues(calculator.fields, formValues, formUnits.unitSystem, getCalculationSystem(setup));
}

function createResults(setup: CalculatorSetup, formValues: CalculatorValues): CalculatorResults {
  const { calculator, formUnits, wellData } = setup;
  const unitSystem = getCalculationSystem(setup);
  const values = convertValues(setup, formValues);
  const { createInput, createResult } = createFigureFactory(unitSystem);
  const inputEntries = listQuantityFields(calculator.fields).map(([name, { label, range }]) => {
    const value = values[name];
    return [name, createInput(label, range.quantity, typeof value === "number" ? value : undefined)] as const;
  });
  return calculator.createResults({
    unitSystem,
    hydrostaticFactor: SYSTEM_CONSTANTS[unitSystem].hydrostaticFactor,
    values,
    inputs: Object.fromEntries(inputEntries),
    wellData,
    formatter: createQuantityFormatter(unitSystem, formUnits.display),
    createResult,
  });
}

function mapFigures(results: CalculatorResults, mapFigure: (figure: ResultFigure) => ResultFigure): CalculatorResults {
  return {
    ...results,
    lead: mapFigure(results.lead),
    sections: results.sections.map(({ title, tiles, rows }) => ({
      title,
      tiles: tiles?.map(mapFigure),
      rows: rows?.map(mapFigure),
    })),
  };
}

/** Makes a figure without a value name its first missing inputs in the form's order: "SICP, mud weight and 4 more". */
function summarizeMissingInputs(figure: ResultFigure, fields: FieldDefinitions): ResultFigure {
  if (figure.value !== undefined) return figure;
  const labels = Object.values(fields)
    .map(({ label }) => label)
    .filter((label) => figure.missingInputs.includes(label));
  const firstLabels = labels.slice(0, MAXIMUM_NAMED_INPUT_COUNT - 1);
  const missingInputs =
    labels.length > MAXIMUM_NAMED_INPUT_COUNT ? [...firstLabels, `${labels.length - firstLabels.length} more`] : labels;
  return { ...figure, missingInputs, note: undefined };
}

/** Returns the first impossible combination among the form's values. */
export function findCalculatorIssue(
  setup: CalculatorSetup,
  formValues: CalculatorValues,
): FormIssue<FieldDefinitions> | undefined {
  const values = { ...convertValues(setup, formValues), unitSystem: getCalculationSystem(setup) };
  const error = setup.calculator.validateValues?.(values, setup.wellData?.well)[0];
  return error && { field: error.parameter, ...CALCULATOR_ERROR_MESSAGES[error.code] };
}

/**
 * Returns the results for `formValues`, which are parsed from `texts`. While any field is invalid, no figure has a
 * value: an unreadable optional field, such as an equipment rating, must not count as blank.
 */
export function evaluateCalculator(
  setup: CalculatorSetup,
  texts: Partial<FieldTexts>,
  formValues: CalculatorValues,
): CalculatorResults {
  const { fields } = setup.calculator;
  const issue = findCalculatorIssue(setup, formValues);
  const unreadableField = Object.entries(fields).find(
    ([name, field]) => isFieldActive(field, texts) && texts[name]?.trim() && formValues[name] === undefined,
  )?.[1];
  const invalidField = issue ? fields[issue.field] : unreadableField;
  if (!invalidField) {
    return mapFigures(createResults(setup, formValues), (figure) => summarizeMissingInputs(figure, fields));
  }

  const choices = Object.fromEntries(Object.entries(formValues).filter(([name]) => fields[name]?.kind === "choice"));
  const unavailableReason = `Check ${uncapitalizeLabel(invalidField.label)}`;
  const { lead, sections } = mapFigures(createResults(setup, choices), (figure) => ({
    ...figure,
    unavailableReason,
    note: undefined,
  }));
  return { lead: { ...lead, unavailableReason: issue?.title ?? unavailableReason }, sections };
}
