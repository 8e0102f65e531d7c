import { ListCard, ListRow, Notice } from "@standpipe/ui";
import { router } from "expo-router";
import type { ReactElement, ReactNode } from "react";
import { useRouteKillSheet } from "../../../components/kill-sheet-scope";
import { listSheetWarnings } from "../../../presentation/kill-sheet/sheet-notices";
import type { MonitorProps } from "../use-kill-monitor";

export function SheetWarningNotices({ monitor }: MonitorProps): ReactElement[] {
  const { data } = useRouteKillSheet();
  return listSheetWarnings(data, monitor.formatter).map((warning) => <Notice key={warning.title} {...warning} />);
}

/** Counts the sheet's warnings, names the most severe one, and leads to the sheet. */
export function SheetWarningLink({ monitor }: MonitorProps): ReactNode {
  const { sheet, data } = useRouteKillSheet();
  const warnings = listSheetWarnings(data, monitor.formatter);
  const leadingWarning = warnings.find(({ severity }) => severity === "error") ?? warnings[0];
  if (!leadingWarning) return null;

  return (
    <ListCard>
      <ListRow
        title={`${warnings.length} kill sheet ${warnings.length === 1 ? "warning" : "warnings"}`}
        description={leadingWarning.title}
        hasWarning
        onPress={() => router.dismissTo(`/kill-sheets/${sheet.id}`)}
      />
    </ListCard>
  );
}
