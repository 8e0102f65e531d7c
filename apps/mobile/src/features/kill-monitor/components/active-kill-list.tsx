import { hasKillEnded } from "@standpipe/engine";
import { Icon, Text } from "@standpipe/ui";
import { router } from "expo-router";
import type { ReactElement, ReactNode } from "react";
import { Pressable, View } from "react-native";
import { KILL_METHOD_LABELS } from "../../../presentation/labels";
import { findReplacementId } from "../../../state/kill-sheets";
import { useKillLogs } from "../../../state/use-kill-logs";
import { useKillSheetEntries } from "../../../state/use-kill-sheet-entries";
import { useWellRecord } from "../../../state/use-wells";
import type { KillLog } from "../../../storage/schemas/kill-log";

interface ActiveKillCardProps {
  readonly sheetId: string;
  readonly log: KillLog;
}

function ActiveKillCard({ sheetId, log }: ActiveKillCardProps): ReactNode {
  const well = useWellRecord(log.wellId);
  if (!well) return null;

  const pumpState = log.events.at(-1)?.isPumping ? "Pumps on" : "Pumps off";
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

/** Leads back to each kill that has a log and has not been ended, on its newest sheet. */
export function ActiveKillList(): ReactElement[] {
  const sheetEntries = useKillSheetEntries();
  const logs = useKillLogs();
  return sheetEntries.flatMap(({ sheet }) => {
    const log = logs.find(({ id }) => id === sheet.id) ?? logs.find(({ id }) => id === sheet.previousSheetId);
    if (!log || hasKillEnded(log.events) || findReplacementId(sheetEntries, sheet.id) !== undefined) return [];
    return <ActiveKillCard key={sheet.id} sheetId={sheet.id} log={log} />;
  });
}
