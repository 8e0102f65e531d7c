import type { ReactElement } from "react";
import { KillSheetScope } from "../../../../src/components/kill-sheet-scope";
import { KillMonitorScreen } from "../../../../src/features/kill-monitor/kill-monitor-screen";

export default function KillMonitorRoute(): ReactElement {
  return (
    <KillSheetScope>
      <KillMonitorScreen />
    </KillSheetScope>
  );
}
