import type { DisplayRounding, Quantity, UnitSystem } from "@standpipe/engine";
import { formatList, uncapitalizeLabel } from "../text-formats";

/** Operators and constants as text, and terms as figures. The operators are + − × ÷ ² ^ and parentheses. */
export type Formula = readonly (string | Figure)[];

/** A labelled value with the formula that explains it. The engine calculates the value; the formula is only shown. */
export interface Figure {
  readonly label: string;
  readonly quantity: Quantity;
  readonly unitSystem: UnitSystem;
  readonly value: number | undefined;
  readonly rounding: DisplayRounding;
  /** The labels of the inputs that it lacks, directly or through its terms. */
  readonly missingInputs: readonly string[];
  readonly formula?: Formula;
  /** The formula's result, where the engine rounds it to the density step to give `value`. */
  readonly unroundedValue?: number;
  /** Why there is no value, where no input is missing. */
  readonly unavailableReason?: string;
}

type ResultDefinition = Pick<Figure, "label" | "quantity" | "value"> & Partial<Omit<Figure, "unitSystem">>;

export interface FigureFactory {
  /** Returns the figure of a value that the user enters. */
  readonly createInput: (label: string, quantity: Quantity, value: number | undefined) => Figure;
  /** Returns the figure of a calculated value. */
  readonly createResult: (definition: ResultDefinition) => Figure;
}

export function hasExplanation({ formula, value }: Figure): boolean {
  return formula !== undefined && value !== undefined;
}

export function listFormulaTerms(formula: Formula = []): Figure[] {
  return [...new Set(formula.filter((part) => typeof part !== "string"))];
}

export function createFigureFactory(unitSystem: UnitSystem): FigureFactory {
  return {
    createInput: (label, quantity, value) => ({
      label,
      quantity,
      unitSystem,
      value,
      rounding: "entered",
      missingInputs: value === undefined ? [label] : [],
    }),
    createResult: (definition) => ({
      unitSystem,
      rounding: "nearest",
      missingInputs: [...new Set(listFormulaTerms(definition.formula).flatMap(({ missingInputs }) => missingInputs))],
      ...definition,
    }),
  };
}

const CONSTANT_SIGNIFICANT_DIGITS = 7;

/** A template tag: createFormula`${scrPressure} + ${sidpp}`. An interpolated number is a constant. */
export function createFormula(
  strings: TemplateStringsArray,
  ...values: readonly (Figure | Formula | number)[]
): Formula {
  return strings.flatMap((text, index) => {
    const value = values[index] ?? [];
    return [
      text,
      typeof value === "number" ? String(Number(value.toPrecision(CONSTANT_SIGNIFICANT_DIGITS))) : value,
    ].flat();
  });
}

export function createSumFormula(addends: readonly (Figure | Formula)[]): Formula {
  return addends.length === 0 ? ["0"] : addends.flatMap((addend, index) => [index === 0 ? "" : " + ", addend].flat());
}

/** Says why a figure has no value: "Needs SICP and pit gain". */
export function describeUnavailableFigure({ unavailableReason, missingInputs }: Figure): string {
  if (unavailableReason !== undefined) return unavailableReason;
  return missingInputs.length > 0
    ? `Needs ${formatList(missingInputs.map(uncapitalizeLabel))}`
    : "Cannot be calculated";
}
