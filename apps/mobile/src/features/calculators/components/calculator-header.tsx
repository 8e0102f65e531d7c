import type { ReactElement } from "react";
import { ScreenHeader } from "../../../components/screen-header";
import { useCalculatorOutput } from "../calculator-output";
import type { ControllerProps } from "../use-calculator-controller";

export function CalculatorHeader({ controller }: ControllerProps): ReactElement {
  const { calculator, wellData } = controller.setup;
  // It precedes the well's name, which is truncated if long.
  const prefix = useCalculatorOutput().changedFieldLabels.length > 0 ? "Changed from " : "";
  return <ScreenHeader title={calculator.title} subtitle={wellData && `${prefix}${wellData.well.name}`} />;
}
