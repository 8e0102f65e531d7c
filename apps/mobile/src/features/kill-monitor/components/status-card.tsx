import { hasKillEnded, type KillStage } from "@standpipe/engine";
import { Badge, Button, Icon, Text, useConfirmation } from "@standpipe/ui";
import type { ReactElement } from "react";
import { View } from "react-native";
import { describeMonitorStatus } from "../monitor-status";
import type { LiveMonitorProps, MonitorProps } from "../use-kill-monitor";
import { useMonitorActions } from "../use-monitor-actions";

const SECOND_CIRCULATION_PROMPT = {
  buttonLabel: "Start second circulation",
  title: "Does SICP equal SIDPP?",
  detail: "If it is higher, influx is still in the well: keep circulating. If they are equal, zero the rig’s counter.",
  confirmLabel: "They are equal",
};

const RISER_PROMPT = {
  buttonLabel: "Start riser displacement",
  title: "Is the well dead?",
  detail: "Go on only with both pressures at zero and no flow. Then zero the rig’s counter.",
  confirmLabel: "It is dead",
};

interface NextStageButtonProps extends MonitorProps {
  readonly nextStage: KillStage | undefined;
}

function NextStageButton({ monitor, nextStage }: NextStageButtonProps): ReactElement {
  const { logAction, confirmKillEnd } = useMonitorActions(monitor);
  const requestConfirmation = useConfirmation();
  if (!nextStage) return <Button label="End kill" onPress={confirmKillEnd} />;

  const position = { stageName: nextStage.name, strokes: 0 };
  const { buttonLabel, ...prompt } = nextStage.name === "riser" ? RISER_PROMPT : SECOND_CIRCULATION_PROMPT;

  async function handlePress(): Promise<void> {
    if (await requestConfirmation({ ...prompt, cancelLabel: "Not yet", isDestructive: false }))
      logAction({ kind: "stageStarted", position });
  }

  return <Button label={buttonLabel} onPress={handlePress} />;
}

/** Stands in for the pressure card while there is no pressure to hold. */
export function StatusCard(props: LiveMonitorProps): ReactElement {
  const { monitor, counter, progress } = props;
  const { icon, title, detail, instructions = [], isWarning } = describeMonitorStatus(props);
  const canLeaveStage =
    progress.isStageComplete && !counter.isPumping && !counter.needsRigCounter && !hasKillEnded(monitor.log.events);

  return (
    <View className={`min-h-40 justify-center gap-3 rounded-card p-4 ${isWarning ? "bg-warning-muted" : "bg-card"}`}>
      <View accessible role="alert" className="items-center gap-1">
        {icon && <Icon name={icon} size={32} color={isWarning ? "warning" : "primary"} />}
        <Text variant="figure" className="text-center">
          {title}
        </Text>
        {detail !== undefined && <Text className="text-center">{detail}</Text>}
      </View>
      {instructions.map((instruction, index) => (
        <View key={instruction} accessible className="flex-row items-start gap-3">
          <Badge label={String(index + 1)} />
          <Text className="flex-1">{instruction}</Text>
        </View>
      ))}
      {canLeaveStage && <NextStageButton monitor={monitor} nextStage={progress.nextStage} />}
    </View>
  );
}
