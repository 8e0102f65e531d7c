import { type QuantityFormatter } from "@standpipe/engine";
import type { Message, Severity } from "@standpipe/ui";
import type { SheetData } from "./sheet-data";
import { describeOldSlowRate } from "./slow-rate-messages";
import { describeKillSheetWarning, describeMixedMud, getWarningSeverity } from "./warning-messages";

interface SheetWarning extends Message {
  readonly severity: Severity;
  /** Whether it asks for data that is entered on the Geometry tab. */
  readonly needsGeometry?: boolean;
}

export const REPLACED_SHEET_MESSAGE = {
  title: "Replaced by a newer sheet",
  detail: "This one and its readings are kept as a record. Do not pump to its figures.",
} as const satisfies Message;

export const DRILLERS_SCHEDULE_MESSAGE = {
  title: "Not for the first circulation",
  detail: "Following this schedule with original mud underbalances the well.",
} as const satisfies Message;

/** Returns the warnings that the result and the PDF show. */
export function listSheetWarnings(
  { results, slowRateExpiryCause, pumpedKmw }: SheetData,
  formatter: QuantityFormatter,
): SheetWarning[] {
  const warnings: SheetWarning[] = results.warnings.map((warning) => ({
    severity: getWarningSeverity(warning),
    needsGeometry: warning.code === "geometryIncomplete" || warning.code === "surveyMissing",
    ...describeKillSheetWarning(warning, formatter),
  }));
  if (pumpedKmw !== undefined) warnings.unshift({ severity: "error", ...describeMixedMud(pumpedKmw, formatter) });
  if (slowRateExpiryCause) warnings.push({ severity: "warning", ...describeOldSlowRate(slowRateExpiryCause) });
  return warnings;
}
