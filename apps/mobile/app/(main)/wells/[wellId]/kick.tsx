import type { ReactElement } from "react";
import { WellScope } from "../../../../src/components/well-scope";
import { NewKillSheetScreen } from "../../../../src/features/kill-sheet-form/kill-sheet-form-screen";

export default function NewKillSheetRoute(): ReactElement {
  return (
    <WellScope>
      <NewKillSheetScreen />
    </WellScope>
  );
}
