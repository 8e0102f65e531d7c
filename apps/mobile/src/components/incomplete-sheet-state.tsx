import { Button, EmptyState, IconBadge, type IconName } from "@standpipe/ui";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { useRouteKillSheet } from "./kill-sheet-scope";

interface IncompleteSheetStateProps {
  readonly icon: IconName;
  readonly title: string;
  readonly description: string;
}

/** Says why the route's kill sheet cannot serve a screen, and leads to where it is fixed. */
export function IncompleteSheetState({ icon, title, description }: IncompleteSheetStateProps): ReactElement {
  const { sheet, results } = useRouteKillSheet();
  return (
    <EmptyState illustration={<IconBadge name={icon} isLarge />} title={title} description={description}>
      {results.path ? (
        <Button label="Edit kill sheet" onPress={() => router.replace(`/kill-sheets/${sheet.id}/edit`)} />
      ) : (
        <Button label="Open Geometry" onPress={() => router.replace(`/wells/${sheet.wellId}/geometry`)} />
      )}
    </EmptyState>
  );
}
