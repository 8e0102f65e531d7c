import { ListRow } from "@standpipe/ui";
import { router } from "expo-router";
import { useDeferredValue, useMemo, type ReactElement } from "react";
import { useRouteKillSheet } from "../../../components/kill-sheet-scope";
import type { KillSheet } from "../../../storage/schemas/kill-sheet";
import { describeShoeRisk } from "../forecast-messages";
import { forecastBothMethods } from "../method-forecasts";

function forecastShoeWarning(sheet: KillSheet): string | undefined {
  const result = forecastBothMethods(sheet.snapshot, sheet);
  return result.ok ? describeShoeRisk(result.value)?.title : undefined;
}

/** A row of a ListCard that leads to the forecast of the route's sheet, and shows any risk to the shoe. */
export function ForecastLink(): ReactElement {
  const { sheet } = useRouteKillSheet();
  // A large well's forecast is slow, so it runs after the screen has rendered.
  const deferredSheet = useDeferredValue(sheet, null);
  const shoeWarning = useMemo(() => (deferredSheet ? forecastShoeWarning(deferredSheet) : undefined), [deferredSheet]);

  return (
    <ListRow
      icon="chart-bell-curve"
      title="Forecast"
      description={shoeWarning ?? "Peak casing and shoe pressure"}
      hasWarning={shoeWarning !== undefined}
      onPress={() => router.navigate(`/kill-sheets/${sheet.id}/forecast`)}
    />
  );
}
