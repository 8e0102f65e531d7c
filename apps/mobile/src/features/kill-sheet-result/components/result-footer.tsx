import { hasKillEnded, type KillMethod } from "@standpipe/engine";
import { Button } from "@standpipe/ui";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { View } from "react-native";
import { CrossCheckNotice } from "../../../components/cross-check-notice";
import { useRouteKillSheet } from "../../../components/kill-sheet-scope";
import { useHasFooterIcons } from "../../../components/use-has-footer-icons";
import { useKillSheetActions } from "../../../state/use-kill-sheet-actions";
import { createKillReport, createKillSheetReport, PrintButton } from "../../print";

const SAVE_BUTTONS = {
  saved: { label: "Saved", icon: "check", isDisabled: true },
  saving: { label: "Saving", icon: "content-save-outline", isDisabled: true },
  failed: { label: "Save", icon: "content-save-outline" },
} as const;

interface ResultFooterProps {
  readonly method: KillMethod;
}

export function ResultFooter({ method }: ResultFooterProps): ReactElement {
  const routeSheet = useRouteKillSheet();
  const { sheet, log, replacementId } = routeSheet;
  const isRecordOnly = replacementId !== undefined || (log !== undefined && hasKillEnded(log.events));
  const { saveSheet } = useKillSheetActions();
  const { icon: saveIcon, ...saveButton } = SAVE_BUTTONS[routeSheet.saveStatus];
  const hasIcons = useHasFooterIcons();
  return (
    <>
      <CrossCheckNotice />
      <View className="flex-row flex-wrap gap-2">
        <Button
          {...saveButton}
          icon={hasIcons ? saveIcon : undefined}
          variant="secondary"
          className="grow"
          onPress={() => saveSheet(sheet.id)}
        />
        <PrintButton
          label="Print"
          className="grow"
          createReport={(display) =>
            log ? createKillReport(routeSheet, log, display) : createKillSheetReport(routeSheet, method, display)
          }
        />
        <Button
          label={isRecordOnly ? "Kill log" : "Track kill"}
          className="grow"
          onPress={() => router.navigate(`/kill-sheets/${sheet.id}/monitor?method=${method}`)}
        />
      </View>
    </>
  );
}
