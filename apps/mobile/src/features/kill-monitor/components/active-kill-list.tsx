import { Icon, Text } from "@standpipe/ui";
import { router } from "expo-router";
import type { ReactElement, ReactNode } from "react";
import { Pressable, View } from "react-native";
import { KILL_METHOD_LABELS } from "../../../presentation/labels";
import { NO_BREAK_SPACE } from "../../../presentation/text-formats";
import { useActiveKills, type ActiveKill } from "../../../state/use-kill-logs";
import { useWellRecord } from "../../../state/use-wells";

function ActiveKillCard({ sheetId, log }: ActiveKill): ReactNode {
  const well = useWellRecord(log.wellId);
  if (!well) return null;

  const pumpState = `Pumps${NO_BREAK_SPACE}${log.events.at(-1)?.isPumping ? "on" : "off"}`;
  return (
    <Pressable
      role="button"
      className="flex-row items-center gap-3 rounded-card bg-primary px-4 py-3 active:opacity-70"
      onPress={() => router.navigate(`/kill-sheets/${sheetId}/monitor`)}
    >
      <Icon name="gauge" size={28} color="primary-foreground" />
      <View className="flex-1">
        <Text variant="header" color="primary-foreground">
          Kill in progress
        </Text>
        <Text variant="bodyStrong" color="primary-foreground">
          {well.name}
        </Text>
        <Text color="primary-foreground">
          {KILL_METHOD_LABELS[log.method]} · {pumpState}
        </Text>
      </View>
      <Icon name="chevron-right" color="primary-foreground" />
    </Pressable>
  );
}

interface ActiveKillListProps {
  /** Limits the list to one well. */
  readonly wellId?: string;
}

/** Leads back to the monitor of each kill in progress. */
export function ActiveKillList({ wellId }: ActiveKillListProps): ReactElement[] {
  return useActiveKills(wellId).map((kill) => <ActiveKillCard key={kill.sheetId} {...kill} />);
}
