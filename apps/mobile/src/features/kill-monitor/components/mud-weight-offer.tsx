import { Button, Notice, useToast } from "@standpipe/ui";
import type { ReactNode } from "react";
import { useRouteKillSheet } from "../../../components/kill-sheet-scope";
import { usePumpedKillMud } from "../../../state/use-pumped-kill-mud";
import { useRecordUpdates } from "../../../state/use-record-updates";
import { confirmMudWeight } from "../../../state/wells";
import type { MonitorProps } from "../use-kill-monitor";

/** Offers to record the pumped kill mud on the well, from which the next kill sheet takes its mud weight. */
export function MudWeightOffer({ monitor: { formatter } }: MonitorProps): ReactNode {
  const { well, results } = useRouteKillSheet();
  const { saveUpdate } = useRecordUpdates();
  const showToast = useToast();
  const pumpedKillMud = usePumpedKillMud(well);
  if (pumpedKillMud?.kmw !== results.kmw) return null;

  const kmwText = formatter.formatText(results.kmw, "density", "up");

  async function handlePress(): Promise<void> {
    if (await saveUpdate(confirmMudWeight(well.id, results.kmw)))
      showToast({ severity: "success", title: `The well’s mud weight is now ${kmwText}` });
  }

  return (
    <Notice
      severity="warning"
      title={`The well’s mud weight is still ${formatter.formatText(well.mudWeight, "density", "entered")}`}
      detail="If kill mud now fills the hole, update it for the next kill sheet."
    >
      <Button label={`Set mud weight to ${kmwText}`} variant="raised" onPress={handlePress} />
    </Notice>
  );
}
