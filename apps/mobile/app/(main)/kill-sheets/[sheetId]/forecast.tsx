import type { ReactElement } from "react";
import { KillSheetScope } from "../../../../src/components/kill-sheet-scope";
import { ForecastScreen } from "../../../../src/features/forecast/forecast-screen";

export default function ForecastRoute(): ReactElement {
  return (
    <KillSheetScope>
      <ForecastScreen />
    </KillSheetScope>
  );
}
