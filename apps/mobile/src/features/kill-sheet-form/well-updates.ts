import { resolveLotEmw } from "@standpipe/engine";
import type { KillSheetContent } from "../../state/kill-sheets";
import { recordSlowRate } from "../../state/pre-kick-data";
import type { RecordUpdate } from "../../state/record-update";
import type { Well } from "../../state/well-assembly";
import { updateWell } from "../../state/wells";
import { findRecordedSlowRate } from "./recorded-slow-rates";

function rememberSlowRate(well: Well, sheet: KillSheetContent, recordedAt: string): Well {
  const { scrPressure, scrSpm } = sheet;
  if (scrPressure === undefined || scrSpm === undefined) return well;
  const recordedRate = findRecordedSlowRate(well, sheet);
  if (!recordedRate) return recordSlowRate(well, { ...sheet, scrPressure, scrSpm }, recordedAt);

  const chokeLineFriction = sheet.chokeLineFriction ?? recordedRate.chokeLineFriction;
  return {
    ...well,
    slowRates: well.slowRates.map((rate) => (rate === recordedRate ? { ...rate, chokeLineFriction } : rate)),
  };
}

/** Returns the well with the depth, mud weight and pre-recorded data of a new sheet. Unchanged values keep their age. */
export function rememberSheetInputs(well: Well, sheet: KillSheetContent, recordedAt: string): Well {
  const { snapshot, pumpId, lotEmw, chokeLineId, chokeLineLength, surfaceLineVolume, activePitVolume } = sheet;
  const isNewLeakOffTest =
    lotEmw !== undefined && (!well.leakOffTest || resolveLotEmw(well.leakOffTest, well) !== lotEmw);
  const updatedWell: Well = {
    ...well,
    ...snapshot,
    pumpId: well.pumpId ?? pumpId,
    leakOffTest: isNewLeakOffTest ? { kind: "density", lotEmw, recordedAt } : well.leakOffTest,
    chokeLineId: chokeLineId ?? well.chokeLineId,
    chokeLineLength: chokeLineLength ?? well.chokeLineLength,
    surfaceLineVolume: surfaceLineVolume ?? well.surfaceLineVolume,
    activePitVolume: activePitVolume ?? well.activePitVolume,
  };
  return rememberSlowRate(updatedWell, sheet, recordedAt);
}

/** A failed save can be retried much later. By then, the form's values must not replace a newer edit of the well. */
export function updateWellIfUnchanged(
  { id, updatedAt }: Well,
  editWell: (well: Well, currentTime: string) => Well,
): RecordUpdate {
  return (records, context) =>
    records.wells.some((well) => well.id === id && well.updatedAt === updatedAt)
      ? updateWell(id, (well) => editWell(well, context.currentTime))(records, context)
      : {};
}
