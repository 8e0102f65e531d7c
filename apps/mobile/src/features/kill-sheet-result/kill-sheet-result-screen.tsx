import type { KillMethod } from "@standpipe/engine";
import { Button, ListCard, Screen } from "@standpipe/ui";
import { router } from "expo-router";
import { useState, type ReactElement } from "react";
import { useRouteKillSheet } from "../../components/kill-sheet-scope";
import { navigateBack } from "../../components/navigate-back";
import { ScreenHeader } from "../../components/screen-header";
import { createSheetFigures } from "../../presentation/kill-sheet/sheet-figures";
import { formatClockTime } from "../../presentation/time-formats";
import { useKillSheetActions } from "../../state/use-kill-sheet-actions";
import { ForecastLink } from "../forecast";
import { DetailSections } from "./components/detail-sections";
import { KeyFigures } from "./components/key-figures";
import { MethodSections } from "./components/method-sections";
import { ResultFooter } from "./components/result-footer";
import { StatusNotices } from "./components/status-notices";

export function KillSheetResultScreen(): ReactElement {
  const { well, sheet, results, log } = useRouteKillSheet();
  const { confirmSheetDeletion } = useKillSheetActions();
  const [selectedMethod, setSelectedMethod] = useState<KillMethod>();
  const method = selectedMethod ?? log?.method ?? "waitAndWeight";
  const data = { well: sheet.snapshot, input: sheet, results };
  const figures = createSheetFigures(data);

  async function handleDelete(): Promise<void> {
    if (await confirmSheetDeletion(sheet.id)) navigateBack();
  }

  return (
    <Screen
      header={
        <ScreenHeader
          title="Kill Sheet"
          subtitle={`${well.name} · Kick at ${formatClockTime(sheet.kickTime)}`}
          action={{ label: "Edit", onPress: () => router.navigate(`/kill-sheets/${sheet.id}/edit`) }}
        />
      }
      footer={<ResultFooter method={method} />}
    >
      <StatusNotices />
      <KeyFigures data={data} figures={figures} />
      <ListCard>
        <ForecastLink sheetId={sheet.id} />
      </ListCard>
      <MethodSections data={data} figures={figures} method={method} onMethodChange={setSelectedMethod} />
      <DetailSections data={data} figures={figures} />
      <Button
        label="Delete kill sheet"
        icon="trash-can-outline"
        variant="destructiveSecondary"
        className="mt-4"
        onPress={handleDelete}
      />
    </Screen>
  );
}
