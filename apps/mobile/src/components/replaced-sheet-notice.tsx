import { Button, Notice } from "@standpipe/ui";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { REPLACED_SHEET_MESSAGE } from "../presentation/kill-sheet/sheet-notices";
import { useRouteKillSheet } from "./kill-sheet-scope";

/** Says that a newer sheet replaces the route's sheet, and leads to it. */
export function ReplacedSheetNotice(): ReactNode {
  const { replacementId } = useRouteKillSheet();
  if (replacementId === undefined) return null;
  return (
    <Notice severity="warning" {...REPLACED_SHEET_MESSAGE}>
      <Button
        label="Open the newer sheet"
        variant="raised"
        onPress={() => router.dismissTo(`/kill-sheets/${replacementId}`)}
      />
    </Notice>
  );
}
