import type { QuantityFormatter } from "@standpipe/engine";
import type { Message } from "@standpipe/ui";
import { formatList, uncapitalizeLabel } from "../../presentation/text-formats";
import type { SlowRateReading } from "../../state/pre-kick-data";
import { KILL_SHEET_FIELDS } from "./kill-sheet-form";

const RATE_PRESSURE_NAMES = ["scrPressure", "chokeLineFriction"] as const;

/**
 * Asks about the pressures that stayed in the form when its SPM was changed from that of `filledRate`. They are right
 * only if the earlier SPM was mistyped.
 */
export function describeUnchangedPressures(
  filledRate: Partial<SlowRateReading>,
  typedRate: Partial<SlowRateReading>,
  { formatText }: QuantityFormatter,
): Required<Message> | undefined {
  const { scrSpm: oldSpm } = filledRate;
  const { scrSpm: newSpm } = typedRate;
  if (oldSpm === undefined || newSpm === undefined || oldSpm === newSpm) return undefined;

  const pressureTexts = RATE_PRESSURE_NAMES.flatMap((name) => {
    const pressure = typedRate[name];
    if (pressure === undefined || pressure !== filledRate[name]) return [];
    return `${uncapitalizeLabel(KILL_SHEET_FIELDS[name].label)} (${formatText(pressure, "pressure", "entered")})`;
  });
  if (pressureTexts.length === 0) return undefined;
  return {
    title: `Taken at ${formatText(newSpm, "pumpRate", "entered")}?`,
    detail: `You changed the slow rate from ${formatText(oldSpm, "pumpRate", "entered")}, but kept the ${formatList(pressureTexts)}. A pressure from another rate makes the sheet wrong.`,
  };
}
