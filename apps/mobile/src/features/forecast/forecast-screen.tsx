import { Notice, Screen } from "@standpipe/ui";
import { useMemo, type ReactElement } from "react";
import { CrossCheckNotice } from "../../components/cross-check-notice";
import { IncompleteSheetState } from "../../components/incomplete-sheet-state";
import { useRouteKillSheet } from "../../components/kill-sheet-scope";
import { OutdatedSheetNotice } from "../../components/outdated-sheet-notice";
import { ReplacedSheetNotice } from "../../components/replaced-sheet-notice";
import { ScreenHeader } from "../../components/screen-header";
import { formatKickSubtitle } from "../../presentation/well-subtitle";
import { useCurrentTimestamp } from "../../state/use-current-timestamp";
import { useQuantityFormatter } from "../../state/use-settings";
import { AssumptionsRow } from "./components/assumptions-row";
import { FluidExplorer } from "./components/fluid-explorer";
import { MethodComparison } from "./components/method-comparison";
import { describeForecastErrors, listForecastNotices } from "./forecast-messages";
import { forecastBothMethods, type ForecastViewProps } from "./method-forecasts";

function ForecastSections(props: ForecastViewProps): ReactElement {
  return (
    <>
      {listForecastNotices(props).map((notice) => (
        <Notice key={notice.title} {...notice} />
      ))}
      <AssumptionsRow {...props} />
      <MethodComparison {...props} />
      <FluidExplorer {...props} />
    </>
  );
}

export function ForecastScreen(): ReactElement {
  const { well, sheet } = useRouteKillSheet();
  const formatter = useQuantityFormatter(sheet.snapshot.unitSystem);
  const result = useMemo(() => forecastBothMethods(sheet.snapshot, sheet), [sheet]);
  const currentTimestamp = useCurrentTimestamp();

  return (
    <Screen
      header={
        <ScreenHeader title="Forecast" subtitle={formatKickSubtitle(well.name, sheet.kickTime, currentTimestamp)} />
      }
      footer={<CrossCheckNotice />}
    >
      <OutdatedSheetNotice />
      <ReplacedSheetNotice />
      {result.ok ? (
        <ForecastSections sheet={sheet} forecasts={result.value} />
      ) : (
        <IncompleteSheetState
          icon="chart-bell-curve"
          title="No forecast for this sheet"
          description={describeForecastErrors(result.errors, formatter)}
        />
      )}
    </Screen>
  );
}
