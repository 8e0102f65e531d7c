import { Notice } from "@standpipe/ui";
import type { ReactNode } from "react";
import { describeUnconfirmedMudWeight } from "../presentation/kill-sheet/warning-messages";
import { usePumpedKillMud } from "../state/use-pumped-kill-mud";
import { useQuantityFormatter } from "../state/use-settings";
import type { WellProps } from "./well-scope";

/** Warns while the well has its mud weight from before a kill. */
export function UnconfirmedMudNotice({ well }: WellProps): ReactNode {
  const formatter = useQuantityFormatter(well.unitSystem);
  const pumpedKillMud = usePumpedKillMud(well);
  if (!pumpedKillMud) return null;
  return <Notice severity="warning" {...describeUnconfirmedMudWeight(well.mudWeight, pumpedKillMud.kmw, formatter)} />;
}
