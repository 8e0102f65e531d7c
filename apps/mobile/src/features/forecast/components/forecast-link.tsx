import { ListRow } from "@standpipe/ui";
import { router } from "expo-router";
import type { ReactElement } from "react";

interface ForecastLinkProps {
  readonly sheetId: string;
}

/** A row of a ListCard. */
export function ForecastLink({ sheetId }: ForecastLinkProps): ReactElement {
  return (
    <ListRow
      icon="chart-bell-curve"
      title="Forecast"
      description="Peak casing and shoe pressure"
      onPress={() => router.navigate(`/kill-sheets/${sheetId}/forecast`)}
    />
  );
}
