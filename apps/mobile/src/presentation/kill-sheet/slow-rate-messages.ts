import type { FormattedQuantity, QuantityFormatter, SlowRateExpiryCause } from "@standpipe/engine";
import type { Message } from "@standpipe/ui";
import type { SlowRate } from "../../storage/schemas/pre-kick";
import { formatAge } from "../time-formats";

const EXPIRY_TEXTS: Readonly<Record<Exclude<SlowRateExpiryCause, "age">, string>> = {
  mudWeight: "mud weight has changed",
  pumpOutput: "pump output has changed",
  depth: "depth has changed",
};

/** Returns "Taken 2 hours ago", or why the rate is old. */
export function describeSlowRateAge(
  { recordedAt }: SlowRate,
  expiryCause: SlowRateExpiryCause | undefined,
  currentTimestamp: number,
): string {
  const age = formatAge(recordedAt, currentTimestamp);
  if (!expiryCause) return `Taken ${age}`;
  return expiryCause === "age" ? `Old: taken ${age}` : `Old: taken ${age}, ${EXPIRY_TEXTS[expiryCause]}`;
}

export function describeOldSlowRate(expiryCause: SlowRateExpiryCause): Message {
  const reason =
    expiryCause === "age"
      ? "It was taken 12 hours or more before this sheet"
      : `The ${EXPIRY_TEXTS[expiryCause]} since it was taken`;
  return { title: "The slow rate is old", detail: `${reason}, so ICP and FCP may be wrong.` };
}

/** Returns "600" and "psi at 30 SPM". */
export function formatSlowRate(
  { scrPressure, scrSpm }: Pick<SlowRate, "scrPressure" | "scrSpm">,
  { formatQuantity, formatText }: QuantityFormatter,
): FormattedQuantity {
  const { value, unit } = formatQuantity(scrPressure, "pressure", "entered");
  return { value, unit: `${unit} at ${formatText(scrSpm, "pumpRate", "entered")}` };
}
