import { useDeferredValue } from "react";
import type { KillSheet } from "../../storage/schemas/kill-sheet";
import { describeShoeRisk } from "./forecast-messages";
import { forecastBothMethods } from "./method-forecasts";

/** An edit creates a new sheet object, so an entry is never stale. */
const warningsBySheet = new WeakMap<KillSheet, string | undefined>();

function getShoeWarning(sheet: KillSheet): string | undefined {
  if (!warningsBySheet.has(sheet)) {
    const result = forecastBothMethods(sheet.snapshot, sheet);
    warningsBySheet.set(sheet, result.ok ? describeShoeRisk(result.value)?.title : undefined);
  }
  return warningsBySheet.get(sheet);
}

/** Returns the forecast's warning about the shoe. A large well's forecast is slow, so it runs after the first render. */
export function useShoeWarning(sheet: KillSheet): string | undefined {
  const deferredSheet = useDeferredValue(sheet, null);
  return deferredSheet ? getShoeWarning(deferredSheet) : undefined;
}
