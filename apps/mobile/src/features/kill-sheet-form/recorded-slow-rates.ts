import type { QuantityFormatter } from "@standpipe/engine";
import type { FormIssue } from "../../components/form/field-definitions";
import type { SlowRateReading } from "../../state/pre-kick-data";
import type { Well } from "../../state/well-assembly";
import type { SlowRate } from "../../storage/schemas/pre-kick";
import type { KILL_SHEET_FIELDS } from "./kill-sheet-form";

/** A rate that was recorded without a pump matches any pump. */
function listRatesWithPressure({ slowRates }: Well, reading: Partial<SlowRateReading>): SlowRate[] {
  return slowRates.filter(
    ({ pumpId = reading.pumpId, scrPressure }) => pumpId === reading.pumpId && scrPressure === reading.scrPressure,
  );
}

/** Returns the well's record of the rate that is in the form. */
export function findRecordedSlowRate(well: Well, reading: Partial<SlowRateReading>): SlowRate | undefined {
  return listRatesWithPressure(well, reading).find(({ scrSpm }) => scrSpm === reading.scrSpm);
}

/** Reports a recorded pressure that stayed in the form when the SPM was changed: it would give a wrong ICP. */
export function findSlowRateIssue(
  well: Well,
  reading: Partial<SlowRateReading>,
  { formatText }: QuantityFormatter,
): FormIssue<typeof KILL_SHEET_FIELDS> | undefined {
  const [recordedRate] = listRatesWithPressure(well, reading);
  if (!recordedRate || reading.scrSpm === undefined || findRecordedSlowRate(well, reading)) return undefined;
  return {
    field: "scrPressure",
    title: `This pressure was taken at ${formatText(recordedRate.scrSpm, "pumpRate", "entered")}`,
    detail: `Enter the slow rate pressure at ${formatText(reading.scrSpm, "pumpRate", "entered")}.`,
  };
}
