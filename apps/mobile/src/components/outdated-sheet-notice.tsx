import { Notice } from "@standpipe/ui";
import type { ReactNode } from "react";
import { useRouteKillSheet } from "./kill-sheet-scope";

/** Warns that the route's sheet is a draft. A sheet with a log is a record, which a change to the well leaves valid. */
export function OutdatedSheetNotice(): ReactNode {
  const { changes, log } = useRouteKillSheet();
  if (changes.length === 0 || log) return null;
  return (
    <Notice
      severity="warning"
      title="The kill sheet is a draft"
      detail="The well or the pump has changed. Go back and recalculate the sheet before you rely on this."
    />
  );
}
