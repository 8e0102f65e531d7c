import type { ReactElement } from "react";
import { KillSheetScope } from "../../../../src/components/kill-sheet-scope";
import { EditKillSheetScreen } from "../../../../src/features/kill-sheet-form/kill-sheet-form-screen";

export default function EditKillSheetRoute(): ReactElement {
  return (
    <KillSheetScope>
      <EditKillSheetScreen />
    </KillSheetScope>
  );
}
