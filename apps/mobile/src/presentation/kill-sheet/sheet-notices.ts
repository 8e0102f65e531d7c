import { hasReachedMaasp, type QuantityFormatter } from "@standpipe/engine";
import type { Message, Severity } from "@standpipe/ui";
import type { Figure } from "../figures/figure";
import type { SheetData } from "./sheet-data";
import { describeOldSlowRate } from "./slow-rate-messages";
import { describeKillSheetWarning, getWarningSeverity } from "./warning-messages";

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

/** Qualifies a subsea well's full circulation. */
export const CHOKE_LINE_NOTE = "Via choke line";

/** Returns a note for a MAASP that allows no casing pressure at all. */
export function getMaaspNote({ value }: Figure): string | undefined {
  return value !== undefined && hasReachedMaasp(0, value) ? "No margin" : undefined;
}

/** Returns a note for barite figures that cover only the mud in the well. */
export function getBariteNote({ input }: SheetData): string | undefined {
  return input.activePitVolume === undefined ? "Pits not included" : undefined;
}

/** Returns the warnings that the result and the PDF show. */
export function listSheetWarnings(
  { results, slowRateExpiryCause }: SheetData,
  formatter: QuantityFormatter,
): SheetWarning[] {
  const warnings = results.warnings.map((warning) => ({
    severity: getWarningSeverity(warning),
    needsGeometry: warning.code === "geometryIncomplete" || warning.code === "surveyMissing",
    ...describeKillSheetWarning(warning, formatter),
  }));
  return slowRateExpiryCause
    ? [...warnings, { severity: "warning", ...describeOldSlowRate(slowRateExpiryCause) }]
    : warnings;
}
