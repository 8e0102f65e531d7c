import { Button, Notice } from "@standpipe/ui";
import { useState, type ReactElement } from "react";
import { useRouteKillSheet } from "../../../components/kill-sheet-scope";
import { RecalculateSheet } from "./recalculate-sheet";

export function StatusNotices(): ReactElement {
  const routeSheet = useRouteKillSheet();
  const [isRecalculating, setIsRecalculating] = useState(false);
  return (
    <>
      {routeSheet.saveStatus === "failed" && (
        <Notice
          severity="error"
          title="Not saved"
          detail="The figures are valid and can be printed. They are lost if the app closes before Save works."
        />
      )}
      {routeSheet.changes.length > 0 && (
        <Notice
          severity="warning"
          title="Draft"
          detail="The well or the pump has changed since this sheet was calculated."
        >
          <Button label="Recalculate" variant="raised" onPress={() => setIsRecalculating(true)} />
        </Notice>
      )}
      {isRecalculating && <RecalculateSheet routeSheet={routeSheet} onClose={() => setIsRecalculating(false)} />}
    </>
  );
}
