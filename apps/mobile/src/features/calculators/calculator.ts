import type { CalculatorError, QuantityFormatter, UnitSystem, WellModel } from "@standpipe/engine";
import type { IconName, Message, Severity } from "@standpipe/ui";
import type { FieldDefinitions, FieldName, FormValues } from "../../components/form/field-definitions";
import type { LineChart } from "../../presentation/chart/line-chart";
import type { Figure, FigureFactory } from "../../presentation/figures/figure";
import type { WellData } from "./well-data";

export type CalculatorValues<Fields extends FieldDefinitions = FieldDefinitions> = Partial<FormValues<Fields>>;

/** What a calculator's results are made from. Numbers are in `unitSystem`: the well's, or else the user's. */
export interface CalculatorContext<Fields extends FieldDefinitions = FieldDefinitions> {
  readonly unitSystem: UnitSystem;
  readonly hydrostaticFactor: number;
  /** They have passed the calculator's `validateValues`. A blank field is undefined. */
  readonly values: CalculatorValues<Fields>;
  /** Each quantity field as a formula term. */
  readonly inputs: {
    readonly [Name in keyof Fields as Fields[Name] extends { kind: "choice" } ? never : Name]: Figure;
  };
  readonly wellData: WellData | undefined;
  readonly formatter: QuantityFormatter;
  readonly createResult: FigureFactory["createResult"];
}

export interface ResultFigure extends Figure {
  /** Shown with the figure while it has a value. */
  readonly note?: string;
}

export interface ResultNotice extends Message {
  readonly severity: Severity;
}

interface ResultSection {
  readonly title: string;
  /** Two fit side by side, so they suit short numbers. */
  readonly tiles?: readonly ResultFigure[];
  readonly rows?: readonly ResultFigure[];
}

export interface ResultChart extends Omit<LineChart, "width" | "height"> {
  readonly title: string;
  readonly summary: string;
}

export interface StepRow {
  readonly stepNumber: number;
  readonly pressure: Figure;
  readonly totalVolume: Figure;
  readonly isAtMaasp: boolean;
}

export interface StepTable {
  readonly instruction: string;
  readonly volumeTitle: string;
  readonly pressureTitle: string;
  readonly rows: readonly StepRow[];
  readonly footer: string;
}

export interface CalculatorResults {
  /** Stays in view above the keyboard. */
  readonly lead: ResultFigure;
  readonly notices?: readonly ResultNotice[];
  readonly stepTable?: StepTable;
  readonly chart?: ResultChart;
  readonly sections: readonly ResultSection[];
}

interface FieldGroup<Fields extends FieldDefinitions> {
  readonly title: string;
  /** Field names in the order of `fields`, which is the order in which Next visits them. */
  readonly rows: readonly (readonly FieldName<Fields>[])[];
  readonly note?: string;
}

export interface Calculator<Fields extends FieldDefinitions = FieldDefinitions> {
  /** The last segment of its route. */
  readonly id: string;
  readonly title: string;
  readonly description: string;
  readonly icon: IconName;
  readonly fields: Fields;
  readonly fieldGroups: readonly FieldGroup<Fields>[];
  /** Shown under the results. */
  readonly assumptions: string;
  readonly getDefaultValues?: (unitSystem: UnitSystem) => CalculatorValues<Fields>;
  /** Returns quantities in the well's unit system. It never returns a kick reading. */
  readonly getWellValues: (wellData: WellData) => CalculatorValues<Fields>;
  /** Returns what the user should know about the values that the well gave. */
  readonly findWellWarning?: (wellData: WellData) => Message | undefined;
  readonly validateValues?: (
    values: CalculatorValues<Fields> & { readonly unitSystem: UnitSystem },
    well?: WellModel,
  ) => readonly CalculatorError<FieldName<Fields>>[];
  readonly createResults: (context: CalculatorContext<Fields>) => CalculatorResults;
}

/** Checks a calculator against its own fields, and erases their type so that one screen can show any calculator. */
export function defineCalculator<const Fields extends FieldDefinitions>(
  calculator: { readonly fields: Fields } & Calculator<NoInfer<Fields>>,
): Calculator {
  return calculator as unknown as Calculator;
}

/** Calls an engine function once every property of its input has a value. Until then, it returns undefined. */
export function calculateIfComplete<Input extends object, Output>(
  calculateOutput: (input: Input) => Output,
  input: NoInfer<{ readonly [Name in keyof Input]: Input[Name] | undefined }>,
): Output | undefined {
  return Object.values(input).includes(undefined) ? undefined : calculateOutput(input as Input);
}
