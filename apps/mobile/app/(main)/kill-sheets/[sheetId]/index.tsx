import type { ReactElement } from "react";
import { KillSheetScope } from "../../../../src/components/kill-sheet-scope";
import { KillSheetResultScreen } from "../../../../src/features/kill-sheet-result/kill-sheet-result-screen";

export default function KillSheetResultRoute(): ReactElement {
  return (
    <KillSheetScope>
      <KillSheetResultScreen />
    </KillSheetScope>
  );
}
