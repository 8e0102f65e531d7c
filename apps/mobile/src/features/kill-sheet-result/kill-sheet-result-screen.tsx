import { Button, ListCard, Screen } from "@standpipe/ui";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { useRouteKillSheet } from "../../components/kill-sheet-scope";
import { navigateBack } from "../../components/navigate-back";
import { ScreenHeader } from "../../components/screen-header";
import { createSheetFigures } from "../../presentation/kill-sheet/sheet-figures";
import { formatKickSubtitle } from "../../presentation/well-subtitle";
import { useCurrentTimestamp } from "../../state/use-current-timestamp";
import { useKillSheetActions } from "../../state/use-kill-sheet-actions";
import { ForecastLink } from "../forecast";
import { useKillMethod } from "../kill-monitor";
import { DetailSections } from "./components/detail-sections";
import { KeyFigures } from "./components/key-figures";
import { MethodSections } from "./components/method-sections";
import { ResultFooter } from "./components/result-footer";
import { KillLogNotice, StatusNotices } from "./components/status-notices";

export function KillSheetResultScreen(): ReactElement {
  const { well, sheet, data, replacementId } = useRouteKillSheet();
  const { confirmSheetDeletion } = useKillSheetActions();
  const methodSelection = useKillMethod();
  const figures = createSheetFigures(data);
  const editAction = { label: "Edit", onPress: () => router.navigate(`/kill-sheets/${sheet.id}/edit`) };
  const currentTimestamp = useCurrentTimestamp();

  return (
    <Screen
      header={
        <ScreenHeader
          title="Kill Sheet"
          subtitle={formatKickSubtitle(well.name, sheet.kickTime, currentTimestamp)}
          action={replacementId === undefined ? editAction : undefined}
        />
      }
      footer={<ResultFooter method={methodSelection.method} />}
    >
      <StatusNotices />
      <KeyFigures data={data} figures={figures} />
      <MethodSections data={data} figures={figures} methodSelection={methodSelection} />
      <ListCard>
        <ForecastLink />
      </ListCard>
      <DetailSections data={data} figures={figures} />
      <KillLogNotice />
      <Button
        label="Delete kill sheet"
        icon="trash-can-outline"
        variant="destructiveSecondary"
        className="mt-4"
        onPress={() => confirmSheetDeletion(sheet.id, navigateBack)}
      />
    </Screen>
  );
}
