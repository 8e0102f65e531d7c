import type { KillSheetContent } from "../../state/kill-sheets";
import { findRecordedSlowRate, listPumpRates, recordSlowRate, type SlowRateReading } from "../../state/pre-kick-data";
import type { Well } from "../../state/well-assembly";
import type { SlowRate } from "../../storage/schemas/pre-kick";

/** Changes one of the well's rates. It replaces the pump's other rate at a new SPM. */
function changeSlowRate(well: Well, oldRate: SlowRate, changes: Partial<SlowRate>): Well {
  const newRate = { ...oldRate, ...changes };
  return {
    ...well,
    slowRates: well.slowRates
      .filter((rate) => rate === oldRate || rate.pumpId !== newRate.pumpId || rate.scrSpm !== newRate.scrSpm)
      .map((rate) => (rate === oldRate ? newRate : rate)),
  };
}

/**
 * Returns the well with the sheet's slow rate. `filledRate` is the rate that the form was filled with: if its pressure
 * was kept, the sheet corrects its SPM. A recorded pressure keeps its age, and a new one has the sheet's conditions.
 */
export function mergeSlowRate(
  well: Well,
  sheet: KillSheetContent,
  filledRate: Partial<SlowRateReading>,
  recordedAt: string,
): Well {
  const { pumpId, scrPressure, scrSpm, snapshot } = sheet;
  if (scrPressure === undefined || scrSpm === undefined) return well;

  const recordedRate =
    findRecordedSlowRate(well, sheet) ?? findRecordedSlowRate(well, { pumpId, scrPressure, scrSpm: filledRate.scrSpm });
  if (recordedRate) {
    const chokeLineFriction = sheet.chokeLineFriction ?? recordedRate.chokeLineFriction;
    return changeSlowRate(well, recordedRate, { scrSpm, chokeLineFriction });
  }
  const { slowRates } = recordSlowRate({ ...well, ...snapshot }, { ...sheet, scrPressure, scrSpm }, recordedAt);
  return { ...well, slowRates };
}

/** Returns the well with the slow rate of an edited sheet. An edit describes the kick, so it never renews a rate. */
export function mergeSlowRateEdit(
  well: Well,
  oldSheet: KillSheetContent,
  sheet: KillSheetContent,
  filledRate: Partial<SlowRateReading>,
): Well {
  const { pumpId, scrPressure, snapshot, kickTime } = sheet;
  if (scrPressure === undefined) return well;

  const correctedRate = findRecordedSlowRate(well, { ...sheet, scrPressure: oldSheet.scrPressure });
  if (correctedRate && scrPressure !== correctedRate.scrPressure) {
    const chokeLineFriction = sheet.chokeLineFriction ?? correctedRate.chokeLineFriction;
    return changeSlowRate(well, correctedRate, { scrPressure, chokeLineFriction, mudWeight: snapshot.mudWeight });
  }

  // A reading from the kick must not displace one that was taken since.
  const oldRate = findRecordedSlowRate(well, oldSheet);
  const hasNewerRate = listPumpRates(well, pumpId).some(
    (rate) => rate !== oldRate && Date.parse(rate.recordedAt) > Date.parse(kickTime),
  );
  const isNewReading = scrPressure !== filledRate.scrPressure;
  return isNewReading && hasNewerRate ? well : mergeSlowRate(well, sheet, filledRate, kickTime);
}

/** A rate that was typed on `oldSheet` was recorded at the depth and mud weight that `sheet` corrects. */
export function correctRateConditions(well: Well, oldSheet: KillSheetContent, sheet: KillSheetContent): Well {
  const { mdBit, mudWeight } = sheet.snapshot;
  const oldRate = findRecordedSlowRate(well, oldSheet);
  return oldRate && Date.parse(oldRate.recordedAt) >= Date.parse(oldSheet.kickTime)
    ? changeSlowRate(well, oldRate, { mdBit, mudWeight })
    : well;
}
