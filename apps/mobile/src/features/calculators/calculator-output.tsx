import { useRequiredContext } from "@standpipe/ui";
import { createContext, type PropsWithChildren, type ReactElement } from "react";
import { useWatch } from "react-hook-form";
import { isFieldActive } from "../../components/form/field-parsing";
import type { CalculatorResults } from "./calculator";
import { evaluateCalculator } from "./calculator-evaluation";
import type { ControllerProps } from "./use-calculator-controller";

interface CalculatorOutput extends CalculatorResults {
  /** The labels of the fields on screen whose values are not the picked well's. */
  readonly changedFieldLabels: readonly string[];
}

const CalculatorOutputContext = createContext<CalculatorOutput | undefined>(undefined);

/** Evaluates the calculator once on each keystroke, for the header, the content and the footer. */
export function CalculatorOutputProvider({
  controller: { setup, form, wellValues },
  children,
}: PropsWithChildren<ControllerProps>): ReactElement {
  const texts = useWatch({ control: form.control });
  const values = form.parseTexts(texts);
  const changedFieldLabels = Object.entries(form.fields)
    .filter(([name, field]) => name in wellValues && isFieldActive(field, texts) && values[name] !== wellValues[name])
    .map(([, { label }]) => label);
  const output = { ...evaluateCalculator(setup, texts, values), changedFieldLabels };
  return <CalculatorOutputContext value={output}>{children}</CalculatorOutputContext>;
}

export function useCalculatorOutput(): CalculatorOutput {
  return useRequiredContext(CalculatorOutputContext, "CalculatorOutputProvider");
}
