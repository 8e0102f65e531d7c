import { hasKillEnded, type MilestoneProgress } from "@standpipe/engine";
import { Button, Caption, MAXIMUM_FONT_SCALE, ProgressBar, ValueText } from "@standpipe/ui";
import { useState, type ReactElement } from "react";
import { View } from "react-native";
import { getStageLabel } from "../../../presentation/kill-log/log-entries";
import { uncapitalizeLabel } from "../../../presentation/text-formats";
import { MILESTONE_LABELS } from "../monitor-messages";
import type { LiveMonitorProps } from "../use-kill-monitor";
import { CounterSheet } from "./counter-sheet";

interface MilestoneBarProps {
  readonly milestones: readonly MilestoneProgress[];
}

/** Each segment is as wide as its label, and the rest of the width is shared in proportion to strokes. */
function MilestoneBar({ milestones }: MilestoneBarProps): ReactElement {
  return (
    <View aria-hidden className="flex-row gap-1">
      {milestones.map(({ name, strokes, fraction }, index) => (
        <View key={name} style={{ flexGrow: strokes - (milestones[index - 1]?.strokes ?? 0) }}>
          <ProgressBar fraction={fraction} />
          <Caption maxFontSizeMultiplier={MAXIMUM_FONT_SCALE.large} className="pt-1 text-right">
            {MILESTONE_LABELS[name]}
          </Caption>
        </View>
      ))}
    </View>
  );
}

export function StrokesCard({ monitor, counter, progress }: LiveMonitorProps): ReactElement {
  const [isSettingStrokes, setIsSettingStrokes] = useState(false);
  const { plan, log, formatter } = monitor;
  const { milestones } = progress;
  const milestone = milestones.find(({ fraction }) => fraction < 1) ?? milestones.at(-1);
  const label = `Strokes, estimated at ${formatter.formatText(plan.spm, "pumpRate", "entered")}`;
  const strokesText = formatter.formatQuantity(counter.strokes, "strokes").value;
  const targetText = milestone
    ? `of ${formatter.formatQuantity(milestone.strokes, "strokes").value} to ${uncapitalizeLabel(MILESTONE_LABELS[milestone.name])}`
    : "";
  const hasStageLabel = plan.method === "drillers" || counter.stageName !== "killCirculation";
  const hasEnded = hasKillEnded(log.events);
  const idleStatus = hasEnded ? "Stopped" : "Paused";
  const countStatus = counter.isPumping ? "Counting" : idleStatus;

  return (
    <View className="gap-2 rounded-card bg-card px-4 py-3">
      <View className="flex-row flex-wrap items-center gap-2">
        <View className="shrink grow-[100] basis-44">
          <Caption variant="captionStrong" color={counter.isPumping ? "primary" : "foreground"}>
            {hasStageLabel ? `${countStatus} · ${getStageLabel(plan, counter.stageName)}` : countStatus}
          </Caption>
          <View accessible role="group" aria-label={`${label}, ${strokesText} ${targetText}`}>
            <Caption>{label}</Caption>
            <ValueText value={strokesText} unit={targetText} variant="largeFigure" />
          </View>
        </View>
        {!hasEnded && (
          <Button
            label="Set strokes"
            variant={counter.needsRigCounter ? "primary" : "secondary"}
            className="grow"
            onPress={() => setIsSettingStrokes(true)}
          />
        )}
      </View>
      <MilestoneBar milestones={milestones} />
      {isSettingStrokes && (
        <CounterSheet monitor={monitor} stageName={counter.stageName} onClose={() => setIsSettingStrokes(false)} />
      )}
    </View>
  );
}
