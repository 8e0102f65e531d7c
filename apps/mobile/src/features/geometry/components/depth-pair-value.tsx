import type { SurveyStation, UnitSystem } from "@standpipe/engine";
import type { ReactElement } from "react";
import { QuantityValue } from "../../../components/quantity-value";

interface DepthPairValueProps extends SurveyStation {
  readonly unitSystem: UnitSystem;
}

export function DepthPairValue({ md, tvd, unitSystem }: DepthPairValueProps): ReactElement {
  return (
    <>
      <QuantityValue value={md} quantity="length" unitSystem={unitSystem} suffix="MD" />
      <QuantityValue value={tvd} quantity="length" unitSystem={unitSystem} suffix="TVD" />
    </>
  );
}
