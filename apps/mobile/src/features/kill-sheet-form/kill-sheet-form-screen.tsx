import { hasKillEnded, hasPumpedKillMud } from "@standpipe/engine";
import { Button, Card, Screen } from "@standpipe/ui";
import { router } from "expo-router";
import { useState, type ReactElement } from "react";
import { View } from "react-native";
import { FieldRow } from "../../components/form/field-row";
import { useRouteKillSheet } from "../../components/kill-sheet-scope";
import { ScreenHeader } from "../../components/screen-header";
import { useRouteWell } from "../../components/well-scope";
import { formatKickSubtitle } from "../../presentation/well-subtitle";
import { useServices } from "../../services/services";
import { useCollection } from "../../state/app-store-context";
import { resolveSheetWell } from "../../state/kill-sheets";
import { useCurrentTimestamp } from "../../state/use-current-timestamp";
import { usePumpedKillMud } from "../../state/use-pumped-kill-mud";
import { PumpedKillMudNotice } from "../pre-kick";
import { LiveKillMudWeight } from "./components/live-kill-mud-weight";
import { PreRecordedRows } from "./components/pre-recorded-rows";
import { createInitialSheet, listIncompleteGroups } from "./kill-sheet-form";
import { useKillSheetFormController, type KillSheetFormOptions } from "./use-kill-sheet-form-controller";

function KillSheetFormScreen(options: KillSheetFormOptions): ReactElement {
  const controller = useKillSheetFormController(options);
  const { form, well, sheet, pumpedKillMud, calculateSheet } = controller;
  const incompleteGroups = listIncompleteGroups(options.initialSheet);
  const currentTimestamp = useCurrentTimestamp();

  return (
    <Screen
      header={
        <ScreenHeader title="Kill Sheet" subtitle={formatKickSubtitle(well.name, sheet.kickTime, currentTimestamp)} />
      }
      footer={
        <View className="flex-row items-center gap-2">
          <LiveKillMudWeight form={form} tvd={sheet.snapshot.tvdBit} />
          <Button label="Calculate" className="min-w-[48%]" onPress={calculateSheet} />
        </View>
      }
    >
      <Card>
        <FieldRow
          form={form}
          names={["sidpp", "sicp", "pitGain"]}
          hasAutoFocus={sheet.sidpp === undefined}
          isLastRow={incompleteGroups.length === 0 && !pumpedKillMud}
        />
      </Card>
      {pumpedKillMud && (
        <>
          <PumpedKillMudNotice
            well={sheet.snapshot}
            pumpedKillMud={pumpedKillMud}
            onSelect={controller.selectMudWeight}
          />
          <Card>
            <FieldRow form={form} names={["mudWeight"]} isLastRow={incompleteGroups.length === 0} />
          </Card>
        </>
      )}
      <PreRecordedRows controller={controller} incompleteGroups={incompleteGroups} />
    </Screen>
  );
}

export function NewKillSheetScreen(): ReactElement {
  const { generateId, getTimestamp } = useServices();
  const well = useRouteWell();
  const pumps = useCollection("pumps");
  const pumpedKillMud = usePumpedKillMud(well);
  const [initialSheet] = useState(() => createInitialSheet(generateId(), well, pumps, getTimestamp()));
  return (
    <KillSheetFormScreen
      well={well}
      initialSheet={initialSheet}
      pumpedKillMud={pumpedKillMud}
      onCalculated={(sheetId) => router.replace(`/kill-sheets/${sheetId}`)}
    />
  );
}

export function EditKillSheetScreen(): ReactElement {
  const routeSheet = useRouteKillSheet();
  const { well, sheet, changes, log } = routeSheet;
  const events = log?.events ?? [];
  // After the kill, an edit can hold new readings that were taken with kill mud in the well.
  const endEvent = hasKillEnded(events) && hasPumpedKillMud(events) ? events.at(-1) : undefined;
  return (
    <KillSheetFormScreen
      well={resolveSheetWell(routeSheet, well)}
      initialSheet={sheet}
      oldSheet={sheet}
      pumpedKillMud={endEvent && { kmw: sheet.results.kmw, timestamp: endEvent.timestamp }}
      isDraft={changes.length > 0}
      onCalculated={(sheetId) => router.dismissTo(`/kill-sheets/${sheetId}`)}
    />
  );
}
