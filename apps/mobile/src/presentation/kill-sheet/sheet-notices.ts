import type { QuantityFormatter } from "@standpipe/engine";
import type { Message, Severity } from "@standpipe/ui";
import type { SheetData } from "./sheet-data";
import { describeOldSlowRate } from "./slow-rate-messages";
import { describeKillSheetWarning, getWarningSeverity } from "./warning-messages";

interface SheetWarning extends Message {
  readonly severity: Severity;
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
  { results, slowRateExpiryCause }: SheetData,
  formatter: QuantityFormatter,
): SheetWarning[] {
  const warnings = results.warnings.map((warning) => ({
    severity: getWarningSeverity(warning),
    ...describeKillSheetWarning(warning, formatter),
  }));
  return slowRateExpiryCause
    ? [...warnings, { severity: "warning", ...describeOldSlowRate(slowRateExpiryCause) }]
    : warnings;
}
