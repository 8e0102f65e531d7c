import { createQuantityFormatter, type DisplaySettings, type FormattedQuantity } from "@standpipe/engine";
import type { Pump } from "../../storage/schemas/pump";
import { PUMP_TYPE_LABELS } from "./pump-form";

export function formatPumpOutput(
  { pumpType, outputPerStroke, unitSystem }: Pump,
  display: DisplaySettings,
): FormattedQuantity {
  return createQuantityFormatter(unitSystem, display).formatQuantity(
    outputPerStroke,
    "pumpOutput",
    pumpType === "direct" ? "entered" : "nearest",
  );
}

/** Returns "Triplex · 6 × 12 in · 97%". */
export function describePump(
  { pumpType, linerDiameter, strokeLength, efficiencyPct, unitSystem }: Pump,
  display: DisplaySettings,
): string {
  if (linerDiameter === undefined || strokeLength === undefined) return PUMP_TYPE_LABELS[pumpType];
  const { formatQuantity, formatText } = createQuantityFormatter(unitSystem, display);
  const size = `${formatQuantity(linerDiameter, "diameter", "entered").value} × ${formatText(strokeLength, "diameter", "entered")}`;
  return `${PUMP_TYPE_LABELS[pumpType]} · ${size} · ${efficiencyPct}%`;
}
