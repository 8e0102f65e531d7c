import { hasKillEnded } from "@standpipe/engine";
import { Button } from "@standpipe/ui";
import { useState, type ReactElement } from "react";
import { View } from "react-native";
import { CrossCheckNotice } from "../../../components/cross-check-notice";
import { useRouteKillSheet } from "../../../components/kill-sheet-scope";
import { useHasFooterIcons } from "../../../components/use-has-footer-icons";
import { createKillReport, PrintButton } from "../../print";
import type { MonitorProps } from "../use-kill-monitor";
import { useMonitorActions, type BlankReading } from "../use-monitor-actions";
import { ReadingSheet } from "./reading-sheet";

function ActiveKillButtons({ monitor }: MonitorProps): ReactElement {
  const { logAction, createBlankReading } = useMonitorActions(monitor);
  const [blankReading, setBlankReading] = useState<BlankReading>();
  const isPumping = monitor.log.events.at(-1)?.isPumping ?? false;
  const pumpIcon = isPumping ? "pause" : "play";
  const hasIcons = useHasFooterIcons();
  return (
    <>
      <Button
        label={isPumping ? "Pumps off" : "Pumps on"}
        icon={hasIcons ? pumpIcon : undefined}
        variant={isPumping ? "secondary" : "primary"}
        className="grow"
        onPress={() => logAction({ kind: isPumping ? "pumpsOff" : "pumpsOn" })}
      />
      <Button
        label="Log reading"
        icon={hasIcons ? "plus" : undefined}
        variant={isPumping ? "primary" : "secondary"}
        className="grow"
        onPress={() => setBlankReading(createBlankReading())}
      />
      {blankReading && <ReadingSheet monitor={monitor} {...blankReading} onClose={() => setBlankReading(undefined)} />}
    </>
  );
}

function EndedKillButtons({ monitor }: MonitorProps): ReactElement {
  const routeSheet = useRouteKillSheet();
  const { logAction } = useMonitorActions(monitor);
  return (
    <>
      <Button label="Resume kill" variant="secondary" className="grow" onPress={() => logAction({ kind: "resumed" })} />
      <PrintButton
        label="Print report"
        className="grow"
        createReport={(display) => createKillReport(routeSheet, monitor.log, display)}
      />
    </>
  );
}

export function MonitorFooter({ monitor }: MonitorProps): ReactElement {
  return (
    <>
      <CrossCheckNotice />
      <View className="flex-row flex-wrap gap-2">
        {hasKillEnded(monitor.log.events) ? (
          <EndedKillButtons monitor={monitor} />
        ) : (
          <ActiveKillButtons monitor={monitor} />
        )}
      </View>
    </>
  );
}
