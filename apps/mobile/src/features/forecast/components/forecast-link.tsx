import { ListCard, ListRow } from "@standpipe/ui";
import { router } from "expo-router";
import type { ReactElement, ReactNode } from "react";
import { useRouteKillSheet } from "../../../components/kill-sheet-scope";
import { useShoeWarning } from "../use-shoe-warning";

/** A row of a ListCard that leads to the forecast of the route's sheet, and shows any risk to the shoe. */
export function ForecastLink(): ReactElement {
  const { sheet } = useRouteKillSheet();
  const shoeWarning = useShoeWarning(sheet);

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

/** The forecast link on a card of its own, only while it has a warning. */
export function ShoeRiskLink(): ReactNode {
  const { sheet } = useRouteKillSheet();
  const shoeWarning = useShoeWarning(sheet);
  if (shoeWarning === undefined) return null;
  return (
    <ListCard>
      <ForecastLink />
    </ListCard>
  );
}
