import { Notice } from "@standpipe/ui";
import type { ReactElement } from "react";
import type { WellProps } from "../../../components/well-scope";
import { formatList } from "../../../presentation/text-formats";
import { useCollection } from "../../../state/app-store-context";
import { useCurrentTimestamp } from "../../../state/use-current-timestamp";
import { usePumpedKillMud } from "../../../state/use-pumped-kill-mud";
import { useRecordUpdates } from "../../../state/use-record-updates";
import { confirmMudWeight } from "../../../state/wells";
import { listMissingPreKickData } from "../readiness";
import { PumpedKillMudNotice } from "./pumped-kill-mud-notice";

export function ReadinessNotice({ well }: WellProps): ReactElement {
  const missingData = listMissingPreKickData(well, useCollection("pumps"), useCurrentTimestamp());
  const pumpedKillMud = usePumpedKillMud(well);
  const { saveUpdate } = useRecordUpdates();

  // What is missing depends on the mud weight, so that is settled first.
  if (pumpedKillMud) {
    return (
      <PumpedKillMudNotice
        well={well}
        pumpedKillMud={pumpedKillMud}
        onSelect={(mudWeight) => saveUpdate(confirmMudWeight(well.id, mudWeight))}
      />
    );
  }
  return missingData.length === 0 ? (
    <Notice severity="success" title="Ready for a kick" detail="Only SIDPP, SICP and pit gain will be needed." />
  ) : (
    <Notice severity="warning" title="Still missing" detail={`A full kill sheet needs ${formatList(missingData)}.`} />
  );
}
