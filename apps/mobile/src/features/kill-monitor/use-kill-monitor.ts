import {
  forecastCasingPressure,
  listCarriedOverEvents,
  type KillPlan,
  type KillProgress,
  type QuantityFormatter,
  type StrokeCounter,
} from "@standpipe/engine";
import { useMemo } from "react";
import { useRouteKillSheet } from "../../components/kill-sheet-scope";
import type { LogChartSource } from "../../presentation/kill-log/log-charts";
import { describeKillSteps, type KillStep, type KillStepName } from "../../presentation/kill-sheet/kill-steps";
import { createSheetFigures, type SheetFigures } from "../../presentation/kill-sheet/sheet-figures";
import { useDisplaySettings, useQuantityFormatter } from "../../state/use-settings";
import type { KillSheet } from "../../storage/schemas/kill-sheet";

/** What the monitor shows that does not change with the clock. Until the first entry, `log` is not stored. */
export interface KillMonitor extends LogChartSource {
  readonly sheet: KillSheet;
  readonly figures: SheetFigures;
  readonly steps: Readonly<Record<KillStepName, KillStep>>;
  readonly formatter: QuantityFormatter;
  /** Whether pumping began by the other method, on the sheet that this one replaces. */
  readonly hasMethodChanged: boolean;
}

export interface MonitorProps {
  readonly monitor: KillMonitor;
}

export interface LiveMonitorProps extends MonitorProps {
  readonly counter: StrokeCounter;
  readonly progress: KillProgress;
}

export function useKillMonitor(plan: KillPlan): KillMonitor {
  const { sheet, data, log, continuation } = useRouteKillSheet();
  const display = useDisplaySettings();
  const formatter = useQuantityFormatter(sheet.snapshot.unitSystem);
  const { method } = plan;
  const forecastResult = useMemo(() => forecastCasingPressure(sheet.snapshot, sheet, method), [sheet, method]);
  const initialEvents = listCarriedOverEvents(plan, continuation);
  const figures = createSheetFigures(data);

  return {
    sheet,
    plan,
    figures,
    formatter,
    hasMethodChanged: continuation.kind === "continued" && continuation.method !== method,
    steps: describeKillSteps(data, figures, display),
    log: log ?? { id: sheet.id, wellId: sheet.wellId, method, events: initialEvents, readings: [] },
    forecastSamples: forecastResult.ok ? forecastResult.value.forecastSamples : undefined,
  };
}
