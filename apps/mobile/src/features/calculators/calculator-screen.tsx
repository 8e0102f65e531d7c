import { Caption, Screen, Section } from "@standpipe/ui";
import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { CrossCheckNotice } from "../../components/cross-check-notice";
import { NotFoundScreen } from "../../components/not-found-screen";
import type { Calculator } from "./calculator";
import { findCalculator } from "./calculator-groups";
import { CalculatorOutputProvider } from "./calculator-output";
import { CalculatorHeader } from "./components/calculator-header";
import { FieldGroups } from "./components/field-groups";
import { LeadResult } from "./components/lead-result";
import { ResultSections } from "./components/result-sections";
import { WellNotices } from "./components/well-notices";
import { WellPicker } from "./components/well-picker";
import { useCalculatorController } from "./use-calculator-controller";

interface CalculatorFormProps {
  readonly calculator: Calculator;
}

function CalculatorForm({ calculator }: CalculatorFormProps): ReactElement {
  const controller = useCalculatorController(calculator);
  return (
    <CalculatorOutputProvider controller={controller}>
      <Screen header={<CalculatorHeader controller={controller} />} footer={<LeadResult />}>
        <WellPicker controller={controller} />
        <FieldGroups controller={controller} />
        <WellNotices controller={controller} />
        <ResultSections />
        <Section title="Assumptions">
          <Caption className="px-1 pb-2">{calculator.assumptions}</Caption>
        </Section>
        <CrossCheckNotice />
      </Screen>
    </CalculatorOutputProvider>
  );
}

/** Shows the calculator that the route's `calculatorId` names, or the not-found screen. */
export function CalculatorScreen(): ReactElement {
  const { calculatorId } = useLocalSearchParams<{ calculatorId: string }>();
  const calculator = findCalculator(calculatorId);
  return calculator ? <CalculatorForm key={calculator.id} calculator={calculator} /> : <NotFoundScreen />;
}
