import { Button, Notice } from "@standpipe/ui";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { useRouteKillSheet } from "../../../components/kill-sheet-scope";
import { listSheetWarnings } from "../../../presentation/kill-sheet/sheet-notices";
import { useQuantityFormatter } from "../../../state/use-settings";

export function SheetWarnings(): ReactElement {
  const { well, data } = useRouteKillSheet();
  const formatter = useQuantityFormatter(data.well.unitSystem);
  return (
    <>
      {listSheetWarnings(data, formatter).map(({ needsGeometry, ...warning }) => (
        <Notice key={warning.title} {...warning}>
          {needsGeometry && (
            <Button
              label="Open Geometry"
              variant="raised"
              onPress={() => router.navigate(`/wells/${well.id}/geometry`)}
            />
          )}
        </Notice>
      ))}
    </>
  );
}
