import { hasKillEnded } from "@standpipe/engine";
import type { IconName, Message } from "@standpipe/ui";
import { needsWeightUp } from "../../presentation/kill-sheet/kill-steps";
import { uncapitalizeLabel } from "../../presentation/text-formats";
import { formatDateTime } from "../../presentation/time-formats";
import type { LiveMonitorProps } from "./use-kill-monitor";

interface MonitorStatus extends Message {
  readonly icon?: IconName;
  /** In working order. */
  readonly instructions?: readonly string[];
  readonly isWarning?: boolean;
}

const PUMPS_OFF_TITLE = "Pumps are off";
const COUNTER_REQUEST = "The monitor was interrupted, so its count may be wrong. Set strokes from the rig’s counter.";
const CARRIED_OVER_COUNTER_REQUEST = "Pumping began on the previous sheet. Set strokes from the rig’s counter.";

function listStartInstructions({ monitor: { figures, steps }, counter }: LiveMonitorProps): string[] {
  const hasWeightUp = counter.stageName !== "firstCirculation" && needsWeightUp(figures);
  return [
    ...(hasWeightUp ? [steps.weightUp.detail] : []),
    "Zero the rig’s counter.",
    steps.startPump.detail,
    "Tap Pumps on.",
  ];
}

function describeRiserStatus({ monitor: { steps }, counter, progress }: LiveMonitorProps): MonitorStatus {
  if (progress.isStageComplete)
    return {
      icon: "waves-arrow-up",
      title: "Riser displaced",
      detail: "Check that kill mud returns before the BOP is opened.",
    };
  const { detail } = steps.displaceRiser;
  return counter.isPumping
    ? { icon: "waves-arrow-up", title: "Displacing the riser", detail }
    : { icon: "pause-circle-outline", title: PUMPS_OFF_TITLE, detail };
}

/** Returns what stands in place of a scheduled pressure. */
export function describeMonitorStatus(props: LiveMonitorProps): MonitorStatus {
  const { monitor, counter, progress } = props;
  const { log, steps } = monitor;
  const lastEvent = log.events.at(-1);
  if (lastEvent && hasKillEnded(log.events))
    return { icon: "flag-checkered", title: "Kill ended", detail: formatDateTime(lastEvent.timestamp) };

  if (counter.needsRigCounter)
    return {
      icon: "counter",
      title: "Check the counter",
      detail: lastEvent?.kind === "carriedOver" ? CARRIED_OVER_COUNTER_REQUEST : COUNTER_REQUEST,
      isWarning: true,
    };
  if (counter.stageName === "riser") return describeRiserStatus(props);
  if (progress.step.phase === "checkShutIn") return { icon: "gauge", ...steps.confirmInfluxOut };
  if (progress.step.phase === "flowCheck") return { icon: "gauge", ...steps.confirmWellDead };
  if (counter.strokes === 0) return { title: PUMPS_OFF_TITLE, instructions: listStartInstructions(props) };
  return {
    icon: "pause-circle-outline",
    title: PUMPS_OFF_TITLE,
    detail: `To circulate, ${uncapitalizeLabel(steps.startPump.detail)} Then tap Pumps on.`,
  };
}
