import { createKillPlan, hasKillEnded, hasPumpingBegun, type KillPlan } from "@standpipe/engine";
import { ListCard, ListRow, Notice, Screen } from "@standpipe/ui";
import { router } from "expo-router";
import { useMemo, type ReactElement } from "react";
import { CrossCheckNotice } from "../../components/cross-check-notice";
import { IncompleteSheetState } from "../../components/incomplete-sheet-state";
import { useRouteKillSheet } from "../../components/kill-sheet-scope";
import { OutdatedSheetNotice } from "../../components/outdated-sheet-notice";
import { ReplacedSheetNotice } from "../../components/replaced-sheet-notice";
import { ScreenHeader } from "../../components/screen-header";
import { describeMissingKillInputs } from "../../presentation/kill-sheet/missing-kill-inputs";
import { describeMixedMud } from "../../presentation/kill-sheet/warning-messages";
import { KILL_METHOD_LABELS } from "../../presentation/labels";
import { truncateWellName } from "../../presentation/well-subtitle";
import { useQuantityFormatter } from "../../state/use-settings";
import { ForecastLink } from "../forecast";
import { LivePanel } from "./components/live-panel";
import { LogCharts, LogList } from "./components/log-sections";
import { MethodControl } from "./components/method-control";
import { MonitorFooter } from "./components/monitor-footer";
import { SheetWarningNotices } from "./components/sheet-warnings";
import { METHOD_CHANGE_MESSAGE } from "./monitor-messages";
import { useKillMethod, type KillMethodSelection } from "./use-kill-method";
import { useKillMonitor } from "./use-kill-monitor";
import { useMonitorActions } from "./use-monitor-actions";
import { useScreenAwake } from "./use-monitor-feedback";

const TITLE = "Kill Monitor";

interface PlannedKillScreenProps {
  readonly plan: KillPlan;
  readonly methodSelection: KillMethodSelection;
}

function PlannedKillScreen({ plan, methodSelection }: PlannedKillScreenProps): ReactElement {
  const { well, sheet, log, replacementId } = useRouteKillSheet();
  const monitor = useKillMonitor(plan);
  const { confirmKillEnd } = useMonitorActions(monitor);
  // A replaced sheet shows its record, but no pressure to pump to.
  const isReplaced = replacementId !== undefined;
  const isActive = !isReplaced && !hasKillEnded(monitor.log.events);
  const isBeforePumping = isActive && !hasPumpingBegun(monitor.log.events);
  useScreenAwake(isActive);

  return (
    <Screen
      // Each event changes the card at the top: the pressure, a check or the end of the kill.
      scrollResetKey={monitor.log.events.length}
      header={
        <ScreenHeader
          title={TITLE}
          subtitle={`${truncateWellName(well.name)} · ${KILL_METHOD_LABELS[plan.method]}`}
          action={log && isActive ? { label: "End", onPress: confirmKillEnd } : undefined}
        />
      }
      footer={isReplaced ? <CrossCheckNotice /> : <MonitorFooter monitor={monitor} />}
    >
      <OutdatedSheetNotice />
      <ReplacedSheetNotice />
      {isBeforePumping && <SheetWarningNotices monitor={monitor} />}
      {!isReplaced && <MethodControl {...methodSelection} />}
      {isBeforePumping && monitor.hasMethodChanged && <Notice severity="warning" {...METHOD_CHANGE_MESSAGE} />}
      {!isReplaced && <LivePanel monitor={monitor} />}
      <LogCharts monitor={monitor} />
      <LogList monitor={monitor} />
      <ListCard>
        <ForecastLink />
        <ListRow
          icon="file-document-outline"
          title="Kill sheet"
          description="All figures, the schedule and Print"
          onPress={() => router.dismissTo(`/kill-sheets/${sheet.id}`)}
        />
      </ListCard>
    </Screen>
  );
}

export function KillMonitorScreen(): ReactElement {
  const { well, sheet, results, continuation } = useRouteKillSheet();
  const formatter = useQuantityFormatter(well.unitSystem);
  const methodSelection = useKillMethod();
  const { method } = methodSelection;
  const planResult = useMemo(() => createKillPlan(sheet.snapshot, sheet, results, method), [sheet, results, method]);

  function renderUntrackedState(title: string, description: string): ReactElement {
    return (
      <Screen header={<ScreenHeader title={TITLE} subtitle={well.name} />}>
        <IncompleteSheetState icon="gauge" title={title} description={description} />
      </Screen>
    );
  }

  if (continuation.kind === "mixedMud") {
    const { title, detail } = describeMixedMud(continuation.pumpedKmw, formatter);
    return renderUntrackedState(
      title,
      `${detail}\n\nTo go back to the earlier sheet, delete this one. If no kill mud was pumped, then stop its count, set its strokes to 0 and edit it again.`,
    );
  }
  if (!planResult.ok) return renderUntrackedState("Not ready to track", describeMissingKillInputs(planResult.errors));
  return <PlannedKillScreen plan={planResult.value} methodSelection={methodSelection} />;
}
