import { Button, Notice } from "@standpipe/ui";
import { useState, type ReactElement } from "react";
import { useRouteKillSheet } from "../../../components/kill-sheet-scope";
import { ReplacedSheetNotice } from "../../../components/replaced-sheet-notice";
import { RecalculateSheet } from "./recalculate-sheet";

const CHANGE_DETAIL = "The well or the pump has changed since this sheet was calculated.";
const RECORD_DETAIL = "It is kept as it is: editing or recalculating makes a new sheet.";

export function StatusNotices(): ReactElement {
  const routeSheet = useRouteKillSheet();
  const [isRecalculating, setIsRecalculating] = useState(false);
  const hasChanges = routeSheet.changes.length > 0;
  const recalculateButton = hasChanges && (
    <Button label="Recalculate" variant="raised" onPress={() => setIsRecalculating(true)} />
  );
  return (
    <>
      {routeSheet.saveStatus === "failed" && (
        <Notice
          severity="error"
          title="Not saved"
          detail="The figures are valid and can be printed. They are lost if the app closes before Save works."
        />
      )}
      <ReplacedSheetNotice />
      {routeSheet.log && routeSheet.replacementId === undefined && (
        <Notice
          severity={hasChanges ? "warning" : "info"}
          title="This sheet has a kill log"
          detail={hasChanges ? `${CHANGE_DETAIL} ${RECORD_DETAIL}` : RECORD_DETAIL}
        >
          {recalculateButton}
        </Notice>
      )}
      {hasChanges && !routeSheet.log && (
        <Notice severity="warning" title="Draft" detail={CHANGE_DETAIL}>
          {recalculateButton}
        </Notice>
      )}
      {isRecalculating && <RecalculateSheet routeSheet={routeSheet} onClose={() => setIsRecalculating(false)} />}
    </>
  );
}
