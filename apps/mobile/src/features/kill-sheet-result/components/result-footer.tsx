import type { KillMethod } from "@standpipe/engine";
import { Button } from "@standpipe/ui";
import type { ReactElement } from "react";
import { View } from "react-native";
import { CrossCheckNotice } from "../../../components/cross-check-notice";
import { useRouteKillSheet } from "../../../components/kill-sheet-scope";
import { useKillSheetActions } from "../../../state/use-kill-sheet-actions";
import { createKillSheetReport, PrintButton } from "../../print";

const SAVE_BUTTONS = {
  saved: { label: "Saved", icon: "check", isDisabled: true },
  saving: { label: "Saving", isDisabled: true },
  failed: { label: "Save", icon: "content-save-outline" },
} as const;

interface ResultFooterProps {
  readonly method: KillMethod;
}

export function ResultFooter({ method }: ResultFooterProps): ReactElement {
  const routeSheet = useRouteKillSheet();
  const { commitSheet } = useKillSheetActions();
  return (
    <>
      <CrossCheckNotice />
      <View className="flex-row flex-wrap gap-2">
        <Button
          {...SAVE_BUTTONS[routeSheet.saveStatus]}
          variant="secondary"
          className="grow"
          onPress={() => commitSheet(routeSheet.sheet)}
        />
        <PrintButton
          label="Print"
          className="grow"
          createReport={(display) => createKillSheetReport(routeSheet, method, display)}
        />
      </View>
    </>
  );
}
