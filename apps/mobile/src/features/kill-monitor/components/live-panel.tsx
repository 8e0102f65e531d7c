import {
  calculateElapsedMinutes,
  calculateKillProgress,
  hasKillEnded,
  isKillUnderway,
  readStrokeCounter,
} from "@standpipe/engine";
import { DataTable, Notice, Section } from "@standpipe/ui";
import type { ReactElement } from "react";
import { formatDuration } from "../../../presentation/time-formats";
import { findDueStep, isChokeFullyOpen, MILESTONE_LABELS } from "../monitor-messages";
import type { LiveMonitorProps, MonitorProps } from "../use-kill-monitor";
import { useMonitorClock } from "../use-monitor-clock";
import { useStepHaptic } from "../use-monitor-feedback";
import { MaaspNotice } from "./maasp-notice";
import { MudWeightOffer } from "./mud-weight-offer";
import { PressureCard } from "./pressure-card";
import { SheetWarningLink } from "./sheet-warnings";
import { StatusCard } from "./status-card";
import { StrokesCard } from "./strokes-card";
import { UnsavedLogNotice } from "./unsaved-log-notice";
import { WellPanel } from "./well-panel";

function MilestoneTable({ monitor: { formatter }, progress }: LiveMonitorProps): ReactElement {
  const subject = progress.stage.name === "firstCirculation" ? "Clean mud at" : "Kill mud at";
  return (
    <Section title="Milestones">
      <DataTable
        columns={[{ title: subject }, { title: "Strokes" }, { title: "Pumping left", emphasis: "strong" }]}
        rows={progress.milestones.map(({ name, strokes, remainingMinutes }) => ({
          cells: [
            MILESTONE_LABELS[name],
            formatter.formatQuantity(strokes, "strokes").value,
            remainingMinutes > 0 ? formatDuration(remainingMinutes) : "Reached",
          ],
        }))}
      />
    </Section>
  );
}

/** The part of the monitor that renders on each tick. */
export function LivePanel({ monitor }: MonitorProps): ReactElement {
  const { plan, log, steps } = monitor;
  const clock = useMonitorClock(log.id);
  const counter = readStrokeCounter(plan, log.events, clock);
  const progress = calculateKillProgress(plan, counter);
  useStepHaptic(counter, progress);

  const props = { monitor, counter, progress };
  const { scheduledPressure, isStageComplete, step } = progress;
  const dueStep = findDueStep(props);
  const hasEnded = hasKillEnded(log.events);

  return (
    <>
      {scheduledPressure === undefined ? (
        <StatusCard {...props} />
      ) : (
        <PressureCard {...props} pressure={scheduledPressure} />
      )}
      {hasEnded ? <MudWeightOffer monitor={monitor} /> : <MaaspNotice {...props} />}
      {dueStep && <Notice severity="info" {...dueStep} />}
      <StrokesCard {...props} />
      <UnsavedLogNotice sheetId={log.id} />
      {isChokeFullyOpen(props) && (
        <Notice
          severity="warning"
          title="The choke may now be fully open"
          detail="Choke line friction then raises drill pipe pressure above the schedule. A slower rate reduces this."
        />
      )}
      {isKillUnderway(log.events) && <SheetWarningLink monitor={monitor} />}
      <WellPanel {...props} elapsedMinutes={calculateElapsedMinutes(log.events, clock.timestamp)} />
      {scheduledPressure !== undefined && !isStageComplete && <Notice severity="info" {...steps[step.phase]} />}
      {!hasEnded && <MilestoneTable {...props} />}
    </>
  );
}
