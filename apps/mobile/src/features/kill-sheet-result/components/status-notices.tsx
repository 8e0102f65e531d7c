import type { QuantityFormatter, SnapshotChange } from "@standpipe/engine";
import { Button, Notice, type Message } from "@standpipe/ui";
import { useState, type ReactElement, type ReactNode } from "react";
import { useRouteKillSheet } from "../../../components/kill-sheet-scope";
import { ReplacedSheetNotice } from "../../../components/replaced-sheet-notice";
import { formatList, uncapitalizeLabel } from "../../../presentation/text-formats";
import { useQuantityFormatter } from "../../../state/use-settings";
import { describeSnapshotChange } from "../change-messages";
import { RecalculateSheet } from "./recalculate-sheet";

const DRAFT_MESSAGE = { title: "Draft", detail: "The well or the pump has changed since this sheet was calculated." };

function describeLoggedSheetChanges(changes: readonly SnapshotChange[], formatter: QuantityFormatter): Message {
  const labels = changes
    .map((change) => describeSnapshotChange(change, formatter).label)
    .map((label, index) => (index === 0 ? label : uncapitalizeLabel(label)));
  return {
    title: `${formatList(labels)} changed`,
    detail: "This sheet has a kill log, so it keeps its figures. Recalculating makes a new sheet.",
  };
}

export function StatusNotices(): ReactElement {
  const routeSheet = useRouteKillSheet();
  const { well, changes, log, replacementId, saveStatus } = routeSheet;
  const formatter = useQuantityFormatter(well.unitSystem);
  const [isRecalculating, setIsRecalculating] = useState(false);
  return (
    <>
      {saveStatus === "failed" && (
        <Notice
          severity="error"
          title="Not saved"
          detail="The figures are valid and can be printed. They are lost if the app closes before Save works."
        />
      )}
      <ReplacedSheetNotice />
      {changes.length > 0 && replacementId === undefined && (
        <Notice severity="warning" {...(log ? describeLoggedSheetChanges(changes, formatter) : DRAFT_MESSAGE)}>
          <Button label="Recalculate" variant="raised" onPress={() => setIsRecalculating(true)} />
        </Notice>
      )}
      {isRecalculating && <RecalculateSheet routeSheet={routeSheet} onClose={() => setIsRecalculating(false)} />}
    </>
  );
}

/** Says that a logged sheet is a record, where StatusNotices does not. */
export function KillLogNotice(): ReactNode {
  const { changes, log, replacementId } = useRouteKillSheet();
  if (!log || changes.length > 0 || replacementId !== undefined) return null;
  return (
    <Notice
      severity="info"
      title="This sheet has a kill log"
      detail="It is kept as it is: editing makes a new sheet."
    />
  );
}
