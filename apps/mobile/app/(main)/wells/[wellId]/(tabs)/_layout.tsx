import type { ReactElement } from "react";
import { WellScope } from "../../../../../src/components/well-scope";
import { WellOverviewLayout } from "../../../../../src/features/wells/well-overview-layout";

export default function WellOverviewRoute(): ReactElement {
  return (
    <WellScope>
      <WellOverviewLayout />
    </WellScope>
  );
}
